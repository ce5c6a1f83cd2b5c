import {
  addMonths,
  formatMonth,
  getMonth,
  getMonthRange,
  listMonthsSpanning,
  toIso,
} from '@kitna/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

it('starts and ends a month at midnight IST', () => {
  expect(getMonthRange('2028-02')).toEqual({
    start: '2028-01-31T18:30:00.000Z',
    end: '2028-02-29T18:30:00.000Z',
  });
});

it('puts every instant in the range of its own month', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) }), time => {
      const { start, end } = getMonthRange(getMonth(time));
      expect(start <= toIso(time) && toIso(time) < end).toBe(true);
    }),
  );
});

it('steps back across a year', () => expect(addMonths('2027-01', -1)).toBe('2026-12'));

it.each([
  ['2027-01', 'January'],
  ['2026-12', 'December 2026'],
])('formats %s as "%s" just after New Year in IST', (month, expected) => {
  expect(formatMonth(month, Date.parse('2026-12-31T18:30:00Z'))).toBe(expected);
});

it('lists the months between the latest and the earliest time, in IST', () => {
  const times = [
    '2026-12-15T00:00:00.000Z',
    '2026-10-31T18:30:00.000Z',
    '2026-12-31T18:30:00.000Z',
  ];

  expect(listMonthsSpanning(times)).toEqual(['2027-01', '2026-12', '2026-11']);
});

it('lists both end months of any span', () => {
  const timeArbitrary = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2029, 0) });
  fc.assert(
    fc.property(timeArbitrary, timeArbitrary, (first, second) => {
      const months = listMonthsSpanning([first, second]);
      expect([months.at(-1), months[0]]).toEqual([getMonth(first), getMonth(second)].sort());
    }),
  );
});
