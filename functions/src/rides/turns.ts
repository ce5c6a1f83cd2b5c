import { DAY_MS, LIVE_LOOK_MS, cancelRetryDelay, isUnfinished, nextLookAt } from '@kitna/core';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  BOOKING_LEASE_MS,
  partnerMayHold,
  withBooking,
  type RideChange,
  type RideRecord,
} from './booking';
import type { RideTask, Scheduler } from './scheduler';

/** Long enough for a late rating to reach the partner. */
const KEEP_BOOKING_MS = 30 * DAY_MS;

const dueAt = ({ ride, booking }: RideRecord, now: number): number | undefined => {
  const { stage, lease, cancellation } = booking;
  // A cancellation waits too, or it could overtake the booking that it is meant for.
  if (stage === 'sending' && lease) return lease.takenAt + BOOKING_LEASE_MS;
  if (cancellation) return now + cancelRetryDelay(cancellation.tries);
  if (!isUnfinished(ride)) return partnerMayHold(booking) ? nextLookAt(ride, now) : undefined;
  if (stage === 'due') return now;
  return stage === 'unknown' ? now + LIVE_LOOK_MS : nextLookAt(ride, now);
};

/** Opens a new turn, unless the task that is already queued comes soon enough. */
export const planningNextLook: RideChange = (record, now) => {
  const { turn, nextCheckAt = Infinity, expireAt } = record.booking;
  const due = dueAt(record, now);
  if (due === undefined) {
    const keptUntil = expireAt ?? Timestamp.fromMillis(now + KEEP_BOOKING_MS);
    return withBooking(record, { nextCheckAt: undefined, expireAt: keptUntil });
  }
  if (due >= nextCheckAt) return record;
  return withBooking(record, { turn: turn + 1, nextCheckAt: due, expireAt: undefined });
};

export const isTurnOf = ({ turn }: RideTask, { booking }: RideRecord): boolean =>
  booking.turn === turn && booking.nextCheckAt !== undefined;

/** Ends a task's turn with its outcome. Of two copies of a task, only the first to finish counts. */
export const endingTurn =
  (task: RideTask, outcome: RideChange): RideChange =>
  (record, now) => {
    if (!isTurnOf(task, record)) return record;
    // The turn of a booking still `sending` comes only when its lease has run out.
    const stage = record.booking.stage === 'sending' ? 'unknown' : record.booking.stage;
    return outcome(withBooking(record, { stage, nextCheckAt: undefined }), now);
  };

/** Never fails: the turn is already stored, so the sweep picks up what could not be queued. */
export const queueLook = (scheduler: Scheduler, task: RideTask, delayMs: number): Promise<void> =>
  scheduler
    .enqueue(task, delayMs)
    .catch(() => scheduler.enqueue(task, delayMs))
    .catch((error: unknown) => logger.error(`Could not queue ride ${task.rideId}`, error));
