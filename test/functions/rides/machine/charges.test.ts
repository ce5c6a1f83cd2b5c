import { describe, expect, it } from 'vitest';
import type { RideEvent } from '../../../../functions/src/rides/machine/events';
import { updateRide } from '../../../../functions/src/rides/machine/state';
import { RAVI } from '../scriptedPartner';
import { applyEvents, createConfirmedState, pushUpdates } from './states';

const createCancellationEvents = (fee: number): RideEvent[] => [
  { type: 'cancel_requested', maxFee: fee },
  { type: 'cancel_confirmed', attempt: { id: 0, isConclusive: true }, fee },
];

it.each([
  [0, 50],
  [50, 0],
])('a booking cancelled for ₹%i, and for ₹%i after a late driver, shows ₹50', (first, second) => {
  const { ride } = applyEvents(createConfirmedState(), [
    ...createCancellationEvents(first),
    { type: 'update_pushed', update: { status: 'assigned', ...RAVI } },
    ...createCancellationEvents(second),
  ]);
  expect(ride.cancelFee).toBe(50);
});

describe('a fixed fare', () => {
  const { fareMin } = createConfirmedState().ride;
  const fixedState = updateRide(createConfirmedState(), { fareMax: fareMin, isFixedFare: true });

  it('stays fixed when the partner repeats it', () => {
    const { ride } = pushUpdates([{ fare: { fareMin, fareMax: fareMin } }], fixedState);
    expect(ride.isFixedFare).toBe(true);
  });

  it('is an estimate once the partner states a range', () => {
    const { ride } = pushUpdates([{ fare: { fareMin, fareMax: fareMin + 5 } }], fixedState);
    expect([ride.fareMax, ride.isFixedFare]).toEqual([fareMin + 5, undefined]);
  });

  it('is an estimate once the rider accepts a higher range', () => {
    const fare = { fareMin: 900, fareMax: 990 };
    const { ride } = applyEvents(pushUpdates([{ fare }], fixedState), [
      { type: 'keep_requested', acceptedFare: fare },
    ]);
    expect([ride.fareMax, ride.isFixedFare]).toEqual([990, undefined]);
  });
});
