import { loadCatalog } from '../../catalog/loadCatalog';
import type { AdapterHost } from '../adapter';
import type { Network } from './network';
import { readAnswer } from './readers/callback';
import { Rejection } from './rejection';
import { digestOf } from './signing';
import { markApplied, readClaim, storeAnswer } from './store';
import { verifyCallback, type Delivery } from './trust';

const FINGERPRINT_LENGTH = 16;

/** An answer goes to whoever waits for it, and anything else to the ride that it is about. */
export const receiveCallback = async (
  network: Network,
  host: AdapterHost,
  delivery: Delivery,
): Promise<void> => {
  const { partners } = await loadCatalog();
  const { address, callback } = await verifyCallback(network, partners, delivery);
  const { bpp_id: sellerId, transaction_id: transactionId } = address;
  const answer = readAnswer(callback);
  const request = { ...address, action: address.action.replace(/^on_/, '') };
  if (await storeAnswer(request, { ...answer, sellerId })) return;

  const claim = await readClaim(transactionId);
  if (claim?.sellerId !== sellerId)
    throw new Rejection(404, 'This seller has no such request or ride');
  const fingerprint = digestOf(delivery.body).slice(0, FINGERPRINT_LENGTH);
  if (!answer.update || claim.applied.includes(fingerprint)) return;

  const { userId: riderId, rideId, partnerId } = claim;
  await host.pushUpdate({ riderId, rideId, partnerId }, answer.update);
  // Only now, so that the seller's retry of a push that failed is not taken for a replay.
  await markApplied(transactionId, fingerprint);
};
