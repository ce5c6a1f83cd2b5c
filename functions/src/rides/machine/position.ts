import {
  awaitsNewDriver,
  headingBetween,
  isUnfinished,
  metresBetween,
  toIso,
  type Ride,
  type RidePosition,
} from '@kitna/core';
import type { ReportedPosition } from './events';
import { updateBooking, updateRide, type RideState } from './state';

export const hasVehicle = (ride: Ride): boolean =>
  isUnfinished(ride) && ride.status !== 'searching' && !awaitsNewDriver(ride);

/** Returns `lastPosition` itself if the vehicle has not moved. */
export const getNextPosition = (
  rideId: string,
  lastPosition: RidePosition | undefined,
  reportedPosition: ReportedPosition,
  now: number,
): RidePosition => {
  if (lastPosition && metresBetween(lastPosition, reportedPosition) === 0) return lastPosition;
  const derivedHeading = lastPosition ? headingBetween(lastPosition, reportedPosition) : 0;
  const { lat, lng, heading = derivedHeading } = reportedPosition;
  return { rideId, lat, lng, heading, at: toIso(now) };
};

export const applyPosition = (
  state: RideState,
  reportedPosition: ReportedPosition | undefined,
  now: number,
): RideState => {
  const { ride, booking } = state;
  if (!reportedPosition || !hasVehicle(ride)) return state;
  const position = getNextPosition(ride.id, booking.position, reportedPosition, now);
  return updateRide(updateBooking(state, { position }), { tracking: 'position' });
};
