import {
  DRIVER_SEARCH_MS,
  SECOND_MS,
  SILENCE_LIMIT_MS,
  isCancelling,
  isUnfinished,
  toIso,
  type Ride,
} from '@kitna/core';
import { abandonRide, stopCancellation } from './cancellation';
import { CANCELLED_BY_RIDER, PARTNER_SILENT, endRide, type Ending } from './ending';
import { createTransition, type RideEventOf, type Transition } from './events';
import {
  mayPartnerHoldBooking,
  updateBooking,
  updateRide,
  type BookingStage,
  type RideState,
} from './state';

/** Some protocols book in three round trips, and the first alone can take 40 s. */
const BOOKING_TIMEOUT_MS = 90 * SECOND_MS;
export const BOOKING_LEASE_MS = BOOKING_TIMEOUT_MS + 10 * SECOND_MS;
/** Long enough for the sweep to replace one lost task. */
const SEND_TIMEOUT_MS = 90 * SECOND_MS;
const MAX_BOOKING_ATTEMPTS = 3;

export const NOT_SENT: Ending = { status: 'failed', endReason: 'not_sent' };

const setStage = (state: RideState, stage: BookingStage): RideState => {
  const isOutcomeUnknown = stage === 'unknown' && isUnfinished(state.ride);
  return updateRide(updateBooking(state, { stage }), {
    isOutcomeUnknown: isOutcomeUnknown || undefined,
  });
};

const getConfirmDeadline = ({ createdAt, trip }: Ride): number =>
  Date.parse(createdAt) + (trip.scheduledAt ? SILENCE_LIMIT_MS : DRIVER_SEARCH_MS);

/** Ends a ride that could not be sent, or was not confirmed, in time. */
export const enforceBookingDeadlines = (state: RideState, now: number): RideState => {
  const { ride, booking } = state;
  if (booking.stage === 'confirmed' || !isUnfinished(ride) || isCancelling(ride)) return state;
  if (booking.attempts === 0 && now >= Date.parse(ride.createdAt) + SEND_TIMEOUT_MS)
    return endRide(state, NOT_SENT, now);
  return now >= getConfirmDeadline(ride) ? abandonRide(state, PARTNER_SILENT, now) : state;
};

/** The attempt is stored before it is sent. After a crash, the next task queries the partner. */
export const sendBooking = (state: RideState, leaseId: string, now: number): Transition => {
  const leasedState = updateBooking(setStage(state, 'sending'), {
    attempts: state.booking.attempts + 1,
    lease: { id: leaseId, takenAt: now },
  });
  const timeoutMs = Math.min(BOOKING_TIMEOUT_MS, getConfirmDeadline(state.ride) - now);
  return createTransition(leasedState, { type: 'book', leaseId, timeoutMs });
};

export const releaseLease = (state: RideState, leaseId: string): RideState => {
  const { stage, lease } = state.booking;
  return stage === 'sending' && lease?.id === leaseId ? setStage(state, 'unknown') : state;
};

export const releaseExpiredLease = (state: RideState, now: number): RideState => {
  const { lease } = state.booking;
  return lease && now >= lease.takenAt + BOOKING_LEASE_MS ? releaseLease(state, lease.id) : state;
};

export const confirmBooking = (state: RideState, now: number): RideState => {
  const { stage, cancellation } = state.booking;
  if (stage === 'confirmed') return state;
  const confirmedState = updateRide(setStage(state, 'confirmed'), { confirmedAt: toIso(now) });
  // An earlier cancellation may have overtaken the booking, so the next one must not wait.
  return cancellation?.stage === 'due'
    ? updateBooking(confirmedState, { cancellation: { ...cancellation, dueAt: now } })
    : confirmedState;
};

export const declineBooking = (
  state: RideState,
  { leaseId, ending }: RideEventOf<'booking_declined'>,
  now: number,
): RideState => {
  const { ride, booking } = state;
  if (booking.lease?.id !== leaseId) return state;
  const declinedState = booking.stage === 'confirmed' ? state : setStage(state, 'declined');
  const mayBeBooked = mayPartnerHoldBooking(declinedState.booking);

  if (!isUnfinished(ride)) return mayBeBooked ? declinedState : stopCancellation(declinedState);
  // An update has assigned a driver since, so polls decide what becomes of the ride.
  if (ride.status !== 'searching') return state;
  if (!isCancelling(ride)) return abandonRide(declinedState, ending, now);
  return mayBeBooked
    ? declinedState
    : endRide(declinedState, { ...CANCELLED_BY_RIDER, cancelFee: 0 }, now);
};

/** Handles the partner's answer that it holds no booking after an unanswered attempt. */
export const retryBooking = (state: RideState, now: number): RideState => {
  const { ride, booking } = state;
  if (booking.stage !== 'unknown' || !isUnfinished(ride) || booking.cancellation) return state;
  return booking.attempts < MAX_BOOKING_ATTEMPTS
    ? setStage(state, 'due')
    : abandonRide(state, PARTNER_SILENT, now);
};
