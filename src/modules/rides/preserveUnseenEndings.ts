import { isUnfinished, startOf, type Ride } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import { getIds } from './rideCache';
import { wasEndedByRider } from './ridePredicates';
import { getFollowedRides, useRidesStore } from './useRidesStore';

const isStillExpected = (ride: Ride): boolean =>
  !isUnfinished(ride) && !wasEndedByRider(ride) && startOf(ride) > getServerTime();

/**
 * Runs `navigate`, which may close a ride's screen before the rider has read it. The ending of a
 * scheduled ride that the rider still expects stays unseen, so Home opens it again.
 */
export const preserveUnseenEndings = (navigate: () => void): void => {
  const rideIds = getIds(getFollowedRides().filter(isStillExpected));
  navigate();
  useRidesStore.getState().followRides(rideIds);
};
