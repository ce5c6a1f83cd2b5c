import type { Ride } from '@kitna/core';
import { INDIRANAGAR, KORAMANGALA } from '../../functions/support/samples';

/** Ride fields with long strings and six-digit fares, to expose overflow and truncation. */
export const LONG_NAMES: Partial<Ride> = {
  partnerName: 'Sri Venkateshwara Tours and Travels Private Limited',
  vehicleClass: 'Prime Executive Extra Legroom',
  paymentMethod: 'Corporate Travel Wallet',
  fareMin: 112_400,
  fareMax: 123_450,
  otp: '048213',
  driver: {
    name: 'Venkatanarasimha Rajuvaripeta Subramaniam',
    vehicle: 'Pearl White Toyota Innova Hycross',
    plate: 'KA 01 AB 1234',
    phoneMasked: '08012345678',
    rating: 4.8,
  },
  trip: {
    rideType: 'cab',
    pickup: { ...INDIRANAGAR, address: 'Krantivira Sangolli Rayanna Railway Station Gate 2' },
    drop: { ...KORAMANGALA, address: 'Sri Jayadeva Institute of Cardiovascular Sciences' },
  },
};
