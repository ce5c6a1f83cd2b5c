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
  /** What a rise is measured against. Only the rider can raise it. */
  accepted: Fare;
  /** The pin that has moved since `quote` was given. */
  moved?: StopEnd;
  /** Why the fare could not be refreshed. */
  problem?: FailureReason;
}

export const draftOf = (trip: Trip, quote: PricedQuote): Draft => ({
  trip,
  quote,
  accepted: { fareMin: quote.fareMin, fareMax: quote.fareMax },
});

export const withFreshQuote = ({ trip, accepted }: Draft, quote: PricedQuote): Draft => ({
  trip,
  quote,
  accepted: baselineAfterRefresh(accepted, quote),
});

/** Takes the same offer from a partner's answer, and never another class in its place. */
export const withAnswer = (draft: Draft, answer: Quote[]): Draft => {
  const same = answer.filter(isPriced).find(quote => quote.id === draft.quote.id);
  if (same) return withFreshQuote(draft, same);
  const unanswered = answer.some(quote => !isPriced(quote) && quote.reason !== 'no_vehicles');
  return { ...draft, problem: unanswered ? 'partner_unavailable' : 'offer_gone' };
};

export const withStop = (draft: Draft, end: StopEnd, stop: Stop): Draft => {
  const trip = { ...draft.trip, [end]: stop };
  const before = draft.trip[end];
  if (before?.lat === stop.lat && before.lng === stop.lng) return { ...draft, trip };
  return { ...draft, trip, moved: end, problem: stopsProblem(trip) };
};

/** The first stop whose pin the rider has to check before booking. */
export const uncheckedEnd = (trip: Trip): StopEnd | undefined =>
  (['pickup', 'drop'] as const).find(end => trip[end]?.approx);
