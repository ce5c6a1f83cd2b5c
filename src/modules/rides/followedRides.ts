import { SECOND_MS, activeRideOf, isUnfinished, startOf, type Ride } from '@kitna/core';
import { useShallow } from 'zustand/react/shallow';
import { getServerTime, useServerTime } from '../../infrastructure/clock';
import { createRiderCopy, createRiderStore } from '../../infrastructure/riderStores';

const SCHEDULE_TICK_MS = 15 * SECOND_MS;

/** Every unfinished ride, and each ended one until the rider has seen how it ended. */
export const useFollowedRides = createRiderCopy<{ rides: Ride[] }>('followedRides', { rides: [] });

/** Not copied to the phone, so that a restart opens the active ride again. */
const usePutAside = createRiderStore<{ rideId?: string }>({});

/** Whether the ride is unfinished and has had a driver assigned. */
export const isAssigned = (ride: Ride): boolean =>
  isUnfinished(ride) && ride.status !== 'searching';

export const keepRides = (news: Ride[]): void =>
  void useFollowedRides.setState(({ rides }) => {
    const byId = new Map(rides.map(ride => [ride.id, ride]));
    for (const ride of news) if (isUnfinished(ride) || byId.has(ride.id)) byId.set(ride.id, ride);
    return { rides: [...byId.values()].sort((a, b) => startOf(a) - startOf(b)) };
  });

export const forgetRide = (rideId: string): void =>
  void useFollowedRides.setState(({ rides }) => ({
    rides: rides.filter(ride => ride.id !== rideId),
  }));

/** The earliest first. */
export const useUnfinishedRides = (): Ride[] =>
  useFollowedRides(useShallow(({ rides }) => rides.filter(isUnfinished)));

export const useActiveRide = (): Ride | undefined =>
  activeRideOf(useUnfinishedRides(), useServerTime(SCHEDULE_TICK_MS));

/** The active ride unless the rider has put it aside, or else an ending that they have not seen. */
export const useRideToShow = (): string | undefined => {
  const activeId = useActiveRide()?.id;
  const putAsideId = usePutAside(state => state.rideId);
  const endedId = useFollowedRides(({ rides }) => rides.find(ride => !isUnfinished(ride))?.id);
  return activeId && activeId !== putAsideId ? activeId : endedId;
};

/** The rider has closed this ride's screen, so it opens by itself again only with an ending. */
export const leaveRide = (rideId: string): void => {
  const { rides } = useFollowedRides.getState();
  if (activeRideOf(rides, getServerTime())?.id === rideId) usePutAside.setState({ rideId });
  if (rides.some(ride => ride.id === rideId && !isUnfinished(ride))) forgetRide(rideId);
};
