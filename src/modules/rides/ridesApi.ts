import {
  MINUTE_MS,
  SECOND_MS,
  UNFINISHED_STATUSES,
  UNRIDDEN_STATUSES,
  getMonthRange,
  type FareTotal,
  type Month,
  type Replies,
  type RequestOf,
  type Ride,
} from '@kitna/core';
import {
  count,
  doc,
  documentId,
  getAggregateFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  sum,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { callFunction } from '../../infrastructure/callables';
import { requireOnline } from '../../infrastructure/failures';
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

const READ_TIMEOUT = { milliseconds: 20 * SECOND_MS };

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

const createMonthQuery = (month: Month): Query => {
  const { start, end } = getMonthRange(month);
  return query(
    getRiderCollection('rides'),
    where('status', '==', 'completed'),
    where('endedAt', '>=', start),
    where('endedAt', '<', end),
    orderBy('endedAt', 'desc'),
  );
};

/** Reads only the rides that were completed in `month`, however many older ones there are. */
export const fetchMonthRides = async (month: Month): Promise<Ride[]> => {
  requireOnline();
  const { docs } = await pTimeout(getDocsFromServer(createMonthQuery(month)), READ_TIMEOUT);
  return docs.map(snapshot => snapshot.data() as Ride);
};

/** Firestore computes the total from its indexes, and sends no ride. */
export const fetchMonthTotal = async (month: Month): Promise<FareTotal> => {
  requireOnline();
  const monthQuery = createMonthQuery(month);
  const pricedQuery = query(monthQuery, where('fareFinal', '>=', 0));
  const responses = Promise.all([
    getAggregateFromServer(monthQuery, { rideCount: count() }),
    getAggregateFromServer(pricedQuery, { pricedCount: count(), rupees: sum('fareFinal') }),
  ]);
  const [monthResult, pricedResult] = await pTimeout(responses, READ_TIMEOUT);
  const { rideCount } = monthResult.data();
  const { pricedCount, rupees } = pricedResult.data();
  return { rupees, rideCount, unpricedCount: rideCount - pricedCount };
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
