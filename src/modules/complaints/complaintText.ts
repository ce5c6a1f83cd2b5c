import {
  formatDayAndClock,
  formatInlineDayAndClock,
  formatFare,
  formatRupees,
  hasOpenQuestion,
  isAnswerOverdue,
  isDeliveryOverdue,
  type Complaint,
  type ComplaintCategory,
  type ComplaintEntry,
  type Ride,
} from '@kitna/core';

/** An overcharge starts with the estimate and the final fare. */
export const getInitialDescription = (ride: Ride, category: ComplaintCategory): string => {
  const { fareFinal = 0, fareMax } = ride;
  if (category !== 'overcharged' || fareFinal <= fareMax) return '';
  return `The estimate was ${formatFare(ride)}, but I was charged ${formatRupees(fareFinal)}.`;
};

export interface TimelineStep {
  state: 'done' | 'waiting' | 'attention';
  title: string;
  detail: string;
  /** The partner's own text. */
  message?: string;
}

const formatAnswer = (partnerName: string, refund: ComplaintEntry['refund']): string => {
  if (refund === undefined) return `${partnerName} has answered`;
  if (refund === null) return `${partnerName} offers a refund`;
  return `${partnerName} offers a ${formatRupees(refund)} refund`;
};

const formatEntry = ({ partnerName, timeline }: Complaint, entry: ComplaintEntry): string => {
  switch (entry.type) {
    case 'sent':
      return entry === timeline[0]
        ? `Sent to ${partnerName}`
        : `${partnerName} has your escalation`;
    case 'answer':
      return formatAnswer(partnerName, entry.refund);
    case 'question':
      return `${partnerName} asks you to contact their support`;
    case 'escalate':
      return 'You escalated it';
    case 'accept':
      return 'You accepted the answer';
    case 'close':
      return 'You closed it';
    case 'expired':
      return 'Closed after 30 days without news';
  }
};

const getPendingStep = (complaint: Complaint, now: number): TimelineStep | undefined => {
  const { status, partnerName, answerDueAt } = complaint;
  if (status === 'sending') {
    return isDeliveryOverdue(complaint, now)
      ? {
          state: 'attention',
          title: `${partnerName} has not confirmed getting it`,
          detail: 'We will keep trying. Please contact their support too.',
        }
      : { state: 'waiting', title: `Sending to ${partnerName}…`, detail: 'You need not wait here' };
  }
  if (!answerDueAt) return undefined;
  const detail = `Due ${formatInlineDayAndClock(answerDueAt, now)}`;
  return isAnswerOverdue(complaint, now)
    ? { state: 'attention', title: 'The answer is overdue', detail }
    : { state: 'waiting', title: 'Waiting for an answer', detail };
};

/** What has happened, oldest first, and then what the complaint is waiting for. */
export const getTimelineSteps = (complaint: Complaint, now: number): TimelineStep[] => {
  const pastSteps = complaint.timeline.map<TimelineStep>(entry => ({
    state: 'done',
    title: formatEntry(complaint, entry),
    detail: formatDayAndClock(entry.at, now),
    message: entry.message,
  }));
  const pendingStep = getPendingStep(complaint, now);
  return pendingStep ? [...pastSteps, pendingStep] : pastSteps;
};

/** Undefined unless `complaint` needs the rider's attention. */
export const formatComplaintNotice = (complaint: Complaint, now: number): string | undefined => {
  const { partnerName, status } = complaint;
  if (isDeliveryOverdue(complaint, now))
    return `${partnerName} has not confirmed getting your complaint.`;
  if (status === 'answered') return `${partnerName} has answered your complaint.`;
  if (hasOpenQuestion(complaint)) return `${partnerName} has a question about your complaint.`;
  if (isAnswerOverdue(complaint, now)) return `${partnerName} is late answering your complaint.`;
  return undefined;
};

export const formatDeletionWarning = (openComplaints: Complaint[]): string | undefined => {
  const [first, ...others] = openComplaints;
  if (!first) return undefined;
  const subject =
    others.length === 0
      ? `an open complaint with ${first.partnerName}`
      : `${openComplaints.length} open complaints`;
  return `You have ${subject}. You won’t be able to see or accept an answer or a refund.`;
};
