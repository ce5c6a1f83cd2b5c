import { isCancelling, isNight, isScheduled, type Ride } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import { isAssigned } from '../rides';
import { shareText, textContacts } from './sendText';
import { formatArrivalText } from './texts';
import { useSafetyStore, type ShareChannel } from './useSafetyStore';

const { updateSharing } = useSafetyStore.getState();

const openChannel = (channel: ShareChannel, text: string): Promise<void> =>
  channel === 'contacts'
    ? textContacts(useSafetyStore.getState().contacts ?? [], text)
    : shareText(text);

/** Records the share first, because the OS can kill the app while the other app is in front. */
export const shareTrip = (rideId: string, channel: ShareChannel, text: string): Promise<void> => {
  updateSharing(rideId, { lastShare: { channel, at: getServerTime() } });
  return openChannel(channel, text);
};

export const closeShareOffer = (rideId: string): void =>
  updateSharing(rideId, { isShareOfferClosed: true });

export const closeArrivalOffer = (rideId: string): void =>
  updateSharing(rideId, { isArrivalOfferClosed: true });

export const shareArrival = async (ride: Ride, channel: ShareChannel): Promise<void> => {
  await openChannel(channel, formatArrivalText(ride));
  closeArrivalOffer(ride.id);
};

/** Returns true at night for an active ride with a driver, until the rider shares it or declines. */
export const useIsShareOfferDue = (ride: Ride, now: number): boolean =>
  useSafetyStore(({ contacts = [], sharingByRideId }) => {
    const { lastShare, isShareOfferClosed } = sharingByRideId[ride.id] ?? {};
    if (contacts.length === 0 || lastShare || isShareOfferClosed) return false;
    const hasDriver = isAssigned(ride) && ride.driver !== undefined;
    return hasDriver && !isScheduled(ride, now) && !isCancelling(ride) && isNight(now);
  });

/**
 * Returns the channel for "I've reached" if the ended `ride` was shared, and either that share
 * or the ride's end was at night. Returns undefined once the rider has answered the offer.
 */
export const useArrivalOfferChannel = (ride: Ride): ShareChannel | undefined =>
  useSafetyStore(({ contacts = [], sharingByRideId }) => {
    const { lastShare, isArrivalOfferClosed } = sharingByRideId[ride.id] ?? {};
    if (contacts.length === 0 || !lastShare || isArrivalOfferClosed) return undefined;
    const isNightRide = isNight(lastShare.at) || isNight(ride.endedAt ?? ride.updatedAt);
    return isNightRide ? lastShare.channel : undefined;
  });
