import { checkTrip, cityAt, DAY_MS, HOUR_MS, RENTAL_PACKAGES, toIso } from '@kitna/core';
import { describe, expect, test } from 'vitest';

const NOW = Date.parse('2027-01-07T10:00:00Z');
const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

const north = metres => ({ lat: 12 + metres / METRES_PER_DEGREE, lng: 77, address: 'A stop' });
const city = (id, metres, radiusKm, busEnabled = false) => ({
  id,
  center: north(metres),
  radiusKm,
  busEnabled,
});
const cities = [city('big', 0, 30), city('satellite', 32_000, 10, true), city('far', 70_000, 5)];

const verdict = fields => {
  const trip = { pickup: north(0), drop: north(5000), rideType: 'cab', ...fields };
  const result = checkTrip(trip, cities, NOW);
  return result.ok ? result.tripKind : result.reason;
};
const outstation = (leaveIn, returnIn) => ({
  rideType: 'outstation',
  scheduledAt: toIso(NOW + leaveIn),
  returnAt: returnIn && toIso(NOW + returnIn),
});

describe('checkTrip', () => {
  test.each([
    ['199 m', { drop: north(199) }, 'too_close'],
    ['exactly 200 m', { drop: north(200) }, 'intra'],
    ['exactly 80 km, outside every city', { drop: north(80_000) }, 'intra'],
    ['a cab over 80 km', { drop: north(80_001) }, 'too_far'],
    ['an auto over 80 km', { drop: north(80_001), rideType: 'auto' }, 'too_far'],
    ['outstation over 80 km', { drop: north(80_001), ...outstation(DAY_MS) }, 'inter'],
    ['a cab to another city', { drop: north(70_000) }, 'inter'],
    ['a drop in two circles, one shared', { drop: north(29_000) }, 'intra'],
    ['a pickup outside every city', { pickup: north(-31_000) }, 'city_unsupported'],
    ['a cab with no drop', { drop: undefined }, 'drop_required'],
    [
      'a rental with no drop',
      { drop: undefined, rideType: 'rental', rentalPackage: { hours: 12, km: 120 } },
      'intra',
    ],
    [
      'an unlisted package',
      { rideType: 'rental', rentalPackage: { hours: 2, km: 500 } },
      'package_required',
    ],
    ['a cab with a package', { rentalPackage: RENTAL_PACKAGES[0] }, 'package_not_allowed'],
    ['a bus with the flag off', { rideType: 'bus' }, 'bus_disabled'],
    ['a bus with the flag on', { rideType: 'bus', pickup: north(32_000) }, 'inter'],
    ['a cab exactly an hour ahead', { scheduledAt: toIso(NOW + HOUR_MS) }, 'intra'],
    ['a cab under an hour ahead', { scheduledAt: toIso(NOW + HOUR_MS - 1) }, 'schedule_too_soon'],
    ['a cab over 30 days ahead', { scheduledAt: toIso(NOW + 31 * DAY_MS) }, 'schedule_too_late'],
    ['a scheduled auto', { ...outstation(DAY_MS), rideType: 'auto' }, 'intra'],
    [
      'a scheduled rental',
      { ...outstation(DAY_MS), rideType: 'rental', rentalPackage: RENTAL_PACKAGES[0] },
      'intra',
    ],
    [
      'a scheduled bus',
      { ...outstation(DAY_MS), rideType: 'bus', pickup: north(32_000) },
      'schedule_not_allowed',
    ],
    [
      'a cab with a return',
      { ...outstation(DAY_MS, 2 * DAY_MS), rideType: 'cab' },
      'schedule_not_allowed',
    ],
    ['outstation with no time', { rideType: 'outstation' }, 'schedule_required'],
    ['under an hour ahead', outstation(HOUR_MS - 1), 'schedule_too_soon'],
    ['exactly an hour ahead', outstation(HOUR_MS), 'intra'],
    ['exactly 30 days ahead', outstation(30 * DAY_MS), 'intra'],
    ['over 30 days ahead', outstation(30 * DAY_MS + 1), 'schedule_too_late'],
    ['a return over 30 days ahead', outstation(DAY_MS, 31 * DAY_MS), 'schedule_too_late'],
    ['a return at the start', outstation(DAY_MS, DAY_MS), 'return_before_start'],
  ])('%s', (_name, fields, expected) => expect(verdict(fields)).toBe(expected));

  test('where circles overlap, the smallest distance ÷ radius wins', () => {
    expect(cityAt(north(23_000), cities).id).toBe('big');
    expect(cityAt(north(25_000), cities).id).toBe('satellite');
  });
});
