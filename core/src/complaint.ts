import * as z from 'zod';
import type { EndReason, Ride } from './ride';
import { normalizeLine } from './text';
import { DAY_MS, MINUTE_MS, type IsoTime } from './time';

export const COMPLAINT_CATEGORIES = [
  'overcharged',
  'lost_item',
  'extra_demanded',
  'detour',
  'unsafe',
  'other',
] as const;
export type ComplaintCategory = (typeof COMPLAINT_CATEGORIES)[number];

/** Shown to the rider, and sent to the partner as the complaint's subject. */
export const COMPLAINT_TITLES: Record<ComplaintCategory, string> = {
  overcharged: 'I was charged too much',
  lost_item: 'I left something behind',
  extra_demanded: 'The driver asked for extra',
  detour: 'The driver took a long way',
  unsafe: 'I felt unsafe',
  other: 'I had another problem',
};

export const MAX_COMPLAINT_LENGTH = 1000;
const COMPLAINT_WINDOW_MS = 30 * DAY_MS;
const DELIVERY_TIMEOUT_MS = 2 * MINUTE_MS;

/** Tidies each line of `text`, and keeps at most one empty line between paragraphs. */
export const normalizeParagraphs = (text: string): string =>
  text
    .split(/\r\n?|\n/)
    .map(normalizeLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

export const complaintFormSchema = z.object({
  category: z.enum(COMPLAINT_CATEGORIES),
  description: z
    .string()
    .overwrite(normalizeParagraphs)
    .min(1, 'Describe what happened.')
    .max(MAX_COMPLAINT_LENGTH, 'Use at most 1,000 characters.'),
});

/** `close` ends a complaint without accepting an answer. */
export const COMPLAINT_DECISIONS = ['accept', 'escalate', 'close'] as const;
export type ComplaintDecision = (typeof COMPLAINT_DECISIONS)[number];

/** An escalated complaint passes through `sending`, `sent` and `answered` a second time. */
const OPEN_COMPLAINT_STATUSES = ['sending', 'sent', 'answered'] as const;
export type ComplaintStatus = (typeof OPEN_COMPLAINT_STATUSES)[number] | 'resolved' | 'closed';

export interface ComplaintEntry {
  /** `answer` and `question` come from the partner, and the decisions from the rider. */
  type: 'sent' | 'answer' | 'question' | ComplaintDecision | 'expired';
  at: IsoTime;
  /** The partner's own text. */
  message?: string;
  /** The refund that an answer offers, in rupees. Null if the partner states no amount. */
  refund?: number | null;
}

/** `users/{uid}/complaints/{id}` */
export interface Complaint extends z.infer<typeof complaintFormSchema> {
  id: string;
  userId: string;
  rideId: string;
  partnerId: string;
  partnerName: string;
  status: ComplaintStatus;
  /** Oldest first. */
  timeline: ComplaintEntry[];
  /** Set while the status is `sent`. */
  answerDueAt?: IsoTime;
  createdAt: IsoTime;
  updatedAt: IsoTime;
}

/** These end a ride whose booking was sent, and which its partner may hold without having said so. */
const UNANSWERED_END_REASONS: EndReason[] = ['partner_silent', 'closed_while_cancelling'];

export const hasReachedPartner = (ride: Ride): boolean =>
  ride.status === 'completed' ||
  // Rides stored by 1.1.0 have no `confirmedAt`.
  (ride.confirmedAt ?? ride.partnerRideId ?? ride.driver) !== undefined ||
  UNANSWERED_END_REASONS.some(reason => reason === ride.endReason);

export const isInComplaintWindow = ({ endedAt }: Ride, now: number): boolean =>
  endedAt === undefined || now - Date.parse(endedAt) <= COMPLAINT_WINDOW_MS;

export const isComplaintOpen = ({ status }: Complaint): boolean =>
  OPEN_COMPLAINT_STATUSES.some(openStatus => openStatus === status);

export const hasTimelineEntry = ({ timeline }: Complaint, type: ComplaintEntry['type']): boolean =>
  timeline.some(entry => entry.type === type);

/** The partner has still not confirmed the complaint or its escalation. The retries continue. */
export const isDeliveryOverdue = ({ status, updatedAt }: Complaint, now: number): boolean =>
  status === 'sending' && now - Date.parse(updatedAt) > DELIVERY_TIMEOUT_MS;

export const isAnswerOverdue = ({ answerDueAt }: Complaint, now: number): boolean =>
  answerDueAt !== undefined && now >= Date.parse(answerDueAt);

export const hasOpenQuestion = ({ timeline }: Complaint): boolean =>
  timeline.at(-1)?.type === 'question';

/** The complaint is not progressing through Kitna, so the rider should contact the partner. */
export const needsSupportContact = (complaint: Complaint, now: number): boolean =>
  isDeliveryOverdue(complaint, now) ||
  isAnswerOverdue(complaint, now) ||
  hasOpenQuestion(complaint);

export const isDecisionAllowed = (
  complaint: Complaint,
  decision: ComplaintDecision,
  now: number,
): boolean => {
  const isAnswered = complaint.status === 'answered';
  switch (decision) {
    case 'accept':
      return isAnswered;
    case 'escalate':
      return (
        !hasTimelineEntry(complaint, 'escalate') && (isAnswered || isAnswerOverdue(complaint, now))
      );
    case 'close':
      return isAnswered || complaint.status === 'sent';
  }
};
