import {
  activeRideOf,
  findBookedRide,
  getLegs,
  isUnfinished,
  type CommuteLeg,
  type ResolvedCommute,
  type Ride,
} from '@kitna/core';
import { useMemo } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { useCommutesStatus, useResolvedCommutes } from '../commutes';
import { useSavedPlacesStatus } from '../places';
import { useKnownRides, useRidesStore } from '../rides';
import type { ReminderPayload } from './notificationContent';
import { useRemindersStore } from './useRemindersStore';

export type ReminderDestination =
  | { type: 'ride'; rideId: string }
  | { type: 'compare'; leg: CommuteLeg }
  | { type: 'deleted_commute' };

const findDestination = (
  payload: ReminderPayload,
  commutes: ResolvedCommute[],
  rides: Ride[],
): ReminderDestination => {
  if ('rideId' in payload) return { type: 'ride', rideId: payload.rideId };
  const activeRide = activeRideOf(rides, getServerTime());
  if (activeRide) return { type: 'ride', rideId: activeRide.id };

  const commute = commutes.find(({ createdAt }) => createdAt === payload.commuteCreatedAt);
  const leg = commute && getLegs(commute).find(({ isReturn }) => isReturn === payload.isReturn);
  if (!commute || !leg) return { type: 'deleted_commute' };

  const departure = { commute, leg, time: payload.departureTime };
  const bookedRide = findBookedRide(departure, rides.filter(isUnfinished));
  return bookedRide ? { type: 'ride', rideId: bookedRide.id } : { type: 'compare', leg };
};

/**
 * Returns where the tapped reminder leads. At launch it waits for the server's data, or for its
 * timeout, because another phone may have deleted the commute or booked a ride.
 */
export const useReminderDestination = (): ReminderDestination | undefined => {
  const payload = useRemindersStore(state => state.tappedPayload);
  const commutes = useResolvedCommutes();
  const rides = useKnownRides();
  const ridesStatus = useRidesStore(state => state.statuses.upcoming);
  const statuses = [useCommutesStatus(), useSavedPlacesStatus(), ridesStatus];
  const isLoading = useOnline() && statuses.includes('loading');
  return useMemo(
    () => (payload && !isLoading ? findDestination(payload, commutes, rides) : undefined),
    [payload, isLoading, commutes, rides],
  );
};
