import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  RENTAL_PACKAGES,
  clampToSlot,
  formatArrival,
  formatTripTerms,
  getDepartureRange,
  inIst,
  scheduleProblem,
  toIso,
  withApplicableTerms,
  withoutPastSchedule,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const NOW = Date.parse('2027-01-07T08:30:00+05:30');
const [rentalPackage] = RENTAL_PACKAGES;
const scheduledAt = toIso(NOW + DAY_MS);
const returnAt = toIso(NOW + 2 * DAY_MS);

describe('a slot in the departure range', () => {
  const timeArbitrary = fc.integer({ min: NOW - 40 * DAY_MS, max: NOW + 40 * DAY_MS });
  const assertForEverySlot = assertion =>
    fc.assert(
      fc.property(timeArbitrary, timeArbitrary, (now, time) => {
        assertion(clampToSlot(time, getDepartureRange(now)), now);
      }),
    );

  test('is on a 5-minute mark in IST', () =>
    assertForEverySlot(slot => expect(inIst(slot).format('mm:ss.SSS')).toMatch(/[05]:00\.000$/)));

  test.each([0, 5])('can be booked %i minutes after it is offered', minutes =>
    assertForEverySlot((slot, now) => {
      const trip = { rideType: 'cab', scheduledAt: toIso(slot) };
      expect(scheduleProblem(trip, now + minutes * MINUTE_MS)).toBeUndefined();
    }),
  );
});

test.each([
  ['cab', { scheduledAt }],
  ['auto', { scheduledAt }],
  ['rental', { scheduledAt, rentalPackage }],
  ['outstation', { scheduledAt, returnAt }],
  ['bus', {}],
])('withApplicableTerms keeps only the terms of a %s trip', (rideType, expectedTerms) => {
  const trip = { rideType, rentalPackage, scheduledAt, returnAt };
  expect(withApplicableTerms(trip)).toEqual({ rideType, ...expectedTerms });
});

test.each([
  ['removes a cab’s past time', 'cab', -1, false],
  ['keeps a time that is too soon but has not passed', 'cab', HOUR_MS / 2, true],
  ['keeps an outstation trip’s past time', 'outstation', -1, true],
])('withoutPastSchedule %s', (_name, rideType, offsetMs, isKept) => {
  const trip = { rideType, scheduledAt: toIso(NOW + offsetMs) };
  expect(withoutPastSchedule(trip, NOW)).toEqual(isKept ? trip : { rideType });
});

test.each([
  [{ rideType: 'cab' }, 'Now'],
  [{ rideType: 'cab', scheduledAt }, 'Tomorrow, 08:30'],
  [{ rideType: 'rental', rentalPackage }, '1 h · 10 km'],
  [{ rideType: 'rental', rentalPackage, scheduledAt }, '1 h · 10 km · Tomorrow, 08:30'],
  [{ rideType: 'outstation', scheduledAt }, 'Tomorrow, 08:30 · One way'],
  [{ rideType: 'outstation', scheduledAt, returnAt }, 'Tomorrow, 08:30\nReturn Sat, 9 Jan, 08:30'],
  [
    { rideType: 'outstation', scheduledAt, returnAt: toIso(NOW + 34 * HOUR_MS) },
    'Tomorrow, 08:30\nReturn tomorrow, 18:30',
  ],
])('formatTripTerms(%j) is %j', (trip, expected) =>
  expect(formatTripTerms(trip, NOW)).toBe(expected),
);

test.each([
  ['adds the ETA and the duration', {}, { etaMin: 10, durationMin: 55 }, 'Reach by ~09:35'],
  ['accepts an ETA of 0', {}, { etaMin: 0, durationMin: 55 }, 'Reach by ~09:25'],
  ['needs the ETA', {}, { durationMin: 55 }, undefined],
  ['needs the duration', {}, { etaMin: 10 }, undefined],
  ['counts from a scheduled time', { scheduledAt }, { durationMin: 55 }, 'Reach by ~09:25'],
  ['names a later day', { scheduledAt }, { durationMin: 960 }, 'Reach by Sat, 9 Jan, ~00:30'],
  [
    'names tomorrow in lower case',
    {},
    { etaMin: 0, durationMin: 960 },
    'Reach by tomorrow, ~00:30',
  ],
  ['skips a rental', { rentalPackage }, { etaMin: 10, durationMin: 60 }, undefined],
  ['skips a round trip', { scheduledAt, returnAt }, { durationMin: 300 }, undefined],
])('formatArrival %s', (_name, trip, offer, expected) =>
  expect(formatArrival(trip, offer, NOW)).toBe(expected),
);
