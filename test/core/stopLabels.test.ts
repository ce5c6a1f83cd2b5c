import {
  UNNAMED_GPS_STOP,
  UNNAMED_PIN_STOP,
  bareStop,
  getDistinctStopTitles,
  resolveStopLabel,
  resolveTripLabels,
  stopAt,
  stopAtSavedPlace,
  stopTitle,
  type SavedPlace,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { COMMUTE, northOf } from '../functions/support/samples';

const WORK: SavedPlace = {
  id: 'work',
  kind: 'work',
  label: 'Work',
  lat: 12.98,
  lng: 77.73,
  address: 'Workshop Road, Whitefield',
};
const WORK_STOP = stopAtSavedPlace(WORK);

const getTitle = (places: SavedPlace[], stop = WORK_STOP) =>
  stopTitle(resolveStopLabel(stop, places));

describe('a stop made from a saved place', () => {
  test('keeps its label while the place is there', () => {
    expect(getTitle([WORK])).toBe('Work');
  });

  test('keeps its label after its pin is adjusted to the gate', () => {
    expect(getTitle([WORK], northOf(WORK_STOP, 100))).toBe('Work');
  });

  test('shows its address once the place has moved', () => {
    expect(getTitle([{ ...WORK, lat: 13.19 }])).toBe(WORK.address);
  });

  test('shows its address once the place is deleted', () => {
    expect(getTitle([])).toBe(WORK.address);
  });

  test('takes the new label of a renamed place', () => {
    expect(getTitle([{ ...WORK, label: 'Office' }])).toBe('Office');
  });

  test('does not take the label of a neighbouring place', () => {
    expect(getTitle([{ ...WORK, label: 'Gym', address: 'Next door' }])).toBe(WORK.address);
  });

  test('never changes its point or address, wherever the place moves', () => {
    fc.assert(
      fc.property(fc.nat(1000), fc.constantFrom('Work', 'Office'), (metres, label) => {
        const place = { ...WORK, label, lat: northOf(WORK_STOP, metres).lat };
        const { lat, lng, address } = WORK;
        expect(resolveStopLabel(WORK_STOP, [place])).toMatchObject({ lat, lng, address });
      }),
    );
  });
});

test.each([
  stopAt({ ...WORK, name: 'Whitefield', address: 'Bengaluru', approx: false }),
  bareStop(WORK, UNNAMED_PIN_STOP),
  bareStop(WORK, UNNAMED_GPS_STOP),
])('the stop $name keeps its name without a saved place', stop => {
  expect(resolveStopLabel(stop, [])).toBe(stop);
});

test('a trip whose labels are current keeps its identity', () => {
  const trip = { ...COMMUTE, drop: WORK_STOP };
  expect(resolveTripLabels(trip, [WORK])).toBe(trip);
});

test.each([
  [
    'Chhatrapati Shivaji Maharaj Terminus',
    'Chhatrapati Shivaji Maharaj International Airport',
    ['…Terminus', '…International Airport'],
  ],
  ['Whitefield', 'Whitefield Metro', ['Whitefield', '…Metro']],
  ['New Delhi', 'New Friends Colony', ['New Delhi', 'New Friends Colony']],
  ['Dropped pin', 'Dropped pin', ['Dropped pin', 'Dropped pin']],
])('the titles of %s and %s are %j', (pickupName, dropName, expected) => {
  const titles = getDistinctStopTitles(bareStop(WORK, pickupName), bareStop(WORK, dropName));
  expect(titles).toEqual(expected);
});
