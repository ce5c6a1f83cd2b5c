import type { Quote, Replies, RequestOf, Ride, Trip } from '@kitna/core';
import { limit, orderBy, query } from 'firebase/firestore';
import { callFunction } from '../../infrastructure/callables';
import { subscribeToQuery, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { getRiderCollection } from '../auth';

export const bookRide = (request: RequestOf<'bookRide'>): Promise<Replies['bookRide']> =>
  callFunction('bookRide', request);

export const fetchPartnerQuotes = async (trip: Trip, partnerId: string): Promise<Quote[]> =>
  (await callFunction('getQuotes', { ...trip, partnerId })).quotes;

export const subscribeToLatestRide = (observer: LiveObserver<Ride[]>): Unsubscribe =>
  subscribeToQuery(
    query(getRiderCollection('rides'), orderBy('createdAt', 'desc'), limit(1)),
    observer,
  );
