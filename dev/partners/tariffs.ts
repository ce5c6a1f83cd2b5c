import { DAY_MS, metresBetween, type Offer, type Trip, type VehicleKind } from '@kitna/core';
import * as z from 'zod';
import { wholeBetween } from './chance';
import { profileOf, type PartnerProfile } from './roster';
import type { Behaviour } from './scenarios';

/** In rupees. */
const TARIFFS = {
  auto: { base: 20, perKm: 14, perHour: 160, perHighwayKm: 12 },
  mini: { base: 60, perKm: 17, perHour: 230, perHighwayKm: 11 },
  sedan: { base: 75, perKm: 20, perHour: 280, perHighwayKm: 13 },
  suv: { base: 120, perKm: 28, perHour: 390, perHighwayKm: 18 },
  bus: { base: 15, perKm: 3, perHour: 900, perHighwayKm: 2 },
} satisfies Record<VehicleKind, object>;

const ROAD_KM_PER_STRAIGHT_KM = 1.3;
const DRIVER_ALLOWANCE_PER_DAY = 300;
const SURGE_FACTOR = 1.25;

export const roadKmOf = ({ pickup, drop }: Trip): number =>
  drop ? (metresBetween(pickup, drop) / 1000) * ROAD_KM_PER_STRAIGHT_KM : 0;

const daysAway = ({ scheduledAt, returnAt }: Trip): number =>
  scheduledAt && returnAt
    ? Math.ceil((Date.parse(returnAt) - Date.parse(scheduledAt)) / DAY_MS)
    : 1;

const commonFare = (trip: Trip, kind: VehicleKind): number => {
  const { base, perKm, perHour, perHighwayKm } = TARIFFS[kind];
  if (trip.rentalPackage) return base + perHour * trip.rentalPackage.hours;
  if (trip.rideType !== 'outstation') return base + perKm * roadKmOf(trip);
  const legs = trip.returnAt ? 2 : 1;
  return base + perHighwayKm * roadKmOf(trip) * legs + DRIVER_ALLOWANCE_PER_DAY * daysAway(trip);
};

export const classesOf = (
  profile: PartnerProfile,
  rideType: Trip['rideType'],
): [VehicleKind, string][] => {
  if (rideType === 'auto') return [['auto', 'Auto']];
  if (rideType === 'bus') return [['bus', 'AC Shuttle']];
  return Object.entries(profile.cars) as [VehicleKind, string][];
};

const tariffOffers = (profile: PartnerProfile, trip: Trip): Offer[] =>
  classesOf(profile, trip.rideType).map(([vehicleKind, vehicleClass]) => {
    const level = profile.priceLevel * (profile.surge ? SURGE_FACTOR : 1);
    const fare = commonFare(trip, vehicleKind) * level;
    const area = `${trip.pickup.lat.toFixed(2)},${trip.pickup.lng.toFixed(2)}`;
    return {
      vehicleClass,
      vehicleKind,
      fareMin: Math.round(fare),
      fareMax: Math.round(fare * (1 + profile.spread)),
      etaMin: trip.scheduledAt ? undefined : wholeBetween(2, 12, profile.id + vehicleKind + area),
      surge: profile.surge,
    };
  });

const pricedSchema = z.looseObject({ fareMin: z.number(), fareMax: z.number() });

const scaled = (offer: unknown, factor: number): unknown => {
  const { data } = pricedSchema.safeParse(offer);
  // To the paisa first, because 170 × 1.15 is a hair under 195.5 in floating point.
  const scale = (rupees: number): number => Math.round(Number((rupees * factor).toFixed(2)));
  return data ? { ...data, fareMin: scale(data.fareMin), fareMax: scale(data.fareMax) } : offer;
};

/** What the partner offers for the trip. A scenario's own `quotes` may be anything at all. */
export const offersFor = (partnerId: string, trip: Trip, behaviour: Behaviour = {}): Offer[] => {
  const { priceFactor, quotes = tariffOffers(profileOf(partnerId), trip) } = behaviour;
  return (priceFactor ? quotes.map(offer => scaled(offer, priceFactor)) : quotes) as Offer[];
};
