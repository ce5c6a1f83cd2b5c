import { SECOND_MS, idSchema, isUnfinished, type RideUpdate } from '@kitna/core';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import * as z from 'zod';
import type { Backend } from '../backend';
import { secretsOf } from '../partners/adapter';
import { FUNCTION_DEFAULTS } from '../platform/callable';
import { refusal } from '../platform/refusal';
import { requirePlainData } from '../platform/requirePlainData';
import { BOOKING_LEASE_MS, MAX_BOOKING_ATTEMPTS, withBooking, type RideChange } from './booking';
import { callPartner, type Reply } from './callPartner';
import { placeBooking } from './placeBooking';
import { ending, applyPartnerUpdate } from './rideChanges';
import { changeRide, readRide, type StoredRide } from './rideStore';
import type { RideTask } from './scheduler';
import { sendCancellation } from './sendCancellation';
import { endingTurn, isTurnOf, queueLook } from './turns';

const taskSchema = z.object({ riderId: idSchema, rideId: idSchema, turn: z.int() });

const afterFollowing =
  (reply: Reply<RideUpdate | null>): RideChange =>
  (record, now) => {
    if (!reply.ok) return record;
    if (reply.answer !== null) return applyPartnerUpdate(reply.answer, reply.askedAt)(record, now);
    // A partner that has lost a booking that it confirmed counts as silent.
    if (record.booking.stage !== 'unknown' || !isUnfinished(record.ride)) return record;
    return record.booking.attempts < MAX_BOOKING_ATTEMPTS
      ? withBooking(record, { stage: 'due' })
      : ending({ status: 'failed', endReason: 'partner_silent' })(record, now);
  };

const askAfter = async (stored: StoredRide, backend: Backend): Promise<RideChange> =>
  afterFollowing(await callPartner(stored, backend, (adapter, call) => adapter.follow(call)));

const runRideTask = async (task: RideTask, backend: Backend): Promise<void> => {
  const stored = await readRide(task);
  if (!stored || !isTurnOf(task, stored)) return;
  const { stage, lease, cancellation } = stored.booking;
  const remainingLeaseMs = lease ? lease.takenAt + BOOKING_LEASE_MS - Date.now() : 0;
  // The task was dispatched early. Taking over a booking call in progress could book the ride twice.
  if (stage === 'sending' && remainingLeaseMs > 0) {
    return queueLook(backend.scheduler, task, remainingLeaseMs);
  }
  if (stage === 'due' && isUnfinished(stored.ride)) return placeBooking(stored, task, backend);
  const outcome = cancellation
    ? await sendCancellation(stored, cancellation.cause, backend)
    : await askAfter(stored, backend);
  await changeRide(stored, endingTurn(task, outcome), backend.scheduler);
};

/** One look at a ride: book it, ask after it or cancel it, and queue the next look. */
export const followRide = (backend: Backend): TaskQueueFunction<unknown> => {
  const taskFunction = onTaskDispatched<unknown>(
    {
      ...FUNCTION_DEFAULTS,
      secrets: secretsOf(backend.adapters),
      timeoutSeconds: BOOKING_LEASE_MS / SECOND_MS + 20,
      // Only Kitna's own failures are retried here, and after these the sweep takes over.
      retryConfig: { maxAttempts: 4, minBackoffSeconds: 1, maxBackoffSeconds: 8 },
      rateLimits: { maxDispatchesPerSecond: 500, maxConcurrentDispatches: 1500 },
    },
    async ({ data }) => {
      const { data: task } = taskSchema.safeParse(data);
      if (!task) throw refusal('invalid_input');
      await runRideTask(task, backend);
    },
  );
  return requirePlainData(taskFunction);
};
