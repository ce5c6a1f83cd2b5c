import type { RidePosition } from '@kitna/core';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';
import { getFollowedRides } from '../rides';

interface TrackingState {
  positions: RidePosition[];
  /** Has a status for each ride whose position is subscribed to. */
  statusByRideId: Record<string, LiveStatus | undefined>;
  /** Also evicts the positions of rides that are no longer followed. */
  setPosition: (rideId: string, position: RidePosition | undefined) => void;
  setStatus: (rideId: string, status: LiveStatus | undefined) => void;
}

/** Separate from the rides store, which would otherwise be persisted again on every position. */
export const useTrackingStore = createPersistedStore<TrackingState>(
  (set, get) => ({
    positions: [],
    statusByRideId: {},
    setPosition: (rideId, position) => {
      const followedIds = getFollowedRides().map(ride => ride.id);
      const otherPositions = get().positions.filter(
        other => other.rideId !== rideId && followedIds.includes(other.rideId),
      );
      set({ positions: position ? [...otherPositions, position] : otherPositions });
    },
    setStatus: (rideId, status) =>
      set(({ statusByRideId }) => ({ statusByRideId: { ...statusByRideId, [rideId]: status } })),
  }),
  { name: 'ridePositions', version: 1, partialize: ({ positions }) => ({ positions }) },
);
