import { REGION, SECOND_MS } from '@kitna/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { Readable } from 'node:stream';
import type { Backend } from '../backend';
import { db } from '../platform/firestore';
import { RIDE_CALL_TIMEOUT_MS } from './callPartner';
import { BOOKINGS } from './rideStore';
import { queueLook } from './turns';

/** A look that is merely waiting for its partner is not overdue. */
const OVERDUE_AFTER_MS = RIDE_CALL_TIMEOUT_MS + 5 * SECOND_MS;
const QUEUED_AT_ONCE = 50;

/** Queues again the turn of every ride whose task was lost. A second copy of a task is harmless. */
export const sweepRides = ({ scheduler }: Backend): ScheduleFunction =>
  onSchedule({ schedule: 'every 1 minutes', region: REGION, maxInstances: 1 }, async () => {
    const overdue = db()
      .collectionGroup(BOOKINGS)
      .where('nextCheckAt', '<', Date.now() - OVERDUE_AFTER_MS)
      // The client resumes a dropped stream from the last document's `nextCheckAt`.
      .select('turn', 'nextCheckAt');

    await Readable.from(overdue.stream()).forEach(
      (booking: QueryDocumentSnapshot) => {
        const [, riderId = ''] = booking.ref.path.split('/');
        return queueLook(scheduler, { riderId, rideId: booking.id, turn: booking.get('turn') }, 0);
      },
      { concurrency: QUEUED_AT_ONCE },
    );
  });
