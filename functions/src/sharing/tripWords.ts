import {
  awaitsNewDriver,
  formatClock,
  formatDayAndClock,
  isScheduled,
  startOf,
  type Ride,
  type RideStatus,
} from '@kitna/core';

const HEADLINES: Record<RideStatus, string> = {
  searching: 'Finding a driver',
  assigned: 'Driver on the way',
  arriving: 'Driver arriving',
  on_trip: 'On the trip',
  completed: 'Trip completed',
  cancelled: 'Ride cancelled',
  no_driver: 'No driver found',
  failed: 'Ride did not go ahead',
};

const headlineOf = (ride: Ride, now: number): string => {
  if (isScheduled(ride, now)) return 'Ride scheduled';
  // The rider may still be in the vehicle, so a watcher must not be told that nothing happened.
  if (ride.status === 'failed' && ride.startedAt) return 'Tracking has stopped';
  if (awaitsNewDriver(ride)) return 'Finding a new driver';
  return HEADLINES[ride.status];
};

const timingOf = (ride: Ride, now: number): string | undefined => {
  if (ride.endedAt) return `At ${formatClock(ride.endedAt)} IST`;
  if (isScheduled(ride, now)) return `${formatDayAndClock(startOf(ride), now)} IST`;
  if (ride.etaMin === undefined || !ride.driver || ride.silentSince) return undefined;
  const minutes = ride.etaMin === 0 ? 'Under a minute' : `About ${ride.etaMin} min`;
  return `${minutes} to the ${ride.status === 'on_trip' ? 'drop' : 'pickup'}`;
};

/** A ride's state as told to someone who is watching it. */
export const tripWords = (ride: Ride, now: number): { headline: string; detail: string } => ({
  headline: headlineOf(ride, now),
  detail: [timingOf(ride, now), ride.partnerName].filter(Boolean).join(' · '),
});
