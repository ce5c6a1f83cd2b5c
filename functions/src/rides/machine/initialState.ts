import {
  offerFactsSchema,
  offerSchema,
  toIso,
  withoutUndefined,
  type CheckedRequestOf,
  type Partner,
  type PricedQuote,
  type Ride,
  type TripKind,
} from '@kitna/core';
import { getDriverDeadline } from './driverProgress';
import type { Booking, RideState } from './state';

export const FIRST_SEQUENCE_NUMBER = 0;

export interface RideRequest extends CheckedRequestOf<'bookRide'> {
  riderId: string;
  rideId: string;
  partner: Partner;
  tripKind: TripKind;
}

interface BookingDetails {
  /** The partner's fresh price, unlike the request's `quote`. */
  quote: PricedQuote;
  adapterState: Booking['state'];
  riderName: string;
}

/** Returns the state of a ride that is about to be sent to its partner. */
export const createRideState = (
  request: RideRequest,
  { quote, adapterState, riderName }: BookingDetails,
  now: number,
): RideState => {
  const { partner, trip, paymentMethod, note } = request;
  const facts = offerFactsSchema.parse(quote);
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
    ...facts,
    paymentMethod,
    note,
    driverDeadline: getDriverDeadline(trip, now),
    createdAt: toIso(now),
    updatedAt: toIso(now),
  };
  const rider = { name: riderName, phone: request.phone };
  const booking: Booking = {
    partner,
    order: { offer: { ...offerSchema.parse(quote), ...facts }, paymentMethod, rider, note },
    acceptedFare: { fareMin: request.quote.fareMin, fareMax: request.quote.fareMax },
    state: adapterState,
    stage: 'due',
    attempts: 0,
    heardAt: now,
    sequenceNumber: FIRST_SEQUENCE_NUMBER,
    nextTaskAt: now,
    nextCheckAt: now,
  };
  return withoutUndefined({ ride, booking });
};
