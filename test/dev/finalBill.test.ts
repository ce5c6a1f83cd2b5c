import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book, type Booking } from '../../dev/partners/bookings';
import { reportOn } from '../../dev/partners/rideReport';
import { COMMUTE, anOffer } from '../functions/support/samples';

const createReport = (fields: Partial<Booking>) => {
  const request = { rideId: randomUUID(), riderId: randomUUID(), partnerId: 'neem' };
  return reportOn({
    ...book({ ...request, trip: COMMUTE, offer: anOffer() }),
    status: 'completed',
    ...fields,
  });
};

it('states a breakup that adds up to the final fare', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), fare => {
      const { fareBreakup } = createReport({ offer: anOffer({ fareMin: fare, fareMax: fare }) });

      expect(fareBreakup.reduce((sum, { amount }) => sum + amount, 0)).toBe(fare);
    }),
  );
});

it.each([
  ['neem', true],
  ['gulmohar', false],
])('states whether %s has an invoice link', (partnerId, expected) => {
  expect(createReport({ partnerId }).invoiceUrl !== undefined).toBe(expected);
});

it.each([
  ['Koel Wallet', true],
  ['Cash', undefined],
])('states `isPaid` for a payment by %s as %s', (paymentMethod, expected) => {
  expect(createReport({ paymentMethod }).isPaid).toBe(expected);
});

it('states an end OTP during a rental', () => {
  const trip = { ...COMMUTE, rideType: 'rental', rentalPackage: { hours: 2, km: 20 } } as const;

  expect(createReport({ status: 'on_trip', trip }).endOtp).toMatch(/^\d{4}$/);
});
