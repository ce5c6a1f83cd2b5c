import { isUnfinished, type Ride } from '@kitna/core';

/** Returns true if the ride is unfinished and has had a driver assigned. */
export const isAssigned = (ride: Ride): boolean =>
  isUnfinished(ride) && ride.status !== 'searching';

export const wasEndedByRider = ({ cancelledBy, endReason }: Ride): boolean =>
  cancelledBy === 'rider' || endReason === 'closed_by_rider';

/** Returns true if the partner holds the booking. A driver can be reported before the confirmation. */
export const isConfirmed = (ride: Ride): boolean =>
  ride.confirmedAt !== undefined || isAssigned(ride);
