import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Booking } from '../../modules/booking';
import { chooseDeparture } from '../../modules/trip';
import { showToast } from '../components/ui';

/**
 * Once there is a ride, it replaces everything above Home, so that Back cannot book it again, and
 * Home's pickup time returns to now.
 */
export const useOpenBookedRide = ({ busy = false, rideId }: Booking): void => {
  const navigation = useNavigation();
  // Leaving would look like calling the booking off, while it went ahead unseen.
  usePreventRemove(busy && !rideId, () =>
    showToast('Your ride is being booked. You can cancel it in a moment.'),
  );
  useEffect(() => {
    if (!rideId) return;
    chooseDeparture(undefined);
    navigation.dispatch(({ routes: [home] }) =>
      CommonActions.reset({
        index: 1,
        routes: [home, { name: 'Ride', params: { rideId } }],
      } as Parameters<typeof CommonActions.reset>[0]),
    );
  }, [navigation, rideId]);
};
