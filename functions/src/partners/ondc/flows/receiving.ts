import { SECOND_MS, type IsoTime } from '@kitna/core';
import { LRUCache } from 'lru-cache';
import type { AdapterHost, PushTarget } from '../../adapter';
import { parseAnswer, type Answer } from '../mapping/callback';
import { getRequestAction, isReply, type Address } from '../mapping/envelope';
import { getPricedUpdate } from '../mapping/fare';
import { correctNoDriver } from '../mapping/order';
import type { CallbackHandler, CallbackHandlers } from '../network/endpoint';
import { Rejection } from '../network/rejection';
import { computeDigest } from '../network/signing';
import type { VerifiedCallback } from '../network/trust';
import { getCachedClaim, markApplied, readClaim, type Claim } from '../storage/claims';
import { storeAnswer, type RequestKey } from '../storage/requests';
import { storeSearchAnswer } from '../storage/searches';

const FINGERPRINT_LENGTH = 16;
/** Short, so that one wrong timestamp cannot block later positions for long. */
const TRACK_ORDER_WINDOW_MS = 30 * SECOND_MS;

/** By transaction id. It keeps a repeated or overtaken `on_track` from moving the vehicle back. */
const lastTrackTimes = new LRUCache<string, IsoTime>({ max: 10_000, ttl: TRACK_ORDER_WINDOW_MS });

const getRequestKey = (address: Address): RequestKey => ({
  ...address,
  action: getRequestAction(address),
});

const createUnknownCallbackRejection = (): Rejection =>
  new Rejection(404, 'This seller has no such request or ride');

const requireOwnClaim = (claim: Claim | undefined, address: Address): Claim => {
  if (claim?.sellerId !== address.bpp_id) throw createUnknownCallbackRejection();
  return claim;
};

const getPushTarget = ({ userId, rideId, partnerId }: Claim): PushTarget => ({
  riderId: userId,
  rideId,
  partnerId,
});

/** Returns false if no instance is waiting for this callback. */
export const deliverToWaitingRequest = async (address: Address, answer: Answer): Promise<boolean> =>
  isReply(address) && storeAnswer(getRequestKey(address), answer);

const handleCatalog: CallbackHandler = async ({ address, payload }) => {
  const answer = { sellerId: address.bpp_id, answer: parseAnswer(payload) };
  const outcome = await storeSearchAnswer(getRequestKey(address), answer);
  if (outcome === 'search_unknown') throw createUnknownCallbackRejection();
};

/** For callbacks that say nothing about a booked ride. */
const handleReply: CallbackHandler = async ({ address, payload }) => {
  if (await deliverToWaitingRequest(address, parseAnswer(payload))) return;
  requireOwnClaim(await readClaim(address.transaction_id), address);
};

/** Delivers an order to the request that waits for it, or else applies it to its ride. */
const handleOrder = async (host: AdapterHost, callback: VerifiedCallback): Promise<void> => {
  const { address, payload, body } = callback;
  const answer = parseAnswer(payload);
  if (await deliverToWaitingRequest(address, answer)) return;

  const claim = requireOwnClaim(await readClaim(address.transaction_id), address);
  const update = getPricedUpdate(answer, claim.quotedFare);
  const fingerprint = computeDigest(body).slice(0, FINGERPRINT_LENGTH);
  // Some sellers report the state RIDE_CANCELLED when they only quote the fee.
  const isFeeQuote =
    address.action === 'on_cancel' && isReply(address) && answer.order?.isSoftCancel;
  if (!update || isFeeQuote || claim.applied.includes(fingerprint)) return;

  const target = getPushTarget(claim);
  const isDriverlessCancellation = update.status === 'no_driver' && !answer.errorCode;
  await host.pushUpdate(
    target,
    isDriverlessCancellation ? correctNoDriver(update, await host.getRideStatus(target)) : update,
  );
  const isStatusPush = !isReply(address) && update.status !== undefined;
  // After the update, so that the seller's retry of a failed callback is not taken for a replay.
  await markApplied(address.transaction_id, { fingerprint, isStatusPush });
};

/** Runs every 5 s for each live ride, so it reads and writes no document of the adapter's. */
const handleTracking = async (host: AdapterHost, callback: VerifiedCallback): Promise<void> => {
  const { address, payload } = callback;
  const { transaction_id: transactionId } = address;
  const target = getPushTarget(requireOwnClaim(await getCachedClaim(transactionId), address));
  const { reportedAt, position, tracking, trackingUrl } = parseAnswer(payload).update ?? {};
  if (reportedAt) {
    if (reportedAt <= (lastTrackTimes.get(transactionId) ?? '')) return;
    lastTrackTimes.set(transactionId, reportedAt);
  }
  if (position) await host.pushPosition(target, position);
  else if (tracking) await host.pushUpdate(target, { tracking, trackingUrl });
};

export const createCallbackHandlers = (host: AdapterHost): CallbackHandlers => {
  const handleRideOrder: CallbackHandler = callback => handleOrder(host, callback);
  return {
    on_search: handleCatalog,
    on_select: handleReply,
    on_init: handleReply,
    on_confirm: handleRideOrder,
    on_status: handleRideOrder,
    on_update: handleRideOrder,
    on_cancel: handleRideOrder,
    on_track: callback => handleTracking(host, callback),
    on_rating: handleReply,
  };
};
