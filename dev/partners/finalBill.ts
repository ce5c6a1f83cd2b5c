import type { FareLine, RideUpdate } from '@kitna/core';
import type { Booking } from './bookings';
import { wholeBetween } from './chance';
import { TARIFFS } from './pricing';
import { profileOf } from './roster';

const GST_RATE = 0.05;
/** The rider pays the driver with these, so the partner does not know whether they have. */
const DIRECT_PAYMENT_METHODS = ['Cash', 'UPI'];

const createBreakup = ({ offer, trip }: Booking, fareFinal: number): FareLine[] => {
  const tax = Math.round(fareFinal - fareFinal / (1 + GST_RATE));
  const baseFare = Math.min(TARIFFS[offer.vehicleKind].base, fareFinal - tax);
  return [
    { label: 'Base fare', amount: baseFare },
    { label: trip.rentalPackage ? 'Package' : 'Distance', amount: fareFinal - tax - baseFare },
    { label: 'GST', amount: tax },
  ].filter(({ amount }) => amount > 0);
};

/** What the partner states about a completed ride, which depends on its `detailLevel`. */
export const createFinalBill = (booking: Booking): RideUpdate => {
  const { offer, rideId, partnerId, partnerRideId, paymentMethod = 'Cash' } = booking;
  const { detailLevel } = profileOf(partnerId);
  const fareFinal = wholeBetween(offer.fareMin, offer.fareMax, `fare${rideId}`);
  const invoiceUrl = `https://${partnerId}.example/invoices/${partnerRideId}`;
  return {
    fareFinal,
    fareBreakup: detailLevel === 'none' ? undefined : createBreakup(booking, fareFinal),
    invoiceUrl: detailLevel === 'full' ? invoiceUrl : undefined,
    isPaid: DIRECT_PAYMENT_METHODS.includes(paymentMethod) ? undefined : true,
  };
};
