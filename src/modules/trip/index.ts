export * from './rideType';
export { useFreshPickup, usePickup, useReturnToGps, useRiderArea, type Pickup } from './pickup';
export * from './useLikelyTrip';
export * from './useNearbyVehicles';
export * from './useStopsDraft';
export { chooseRideType } from './useTripStore';
