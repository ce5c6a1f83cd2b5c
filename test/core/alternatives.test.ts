import {
  getRebookableTrip,
  HOUR_MS,
  isSearchSlow,
  MINUTE_MS,
  rankQuotes,
  selectAlternatives,
  toIso,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aRide, COMMUTE } from '../functions/support/samples';
import { priced, quoteLists, rankingOptions } from './arbitraries';

const NOW = Date.parse('2027-01-08T03:30:00Z');

const describeAlternatives = quotes =>
  selectAlternatives(quotes, { rideType: 'cab' }).map(({ quote, reason }) => [
    quote.fareMin,
    reason,
  ]);

describe('selectAlternatives', () => {
  test('lists the cheapest cab, the cheapest auto and the soonest pickup', () => {
    const quotes = [
      priced('a', 474, { etaMin: 2 }),
      priced('b', 276, { vehicleKind: 'auto' }),
      priced('c', 390),
      priced('d', 380, { etaMin: 5 }),
    ];
    expect(describeAlternatives(quotes)).toEqual([
      [380, 'cheapest'],
      [276, 'cheapest'],
      [474, 'soonest'],
    ]);
  });

  test('fills the list from another partner before it repeats one', () => {
    const quotes = [priced('a', 100), priced('a', 110, { vehicleKind: 'sedan' }), priced('b', 200)];
    expect(describeAlternatives(quotes)).toEqual([
      [100, 'cheapest'],
      [200, undefined],
      [110, undefined],
    ]);
  });

  test('lists up to three distinct quotes that Compare would rank', () => {
    fc.assert(
      fc.property(quoteLists, rankingOptions, (quotes, options) => {
        const rankedQuotes = ['cab', 'auto'].flatMap(
          rideType => rankQuotes(quotes, 'cheapest', { ...options, rideType }).priced,
        );
        const listedQuotes = selectAlternatives(quotes, options).map(({ quote }) => quote);
        expect(new Set(listedQuotes).size).toBe(Math.min(3, rankedQuotes.length));
        expect(rankedQuotes).toEqual(expect.arrayContaining(listedQuotes));
      }),
    );
  });

  test('does not depend on which partner answered first', () => {
    fc.assert(
      fc.property(quoteLists, rankingOptions, (quotes, options) => {
        expect(selectAlternatives(quotes.toReversed(), options)).toEqual(
          selectAlternatives(quotes, options),
        );
      }),
    );
  });
});

describe('getRebookableTrip', () => {
  const scheduledAt = toIso(NOW + 20 * MINUTE_MS);

  test('turns a cab trip that is too near to schedule into a trip for now', () => {
    expect(getRebookableTrip({ ...COMMUTE, scheduledAt }, NOW)).toEqual(COMMUTE);
  });

  test('has no trip for an outstation trip that is too near to schedule', () => {
    expect(
      getRebookableTrip({ ...COMMUTE, rideType: 'outstation', scheduledAt }, NOW),
    ).toBeUndefined();
  });
});

test('isSearchSlow counts a scheduled ride’s search from its pickup time', () => {
  const pickupTime = NOW + 2 * HOUR_MS;
  const ride = aRide({
    status: 'searching',
    createdAt: toIso(NOW),
    trip: { ...COMMUTE, scheduledAt: toIso(pickupTime) },
  });
  expect(isSearchSlow(ride, pickupTime + 44_000)).toBe(false);
  expect(isSearchSlow(ride, pickupTime + 45_000)).toBe(true);
});
