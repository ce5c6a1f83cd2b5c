import { randomUUID } from 'node:crypto';
import type { RequestOf, Trip } from '@kitna/core';
import { buildOffers } from '../../../dev/partners/tariffs';
import { anOffer, COMMUTE } from './samples';

/** A `bookRide` request for the partner's first offer, at the fare that its stand-in will quote. */
export const createBookingRequest = (
  partnerId: string,
  trip: Trip = COMMUTE,
): RequestOf<'bookRide'> => ({
  trip,
  quote: { ...anOffer(buildOffers(partnerId, trip)[0]), partnerId },
  paymentMethod: 'Cash',
  phone: '98765 43210',
  bookingKey: randomUUID(),
});
