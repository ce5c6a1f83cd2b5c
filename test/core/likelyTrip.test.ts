import { likeliestTrip, stopsProblem } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const north = metres => ({ lat: 12.9 + metres / 111_195, lng: 77.6 });
const saved = (kind, metres) => ({ ...north(metres), id: kind, kind, label: kind, address: kind });
const standing = metres => ({ ...north(metres), name: 'here', address: 'here' });

const lastTrip = { rideType: 'cab', pickup: standing(0), drop: standing(30_000) };
const places = [saved('home', 0), saved('work', 8000), saved('custom', 4000)];

const likeliest = situation => likeliestTrip({ places, lastTrip, rideType: 'auto', ...situation });

test.each([
  [20, 'home', 'work'],
  [1000, 'here', 'work'],
  [7990, 'work', 'home'],
  [8900, 'here', 'home'],
])('%i m along the way, the trip is from %s to %s', (metres, from, to) => {
  expect(likeliest({ pickup: standing(metres) })).toMatchObject({
    reason: 'commute',
    trip: { rideType: 'auto', pickup: { ...north(metres), name: from }, drop: { name: to } },
  });
});

test.each([
  ['just beyond Home', { pickup: standing(1001) }],
  ['at another saved place', { pickup: standing(4000) }],
  ['with no pickup', {}],
  ['at Home with no Work', { pickup: standing(0), places: [places[0], places[2]] }],
  ['working next door', { pickup: standing(0), places: [places[0], saved('work', 150)] }],
])('%s, it is the last trip, if there is one', (_, situation) => {
  expect(likeliest(situation)).toEqual({ reason: 'last_trip', trip: lastTrip });
  expect(likeliest({ ...situation, lastTrip: undefined })).toBeUndefined();
});

test('near both, it leads away from the nearer', () => {
  const close = [saved('home', 0), saved('work', 900)];
  expect(likeliest({ places: close, pickup: standing(600) }).trip.drop.name).toBe('home');
});

test('an approximate pickup beside Home still has its pin checked', () => {
  expect(likeliest({ pickup: { ...standing(20), approx: true } }).trip.pickup.approx).toBe(true);
});

test('a commute of any length is offered as a trip that passes the distance rules', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1300, max: 200_000 }), fc.nat(1000), (toWork, walked) => {
      const { reason, trip } = likeliest({
        places: [saved('home', 0), saved('work', toWork)],
        pickup: standing(walked),
      });
      expect([reason, stopsProblem(trip)]).toEqual(['commute', undefined]);
    }),
  );
});
