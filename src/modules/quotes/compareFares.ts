import {
  findTripMismatch,
  getExtraRideTypes,
  getRecentPartnerFailures,
  scheduleProblem,
  stopsProblem,
  withApplicableTerms,
  type QuotesChunk,
  type Ride,
  type Trip,
} from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import { getFailureReason } from '../../infrastructure/failures';
import { useRidesStore } from '../rides';
import {
  applyChunk,
  getComparisonKey,
  getRemainingLifetimeMs,
  isComparisonLoading,
  type Comparison,
} from './comparison';
import { streamQuotes } from './quotesApi';
import { useQuotesStore } from './useQuotesStore';

const { removeComparison, setComparison, setTarget } = useQuotesStore.getState();

const controllersByKey = new Map<string, AbortController>();

const abortRequest = (key: string): void => {
  const controller = controllersByKey.get(key);
  controllersByKey.delete(key);
  controller?.abort();
};

export const abortComparisons = (): void => [...controllersByKey.keys()].forEach(abortRequest);

const discardComparison = (key: string): void => {
  abortRequest(key);
  removeComparison(key);
};

const getTargetKey = (): string | undefined => {
  const { target } = useQuotesStore.getState();
  return target && getComparisonKey(target.trip);
};

/** Compare keeps its own expired quotes, with a notice, until the rider refreshes them. */
const removeExpiredComparisons = (): void => {
  const { comparisons } = useQuotesStore.getState();
  for (const [key, comparison] of Object.entries(comparisons)) {
    if (key !== getTargetKey() && getRemainingLifetimeMs(comparison) <= 0) discardComparison(key);
  }
};

/** Stops the download of quotes for Compare's trip when `nextTrip` is another one. */
const discardReplacedComparison = (nextTrip: Trip): void => {
  const key = getTargetKey();
  if (!key || key === getComparisonKey(nextTrip)) return;
  const comparison = useQuotesStore.getState().comparisons[key];
  if (comparison && isComparisonLoading(comparison)) discardComparison(key);
};

/** Sends a new request for `trip`, which replaces any earlier comparison with the same key. */
export const startComparison = (trip: Trip): void => {
  const key = getComparisonKey(trip);
  abortRequest(key);
  const failure = stopsProblem(trip) ?? scheduleProblem(trip, getServerTime());
  let comparison: Comparison = { startTime: Date.now(), quotes: [], failure };
  setComparison(key, comparison);
  removeExpiredComparisons();
  if (comparison.failure) return;

  const controller = new AbortController();
  controllersByKey.set(key, controller);
  const publishComparison = (): void => {
    const isPublished = useQuotesStore.getState().comparisons[key] === comparison;
    if (controllersByKey.get(key) === controller && !isPublished) setComparison(key, comparison);
  };
  const handleChunk = (chunk: QuotesChunk): void => {
    comparison = applyChunk(comparison, chunk);
    // A store update renders synchronously. Deferring it batches buffered chunks into one render.
    setTimeout(publishComparison, 0);
  };
  const handleError = (error: unknown): void => {
    if (isComparisonLoading(comparison))
      comparison = { ...comparison, failure: getFailureReason(error) };
    publishComparison();
  };
  const request = { ...trip, extraRideTypes: getExtraRideTypes(trip.rideType) };
  streamQuotes(request, controller, handleChunk).catch(handleError);
};

/** 0 if `comparison` is missing, expired or was never sent. */
export const getRefreshDelayMs = (comparison: Comparison | undefined): number =>
  !comparison || comparison.failure === 'offline'
    ? 0
    : Math.max(0, getRemainingLifetimeMs(comparison));

export interface CompareOptions {
  /** Shows the trip's current comparison if it has one, such as that of `useLiveComparison`. */
  reusesComparison?: boolean;
  setAsidePartnerIds?: string[];
}

/** Makes `requestedTrip` the trip that Compare shows. Call it before navigating, to send early. */
export const compareFares = (
  requestedTrip: Trip,
  { reusesComparison, setAsidePartnerIds = [] }: CompareOptions = {},
): void => {
  const trip = withApplicableTerms(requestedTrip);
  const comparison = useQuotesStore.getState().comparisons[getComparisonKey(trip)];
  const isReusable = getRefreshDelayMs(comparison) > 0 && !comparison?.failure;
  const needsRequest = !reusesComparison || !isReusable;
  if (needsRequest && !findTripMismatch(trip)) startComparison(trip);
  discardReplacedComparison(trip);
  setTarget({ trip, setAsidePartnerIds });
};

/** Compares Compare's trip again, or `changedTrip` in its place, with the same partners set aside. */
export const refreshFares = (changedTrip?: Trip): void => {
  const { target } = useQuotesStore.getState();
  const trip = changedTrip ?? target?.trip;
  if (trip) compareFares(trip, { setAsidePartnerIds: target?.setAsidePartnerIds });
};

/** The partner of `ride`, and any other that recently found this rider no driver or cancelled. */
export const getSetAsidePartnerIds = (ride: Pick<Ride, 'partnerId'>): string[] => {
  const rides = Object.values(useRidesStore.getState().ridesById);
  return [...new Set([ride.partnerId, ...getRecentPartnerFailures(rides, getServerTime()).keys()])];
};
