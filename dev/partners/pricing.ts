import { DAY_MS, metresBetween, type Trip, type VehicleKind } from '@kitna/core';

/** In rupees. */
export const TARIFFS = {
  auto: { base: 20, perKm: 14, perHour: 160, perHighwayKm: 12 },
  mini: { base: 60, perKm: 17, perHour: 230, perHighwayKm: 11 },
  sedan: { base: 75, perKm: 20, perHour: 280, perHighwayKm: 13 },
  suv: { base: 120, perKm: 28, perHour: 390, perHighwayKm: 18 },
  bus: { base: 15, perKm: 3, perHour: 900, perHighwayKm: 2 },
} satisfies Record<VehicleKind, object>;

export const DRIVER_ALLOWANCE_PER_DAY = 300;
/** Charged once the driver is arriving. */
export const LATE_CANCEL_FEE = 30;

const ROAD_KM_PER_STRAIGHT_KM = 1.3;

export const getRoadKm = ({ pickup, drop }: Trip): number =>
  drop ? (metresBetween(pickup, drop) / 1000) * ROAD_KM_PER_STRAIGHT_KM : 0;

/** Includes the way back of a round trip. */
export const getTripKm = (trip: Trip): number => getRoadKm(trip) * (trip.returnAt ? 2 : 1);

export const getKmPerHour = ({ rideType }: Trip): number => (rideType === 'outstation' ? 50 : 20);

export const countTripDays = ({ scheduledAt, returnAt }: Trip): number =>
  scheduledAt && returnAt
    ? Math.ceil((Date.parse(returnAt) - Date.parse(scheduledAt)) / DAY_MS)
    : 1;

/** The fare at a `priceLevel` of 1, without surge. */
export const getCommonFare = (trip: Trip, kind: VehicleKind): number => {
  const { base, perKm, perHour, perHighwayKm } = TARIFFS[kind];
  if (trip.rentalPackage) return base + perHour * trip.rentalPackage.hours;
  if (trip.rideType !== 'outstation') return base + perKm * getTripKm(trip);
  return base + perHighwayKm * getTripKm(trip) + DRIVER_ALLOWANCE_PER_DAY * countTripDays(trip);
};
