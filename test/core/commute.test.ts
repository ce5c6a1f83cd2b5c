import { applyPlaceIdChanges, createRideSample, getCommuteStats } from '@kitna/core';
import { describe, expect, test } from 'vitest';
import {
  COMMUTE_DOCUMENT,
  GYM,
  HOME,
  WORK,
  createCommute,
  createCompletedRide,
  createTrip,
  parseIst,
} from './commuteSamples';

describe('applyPlaceIdChanges', () => {
  test.each([
    ['follows a new id', ['work', '3'], { ...COMMUTE_DOCUMENT, toPlaceId: '3' }],
    ['ignores another place', ['3', undefined], COMMUTE_DOCUMENT],
    ['drops a commute whose place is deleted', ['home', undefined], undefined],
    ['drops a commute whose two places become one', ['work', 'home'], undefined],
  ])('%s', (_, change, expected) => {
    expect(applyPlaceIdChanges(COMMUTE_DOCUMENT, new Map([change]))).toEqual(expected);
  });
});

describe('getCommuteStats', () => {
  const twoRides = [
    createCompletedRide(parseIst('Mon 08:30'), 276, 48),
    createCompletedRide(parseIst('Tue 08:30'), 290, 52),
  ];
  const createThirdRide = fields => createCompletedRide(parseIst('Wed 08:30'), 900, 140, fields);
  const computeStats = (...extraRides) => {
    const samples = [...twoRides, ...extraRides].flatMap(ride => createRideSample(ride) ?? []);
    return getCommuteStats(createCommute(), samples, parseIst('Fri 12:00'));
  };

  test('two rides give no usual fare or time', () => {
    expect(computeStats()).toEqual({ monthRupees: 566 });
  });

  test('the third ride gives the medians', () => {
    expect(computeStats(createThirdRide())).toMatchObject({ usualFare: 290, usualDurationMin: 52 });
  });

  test('a ride back counts', () => {
    expect(computeStats(createThirdRide({ trip: createTrip(WORK, HOME) })).usualFare).toBe(290);
  });

  test.each([
    ['a ride to another place', { trip: createTrip(HOME, GYM) }],
    ['a cancelled ride', { status: 'cancelled' }],
    ['a rental', { trip: createTrip(HOME, WORK, { rentalPackage: { hours: 4, km: 40 } }) }],
    ['a ride without a final fare', { fareFinal: undefined }],
  ])('%s does not count towards the fare', (_, fields) => {
    expect(computeStats(createThirdRide(fields)).usualFare).toBeUndefined();
  });

  test.each([
    ['2026-12-31T18:29:59.000Z', 566],
    ['2026-12-31T18:30:00.000Z', 1466],
  ])('with a ride that ended at %s, January’s total is %i', (endedAt, expected) => {
    expect(computeStats(createThirdRide({ endedAt })).monthRupees).toBe(expected);
  });
});
