import { selectLastRatedRides, type QuoteFilters, type RatedRide, type Trip } from '@kitna/core';
import isEqual from 'fast-deep-equal';
import { createPersistedStore } from '../../infrastructure/stores';
import type { Comparison } from './comparison';

/** What the Compare screen shows. */
export interface CompareTarget {
  /** Its `rideType` is the selected tab. */
  trip: Trip;
  setAsidePartnerIds: string[];
}

interface QuotesState {
  /** By `getComparisonKey`. */
  comparisons: Record<string, Comparison>;
  target?: CompareTarget;
  filters: QuoteFilters;
  /** The latest rated ride with each partner. */
  ratedRides: RatedRide[];
  /** This phone has read the ratings of rides that are older than its ride lists. */
  hasOlderRatings: boolean;
  setComparison: (key: string, comparison: Comparison) => void;
  removeComparison: (key: string) => void;
  setTarget: (target: CompareTarget) => void;
  /** Switches between the ride types of the target's comparison, without a request. */
  selectRideType: (rideType: Trip['rideType']) => void;
  updateFilters: (changes: QuoteFilters) => void;
  clearFilters: () => void;
  addRatings: (rides: RatedRide[]) => void;
  addOlderRatings: (rides: RatedRide[]) => void;
}

export const useQuotesStore = createPersistedStore<QuotesState>(
  (set, get) => ({
    comparisons: {},
    filters: {},
    ratedRides: [],
    hasOlderRatings: false,

    setComparison: (key, comparison) =>
      set(({ comparisons }) => ({ comparisons: { ...comparisons, [key]: comparison } })),

    removeComparison: key => {
      const comparisons = { ...get().comparisons };
      delete comparisons[key];
      set({ comparisons });
    },

    setTarget: target => set({ target }),

    selectRideType: rideType =>
      set(({ target }) => ({
        target: target && { ...target, trip: { ...target.trip, rideType } },
      })),

    updateFilters: changes => set(({ filters }) => ({ filters: { ...filters, ...changes } })),

    clearFilters: () => set({ filters: {} }),

    addRatings: rides => {
      const ratedRides = selectLastRatedRides([...get().ratedRides, ...rides]);
      if (!isEqual(ratedRides, get().ratedRides)) set({ ratedRides });
    },

    addOlderRatings: rides => {
      get().addRatings(rides);
      set({ hasOlderRatings: true });
    },
  }),
  {
    name: 'quotes',
    version: 1,
    partialize: ({ filters, ratedRides, hasOlderRatings }) => ({
      filters,
      ratedRides,
      hasOlderRatings,
    }),
  },
);

export const { selectRideType, updateFilters, clearFilters } = useQuotesStore.getState();
