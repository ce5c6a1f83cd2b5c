import {
  MAX_CANCEL_TRIES,
  SECOND_MS,
  idSchema,
  isUnfinished,
  reportedFeeSchema,
  rideAfter,
  type RideUpdate,
} from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import * as z from 'zod';
import type { Backend } from '../backend';
import { PartnerRefusal, TokenRefusal, secretsOf } from '../partners/adapter';
import { FUNCTION_DEFAULTS } from '../platform/callable';
import { refusal } from '../platform/refusal';
import {
  BOOKING_DOUBT_MS,
  BOOKING_LEASE_MS,
  MAX_BOOKING_ATTEMPTS,
  withBooking,
  type Booking,
  type RideChange,
} from './booking';
import { callPartner, type Reply } from './callPartner';
import { placeBooking } from './placeBooking';
import { ending, hearing } from './rideChanges';
import { changeRide, readRide, type StoredRide } from './rideStore';
import type { RideTask } from './scheduler';
import { endingTurn, isTurnOf } from './turns';

const taskSchema = z.object({ riderId: idSchema, rideId: idSchema, turn: z.int() });

const afterFollowing =
  (reply: Reply<RideUpdate | null>): RideChange =>
  (record, now) => {
    if (!reply.ok) return record;
    if (reply.answer !== null) return hearing(reply.answer, reply.askedAt)(record, now);
    // A partner that has lost a booking that it confirmed counts as silent.
    if (record.booking.stage !== 'unknown' || !isUnfinished(record.ride)) return record;
    return record.booking.attempts < MAX_BOOKING_ATTEMPTS
      ? withBooking(record, { stage: 'due' })
      : ending({ status: 'failed', endReason: 'partner_silent' })(record, now);
  };

const mayStillLand = ({ stage, lease }: Booking, now: number): boolean =>
  stage !== 'confirmed' && lease !== undefined && now < lease.takenAt + BOOKING_DOUBT_MS;

/** After a refusal the ride is still watched, and cancelled again if a driver is still coming. */
const isAnswered = (reply: Reply<unknown>): boolean =>
  reply.ok || (reply.error instanceof PartnerRefusal && !(reply.error instanceof TokenRefusal));

const afterCancelling =
  (reply: Reply<{ fee?: number } | undefined>): RideChange =>
  ({ ride, booking }, now) => {
    const update = { cancelFee: reply.ok ? reportedFeeSchema.parse(reply.answer?.fee) : undefined };
    const record = {
      ride: rideAfter(ride, { kind: 'news', update, recency: 'newer' }, now),
      booking,
    };
    if (!booking.cancellation) return record;
    const tries = booking.cancellation.tries + 1;
    const over = tries >= MAX_CANCEL_TRIES || (isAnswered(reply) && !mayStillLand(booking, now));
    return withBooking(record, {
      cancellation: over ? undefined : { ...booking.cancellation, tries },
    });
  };

const consultPartner = async (stored: StoredRide, backend: Backend): Promise<RideChange> => {
  const { cancellation } = stored.booking;
  if (!cancellation)
    return afterFollowing(
      await callPartner(stored, backend, (adapter, call) => adapter.follow(call)),
    );

  const reply = await callPartner(stored, backend, (adapter, call) =>
    adapter.cancel(call, cancellation.cause),
  );
  if (!isAnswered(reply) && cancellation.tries + 1 >= MAX_CANCEL_TRIES) {
    const { id: rideId, partnerId, partnerRideId } = stored.ride;
    logger.error('Gave up cancelling a booking', { rideId, partnerId, partnerRideId });
  }
  return afterCancelling(reply);
};

const lookAtRide = async (task: RideTask, backend: Backend): Promise<void> => {
  const stored = await readRide(task);
  if (!stored || !isTurnOf(task, stored)) return;
  if (stored.booking.stage === 'due' && isUnfinished(stored.ride))
    return placeBooking(stored, task, backend);
  const outcome = await consultPartner(stored, backend);
  await changeRide(stored, endingTurn(task, outcome), backend.scheduler);
};

/** One look at a ride: book it, ask after it or cancel it, and queue the next look. */
export const followRide = (backend: Backend): TaskQueueFunction<unknown> =>
  onTaskDispatched<unknown>(
    {
      ...FUNCTION_DEFAULTS,
      secrets: secretsOf(backend.adapters),
      memory: '512MiB',
      timeoutSeconds: BOOKING_LEASE_MS / SECOND_MS + 20,
      // Only Kitna's own failures are retried here, and after these the sweep takes over.
      retryConfig: { maxAttempts: 4, minBackoffSeconds: 1, maxBackoffSeconds: 8 },
      rateLimits: { maxDispatchesPerSecond: 500, maxConcurrentDispatches: 1500 },
    },
    async ({ data }) => {
      const { data: task } = taskSchema.safeParse(data);
      if (!task) throw refusal('invalid_input');
      await lookAtRide(task, backend);
    },
  );
