import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import {
  closeArrivalOffer,
  formatRecipients,
  shareArrival,
  useArrivalOfferChannel,
  useContacts,
} from '../../../modules/safety';
import { showShareFailure } from '../sharing/showShareFailure';
import { Banner } from '../ui';

/** Offers to send "I've reached" through the channel that the ride was last shared on. */
export const ArrivalOffer = ({ ride }: { ride: Ride }): ReactElement | null => {
  const contacts = useContacts() ?? [];
  const channel = useArrivalOfferChannel(ride);
  if (!channel) return null;
  const recipients =
    channel === 'contacts' ? formatRecipients(contacts) : 'whoever followed this trip';
  return (
    <Banner
      icon="moon"
      accent="primary"
      message={`Send “I’ve reached” to ${recipients}?`}
      action={{
        label: 'Send',
        onPress: () => void shareArrival(ride, channel).catch(showShareFailure),
      }}
      onDismiss={() => closeArrivalOffer(ride.id)}
    />
  );
};
