import { formatRate, getFareDifference } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const createFare = (fareMin, fareMax) => ({ fareMin, fareMax });

test.each([
  [388, 388, 0],
  [364, 450, 0],
  [380, 448, 16],
  [420, 420, 12],
  [300, 500, 0],
])('₹%i–%i is ₹%i more than ₹364–408', (fareMin, fareMax, expected) => {
  expect(getFareDifference(createFare(fareMin, fareMax), createFare(364, 408))).toBe(expected);
});

test('a difference holds at both ends of the range', () => {
  const fares = fc
    .tuple(fc.integer({ min: 1, max: 50 }), fc.nat(20))
    .map(([fareMin, spread]) => createFare(fareMin, fareMin + spread));
  fc.assert(
    fc.property(fares, fares, (fare, baseline) => {
      const difference = getFareDifference(fare, baseline);
      fc.pre(difference > 0);
      expect(fare.fareMin - baseline.fareMin).toBeGreaterThanOrEqual(difference);
      expect(fare.fareMax - baseline.fareMax).toBeGreaterThanOrEqual(difference);
    }),
  );
});

test.each([
  [12, '₹12'],
  [12.5, '₹12.50'],
  [0.75, '₹0.75'],
  [1200.05, '₹1,200.05'],
])('a rate of %d reads %s', (rupees, expected) => {
  expect(formatRate(rupees)).toBe(expected);
});
