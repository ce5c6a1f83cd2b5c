import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import { useRidesStore } from '../rides';
import { abortComparisons } from './compareFares';
import { subscribeToRatedRides } from './quotesApi';
import { useQuotesStore } from './useQuotesStore';

const { addOlderRatings, addRatings } = useQuotesStore.getState();

/** Runs once on each phone. It uses a listener, which waits for a connection. */
const loadOlderRatings = (): Unsubscribe => {
  if (useQuotesStore.getState().hasOlderRatings) return () => undefined;
  const unsubscribe = subscribeToRatedRides({
    onResult: ({ status, data: rides }) => {
      if (status !== 'live') return;
      unsubscribe();
      addOlderRatings(rides);
    },
  });
  return unsubscribe;
};

/** Keeps the rider's partner ratings current. Unsubscribing also aborts pending comparisons. */
export const watchQuotes = (): Unsubscribe =>
  combineUnsubscribes([
    loadOlderRatings(),
    useRidesStore.subscribe(({ ridesById }) => addRatings(Object.values(ridesById))),
    abortComparisons,
  ]);
