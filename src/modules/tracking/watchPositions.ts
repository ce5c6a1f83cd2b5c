import {
  combineUnsubscribes,
  createSubscriptionSet,
  type Unsubscribe,
} from '../../infrastructure/subscriptions';
import { getFollowedRides, isAssigned, useRidesStore } from '../rides';
import { subscribeToPosition } from './trackingApi';
import { useTrackingStore } from './useTrackingStore';

const { setPosition, setStatus } = useTrackingStore.getState();

const watchPosition = (rideId: string): Unsubscribe =>
  combineUnsubscribes([
    subscribeToPosition(rideId, {
      onResult: ({ status, data: position }) => {
        if (status === 'live') setPosition(rideId, position);
        setStatus(rideId, status);
      },
    }),
    () => setStatus(rideId, undefined),
  ]);

/** Subscribes to each assigned ride's position, also while its screen is closed, for an offline SOS. */
export const watchRidePositions = (): Unsubscribe => {
  const setRideIds = createSubscriptionSet(watchPosition);
  const updateRideIds = (): void =>
    setRideIds(
      getFollowedRides()
        .filter(isAssigned)
        .map(ride => ride.id),
    );

  updateRideIds();
  return combineUnsubscribes([useRidesStore.subscribe(updateRideIds), () => setRideIds([])]);
};
