import { activeRideOf, isUnfinished, startOf, type Ride } from './ride';
import { HOUR_MS } from './time';
import type { Trip } from './trip';

interface Span {
  from: number;
  until: number;
}

/** To the return, for the package's hours, or else for an hour. */
const spanFrom = (from: number, { returnAt, rentalPackage }: Trip): Span => ({
  from,
  until: returnAt ? Date.parse(returnAt) : from + (rentalPackage?.hours ?? 1) * HOUR_MS,
});

export const knownSpanOf = (ride: Ride): Span =>
  spanFrom(ride.startedAt ? Date.parse(ride.startedAt) : startOf(ride), ride.trip);

export interface RideClash {
  reason: 'ride_active' | 'ride_overlaps';
  rideId: string;
}

/** The ride, if any, that stops its rider from booking this trip. */
export const clashWith = (
  trip: Trip,
  rides: readonly Ride[],
  now: number,
): RideClash | undefined => {
  const active = trip.scheduledAt ? undefined : activeRideOf(rides, now);
  if (active) return { reason: 'ride_active', rideId: active.id };

  const wanted = spanFrom(trip.scheduledAt ? Date.parse(trip.scheduledAt) : now, trip);
  const overlapped = rides.filter(isUnfinished).find(ride => {
    const taken = knownSpanOf(ride);
    return wanted.from < taken.until && taken.from < wanted.until;
  });
  return overlapped && { reason: 'ride_overlaps', rideId: overlapped.id };
};
