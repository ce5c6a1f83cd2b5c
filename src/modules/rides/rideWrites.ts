import { isClosable } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import type { Write } from '../../infrastructure/writes';
import { closeRide, rateRide } from './ridesApi';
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
