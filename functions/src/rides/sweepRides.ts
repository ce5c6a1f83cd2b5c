import { REGION, SECOND_MS } from '@kitna/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { Readable } from 'node:stream';
import type { Backend } from '../backend';
import { db } from '../platform/firestore';
import { dispatchRideEvent } from './dispatchRideEvent';
import { RIDE_CALL_TIMEOUT_MS } from './machine/cancellation';
import { BOOKINGS, readRideFromSnapshot } from './rideStore';

/** A task that is merely waiting for its partner is not overdue. */
const OVERDUE_AFTER_MS = RIDE_CALL_TIMEOUT_MS + 5 * SECOND_MS;
const CONCURRENCY = 50;

const resumeRide = async (booking: QueryDocumentSnapshot, backend: Backend): Promise<void> => {
  const [, riderId = ''] = booking.ref.path.split('/');
  try {
    const stored = await readRideFromSnapshot({ riderId, rideId: booking.id }, booking);
    await dispatchRideEvent(stored, { type: 'task_overdue' }, backend);
  } catch (error) {
    // The query returns the oldest first, so one failing ride would block the others in every sweep.
    logger.error(`Could not resume ride ${booking.id}`, error);
  }
};

/** Resumes every ride whose task was lost, and applies its deadlines even if the queue is down. */
export const sweepRides = (backend: Backend): ScheduleFunction =>
  onSchedule({ schedule: 'every 1 minutes', region: REGION, maxInstances: 1 }, async () => {
    const overdueBookings = db()
      .collectionGroup(BOOKINGS)
      .where('nextCheckAt', '<', Date.now() - OVERDUE_AFTER_MS);

    await Readable.from(overdueBookings.stream()).forEach(
      (booking: QueryDocumentSnapshot) => resumeRide(booking, backend),
      { concurrency: CONCURRENCY },
    );
  });
