import type { Trip } from '@kitna/core';
import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import { compareFares } from '../../modules/quotes';

/** Home stays as it is, with Compare directly above it, so Back never returns to a spent screen. */
const compareOverHome = ({ routes }: NavigationState): CommonActions.Action =>
  CommonActions.reset({
    index: 1,
    routes: ['Menu', 'Compare'].map(name => routes.find(route => route.name === name) ?? { name }),
  } as Parameters<typeof CommonActions.reset>[0]);

/** The one way to Compare. The request leaves before the transition starts. */
export const useOpenCompare = (): ((trip: Trip) => void) => {
  const navigation = useNavigation();
  return useCallback(
    trip => {
      compareFares(trip);
      // A menu screen's own navigator is the drawer.
      (navigation.getParent() ?? navigation).dispatch(compareOverHome);
    },
    [navigation],
  );
};
