import { isUnfinished, type Ride } from '@kitna/core';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import {
  combineUnsubscribes,
  createSubscriptionSet,
  type Unsubscribe,
} from '../../infrastructure/subscriptions';
import { watchUnknownCancellations } from './cancellation';
import { getIds, selectRides } from './rideCache';
import { subscribeToPastRides, subscribeToRide, subscribeToUnfinishedRides } from './ridesApi';
import { PAST_FILTERS, type PastFilter } from './types';
import { getFollowedRides, getStoredRide, useRidesStore } from './useRidesStore';

const { addNextPage, removeRide, setFirstPage, setStatus, setUnfinishedRides, upsertRides } =
  useRidesStore.getState();

export const watchRide = (rideId: string, onStatus?: (status: LiveStatus) => void): Unsubscribe =>
  subscribeToRide(rideId, {
    getCachedData: () => getStoredRide(rideId),
    onResult: ({ status, data: ride }) => {
      if (status === 'live' && ride) upsertRides([ride]);
      if (status === 'live' && !ride) removeRide(rideId);
      onStatus?.(status);
    },
  });

const watchUnfinishedRides = (): Unsubscribe => {
  // A ride that ends only leaves the query's result, so its own document is read for the outcome.
  const setLookupIds = createSubscriptionSet(watchRide);
  let resultIds: string[] | undefined;
  const updateLookups = (): void => {
    const unfinishedIds = getIds(getFollowedRides().filter(isUnfinished));
    setLookupIds(unfinishedIds.filter(id => resultIds && !resultIds.includes(id)));
  };

  return combineUnsubscribes([
    subscribeToUnfinishedRides({
      getCachedData: () => useRidesStore.getState().followedIds && getFollowedRides(),
      onResult: ({ status, data: rides }) => {
        if (status === 'live') {
          resultIds = getIds(rides);
          setUnfinishedRides(rides);
        }
        setStatus('upcoming', status);
      },
    }),
    useRidesStore.subscribe(updateLookups),
    () => setLookupIds([]),
  ]);
};

const getPastRides = (filter: PastFilter): Ride[] | undefined => {
  const state = useRidesStore.getState();
  const list = state.pastLists[filter];
  return list && selectRides(state, list.ids);
};

const watchFirstPage = (filter: PastFilter): Unsubscribe =>
  subscribeToPastRides(
    { filter },
    {
      getCachedData: () => getPastRides(filter),
      onResult: ({ status, data: page }) => {
        if (status === 'live') setFirstPage(filter, page);
        setStatus(filter, status);
      },
    },
  );

/** Appends the page after the ride `lastId`. It uses a listener, which waits for a connection. */
export const watchNextPage = (filter: PastFilter, lastId: string): Unsubscribe =>
  subscribeToPastRides(
    { filter, after: getStoredRide(lastId) },
    {
      onResult: ({ status, data: page }) => {
        if (status === 'live') addNextPage(filter, lastId, page);
      },
    },
  );

/** Keeps the unfinished rides and the first page of each past list in the store. */
export const watchRides = (): Unsubscribe =>
  combineUnsubscribes([
    watchUnfinishedRides(),
    watchUnknownCancellations(),
    ...PAST_FILTERS.map(watchFirstPage),
  ]);
