import {
  COMPLAINT_TITLES,
  hasTimelineEntry,
  isUnfinished,
  type Complaint,
  type ComplaintCategory,
  type ComplaintEntry,
  type Ride,
} from '@kitna/core';
import type { ComplaintCall } from '../../complaintAdapter';
import type { Request } from '../mapping/envelope';
import { DOMAIN, type OrderIds } from '../protocol';

/**
 * A sub-category is mandatory, and sellers refuse unknown ones. ONDC has none for `unsafe` or
 * `other`, so those use the nearest, and `short_desc` gives the real subject.
 */
const ISSUE_CATEGORIES: Record<ComplaintCategory, { category: string; sub_category: string }> = {
  overcharged: { category: 'PAYMENT', sub_category: 'PMT112' },
  lost_item: { category: 'ORDER', sub_category: 'ORD111' },
  extra_demanded: { category: 'PAYMENT', sub_category: 'PMT111' },
  detour: { category: 'FULFILLMENT', sub_category: 'FLM112' },
  unsafe: { category: 'FULFILLMENT', sub_category: 'FLM112' },
  other: { category: 'FULFILLMENT', sub_category: 'FLM111' },
};

const COMPLAINANT_ACTIONS: Partial<Record<ComplaintEntry['type'], object>> = {
  escalate: { complainant_action: 'ESCALATE', short_desc: 'The complaint is not resolved' },
  accept: { complainant_action: 'CLOSE', short_desc: 'The rider accepted the resolution' },
  close: { complainant_action: 'CLOSE', short_desc: 'The rider closed the complaint' },
};

const RATINGS: Partial<Record<Complaint['status'], string>> = {
  resolved: 'THUMBS-UP',
  closed: 'THUMBS-DOWN',
};

interface IssueDraft extends Pick<ComplaintCall, 'complaint' | 'ride' | 'rider'> {
  ids: OrderIds;
}

const getOrderState = (ride: Ride): string => {
  if (isUnfinished(ride)) return 'ACTIVE';
  return ride.status === 'completed' ? 'COMPLETED' : 'CANCELLED';
};

const createComplainantActions = (
  subscriberId: string,
  { complaint, rider }: IssueDraft,
): object[] => {
  const opening = {
    complainant_action: 'OPEN',
    short_desc: COMPLAINT_TITLES[complaint.category],
    updated_at: complaint.createdAt,
  };
  const decisions = complaint.timeline
    .filter(({ type }) => type in COMPLAINANT_ACTIONS)
    .map(({ type, at }) => ({ ...COMPLAINANT_ACTIONS[type], updated_at: at }));
  const author = {
    org: { name: `${subscriberId}::${DOMAIN}` },
    person: { name: rider.name },
    contact: { phone: rider.phone },
  };
  return [opening, ...decisions].map(action => ({ ...action, updated_by: author }));
};

/**
 * Opens, escalates or closes an issue, according to the complaint's timeline. It always holds the
 * whole issue, because Namma Yatri refuses a close that lacks the category and the order.
 */
export const createIssueRequest = (subscriberId: string, draft: IssueDraft): Request => {
  const { complaint, ride, rider, ids } = draft;
  const state = getOrderState(ride);
  const rating = RATINGS[complaint.status];
  const issue = {
    id: complaint.id,
    ...ISSUE_CATEGORIES[complaint.category],
    complainant_info: { person: { name: rider.name }, contact: { phone: rider.phone } },
    order_details: {
      id: ids.orderId,
      state,
      provider_id: ids.providerId,
      items: [{ id: ids.itemId, quantity: 1 }],
      fulfillments: [{ id: ids.fulfillmentId, state }],
    },
    description: {
      short_desc: COMPLAINT_TITLES[complaint.category],
      long_desc: complaint.description,
    },
    source: { network_participant_id: subscriberId, type: 'CONSUMER' },
    expected_response_time: { duration: 'PT2H' },
    expected_resolution_time: { duration: 'P1D' },
    status: rating ? 'CLOSED' : 'OPEN',
    issue_type: hasTimelineEntry(complaint, 'escalate') ? 'GRIEVANCE' : 'ISSUE',
    issue_actions: { complainant_actions: createComplainantActions(subscriberId, draft) },
    rating,
    created_at: complaint.createdAt,
    updated_at: complaint.updatedAt,
  };
  return { action: 'issue', message: { issue } };
};

export const createIssueStatusRequest = (issueId: string): Request => ({
  action: 'issue_status',
  message: { issue_id: issueId },
});
