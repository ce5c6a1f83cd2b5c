import { citiesAround, cityAt, type City, type RideType } from './catalog';
import { metresBetween } from './geo';
import { RENTAL_PACKAGES, type Trip, type TripKind } from './trip';
import type { RefusalReason } from './refusals';
import { DAY_MS, HOUR_MS } from './time';

const MIN_TRIP_METRES = 200;
const MAX_CITY_TRIP_METRES = 80_000;
export const MIN_SCHEDULE_AHEAD_MS = HOUR_MS;
export const MAX_SCHEDULE_AHEAD_MS = 30 * DAY_MS;

type TripVerdict =
  { ok: true; city: City; tripKind: TripKind } | { ok: false; reason: RefusalReason };

export const stopsProblem = ({ pickup, drop, rideType }: Trip): RefusalReason | undefined => {
  if (!drop) return rideType === 'rental' ? undefined : 'drop_required';
  const metres = metresBetween(pickup, drop);
  if (metres < MIN_TRIP_METRES) return 'too_close';
  const staysInCity = rideType === 'cab' || rideType === 'auto';
  return staysInCity && metres > MAX_CITY_TRIP_METRES ? 'too_far' : undefined;
};

const packageProblem = ({ rideType, rentalPackage }: Trip): RefusalReason | undefined => {
  if (rideType !== 'rental') return rentalPackage && 'package_not_allowed';
  const listed = RENTAL_PACKAGES.some(
    ({ hours, km }) => hours === rentalPackage?.hours && km === rentalPackage.km,
  );
  return listed ? undefined : 'package_required';
};

/** An outstation trip is always scheduled, and a bus trip never. */
export const isScheduleOptional = (rideType: RideType): boolean =>
  rideType === 'cab' || rideType === 'auto' || rideType === 'rental';

export const scheduleProblem = (
  { rideType, scheduledAt, returnAt }: Pick<Trip, 'rideType' | 'scheduledAt' | 'returnAt'>,
  now: number,
): RefusalReason | undefined => {
  const isOutstation = rideType === 'outstation';
  if (returnAt && !isOutstation) return 'schedule_not_allowed';
  if (!scheduledAt) return isOutstation ? 'schedule_required' : undefined;
  if (!isOutstation && !isScheduleOptional(rideType)) return 'schedule_not_allowed';
  if (Date.parse(scheduledAt) < now + MIN_SCHEDULE_AHEAD_MS) return 'schedule_too_soon';
  if (returnAt && Date.parse(returnAt) <= Date.parse(scheduledAt)) return 'return_before_start';
  const lastLeg = Date.parse(returnAt ?? scheduledAt);
  return lastLeg > now + MAX_SCHEDULE_AHEAD_MS ? 'schedule_too_late' : undefined;
};

const tripKindOf = ({ pickup, drop }: Trip, cities: readonly City[]): TripKind => {
  if (!drop) return 'intra';
  if (metresBetween(pickup, drop) > MAX_CITY_TRIP_METRES) return 'inter';
  const dropCities = citiesAround(drop, cities);
  return dropCities.length === 0 || cityAt(pickup, dropCities) ? 'intra' : 'inter';
};

/** Every rule that a trip must meet before a partner is asked about it. */
export const checkTrip = (trip: Trip, cities: readonly City[], now: number): TripVerdict => {
  const city = cityAt(trip.pickup, cities);
  if (!city) return { ok: false, reason: 'city_unsupported' };
  if (trip.rideType === 'bus' && !city.busEnabled) return { ok: false, reason: 'bus_disabled' };
  const reason = stopsProblem(trip) ?? packageProblem(trip) ?? scheduleProblem(trip, now);
  return reason ? { ok: false, reason } : { ok: true, city, tripKind: tripKindOf(trip, cities) };
};
