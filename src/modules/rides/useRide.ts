import type { Ride } from '@kitna/core';
import { useEffect, useState } from 'react';
import { useFollowedRides } from './followedRides';
import { watchRide } from './watchRides';

/** With neither field, it is still loading. */
export interface WatchedRide {
  ride?: Ride;
  failure?: 'ride_not_found' | 'unreachable';
}

/** Any of the rider's rides, kept up to date. An unfinished one also opens offline. */
export const useRide = (rideId: string): WatchedRide => {
  const copy = useFollowedRides(({ rides }) => rides.find(ride => ride.id === rideId));
  const [heard, setHeard] = useState<WatchedRide>({});

  useEffect(
    () =>
      watchRide(rideId, {
        onValue: ride => setHeard(ride ? { ride } : { failure: 'ride_not_found' }),
        onInterrupted: () => setHeard(before => ({ failure: 'unreachable', ...before })),
      }),
    [rideId],
  );

  const ride = copy ?? (heard.ride?.id === rideId ? heard.ride : undefined);
  return ride ? { ride } : { failure: heard.failure };
};
