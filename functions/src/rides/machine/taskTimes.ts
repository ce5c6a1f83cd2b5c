import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  POLL_INTERVAL_MS,
  getActivationTime,
  isClosable,
  isScheduled,
  isUnfinished,
  type Ride,
} from '@kitna/core';
import { mayPartnerHoldBooking, type RideState } from './state';

const CLOSABLE_POLL_INTERVAL_MS = MINUTE_MS;
const MAX_SCHEDULED_POLL_INTERVAL_MS = 30 * MINUTE_MS;
/** The times after its end at which a ride is polled if nothing about it is outstanding. */
const SETTLED_POLL_OFFSETS_MS = [POLL_INTERVAL_MS, MINUTE_MS, 10 * MINUTE_MS, HOUR_MS];
const UNSETTLED_WATCH_MS = DAY_MS;

/** The delay grows with the time for which the ride has been unchanged. */
const getBackoffMs = (unchangedMs: number): number => Math.max(POLL_INTERVAL_MS, 2 * unchangedMs);

/** An ended ride is polled for late charges, and for a driver who was assigned all the same. */
const getEndedPollTime = (ride: Ride, now: number): number | undefined => {
  const endedAt = Date.parse(ride.endedAt ?? ride.updatedAt);
  const mayHaveFare = ride.status === 'completed' || ride.status === 'failed' || ride.startedAt;
  const isUnsettled = (mayHaveFare && ride.fareFinal === undefined) || ride.cancellation;
  if (!isUnsettled)
    return SETTLED_POLL_OFFSETS_MS.map(offsetMs => endedAt + offsetMs).find(time => time > now);

  const lastPollTime = endedAt + UNSETTLED_WATCH_MS;
  return now < lastPollTime ? Math.min(lastPollTime, now + getBackoffMs(now - endedAt)) : undefined;
};

const getConfirmedPollTime = (ride: Ride, now: number): number => {
  if (isScheduled(ride, now)) {
    const backoffMs = getBackoffMs(now - Date.parse(ride.updatedAt));
    return Math.min(
      getActivationTime(ride),
      now + Math.min(MAX_SCHEDULED_POLL_INTERVAL_MS, backoffMs),
    );
  }
  // A ride that is closable only because its cancellation is pending may still have a driver coming.
  if (isClosable({ ...ride, cancellation: undefined }, now)) return now + CLOSABLE_POLL_INTERVAL_MS;
  const driverDeadline = ride.driverDeadline ? Date.parse(ride.driverDeadline) : now;
  return Math.min(now + POLL_INTERVAL_MS, driverDeadline > now ? driverDeadline : Infinity);
};

/** Returns when the ride's next task is due, or undefined if it needs no more. */
export const getNextTaskTime = ({ ride, booking }: RideState, now: number): number | undefined => {
  const { stage, cancellation } = booking;
  const cancelTime =
    cancellation?.stage === 'unknown'
      ? now + POLL_INTERVAL_MS
      : cancellation && Math.max(now, cancellation.dueAt);

  if (!isUnfinished(ride))
    return cancelTime ?? (mayPartnerHoldBooking(booking) ? getEndedPollTime(ride, now) : undefined);
  if (stage === 'due') return cancelTime ?? now;
  const pollTime = stage === 'confirmed' ? getConfirmedPollTime(ride, now) : now + POLL_INTERVAL_MS;
  return Math.min(pollTime, cancelTime ?? Infinity);
};
