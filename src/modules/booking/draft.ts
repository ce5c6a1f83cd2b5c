import {
  baselineAfterRefresh,
  isPriced,
  stopsProblem,
  type Fare,
  type PricedQuote,
  type Quote,
  type Stop,
  type Trip,
} from '@kitna/core';
import type { FailureReason } from '../../infrastructure/failures';
import type { StopEnd } from '../trip';

/** A booking that the rider is still looking at. */
export interface Draft {
  trip: Trip;
  /** The latest price of the offer that the rider chose. */
  quote: PricedQuote;
  /** The baseline that a rise is measured against. A refresh never raises it. */
  accepted: Fare;
  /** The pin that has moved since `quote` was given. */
  moved?: StopEnd;
  /** Why the fare could not be refreshed. */
  problem?: FailureReason;
}

export const createDraft = (trip: Trip, quote: PricedQuote): Draft => ({
  trip,
  quote,
  accepted: { fareMin: quote.fareMin, fareMax: quote.fareMax },
});

/** The first quote after a pin has moved prices another trip, so it becomes the baseline. */
export const applyQuote = ({ trip, accepted, moved }: Draft, quote: PricedQuote): Draft =>
  moved
    ? createDraft(trip, quote)
    : { trip, quote, accepted: baselineAfterRefresh(accepted, quote) };

/** Applies the same offer from `quotes`, and never another vehicle class in its place. */
export const applyPartnerQuotes = (draft: Draft, quotes: Quote[]): Draft => {
  const sameOffer = quotes.filter(isPriced).find(quote => quote.id === draft.quote.id);
  if (sameOffer) return applyQuote(draft, sameOffer);
  const hasPartnerFailed = quotes.some(quote => !isPriced(quote) && quote.reason !== 'no_vehicles');
  return { ...draft, problem: hasPartnerFailed ? 'partner_unavailable' : 'offer_gone' };
};

export const applyStop = (draft: Draft, end: StopEnd, stop: Stop): Draft => {
  const trip = { ...draft.trip, [end]: stop };
  const before = draft.trip[end];
  if (before?.lat === stop.lat && before.lng === stop.lng) return { ...draft, trip };
  return { ...draft, trip, moved: end, problem: stopsProblem(trip) };
};

/** The first stop whose pin the rider has to check before booking. */
export const findUncheckedEnd = (trip: Trip): StopEnd | undefined =>
  (['pickup', 'drop'] as const).find(end => trip[end]?.approx);
