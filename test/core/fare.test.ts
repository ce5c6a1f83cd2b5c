import { baselineAfterRefresh, formatFare, riseNeedsConsent, risePercent } from '@kitna/core';
import { expect, test } from 'vitest';

const fare = (fareMin, fareMax = fareMin) => ({ fareMin, fareMax });

test('fares print with Indian grouping, and as a range only when the ends differ', () => {
  expect(formatFare(fare(164))).toBe('₹164');
  expect(formatFare(fare(150, 170))).toBe('₹150–170');
  expect(formatFare(fare(99_000, 123_450))).toBe('₹99,000–1,23,450');
});

test.each([
  [[220], false],
  [[221], true],
  [[216, 233], true],
  [[150, 218], true],
])('accepted ₹200, then %j: asks is %s', (prices, asks) => {
  const fares = prices.map(price => fare(price));
  const baseline = fares.reduce(baselineAfterRefresh, fare(200));
  expect(riseNeedsConsent(baseline, fares.at(-1))).toBe(asks);
});

test('a rise at either end of the range counts', () => {
  expect(riseNeedsConsent(fare(100, 200), fare(100, 221))).toBe(true);
  expect(riseNeedsConsent(fare(100, 200), fare(111, 200))).toBe(true);
  expect(risePercent(fare(150, 170), fare(173, 196))).toBe(15);
});
