export * from './departure';
export * from './formatMismatch';
export * from './rideType';
export { useFreshPickup, usePickup, useReturnToGps, useRiderArea } from './pickup';
export * from './useLikelyTrip';
export * from './useNearbyVehicles';
export * from './useScheduleDraft';
export * from './useStopsDraft';
export { chooseDeparture, chooseRideType, resetTripTerms } from './useTripStore';
