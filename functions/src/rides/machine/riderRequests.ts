import {
  canRequestCancellation,
  getCloseReason,
  isCancelling,
  isUnfinished,
  toIso,
  type Fare,
} from '@kitna/core';
import { isDeepStrictEqual } from 'node:util';
import { abandonRide, sendCancellation, startCancellation, stopCancellation } from './cancellation';
import { setFare } from './charges';
import { getDriverDeadline } from './driverProgress';
import { CANCELLED_BY_RIDER, endRide, type Ending } from './ending';
import { createTransition, type RideEventOf, type Transition } from './events';
import { hasVehicle } from './position';
import { mayPartnerHoldBooking, updateBooking, updateRide, type RideState } from './state';

export const handleCancelRequest = (
  state: RideState,
  { maxFee, quotedFee }: RideEventOf<'cancel_requested'>,
  now: number,
): Transition => {
  const { ride, booking } = state;
  if (!canRequestCancellation(ride)) return createTransition(state);
  if (!mayPartnerHoldBooking(booking))
    return createTransition(endRide(state, { ...CANCELLED_BY_RIDER, cancelFee: 0 }, now));

  // A repeated request must not postpone the time from which the ride can be closed.
  const cancellingState = isCancelling(ride)
    ? state
    : updateRide(state, { cancellation: { state: 'pending', requestedAt: toIso(now) } });
  const isRetried = booking.stage !== 'confirmed' || !isUnfinished(ride) || isCancelling(ride);
  const terms = { cause: 'rider', maxFee, quotedFee, isRetried } as const;
  return sendCancellation(startCancellation(cancellingState, terms, now), now);
};

/** Ignores `fare` unless it is the one on offer, which may have changed since the rider saw it. */
const acceptFare = (state: RideState, fare: Fare | undefined): RideState =>
  fare && isDeepStrictEqual(fare, state.ride.offeredFare)
    ? setFare(updateBooking(state, { acceptedFare: fare }), fare)
    : state;

const extendDriverSearch = (state: RideState, now: number): RideState => {
  const { noDriverFee, trip } = state.ride;
  if (noDriverFee === undefined) return state;
  return updateRide(state, {
    noDriverFee: undefined,
    driverDeadline: getDriverDeadline(trip, now),
  });
};

export const handleKeepRequest = (
  state: RideState,
  { acceptedFare }: RideEventOf<'keep_requested'>,
  now: number,
): RideState =>
  isUnfinished(state.ride)
    ? acceptFare(extendDriverSearch(stopCancellation(state), now), acceptedFare)
    : state;

export const handleCloseRequest = (state: RideState, now: number): RideState => {
  const { ride } = state;
  const reason = getCloseReason(ride, now);
  if (!reason) return state;
  if (reason === 'ended') return updateRide(state, { safetyUntil: undefined });
  if (isCancelling(ride))
    return abandonRide(state, { status: 'failed', endReason: 'closed_while_cancelling' }, now);

  const ending: Ending = { status: 'failed', endReason: 'closed_by_rider' };
  // The trip may have started, so the booking is cancelled only if a later status says otherwise.
  return hasVehicle(ride) ? endRide(state, ending, now) : abandonRide(state, ending, now);
};
