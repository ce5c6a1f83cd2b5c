import { findLikeliestTrip, stopsProblem } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const getPointNorth = metres => ({ lat: 12.9 + metres / 111_195, lng: 77.6 });
const buildPlace = (kind, metres) => ({
  ...getPointNorth(metres),
  id: kind,
  kind,
  label: kind,
  address: kind,
});
const buildStop = metres => ({ ...getPointNorth(metres), name: 'here', address: 'here' });

const lastTrip = { rideType: 'cab', pickup: buildStop(0), drop: buildStop(30_000) };
const places = [buildPlace('home', 0), buildPlace('work', 8000), buildPlace('custom', 4000)];

const findTrip = situation =>
  findLikeliestTrip({ places, lastTrip, rideType: 'auto', ...situation });

test.each([
  [20, 'home', 'work'],
  [1000, 'here', 'work'],
  [7990, 'work', 'home'],
  [8900, 'here', 'home'],
])('%i m along the way, the trip is from %s to %s', (metres, from, to) => {
  expect(findTrip({ pickup: buildStop(metres) })).toMatchObject({
    reason: 'commute',
    trip: {
      rideType: 'auto',
      pickup: { ...getPointNorth(metres), name: from },
      drop: { name: to },
    },
  });
});

test.each([
  ['just beyond Home', { pickup: buildStop(1001) }],
  ['at another saved place', { pickup: buildStop(4000) }],
  ['with no pickup', {}],
  ['at Home with no Work', { pickup: buildStop(0), places: [places[0], places[2]] }],
  ['working next door', { pickup: buildStop(0), places: [places[0], buildPlace('work', 150)] }],
])('%s, it is the last trip, if there is one', (_, situation) => {
  expect(findTrip(situation)).toEqual({ reason: 'last_trip', trip: lastTrip });
  expect(findTrip({ ...situation, lastTrip: undefined })).toBeUndefined();
});

test('near both, it leads away from the nearer', () => {
  const close = [buildPlace('home', 0), buildPlace('work', 900)];
  expect(findTrip({ places: close, pickup: buildStop(600) }).trip.drop.name).toBe('home');
});

test('an approximate pickup beside Home still has its pin checked', () => {
  expect(findTrip({ pickup: { ...buildStop(20), approx: true } }).trip.pickup.approx).toBe(true);
});

test('a commute of any length is offered as a trip that passes the distance rules', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1300, max: 200_000 }), fc.nat(1000), (toWork, walked) => {
      const { reason, trip } = findTrip({
        places: [buildPlace('home', 0), buildPlace('work', toWork)],
        pickup: buildStop(walked),
      });
      expect([reason, stopsProblem(trip)]).toEqual(['commute', undefined]);
    }),
  );
});
