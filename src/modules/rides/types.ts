import type { Ride } from '@kitna/core';

export const PAGE_SIZE = 20;

export const PAST_FILTERS = ['completed', 'cancelled'] as const;

export type PastFilter = (typeof PAST_FILTERS)[number];

export type RideListName = 'upcoming' | PastFilter;

export interface PastRideList {
  /** Latest `endedAt` first. */
  ids: string[];
  hasMore: boolean;
}

/** The persisted part of the rides store. A list is undefined until this phone has loaded it. */
export interface RideCache {
  ridesById: Record<string, Ride>;
  /** Every unfinished ride, and each ended one until the rider has seen how it ended. */
  followedIds?: string[];
  pastLists: Partial<Record<PastFilter, PastRideList>>;
}
