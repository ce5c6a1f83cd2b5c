import {
  formatFare,
  formatPackage,
  formatRupees,
  stopTitle,
  type Ride,
  type Trip,
} from '@kitna/core';
import { isConfirmed } from './ridePredicates';

export const formatDestination = ({ drop, rentalPackage }: Trip): string =>
  [rentalPackage && `Rental · ${formatPackage(rentalPackage)}`, drop && `To ${stopTitle(drop)}`]
    .filter(Boolean)
    .join(' · ');

/** Compares the final fare with the booked estimate. */
export const formatEstimateComparison = (ride: Ride): string => {
  const { fareFinal, fareMin, fareMax } = ride;
  if (fareFinal === undefined) return `The estimate was ${formatFare(ride)}`;
  const estimate = `the ${formatFare(ride)} estimate`;
  if (fareFinal > fareMax) return `${formatRupees(fareFinal - fareMax)} above ${estimate}`;
  if (fareFinal < fareMin) return `${formatRupees(fareMin - fareFinal)} below ${estimate}`;
  return fareMin === fareMax ? `Same as ${estimate}` : `Within ${estimate}`;
};

/** Describes the cost of a ride that was not completed. An unstated fee is never shown as zero. */
export const formatCharge = (ride: Ride): string | undefined => {
  const { fareFinal, cancelFee, cancelledBy, partnerName, driver } = ride;
  if (fareFinal !== undefined) return `Final fare: ${formatRupees(fareFinal)}`;
  if (cancelFee) return `Cancellation fee: ${formatRupees(cancelFee)}`;
  if (!cancelledBy) return undefined;
  if (cancelFee === 0) return 'No cancellation fee';
  return cancelledBy === 'rider' || driver
    ? `${partnerName} has not said whether there is a fee`
    : undefined;
};

export const formatScheduleStatus = (ride: Ride): string => {
  if (!isConfirmed(ride)) return 'Not confirmed yet';
  return ride.driver ? 'Confirmed, driver assigned' : 'Confirmed, no driver yet';
};
