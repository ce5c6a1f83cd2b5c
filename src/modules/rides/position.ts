import { activeRideOf, type RidePosition } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { useEffect } from 'react';
import { serverNow } from '../../infrastructure/clock';
import { watchDocument } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { riderCollection } from '../auth';
import { useFollowedRides } from './followedRides';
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
export const useRidePosition = (rideId: string): RidePosition | undefined => {
  useEffect(() => watchPosition(rideId), [rideId]);
  return usePositionsCopy(({ positions }) =>
    positions.find(position => position.rideId === rideId),
  );
};

/** Keeps the stored position current while the ride's screen is closed, for an offline SOS. */
export const useActiveRidePositionListener = (isSignedIn: boolean): void => {
  const rideId = useFollowedRides(({ rides }) => activeRideOf(rides, serverNow())?.id);
  useEffect(() => {
    if (isSignedIn && rideId) return watchPosition(rideId);
  }, [isSignedIn, rideId]);
};
