import {
  RIDE_STATUSES,
  UNFINISHED_STATUSES,
  UNRIDDEN_STATUSES,
  isUnfinished,
  readRideUpdate,
  recencyOf,
  rideAfter,
  toIso,
  type Recency,
  type Ride,
  type RideEvent,
  type RideUpdate,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aRide } from '../functions/support/samples';

const NOW = Date.parse('2027-03-10T03:30:00Z');
const RAVI = { driver: { name: 'Ravi', plate: 'KA 01 AB 1234' }, otp: '0421' };
const MEENA = { driver: { name: 'Meena', plate: 'KA 05 XY 9876' }, otp: '7788' };

const SEARCHING = aRide({
  status: 'searching',
  driver: undefined,
  createdAt: toIso(NOW),
  driverDeadline: toIso(NOW + 180_000),
});

const hear = (ride: Ride, update: RideUpdate, recency: Recency = 'newer') =>
  rideAfter(ride, { kind: 'news', update, recency }, NOW);

/** Updates in the order of their arrival, judged by their stamps as the server judges them. */
const afterAll = (updates: RideUpdate[]): Ride => {
  let latest: string | undefined;
  return updates.reduce((ride, update) => {
    const { reportedAt } = update;
    const recency = recencyOf({ heardAt: NOW, reportedAt }, { heardAt: NOW, reportedAt: latest });
    if (recency !== 'older') latest = reportedAt;
    return hear(ride, update, recency);
  }, SEARCHING);
};

const stamped = (story: RideUpdate[]) =>
  story.map((update, second) => ({ ...update, reportedAt: toIso(NOW + second * 1000) }));

/** A story with parts repeated, skipped and reordered, whose last part does arrive. */
const garbled = (story: RideUpdate[]) => {
  const parts = fc.array(fc.constantFrom(...story), { maxLength: 8 });
  return fc.tuple(parts, parts).map(([early, late]) => [...early, ...story.slice(-1), ...late]);
};

const anyEvent: fc.Arbitrary<RideEvent> = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      kind: fc.constant('news'),
      recency: fc.constantFrom('newer', 'repeated', 'older'),
      update: fc.record(
        {
          status: fc.constantFrom(...RIDE_STATUSES, ...UNFINISHED_STATUSES, ...UNFINISHED_STATUSES),
          driver: fc.constantFrom(RAVI.driver, MEENA.driver),
          otp: fc.constantFrom(RAVI.otp, MEENA.otp),
          fareFinal: fc.integer({ min: 1, max: 999 }),
        },
        { requiredKeys: [] },
      ),
    }),
  },
  fc.constantFrom(
    ...UNRIDDEN_STATUSES.map(status => ({ kind: 'end', ending: { status } }) as const),
  ),
  fc.nat(1e6).map(ago => ({ kind: 'time', heardAt: NOW - ago }) as const),
);

const rank = ({ status }: Ride) =>
  Math.min(RIDE_STATUSES.indexOf(status), UNFINISHED_STATUSES.length);

describe('whatever happens, in whatever order', () => {
  it('the status never goes back, an ended ride stays as it ended, and no search is endless', () => {
    fc.assert(
      fc.property(fc.array(anyEvent, { maxLength: 25, size: 'max' }), events => {
        events.reduce((before, event, index) => {
          const after = rideAfter(before, event, NOW + index * 20_000);
          expect(rank(after)).toBeGreaterThanOrEqual(rank(before));
          expect(after.endedAt === undefined).toBe(isUnfinished(after));
          if (!isUnfinished(before))
            expect(after).toEqual({ ...before, fareFinal: after.fareFinal });
          if (isUnfinished(after)) expect(after.fareFinal).toBeUndefined();
          if (after.status === 'searching')
            expect(after.driverDeadline).toBe(SEARCHING.driverDeadline);
          return after;
        }, SEARCHING);
      }),
    );
  });

  it('a late `searching` never looks like a driver dropping out', () => {
    const story = stamped([
      { status: 'searching' },
      { status: 'assigned', ...RAVI, etaMin: 6 },
      { status: 'arriving', ...RAVI, etaMin: 2 },
    ]);
    fc.assert(
      fc.property(garbled(story), updates => {
        expect(afterAll(updates)).toEqual(
          hear(SEARCHING, { status: 'arriving', ...RAVI, etaMin: 2 }),
        );
      }),
    );
  });

  it.each([
    [[], { driver: undefined, otp: undefined }],
    [[{ status: 'assigned', ...MEENA } as const], MEENA],
  ])('a driver who dropped out never comes back', (sequel, expected) => {
    const story = stamped([{ status: 'arriving', ...RAVI }, { status: 'searching' }, ...sequel]);
    fc.assert(
      fc.property(garbled(story), updates => {
        const { driver, otp, driverDeadline } = afterAll(updates);
        expect({ driver, otp }).toEqual(expected);
        expect(driverDeadline === undefined).toBe(driver !== undefined);
      }),
    );
  });
});

