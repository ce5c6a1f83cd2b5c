export * from './hooks';
export * from './ridePredicates';
export * from './rideText';
export * from './rideWrites';
export type { RideListName } from './types';
export * from './useCancellation';
export * from './useRideLists';
export * from './useRidesStore';
export { watchRides } from './watchRides';
