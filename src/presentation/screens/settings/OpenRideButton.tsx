import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnfinishedRides } from '../../../modules/rides';
import { Button } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';

interface OpenRideButtonProps {
  /** Without it, any partner's ride. */
  partnerId?: string;
  onLeave: () => void;
}

/** Leads to the unfinished ride that stands in the way, or to the list if it is yet to be heard of. */
export const OpenRideButton = ({ partnerId, onLeave }: OpenRideButtonProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const ride = useUnfinishedRides().find(each => !partnerId || each.partnerId === partnerId);
  const open = (): void => {
    onLeave();
    if (ride) navigation.navigate('Ride', { rideId: ride.id });
    else navigation.navigate('Menu', { screen: 'History' });
  };
  return <Button label="Go to my ride" onPress={open} />;
};
