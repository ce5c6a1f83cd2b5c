import type { Ride, RidePosition } from '@kitna/core';
import type { ReactElement } from 'react';
import {
  closeShareOffer,
  formatRecipients,
  formatTripText,
  shareTrip,
  useContacts,
  useIsShareOfferDue,
} from '../../../modules/safety';
import { showShareFailure } from '../sharing/showShareFailure';
import { Banner } from '../ui';
import { useShareLinkRequest } from './useShareLinkRequest';

interface NightShareOfferProps {
  ride: Ride;
  position?: RidePosition;
  /** The server's time. */
  now: number;
}

/** A banner and not a popup, so that it never covers SOS, the plate or the OTP. */
export const NightShareOffer = ({
  ride,
  position,
  now,
}: NightShareOfferProps): ReactElement | null => {
  const contacts = useContacts() ?? [];
  const isDue = useIsShareOfferDue(ride, now);
  const { requestLink, isRequesting } = useShareLinkRequest(ride.id, link => {
    const text = formatTripText({ ride, link, vehiclePosition: position });
    shareTrip(ride.id, 'contacts', text).catch(showShareFailure);
  });
  if (!isDue) return null;
  if (isRequesting)
    return <Banner icon="moon" accent="primary" message="Getting your trip’s link…" />;
  return (
    <Banner
      icon="moon"
      accent="primary"
      message={`Riding at night? Let ${formatRecipients(contacts)} follow this trip.`}
      action={{ label: 'Share', onPress: requestLink }}
      onDismiss={() => closeShareOffer(ride.id)}
    />
  );
};
