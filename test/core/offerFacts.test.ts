import { offerFactsSchema } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const DETAILS = {
  breakup: [
    { label: 'Base fare', amount: 80 },
    { label: 'Distance', amount: 284, amountMax: 328 },
    { label: 'Discount', amount: -20 },
  ],
  tolls: 'extra',
  waiting: { freeMin: 5, ratePerMin: 1.5 },
  cancellation: { freeMin: 3, fee: 30 },
  includedKm: 40,
  extraKmRate: 12.5,
  extraHourRate: 200,
  driverAllowance: 300,
};
const FACTS = { seats: 4, distanceKm: 19.2, durationMin: 55, isFixedFare: false, details: DETAILS };

const omitField = (fields, name) => ({ ...fields, [name]: undefined });

test('keeps every valid fact', () => {
  expect(offerFactsSchema.parse(FACTS)).toStrictEqual(FACTS);
});

test('adds no key for a fact that is not stated', () => {
  expect(offerFactsSchema.parse({})).toStrictEqual({});
});

test('rounds amounts to the rupee and rates to the paisa', () => {
  const details = { driverAllowance: 299.5, extraKmRate: 12.456 };
  expect(offerFactsSchema.parse({ details }).details).toEqual({
    driverAllowance: 300,
    extraKmRate: 12.46,
  });
});

test.each([
  { seats: 0 },
  { seats: 3.5 },
  { seats: '4' },
  { distanceKm: NaN },
  { durationMin: -5 },
  { isFixedFare: 'yes' },
  { details: 'Tolls extra' },
  { details: { tolls: 'maybe' } },
  { details: { waiting: {} } },
  { details: { breakup: [] } },
  { details: { extraKmRate: Infinity } },
])('leaves out %o', facts => {
  expect(offerFactsSchema.parse(facts)).toEqual({});
});

test('leaves out only the invalid lines of a breakup', () => {
  const breakup = [null, { label: 'Time', amount: 9, amountMax: 8 }, ...DETAILS.breakup];
  expect(offerFactsSchema.parse({ details: { breakup } }).details).toEqual({
    breakup: DETAILS.breakup,
  });
});

test('any value in one fact changes no other fact', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(FACTS)), fc.anything(), (name, value) => {
      const facts = offerFactsSchema.parse({ ...FACTS, [name]: value });
      expect(omitField(facts, name)).toEqual(omitField(FACTS, name));
    }),
  );
});

test('any value in one detail changes no other detail', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(DETAILS)), fc.anything(), (name, value) => {
      const { details } = offerFactsSchema.parse({ details: { ...DETAILS, [name]: value } });
      expect(omitField(details, name)).toEqual(omitField(DETAILS, name));
    }),
  );
});
