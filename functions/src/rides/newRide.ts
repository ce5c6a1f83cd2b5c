import {
  driverDeadlineFor,
  offerFactsSchema,
  offerSchema,
  toIso,
  withoutUndefined,
  type CheckedRequestOf,
  type Partner,
  type Ride,
  type TripKind,
} from '@kitna/core';
import type { QuotedOffer } from '../quotes/askPartner';
import type { Booking, RideRecord } from './booking';
import { packState } from './callPartner';
import type { RideKey } from './rideStore';

export const FIRST_TURN = 0;

export interface RideRequest extends CheckedRequestOf<'bookRide'>, RideKey {
  partner: Partner;
  tripKind: TripKind;
}

/** The two documents of a ride that is about to be sent to its partner, at the fresh price. */
export const newRide = (
  request: RideRequest,
  { quote, ref }: QuotedOffer,
  riderName: string,
): RideRecord => {
  const { partner, trip, paymentMethod, note } = request;
  const now = Date.now();
  const ride: Ride = {
    id: request.rideId,
    userId: request.riderId,
    quoteId: quote.id,
    partnerId: partner.id,
    partnerName: partner.name,
    status: 'searching',
    trip,
    tripKind: request.tripKind,
    vehicleClass: quote.vehicleClass,
    vehicleKind: quote.vehicleKind,
    fareMin: quote.fareMin,
    fareMax: quote.fareMax,
    ...offerFactsSchema.parse(quote),
    paymentMethod,
    note,
    driverDeadline: driverDeadlineFor(trip, now),
    createdAt: toIso(now),
    updatedAt: toIso(now),
  };
  const rider = { name: riderName, phone: request.phone };
  const booking: Booking = {
    partner,
    order: { offer: offerSchema.parse(quote), paymentMethod, rider, note },
    acceptedFare: { fareMin: request.quote.fareMin, fareMax: request.quote.fareMax },
    state: packState(ref),
    stage: 'due',
    attempts: 0,
    heardAt: now,
    turn: FIRST_TURN,
    nextCheckAt: now,
  };
  return withoutUndefined({ ride, booking });
};