describe('news', () => {
  const assigned = hear(SEARCHING, { status: 'assigned', ...RAVI, etaMin: 4 });

  it('may name the OTP first and the driver last', () => {
    const ride = afterAll([{ otp: '0421' }, { status: 'assigned' }, { driver: RAVI.driver }]);
    expect(ride).toMatchObject({ status: 'assigned', ...RAVI });
    expect(ride).not.toHaveProperty('driverDeadline');
  });

  it('of another plate is a change of driver, but not of the same plate spelt otherwise', () => {
    const changed = hear(assigned, { driver: MEENA.driver });
    expect([changed.driverChanged, changed.otp]).toEqual([true, undefined]);
    const same = hear(assigned, { driver: { name: 'Ravi Kumar', plate: 'ka01ab1234' } });
    expect([same.driverChanged, same.otp]).toEqual([undefined, RAVI.otp]);
  });

  it('of boarding drops the ETA to the pickup, and after it no driver can drop out', () => {
    const onTrip = hear(assigned, { status: 'on_trip' });
    expect([onTrip.etaMin, onTrip.startedAt]).toEqual([undefined, toIso(NOW)]);
    expect(hear(hear(onTrip, { status: 'searching' }), { status: 'no_driver' })).toEqual(onTrip);
  });

  it.each(UNFINISHED_STATUSES)('may cancel or fail a ride that is %s', status => {
    expect(hear(aRide({ status }), { status: 'failed' }).status).toBe('failed');
    expect(hear(aRide({ status }), { status: 'cancelled' }).cancelledBy).toBe('partner');
  });

  it('of a cancellation gives a fee and never a final fare', () => {
    const ride = hear(assigned, { status: 'cancelled', cancelFee: 30, fareFinal: 160 });
    expect([ride.cancelFee, ride.fareFinal]).toEqual([30, undefined]);
  });

  it('of the binding fare counts even when a push has overtaken it', () => {
    const fare = { fareMin: 162, fareMax: 162 };
    expect(hear(assigned, { status: 'searching', fare }, 'older')).toEqual({
      ...assigned,
      ...fare,
    });
  });

  it('does not replace a final fare with an older one', () => {
    const completed = hear(assigned, { status: 'completed', fareFinal: 166 });
    expect(hear(completed, { status: 'completed', fareFinal: 142 }, 'older').fareFinal).toBe(166);
  });
});

describe('partial updates', () => {
  it('keep an ETA that arrived before the driver', () => {
    const searchingRide = hear(SEARCHING, { status: 'searching', etaMin: 7 });

    expect(hear(searchingRide, { status: 'assigned', ...RAVI }).etaMin).toBe(7);
  });

  it('fill a missing ETA from an older update', () => {
    const assignedRide = hear(SEARCHING, { status: 'assigned', ...RAVI });

    expect(hear(assignedRide, { status: 'assigned', etaMin: 7 }, 'older').etaMin).toBe(7);
  });

  it('keep the driver’s name when an update has only the plate', () => {
    const assignedRide = hear(SEARCHING, { status: 'assigned', ...RAVI });
    const update = readRideUpdate({ driver: { plate: RAVI.driver.plate } }, NOW) ?? {};

    expect(hear(assignedRide, update).driver).toEqual(RAVI.driver);
  });
});

it('records no_driver as the rider’s cancellation while their request is pending', () => {
  const event: RideEvent = {
    kind: 'news',
    update: { status: 'no_driver' },
    recency: 'newer',
    riderIsCancelling: true,
  };

  expect(rideAfter(SEARCHING, event, NOW)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'rider',
  });
});
