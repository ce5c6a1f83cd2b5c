import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  RIDE_STATUSES,
  SECOND_MS,
  UNFINISHED_STATUSES,
  isClosable,
  isUnfinished,
  mayBeInVehicle,
  mayDriverStillCome,
  toIso,
  type Ride,
} from '@kitna/core';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { expect, it } from 'vitest';
import { COMMUTE } from '../../support/samples';
import { PARTNER_MOVES } from './modelPartner';
import { FAULTS, Simulation, type Observer } from './simulation';
import { NOW } from './states';

const RUN_COUNT = Number(process.env.KITNA_RIDE_RUNS || 150);

const ADVANCE_STEP = { delayMs: 10 * SECOND_MS, action: { move: 'advance' } };

const arbitraryAction = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      move: fc.constantFrom('advance', 'advance', 'advance', 'advance', ...PARTNER_MOVES),
    }),
  },
  { weight: 2, arbitrary: fc.record({ acceptedFee: fc.constantFrom(0, 0, 30) }) },
  fc.record({ partnerFee: fc.constantFrom(0, 30, 50, undefined) }),
  fc.record({ isPartnerReachable: fc.boolean() }),
  fc.record({ request: fc.constantFrom('keep_requested', 'close_requested') }),
);

const arbitraryScenario = fc.record({
  isScheduled: fc.constantFrom(false, false, false, true),
  /** Takes the ride some way first, since random steps alone rarely reach the trip. */
  initialAdvanceCount: fc.constantFrom(0, 0, 1, 3, 3),
  initialFee: fc.constantFrom(0, 50, undefined),
  faults: fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)), {
    maxLength: 60,
    size: 'max',
  }),
  steps: fc.array(
    fc.record({
      delayMs: fc.constantFrom(0, 30, SECOND_MS, 6 * SECOND_MS, 40 * SECOND_MS, 190 * SECOND_MS),
      action: arbitraryAction,
    }),
    { maxLength: 12, size: 'max' },
  ),
});

type Scenario = typeof arbitraryScenario extends fc.Arbitrary<infer Value> ? Value : never;
type Action = Scenario['steps'][number]['action'];

const applyAction = (simulation: Simulation, action: Action): void => {
  const { partner, state } = simulation;
  if ('move' in action) {
    // A rider boards only a vehicle that the app shows, and not while cancelling it.
    const isBoarding = action.move === 'advance' && partner.status === 'arriving';
    const canBoard = state.ride.driver && isUnfinished(state.ride) && !state.ride.cancellation;
    if (!isBoarding || canBoard) simulation.movePartner(action.move);
  }
  if ('acceptedFee' in action)
    simulation.dispatch({ type: 'cancel_requested', maxFee: action.acceptedFee });
  if ('partnerFee' in action) partner.fee = action.partnerFee;
  if ('isPartnerReachable' in action) simulation.isPartnerReachable = action.isPartnerReachable;
  if ('request' in action) simulation.dispatch({ type: action.request });
};

interface Check extends Partial<Observer> {
  onFinish?: () => void;
}

/** Asserts the check that `createCheck` returns over the seeded scenarios. */
const assertInvariant = (createCheck: (simulation: Simulation) => Check): void =>
  fc.assert(
    fc.property(
      arbitraryScenario,
      ({ isScheduled, initialAdvanceCount, initialFee, faults, steps }) => {
        const scheduledAt = isScheduled ? toIso(NOW + 2 * DAY_MS) : undefined;
        const simulation = new Simulation({ ...COMMUTE, scheduledAt }, faults);
        const check = createCheck(simulation);
        simulation.partner.fee = initialFee;
        simulation.observer = { onTransition: () => {}, onPartnerCall: () => {}, ...check };
        for (const { delayMs, action } of [
          ...Array(initialAdvanceCount).fill(ADVANCE_STEP),
          ...steps,
        ]) {
          simulation.advance(delayMs);
          applyAction(simulation, action);
        }
        simulation.advance(4 * MINUTE_MS);
        check.onFinish?.();
      },
    ),
    { numRuns: RUN_COUNT },
  );

