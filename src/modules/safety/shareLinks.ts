import { SECOND_MS, mayBeInVehicle } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import { getFollowedRides, isAssigned, useRidesStore } from '../rides';
import { createShareLink } from './safetyApi';
import { useSafetyStore } from './useSafetyStore';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

const requestByRideId = new Map<string, Promise<void>>();

const getStoredLink = (rideId: string): string | undefined =>
  useSafetyStore.getState().shareUrlByRideId[rideId];

const requestLink = (rideId: string): Promise<void> => {
  const request = createShareLink(rideId)
    .then(url => useSafetyStore.getState().setShareUrl(rideId, url))
    .catch(() => undefined)
    .finally(() => requestByRideId.delete(rideId));
  requestByRideId.set(rideId, request);
  return request;
};

/** Returns the stored link, or else requests it. Returns undefined if that request fails. */
export const obtainShareLink = async (rideId: string): Promise<string | undefined> => {
  if (!getStoredLink(rideId)) await (requestByRideId.get(rideId) ?? requestLink(rideId));
  return getStoredLink(rideId);
};

const obtainMissingLinks = (): void => {
  for (const ride of getFollowedRides()) {
    if (isAssigned(ride) || mayBeInVehicle(ride, getServerTime())) void obtainShareLink(ride.id);
  }
};

/** Stores each ride's link as soon as it has a driver, so that SOS works offline. */
export const watchShareLinks = (): Unsubscribe => {
  const retryTimer = setInterval(obtainMissingLinks, RETRY_INTERVAL_MS);
  obtainMissingLinks();
  return combineUnsubscribes([
    useRidesStore.subscribe(({ ridesById }, previous) => {
      if (ridesById !== previous.ridesById) obtainMissingLinks();
    }),
    useOnline.subscribe(obtainMissingLinks),
    () => clearInterval(retryTimer),
  ]);
};
