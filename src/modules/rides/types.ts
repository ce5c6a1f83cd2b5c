import type { CancelFailure, Ride, RideCancellation } from '@kitna/core';
import type { FailureReason } from '../../infrastructure/failures';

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

/** In rupees. Null if the partner does not state it, which is not ₹0. */
export type CancelFee = number | null;

/** `lost`: a request that got no response turned out to have changed nothing. */
export type CancelFailureReason = CancelFailure | FailureReason | 'lost';

export type CancelProgress =
  | { state: 'pending' }
  /** The request was sent and got no response. */
  | { state: 'unknown' }
  | { state: 'fee_due'; fee: CancelFee }
  | { state: 'failed'; reason: CancelFailureReason };

/** A `cancelRide` call from this phone. Not every outcome of one is stored on the ride. */
export interface CancelRequest {
  progress: CancelProgress;
  acceptedFee: CancelFee;
  /** Server time. */
  sentAt: number;
  /** The ride's `cancellation` at `sentAt`. */
  previousCancellation?: RideCancellation;
}

/** What the screens show of a cancellation. A retry sends `acceptedFee` again. */
export type CancelStatus = CancelProgress & { acceptedFee: CancelFee };
