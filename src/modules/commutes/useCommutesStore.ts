import type { Commute, IsoTime, RideSample } from '@kitna/core';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';

export const MAX_RIDE_SAMPLES = 200;

interface CommutesState {
  /** Oldest first. Undefined until this phone has loaded them once. */
  commutes?: Commute[];
  status: LiveStatus;
  /** The rider's latest completed rides, latest first. */
  rideSamples: RideSample[];
  setStatus: (status: LiveStatus) => void;
  setCommutes: (commutes: Commute[]) => void;
  /** Applies a committed write, because the listener can lag by seconds after a reconnect. */
  replaceCommute: (id: string, commute?: Commute) => void;
  /** Replaces the samples that ended at or after `since`. */
  replaceRideSamples: (since: IsoTime, samples: RideSample[]) => void;
}

export const useCommutesStore = createPersistedStore<CommutesState>(
  (set, get) => ({
    status: 'loading',
    rideSamples: [],
    setStatus: status => set({ status }),
    setCommutes: commutes =>
      set({ commutes: [...commutes].sort((a, b) => a.createdAt.localeCompare(b.createdAt)) }),
    replaceCommute: (id, commute) => {
      const otherCommutes = get().commutes?.filter(other => other.id !== id);
      if (otherCommutes) get().setCommutes(commute ? [...otherCommutes, commute] : otherCommutes);
    },
    replaceRideSamples: (since, samples) => {
      const olderSamples = get().rideSamples.filter(({ endedAt }) => endedAt < since);
      set({ rideSamples: [...samples, ...olderSamples].slice(0, MAX_RIDE_SAMPLES) });
    },
  }),
  {
    name: 'commutes',
    version: 1,
    partialize: ({ commutes, rideSamples }) => ({ commutes, rideSamples }),
  },
);
