import { rankQuotes } from '@kitna/core';
import {
  explainFirstRow,
  formatFareDifference,
  formatHireTerms,
} from '../../../src/modules/quotes/quoteText';

const createQuote = ([fare, etaMin]) => ({ status: 'ok', fareMin: fare, fareMax: fare, etaMin });

test.each([
  ['bestValue', [364, 10], [380, 5], '5 min sooner for ₹16 more'],
  ['bestValue', [364, 5], [380, 5], 'Lowest fare and soonest pickup'],
  ['bestValue', [364, 6], [600, 5], 'Lowest fare'],
  ['fastest', [364], [380, 5], 'Soonest pickup'],
  ['fastest', [364], [380], 'Lowest fare, as none states a pickup time'],
  ['cheapest', [364, 10], [380, 5], undefined],
])('under %s, the first of %o and %o says %s', (order, first, second, expected) => {
  const ranking = rankQuotes([first, second].map(createQuote), order);
  expect(explainFirstRow(ranking, order)).toBe(expected);
});

test('Best value claims no time saved against a lowest fare with no ETA', () => {
  const ranking = rankQuotes([[364], [380, 2], [500, 9]].map(createQuote), 'bestValue');
  expect(explainFirstRow(ranking, 'bestValue')).toBe('Best balance of fare and pickup time');
});

test.each([
  [{ includedKm: 1290 }, '1,290 km included'],
  [{ extraKmRate: 12 }, 'Extra ₹12/km'],
  [{ tolls: 'extra' }, undefined],
])('the hire terms of %o read %s', (details, expected) => {
  expect(formatHireTerms(details)).toBe(expected);
});

test.each([
  [443, 496, '₹40 more'],
  [460, 460, '₹8–57 more'],
  [434, 434, undefined],
])('₹%i–%i against ₹403–452 reads %s', (fareMin, fareMax, expected) => {
  expect(formatFareDifference({ fareMin, fareMax }, { fareMin: 403, fareMax: 452 })).toBe(expected);
});
