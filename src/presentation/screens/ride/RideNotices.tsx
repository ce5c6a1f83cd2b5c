import {
  awaitsNewDriver,
  formatClock,
  getStaleSince,
  getTrackingNotice,
  isCancelling,
  isClosable,
  isScheduled,
  type Ride,
  type RidePosition,
} from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePartnerLink } from '../../../modules/partners';
import { useIsDisconnected } from '../../../modules/tracking';
import { RemindersOffBanner } from '../../../shared/components/reminders/RemindersOffBanner';
import { Banner } from '../../../shared/components/ui';
import { openWebPage } from '../../../shared/navigation/openWebPage';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useCloseRideDialog } from './useCloseRideDialog';

interface RideNoticesProps {
  ride: Ride;
  position?: RidePosition;
  now: number;
}

/** Returns what Kitna is waiting to hear from the partner, if anything. */
const getDelayNotice = (ride: Ride, now: number): { icon: string; message: string } | undefined => {
  const { partnerName } = ride;
  if (isCancelling(ride)) {
    const message = `${partnerName} has not agreed yet, so a driver may still come.`;
    return { icon: 'hourglass-half', message };
  }
  const staleSince = getStaleSince(ride, now);
  if (staleSince) {
    // Without `silentSince`, it is the server that has stopped polling.
    const advice = ride.silentSince ? 'We’re still asking.' : 'This may be out of date.';
    return {
      icon: 'satellite-dish',
      message: `No news since ${formatClock(staleSince)}. ${advice}`,
    };
  }
  if (ride.isOutcomeUnknown) {
    const message = `We don’t know yet whether ${partnerName} took your booking. We’re asking them.`;
    return { icon: 'hourglass-half', message };
  }
  return isClosable(ride, now)
    ? { icon: 'satellite-dish', message: `${partnerName} has still not ended this ride.` }
    : undefined;
};

/** Why the screen may be behind: the phone has lost Kitna, or Kitna is waiting for the partner. */
const Staleness = ({ ride, position, now }: RideNoticesProps): ReactElement | null => {
  const { openDialog, dialog } = useCloseRideDialog(ride);
  if (useIsDisconnected()) {
    const latest = position && position.at > ride.updatedAt ? position.at : ride.updatedAt;
    return (
      <Banner
        icon="plug-circle-xmark"
        message={`Offline – last update at ${formatClock(ride.silentSince ?? latest)}`}
      />
    );
  }
  const notice = getDelayNotice(ride, now);
  if (!notice) return null;
  const closeAction = { label: 'Close ride', onPress: openDialog };
  return (
    <>
      <Banner {...notice} action={isClosable(ride, now) ? closeAction : undefined} />
      {dialog}
    </>
  );
};

const TrackingLimit = ({ ride }: { ride: Ride }): ReactElement | null => {
  const { trackingUrl } = ride;
  const message = getTrackingNotice(ride);
  if (!message) return null;
  const action = trackingUrl
    ? { label: 'Open page', onPress: () => openWebPage(trackingUrl) }
    : undefined;
  return <Banner icon="location-dot" accent="primary" message={message} action={action} />;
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
    <TrackingLimit ride={props.ride} />
    {isScheduled(props.ride, props.now) && <RemindersOffBanner />}
  </>
);
