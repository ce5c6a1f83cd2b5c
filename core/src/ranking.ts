import {
  isPriced,
  type PricedQuote,
  type Quote,
  type UnavailableQuote,
  type VehicleKind,
} from './quote';

export const SORT_ORDERS = ['cheapest', 'fastest', 'bestValue'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface Ranking {
  priced: PricedQuote[];
  unavailable: UnavailableQuote[];
  /** The one quote that wears the badge, whatever the sort. */
  cheapest: PricedQuote | undefined;
}

type Comparer = (a: PricedQuote, b: PricedQuote) => number;

// Not `localeCompare`, whose order differs between phones.
const ascending = <Key extends string | number>(a: Key, b: Key): number =>
  a < b ? -1 : a > b ? 1 : 0;

const byPartner = (a: Quote, b: Quote): number =>
  ascending(a.partnerName, b.partnerName) || ascending(a.partnerId, b.partnerId);

const byEta: Comparer = (a, b) => ascending(a.etaMin ?? Infinity, b.etaMin ?? Infinity);

/** Total, so that no order depends on who answered first. */
const breakTie: Comparer = (a, b) =>
  a.fareMin - b.fareMin ||
  a.fareMax - b.fareMax ||
  byPartner(a, b) ||
  ascending(a.vehicleClass, b.vehicleClass) ||
  ascending(a.id, b.id);

const byFare: Comparer = (a, b) => a.fareMin - b.fareMin || byEta(a, b) || breakTie(a, b);

/**
 * Scores 0.7·(fare ÷ lowest fare) + 0.3·(ETA ÷ lowest ETA) within a list; lower is better.
 * An unknown ETA counts as the list's worst, and any ETA as at least a minute.
 */
export const valueScorer = (quotes: readonly PricedQuote[]): ((quote: PricedQuote) => number) => {
  const worstEta = Math.max(1, ...quotes.map(quote => quote.etaMin ?? 0));
  const etaOf = (quote: PricedQuote): number => Math.max(1, quote.etaMin ?? worstEta);
  const lowestEta = Math.min(...quotes.map(etaOf));
  const lowestFare = Math.min(...quotes.map(quote => quote.fareMin));
  // One division of integers, so that equal scores are exactly equal and reach the tie-break.
  return quote =>
    (7 * quote.fareMin * lowestEta + 3 * etaOf(quote) * lowestFare) / (10 * lowestFare * lowestEta);
};

const comparerFor = (order: SortOrder, quotes: readonly PricedQuote[]): Comparer => {
  if (order === 'cheapest') return byFare;
  if (order === 'fastest') return (a, b) => byEta(a, b) || breakTie(a, b);
  const scoreOf = valueScorer(quotes);
  return (a, b) => scoreOf(a) - scoreOf(b) || breakTie(a, b);
};

/** The list that Compare shows: all quotes, or those of one kind of vehicle. */
export const rankQuotes = (
  quotes: readonly Quote[],
  order: SortOrder,
  kind?: VehicleKind,
): Ranking => {
  const shown = quotes.filter(isPriced).filter(quote => !kind || quote.vehicleKind === kind);
  const [cheapest] = shown.sort(byFare);
  return {
    priced: shown.sort(comparerFor(order, shown)),
    unavailable: quotes.filter(quote => quote.status === 'unavailable').sort(byPartner),
    cheapest,
  };
};
