import {
  findTripMismatch,
  scheduleProblem,
  stopsProblem,
  withoutPastSchedule,
  type Trip,
} from '@kitna/core';
import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import { compareFares, type CompareOptions } from '../../modules/quotes';
import type { RootNavigation } from './params';

/** Resets the stack to Menu and Compare, keeping their state, so that Back returns to Home. */
const resetToCompare = ({ routes }: NavigationState): CommonActions.Action =>
  CommonActions.reset({
    index: 1,
    routes: ['Menu', 'Compare'].map(name => routes.find(route => route.name === name) ?? { name }),
  } as Parameters<typeof CommonActions.reset>[0]);

/** Undefined if the terms are complete, or if Compare first has to explain another problem. */
const findTermsScreen = (trip: Trip): 'RentalPackage' | 'Schedule' | undefined => {
  if (stopsProblem(trip) || findTripMismatch(trip)) return undefined;
  if (trip.rideType === 'rental' && !trip.rentalPackage) return 'RentalPackage';
  if (trip.rideType === 'outstation' && scheduleProblem(trip, getServerTime())) return 'Schedule';
  return undefined;
};

/**
 * Returns a callback that sends the quotes request and then navigates to Compare. It first asks for
 * the terms that a rental or an outstation trip lacks.
 */
export const useOpenCompare = (): ((trip: Trip, options?: CompareOptions) => void) => {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    (requestedTrip, options) => {
      const trip = withoutPastSchedule(requestedTrip, getServerTime());
      const termsScreen = findTermsScreen(trip);
      if (termsScreen) return navigation.navigate(termsScreen, { trip, options });
      compareFares(trip, options);
      // A menu screen's own navigator is the drawer.
      (navigation.getParent() ?? navigation).dispatch(resetToCompare);
    },
    [navigation],
  );
};
