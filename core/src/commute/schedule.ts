import type { RideType } from '../catalog';
import { returnsNextDay, type ResolvedCommute, type StoredCommute } from './commute';
import { metresBetween, type Point } from '../geo';
import { inIst } from '../ist';
import { stopAtSavedPlace } from './likelyTrip';
import type { SavedPlace } from '../place';
import { isUnfinished, startOf, type Ride } from '../ride';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '../time';
import type { Trip } from '../trip';

const DUE_BEFORE_MS = 45 * MINUTE_MS;
export const DUE_AFTER_MS = 30 * MINUTE_MS;

/** A ride is on a leg if each of its stops is within this distance of the leg's place. */
const LEG_MATCH_METRES = 500;

/** A ride on the leg that starts within this time of a departure counts as that departure. */
const BOOKING_MATCH_MS = HOUR_MS;

const WEEK_MS = 7 * DAY_MS;

export interface CommuteLeg {
  isReturn: boolean;
  from: SavedPlace;
  to: SavedPlace;
  /** From midnight IST of the outward day, so a night shift's return is over `DAY_MS`. */
  offsetMs: number;
}

/** One leg of a commute on one day. */
export interface CommuteDeparture {
  commute: ResolvedCommute;
  leg: CommuteLeg;
  /** Epoch milliseconds. */
  time: number;
}

export const getLegs = (commute: ResolvedCommute): CommuteLeg[] => {
  const { from, to, leaveMinute, returnMinute } = commute;
  const outwardLeg = { isReturn: false, from, to, offsetMs: leaveMinute * MINUTE_MS };
  if (returnMinute === null) return [outwardLeg];
  const offsetMs = returnMinute * MINUTE_MS + (returnsNextDay(commute) ? DAY_MS : 0);
  return [outwardLeg, { isReturn: true, from: to, to: from, offsetMs }];
};

export const createLegTrip = (
  { from, to }: Pick<CommuteLeg, 'from' | 'to'>,
  rideType: RideType,
): Trip => ({ pickup: stopAtSavedPlace(from), drop: stopAtSavedPlace(to), rideType });

export const isOnLeg = (
  { pickup, drop }: { pickup: Point; drop?: Point },
  { from, to }: CommuteLeg,
): boolean => {
  // On a short leg the two radii would overlap, and match the opposite direction.
  const radiusMetres = Math.min(LEG_MATCH_METRES, metresBetween(from, to) / 2);
  return (
    drop !== undefined &&
    metresBetween(pickup, from) < radiusMetres &&
    metresBetween(drop, to) < radiusMetres
  );
};

const isSkipped = ({ skip }: StoredCommute, time: number): boolean =>
  skip !== null && time >= Date.parse(skip.from) && time <= Date.parse(skip.until);

/** Returns the unskipped departures from `startTime` to `endTime` inclusive, soonest first. */
export const getDepartures = (
  commute: ResolvedCommute,
  startTime: number,
  endTime: number,
): CommuteDeparture[] => {
  const legs = getLegs(commute);
  const departures: CommuteDeparture[] = [];
  // Starts a day early, because the return of Sunday's night shift is in the next week.
  const firstMonday = inIst(startTime - DAY_MS)
    .startOf('isoWeek')
    .valueOf();
  // IST has no daylight saving, so every day is `DAY_MS` long.
  for (let monday = firstMonday; monday <= endTime; monday += WEEK_MS) {
    for (const weekday of commute.days) {
      const midnight = monday + (weekday - 1) * DAY_MS;
      departures.push(...legs.map(leg => ({ commute, leg, time: midnight + leg.offsetMs })));
    }
  }
  return departures
    .filter(({ time }) => time >= startTime && time <= endTime && !isSkipped(commute, time))
    .sort((a, b) => a.time - b.time);
};

/** Returns the unfinished or completed ride, if any, that the rider booked for `departure`. */
export const findBookedRide = (
  { leg, time }: CommuteDeparture,
  rides: readonly Ride[],
): Ride | undefined =>
  rides.find(
    ride =>
      (isUnfinished(ride) || ride.status === 'completed') &&
      Math.abs(startOf(ride) - time) <= BOOKING_MATCH_MS &&
      isOnLeg(ride.trip, leg),
  );

/** Returns the next departure that the rider has not already travelled, by leaving early. */
export const findNextDeparture = (
  commute: ResolvedCommute,
  rides: readonly Ride[],
  now: number,
): CommuteDeparture | undefined => {
  const skipEndTime = commute.skip ? Date.parse(commute.skip.until) : now;
  return getDepartures(commute, now, Math.max(now, skipEndTime) + 2 * WEEK_MS).find(
    departure => findBookedRide(departure, rides)?.status !== 'completed',
  );
};

/** Returns the skip range that also covers `time`, which must be the commute's next departure. */
export const extendSkip = (
  skip: StoredCommute['skip'],
  time: number,
  now: number,
): StoredCommute['skip'] => {
  const isCurrent = skip !== null && Date.parse(skip.until) >= now - DUE_AFTER_MS;
  const times = isCurrent ? [Date.parse(skip.from), Date.parse(skip.until), time] : [time];
  return { from: toIso(Math.min(...times)), until: toIso(Math.max(...times)) };
};

/** Returns the unbooked departure that Home leads with. Of several, it is the nearest to `now`. */
export const findDueDeparture = (
  commutes: readonly ResolvedCommute[],
  rides: readonly Ride[],
  now: number,
): CommuteDeparture | undefined =>
  commutes
    .flatMap(commute => getDepartures(commute, now - DUE_AFTER_MS, now + DUE_BEFORE_MS))
    .filter(departure => !findBookedRide(departure, rides))
    .sort((a, b) => Math.abs(a.time - now) - Math.abs(b.time - now))[0];
