import {
  FALLBACK_DRIVER_NAME,
  formatPaymentInstruction,
  isOvercharged,
  type Ride,
} from '@kitna/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aRide } from '../functions/support/samples';

it.each<[string, Partial<Ride>]>([
  ['Pay Ravi in cash', { paymentMethod: 'Cash' }],
  ['Pay Ravi by UPI', { paymentMethod: 'upi' }],
  ['Pay Suresh in cash', { driver: { name: 'K. S. Suresh' } }],
  ['Pay your driver in cash', { driver: { name: FALLBACK_DRIVER_NAME } }],
  ['Pay Neem Cabs by UPI', { paymentMethod: 'UPI', driver: undefined }],
  ['Pay Neem Cabs with Paytm', { paymentMethod: 'Paytm', isPaid: false }],
  ['Paid with Paytm', { paymentMethod: 'Paytm', isPaid: true }],
  ['Paid in cash', { isPaid: true }],
])('formats the instruction "%s"', (expected, fields) => {
  expect(formatPaymentInstruction(aRide(fields))).toBe(expected);
});

it('says "Paid" only when the partner reports it, for any payment method', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(true, false, undefined), (paymentMethod, isPaid) => {
      const instruction = formatPaymentInstruction(aRide({ paymentMethod, isPaid }));
      expect(instruction.startsWith('Paid')).toBe(isPaid === true);
    }),
  );
});

it.each([
  [undefined, false],
  [220, false],
  [221, true],
])(
  'with an estimate of ₹150–200, a final fare of %s is an overcharge: %s',
  (fareFinal, expected) => {
    expect(isOvercharged(aRide({ fareMax: 200, fareFinal }))).toBe(expected);
  },
);
