import { randomUUID } from 'node:crypto';
import type { ComplaintReply } from '../../functions/src/partners/complaintAdapter';
import { findBooking } from '../partners/bookings';
import { findComplaint, type PartnerComplaint } from '../partners/complaints';
import { postCallback } from './callbacks';
import { dealOfRide, type Deal, type Reply } from './deals';
import { createNack, simulateOrThrow } from './failures';
import { issueMessageSchema, issueStatusMessageSchema } from './issueSchemas';
import { getOrderId } from './orders';

const createRespondentAction = ({ type, repliedAt, message }: ComplaintReply): object =>
  type === 'answer'
    ? { respondent_action: 'RESOLVED', short_desc: 'RESOLVED', updated_at: repliedAt }
    : { respondent_action: 'NEED-MORE-INFO', short_desc: message, updated_at: repliedAt };

const createResolution = ({ message, refund }: ComplaintReply): object => {
  const action = refund === undefined ? 'NO-ACTION' : 'REFUND';
  return {
    action_triggered: action,
    short_desc: action,
    long_desc: message,
    refund_amount: refund?.toFixed(2),
  };
};

const createIssueContent = ({ complaintId, receivedAt, replies }: PartnerComplaint) => {
  const processing = { respondent_action: 'PROCESSING', updated_at: receivedAt };
  const answer = replies.findLast(({ type }) => type === 'answer');
  const issue = {
    id: complaintId,
    issue_actions: { respondent_actions: [processing, ...replies.map(createRespondentAction)] },
    resolution: answer && createResolution(answer),
  };
  return { message: { issue } };
};

const requireComplaint = ({ seller }: Deal, issueId: string): PartnerComplaint => {
  const complaint = findComplaint(issueId, seller.partnerId);
  if (!complaint) throw createNack(seller, 'badRequest');
  return complaint;
};

export const replyToIssue: Reply = (deal, message) => {
  const { issue } = issueMessageSchema.parse(message);
  const booking = findBooking(deal.rideId ?? '');
  if (!booking || issue.order_details.id !== getOrderId(deal, booking)) {
    throw createNack(deal.seller, 'noSuchOrder');
  }
  const isClose = issue.status === 'CLOSED';
  const openAction = issue.issue_type === 'GRIEVANCE' ? 'escalate' : 'open';
  simulateOrThrow(deal, 'complaint', {
    complaintId: issue.id,
    category: issue.sub_category,
    description: issue.description.long_desc,
    action: isClose ? 'close' : openAction,
  });
  return isClose ? undefined : createIssueContent(requireComplaint(deal, issue.id));
};

export const replyToIssueStatus: Reply = (deal, message) => {
  const { issue_id: complaintId } = issueStatusMessageSchema.parse(message);
  simulateOrThrow(deal, 'complaintReply', { complaintId });
  return createIssueContent(requireComplaint(deal, complaintId));
};

export const pushIssueStatus = (complaint: PartnerComplaint): void => {
  const deal = dealOfRide(complaint.rideId);
  if (!deal) return;
  const context = { ...deal.context, message_id: randomUUID() };
  postCallback(deal.seller, 'on_issue_status', context, createIssueContent(complaint));
};
