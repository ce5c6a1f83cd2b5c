import { HOUR_MS, findRideConflict, getRideSpan, toIso, type Ride, type Trip } from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COMMUTE, aRide, northOf } from '../functions/support/samples';

const NOW = Date.parse('2027-03-10T03:30:00Z');
const getIsoInHours = (hours: number) => toIso(NOW + hours * HOUR_MS);

const buildOutstationTrip = (from: number, until?: number): Trip => ({
  ...COMMUTE,
  rideType: 'outstation',
  scheduledAt: getIsoInHours(from),
  returnAt: until === undefined ? undefined : getIsoInHours(until),
});
const buildRide = (trip: Trip, fields: Partial<Ride> = {}) =>
  aRide({ trip, status: 'assigned', createdAt: toIso(NOW), updatedAt: toIso(NOW), ...fields });

const LONG_TRIP = { ...buildOutstationTrip(0), drop: northOf(COMMUTE.pickup, 500_000) };

it.each<[string, Trip, Partial<Ride>, number]>([
  ['the return', buildOutstationTrip(0, 48), { durationMin: 90 }, 48],
  ['the package', { ...COMMUTE, rentalPackage: { hours: 8, km: 80 } }, { durationMin: 90 }, 8],
  ['the partner’s duration', LONG_TRIP, { durationMin: 540 }, 9],
  ['the straight line at 40 km/h', LONG_TRIP, {}, 12.5],
  ['the minimum of an hour', COMMUTE, {}, 1],
])('takes a span from %s', (_source, trip, fields, expectedHours) => {
  expect(toIso(getRideSpan(buildRide(trip, fields)).until)).toBe(getIsoInHours(expectedHours));
});

describe('conflicts', () => {
  it('are exactly the pairs of trips that share an hour', () => {
    const span = fc.tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 6 }));
    const listHours = ([from, length]: [number, number]) =>
      Array.from({ length }, (_, i) => from + i);
    fc.assert(
      fc.property(span, span, (a, b) => {
        const clash = findRideConflict(
          buildOutstationTrip(a[0], a[0] + a[1]),
          [buildRide(buildOutstationTrip(b[0], b[0] + b[1]))],
          NOW,
        );
        expect(clash !== undefined).toBe(listHours(a).some(hour => listHours(b).includes(hour)));
      }),
    );
  });

  it("let a rider in a cab book tomorrow's trip but no second cab, however long the ride", () => {
    const live = buildRide(COMMUTE, { status: 'on_trip', startedAt: getIsoInHours(-3) });
    expect(findRideConflict(buildOutstationTrip(24), [live], NOW)).toBeUndefined();
    expect(findRideConflict(COMMUTE, [live], NOW)?.reason).toBe('ride_active');
  });

  it('count an hour for a cab, and nothing for an ended ride', () => {
    expect(findRideConflict(COMMUTE, [buildRide(buildOutstationTrip(0.75))], NOW)?.reason).toBe(
      'ride_overlaps',
    );
    expect(
      findRideConflict(
        COMMUTE,
        [buildRide(buildOutstationTrip(0.75), { status: 'cancelled' })],
        NOW,
      ),
    ).toBeUndefined();
  });
});
