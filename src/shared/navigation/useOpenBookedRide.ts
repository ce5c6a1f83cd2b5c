import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Booking } from '../../modules/booking';
import { resetTripTerms } from '../../modules/trip';
import { showToast } from '../components/ui';

/**
 * Once there is a ride, it replaces everything above Home, so that Back cannot book it again, and
 * Home returns to the usual ride type and to now.
 */
export const useOpenBookedRide = ({ busy = false, rideId }: Booking): void => {
  const navigation = useNavigation();
  // Leaving would look like calling the booking off, while it went ahead unseen.
  usePreventRemove(busy && !rideId, () =>
    showToast('Your ride is being booked. You can cancel it in a moment.'),
  );
  useEffect(() => {
    if (!rideId) return;
    resetTripTerms();
    navigation.dispatch(({ routes: [menu] }) =>
      CommonActions.reset({
        index: 1,
        // The booking may have started on another menu screen, which has no banner for the ride.
        routes: [
          { ...menu, params: { screen: 'Home' } },
          { name: 'Ride', params: { rideId } },
        ],
      } as Parameters<typeof CommonActions.reset>[0]),
    );
  }, [navigation, rideId]);
};
