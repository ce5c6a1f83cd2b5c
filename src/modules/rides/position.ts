import type { Ride, RidePosition } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { watchDocument } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { riderCollection } from '../auth';
import { isAssigned, useFollowedRides } from './followedRides';
import { useInterruptions } from './interruptions';

const usePositionsCopy = createRiderCopy<{ positions: RidePosition[] }>('ridePositions', {
  positions: [],
});

/** Replaces the entry for `rideId`, and evicts those of rides that are no longer followed. */
const storePosition = (rideId: string, position: RidePosition | undefined): void => {
  const followedIds = useFollowedRides.getState().rides.map(ride => ride.id);
  const otherPositions = usePositionsCopy
    .getState()
    .positions.filter(other => other.rideId !== rideId && followedIds.includes(other.rideId));
  usePositionsCopy.setState({
    positions: position ? [...otherPositions, position] : otherPositions,
  });
};

const watchPosition = (rideId: string): (() => void) => {
  const unsubscribe = watchDocument<RidePosition>(doc(riderCollection('ridePositions'), rideId), {
    onValue: position => {
      useInterruptions.setState({ position: false });
      storePosition(rideId, position);
    },
    onInterrupted: () => useInterruptions.setState({ position: true }),
  });
  return () => {
    unsubscribe();
    useInterruptions.setState({ position: false });
  };
};

/** Returns the vehicle's last known position, also offline and after a restart. */
export const useRidePosition = (rideId: string): RidePosition | undefined =>
  usePositionsCopy(({ positions }) => positions.find(position => position.rideId === rideId));

/** Listens to each assigned ride's position, also while its screen is closed, for an offline SOS. */
export const watchRidePositions = (): (() => void) => {
  const unsubscribeByRideId = new Map<string, () => void>();
  const updateListeners = (rides: Ride[]): void => {
    const rideIds = rides.filter(isAssigned).map(ride => ride.id);
    for (const [rideId, unsubscribe] of unsubscribeByRideId) {
      if (rideIds.includes(rideId)) continue;
      unsubscribe();
      unsubscribeByRideId.delete(rideId);
    }
    for (const rideId of rideIds) {
      if (!unsubscribeByRideId.has(rideId)) unsubscribeByRideId.set(rideId, watchPosition(rideId));
    }
  };

  updateListeners(useFollowedRides.getState().rides);
  const unsubscribeFromRides = useFollowedRides.subscribe(({ rides }) => updateListeners(rides));
  return () => {
    unsubscribeFromRides();
    updateListeners([]);
  };
};
