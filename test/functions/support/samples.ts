import {
  toIso,
  type City,
  type Offer,
  type Partner,
  type Ride,
  type Stop,
  type Trip,
} from '@kitna/core';

export const INDIRANAGAR: Stop = {
  lat: 12.9719,
  lng: 77.6412,
  address: '100 Feet Road, Indiranagar',
};
export const KORAMANGALA: Stop = { lat: 12.9352, lng: 77.6245, address: 'Koramangala 6th Block' };

export const COMMUTE: Trip = { pickup: INDIRANAGAR, drop: KORAMANGALA, rideType: 'cab' };

const METRES_PER_DEGREE = 111_195.08;

export const northOf = (stop: Stop, metres: number): Stop => ({
  ...stop,
  lat: stop.lat + metres / METRES_PER_DEGREE,
});

export const aCity = (fields: Partial<City> = {}): City => ({
  id: 'bengaluru',
  name: 'Bengaluru',
  center: { lat: 12.9716, lng: 77.5946 },
  radiusKm: 40,
  enabledPartnerIds: [],
  busEnabled: false,
  ...fields,
});

export const aPartner = (id: string, fields: Partial<Partner> = {}): Partner => ({
  id,
  name: `${id} cabs`,
  rideTypes: ['cab', 'rental', 'outstation', 'bus'],
  paymentMethods: ['Cash'],
  needsLink: false,
  active: true,
  adapter: id,
  ...fields,
});

export const anOffer = (fields: object = {}): Offer => ({
  vehicleClass: 'Mini',
  vehicleKind: 'mini',
  fareMin: 150,
  fareMax: 170,
  etaMin: 4,
  surge: false,
  ...fields,
});

export const aRide = (fields: Partial<Ride> = {}): Ride => ({
  id: 'ride1',
  userId: 'asha',
  quoteId: 'neem:mini:mini',
  partnerId: 'neem',
  partnerName: 'Neem Cabs',
  status: 'on_trip',
  trip: COMMUTE,
  tripKind: 'intra',
  vehicleClass: 'Mini',
  vehicleKind: 'mini',
  paymentMethod: 'Cash',
  fareMin: 150,
  fareMax: 170,
  driver: { name: 'Ravi K.', vehicle: 'Blue WagonR', plate: 'KA 01 AB 1234' },
  createdAt: toIso(Date.now()),
  updatedAt: toIso(Date.now()),
  ...fields,
});
