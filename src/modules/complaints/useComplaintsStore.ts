import type { Complaint, IsoTime } from '@kitna/core';
import type { LiveResult, LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';

interface ComplaintsState {
  /** Newest first. */
  complaints: Complaint[];
  status: LiveStatus;
  takesComplaintsByPartnerId: Partial<Record<string, boolean>>;
  /** By complaint id, its `updatedAt` when the rider last saw its notice. */
  seenUpdates: Partial<Record<string, IsoTime>>;
  markComplaintSeen: (complaint: Complaint) => void;
  receiveComplaints: (result: LiveResult<Complaint[]>) => void;
  setTakesComplaints: (partnerId: string, takesComplaints: boolean) => void;
}

export const useComplaintsStore = createPersistedStore<ComplaintsState>(
  set => ({
    complaints: [],
    status: 'loading',
    takesComplaintsByPartnerId: {},
    seenUpdates: {},
    markComplaintSeen: ({ id, updatedAt }) =>
      set(({ seenUpdates }) => ({ seenUpdates: { ...seenUpdates, [id]: updatedAt } })),
    receiveComplaints: ({ data: complaints = [], status }) => set({ complaints, status }),
    setTakesComplaints: (partnerId, takesComplaints) =>
      set(({ takesComplaintsByPartnerId: previous }) => ({
        takesComplaintsByPartnerId: { ...previous, [partnerId]: takesComplaints },
      })),
  }),
  {
    name: 'complaints',
    version: 1,
    partialize: ({ complaints, seenUpdates }) => ({ complaints, seenUpdates }),
  },
);
