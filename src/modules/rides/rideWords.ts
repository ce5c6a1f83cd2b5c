import {
  awaitsNewDriver,
  formatFare,
  formatPackage,
  formatRupees,
  isScheduled,
  stopTitle,
  type Ride,
  type Trip,
} from '@kitna/core';

/** A no-break space keeps each number on the same line as its unit. */
const formatMinutes = (total: number): string => {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours}\u00a0h`, minutes && `${minutes}\u00a0min`].filter(Boolean).join(' ');
};

/** Where an unfinished ride stands. An ETA that may be stale is left out. */
export const rideHeadline = (ride: Ride, now: number, outOfTouch: boolean): string => {
  if (isScheduled(ride, now)) return 'Scheduled';
  if (ride.status === 'searching') return 'Finding your driver';
  if (awaitsNewDriver(ride)) return 'Finding another driver';
  const eta = outOfTouch || ride.silentSince ? undefined : ride.etaMin;
  if (ride.status === 'on_trip') return eta ? `${formatMinutes(eta)} to go` : 'On your way';
  if (eta) return `Arriving in ${formatMinutes(eta)}`;
  return ride.status === 'arriving' ? 'Your driver is arriving' : 'Driver assigned';
};

export const destinationWords = ({ drop, rentalPackage }: Trip): string =>
  [rentalPackage && `Rental · ${formatPackage(rentalPackage)}`, drop && `To ${stopTitle(drop)}`]
    .filter(Boolean)
    .join(' · ');

/** The final fare beside what was booked. */
export const estimateWords = (ride: Ride): string => {
  const { fareFinal, fareMin, fareMax } = ride;
  if (fareFinal === undefined) return `The estimate was ${formatFare(ride)}`;
  const estimate = `the ${formatFare(ride)} estimate`;
  if (fareFinal > fareMax) return `${formatRupees(fareFinal - fareMax)} above ${estimate}`;
  if (fareFinal < fareMin) return `${formatRupees(fareMin - fareFinal)} below ${estimate}`;
  return fareMin === fareMax ? `Same as ${estimate}` : `Within ${estimate}`;
};
