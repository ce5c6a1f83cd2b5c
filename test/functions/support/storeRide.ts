import { withoutUndefined, type Ride } from '@kitna/core';
import { db } from '../../support/admin';
import { aRide } from './samples';

/** A ride that no partner holds, so it stays as it is written. */
export const storeRide = async (
  userId: string,
  fields: Partial<Ride> = {},
): Promise<{ rideId: string }> => {
  const ride = withoutUndefined(aRide({ ...fields, userId }));
  await db.doc(`users/${userId}/rides/${ride.id}`).set(ride);
  return { rideId: ride.id };
};
