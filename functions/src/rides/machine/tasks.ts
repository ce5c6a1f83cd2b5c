import {
  POLL_INTERVAL_MS,
  SECOND_MS,
  SILENCE_LIMIT_MS,
  awaitsNewDriver,
  getOverrunTime,
  isScheduled,
  isUnfinished,
  toIso,
} from '@kitna/core';
import {
  NOT_SENT,
  enforceBookingDeadlines,
  releaseExpiredLease,
  retryBooking,
  sendBooking,
} from './bookingStage';
import {
  isCancellationNeeded,
  sendCancellation,
  startCancellation,
  stopCancellation,
  abandonRide,
} from './cancellation';
import { retryUnverifiedCancellation } from './cancelResults';
import { PARTNER_SILENT, endRide } from './ending';
import { createTransition, type RideEventOf, type Task, type Transition } from './events';
import { applyPartnerUpdate, isUsableUpdate } from './partnerUpdate';
import { updateBooking, updateRide, type RideState } from './state';

/** A missed answer or two is not worth alarming the rider. */
const SILENCE_NOTICE_MS = 30 * SECOND_MS;

export const isCurrentTask = ({ booking }: RideState, task: Task | undefined): task is Task =>
  task?.sequenceNumber === booking.sequenceNumber && booking.nextTaskAt !== undefined;

/** Merges the unstored progress of earlier polls, where it is newer than the stored state. */
const restoreProgress = (state: RideState, task: Task | undefined): RideState => {
  if (!isCurrentTask(state, task) || !task.progress) return state;
  const { booking } = state;
  const { heardAt, statusHeardAt = 0, position } = task.progress;
  const isPositionNewer = position && booking.position && position.at > booking.position.at;
  return updateBooking(state, {
    heardAt: Math.max(heardAt, booking.heardAt),
    statusHeardAt: Math.max(statusHeardAt, booking.statusHeardAt ?? 0) || undefined,
    position: isPositionNewer ? position : booking.position,
  });
};

const markSilent = (state: RideState, now: number): RideState => {
  const { ride, booking } = state;
  const isActive = booking.stage === 'confirmed' && isUnfinished(ride) && !isScheduled(ride, now);
  return isActive ? updateRide(state, { silentSince: toIso(booking.heardAt) }) : state;
};

const enforceSilenceLimits = (state: RideState, now: number): RideState => {
  const { ride, booking } = state;
  const silenceMs = now - booking.heardAt;
  if (!isUnfinished(ride) || silenceMs < SILENCE_NOTICE_MS) return state;
  if (silenceMs < SILENCE_LIMIT_MS || now < getOverrunTime(ride)) return markSilent(state, now);
  // Silence starts no cancellation, but one that the rider asked for continues.
  return booking.cancellation
    ? abandonRide(state, PARTNER_SILENT, now)
    : endRide(state, PARTNER_SILENT, now);
};

const enforceDeadlines = (state: RideState, now: number): RideState =>
  enforceSilenceLimits(enforceBookingDeadlines(releaseExpiredLease(state, now), now), now);

/** Returns false only where a partner's pushes can be relied on between occasional polls. */
const isStatusNeeded = ({ ride, booking }: RideState, now: number): boolean => {
  if (booking.stage !== 'confirmed' || booking.cancellation) return true;
  if (!isUnfinished(ride) || awaitsNewDriver(ride)) return true;
  const isSearchExpired =
    ride.driverDeadline !== undefined && now >= Date.parse(ride.driverDeadline);
  const hasMissedPoll = now - booking.heardAt >= 2 * POLL_INTERVAL_MS;
  return isSearchExpired || hasMissedPoll;
};

const startPoll = (state: RideState, task: Task, now: number): Transition => {
  const currentState = restoreProgress(state, task);
  const { statusHeardAt } = currentState.booking;
  const needsStatus = isStatusNeeded(currentState, now);
  return createTransition(state, { type: 'poll', task, needsStatus, statusHeardAt });
};

/** A task makes at most one call: it cancels, books or polls. */
export const handleTaskStart = (
  state: RideState,
  { task, leaseId }: RideEventOf<'task_started'>,
  now: number,
): Transition => {
  if (!isCurrentTask(state, task)) return createTransition(state);
  const { ride, booking } = state;
  const { cancellation } = booking;

  if (cancellation && cancellation.stage !== 'unknown' && now >= cancellation.dueAt) {
    return isCancellationNeeded(ride, cancellation)
      ? sendCancellation(state, now)
      : createTransition(stopCancellation(state));
  }
  if (booking.stage === 'due' && isUnfinished(ride) && !cancellation) {
    const checkedState = enforceBookingDeadlines(state, now);
    return isUnfinished(checkedState.ride)
      ? sendBooking(state, leaseId, now)
      : createTransition(checkedState);
  }
  return startPoll(state, task, now);
};

export const handlePollFailure = (
  state: RideState,
  task: Task | undefined,
  now: number,
): RideState => {
  const retriedState = retryUnverifiedCancellation(restoreProgress(state, task), now);
  // Without the current task's progress, `heardAt` can be a whole checkpoint interval behind.
  return isCurrentTask(state, task) ? enforceDeadlines(retriedState, now) : retriedState;
};

/** A partner that has lost a booking that it confirmed counts as silent. */
export const handleMissingBooking = (
  state: RideState,
  task: Task | undefined,
  now: number,
): RideState =>
  // The answer to an earlier task may predate the end of the booking call.
  handlePollFailure(isCurrentTask(state, task) ? retryBooking(state, now) : state, task, now);

export const handlePollAnswer = (
  state: RideState,
  event: RideEventOf<'poll_answered'>,
  now: number,
): RideState => {
  const { task, update, askedAt } = event;
  if (!isUsableUpdate(state, update)) return handlePollFailure(state, task, now);

  const nextState = applyPartnerUpdate(restoreProgress(state, task), event, now);
  const { driverDeadline } = nextState.ride;
  // Only an answer from after the deadline proves that no driver was assigned in time.
  const isSearchExpired =
    driverDeadline &&
    askedAt >= Date.parse(driverDeadline) &&
    (update.status ?? 'searching') === 'searching';
  return isSearchExpired && !nextState.booking.cancellation
    ? startCancellation(
        stopCancellation(nextState),
        { cause: 'no_driver', maxFee: 0, isRetried: false },
        now,
      )
    : nextState;
};

/** Enqueues the same sequence again, so that a task that is merely late still counts. */
export const handleOverdueTask = (state: RideState, now: number): Transition => {
  const task = { sequenceNumber: state.booking.sequenceNumber };
  return createTransition(enforceDeadlines(state, now), {
    type: 'schedule_task',
    task,
    dueAt: now,
  });
};

export const handleEnqueueFailure = (state: RideState, task: Task, now: number): RideState => {
  if (!isCurrentTask(state, task) || !isUnfinished(state.ride)) return state;
  return state.booking.attempts === 0
    ? endRide(state, NOT_SENT, now)
    : markSilent(restoreProgress(state, task), now);
};
