import type { Offer, RideType, Trip, VehicleKind } from '@kitna/core';
import * as z from 'zod';
import { wholeBetween } from './chance';
import { createOfferFacts } from './offerFacts';
import { getCommonFare } from './pricing';
import { profileOf, type PartnerProfile } from './roster';
import type { Behaviour } from './scenarios';

const SURGE_FACTOR = 1.25;

export const listVehicleClasses = (
  profile: PartnerProfile,
  rideType: RideType,
): [VehicleKind, string][] => {
  if (rideType === 'auto') return [['auto', 'Auto']];
  if (rideType === 'bus') return [['bus', 'AC Shuttle']];
  return Object.entries(profile.cars) as [VehicleKind, string][];
};

const tariffOffers = (profile: PartnerProfile, trip: Trip): Offer[] =>
  listVehicleClasses(profile, trip.rideType).map(([vehicleKind, vehicleClass]) => {
    const level = profile.priceLevel * (profile.surge ? SURGE_FACTOR : 1);
    const fare = getCommonFare(trip, vehicleKind) * level;
    const area = `${trip.pickup.lat.toFixed(2)},${trip.pickup.lng.toFixed(2)}`;
    const offer = {
      vehicleClass,
      vehicleKind,
      fareMin: Math.round(fare),
      fareMax: Math.round(fare * (1 + profile.spread)),
      etaMin: trip.scheduledAt ? undefined : wholeBetween(2, 12, profile.id + vehicleKind + area),
      surge: profile.surge,
    };
    return Object.assign(offer, createOfferFacts(profile, offer, trip));
  });

const pricedSchema = z.looseObject({ fareMin: z.number(), fareMax: z.number() });

const scaled = (offer: unknown, factor: number): unknown => {
  const { data } = pricedSchema.safeParse(offer);
  // To the paisa first, because 170 × 1.15 is a hair under 195.5 in floating point.
  const scale = (rupees: number): number => Math.round(Number((rupees * factor).toFixed(2)));
  return data ? { ...data, fareMin: scale(data.fareMin), fareMax: scale(data.fareMax) } : offer;
};

const listTariffOffers = (profile: PartnerProfile, trip: Trip, rideTypes: RideType[]): Offer[] =>
  rideTypes
    .filter(rideType => rideType === trip.rideType || profile.rideTypes.includes(rideType))
    .flatMap(rideType => tariffOffers(profile, { ...trip, rideType }));

/** What the partner offers for the trip. A scenario's own `quotes` may be anything at all. */
export const buildOffers = (
  partnerId: string,
  trip: Trip,
  behaviour: Behaviour = {},
  rideTypes: RideType[] = [trip.rideType],
): Offer[] => {
  const { priceFactor } = behaviour;
  const quotes = behaviour.quotes ?? listTariffOffers(profileOf(partnerId), trip, rideTypes);
  return (priceFactor ? quotes.map(offer => scaled(offer, priceFactor)) : quotes) as Offer[];
};
