import type { PartnerLink } from '@kitna/core';
import type { LiveResult, LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';

interface PartnerLinksState {
  /** Includes expired and revoked links. Undefined until this phone has loaded them once. */
  links?: PartnerLink[];
  status: LiveStatus;
  receiveLinks: (result: LiveResult<PartnerLink[]>) => void;
}

export const usePartnerLinksStore = createPersistedStore<PartnerLinksState>(
  set => ({
    status: 'loading',
    receiveLinks: ({ data, status }) => set({ links: data, status }),
  }),
  { name: 'partnerLinks', version: 1, partialize: ({ links }) => ({ links }) },
);
