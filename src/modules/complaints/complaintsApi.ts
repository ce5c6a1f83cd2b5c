import type { Complaint, RequestOf } from '@kitna/core';
import { limit, orderBy, query } from 'firebase/firestore';
import { callFunction } from '../../infrastructure/callables';
import { subscribeToQuery, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { getRiderCollection } from '../auth';

const MAX_COMPLAINT_COUNT = 100;

export const subscribeToComplaints = (observer: LiveObserver<Complaint[]>): Unsubscribe =>
  subscribeToQuery(
    query(
      getRiderCollection('complaints'),
      orderBy('createdAt', 'desc'),
      limit(MAX_COMPLAINT_COUNT),
    ),
    observer,
  );

export const fetchTakesComplaints = async (partnerId: string): Promise<boolean> =>
  (await callFunction('getHelpOptions', { partnerId })).takesComplaints;

export const raiseComplaint = (request: RequestOf<'raiseComplaint'>): Promise<unknown> =>
  callFunction('raiseComplaint', request);

export const decideComplaint = (request: RequestOf<'decideComplaint'>): Promise<unknown> =>
  callFunction('decideComplaint', request);
