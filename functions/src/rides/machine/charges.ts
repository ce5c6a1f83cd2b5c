import {
  isCancellable,
  isUnfinished,
  riseNeedsConsent,
  withoutUndefined,
  type Fare,
  type Ride,
  type RideUpdate,
} from '@kitna/core';
import { startCancellation } from './cancellation';
import { updateRide, type RideState } from './state';

/** Replaces the ride's fare. A range is not a fixed fare, whatever the booked offer stated. */
export const setFare = (state: RideState, fare: Fare): RideState => {
  const isFixedFare = fare.fareMin === fare.fareMax ? state.ride.isFixedFare : undefined;
  return updateRide(state, { ...fare, isFixedFare, offeredFare: undefined });
};

/** A fare that needs consent is stored as `offeredFare`, and never as the ride's fare. */
export const applyFare = (state: RideState, fare: Fare | undefined): RideState => {
  const { ride, booking } = state;
  if (!fare || !isUnfinished(ride)) return state;
  if (riseNeedsConsent(booking.acceptedFare, fare)) return updateRide(state, { offeredFare: fare });
  return isCancellable(ride) ? setFare(state, fare) : updateRide(state, { offeredFare: undefined });
};

/** Applies the fare that the partner confirmed. One that needs consent is cancelled if that is free. */
export const applyConfirmedFare = (
  state: RideState,
  fare: Fare | undefined,
  now: number,
): RideState => {
  // A later update has already raised the fare.
  if (state.ride.offeredFare) return state;
  const pricedState = applyFare(state, fare);
  const { ride, booking } = pricedState;
  return ride.offeredFare && isCancellable(ride) && !booking.cancellation
    ? startCancellation(pricedState, { cause: 'abandoned', maxFee: 0, isRetried: false }, now)
    : pricedState;
};

/** Returns the charges in `update`. They count only once `ride` has ended, to exclude estimates. */
export const getCharges = (ride: Ride, update: RideUpdate): Partial<Ride> => {
  if (isUnfinished(ride)) return {};
  const { status = ride.status, fareFinal, fareBreakup, cancelFee } = update;
  if (status === 'completed') {
    // The breakup of a previous final fare would not add up to the new one.
    const isFareChanged = ride.fareFinal && fareFinal && fareFinal !== ride.fareFinal;
    return isFareChanged
      ? { fareFinal, fareBreakup }
      : withoutUndefined({ fareFinal, fareBreakup });
  }
  const isUnridden = !isUnfinished({ status }) && ride.status !== 'completed';
  return isUnridden ? withoutUndefined({ cancelFee }) : {};
};
