import { bareStop, createStopNear, pinnedWithin } from '@kitna/core';
import { expect, test } from 'vitest';

const north = metres => ({ lat: 12.9 + metres / 111_195, lng: 77.6 });
const mall = { ...north(0), name: 'Orion Mall', address: 'Orion Mall, Bengaluru', approx: true };

test.each([0, 150])('a pin moved %i m keeps the name, and is no longer approximate', metres => {
  expect(pinnedWithin(mall, north(metres))).toEqual({ ...mall, ...north(metres), approx: false });
});

test('a pin moved further has left the place', () => {
  expect(pinnedWithin(mall, north(151))).toBeUndefined();
});

test('an address that is only coordinates moves with its pin', () => {
  expect(pinnedWithin(bareStop(north(0), 'Pin'), north(100))).toEqual(bareStop(north(100), 'Pin'));
});

test('a stop near a saved place is named after its address, not its label', () => {
  expect(createStopNear({ ...mall, name: 'Work' }, north(400))).toEqual({
    ...north(400),
    name: 'Near Orion Mall',
    address: 'Near Orion Mall, Bengaluru',
    approx: false,
  });
});

test.each([
  ['is over 1 km away', mall, 1001],
  ['has only coordinates', bareStop(north(0), 'Pin'), 400],
  ['is itself only near a place', { ...mall, address: 'Near Hebbal, Bengaluru' }, 400],
  ['has an address of the maximum length', { ...mall, address: 'a'.repeat(300) }, 400],
])('no stop is named after a place that %s', (_, place, metres) => {
  expect(createStopNear(place, north(metres))).toBeUndefined();
});
