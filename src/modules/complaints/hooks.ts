import { isComplaintOpen, type Complaint } from '@kitna/core';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOnline } from '../../infrastructure/connectivity';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { formatComplaintNotice } from './complaintText';
import { fetchTakesComplaints } from './complaintsApi';
import { useComplaintsStore } from './useComplaintsStore';

export const useComplaintsStatus = (): LiveStatus => useComplaintsStore(state => state.status);

/** Newest first. */
export const useRideComplaints = (rideId: string): Complaint[] =>
  useComplaintsStore(
    useShallow(state => state.complaints.filter(complaint => complaint.rideId === rideId)),
  );

export const useOpenComplaints = (): Complaint[] =>
  useComplaintsStore(useShallow(state => state.complaints.filter(isComplaintOpen)));

/** The newest complaint whose notice is unseen. A cached one is ignored, as it may be out of date. */
export const useUnseenComplaint = (now: number): Complaint | undefined =>
  useComplaintsStore(({ complaints, seenUpdates, status }) =>
    status === 'live'
      ? complaints.find(
          complaint =>
            seenUpdates[complaint.id] !== complaint.updatedAt &&
            formatComplaintNotice(complaint, now),
        )
      : undefined,
  );

export const { markComplaintSeen } = useComplaintsStore.getState();

interface TakesComplaintsResult {
  /** Undefined until the server has answered. */
  takesComplaints?: boolean;
  /** Set after a failed request. */
  retry?: () => void;
}

/** Asks the server once for each partner in a session. */
export const useTakesComplaints = (partnerId: string): TakesComplaintsResult => {
  const takesComplaints = useComplaintsStore(state => state.takesComplaintsByPartnerId[partnerId]);
  const [hasFailed, setHasFailed] = useState(false);
  const shouldFetch = useOnline() && takesComplaints === undefined && !hasFailed;

  useEffect(() => {
    if (!shouldFetch) return;
    fetchTakesComplaints(partnerId).then(
      result => useComplaintsStore.getState().setTakesComplaints(partnerId, result),
      () => setHasFailed(true),
    );
  }, [partnerId, shouldFetch]);

  return { takesComplaints, retry: hasFailed ? () => setHasFailed(false) : undefined };
};
