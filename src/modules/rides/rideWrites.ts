import { isClosable, type Fare } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import type { Write } from '../../infrastructure/writes';
import { closeRide, keepRide, rateRide } from './ridesApi';
import { getStoredRide } from './useRidesStore';

export const createRatingWrite = (rideId: string, rating: number): Write => ({
  key: `rating/${rideId}`,
  subject: 'Your rating',
  verb: 'saved',
  send: () => rateRide(rideId, rating),
  isApplied: () => getStoredRide(rideId)?.rating === rating,
});

export const createCloseRideWrite = (rideId: string): Write => ({
  key: `close/${rideId}`,
  subject: 'Your ride',
  verb: 'closed',
  send: () => closeRide(rideId),
  isApplied: () => {
    const ride = getStoredRide(rideId);
    return ride?.endedAt !== undefined && !isClosable(ride, getServerTime());
  },
});

/** Withdraws a cancellation, extends the driver search, and accepts `acceptedFare` if given. */
export const createKeepRideWrite = (rideId: string, acceptedFare?: Fare): Write => ({
  key: `keep/${rideId}`,
  subject: 'Your choice to keep the ride',
  verb: 'saved',
  send: () => keepRide({ rideId, acceptedFare }),
  isApplied: () => {
    const { cancellation, noDriverFee, offeredFare } = getStoredRide(rideId) ?? {};
    return acceptedFare ? !offeredFare : !cancellation && noDriverFee === undefined;
  },
});
