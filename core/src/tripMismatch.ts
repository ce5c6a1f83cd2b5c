import { metresBetween } from './geo';
import { HOUR_MS } from './time';
import { RENTAL_PACKAGES, type RentalPackage, type Trip } from './trip';

export const MIN_OUTSTATION_METRES = 30_000;

/** Along the straight line between the stops. No road trip averages more. */
const MAX_METRES_PER_HOUR = 80_000;

/** Why a ride type or its terms do not fit the stops, which are `metres` apart. */
export type TripMismatch = { metres: number } & (
  | { reason: 'package_too_small'; fittingPackage: RentalPackage }
  | { reason: 'rental_too_far' }
  | { reason: 'outstation_too_near' }
  | { reason: 'return_too_soon'; minHours: number }
);

/** Returns the smallest package that includes `metres`. */
export const findFittingPackage = (metres: number): RentalPackage | undefined =>
  RENTAL_PACKAGES.find(({ km }) => km * 1000 >= metres);

/** Returns the straight-line distance between the stops, or 0 unless there are two. */
export const getTripMetres = ({ pickup, drop }: Partial<Trip>): number =>
  pickup && drop ? metresBetween(pickup, drop) : 0;

/** Returns a lower bound, in whole hours, on driving to the drop and back. */
export const getMinRoundTripHours = (trip: Trip): number =>
  Math.max(1, Math.floor((2 * getTripMetres(trip)) / MAX_METRES_PER_HOUR));

const findRentalMismatch = (trip: Trip, metres: number): TripMismatch | undefined => {
  const fittingPackage = findFittingPackage(metres);
  if (!fittingPackage) return { reason: 'rental_too_far', metres };
  const isTooSmall = trip.rentalPackage && trip.rentalPackage.km < fittingPackage.km;
  return isTooSmall ? { reason: 'package_too_small', metres, fittingPackage } : undefined;
};

const findOutstationMismatch = (trip: Trip, metres: number): TripMismatch | undefined => {
  if (metres < MIN_OUTSTATION_METRES) return { reason: 'outstation_too_near', metres };
  if (!trip.scheduledAt || !trip.returnAt) return undefined;
  const minHours = getMinRoundTripHours(trip);
  const isTooSoon = Date.parse(trip.returnAt) - Date.parse(trip.scheduledAt) < minHours * HOUR_MS;
  return isTooSoon ? { reason: 'return_too_soon', metres, minHours } : undefined;
};

/**
 * The app does not quote a trip that has a mismatch. The server does, because a partner can price
 * it and version 1.1.0 of the app has no message for such a refusal.
 */
export const findTripMismatch = (trip: Trip): TripMismatch | undefined => {
  if (!trip.drop) return undefined;
  const metres = getTripMetres(trip);
  if (trip.rideType === 'rental') return findRentalMismatch(trip, metres);
  return trip.rideType === 'outstation' ? findOutstationMismatch(trip, metres) : undefined;
};
