import {
  MINUTE_MS,
  SECOND_MS,
  isUnfinished,
  toIso,
  type Ride,
  type RideCancellation,
} from '@kitna/core';
import type { CancelCause } from '../../partners/adapter';
import { CANCELLED_BY_RIDER, endRide, getNoDriverEnding, type Ending } from './ending';
import { createTransition, type Transition } from './events';
import {
  mayPartnerHoldBooking,
  updateBooking,
  updateRide,
  type Booking,
  type Cancellation,
  type RideState,
} from './state';

export const RIDE_CALL_TIMEOUT_MS = 15 * SECOND_MS;
const CANCEL_LEASE_MS = RIDE_CALL_TIMEOUT_MS + 5 * SECOND_MS;
/** How long after it was sent an unanswered booking call may still take effect. */
const LATE_BOOKING_WINDOW_MS = 3 * MINUTE_MS;

type CancellationTerms = Pick<Cancellation, 'cause' | 'maxFee' | 'isRetried' | 'quotedFee'>;

export const startCancellation = (
  state: RideState,
  terms: CancellationTerms,
  now: number,
): RideState =>
  updateBooking(state, {
    cancellation: { ...terms, stage: 'due', dueAt: now, requestedAt: now, tries: 0 },
  });

/** Stops sending the cancellation. `result` is what the rider is told, if anything. */
export const stopCancellation = (state: RideState, result?: RideCancellation): RideState =>
  updateRide(updateBooking(state, { cancellation: undefined }), { cancellation: result });

const getCancelCause = ({ status, cancelledBy, endReason }: Ride): CancelCause => {
  if (cancelledBy === 'rider' || endReason === 'closed_while_cancelling') return 'rider';
  return status === 'no_driver' || endReason === 'driver_dropped' ? 'no_driver' : 'abandoned';
};

/** Starts a cancellation, with retries, of the booking that an ended ride may have left behind. */
export const cancelEndedRide = (state: RideState, maxFee: number, now: number): RideState => {
  const { cancellation = { state: 'pending', requestedAt: toIso(now) } } = state.ride;
  const terms = { cause: getCancelCause(state.ride), maxFee, isRetried: true };
  return startCancellation(updateRide(state, { cancellation }), terms, now);
};

/** Ends the ride without the partner's agreement, and cancels whatever the partner may hold. */
export const abandonRide = (state: RideState, ending: Ending, now: number): RideState => {
  const endedState = endRide(state, ending, now);
  return mayPartnerHoldBooking(state.booking)
    ? cancelEndedRide(endedState, state.booking.cancellation?.maxFee ?? 0, now)
    : endedState;
};

/** Returns how `ride` ends once the partner has agreed to a cancellation for `cause`. */
export const getCancelledEnding = (ride: Ride, cause: CancelCause): Ending => {
  if (cause === 'rider') return CANCELLED_BY_RIDER;
  if (cause === 'no_driver')
    return ride.driverChanged ? getNoDriverEnding(ride) : { status: 'no_driver' };
  const { offeredFare } = ride;
  return { status: 'failed', endReason: offeredFare && 'price_changed', offeredFare };
};

/** Returns false if the reason for Kitna's own cancellation of an unfinished ride has gone. */
export const isCancellationNeeded = (ride: Ride, { cause }: Cancellation): boolean => {
  if (cause === 'rider' || !isUnfinished(ride)) return true;
  return (cause === 'no_driver' ? ride.driverDeadline : ride.offeredFare) !== undefined;
};

const mayBookingArriveLate = ({ stage, lease }: Booking, now: number): boolean =>
  stage !== 'confirmed' && lease !== undefined && now < lease.takenAt + LATE_BOOKING_WINDOW_MS;

export const sendCancellation = (state: RideState, now: number): Transition => {
  const { cancellation, sequenceNumber } = state.booking;
  if (!cancellation) return createTransition(state);

  const { cause, maxFee, tries } = cancellation;
  // Every change to a cancellation starts a new sequence, so `sequenceNumber` is unique to the call.
  const attempt = { id: sequenceNumber, isConclusive: !mayBookingArriveLate(state.booking, now) };
  const sendingState = updateBooking(state, {
    sentCancelCause: cause,
    cancellation: {
      ...cancellation,
      stage: 'sending',
      dueAt: now + CANCEL_LEASE_MS,
      tries: tries + 1,
      attemptId: attempt.id,
    },
  });
  return createTransition(sendingState, { type: 'cancel', attempt, request: { cause, maxFee } });
};
