import { SECOND_MS } from '@kitna/core';
import { getAdapter, type Adapters, type PartnerCall } from '../partners/adapter';
import type { ComplaintCall } from '../partners/complaintAdapter';
import { tryPartnerCall } from '../partners/partnerCall';
import { getRideCollection } from '../platform/firestore';
import { dispatchComplaintEvent } from './complaintStore';
import { parseReply } from './parseReply';
import type { ComplaintEvent, ComplaintState } from './reduceComplaint';

/** For the first attempt, which the rider waits for. The sweep makes the later ones. */
export const FIRST_ATTEMPT_TIMEOUT_MS = 4 * SECOND_MS;

const sendOrPoll = async (
  { complaint, sync }: ComplaintState,
  adapters: Adapters,
  partnerCall: PartnerCall,
): Promise<ComplaintEvent> => {
  const adapter = getAdapter(sync.partner, adapters).complaints;
  const ride = (await getRideCollection(complaint.userId).doc(complaint.rideId).get()).data();
  if (!adapter || !ride) throw new Error(`Complaint ${complaint.id} has no adapter or no ride`);

  const call: ComplaintCall = {
    ...partnerCall,
    complaint,
    ride,
    rider: sync.rider,
    rideState: JSON.parse(sync.rideStateJson),
  };
  if (!sync.pendingAction) {
    return { type: 'partner_reported', reply: parseReply(await adapter.fetchReply(call)) };
  }
  await adapter.send(call, sync.pendingAction);
  return { type: 'action_delivered', action: sync.pendingAction };
};

/**
 * Sends the pending action, or polls for a reply if there is none. A failed call is only logged,
 * because `nextSyncAt` already holds the time of the retry.
 */
export const syncComplaint = async (
  state: ComplaintState,
  adapters: Adapters,
  timeoutMs: number,
): Promise<void> => {
  const { id: complaintId, userId: riderId } = state.complaint;
  const options = { partner: state.sync.partner, riderId, timeoutMs, logFields: { complaintId } };
  const reply = await tryPartnerCall(options, call => sendOrPoll(state, adapters, call));
  if (reply.ok) await dispatchComplaintEvent({ riderId, complaintId }, reply.answer);
};
