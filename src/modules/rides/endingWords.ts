import { formatRupees, type EndReason, type Ride } from '@kitna/core';

export interface EndingWords {
  title: string;
  message: string;
}

type Cause = EndReason | 'no_driver' | 'failed' | 'rider' | 'partner';

const causeOf = ({ endReason, status, cancelledBy }: Ride): Cause => {
  if (endReason) return endReason;
  if (status === 'cancelled') return cancelledBy ?? 'partner';
  return status === 'no_driver' ? status : 'failed';
};

const wordsAbout = (partner: string): Record<Cause, [title: string, message: string]> => ({
  rider: ['Ride cancelled', `You cancelled your ride with ${partner}.`],
  partner: [`${partner} cancelled`, 'Sorry, your ride is off. Other partners may have a driver.'],
  no_driver: ['No driver found', `${partner} has no driver free for this trip right now.`],
  driver_dropped: ['Your driver dropped out', `${partner} could not find you another one.`],
  failed: ['This ride fell through', `${partner} could not carry out your booking.`],
  partner_refused: ['Not booked', `${partner} could not take this booking.`],
  price_changed: ['The fare has gone up', `${partner} asked for more, so nothing was booked.`],
  link_expired: ['Not booked', `Your link with ${partner} has expired.`],
  partner_silent: [
    `No news from ${partner}`,
    'They stopped answering, so we have ended this ride in Kitna.',
  ],
  closed_by_rider: ['Ride closed', `You closed this ride because ${partner} had not ended it.`],
});

/** Why a ride ended without being completed. */
export const endingWords = (ride: Ride): EndingWords => {
  const [title, message] = wordsAbout(ride.partnerName)[causeOf(ride)];
  return { title, message };
};

export const endedByRider = (ride: Ride): boolean =>
  ['rider', 'closed_by_rider'].includes(causeOf(ride));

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
