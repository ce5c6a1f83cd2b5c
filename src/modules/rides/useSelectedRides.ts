import { resolveTripLabels, type Ride } from '@kitna/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSavedPlaces } from '../places';
import type { RideCache } from './types';
import { useRidesStore } from './useRidesStore';

/** Selects rides, and removes each stop label whose saved place has since moved or been deleted. */
export const useSelectedRides = (selector: (cache: RideCache) => Ride[]): Ride[] => {
  const rides = useRidesStore(useShallow(selector));
  const places = useSavedPlaces();
  return useMemo(
    () =>
      rides.map(ride => {
        const trip = resolveTripLabels(ride.trip, places ?? []);
        return trip === ride.trip ? ride : { ...ride, trip };
      }),
    [rides, places],
  );
};
