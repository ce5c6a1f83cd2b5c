import {
  awaitsNewDriver,
  formatClock,
  isClosable,
  type Ride,
  type RidePosition,
} from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePartnerLink } from '../../../modules/partners';
import { createCloseRideWrite } from '../../../modules/rides';
import { useIsDisconnected } from '../../../modules/tracking';
import { Banner } from '../../../shared/components/ui';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';
import type { RootNavigation } from '../../../shared/navigation/params';

interface RideNoticesProps {
  ride: Ride;
  position?: RidePosition;
  now: number;
}

/** Why the screen may be behind: the phone has lost Kitna, or Kitna has lost the partner. */
const Staleness = ({ ride, position, now }: RideNoticesProps): ReactElement | null => {
  const { openDialog, dialog } = useConfirmDialog({
    icon: 'flag-checkered',
    accent: 'warning',
    title: 'Close this ride?',
    message: `Do this only once you are out of the vehicle: tracking and SOS end here. Settle the fare with ${ride.partnerName}.`,
    confirmLabel: 'Close ride',
    cancelLabel: 'I’m still riding',
    write: createCloseRideWrite(ride.id),
  });
  if (useIsDisconnected()) {
    const latest = position && position.at > ride.updatedAt ? position.at : ride.updatedAt;
    return (
      <Banner
        icon="plug-circle-xmark"
        message={`Offline – last update at ${formatClock(ride.silentSince ?? latest)}`}
      />
    );
  }
  const canClose = isClosable(ride, now);
  if (!ride.silentSince && !canClose) return null;
  const message = ride.silentSince
    ? `No news since ${formatClock(ride.silentSince)}. We’re still asking.`
    : `${ride.partnerName} has still not ended this ride.`;
  const close = { label: 'Close ride', onPress: openDialog };
  return (
    <>
      <Banner icon="satellite-dish" message={message} action={canClose ? close : undefined} />
      {dialog}
    </>
  );
};

const DriverChange = ({ ride }: { ride: Ride }): ReactElement | null => {
  if (!ride.driverChanged || ride.status === 'on_trip') return null;
  const message = awaitsNewDriver(ride)
    ? `Your driver dropped out. ${ride.partnerName} is looking for another.`
    : 'You have a new driver. Check the plate and OTP.';
  return <Banner icon="arrows-rotate" message={message} />;
};

const ExpiredLink = ({ ride: { partnerId, partnerName } }: { ride: Ride }): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>();
  const link = usePartnerLink(partnerId);
  if (link?.status !== 'expired') return null;
  const relink = (): void => navigation.navigate('LinkPartner', { partnerId, partnerName });
  return (
    <Banner
      icon="link-slash"
      message={`Your link with ${partnerName} has expired, so we cannot follow this ride.`}
      action={{ label: 'Link again', onPress: relink }}
    />
  );
};

export const RideNotices = (props: RideNoticesProps): ReactElement => (
  <>
    <Staleness {...props} />
    <ExpiredLink ride={props.ride} />
    <DriverChange ride={props.ride} />
  </>
);
