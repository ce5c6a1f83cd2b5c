import { isPriced, rankQuotes, SORT_ORDERS, valueScorer, VEHICLE_KINDS } from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { priced, quoteLists, unavailable } from './arbitraries';

const order = (quotes, sort) => rankQuotes(quotes, sort).priced.map(quote => quote.partnerId);
const sorts = fc.constantFrom(...SORT_ORDERS);
const filters = fc.constantFrom(undefined, ...VEHICLE_KINDS);

describe('sorting', () => {
  test('Cheapest goes by fare, then ETA, with an unknown ETA last', () => {
    const quotes = [
      priced('a', 150),
      priced('b', 150, { etaMin: 9 }),
      priced('c', 150, { etaMin: 2 }),
      priced('d', 149),
    ];
    expect(order(quotes, 'cheapest')).toEqual(['d', 'c', 'b', 'a']);
  });

  test('Fastest goes by ETA, with an unknown ETA last', () => {
    const quotes = [
      priced('a', 100),
      priced('b', 300, { etaMin: 0 }),
      priced('c', 200, { etaMin: 4 }),
    ];
    expect(order(quotes, 'fastest')).toEqual(['b', 'c', 'a']);
  });

  test('Best value weighs fare 0.7 and ETA 0.3', () => {
    const quotes = [priced('slow', 100, { etaMin: 10 }), priced('quick', 120, { etaMin: 2 })];
    expect(quotes.map(valueScorer(quotes))).toEqual([2.2, 1.14]);
    expect(order(quotes, 'bestValue')).toEqual(['quick', 'slow']);
  });

  test('Best value counts an unknown ETA as the worst, and 0 min as 1', () => {
    const quotes = [
      priced('a', 100, { etaMin: 0 }),
      priced('b', 100, { etaMin: 5 }),
      priced('c', 100),
    ];
    expect(quotes.map(valueScorer(quotes))).toEqual([1, 2.2, 2.2]);
  });

  test('remaining ties go by fareMax, partner and class', () => {
    const quotes = [
      priced('a', 100, { fareMax: 130 }),
      priced('c', 100),
      priced('b', 100, { vehicleClass: 'Plus' }),
      priced('b', 100, { vehicleClass: 'Eco' }),
    ];
    for (const sort of SORT_ORDERS) {
      expect(rankQuotes(quotes, sort).priced).toEqual([...quotes].reverse());
    }
  });

  test('the badge follows the filter, and unavailable partners stand apart', () => {
    const suv = priced('b', 300, { vehicleKind: 'suv' });
    expect(rankQuotes([unavailable('x'), priced('a', 100), suv], 'fastest', 'suv')).toEqual({
      priced: [suv],
      unavailable: [unavailable('x')],
      cheapest: suv,
    });
  });
});

describe('for any quotes', () => {
  test('any arrival order gives the same list', () => {
    const twoOrders = quoteLists.chain(quotes =>
      fc.tuple(fc.constant(quotes), fc.shuffledSubarray(quotes, { minLength: quotes.length })),
    );
    fc.assert(
      fc.property(twoOrders, sorts, filters, ([quotes, shuffled], sort, kind) => {
        expect(rankQuotes(shuffled, sort, kind)).toEqual(rankQuotes(quotes, sort, kind));
      }),
    );
  });

  test('exactly one shown quote has the badge, and none shown costs less', () => {
    fc.assert(
      fc.property(quoteLists, sorts, filters, (quotes, sort, kind) => {
        const { priced: shown, cheapest } = rankQuotes(quotes, sort, kind);
        expect(shown.filter(quote => quote === cheapest)).toHaveLength(Math.min(1, shown.length));
        expect(shown.filter(quote => quote.fareMin < cheapest.fareMin)).toEqual([]);
        expect(cheapest).toBe(rankQuotes(quotes, 'cheapest', kind).priced[0]);
      }),
    );
  });

  test('no score is NaN, infinite or under 1', () => {
    fc.assert(
      fc.property(quoteLists, quotes => {
        const shown = quotes.filter(isPriced);
        const scores = shown.map(valueScorer(shown));
        expect(scores.filter(score => !(score >= 1 && score < Infinity))).toEqual([]);
      }),
    );
  });
});
