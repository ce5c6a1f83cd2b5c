import { HOUR_MS, RENTAL_PACKAGES, findTripMismatch, stopsProblem, toIso } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INDIRANAGAR, northOf } from '../functions/support/samples';

const createTrip = (km, terms) => ({
  pickup: INDIRANAGAR,
  drop: km && northOf(INDIRANAGAR, km * 1000),
  ...terms,
});
const createRental = hours => ({ rideType: 'rental', rentalPackage: RENTAL_PACKAGES[hours - 1] });
const createRoundTrip = hours => ({
  rideType: 'outstation',
  scheduledAt: toIso(0),
  returnAt: toIso(hours * HOUR_MS),
});

test.each([
  ['a rental with no drop', undefined, createRental(1), undefined],
  ['a 1 h rental for 9.9 km', 9.9, createRental(1), undefined],
  ['a 1 h rental for 25 km', 25, createRental(1), 'package_too_small'],
  ['a 1 h rental for 1,740 km', 1740, createRental(1), 'rental_too_far'],
  ['a rental for 1,740 km with no package yet', 1740, { rideType: 'rental' }, 'rental_too_far'],
  ['outstation for 1.3 km', 1.3, { rideType: 'outstation' }, 'outstation_too_near'],
  ['outstation for 31 km', 31, { rideType: 'outstation' }, undefined],
  ['290 km and back in 30 min', 290, createRoundTrip(0.5), 'return_too_soon'],
  ['290 km and back in 7 h', 290, createRoundTrip(7), undefined],
  ['a cab for 1.3 km', 1.3, { rideType: 'cab' }, undefined],
])('%s', (_name, km, terms, expectedReason) =>
  expect(findTripMismatch(createTrip(km, terms))?.reason).toBe(expectedReason),
);

test('the ride that is offered for a mismatch always fits', () => {
  const getFittingTerms = ({ reason, fittingPackage }) =>
    ({
      package_too_small: { rentalPackage: fittingPackage },
      rental_too_far: { rideType: 'outstation' },
      outstation_too_near: { rideType: 'cab' },
      return_too_soon: { returnAt: undefined },
    })[reason];
  const hoursArbitrary = fc.integer({ min: 1, max: 12 });
  const termsArbitrary = fc.oneof(
    hoursArbitrary.map(createRental),
    hoursArbitrary.map(createRoundTrip),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 400 }), termsArbitrary, (km, terms) => {
      const mismatch = findTripMismatch(createTrip(km, terms));
      fc.pre(mismatch !== undefined);
      const offeredTrip = createTrip(km, { ...terms, ...getFittingTerms(mismatch) });
      expect(stopsProblem(offeredTrip) ?? findTripMismatch(offeredTrip)).toBeUndefined();
    }),
  );
});
