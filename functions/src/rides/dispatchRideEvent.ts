import { SECOND_MS } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import type { Backend } from '../backend';
import type { RideEffect, RideEvent } from './machine/events';
import { reduceRide } from './machine/reduceRide';
import { runPartnerEffect } from './partnerEffects';
import {
  getRideKey,
  readRide,
  readRideFromBooking,
  saveRide,
  updatePosition,
  type StoredRide,
} from './rideStore';
import type { RideTask } from './scheduler';

/** The Admin SDK retries an unavailable queue for 7 s, which a rider must not wait for. */
const ENQUEUE_WAIT_MS = 2 * SECOND_MS;

const enqueueTask = async (task: RideTask, delayMs: number, backend: Backend): Promise<void> => {
  const { scheduler } = backend;
  try {
    await scheduler.enqueue(task, delayMs).catch(() => scheduler.enqueue(task, delayMs));
  } catch (error) {
    logger.error(`Could not queue ride ${task.rideId}`, error);
    await dispatchRideEvent(await readRide(task), { type: 'enqueue_failed', task }, backend);
  }
};

/** Resolves after `ENQUEUE_WAIT_MS` at the latest. The sweep replaces a task that was not queued. */
export const scheduleTask = (task: RideTask, delayMs: number, backend: Backend): Promise<void> =>
  pTimeout(enqueueTask(task, delayMs, backend), { milliseconds: ENQUEUE_WAIT_MS, message: false });

/** Resolves to the ride as it is afterwards, if `effect` led to another event. */
const runEffect = async (
  stored: StoredRide,
  effect: RideEffect,
  backend: Backend,
): Promise<StoredRide | undefined> => {
  const key = getRideKey(stored.state);
  switch (effect.type) {
    case 'schedule_task':
      await scheduleTask(
        { ...key, ...effect.task },
        Math.max(0, effect.dueAt - Date.now()),
        backend,
      );
      return undefined;
    case 'write_position':
      await updatePosition(key.riderId, effect.position);
      return undefined;
    case 'report_abandoned_cancellation': {
      const { partnerId, partnerRideId } = stored.state.ride;
      logger.error('Gave up cancelling a booking', {
        rideId: key.rideId,
        partnerId,
        partnerRideId,
      });
      return undefined;
    }
    default: {
      const event = await runPartnerEffect(stored.state, effect, backend.adapters);
      return dispatchRideEvent(stored, event, backend);
    }
  }
};

/**
 * Reduces `event`, stores the result and runs its effects, then does the same for the partner's
 * reply. Resolves to the last state that it saw, or to undefined if the ride does not exist.
 */
export const dispatchRideEvent = async (
  stored: StoredRide | undefined,
  event: RideEvent,
  backend: Backend,
): Promise<StoredRide | undefined> => {
  if (!stored) return undefined;
  const { state, effects } = reduceRide(stored.state, event, Date.now());
  const saved = await saveRide(stored, state);
  if (!saved)
    return dispatchRideEvent(await readRideFromBooking(getRideKey(state)), event, backend);

  const results = await Promise.all(effects.map(effect => runEffect(saved, effect, backend)));
  return results.find(result => result !== undefined) ?? saved;
};
