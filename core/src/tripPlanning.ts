import type { RideType } from './catalog';
import { formatDayAndClock } from './ist';
import { MINUTE_MS, toIso } from './time';
import { RENTAL_PACKAGES, type RentalPackage, type Trip } from './trip';
import { MAX_SCHEDULE_AHEAD_MS, MIN_SCHEDULE_AHEAD_MS, scheduleProblem } from './tripRules';

/** IST is a whole number of these from UTC, so slots fall on the same marks in both. */
export const SLOT_STEP_MS = 30 * MINUTE_MS;

/** Leaves a rider time to compare and book before the slot becomes too soon. */
const TIME_TO_BOOK_MS = 10 * MINUTE_MS;

export const earliestDeparture = (now: number): number =>
  Math.ceil((now + MIN_SCHEDULE_AHEAD_MS + TIME_TO_BOOK_MS) / SLOT_STEP_MS) * SLOT_STEP_MS;

export const latestDeparture = (now: number): number =>
  Math.floor((now + MAX_SCHEDULE_AHEAD_MS) / SLOT_STEP_MS) * SLOT_STEP_MS;

/**
 * The trip with exactly what its ride type needs: it keeps a package or schedule that still
 * holds, takes the first one otherwise, and drops what belongs to another ride type.
 */
export const readyToCompare = (trip: Trip, now: number): Trip => {
  const { rentalPackage, scheduledAt, returnAt, ...stops } = trip;
  if (trip.rideType === 'rental') {
    return { ...stops, rentalPackage: rentalPackage ?? RENTAL_PACKAGES[0] };
  }
  if (trip.rideType !== 'outstation') return stops;
  if (!scheduleProblem(trip, now)) return { ...stops, scheduledAt, returnAt };

  const departureMs = earliestDeparture(now);
  const rescheduled = { ...stops, scheduledAt: toIso(departureMs), returnAt };
  if (!scheduleProblem(rescheduled, now)) return rescheduled;

  // `returnAt` is no longer valid either, so it moves and preserves the trip's duration.
  const durationMs = scheduledAt && returnAt ? Date.parse(returnAt) - Date.parse(scheduledAt) : 0;
  const returnMs = Math.min(departureMs + durationMs, latestDeparture(now));
  return { ...rescheduled, returnAt: durationMs > 0 ? toIso(returnMs) : undefined };
};

export const RIDE_TYPE_NAMES: Record<RideType, string> = {
  cab: 'Cab',
  auto: 'Auto',
  rental: 'Rental',
  outstation: 'Outstation',
  bus: 'Bus',
};

export const formatPackage = ({ hours, km }: RentalPackage): string => `${hours} h · ${km} km`;

/** "Now", "4 h · 40 km" or "Tomorrow, 06:30 · One way". */
export const formatTripTerms = (
  { rentalPackage, scheduledAt, returnAt }: Trip,
  now: number,
): string => {
  if (rentalPackage) return formatPackage(rentalPackage);
  if (!scheduledAt) return 'Now';
  const departure = formatDayAndClock(scheduledAt, now);
  return returnAt
    ? `${departure}\nReturn ${formatDayAndClock(returnAt, now)}`
    : `${departure} · One way`;
};
