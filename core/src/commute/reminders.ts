import type { ResolvedCommute } from './commute';
import { DUE_AFTER_MS, findBookedRide, getDepartures, type CommuteDeparture } from './schedule';
import { isCancellable, startOf, type Ride } from '../ride';
import { DAY_MS, MINUTE_MS } from '../time';

/** iOS keeps at most this many pending notifications for an app. */
const MAX_PENDING_REMINDERS = 64;

const RIDE_REMINDER_LEAD_MS = 30 * MINUTE_MS;
const REMINDER_HORIZON_MS = 60 * DAY_MS;

/** `time` is in epoch milliseconds, by the server's clock. */
export type Reminder = { time: number } & ({ departure: CommuteDeparture } | { ride: Ride });

const getCommuteReminders = (
  commute: ResolvedCommute,
  rides: readonly Ride[],
  now: number,
): Reminder[] => {
  const { reminderLeadMin } = commute;
  if (reminderLeadMin === null) return [];
  return getDepartures(commute, now - DUE_AFTER_MS, now + REMINDER_HORIZON_MS)
    .filter(departure => !findBookedRide(departure, rides))
    .map(departure => ({ departure, time: departure.time - reminderLeadMin * MINUTE_MS }));
};

const getRideReminders = (rides: readonly Ride[], now: number): Reminder[] =>
  rides
    .filter(ride => ride.trip.scheduledAt && isCancellable(ride) && startOf(ride) > now)
    .map(ride => ({ ride, time: startOf(ride) - RIDE_REMINDER_LEAD_MS }));

/**
 * Returns the reminders that the phone should hold, soonest first. One whose time has passed stays
 * while its trip is still due, so that an alarm that Android has delayed is not cancelled.
 */
export const planReminders = (
  commutes: readonly ResolvedCommute[],
  rides: readonly Ride[],
  now: number,
): Reminder[] => {
  const currentRides = rides.filter(ride => startOf(ride) > now - DAY_MS);
  return commutes
    .flatMap(commute => getCommuteReminders(commute, currentRides, now))
    .concat(getRideReminders(currentRides, now))
    .sort((a, b) => a.time - b.time)
    .slice(0, MAX_PENDING_REMINDERS);
};
