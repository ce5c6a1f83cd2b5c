import { findLikeliestTrip, type LikelyTrip } from '@kitna/core';
import { useSavedPlaces } from '../places';
import { useLastRide } from '../rides';
import { usePickup } from './pickup';
import { useUsualRideType } from './rideType';

export const useLikelyTrip = (): LikelyTrip | undefined => {
  const { stop, locating } = usePickup();
  const places = useSavedPlaces() ?? [];
  const lastTrip = useLastRide()?.trip;
  const rideType = useUsualRideType();
  // Offered before the GPS answers, it could turn into another trip under the rider's finger.
  return locating ? undefined : findLikeliestTrip({ pickup: stop, places, lastTrip, rideType });
};
