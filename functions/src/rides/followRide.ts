import { SECOND_MS, idSchema, isoTimeSchema, pointSchema } from '@kitna/core';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { Backend } from '../backend';
import { listSecrets } from '../partners/adapter';
import { FUNCTION_DEFAULTS } from '../platform/callable';
import { refusal } from '../platform/refusal';
import { requirePlainData } from '../platform/requirePlainData';
import { dispatchRideEvent } from './dispatchRideEvent';
import { BOOKING_LEASE_MS } from './machine/bookingStage';
import { readRideFromBooking } from './rideStore';
import type { RideTask } from './scheduler';

const rideKeySchema = z.object({ riderId: idSchema, rideId: idSchema });

const progressSchema = z.object({
  heardAt: z.int(),
  statusHeardAt: z.int().optional(),
  position: pointSchema
    .extend({ rideId: idSchema, heading: z.int(), at: isoTimeSchema })
    .optional(),
});

const taskSchema: z.ZodType<RideTask> = z.union([
  rideKeySchema.extend({ sequenceNumber: z.int(), progress: progressSchema.optional() }),
  // A task that 1.1.0 queued, which can be due up to a day after the upgrade.
  rideKeySchema
    .extend({ turn: z.int() })
    .transform(({ turn, ...key }) => ({ ...key, sequenceNumber: turn })),
]);

/** Runs one task of a ride: it books, polls or cancels, and queues the next task. */
export const followRide = (backend: Backend): TaskQueueFunction<unknown> => {
  const taskFunction = onTaskDispatched<unknown>(
    {
      ...FUNCTION_DEFAULTS,
      secrets: listSecrets(backend.adapters),
      timeoutSeconds: BOOKING_LEASE_MS / SECOND_MS + 20,
      // Only Kitna's own failures are retried here, and after these the sweep takes over.
      retryConfig: { maxAttempts: 4, minBackoffSeconds: 1, maxBackoffSeconds: 8 },
      rateLimits: { maxDispatchesPerSecond: 500, maxConcurrentDispatches: 1500 },
    },
    async ({ data }) => {
      const { data: task } = taskSchema.safeParse(data);
      if (!task) throw refusal('invalid_input');
      const event = { type: 'task_started', task, leaseId: randomUUID() } as const;
      await dispatchRideEvent(await readRideFromBooking(task), event, backend);
    },
  );
  return requirePlainData(taskFunction);
};
