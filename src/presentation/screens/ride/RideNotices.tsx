import {
  awaitsNewDriver,
  formatClock,
  isClosable,
  type Ride,
  type RidePosition,
} from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useOutOfTouch } from '../../../modules/rides';
import { Banner } from '../../../shared/components';
import { ClosePopup } from './ClosePopup';

interface RideNoticesProps {
  ride: Ride;
  position?: RidePosition;
  now: number;
}

/** Why the screen may be behind: the phone has lost Kitna, or Kitna has lost the partner. */
const Staleness = ({ ride, position, now }: RideNoticesProps): ReactElement | null => {
  const [closing, setClosing] = useState(false);
  if (useOutOfTouch()) {
    const latest = position && position.at > ride.updatedAt ? position.at : ride.updatedAt;
    return (
      <Banner
        icon="plug-circle-xmark"
        message={`Offline – last update at ${formatClock(ride.silentSince ?? latest)}`}
      />
    );
  }
  if (!ride.silentSince) return null;
  const close = { label: 'Close ride', onPress: () => setClosing(true) };
  return (
    <>
      <Banner
        icon="satellite-dish"
        message={`No news since ${formatClock(ride.silentSince)}. We keep asking ${ride.partnerName}.`}
        action={isClosable(ride, now) ? close : undefined}
      />
      {closing && <ClosePopup ride={ride} onKeep={() => setClosing(false)} />}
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

export const RideNotices = (props: RideNoticesProps): ReactElement => (
  <>
    <Staleness {...props} />
    <DriverChange ride={props.ride} />
  </>
);
