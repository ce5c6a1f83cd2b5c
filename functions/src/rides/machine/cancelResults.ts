import { DAY_MS, MINUTE_MS, SECOND_MS, isUnfinished, type CancelFailure } from '@kitna/core';
import { abandonRide, getCancelledEnding, stopCancellation } from './cancellation';
import { getDriverDeadline } from './driverProgress';
import { endRideKeepingSafety, type Ending } from './ending';
import { createTransition, type CancelAttempt, type RideEvent, type Transition } from './events';
import { updateBooking, updateRide, type Cancellation, type RideState } from './state';

const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const RETRY_LIMIT_MS = DAY_MS;

type CancelResultEvent = Extract<RideEvent, { attempt: CancelAttempt }>;

const pollStatus = (state: RideState): Transition =>
  createTransition(state, { type: 'poll', needsStatus: true });

/** Kitna's own cancellation of an unfinished ride is never shown, so neither is its failure. */
export const failCancellation = (state: RideState, reason: CancelFailure): RideState =>
  stopCancellation(state, state.ride.cancellation && { state: 'failed', reason });

/** The delay is a quarter of the time since the request, within the two limits. */
const scheduleRetry = (state: RideState, now: number): RideState => {
  const { cancellation } = state.booking;
  if (!cancellation) return state;
  const backoffMs = Math.round((now - cancellation.requestedAt) / 4);
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, Math.max(MIN_RETRY_DELAY_MS, backoffMs));
  return updateBooking(state, {
    cancellation: { ...cancellation, stage: 'due', dueAt: now + delayMs, isRetried: true },
  });
};

/** Handles a poll that could not give the outcome of an unanswered cancellation. */
export const retryUnverifiedCancellation = (state: RideState, now: number): RideState => {
  const { cancellation } = state.booking;
  if (cancellation?.stage !== 'unknown') return state;
  return cancellation.cause === 'rider' ? scheduleRetry(state, now) : stopCancellation(state);
};

const completeCancellation = (
  state: RideState,
  fee: number | undefined,
  now: number,
): RideState => {
  const { ride, booking } = state;
  const latestFee = fee ?? booking.cancellation?.quotedFee ?? ride.cancelFee;
  // A booking can be cancelled twice, and a free cancellation must not hide the other's fee.
  const cancelFee = ride.cancelFee || latestFee;
  if (!isUnfinished(ride)) {
    return updateRide(stopCancellation(state), ride.status === 'completed' ? {} : { cancelFee });
  }
  const cause = booking.cancellation?.cause ?? booking.sentCancelCause ?? 'rider';
  return endRideKeepingSafety(state, { ...getCancelledEnding(ride, cause), cancelFee }, now);
};

const askRiderAboutFee = (
  state: RideState,
  cancellation: Cancellation,
  fee: number,
  now: number,
): RideState => {
  const { ride } = state;
  if (ride.cancellation) return stopCancellation(state, { state: 'fee_due', fee });
  // After a price rise, `offeredFare` already presents the choice.
  if (cancellation.cause !== 'no_driver' || !ride.driverDeadline) return stopCancellation(state);
  const driverDeadline = getDriverDeadline(ride.trip, now);
  return updateRide(stopCancellation(state), { noDriverFee: fee, driverDeadline });
};

/** The partner has not agreed, so the status must not be `cancelled`. */
const abandonDriverSearch = (state: RideState, now: number): RideState => {
  const ending: Ending =
    state.ride.status === 'searching'
      ? { status: 'no_driver' }
      : { status: 'failed', endReason: 'driver_dropped' };
  return scheduleRetry(abandonRide(state, ending, now), now);
};

const handleFailure = (
  state: RideState,
  cancellation: Cancellation,
  reason: CancelFailure,
  now: number,
): Transition => {
  const { ride } = state;
  if (cancellation.cause === 'no_driver' && ride.driverDeadline)
    return pollStatus(abandonDriverSearch(state, now));

  // The rider can renew an expired link, so an ended ride keeps trying.
  const isDefinite = reason === 'refused' || (reason === 'link_expired' && isUnfinished(ride));
  if (isDefinite || now >= cancellation.requestedAt + RETRY_LIMIT_MS) {
    const failedState = failCancellation(state, reason);
    return isUnfinished(ride)
      ? createTransition(failedState)
      : createTransition(failedState, { type: 'report_abandoned_cancellation' });
  }
  if (cancellation.isRetried) return pollStatus(scheduleRetry(state, now));
  return pollStatus(
    updateBooking(state, { cancellation: { ...cancellation, stage: 'unknown', dueAt: now } }),
  );
};

export const applyCancelResult = (
  state: RideState,
  event: CancelResultEvent,
  now: number,
): Transition => {
  // This holds even if the rider has withdrawn the cancellation since it was sent.
  if (event.type === 'cancel_confirmed' && event.attempt.isConclusive)
    return createTransition(completeCancellation(state, event.fee, now));

  const { cancellation } = state.booking;
  if (cancellation?.stage !== 'sending' || cancellation.attemptId !== event.attempt.id)
    return createTransition(state);

  switch (event.type) {
    case 'cancel_confirmed': {
      const quotedFee = event.fee ?? cancellation.quotedFee;
      const quotedState = updateBooking(state, { cancellation: { ...cancellation, quotedFee } });
      return pollStatus(scheduleRetry(quotedState, now));
    }
    case 'cancel_prevented_booking':
      return createTransition(completeCancellation(state, 0, now));
    case 'cancel_fee_exceeded': {
      const unsentState = updateBooking(state, { sentCancelCause: undefined });
      return createTransition(askRiderAboutFee(unsentState, cancellation, event.fee, now));
    }
    case 'cancel_refused': {
      // A partner may refuse to cancel a booking that has not reached it yet.
      const reason = event.attempt.isConclusive ? event.reason : 'unanswered';
      return handleFailure(state, cancellation, reason, now);
    }
    case 'cancel_unanswered':
      return handleFailure(state, cancellation, 'unanswered', now);
  }
};
