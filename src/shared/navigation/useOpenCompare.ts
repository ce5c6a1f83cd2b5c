import type { Trip } from '@kitna/core';
import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import { compareFares, type CompareOptions } from '../../modules/quotes';

/** Resets the stack to Menu and Compare, keeping their state, so that Back returns to Home. */
const resetToCompare = ({ routes }: NavigationState): CommonActions.Action =>
  CommonActions.reset({
    index: 1,
    routes: ['Menu', 'Compare'].map(name => routes.find(route => route.name === name) ?? { name }),
  } as Parameters<typeof CommonActions.reset>[0]);

/** Returns a callback that sends the quotes request and then navigates to Compare. */
export const useOpenCompare = (): ((trip: Trip, options?: CompareOptions) => void) => {
  const navigation = useNavigation();
  return useCallback(
    (trip, options) => {
      compareFares(trip, options);
      // A menu screen's own navigator is the drawer.
      (navigation.getParent() ?? navigation).dispatch(resetToCompare);
    },
    [navigation],
  );
};
