import type { Booking } from '../partners/bookings';
import { createFinalBill } from '../partners/finalBill';
import type { Deal } from './deals';
import { createQuote } from './fields';
import { getAddOnPrice } from './rentals';

export const PAYMENT_ID = 'payment-1';
/** How long after the end a seller that `changesFareAfterEnd` sends its settled bill. */
export const LATE_FARE_MS = 2000;
const WAITING_CHARGE = 12;
const PICKUP_CHARGE = 10;

export const createPayments = (status: 'PAID' | 'NOT-PAID'): object[] => [
  { id: PAYMENT_ID, collected_by: 'BPP', type: 'ON-FULFILLMENT', status },
];

/** Returns a completed order's fields for its fare, payment and invoice. */
export const createBill = ({ seller, addOnCounts = {} }: Deal, booking: Booking): object => {
  const { fareFinal = 0 } = createFinalBill(booking);
  const changesFare = seller.habits.has('changesFareAfterEnd');
  const isSettled = changesFare && Date.now() - booking.since >= LATE_FARE_MS / 2;
  const firstFare = changesFare ? fareFinal - WAITING_CHARGE : fareFinal;
  const addOnPrice = getAddOnPrice(booking.offer.vehicleKind, addOnCounts);
  const invoice = {
    descriptor: { code: 'INVOICE' },
    url: `https://${seller.partnerId}.example/invoices/${booking.partnerRideId}.pdf`,
  };
  return {
    quote: createQuote(seller, isSettled ? fareFinal : firstFare, {
      BASE_FARE: firstFare - PICKUP_CHARGE - addOnPrice,
      DEAD_KILOMETER_FARE: PICKUP_CHARGE,
      ADD_ONS: addOnPrice,
      WAITING_CHARGES: isSettled ? WAITING_CHARGE : 0,
    }),
    payments: createPayments(isSettled ? 'PAID' : 'NOT-PAID'),
    documents: seller.version === '2.1.0' ? [invoice] : undefined,
  };
};
