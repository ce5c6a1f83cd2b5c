import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import { useRidesStore } from '../rides';
import { abortComparisons } from './compareFares';
import { fetchRatedRides } from './quotesApi';
import { useQuotesStore } from './useQuotesStore';

const { addOlderRatings, addRatings } = useQuotesStore.getState();

/** Runs once on each phone. */
const loadOlderRatings = (): Unsubscribe =>
  useQuotesStore.getState().hasOlderRatings ? () => undefined : fetchRatedRides(addOlderRatings);

/** Keeps the rider's partner ratings current. Unsubscribing also aborts pending comparisons. */
export const watchQuotes = (): Unsubscribe =>
  combineUnsubscribes([
    loadOlderRatings(),
    useRidesStore.subscribe(({ ridesById }) => addRatings(Object.values(ridesById))),
    abortComparisons,
  ]);
