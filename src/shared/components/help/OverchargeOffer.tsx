import { MINUTE_MS, isInComplaintWindow, isOvercharged, type Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServerTime } from '../../../infrastructure/clock';
import { useRideComplaints, useTakesComplaints } from '../../../modules/complaints';
import type { RootNavigation } from '../../navigation/params';
import { Banner } from '../ui';

/** A component of its own, so that only an overcharged ride calls `getHelpOptions`. */
const OverchargeBanner = ({ ride }: { ride: Ride }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const { takesComplaints } = useTakesComplaints(ride.partnerId);
  const hasComplained = useRideComplaints(ride.id).some(
    ({ category }) => category === 'overcharged',
  );
  const openHelp = (): void => navigation.navigate('Help', { rideId: ride.id });
  const openForm = (): void =>
    navigation.navigate('Complaint', { rideId: ride.id, category: 'overcharged' });

  if (hasComplained) {
    return (
      <Banner
        icon="flag"
        message="You have complained about this fare."
        action={{ label: 'View', onPress: openHelp }}
      />
    );
  }
  return (
    <Banner
      icon="triangle-exclamation"
      message="This fare is over 10% above the estimate."
      action={
        takesComplaints
          ? { label: 'Complain', onPress: openForm }
          : { label: 'Ask why', onPress: openHelp }
      }
    />
  );
};

/** Offers a complaint about the fare, or Help if the partner is not known to take complaints. */
export const OverchargeOffer = ({ ride }: { ride: Ride }): ReactElement | null => {
  const now = useServerTime(MINUTE_MS);
  return isOvercharged(ride) && isInComplaintWindow(ride, now) ? (
    <OverchargeBanner ride={ride} />
  ) : null;
};
