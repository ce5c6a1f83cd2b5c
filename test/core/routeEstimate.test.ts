import { estimateRoute, formatDuration } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('takes each median from the offers that state that value', () => {
  const offers = [
    { distanceKm: 19, durationMin: 50 },
    { distanceKm: 900 },
    { distanceKm: 18, durationMin: 60 },
    {},
  ];
  expect(estimateRoute(offers)).toEqual({ distanceKm: 19, durationMin: 55 });
});

test('estimates nothing when no offer states anything', () => {
  expect(estimateRoute([{}, {}])).toEqual({});
});

test('at most half of the distances lie on either side of the estimate', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 120 }), { minLength: 1 }), distances => {
      const median = estimateRoute(distances.map(distanceKm => ({ distanceKm }))).distanceKm;
      expect(distances.filter(km => km < median).length).toBeLessThanOrEqual(distances.length / 2);
      expect(distances.filter(km => km > median).length).toBeLessThanOrEqual(distances.length / 2);
    }),
  );
});

test.each([
  [54.5, '55 min'],
  [119.5, '2 h'],
  [125, '2 h 5 min'],
])('%d minutes read %s', (minutes, expected) => expect(formatDuration(minutes)).toBe(expected));
