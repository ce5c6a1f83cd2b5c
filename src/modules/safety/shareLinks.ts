import { SECOND_MS } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';
import { useOnline } from '../../infrastructure/connectivity';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { isAssigned, useFollowedRides } from '../rides';

const LINK_TIMEOUT_MS = 8 * SECOND_MS;
const RETRY_MS = 10 * SECOND_MS;

const useLinksCopy = createRiderCopy<{ byRide: Record<string, string | undefined> }>('shareLinks', {
  byRide: {},
});

const requests = new Map<string, Promise<void>>();

const linkOf = (rideId: string): string | undefined => useLinksCopy.getState().byRide[rideId];

export const useShareLink = (rideId: string): string | undefined =>
  useLinksCopy(copy => copy.byRide[rideId]);

/** Only followed rides keep a link, which drops old ones and any that arrives after a sign-out. */
const keepLink = (rideId: string, url: string): void => {
  const { rides } = useFollowedRides.getState();
  const links = rides.map(({ id }) => [id, id === rideId ? url : linkOf(id)]);
  useLinksCopy.setState({ byRide: Object.fromEntries(links) });
};

const requestLink = (rideId: string): Promise<void> => {
  const request = callFunction('createShareLink', { rideId }, LINK_TIMEOUT_MS)
    .then(({ url }) => keepLink(rideId, url))
    .catch(() => undefined)
    .finally(() => requests.delete(rideId));
  requests.set(rideId, request);
  return request;
};

/** The phone's copy, else the server's. Undefined when neither can be had. */
export const obtainShareLink = async (rideId: string): Promise<string | undefined> => {
  if (!linkOf(rideId)) await (requests.get(rideId) ?? requestLink(rideId));
  return linkOf(rideId);
};

const obtainMissingLinks = (): void => {
  for (const ride of useFollowedRides.getState().rides)
    if (isAssigned(ride)) void obtainShareLink(ride.id);
};

/** Has each ride's link on the phone from the moment it has a driver, so that SOS works offline. */
export const watchShareLinks = (): (() => void) => {
  const retry = setInterval(obtainMissingLinks, RETRY_MS);
  const stops = [
    useFollowedRides.subscribe(obtainMissingLinks),
    useOnline.subscribe(obtainMissingLinks),
    () => clearInterval(retry),
  ];
  return () => stops.forEach(stop => stop());
};
