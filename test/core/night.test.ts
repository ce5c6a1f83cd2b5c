import { isNight } from '@kitna/core';
import { expect, it } from 'vitest';

it.each([
  ['20:59:59', false],
  ['21:00:00', true],
  ['00:00:00', true],
  ['05:59:59', true],
  ['06:00:00', false],
])('%s IST is night: %s', (time, expected) => {
  expect(isNight(Date.parse(`2027-01-08T${time}+05:30`))).toBe(expected);
});
