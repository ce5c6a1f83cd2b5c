import { SECOND_MS } from '@kitna/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { Readable } from 'node:stream';
import type { Backend } from '../backend';
import { listSecrets, type Adapters } from '../partners/adapter';
import { FUNCTION_DEFAULTS } from '../platform/callable';
import { db } from '../platform/firestore';
import { SYNC_COLLECTION, dispatchComplaintEvent } from './complaintStore';
import { MIN_SYNC_DELAY_MS, isSettled } from './reduceComplaint';
import { syncComplaint } from './syncComplaint';

const CALL_TIMEOUT_MS = MIN_SYNC_DELAY_MS - 5 * SECOND_MS;
/** Three rounds of calls that all time out still end within the function's 60 s. */
const CONCURRENCY = 100;
const BATCH_SIZE = 3 * CONCURRENCY;

const syncIfDue = async ({ ref }: QueryDocumentSnapshot, adapters: Adapters): Promise<void> => {
  const [, riderId = ''] = ref.path.split('/');
  const key = { riderId, complaintId: ref.id };
  // The event moves `nextSyncAt`, so of two concurrent sweeps only one calls the partner.
  const state = await dispatchComplaintEvent(key, { type: 'sync_started' });
  if (state && !isSettled(state)) await syncComplaint(state, adapters, CALL_TIMEOUT_MS);
};

/** Retries undelivered actions and polls for replies, the longest overdue first. */
export const sweepComplaints = ({ adapters }: Backend): ScheduleFunction =>
  onSchedule(
    {
      ...FUNCTION_DEFAULTS,
      schedule: 'every 1 minutes',
      maxInstances: 1,
      secrets: listSecrets(adapters),
    },
    async () => {
      const { docs } = await db()
        .collectionGroup(SYNC_COLLECTION)
        .where('nextSyncAt', '<=', Date.now())
        .orderBy('nextSyncAt')
        .limit(BATCH_SIZE)
        .select('nextSyncAt')
        .get();
      await Readable.from(docs).forEach(snapshot => syncIfDue(snapshot, adapters), {
        concurrency: CONCURRENCY,
      });
    },
  );
