import { HOUR_MS, SECOND_MS, type RideStatus, type RideUpdate } from '@kitna/core';
import { LRUCache } from 'lru-cache';
import { PartnerRefusal } from '../../adapter';
import { correctNoDriver } from '../mapping/order';
import { createTrackRequest } from '../mapping/requests';
import { findOrder, getKnownOrderId } from './findOrder';
import type { Session } from './session';

const TRACKED_STATUSES: RideStatus[] = ['assigned', 'arriving', 'on_trip'];
const TRACK_ACK_TIMEOUT_MS = 3 * SECOND_MS;
/** For each status of a ride with no position so far, since tracking may start with the trip. */
const MAX_TRACK_PROBES = 3;

/** How often `status` is polled for a seller that pushes it. */
const TRACKED_STATUS_INTERVAL_MS = 90 * SECOND_MS;
/** Shorter, because without `track` only `status` shows that the seller is reachable. */
const UNTRACKED_STATUS_INTERVAL_MS = 30 * SECOND_MS;

/** Every seller must push a driver's assignment, so this only covers a lost callback. */
const SEARCHING_STATUS_INTERVAL_MS = 15 * SECOND_MS;

/** Kept in memory because `follow` stores nothing. Another instance only repeats a few probes. */
const probeCounts = new LRUCache<string, number>({ max: 10_000, ttl: HOUR_MS });

type TrackOutcome = 'responded' | 'unreachable' | 'skipped';

/** Does not wait for `on_track`, whose handler applies the position. */
const requestPosition = async ({ ride, send }: Session, orderId: string): Promise<TrackOutcome> => {
  const probeKey = `${ride.rideId}/${ride.rideStatus}`;
  const probeCount = probeCounts.get(probeKey) ?? 0;
  if (ride.tracking !== 'position' && probeCount >= MAX_TRACK_PROBES) return 'skipped';
  try {
    await send(createTrackRequest(orderId), TRACK_ACK_TIMEOUT_MS);
  } catch (error) {
    if (!(error instanceof PartnerRefusal)) return 'unreachable';
  }
  probeCounts.set(probeKey, probeCount + 1);
  return 'responded';
};

const isStatusDue = async (session: Session, trackOutcome: TrackOutcome): Promise<boolean> => {
  const { needsStatus, statusHeardAt = 0 } = session.ride;
  if (needsStatus || trackOutcome === 'unreachable') return true;
  if (!(await session.isPushingSeller())) return true;
  const intervalMs =
    trackOutcome === 'responded' ? TRACKED_STATUS_INTERVAL_MS : UNTRACKED_STATUS_INTERVAL_MS;
  return Date.now() - statusHeardAt >= intervalMs;
};

const pollStatus = async (session: Session): Promise<RideUpdate | null> => {
  const update = await findOrder(session);
  return update && correctNoDriver(update, session.ride.rideStatus);
};

/** Changes neither the order nor the adapter's state. */
export const followOrder = async (session: Session): Promise<RideUpdate | null> => {
  const { rideStatus, tracking, needsStatus, statusHeardAt = 0 } = session.ride;
  const hasRecentStatus = Date.now() - statusHeardAt < SEARCHING_STATUS_INTERVAL_MS;
  if (rideStatus === 'searching' && !needsStatus && hasRecentStatus) return {};

  const orderId = getKnownOrderId(session);
  if (!orderId || !TRACKED_STATUSES.includes(rideStatus)) return pollStatus(session);

  // Before `status`, so that the vehicle moves even if that request fails.
  const trackOutcome = await requestPosition(session, orderId);
  const update = (await isStatusDue(session, trackOutcome)) ? await pollStatus(session) : {};
  const hasNoTracking = trackOutcome === 'skipped' && !tracking;
  return update && hasNoTracking ? { ...update, tracking: 'none' } : update;
};
