import {
  CHECKPOINT_INTERVAL_MS,
  POLL_INTERVAL_MS,
  isScheduled,
  isUnfinished,
  toIso,
} from '@kitna/core';
import { isDeepStrictEqual } from 'node:util';
import { createTransition, type RideEffect, type Transition } from './events';
import { updateBooking, updateRide, type RideState } from './state';
import { getNextTaskTime } from './taskTimes';

/** An ETA that differs from the stored one by no more than this waits for the next checkpoint. */
const ETA_TOLERANCE_MINUTES = 1;

const isActivelyPolled = ({ ride, booking }: RideState, now: number): boolean =>
  booking.stage === 'confirmed' &&
  !booking.cancellation &&
  isUnfinished(ride) &&
  !isScheduled(ride, now);

const omitProgress = (state: RideState): RideState =>
  updateBooking(updateRide(state, { etaMin: undefined }), {
    heardAt: 0,
    statusHeardAt: undefined,
    reportedAt: undefined,
    position: undefined,
  });

/** Returns true if `nextState` differs only in what need not be stored until the next checkpoint. */
const hasOnlyProgressed = (state: RideState, nextState: RideState): boolean => {
  const [etaMin, nextEtaMin] = [state.ride.etaMin, nextState.ride.etaMin];
  const isEtaClose =
    etaMin === undefined || nextEtaMin === undefined
      ? etaMin === nextEtaMin
      : Math.abs(nextEtaMin - etaMin) <= ETA_TOLERANCE_MINUTES;
  const isPositionKept = Boolean(state.booking.position) === Boolean(nextState.booking.position);
  return (
    isEtaClose && isPositionKept && isDeepStrictEqual(omitProgress(state), omitProgress(nextState))
  );
};

/** Leaves the stored `state` as it is, and passes the progress in `nextState` to the next task. */
const continueSequence = (
  state: RideState,
  nextState: RideState,
  dueAt: number,
  now: number,
): Transition => {
  const { sequenceNumber, heardAt, statusHeardAt, position } = nextState.booking;
  const task = { sequenceNumber, progress: { heardAt, statusHeardAt, position } };
  const effects: RideEffect[] = [{ type: 'schedule_task', task, dueAt }];
  if (position?.at === toIso(now)) effects.push({ type: 'write_position', position });
  return { state, effects };
};

const startSequence = (state: RideState, dueAt: number, now: number): Transition => {
  const sequenceNumber = state.booking.sequenceNumber + 1;
  const nextCheckAt = isActivelyPolled(state, now) ? now + CHECKPOINT_INTERVAL_MS : dueAt;
  return createTransition(
    updateBooking(state, { sequenceNumber, nextTaskAt: dueAt, nextCheckAt }),
    {
      type: 'schedule_task',
      task: { sequenceNumber },
      dueAt,
    },
  );
};

const stopTasks = (state: RideState): Transition =>
  createTransition(updateBooking(state, { nextTaskAt: undefined, nextCheckAt: undefined }));

const setUpdatedAt = (state: RideState, nextState: RideState, now: number): RideState =>
  isDeepStrictEqual(state.ride, nextState.ride)
    ? nextState
    : updateRide(nextState, { updatedAt: toIso(now) });

/** The app takes an `updatedAt` that stops advancing as a sign that polling has stopped. */
const refreshUpdatedAt = (state: RideState, now: number): RideState => {
  const { ride } = state;
  const isLive = isUnfinished(ride) && !isScheduled(ride, now) && !ride.silentSince;
  const isRecent = now - Date.parse(ride.updatedAt) <= POLL_INTERVAL_MS;
  return isLive && !isRecent ? updateRide(state, { updatedAt: toIso(now) }) : state;
};

/** Schedules the successor of the current task, whose poll turned `state` into `polledState`. */
export const scheduleAfterPoll = (
  state: RideState,
  polledState: RideState,
  now: number,
): Transition => {
  const nextState = refreshUpdatedAt(setUpdatedAt(state, polledState, now), now);
  const dueAt = getNextTaskTime(nextState, now);
  if (dueAt === undefined) return stopTasks(nextState);

  const isCheckpointDue = now >= (state.booking.nextCheckAt ?? now);
  return !isCheckpointDue && isActivelyPolled(state, now) && hasOnlyProgressed(state, polledState)
    ? continueSequence(state, polledState, dueAt, now)
    : startSequence(nextState, dueAt, now);
};

/** Starts a new sequence after any other change, unless the queued task still serves. */
export const scheduleAfterChange = (
  state: RideState,
  changedState: RideState,
  now: number,
): Transition => {
  if (isDeepStrictEqual(state, changedState)) return createTransition(state);
  const nextState = setUpdatedAt(state, changedState, now);
  const dueAt = getNextTaskTime(nextState, now);
  if (dueAt === undefined) return stopTasks(nextState);

  const { stage, cancellation, nextTaskAt = Infinity } = state.booking;
  const isWorkChanged =
    stage !== nextState.booking.stage ||
    !isDeepStrictEqual(cancellation, nextState.booking.cancellation);
  return isWorkChanged || dueAt < nextTaskAt
    ? startSequence(nextState, dueAt, now)
    : createTransition(nextState);
};
