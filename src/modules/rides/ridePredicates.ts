import { isUnfinished, type Ride } from '@kitna/core';

/** Returns true if the ride is unfinished and has had a driver assigned. */
export const isAssigned = (ride: Ride): boolean =>
  isUnfinished(ride) && ride.status !== 'searching';

export const wasEndedByRider = ({ cancelledBy, endReason }: Ride): boolean =>
  cancelledBy === 'rider' || endReason === 'closed_by_rider';