const stopFaults = (simulation: Simulation): void => {
  simulation.faults = [];
  simulation.isPartnerReachable = true;
};

it('reads as cancelled only when the partner holds no live booking', () => {
  assertInvariant(simulation => {
    const check = () =>
      assert(simulation.state.ride.status !== 'cancelled' || !simulation.partner.holdsLiveBooking);
    return { onTransition: check, onFinish: check };
  });
});

it('is never charged a cancellation fee above the one that the rider accepted', () => {
  assertInvariant(({ partner }) => {
    let acceptedFee = 0;
    return {
      onTransition: (_before, event) => {
        if (event.type === 'cancel_requested') acceptedFee = Math.max(acceptedFee, event.maxFee);
      },
      onPartnerCall: effect =>
        assert(effect.type !== 'cancel' || effect.request.maxFee <= acceptedFee),
      onFinish: () => expect(partner.chargedFee ?? 0).toBeLessThanOrEqual(acceptedFee),
    };
  });
});

it('keeps SOS and the plate for a rider who has boarded, until the trip is completed or closed', () => {
  assertInvariant(simulation => {
    let isClosed = false;
    return {
      onTransition: (before, event) => {
        const { partner, state, now } = simulation;
        isClosed ||= event.type === 'close_requested' && isClosable(before.ride, now);
        if (!partner.hasStartedTrip || partner.status === 'completed' || isClosed) return;
        // A scheduled ride is not boarded two days early.
        if (!state.ride.trip.scheduledAt) assert(mayBeInVehicle(state.ride, now));
        if (state.ride.startedAt) assert(state.ride.driver?.plate);
      },
    };
  });
});

it('books again only after the partner has said that it holds no booking', () => {
  assertInvariant(() => {
    let mayBook = true;
    return {
      onTransition: (before, { type }) => {
        mayBook ||= type === 'poll_found_no_booking' && before.booking.stage === 'unknown';
        if (before.booking.stage === 'confirmed') mayBook = false;
      },
      onPartnerCall: ({ type }) => {
        if (type !== 'book') return;
        assert(mayBook);
        mayBook = false;
      },
    };
  });
});

it('cancels a booking that outlives its ride, or asks the rider about its fee', () => {
  assertInvariant(simulation => ({
    onFinish: () => {
      if (isUnfinished(simulation.state.ride)) return;
      stopFaults(simulation);
      simulation.advance(2 * DAY_MS);

      const { ride, booking } = simulation.state;
      expect(ride.cancellation?.state).toBe(simulation.partner.canCancel ? 'fee_due' : undefined);
      expect(mayDriverStillCome(ride)).toBe(simulation.partner.canCancel);
      expect(booking.nextTaskAt).toBeUndefined();
    },
  }));
});

it('ends the ride once the partner has ended it and can be reached', () => {
  assertInvariant(simulation => ({
    onFinish: () => {
      stopFaults(simulation);
      simulation.advance(3 * MINUTE_MS);
      simulation.partner.move('cancel');
      simulation.advance(HOUR_MS);

      expect(isUnfinished(simulation.state.ride)).toBe(false);
    },
  }));
});

it('lets the rider close a ride whose partner never answers again', () => {
  assertInvariant(simulation => ({
    onFinish: () => {
      simulation.isPartnerReachable = false;
      simulation.dispatch({ type: 'cancel_requested', maxFee: 0 });
      simulation.advance(20 * MINUTE_MS);
      simulation.dispatch({ type: 'close_requested' });

      expect(isUnfinished(simulation.state.ride)).toBe(false);
    },
  }));
});

it('never undoes a status, and never changes the status of an ended ride', () => {
  const getRank = ({ status }: Ride) =>
    Math.min(RIDE_STATUSES.indexOf(status), UNFINISHED_STATUSES.length);
  assertInvariant(simulation => ({
    onTransition: ({ ride: before }) => {
      const { ride } = simulation.state;
      assert(getRank(ride) >= getRank(before));
      assert(isUnfinished(before) || ride.status === before.status);
      assert.equal(ride.endedAt === undefined, isUnfinished(ride));
    },
  }));
});
