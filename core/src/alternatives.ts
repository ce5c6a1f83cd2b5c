import type { RideType } from './catalog';
import type { PricedQuote, Quote } from './quote';
import { rankQuotes, type RankingOptions } from './ranking';
import { startOf, type Ride } from './ride';
import { getExtraRideTypes } from './rideTypes';
import { SECOND_MS } from './time';
import type { Trip } from './trip';
import { isScheduleOptional, scheduleProblem } from './tripRules';

export const MAX_ALTERNATIVES = 3;
export const ALTERNATIVES_DELAY_MS = 45 * SECOND_MS;

/** Another partner's quote for the trip of a ride that has ended or has no driver. */
export interface Alternative {
  quote: PricedQuote;
  /** `cheapest` is within the quote's ride type. Absent for a quote that only fills the list. */
  reason?: 'cheapest' | 'soonest';
}

/** Returns true once a ride has searched long enough to offer alternatives. */
export const isSearchSlow = (ride: Ride, now: number): boolean =>
  ride.status === 'searching' && now - startOf(ride) >= ALTERNATIVES_DELAY_MS;

/**
 * Returns `trip` as it can be booked at `now`. If its time is too near to schedule, that is the
 * same trip for now, or undefined for a ride type that must be scheduled.
 */
export const getRebookableTrip = (trip: Trip, now: number): Trip | undefined => {
  const { scheduledAt, ...unscheduledTrip } = trip;
  if (!scheduledAt || !scheduleProblem(trip, now)) return trip;
  return isScheduleOptional(trip.rideType) ? unscheduledTrip : undefined;
};

/**
 * Selects the cheapest quote of each compared ride type and the soonest pickup. The next cheapest
 * quotes fill the list, first from partners that are not in it yet.
 */
export const selectAlternatives = (
  quotes: readonly Quote[],
  options: RankingOptions & { rideType: RideType },
): Alternative[] => {
  const rankings = [options.rideType, ...getExtraRideTypes(options.rideType)].map(rideType =>
    rankQuotes(quotes, 'cheapest', { ...options, rideType }),
  );
  const candidates = rankings.flatMap(({ priced }) => priced);
  const [soonest] = rankQuotes(candidates, 'fastest').priced;

  const alternatives: Alternative[] = [];
  const addAlternative = (quote: PricedQuote, reason?: Alternative['reason']): void => {
    const isListed = alternatives.some(alternative => alternative.quote === quote);
    if (!isListed && alternatives.length < MAX_ALTERNATIVES) alternatives.push({ quote, reason });
  };
  const isPartnerListed = ({ partnerId }: PricedQuote): boolean =>
    alternatives.some(({ quote }) => quote.partnerId === partnerId);

  for (const { cheapest } of rankings) if (cheapest) addAlternative(cheapest, 'cheapest');
  if (soonest?.etaMin !== undefined) addAlternative(soonest, 'soonest');
  for (const quote of candidates) if (!isPartnerListed(quote)) addAlternative(quote);
  for (const quote of candidates) addAlternative(quote);
  return alternatives;
};
