import { EventEmitter } from 'node:events';
import { toIso, type IsoTime } from '@kitna/core';
import type {
  ComplaintAction,
  ComplaintReply,
} from '../../functions/src/partners/complaintAdapter';

interface ComplaintRequest {
  complaintId: string;
  rideId: string;
  riderId: string;
  partnerId: string;
  category: string;
  description: string;
}

export interface PartnerComplaint extends ComplaintRequest {
  receivedAt: IsoTime;
  /** Each action once, in the order received. */
  actions: ComplaintAction[];
  /** Oldest first. */
  replies: ComplaintReply[];
}

const complaints = new Map<string, PartnerComplaint>();

export const complaintEvents = new EventEmitter<{ reply: [PartnerComplaint] }>();

export const findComplaint = (
  complaintId: string,
  partnerId: string,
): PartnerComplaint | undefined => {
  const complaint = complaints.get(complaintId);
  return complaint?.partnerId === partnerId ? complaint : undefined;
};

/** Oldest first. */
export const listComplaints = (riderId: string): PartnerComplaint[] =>
  [...complaints.values()].filter(complaint => complaint.riderId === riderId);

/** Undefined if `action` escalates or closes a complaint that the partner does not have. */
export const receiveComplaintAction = (
  request: ComplaintRequest,
  action: ComplaintAction,
): PartnerComplaint | undefined => {
  const { complaintId, partnerId } = request;
  if (action === 'open' && !complaints.has(complaintId)) {
    complaints.set(complaintId, {
      ...request,
      receivedAt: toIso(Date.now()),
      actions: [],
      replies: [],
    });
  }
  const complaint = findComplaint(complaintId, partnerId);
  if (complaint && !complaint.actions.includes(action)) complaint.actions.push(action);
  return complaint;
};

export const addReply = (
  complaint: PartnerComplaint,
  reply: Omit<ComplaintReply, 'repliedAt'>,
): void => {
  complaint.replies.push({ ...reply, repliedAt: toIso(Date.now()) });
};
