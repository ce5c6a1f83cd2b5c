import { hasTimelineEntry, type ComplaintDecision, type RequestOf } from '@kitna/core';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import type { Write } from '../../infrastructure/writes';
import { decideComplaint, raiseComplaint, subscribeToComplaints } from './complaintsApi';
import { useComplaintsStore } from './useComplaintsStore';

const { getState } = useComplaintsStore;

export const watchComplaints = (): Unsubscribe =>
  subscribeToComplaints({
    getCachedData: () => getState().complaints,
    onResult: getState().receiveComplaints,
  });

export const createComplaintWrite = (request: RequestOf<'raiseComplaint'>): Write => ({
  key: `complaint/${request.rideId}/${request.category}`,
  subject: 'Your complaint',
  verb: 'sent',
  send: () => raiseComplaint(request),
  isApplied: () =>
    getState().complaints.some(
      ({ rideId, category, description, status }) =>
        rideId === request.rideId &&
        category === request.category &&
        description === request.description &&
        (status === 'sending' || status === 'sent'),
    ),
});

export const createDecisionWrite = (complaintId: string, decision: ComplaintDecision): Write => ({
  key: `complaint/${complaintId}`,
  subject: 'Your reply',
  verb: 'sent',
  send: () => decideComplaint({ complaintId, decision }),
  isApplied: () =>
    getState().complaints.some(
      complaint => complaint.id === complaintId && hasTimelineEntry(complaint, decision),
    ),
});
