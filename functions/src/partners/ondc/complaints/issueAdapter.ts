import { SECOND_MS } from '@kitna/core';
import type { ComplaintAction, ComplaintAdapter, ComplaintCall } from '../../complaintAdapter';
import { rideStateSchema } from '../flows/rideState';
import type { Network } from '../network/network';
import { createSellerClient, getSellerId, type SellerClient } from '../network/sellerClient';
import { readIssueClaim, writeIssueClaim } from '../storage/issueClaims';
import { createIssueRequest, createIssueStatusRequest } from './issueRequests';

const STATUS_TIMEOUT_MS = 5 * SECOND_MS;

/** Also writes the claim that lets the seller's callbacks reach the complaint. */
const connectToSeller = async (network: Network, call: ComplaintCall): Promise<SellerClient> => {
  const { riderId, partner, complaint, signal } = call;
  const sellerId = getSellerId(partner);
  const { transaction } = rideStateSchema.parse(call.rideState);
  await writeIssueClaim(complaint.id, {
    userId: riderId,
    partnerId: partner.id,
    sellerId,
    transactionId: transaction.transactionId,
  });
  return createSellerClient(network, { riderId, sellerId, transaction, signal });
};

const isKnownToSeller = (seller: SellerClient, issueId: string): Promise<boolean> =>
  seller.fetchAnswer(createIssueStatusRequest(issueId), STATUS_TIMEOUT_MS).then(
    () => true,
    () => false,
  );

const sendIssue = async (
  network: Network,
  call: ComplaintCall,
  action: ComplaintAction,
): Promise<void> => {
  const { complaint, ride, rider } = call;
  const isRepeatedOpen = action === 'open' && (await readIssueClaim(complaint.id)) !== undefined;
  const seller = await connectToSeller(network, call);
  // Only `on_issue` may have been lost, and a seller need not answer an id that it already has.
  if (isRepeatedOpen && (await isKnownToSeller(seller, complaint.id))) return;

  const { ids, orderId = ride.partnerRideId } = rideStateSchema.parse(call.rideState);
  const draft = { complaint, ride, rider, ids: { ...ids, orderId } };
  const request = createIssueRequest(network.config.subscriberId, draft);
  // An ACK does not show that the seller has stored an issue. A close gets no callback.
  if (action === 'close') await seller.send(request);
  else await seller.fetchAnswer(request);
};

/** Complaints over ONDC's Issue and Grievance Management (IGM) 1.0.0. */
export const createIssueAdapter = (network: Network): ComplaintAdapter => ({
  send: (call, action) => sendIssue(network, call, action),
  fetchReply: async call => {
    const seller = await connectToSeller(network, call);
    await seller.send(createIssueStatusRequest(call.complaint.id));
    // The reply arrives as `on_issue_status`.
    return null;
  },
});
