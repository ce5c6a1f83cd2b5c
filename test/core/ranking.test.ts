import {
  findCheapestQuote,
  isPriced,
  rankQuotes,
  SORT_ORDERS,
  createValueScorer,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { priced, quoteLists, rankingOptions, unavailable } from './arbitraries';

const order = (quotes, sort) => rankQuotes(quotes, sort).priced.map(quote => quote.partnerId);
const sorts = fc.constantFrom(...SORT_ORDERS);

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
    expect(quotes.map(createValueScorer(quotes))).toEqual([2.2, 1.14]);
    expect(order(quotes, 'bestValue')).toEqual(['quick', 'slow']);
  });

  test('Best value counts an unknown ETA as the worst, and 0 min as 1', () => {
    const quotes = [
      priced('a', 100, { etaMin: 0 }),
      priced('b', 100, { etaMin: 5 }),
      priced('c', 100),
    ];
    expect(quotes.map(createValueScorer(quotes))).toEqual([1, 2.2, 2.2]);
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
    expect(
      rankQuotes([unavailable('x'), priced('a', 100), suv], 'fastest', {
        filters: { vehicleKind: 'suv' },
      }),
    ).toMatchObject({
      priced: [suv],
      unavailable: [unavailable('x')],
      cheapest: suv,
    });
  });
});

describe('filters', () => {
  const quotes = [
    priced('plain', 100),
    priced('large', 200, { vehicleKind: 'suv', seats: 6 }),
    priced('upi', 300, { seats: 4, paymentMethods: ['UPI'] }),
    priced('surging', 400, { surge: true }),
    priced('auto', 50, { vehicleKind: 'auto' }),
  ];

  test.each([
    [{ vehicleKind: 'suv' }, 'cab', ['large']],
    [{ vehicleKind: 'suv' }, 'auto', ['auto']],
    [{ minSeats: 5 }, 'cab', ['large']],
    [{ paymentMethod: 'UPI' }, 'cab', ['upi']],
    [{ hidesSurge: true }, 'cab', ['plain', 'large', 'upi']],
    [{ minSeats: 5, paymentMethod: 'UPI' }, 'cab', []],
  ])('%o on the %s list keeps %o', (filters, rideType, expectedIds) => {
    const ranking = rankQuotes(quotes, 'cheapest', { filters, rideType });
    expect(ranking.priced.map(quote => quote.partnerId)).toEqual(expectedIds);
  });
});

test('a set-aside partner takes no badge, even when it is the only one', () => {
  const quote = priced('neem', 100);
  expect(rankQuotes([quote], 'cheapest', { setAsidePartnerIds: ['neem'] })).toEqual({
    priced: [],
    setAside: [quote],
    unavailable: [],
  });
});

describe('for any quotes', () => {
  test('set-aside partners change nothing about the other quotes', () => {
    fc.assert(
      fc.property(quoteLists, sorts, rankingOptions, (quotes, sort, options) => {
        const others = quotes.filter(
          quote => !options.setAsidePartnerIds.includes(quote.partnerId),
        );
        expect({ ...rankQuotes(quotes, sort, options), setAside: [] }).toEqual(
          rankQuotes(others, sort, { ...options, setAsidePartnerIds: [] }),
        );
      }),
    );
  });

  test('without filters, each quote of the ride type is listed once', () => {
    fc.assert(
      fc.property(quoteLists, sorts, rankingOptions, (quotes, sort, options) => {
        const ranking = rankQuotes(quotes, sort, { ...options, filters: {} });
        const listed = [...ranking.priced, ...ranking.setAside, ...ranking.unavailable];
        const expected = quotes.filter(quote => quote.rideType === options.rideType);
        expect(listed.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      }),
    );
  });

  test('a hidden fare is reported exactly when clearing the filters lowers the lowest fare', () => {
    fc.assert(
      fc.property(quoteLists, sorts, rankingOptions, (quotes, sort, options) => {
        const { cheapest, cheaperHidden } = rankQuotes(quotes, sort, options);
        const unfiltered = findCheapestQuote(quotes, { ...options, filters: {} });
        expect(cheaperHidden).toBe(
          unfiltered?.fareMin === cheapest?.fareMin ? undefined : unfiltered,
        );
      }),
    );
  });

  test('any arrival order gives the same list', () => {
    const twoOrders = quoteLists.chain(quotes =>
      fc.tuple(fc.constant(quotes), fc.shuffledSubarray(quotes, { minLength: quotes.length })),
    );
    fc.assert(
      fc.property(twoOrders, sorts, rankingOptions, ([quotes, shuffled], sort, options) => {
        expect(rankQuotes(shuffled, sort, options)).toEqual(rankQuotes(quotes, sort, options));
      }),
    );
  });

  test('exactly one shown quote has the badge, and none shown costs less', () => {
    fc.assert(
      fc.property(quoteLists, sorts, rankingOptions, (quotes, sort, options) => {
        const { priced: shown, cheapest } = rankQuotes(quotes, sort, options);
        expect(shown.filter(quote => quote === cheapest)).toHaveLength(Math.min(1, shown.length));
        expect(shown.filter(quote => quote.fareMin < cheapest.fareMin)).toEqual([]);
        expect(cheapest).toBe(rankQuotes(quotes, 'cheapest', options).priced[0]);
      }),
    );
  });

  test('no score is NaN, infinite or under 1', () => {
    fc.assert(
      fc.property(quoteLists, quotes => {
        const shown = quotes.filter(isPriced);
        const scores = shown.map(createValueScorer(shown));
        expect(scores.filter(score => !(score >= 1 && score < Infinity))).toEqual([]);
      }),
    );
  });
});
