import { metresBetween } from './geo';
import { activeRideOf, isUnfinished, startOf, type Ride } from './ride';
import { HOUR_MS, MINUTE_MS } from './time';
import type { Trip } from './trip';

/** The assumed speed along the straight line between the stops. */
const METRES_PER_HOUR = 40_000;

interface Span {
  from: number;
  until: number;
}

const getDurationMs = ({ pickup, drop, rentalPackage }: Trip, durationMin?: number): number => {
  if (rentalPackage) return rentalPackage.hours * HOUR_MS;
  if (durationMin) return durationMin * MINUTE_MS;
  const metres = drop ? metresBetween(pickup, drop) : 0;
  return Math.round(Math.max(1, metres / METRES_PER_HOUR) * HOUR_MS);
};

const getTripSpan = (trip: Trip, from: number, durationMin?: number): Span => ({
  from,
  until: trip.returnAt ? Date.parse(trip.returnAt) : from + getDurationMs(trip, durationMin),
});

/** Returns the interval, in epoch ms, that the ride is expected to occupy. */
export const getRideSpan = (ride: Ride): Span => {
  const from = ride.startedAt ? Date.parse(ride.startedAt) : startOf(ride);
  return getTripSpan(ride.trip, from, ride.durationMin);
};

export interface RideConflict {
  reason: 'ride_active' | 'ride_overlaps';
  rideId: string;
}

/**
 * Returns the ride among `rides`, if any, that stops its rider from booking `trip`. `durationMin`
 * is the duration that the partner states for `trip`.
 */
export const findRideConflict = (
  trip: Trip,
  rides: readonly Ride[],
  now: number,
  durationMin?: number,
): RideConflict | undefined => {
  const activeRide = trip.scheduledAt ? undefined : activeRideOf(rides, now);
  if (activeRide) return { reason: 'ride_active', rideId: activeRide.id };

  const from = trip.scheduledAt ? Date.parse(trip.scheduledAt) : now;
  const tripSpan = getTripSpan(trip, from, durationMin);
  const overlappingRide = rides.filter(isUnfinished).find(ride => {
    const rideSpan = getRideSpan(ride);
    return tripSpan.from < rideSpan.until && rideSpan.from < tripSpan.until;
  });
  return overlappingRide && { reason: 'ride_overlaps', rideId: overlappingRide.id };
};
