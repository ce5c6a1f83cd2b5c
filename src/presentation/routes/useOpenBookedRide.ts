import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Once there is a ride, it replaces everything above Home, so that Back cannot book it again. */
export const useOpenBookedRide = (rideId: string | undefined): void => {
  const navigation = useNavigation();
  useEffect(() => {
    if (!rideId) return;
    navigation.dispatch(({ routes: [home] }) =>
      CommonActions.reset({
        index: 1,
        routes: [home, { name: 'Ride', params: { rideId } }],
      } as Parameters<typeof CommonActions.reset>[0]),
    );
  }, [navigation, rideId]);
};
