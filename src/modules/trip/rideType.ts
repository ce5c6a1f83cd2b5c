import type { City, RideType } from '@kitna/core';
import { useTripStore } from './useTripStore';

export const isOffered = (rideType: RideType, city: City | undefined): boolean =>
  rideType !== 'bus' || city?.busEnabled === true;

export const useUsualRideType = (): RideType => useTripStore(state => state.usualRideType);

/** Returns the selected ride type if `city` offers it, or else the usual one. */
export const useRideType = (city: City | undefined): RideType =>
  useTripStore(({ selectedRideType, usualRideType }) =>
    selectedRideType && isOffered(selectedRideType, city) ? selectedRideType : usualRideType,
  );
