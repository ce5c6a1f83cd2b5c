import {
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
  isComplaintOpen,
  isDecisionAllowed,
  toIso,
  type Complaint,
  type ComplaintDecision,
  type ComplaintEntry,
  type ComplaintStatus,
  type IsoTime,
  type Partner,
} from '@kitna/core';
import type { ComplaintAction, ComplaintCall, ComplaintReply } from '../partners/complaintAdapter';

const ANSWER_TIMEOUT_MS = DAY_MS;
/** A complaint expires after this long without a change. */
const IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** Longer than a partner call, so that two calls about one action never overlap. */
export const MIN_SYNC_DELAY_MS = 20 * SECOND_MS;
const MAX_SYNC_DELAY_MS = HOUR_MS;
/** Further replies are dropped, so that a partner cannot fill the document. */
const MAX_TIMELINE_LENGTH = 40;

/** `users/{uid}/complaintSyncs/{id}`: the server-only half of a complaint. */
export interface ComplaintSync {
  /** As it was when the ride was booked, so that a later `externalId` gets none of the rider's data. */
  partner: Partner;
  rider: ComplaintCall['rider'];
  /** The adapter's ride state as JSON. It is copied, because a complaint can outlive the booking. */
  rideStateJson: string;
  /** The action that the partner has yet to confirm. */
  pendingAction?: ComplaintAction;
  lastRepliedAt?: IsoTime;
  /** When the next retry or poll is due, in epoch ms. */
  nextSyncAt: number;
}

export interface ComplaintState {
  complaint: Complaint;
  sync: ComplaintSync;
}

export type ComplaintEvent =
  | { type: 'sync_started' }
  | { type: 'action_delivered'; action: ComplaintAction }
  | { type: 'partner_reported'; reply?: ComplaintReply }
  | { type: 'rider_decided'; decision: ComplaintDecision };

const DECISION_RESULTS: Record<ComplaintDecision, [ComplaintStatus, ComplaintAction]> = {
  accept: ['resolved', 'close'],
  escalate: ['sending', 'escalate'],
  close: ['closed', 'close'],
};

/** Nothing is left to send or to poll for. */
export const isSettled = ({ complaint, sync }: ComplaintState): boolean =>
  !isComplaintOpen(complaint) && sync.pendingAction === undefined;

const appendEntry = (
  complaint: Complaint,
  entry: Omit<ComplaintEntry, 'at'>,
  status: ComplaintStatus,
  now: number,
): Complaint => ({
  ...complaint,
  status,
  timeline: [...complaint.timeline, { ...entry, at: toIso(now) }],
  answerDueAt:
    status === 'sent' ? (complaint.answerDueAt ?? toIso(now + ANSWER_TIMEOUT_MS)) : undefined,
  updatedAt: toIso(now),
});

const applyDelivery = (
  state: ComplaintState,
  action: ComplaintAction,
  now: number,
): ComplaintState => {
  const { complaint, sync } = state;
  if (sync.pendingAction !== action) return state;
  const isSending = complaint.status === 'sending';
  return {
    complaint: isSending ? appendEntry(complaint, { type: 'sent' }, 'sent', now) : complaint,
    sync: { ...sync, pendingAction: undefined },
  };
};

const applyReply = (state: ComplaintState, reply: ComplaintReply, now: number): ComplaintState => {
  const { complaint } = state;
  const { repliedAt, type, message, refund } = reply;
  const isNewer = repliedAt > (state.sync.lastRepliedAt ?? '');
  const hasRoom = complaint.timeline.length < MAX_TIMELINE_LENGTH;
  if (!isComplaintOpen(complaint) || !isNewer || !hasRoom) return state;

  const sync = { ...state.sync, lastRepliedAt: repliedAt };
  // Some partners date an unchanged reply with the time of each poll.
  const last = complaint.timeline.at(-1);
  if (last?.type === type && last.message === message && last.refund === refund) {
    return { complaint, sync };
  }
  const status = type === 'answer' ? 'answered' : complaint.status;
  return { complaint: appendEntry(complaint, { type, message, refund }, status, now), sync };
};

const applyDecision = (
  state: ComplaintState,
  decision: ComplaintDecision,
  now: number,
): ComplaintState => {
  if (!isDecisionAllowed(state.complaint, decision, now)) return state;
  const [status, pendingAction] = DECISION_RESULTS[decision];
  return {
    complaint: appendEntry(state.complaint, { type: decision }, status, now),
    sync: { ...state.sync, pendingAction },
  };
};

const getExpiryTime = ({ updatedAt }: Complaint): number => Date.parse(updatedAt) + IDLE_TIMEOUT_MS;

const applyExpiry = (state: ComplaintState, now: number): ComplaintState => {
  const { complaint, sync } = state;
  if (now < getExpiryTime(complaint)) return state;
  const isOpen = isComplaintOpen(complaint);
  return {
    complaint: isOpen ? appendEntry(complaint, { type: 'expired' }, 'closed', now) : complaint,
    sync: { ...sync, pendingAction: undefined },
  };
};

const applyEvent = (state: ComplaintState, event: ComplaintEvent, now: number): ComplaintState => {
  switch (event.type) {
    case 'sync_started':
      return applyExpiry(state, now);
    case 'action_delivered':
      return applyDelivery(state, event.action, now);
    case 'partner_reported': {
      const openedState = applyDelivery(state, 'open', now);
      return event.reply ? applyReply(openedState, event.reply, now) : openedState;
    }
    case 'rider_decided':
      return applyDecision(state, event.decision, now);
  }
};

/** Backs off exponentially: the delay is half the time since the complaint last changed. */
const getNextSyncTime = ({ complaint, sync }: ComplaintState, now: number): number => {
  if (complaint.status === 'answered' && !sync.pendingAction) return getExpiryTime(complaint);
  const delayMs = Math.round((now - Date.parse(complaint.updatedAt)) / 2);
  return now + Math.min(Math.max(delayMs, MIN_SYNC_DELAY_MS), MAX_SYNC_DELAY_MS);
};

/** Returns `state` itself if `event` changes nothing. */
export const reduceComplaint = (
  state: ComplaintState,
  event: ComplaintEvent,
  now: number,
): ComplaintState => {
  const nextState = applyEvent(state, event, now);
  const isSyncDue = event.type === 'sync_started' && now >= state.sync.nextSyncAt;
  if (nextState === state && !isSyncDue) return state;
  return { ...nextState, sync: { ...nextState.sync, nextSyncAt: getNextSyncTime(nextState, now) } };
};
