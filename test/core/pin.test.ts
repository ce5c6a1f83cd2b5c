import { bareStop, pinnedWithin } from '@kitna/core';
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
