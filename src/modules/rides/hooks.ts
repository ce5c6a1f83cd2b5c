import { SECOND_MS, activeRideOf, isUnfinished, mayBeInVehicle, type Ride } from '@kitna/core';
import { useEffect, useState } from 'react';
import { useServerTime } from '../../infrastructure/clock';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { selectFollowedRides, selectRides } from './rideCache';
import { subscribeToLatestPartnerRide } from './ridesApi';
import { useRidesStore } from './useRidesStore';
import { useSelectedRides } from './useSelectedRides';
import { watchRide } from './watchRides';

const SCHEDULE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Returns every ride in the store, in no particular order. */
export const useKnownRides = (): Ride[] =>
  useSelectedRides(cache => Object.values(cache.ridesById));

/** Returns the unfinished rides, earliest first. */
export const useUnfinishedRides = (): Ride[] =>
  useSelectedRides(cache => selectFollowedRides(cache).filter(isUnfinished));

export const useActiveRide = (): Ride | undefined =>
  activeRideOf(useUnfinishedRides(), useServerTime(SCHEDULE_CHECK_INTERVAL_MS));

/** Returns an ended ride that still has SOS, unless the rider has started another trip since. */
export const useEndedRideWithSos = (): Ride | undefined => {
  const now = useServerTime(SCHEDULE_CHECK_INTERVAL_MS);
  const rides = useKnownRides();
  const hasLaterTrip = (endedAt: string): boolean =>
    rides.some(({ startedAt }) => startedAt !== undefined && startedAt > endedAt);
  return rides.find(
    ride => ride.endedAt && mayBeInVehicle(ride, now) && !hasLaterTrip(ride.endedAt),
  );
};

/** Returns the completed ride with the latest `endedAt`. */
export const useLastRide = (): Ride | undefined =>
  useSelectedRides(cache =>
    selectRides(cache, cache.pastLists.completed?.ids.slice(0, 1) ?? []),
  )[0];

/** Returns the id of the active ride unless it is minimised, or else of an unseen ended ride. */
export const useRideToShow = (): string | undefined => {
  const activeId = useActiveRide()?.id;
  const minimisedId = useRidesStore(state => state.minimisedId);
  const unseenId = useRidesStore(
    state =>
      selectFollowedRides(state).find(
        ride => !isUnfinished(ride) && !ride.rating && !state.dismissedIds.includes(ride.id),
      )?.id,
  );
  return activeId && activeId !== minimisedId ? activeId : unseenId;
};

/** With neither field, the ride is still loading. */
export interface RideResult {
  ride?: Ride;
  failure?: 'ride_not_found' | 'unreachable';
}

/** Returns any of the rider's rides and subscribes to it. A ride in the store also opens offline. */
export const useRide = (rideId: string): RideResult => {
  const [ride] = useSelectedRides(cache => selectRides(cache, [rideId]));
  const [statusById, setStatusById] = useState<Record<string, LiveStatus>>({});
  useEffect(() => watchRide(rideId, status => setStatusById({ [rideId]: status })), [rideId]);

  const status = statusById[rideId];
  if (ride || !status) return { ride };
  return { failure: status === 'live' ? 'ride_not_found' : 'unreachable' };
};

export const useLastPaymentMethod = (partnerId: string): string | undefined => {
  const [paymentMethod, setPaymentMethod] = useState<string>();
  useEffect(
    () =>
      subscribeToLatestPartnerRide(partnerId, {
        onResult: ({ data: rides }) => setPaymentMethod(rides?.[0]?.paymentMethod),
      }),
    [partnerId],
  );
  return paymentMethod;
};
