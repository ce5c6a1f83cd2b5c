import {
  SECOND_MS,
  getRecentPartnerFailures,
  type PricedQuote,
  type QuoteFilters,
  type Trip,
} from '@kitna/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useServerTime } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { usePartnerLinks } from '../partners';
import { useKnownRides } from '../rides';
import { getRefreshDelayMs, startComparison } from './compareFares';
import { getComparisonKey, type Comparison } from './comparison';
import { formatPartnerFailure } from './quoteText';
import { useQuotesStore, type CompareTarget } from './useQuotesStore';

const FAILURE_AGE_INTERVAL_MS = 30 * SECOND_MS;

export const useCompareTarget = (): CompareTarget | undefined =>
  useQuotesStore(state => state.target);

export const useQuoteFilters = (): QuoteFilters => useQuotesStore(state => state.filters);

/** Returns the stored comparison of `trip`, and sends no request. */
export const useComparison = (trip: Trip | undefined): Comparison | undefined => {
  const key = trip && getComparisonKey(trip);
  return useQuotesStore(state => (key ? state.comparisons[key] : undefined));
};

/**
 * Compares `trip` outside the Compare screen. While `isEnabled` and online, it sends one request in
 * each quote lifetime, and none if the trip already has a current comparison.
 */
export const useLiveComparison = (
  trip: Trip | undefined,
  isEnabled: boolean,
): Comparison | undefined => {
  const comparison = useComparison(trip);
  const isActive = useOnline() && isEnabled;
  const key = trip && getComparisonKey(trip);
  const refreshComparison = useEffectEvent(() => trip && startComparison(trip));

  useEffect(() => {
    if (!isActive || !key) return;
    const timer = setTimeout(refreshComparison, getRefreshDelayMs(comparison));
    return () => clearTimeout(timer);
  }, [isActive, key, comparison]);

  return comparison;
};

/** Primitives, so that a memoized row that receives them re-renders only when one changes. */
export interface RiderQuoteFacts {
  /** The partner needs a link that the rider lacks. */
  isUnlinked?: boolean;
  /** The rider's last rating of the partner. */
  rating?: number;
  /** "Found you no driver 4 min ago" */
  failureNotice?: string;
}

/** Returns a function that gives what the rider's own links and rides say of a quote's partner. */
export const useRiderQuoteFacts = (): ((quote: PricedQuote) => RiderQuoteFacts) => {
  const links = usePartnerLinks();
  const rides = useKnownRides();
  const ratedRides = useQuotesStore(state => state.ratedRides);
  const now = useServerTime(FAILURE_AGE_INTERVAL_MS);

  return useMemo(() => {
    const failures = getRecentPartnerFailures(rides, now);
    return ({ partnerId, needsLink }) => {
      const failure = failures.get(partnerId);
      const link = links?.find(candidate => candidate.partnerId === partnerId);
      return {
        isUnlinked: needsLink && link?.status !== 'linked',
        rating: ratedRides.find(ride => ride.partnerId === partnerId)?.rating,
        failureNotice: failure && formatPartnerFailure(failure, now),
      };
    };
  }, [links, rides, ratedRides, now]);
};
