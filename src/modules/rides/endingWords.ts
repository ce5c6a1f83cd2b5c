import { formatRupees, type Ride } from '@kitna/core';

export { getEndingText as endingWords } from '@kitna/core';

export const endedByRider = ({ cancelledBy, endReason }: Ride): boolean =>
  cancelledBy === 'rider' || endReason === 'closed_by_rider';

/** What such a ride has cost. A fee that the partner has not named is never called nothing. */
export const chargeWords = (ride: Ride): string | undefined => {
  const { fareFinal, cancelFee, cancelledBy, partnerName, driver } = ride;
  if (fareFinal !== undefined) return `Final fare: ${formatRupees(fareFinal)}`;
  if (cancelFee) return `Cancellation fee: ${formatRupees(cancelFee)}`;
  if (!cancelledBy) return undefined;
  if (cancelFee === 0) return 'No cancellation fee';
  return cancelledBy === 'rider' || driver
    ? `${partnerName} has not said whether there is a fee`
    : undefined;
};
