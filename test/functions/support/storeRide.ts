import { toIso, withoutUndefined, type Ride } from '@kitna/core';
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

/** Stores a vehicle position between the sample ride's stops. */
export const storePosition = (userId: string, rideId = aRide().id) =>
  db
    .doc(`users/${userId}/ridePositions/${rideId}`)
    .set({ rideId, lat: 12.96, lng: 77.635, heading: 200, at: toIso(Date.now()) });
