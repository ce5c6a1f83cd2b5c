import {
  getAdapter,
  type Adapters,
  type PartnerAdapter,
  type PartnerCall,
  type RideCall,
} from '../partners/adapter';
import { tryPartnerCall, type Reply } from '../partners/partnerCall';
import { unpackState } from './adapterState';
import { RIDE_CALL_TIMEOUT_MS } from './machine/cancellation';
import type { RideState } from './machine/state';
import { getRideKey, saveAdapterState } from './rideStore';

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
export const callPartner = <Answer>(
  state: RideState,
  { adapters, timeoutMs = RIDE_CALL_TIMEOUT_MS }: { adapters: Adapters; timeoutMs?: number },
  ask: (adapter: PartnerAdapter, call: RideCall) => Promise<Answer>,
): Promise<Reply<Answer>> => {
  const { id: rideId, userId: riderId } = state.ride;
  const { partner } = state.booking;
  return tryPartnerCall({ partner, riderId, timeoutMs, logFields: { rideId } }, call =>
    ask(getAdapter(partner, adapters), createRideCall(state, call)),
  );
};
