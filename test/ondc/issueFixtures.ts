import { toIso, type Complaint } from '@kitna/core';
import { createIssueRequest } from '../../functions/src/partners/ondc/complaints/issueRequests';
import { createSampleComplaint } from '../functions/support/sampleComplaint';
import { aRide } from '../functions/support/samples';
import { CONFIG, DRAFT } from './fixtures';

export const createSampleIssueRequest = (fields: Partial<Complaint> = {}) =>
  createIssueRequest(CONFIG.subscriberId, {
    complaint: createSampleComplaint(fields),
    ride: aRide({ status: 'completed' }),
    rider: DRAFT.rider,
    ids: { ...DRAFT.ids, orderId: 'order-1' },
  });

const at = toIso(Date.now());

export const ESCALATED: Partial<Complaint> = { timeline: [{ type: 'escalate', at }] };
export const ACCEPTED: Partial<Complaint> = {
  status: 'resolved',
  timeline: [
    { type: 'answer', at },
    { type: 'accept', at },
  ],
};
export const CLOSED: Partial<Complaint> = {
  status: 'closed',
  timeline: [
    { type: 'escalate', at },
    { type: 'close', at },
  ],
};

/** The content of a callback in which the seller offers a ₹65 refund. */
export const createRefundContent = (issueId: string): object => ({
  message: {
    issue: {
      id: issueId,
      issue_actions: {
        respondent_actions: [{ respondent_action: 'RESOLVED', updated_at: toIso(Date.now()) }],
      },
      resolution: { long_desc: 'We are sorry.', action_triggered: 'REFUND', refund_amount: '65' },
    },
  },
});
