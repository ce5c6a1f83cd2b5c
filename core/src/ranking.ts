import type { RideType } from './catalog';
import { isPriced, type PricedQuote, type Quote, type UnavailableQuote } from './quote';
import { getApplicableFilters, matchesFilters, type QuoteFilters } from './quoteFilters';

export const SORT_ORDERS = ['cheapest', 'fastest', 'bestValue'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface RankingOptions {
  /** Ranks only the quotes of this ride type. */
  rideType?: RideType;
  filters?: QuoteFilters;
  /** Partners whose quotes are listed below the others and count in no minimum. */
  setAsidePartnerIds?: readonly string[];
}

export interface Ranking {
  priced: PricedQuote[];
  setAside: PricedQuote[];
  unavailable: UnavailableQuote[];
  /** The one quote in `priced` that has the badge, whatever the sort. */
  cheapest: PricedQuote | undefined;
  /** The cheapest quote that the filters hide, if it costs less than every quote in `priced`. */
  cheaperHidden: PricedQuote | undefined;
}

type Comparator = (a: PricedQuote, b: PricedQuote) => number;

// Not `localeCompare`, whose order differs between phones.
const ascending = <Key extends string | number>(a: Key, b: Key): number =>
  a < b ? -1 : a > b ? 1 : 0;

const byPartner = (a: Quote, b: Quote): number =>
  ascending(a.partnerName, b.partnerName) || ascending(a.partnerId, b.partnerId);

const byEta: Comparator = (a, b) => ascending(a.etaMin ?? Infinity, b.etaMin ?? Infinity);

/** Total, so that no order depends on who answered first. */
const breakTie: Comparator = (a, b) =>
  a.fareMin - b.fareMin ||
  a.fareMax - b.fareMax ||
  byPartner(a, b) ||
  ascending(a.vehicleClass, b.vehicleClass) ||
  ascending(a.id, b.id);

const byFare: Comparator = (a, b) => a.fareMin - b.fareMin || byEta(a, b) || breakTie(a, b);

/**
 * Scores 0.7·(fare ÷ lowest fare) + 0.3·(ETA ÷ lowest ETA) within a list; lower is better.
 * An unknown ETA counts as the list's worst, and any ETA as at least a minute.
 */
export const createValueScorer = (
  quotes: readonly PricedQuote[],
): ((quote: PricedQuote) => number) => {
  const worstEta = Math.max(1, ...quotes.map(quote => quote.etaMin ?? 0));
  const getEta = (quote: PricedQuote): number => Math.max(1, quote.etaMin ?? worstEta);
  const lowestEta = Math.min(...quotes.map(getEta));
  const lowestFare = Math.min(...quotes.map(quote => quote.fareMin));
  // One division of integers, so that equal scores are exactly equal and reach the tie-break.
  return quote =>
    (7 * quote.fareMin * lowestEta + 3 * getEta(quote) * lowestFare) /
    (10 * lowestFare * lowestEta);
};

const createComparator = (order: SortOrder, quotes: readonly PricedQuote[]): Comparator => {
  if (order === 'cheapest') return byFare;
  if (order === 'fastest') return (a, b) => byEta(a, b) || breakTie(a, b);
  const getScore = createValueScorer(quotes);
  return (a, b) => getScore(a) - getScore(b) || breakTie(a, b);
};

const findCheapest = (quotes: readonly PricedQuote[]): PricedQuote | undefined =>
  quotes.reduce<PricedQuote | undefined>(
    (cheapest, quote) => (!cheapest || byFare(quote, cheapest) < 0 ? quote : cheapest),
    undefined,
  );

const sortQuotes = (quotes: PricedQuote[], order: SortOrder): PricedQuote[] =>
  quotes.sort(createComparator(order, quotes));

interface QuoteGroups extends Pick<Ranking, 'priced' | 'setAside' | 'unavailable'> {
  hidden: PricedQuote[];
}

const groupQuotes = (
  quotes: readonly Quote[],
  { rideType, filters = {}, setAsidePartnerIds = [] }: RankingOptions,
): QuoteGroups => {
  const applicableFilters = rideType ? getApplicableFilters(filters, rideType) : filters;
  const groups: QuoteGroups = { priced: [], setAside: [], unavailable: [], hidden: [] };
  for (const quote of quotes) {
    if (rideType && quote.rideType !== rideType) continue;
    const isSetAside = setAsidePartnerIds.includes(quote.partnerId);
    if (!isPriced(quote)) groups.unavailable.push(quote);
    else if (matchesFilters(quote, applicableFilters))
      groups[isSetAside ? 'setAside' : 'priced'].push(quote);
    else if (!isSetAside) groups.hidden.push(quote);
  }
  return groups;
};

/** The quote that has the badge in the ranking with these `options`, found without sorting. */
export const findCheapestQuote = (
  quotes: readonly Quote[],
  options: RankingOptions,
): PricedQuote | undefined => findCheapest(groupQuotes(quotes, options).priced);

/** The list that Compare shows. */
export const rankQuotes = (
  quotes: readonly Quote[],
  order: SortOrder,
  options: RankingOptions = {},
): Ranking => {
  const { priced, setAside, unavailable, hidden } = groupQuotes(quotes, options);
  const cheapest = findCheapest(priced);
  const lowestFare = cheapest?.fareMin ?? Infinity;
  return {
    priced: sortQuotes(priced, order),
    setAside: sortQuotes(setAside, order),
    unavailable: unavailable.sort(byPartner),
    cheapest,
    cheaperHidden: findCheapest(hidden.filter(quote => quote.fareMin < lowestFare)),
  };
};
