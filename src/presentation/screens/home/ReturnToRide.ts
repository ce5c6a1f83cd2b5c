import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRideToShow } from '../../../modules/rides';
import type { RootNavigation } from '../../../shared/navigation/params';

/**
 * Opens the active ride after a restart, and any ending that the rider has missed. As a hook, it
 * would re-render all of Home before a new ride's screen.
 */
export const ReturnToRide = (): null => {
  const navigation = useNavigation<RootNavigation>();
  const rideId = useRideToShow();
  useFocusEffect(
    useCallback(() => {
      if (rideId) navigation.navigate('Ride', { rideId });
    }, [navigation, rideId]),
  );
  return null;
};
