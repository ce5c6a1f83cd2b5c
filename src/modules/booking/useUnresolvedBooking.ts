import type { Ride } from '@kitna/core';
import { useEffect, useState } from 'react';
import { useKnownRides, useRidesStore } from '../rides';
import { isRideCreatedSince, useLatestRideAfterTimeout } from './bookingAttempt';
import { useBookingStore } from './useBookingStore';

const { setUnresolvedAttempt } = useBookingStore.getState();

/**
 * Follows a booking whose outcome was unknown when its screen or the app closed. Returns undefined
 * if there is none, or once its ride has arrived.
 */
export const useUnresolvedBooking = (): 'outcome_unknown' | 'not_booked' | undefined => {
  const attempt = useBookingStore(state => state.unresolvedAttempt);
  const [hasFailed, setHasFailed] = useState(false);
  const isNewRide = (ride: Ride): boolean => isRideCreatedSince(ride, attempt);
  const newRideId = useKnownRides().find(isNewRide)?.id;

  useEffect(() => {
    if (!newRideId) return;
    // Home opens a followed ride even if it has already ended.
    useRidesStore.getState().followRides([newRideId]);
    setUnresolvedAttempt(undefined);
  }, [newRideId]);
  useLatestRideAfterTimeout(attempt, latestRides => {
    setHasFailed(!latestRides.some(isNewRide));
    setUnresolvedAttempt(undefined);
  });

  if (attempt && !newRideId) return 'outcome_unknown';
  return hasFailed ? 'not_booked' : undefined;
};
