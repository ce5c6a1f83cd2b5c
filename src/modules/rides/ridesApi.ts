import {
  MINUTE_MS,
  UNFINISHED_STATUSES,
  UNRIDDEN_STATUSES,
  getMonthRange,
  type Month,
  type Replies,
  type RequestOf,
  type Ride,
} from '@kitna/core';
import {
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { callFunction } from '../../infrastructure/callables';
import {
  subscribeToDocument,
  subscribeToQuery,
  type LiveObserver,
} from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { getRiderCollection } from '../auth';
import { PAGE_SIZE, type PastFilter } from './types';

/** The timeout of the `cancelRide` function, which may call the partner for the fee and to cancel. */
export const CANCEL_TIMEOUT_MS = MINUTE_MS;

const STATUSES_BY_FILTER = { completed: ['completed'], cancelled: UNRIDDEN_STATUSES };

type RidesObserver = LiveObserver<Ride[]>;

const subscribeToRides = (constraints: QueryConstraint[], observer: RidesObserver): Unsubscribe =>
  subscribeToQuery(query(getRiderCollection('rides'), ...constraints), observer);

export const subscribeToRide = (
  rideId: string,
  observer: LiveObserver<Ride | undefined>,
): Unsubscribe => subscribeToDocument(doc(getRiderCollection('rides'), rideId), observer);

/**
 * Reads one ride through a query. `subscribeToRide` would share an open listener, which is also
 * silent on a dead connection, so its result would not prove that the ride is unchanged.
 */
export const subscribeToRideQuery = (rideId: string, observer: RidesObserver): Unsubscribe =>
  subscribeToRides([where('id', '==', rideId)], observer);

export const subscribeToUnfinishedRides = (observer: RidesObserver): Unsubscribe =>
  subscribeToRides([where('status', 'in', UNFINISHED_STATUSES)], observer);

/** Orders by `endedAt`, so that a ride joins the first page however long ago it was booked. */
export const subscribeToPastRides = (
  { filter, after }: { filter: PastFilter; after?: Ride },
  observer: RidesObserver,
): Unsubscribe =>
  subscribeToRides(
    [
      where('status', 'in', STATUSES_BY_FILTER[filter]),
      orderBy('endedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(after.endedAt, after.id)] : []),
      limit(PAGE_SIZE),
    ],
    observer,
  );

/** Reads only the rides that were completed in `month`, however many older ones there are. */
export const subscribeToMonthRides = (month: Month, observer: RidesObserver): Unsubscribe => {
  const { start, end } = getMonthRange(month);
  return subscribeToRides(
    [
      where('status', '==', 'completed'),
      where('endedAt', '>=', start),
      where('endedAt', '<', end),
      orderBy('endedAt', 'desc'),
    ],
    observer,
  );
};

export const subscribeToLatestPartnerRide = (
  partnerId: string,
  observer: RidesObserver,
): Unsubscribe =>
  subscribeToRides(
    [where('partnerId', '==', partnerId), orderBy('createdAt', 'desc'), limit(1)],
    observer,
  );

export const cancelRide = (request: RequestOf<'cancelRide'>): Promise<Replies['cancelRide']> =>
  callFunction('cancelRide', request, CANCEL_TIMEOUT_MS);

export const keepRide = async (request: RequestOf<'keepRide'>): Promise<void> => {
  await callFunction('keepRide', request);
};

/** Ends a ride for which `isClosable` is true, or removes SOS and sharing from an ended one. */
export const closeRide = async (rideId: string): Promise<void> => {
  await callFunction('closeRide', { rideId });
};

export const rateRide = async (rideId: string, rating: number): Promise<void> => {
  await callFunction('rateRide', { rideId, rating });
};
