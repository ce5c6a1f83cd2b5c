import {
  formatClock,
  formatDay,
  formatFare,
  formatPackage,
  formatRupees,
  getDistinctStopTitles,
  getEndingText,
  getRideHeadline,
  isUnfinished,
  startOf,
  stopTitle,
  withStopsSwapped,
  type Ride,
  type Trip,
} from '@kitna/core';

/** Returns the ride's start time, or its end time if it ended without starting. */
export const getListedTime = (ride: Ride): number => {
  const time = ride.startedAt ?? (ride.status === 'completed' ? undefined : ride.endedAt);
  return time ? Date.parse(time) : startOf(ride);
};

interface DaySection {
  /** The formatted day. */
  key: string;
  data: Ride[];
}

export const groupRidesByDay = (rides: readonly Ride[], now: number): DaySection[] => {
  const byDay = new Map<string, Ride[]>();
  for (const ride of rides) {
    const day = formatDay(getListedTime(ride), now);
    byDay.set(day, [...(byDay.get(day) ?? []), ride]);
  }
  return [...byDay].map(([key, data]) => ({ key, data }));
};

const formatStops = ({ pickup, drop }: Trip): string =>
  drop ? getDistinctStopTitles(pickup, drop).join(' → ') : `Rental from ${stopTitle(pickup)}`;

const formatTerms = ({ rentalPackage, scheduledAt, returnAt }: Trip): string | undefined => {
  if (rentalPackage) return formatPackage(rentalPackage);
  return scheduledAt && (returnAt ? 'Round trip' : 'One way');
};

/** An estimate shows only until the ride ends. */
const formatAmount = (ride: Ride): string | undefined => {
  if (isUnfinished(ride)) return formatFare(ride);
  if (ride.fareFinal !== undefined) return formatRupees(ride.fareFinal);
  return ride.cancelFee ? `${formatRupees(ride.cancelFee)} fee` : undefined;
};

const formatStatus = (ride: Ride, now: number): string | undefined => {
  // A list is no place for an ETA, which the ride's own screen keeps honest.
  if (isUnfinished(ride)) return getRideHeadline({ ...ride, etaMin: undefined }, now, false);
  if (ride.status !== 'completed') return getEndingText(ride).title;
  return ride.fareFinal === undefined ? 'No final fare yet' : undefined;
};

interface RideRowText {
  title: string;
  detail: string;
  statusLabel?: string;
  amount?: string;
}

export const getRideRowText = (ride: Ride, now: number): RideRowText => {
  const { trip, partnerName } = ride;
  return {
    title: formatStops(trip),
    detail: [formatClock(getListedTime(ride)), partnerName, formatTerms(trip)]
      .filter(Boolean)
      .join(' · '),
    statusLabel: formatStatus(ride, now),
    amount: formatAmount(ride),
  };
};

/** Returns the reverse trip without its schedule, or undefined for a rental with no drop. */
export const getReturnTrip = (trip: Trip): Trip | undefined =>
  trip.drop && { ...withStopsSwapped(trip), scheduledAt: undefined, returnAt: undefined };
