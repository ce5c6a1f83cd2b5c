import { HOUR_MS } from '@kitna/core';
import { LRUCache } from 'lru-cache';
import type { RideCall } from '../../adapter';
import type { Network } from '../network/network';
import { createSellerClient, getSellerId, type SellerClient } from '../network/sellerClient';
import { createClaim, readClaim } from '../storage/claims';
import { rideStateSchema, type RideState } from './rideState';

/** All that a flow can read and do for one ride. */
export interface Session extends SellerClient {
  ride: Pick<
    RideCall,
    | 'rideId'
    | 'rideStatus'
    | 'trip'
    | 'partnerRideId'
    | 'tracking'
    | 'needsStatus'
    | 'statusHeardAt'
  >;
  state: Readonly<RideState>;
  saveState: (fields: Partial<RideState>) => Promise<void>;
  /** Lets this seller, and no other, send updates for the ride. */
  claimTransaction: () => Promise<void>;
  /** Resolves to true if the seller has recently sent a status without being asked. */
  isPushingSeller: () => Promise<boolean>;
}

const pushingSellers = new LRUCache<string, true>({ max: 1000, ttl: HOUR_MS });

export const createSession = (network: Network, call: RideCall): Session => {
  // `partner` is the copy from the time of booking, so the ride keeps its seller.
  const { riderId, rideId, partner, trip, signal } = call;
  const sellerId = getSellerId(partner);
  const state = rideStateSchema.parse(call.state);
  const { transaction, quotedFare } = state;

  return {
    ...createSellerClient(network, { riderId, sellerId, transaction, signal }),
    ride: call,
    state,
    saveState: async fields => {
      await call.saveState(fields);
      Object.assign(state, fields);
    },
    claimTransaction: () =>
      createClaim(
        transaction.transactionId,
        { userId: riderId, rideId, partnerId: partner.id, sellerId, quotedFare },
        trip.scheduledAt ? Date.parse(trip.scheduledAt) : Date.now(),
      ),
    isPushingSeller: async () => {
      if (pushingSellers.has(sellerId)) return true;
      const claim = await readClaim(transaction.transactionId);
      if (claim?.hasPushedStatus) pushingSellers.set(sellerId, true);
      return pushingSellers.has(sellerId);
    },
  };
};
