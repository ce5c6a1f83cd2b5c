import {
  formatClock,
  formatDay,
  formatFare,
  formatPackage,
  formatRupees,
  isUnfinished,
  startOf,
  stopTitle,
  withStopsSwapped,
  type Ride,
  type Trip,
} from '@kitna/core';
import { endingWords, rideHeadline } from '../rides';

/** When the ride began or will begin; for one that never did, when it was called off. */
export const listedTimeOf = (ride: Ride): number => {
  const time = ride.startedAt ?? (ride.status === 'completed' ? undefined : ride.endedAt);
  return time ? Date.parse(time) : startOf(ride);
};

export interface DayBand {
  /** The day, in words. */
  key: string;
  data: Ride[];
}

export const dayBands = (rides: readonly Ride[], now: number): DayBand[] => {
  const byDay = new Map<string, Ride[]>();
  for (const ride of rides) {
    const day = formatDay(listedTimeOf(ride), now);
    byDay.set(day, [...(byDay.get(day) ?? []), ride]);
  }
  return [...byDay].map(([key, data]) => ({ key, data }));
};

const termsOf = ({ rentalPackage, scheduledAt, returnAt }: Trip): string | undefined => {
  if (rentalPackage) return formatPackage(rentalPackage);
  return scheduledAt && (returnAt ? 'Round trip' : 'One way');
};

/** An estimate shows only until the ride ends. */
const amountOf = (ride: Ride): string | undefined => {
  if (isUnfinished(ride)) return formatFare(ride);
  if (ride.fareFinal !== undefined) return formatRupees(ride.fareFinal);
  return ride.cancelFee ? `${formatRupees(ride.cancelFee)} fee` : undefined;
};

const standingOf = (ride: Ride, now: number): string | undefined => {
  // A list is no place for an ETA, which the ride's own screen keeps honest.
  if (isUnfinished(ride)) return rideHeadline({ ...ride, etaMin: undefined }, now, false);
  if (ride.status !== 'completed') return endingWords(ride).title;
  return ride.fareFinal === undefined ? 'No final fare yet' : undefined;
};

export interface RowWords {
  title: string;
  detail: string;
  standing?: string;
  amount?: string;
}

export const rowWords = (ride: Ride, now: number): RowWords => {
  const { trip, partnerName } = ride;
  return {
    title: trip.drop ? stopTitle(trip.drop) : `Rental from ${stopTitle(trip.pickup)}`,
    detail: [formatClock(listedTimeOf(ride)), partnerName, termsOf(trip)]
      .filter(Boolean)
      .join(' · '),
    standing: standingOf(ride, now),
    amount: amountOf(ride),
  };
};

/** The way back, which is one way and has its own time. A rental with no drop has none. */
export const returnTripOf = (trip: Trip): Trip | undefined =>
  trip.drop && { ...withStopsSwapped(trip), scheduledAt: undefined, returnAt: undefined };
