import * as logger from 'firebase-functions/logger';
import {
  TokenRefusal,
  getAdapter,
  type Adapters,
  type PartnerAdapter,
  type PartnerCall,
  type RideCall,
} from '../partners/adapter';
import { expireLink } from '../partners/linkStore';
import { runPartnerCall } from '../partners/partnerCall';
import { unpackState } from './adapterState';
import { RIDE_CALL_TIMEOUT_MS } from './machine/cancellation';
import type { RideState } from './machine/state';
import { getRideKey, saveAdapterState } from './rideStore';

export type Reply<Answer> = ({ ok: true; answer: Answer } | { ok: false; error: unknown }) & {
  askedAt: number;
};

const createRideCall = (rideState: RideState, call: PartnerCall): RideCall => {
  const { ride, booking } = rideState;
  const state = unpackState(booking.state);
  return {
    ...call,
    rideId: ride.id,
    partnerRideId: ride.partnerRideId,
    rideStatus: ride.status,
    statusHeardAt: booking.statusHeardAt,
    needsStatus: true,
    tracking: ride.tracking,
    trip: ride.trip,
    state,
    saveState: async fields => {
      await saveAdapterState(getRideKey(rideState), fields);
      Object.assign(state, fields);
    },
  };
};

/** Makes one call to a ride's partner. It resolves within `timeoutMs`, also when the call fails. */
export const callPartner = async <Answer>(
  state: RideState,
  { adapters, timeoutMs = RIDE_CALL_TIMEOUT_MS }: { adapters: Adapters; timeoutMs?: number },
  ask: (adapter: PartnerAdapter, call: RideCall) => Promise<Answer>,
): Promise<Reply<Answer>> => {
  const { id: rideId, userId, partnerId } = state.ride;
  const askedAt = Date.now();
  try {
    const { partner } = state.booking;
    const answer = await runPartnerCall({ partner, riderId: userId, timeoutMs }, call =>
      ask(getAdapter(partner, adapters), createRideCall(state, call)),
    );
    return { ok: true, answer, askedAt };
  } catch (error) {
    // Only the type: partners echo the rider's stops and number in their messages.
    const errorType = error instanceof Error ? error.constructor.name : typeof error;
    logger.warn('A call about a ride failed', { rideId, partnerId, errorType });
    if (error instanceof TokenRefusal) await expireLink(userId, partnerId, askedAt);
    return { ok: false, error, askedAt };
  }
};
