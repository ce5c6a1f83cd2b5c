import { createStatementCsv, type Ride } from '@kitna/core';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { COMMUTE, aRide } from '../functions/support/samples';

const createRide = (fields: Partial<Ride> = {}) =>
  aRide({ status: 'completed', endedAt: '2027-01-04T19:00:00.000Z', fareFinal: 1240, ...fields });

const parseStatement = (...rides: Ride[]): Record<string, string>[] =>
  parse(createStatementCsv(rides), { bom: true, columns: true });

const getLabelCell = (name: string) =>
  parseStatement(createRide({ trip: { ...COMMUTE, pickup: { ...COMMUTE.pickup, name } } }))[0]
    ?.From;

it('starts with a byte-order mark', () => expect(createStatementCsv([])[0]).toBe('\uFEFF'));

it('gives the date and time in IST, and the fare as a plain number', () => {
  expect(parseStatement(createRide())[0]).toMatchObject({
    Date: '2027-01-05',
    'End time (IST)': '00:30',
    'Pickup address': '100 Feet Road, Indiranagar',
    'Fare (INR)': '1240',
  });
});

it('lists a ride with no final fare, and says that the total leaves it out', () => {
  expect(parseStatement(createRide(), createRide({ fareFinal: undefined }))).toMatchObject([
    { 'Fare (INR)': '1240' },
    { 'Fare (INR)': '', Note: 'No final fare' },
    { Date: 'Total', 'Fare (INR)': '1240', Note: 'Leaves out 1 ride with no final fare' },
  ]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['ಮನೆ, "घर"', 'ಮನೆ, "घर"'],
])('writes the label %s as %s', (label, expected) => expect(getLabelCell(label)).toBe(expected));

it('keeps a numeric booking id as text', () => {
  expect(parseStatement(createRide({ partnerRideId: '0042' }))[0]?.['Booking ID']).toBe('#0042');
});

it('keeps any label whole in one cell that is no formula', () => {
  const unit = fc.constantFrom(...'=+-@",;\t\r\n 1aक🚕');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), label => {
      const cell = getLabelCell(label);
      expect([label, `'${label}`]).toContain(cell);
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});
