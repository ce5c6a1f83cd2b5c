import type { RidePosition } from '@kitna/core';
import { useOnline } from '../../infrastructure/connectivity';
import { isDisconnected } from '../../infrastructure/liveQuery';
import { useRidesStore } from '../rides';
import { useTrackingStore } from './useTrackingStore';

/** Returns the vehicle's last known position, also offline and after a restart. */
export const useRidePosition = (rideId: string): RidePosition | undefined =>
  useTrackingStore(({ positions }) => positions.find(position => position.rideId === rideId));

/** Returns true while the unfinished rides or their positions may be out of date. */
export const useIsDisconnected = (): boolean => {
  const isOnline = useOnline();
  const areRidesDisconnected = useRidesStore(state => isDisconnected(state.statuses.upcoming));
  const isPositionDisconnected = useTrackingStore(state =>
    Object.values(state.statusByRideId).some(isDisconnected),
  );
  return !isOnline || areRidesDisconnected || isPositionDisconnected;
};
