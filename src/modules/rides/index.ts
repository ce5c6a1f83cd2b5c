export * from './endingWords';
export {
  isAssigned,
  leaveRide,
  useActiveRide,
  useFollowedRides,
  useRideToShow,
  useUnfinishedRides,
} from './followedRides';
export { useOutOfTouch } from './interruptions';
export * from './lastRide';
export * from './position';
export * from './rideCalls';
export * from './rideWords';
export * from './useCancellation';
export * from './useRide';
export { watchUnfinishedRides } from './watchRides';
