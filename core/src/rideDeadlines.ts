import {
  ACTIVE_BEFORE_SCHEDULE_MS,
  DRIVER_SEARCH_MS,
  SILENCE_LIMIT_MS,
  isScheduled,
  isUnfinished,
  startOf,
  type Ride,
} from './ride';
import { isClosable } from './rideSelectors';
import { getRideSpan } from './rideSpan';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIso, type IsoTime } from './time';
import type { Trip } from './trip';

export const LIVE_LOOK_MS = 5 * SECOND_MS;
/** A missed answer or two is not worth alarming the rider. */
export const SILENCE_NOTICE_MS = 30 * SECOND_MS;
const TRIP_OVERRUN_LIMIT_MS = 12 * HOUR_MS;
const CLOSABLE_TRIP_POLL_MS = MINUTE_MS;
const SLOWEST_SCHEDULED_LOOK_MS = 30 * MINUTE_MS;
const WATCH_AFTER_END_MS = HOUR_MS;
const WAIT_FOR_FARE_MS = DAY_MS;
const SLOWEST_CANCEL_RETRY_MS = 5 * MINUTE_MS;

/** About a day of retries. */
export const MAX_CANCEL_TRIES = 300;

export const driverDeadlineFor = ({ scheduledAt }: Trip, now: number): IsoTime =>
  toIso(Math.max(now, scheduledAt ? Date.parse(scheduledAt) : now) + DRIVER_SEARCH_MS);

const activeFrom = (ride: Ride): number => startOf(ride) - ACTIVE_BEFORE_SCHEDULE_MS;

/** When an unfinished ride fails if its partner says nothing more. */
export const silenceDeadlineOf = (ride: Ride, heardAt: number): number =>
  ride.status === 'on_trip'
    ? Math.max(heardAt + SILENCE_LIMIT_MS, getRideSpan(ride).until + TRIP_OVERRUN_LIMIT_MS)
    : Math.max(heardAt, activeFrom(ride)) + SILENCE_LIMIT_MS;

/** The longer nothing has happened, the longer until the next look. */
const quietDelay = (quietMs: number): number => Math.max(LIVE_LOOK_MS, 2 * quietMs);

/** An ended ride is watched for a late fare, and for a driver who was assigned all the same. */
const lookAfterEnd = (ride: Ride, now: number): number | undefined => {
  const endedAt = Date.parse(ride.endedAt ?? ride.updatedAt);
  const ridden = ride.status === 'completed' || ride.startedAt !== undefined;
  const awaitsFare = ridden && ride.fareFinal === undefined;
  const lastLook = endedAt + (awaitsFare ? WAIT_FOR_FARE_MS : WATCH_AFTER_END_MS);
  return now < lastLook ? Math.min(lastLook, now + quietDelay(now - endedAt)) : undefined;
};

/** When to ask the partner about a booked ride again; undefined once it needs no more looks. */
export const nextLookAt = (ride: Ride, now: number): number | undefined => {
  if (!isUnfinished(ride)) return lookAfterEnd(ride, now);
  if (isClosable(ride, now)) return now + CLOSABLE_TRIP_POLL_MS;
  if (!isScheduled(ride, now)) return now + LIVE_LOOK_MS;
  const delay = Math.min(SLOWEST_SCHEDULED_LOOK_MS, quietDelay(now - Date.parse(ride.updatedAt)));
  return Math.min(activeFrom(ride), now + delay);
};

export const cancelRetryDelay = (triesSoFar: number): number =>
  Math.min(SLOWEST_CANCEL_RETRY_MS, (2 ** triesSoFar - 1) * LIVE_LOOK_MS);
