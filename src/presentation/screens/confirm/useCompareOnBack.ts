import type { Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { refreshFares } from '../../../modules/quotes';

/** A back button dispatches GO_BACK, and the swipe gesture POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Compares `adjustedTrip` when the rider goes back to Compare, so that its quotes use those stops. */
export const useCompareOnBack = (adjustedTrip: Trip | undefined): void => {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        if (!adjustedTrip || !BACK_ACTION_TYPES.includes(action.type)) return;
        // A ride's ending also opens Confirm, and keeps the ride's own stops.
        const previousRoute = navigation.getState()?.routes.at(-2);
        if (previousRoute?.name === 'Compare') refreshFares(adjustedTrip);
      }),
    [navigation, adjustedTrip],
  );
};
