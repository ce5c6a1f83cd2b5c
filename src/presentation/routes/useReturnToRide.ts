import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRideToShow } from '../../modules/rides';
import type { RootNavigation } from './params';

/** For Home: opens the active ride after a restart, and any ending that the rider has missed. */
export const useReturnToRide = (): void => {
  const navigation = useNavigation<RootNavigation>();
  const rideId = useRideToShow();
  useFocusEffect(
    useCallback(() => {
      if (rideId) navigation.navigate('Ride', { rideId });
    }, [navigation, rideId]),
  );
};
