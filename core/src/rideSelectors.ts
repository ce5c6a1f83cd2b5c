import {
  ACTIVE_BEFORE_SCHEDULE_MS,
  RIDE_STAGES,
  SILENCE_LIMIT_MS,
  isCancellable,
  isScheduled,
  isUnfinished,
  startOf,
  type EndReason,
  type Ride,
  type RideStatus,
} from './ride';
import { getRideSpan } from './rideSpan';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type IsoTime } from './time';

/** The server refreshes `updatedAt` of an active ride at this interval while its partner answers. */
export const CHECKPOINT_INTERVAL_MS = MINUTE_MS;
const STALE_AFTER_MS = CHECKPOINT_INTERVAL_MS + 30 * SECOND_MS;
const CLOSABLE_WHILE_CANCELLING_MS = 2 * MINUTE_MS;
const OVERRUN_LIMIT_MS = 12 * HOUR_MS;

/** Returns the time from which a scheduled ride is active. Its trip may start before then. */
export const getActivationTime = (ride: Ride): number =>
  Math.min(
    startOf(ride) - ACTIVE_BEFORE_SCHEDULE_MS,
    ride.startedAt ? Date.parse(ride.startedAt) : Infinity,
  );

/** Returns the time after which a ride cannot plausibly still be under way. */
export const getOverrunTime = (ride: Ride): number => getRideSpan(ride).until + OVERRUN_LIMIT_MS;

export const isCancelling = (ride: Ride): boolean => ride.cancellation?.state === 'pending';

export const awaitsNewDriver = (ride: Ride): boolean =>
  // Rides stored by 1.1.0 have no `isReplacingDriver`.
  ride.isReplacingDriver ?? (ride.status !== 'searching' && ride.driverDeadline !== undefined);

/** Returns true if the ride has ended in Kitna but its partner may still send a driver. */
export const mayDriverStillCome = ({ status, cancellation }: Ride): boolean =>
  !isUnfinished({ status }) && cancellation !== undefined;

/** Returns true if `cancelRide` accepts the ride. */
export const canRequestCancellation = (ride: Ride): boolean =>
  isCancellable(ride) || mayDriverStillCome(ride);

/** Returns true while the ride must keep SOS, the plate and sharing. */
export const mayBeInVehicle = (ride: Ride, now: number): boolean =>
  isUnfinished(ride)
    ? ride.status !== 'searching' && !(ride.status === 'assigned' && isScheduled(ride, now))
    : ride.safetyUntil !== undefined && now < Date.parse(ride.safetyUntil);

/**
 * Returns the time of the last update if an active ride is out of date, because its partner is
 * silent or the server has stopped polling.
 */
export const getStaleSince = (ride: Ride, now: number): IsoTime | undefined => {
  if (!isUnfinished(ride) || isScheduled(ride, now)) return undefined;
  const checkpointTime = Math.max(Date.parse(ride.updatedAt), getActivationTime(ride));
  return ride.silentSince ?? (now - checkpointTime >= STALE_AFTER_MS ? ride.updatedAt : undefined);
};

type CloseReason = 'ended' | 'cancel_unconfirmed' | 'stale' | 'overrun';

/** Returns why `closeRide` accepts the ride, or undefined if it has nothing to close yet. */
export const getCloseReason = (ride: Ride, now: number): CloseReason | undefined => {
  if (!isUnfinished(ride)) return mayBeInVehicle(ride, now) ? 'ended' : undefined;

  if (ride.cancellation?.state === 'pending') {
    const pendingMs = now - Date.parse(ride.cancellation.requestedAt);
    if (pendingMs >= CLOSABLE_WHILE_CANCELLING_MS) return 'cancel_unconfirmed';
  }
  const staleSince = getStaleSince(ride, now);
  if (staleSince) {
    const staleMs = now - Math.max(Date.parse(staleSince), getActivationTime(ride));
    if (staleMs >= SILENCE_LIMIT_MS) return 'stale';
  }
  return now >= getOverrunTime(ride) ? 'overrun' : undefined;
};

export const isClosable = (ride: Ride, now: number): boolean =>
  getCloseReason(ride, now) !== undefined;

export type RidePhase =
  | RideStatus
  | 'scheduled'
  | 'outcome_unknown'
  | 'replacing_driver'
  | 'cancelling'
  /** The partner cancelled or failed the ride after the trip had started. */
  | 'ended_early'
  /** Kitna stopped following a ride that had a driver, so its outcome is unknown. */
  | 'tracking_stopped';

const UNTRACKED_END_REASONS: EndReason[] = [
  'closed_by_rider',
  'closed_while_cancelling',
  'partner_silent',
];

/** Returns the one state that screens and the shared page present. */
export const getRidePhase = (ride: Ride, now: number): RidePhase => {
  const { status, endReason, startedAt, driver } = ride;
  if (status === 'completed') return status;
  if (!isUnfinished(ride)) {
    const isUntracked = endReason && UNTRACKED_END_REASONS.includes(endReason);
    if (isUntracked && (startedAt || driver)) return 'tracking_stopped';
    return startedAt ? 'ended_early' : status;
  }
  if (isCancelling(ride)) return 'cancelling';
  if (ride.isOutcomeUnknown) return 'outcome_unknown';
  if (isScheduled(ride, now)) return 'scheduled';
  return awaitsNewDriver(ride) ? 'replacing_driver' : status;
};

/** Returns the index of the current stage in `RIDE_STAGES`, or -1 if no stage is lit. */
export const getStageIndex = (ride: Ride): number =>
  awaitsNewDriver(ride) ? -1 : RIDE_STAGES.findIndex(({ status }) => status === ride.status);
