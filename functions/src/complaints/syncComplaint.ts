import { SECOND_MS } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { TokenRefusal, type Adapters } from '../partners/adapter';
import type { ComplaintCall } from '../partners/complaintAdapter';
import { expireLink } from '../partners/linkStore';
import { partnerCall } from '../partners/partnerCall';
import { ridesOf } from '../platform/firestore';
import { dispatchComplaintEvent } from './complaintStore';
import { findRecipient } from './findRecipient';
import { parseReply } from './parseReply';
import type { ComplaintEvent, ComplaintState } from './reduceComplaint';

/** For the first attempt, which the rider waits for. The sweep makes the later ones. */
export const FIRST_ATTEMPT_TIMEOUT_MS = 4 * SECOND_MS;

const callPartner = async (
  { complaint, sync }: ComplaintState,
  adapters: Adapters,
  signal: AbortSignal,
): Promise<ComplaintEvent> => {
  const { id, userId: riderId, rideId, partnerId } = complaint;
  const recipient = await findRecipient(partnerId, adapters);
  const ride = (await ridesOf(riderId).doc(rideId).get()).data();
  if (!recipient || !ride) throw new Error(`Complaint ${id} has no recipient or no ride`);

  const call: ComplaintCall = {
    ...partnerCall({ partner: recipient.partner, riderId, signal }),
    complaint,
    ride,
    rider: sync.rider,
    rideState: JSON.parse(sync.rideStateJson),
  };
  if (!sync.pendingAction) {
    const reply = parseReply(await recipient.adapter.fetchReply(call));
    return { type: 'partner_reported', reply };
  }
  await recipient.adapter.send(call, sync.pendingAction);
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
  const { id: complaintId, userId: riderId, partnerId } = state.complaint;
  const startedAt = Date.now();
  try {
    const pendingEvent = callPartner(state, adapters, AbortSignal.timeout(timeoutMs));
    const event = await pTimeout(pendingEvent, { milliseconds: timeoutMs });
    await dispatchComplaintEvent({ riderId, complaintId }, event);
  } catch (error) {
    // Only the type, because a partner's error message can echo the complaint.
    const errorType = error instanceof Error ? error.constructor.name : typeof error;
    logger.warn('A call about a complaint failed', { complaintId, partnerId, errorType });
    if (error instanceof TokenRefusal) await expireLink(riderId, partnerId, startedAt);
  }
};
