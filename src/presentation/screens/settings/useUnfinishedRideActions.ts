import { useNavigation } from '@react-navigation/native';
import { useUnfinishedRides } from '../../../modules/rides';
import type { ConfirmOptions } from '../../../shared/components/writes/ConfirmDialog';
import type { RootNavigation } from '../../../shared/navigation/params';

/**
 * Returns the dialog action for a `ride_unfinished` refusal. It opens the ride with `partnerId`, or
 * with any partner if that is omitted, or History if the ride has not loaded.
 */
export const useUnfinishedRideActions = (partnerId?: string): ConfirmOptions['refusalActions'] => {
  const navigation = useNavigation<RootNavigation>();
  const blockingRide = useUnfinishedRides().find(
    ride => !partnerId || ride.partnerId === partnerId,
  );
  const openRide = (): void => {
    if (blockingRide) navigation.navigate('Ride', { rideId: blockingRide.id });
    else navigation.navigate('Menu', { screen: 'History' });
  };
  return { ride_unfinished: { label: 'Go to my ride', onPress: openRide } };
};
