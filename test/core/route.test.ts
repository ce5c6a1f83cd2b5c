import { encode } from '@googlemaps/polyline-codec';
import { pointSchema, routeOf, type Trip } from '@kitna/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const start = { lat: 12.9719, lng: 77.6412 };
const bend = { lat: 12.96, lng: 77.62 };
const end = { lat: 12.9352, lng: 77.6245 };
const trip: Trip = {
  pickup: { ...start, address: 'Indiranagar' },
  drop: { ...end, address: 'Koramangala' },
  rideType: 'cab',
};

it('follows the partner’s polyline', () => {
  const points = [start, bend, end];
  expect(routeOf({ trip, route: encode(points) })).toEqual({ points, dashed: false });
});

it.each([
  ['no polyline', undefined],
  ['an empty one', ''],
  ['plain text', 'via Inner Ring Road'],
  ['a single point', encode([start])],
  ['one that was cut short', encode([start, bend, end]).slice(0, -1)],
  ['one with six decimals', encode([start, end], 6)],
])('draws a dashed straight line for %s', (_what, route) => {
  expect(routeOf({ trip, route })).toEqual({ points: [start, end], dashed: true });
});

it('draws nothing for a rental with no drop', () => {
  expect(routeOf({ trip: { pickup: trip.pickup, rideType: 'rental' } })).toBeUndefined();
});

it('gives a line of real points whatever the partner sent', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[?-~]{0,40}$/)), route => {
      const line = pointSchema.array().min(2);
      expect(line.safeParse(routeOf({ trip, route })?.points).success).toBe(true);
    }),
  );
});
