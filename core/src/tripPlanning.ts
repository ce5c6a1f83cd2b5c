import type { RideType } from './catalog';
import { formatClock, formatDayAndClock, formatInlineDay, formatInlineDayAndClock } from './ist';
import type { Offer } from './quote';
import { MINUTE_MS } from './time';
import type { RentalPackage, Trip } from './trip';
import { isScheduleOptional } from './tripRules';

/** Removes the terms that the trip's ride type does not take, and changes none of the others. */
export const withApplicableTerms = (trip: Trip): Trip => {
  const { rentalPackage, scheduledAt, returnAt, ...stops } = trip;
  if (trip.rideType === 'outstation') return { ...stops, scheduledAt, returnAt };
  if (trip.rideType === 'rental') return { ...stops, scheduledAt, rentalPackage };
  return isScheduleOptional(trip.rideType) ? { ...stops, scheduledAt } : stops;
};

export const RIDE_TYPE_NAMES: Record<RideType, string> = {
  cab: 'Cab',
  auto: 'Auto',
  rental: 'Rental',
  outstation: 'Outstation',
  bus: 'Bus',
};

export const formatPackage = ({ hours, km }: RentalPackage): string => `${hours} h · ${km} km`;

/** "Now", "Tomorrow, 06:30", "4 h · 40 km" or "Tomorrow, 06:30 · One way". */
export const formatTripTerms = (
  { rideType, rentalPackage, scheduledAt, returnAt }: Trip,
  now: number,
): string => {
  if (!scheduledAt) return rentalPackage ? formatPackage(rentalPackage) : 'Now';
  const departure = formatDayAndClock(scheduledAt, now);
  if (rentalPackage) return `${formatPackage(rentalPackage)} · ${departure}`;
  if (returnAt) return `${departure}\nReturn ${formatInlineDayAndClock(returnAt, now)}`;
  return rideType === 'outstation' ? `${departure} · One way` : departure;
};

/**
 * "Reach by ~09:35", with the day if it is not the day of departure. Undefined unless the partner
 * states the duration and, for a trip that is not scheduled, the pickup ETA. The duration of a
 * rental or a round trip is not the time to the drop.
 */
export const formatArrival = (
  { scheduledAt, returnAt, rentalPackage }: Trip,
  { etaMin, durationMin }: Pick<Offer, 'etaMin' | 'durationMin'>,
  now: number,
): string | undefined => {
  const waitMin = scheduledAt ? 0 : etaMin;
  if (rentalPackage || returnAt || durationMin === undefined || waitMin === undefined)
    return undefined;
  const startTime = scheduledAt ? Date.parse(scheduledAt) : now;
  const arrivalTime = startTime + (waitMin + durationMin) * MINUTE_MS;
  const arrivalDay = formatInlineDay(arrivalTime, now);
  const dayPrefix = arrivalDay === formatInlineDay(startTime, now) ? '' : `${arrivalDay}, `;
  return `Reach by ${dayPrefix}~${formatClock(arrivalTime)}`;
};
