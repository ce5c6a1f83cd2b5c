import { MINUTE_MS, idSchema, readRideUpdate, type RidePosition } from '@kitna/core';
import { LRUCache } from 'lru-cache';
import type { Backend } from '../backend';
import type { AdapterHost, PushTarget } from '../partners/adapter';
import { dispatchRideEvent } from './dispatchRideEvent';
import type { ReportedPosition, RideEvent } from './machine/events';
import { getNextPosition, hasVehicle } from './machine/position';
import type { RideState } from './machine/state';
import { readRideFromBooking, updatePosition, type StoredRide } from './rideStore';

/** How long pushed positions are written without reading their ride again. */
const VERIFICATION_TTL_MS = MINUTE_MS;
const MAX_TRACKED_RIDES = 10_000;

interface TrackedRide {
  position: RidePosition;
  /** When the ride was last seen to be this partner's and to have a vehicle. */
  verifiedAt: number;
}

const readPushTarget = async (target: PushTarget): Promise<StoredRide | undefined> => {
  if (!idSchema.array().safeParse([target.riderId, target.rideId]).success) return undefined;
  const stored = await readRideFromBooking(target);
  // A partner can know nothing of a ride that was never sent to it.
  const wasSentToPartner =
    stored?.state.ride.partnerId === target.partnerId && stored.state.booking.attempts > 0;
  return wasSentToPartner ? stored : undefined;
};

const dispatchPush = async (
  target: PushTarget,
  event: RideEvent,
  backend: Backend,
): Promise<RideState | undefined> => {
  const stored = await readPushTarget(target);
  return stored && (await dispatchRideEvent(stored, event, backend))?.state;
};

/** Returns the functions with which an adapter pushes its partners' updates of a ride. */
export const createRideHost = (
  backend: Backend,
): Pick<AdapterHost, 'getRideStatus' | 'pushUpdate' | 'pushPosition'> => {
  const trackedRides = new LRUCache<string, TrackedRide>({ max: MAX_TRACKED_RIDES });

  const storePosition = async (
    target: PushTarget,
    reportedPosition: ReportedPosition,
  ): Promise<void> => {
    const { riderId, rideId, partnerId } = target;
    const cacheKey = `${partnerId}/${riderId}/${rideId}`;
    const now = Date.now();
    const tracked = trackedRides.get(cacheKey);
    const position = getNextPosition(rideId, tracked?.position, reportedPosition, now);

    if (tracked && now < tracked.verifiedAt + VERIFICATION_TTL_MS) {
      if (position === tracked.position || (await updatePosition(riderId, position))) {
        tracked.position = position;
        return;
      }
    }
    const state = await dispatchPush(target, { type: 'position_pushed', position }, backend);
    if (state && hasVehicle(state.ride)) trackedRides.set(cacheKey, { position, verifiedAt: now });
    else trackedRides.delete(cacheKey);
  };

  return {
    getRideStatus: async target => (await readPushTarget(target))?.state.ride.status,
    pushUpdate: async (target, rawUpdate) => {
      const update = readRideUpdate(rawUpdate, Date.now());
      if (update) await dispatchPush(target, { type: 'update_pushed', update }, backend);
    },
    pushPosition: async (target, rawPosition) => {
      const position = readRideUpdate({ position: rawPosition }, Date.now())?.position;
      if (position) await storePosition(target, position);
    },
  };
};
