import { MINUTE_MS } from './time';
import type { Trip } from './trip';
import { MAX_SCHEDULE_AHEAD_MS, MIN_SCHEDULE_AHEAD_MS, isScheduleOptional } from './tripRules';

/** The IST offset is a multiple of this, so slots fall on the same marks in IST and UTC. */
export const SCHEDULE_STEP_MS = 5 * MINUTE_MS;

/** Epoch milliseconds. Both ends are slots, and are included. */
export interface TimeRange {
  earliest: number;
  latest: number;
}

const roundUpToSlot = (time: number): number =>
  Math.ceil(time / SCHEDULE_STEP_MS) * SCHEDULE_STEP_MS;

/** Starts one step after the earliest valid slot, so that there is time to compare and book it. */
export const getDepartureRange = (now: number): TimeRange => ({
  earliest: roundUpToSlot(now + MIN_SCHEDULE_AHEAD_MS) + SCHEDULE_STEP_MS,
  latest: Math.floor((now + MAX_SCHEDULE_AHEAD_MS) / SCHEDULE_STEP_MS) * SCHEDULE_STEP_MS,
});

/** Returns the first slot at or after `time`, limited to the range. */
export const clampToSlot = (time: number, { earliest, latest }: TimeRange): number =>
  Math.min(latest, Math.max(earliest, roundUpToSlot(time)));

/** Turns a cab, auto or rental trip whose `scheduledAt` has passed into a trip for now. */
export const withoutPastSchedule = (trip: Trip, now: number): Trip => {
  const { scheduledAt, ...unscheduledTrip } = trip;
  const hasPassed = scheduledAt !== undefined && Date.parse(scheduledAt) <= now;
  return hasPassed && isScheduleOptional(trip.rideType) ? unscheduledTrip : trip;
};
