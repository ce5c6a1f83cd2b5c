import { activeRideOf, isUnfinished, mayBeInVehicle, type Ride } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';
import {
  appendPage,
  getIds,
  mergeRides,
  migrateRideCache,
  pruneRideCache,
  replaceFirstPage,
  selectFollowedRides,
} from './rideCache';
import type { CancelRequest, PastFilter, RideCache, RideListName } from './types';

interface RidesState extends RideCache {
  statuses: Record<RideListName, LiveStatus>;
  /** The active ride, once the rider has closed its screen. A restart opens it again. */
  minimisedId?: string;
  /** Ended rides that the rider has closed, which stay followed because they still have SOS. */
  dismissedIds: string[];
  /** By ride id. */
  cancelRequests: Record<string, CancelRequest | undefined>;
  setCancelRequest: (rideId: string, request: CancelRequest) => void;
  clearCancelRequest: (rideId: string) => void;
  setStatus: (listName: RideListName, status: LiveStatus) => void;
  /** Stores `rides`, and follows the unfinished ones. */
  upsertRides: (rides: Ride[]) => void;
  setUnfinishedRides: (rides: Ride[]) => void;
  removeRide: (rideId: string) => void;
  setFirstPage: (filter: PastFilter, page: Ride[]) => void;
  /** Ignores `page` if the list no longer ends with `previousId`. */
  addNextPage: (filter: PastFilter, previousId: string, page: Ride[]) => void;
  /** Records that the rider has seen the ride, so it opens by itself again only if it then ends. */
  markRideSeen: (rideId: string) => void;
  followRides: (rideIds: string[]) => void;
}

export const useRidesStore = createPersistedStore<RidesState, RideCache>(
  (set, get) => ({
    ridesById: {},
    pastLists: {},
    statuses: { upcoming: 'loading', completed: 'loading', cancelled: 'loading' },
    dismissedIds: [],
    cancelRequests: {},

    setCancelRequest: (rideId, request) =>
      set(({ cancelRequests }) => ({ cancelRequests: { ...cancelRequests, [rideId]: request } })),

    clearCancelRequest: rideId =>
      set(({ cancelRequests }) => ({ cancelRequests: { ...cancelRequests, [rideId]: undefined } })),

    setStatus: (listName, status) =>
      set(({ statuses }) => ({ statuses: { ...statuses, [listName]: status } })),

    upsertRides: rides => {
      const { ridesById, followedIds = [] } = get();
      const addedIds = getIds(rides.filter(isUnfinished)).filter(id => !followedIds.includes(id));
      set({
        ridesById: mergeRides(ridesById, rides),
        ...(addedIds.length > 0 && { followedIds: [...followedIds, ...addedIds] }),
      });
    },

    setUnfinishedRides: rides => {
      get().upsertRides(rides);
      if (!get().followedIds) set({ followedIds: [] });
    },

    removeRide: rideId => {
      const ridesById = { ...get().ridesById };
      delete ridesById[rideId];
      set({ ridesById, followedIds: get().followedIds?.filter(id => id !== rideId) });
    },

    setFirstPage: (filter, page) =>
      set(({ ridesById, pastLists }) => ({
        ridesById: mergeRides(ridesById, page),
        pastLists: { ...pastLists, [filter]: replaceFirstPage(pastLists[filter], page) },
      })),

    addNextPage: (filter, previousId, page) => {
      const { ridesById, pastLists } = get();
      const list = pastLists[filter];
      if (list?.ids.at(-1) !== previousId) return;
      set({
        ridesById: mergeRides(ridesById, page),
        pastLists: { ...pastLists, [filter]: appendPage(list, page) },
      });
    },

    followRides: rideIds => {
      const { followedIds = [] } = get();
      if (rideIds.length > 0) set({ followedIds: [...new Set([...followedIds, ...rideIds])] });
    },

    markRideSeen: rideId => {
      const { ridesById, followedIds, dismissedIds } = get();
      const ride = ridesById[rideId];
      if (!ride || !followedIds?.includes(rideId)) return;
      const now = getServerTime();
      if (isUnfinished(ride)) {
        const isActive = activeRideOf(selectFollowedRides(get()), now) === ride;
        if (isActive) set({ minimisedId: rideId });
      } else if (mayBeInVehicle(ride, now)) {
        set({ dismissedIds: [...dismissedIds, rideId] });
      } else {
        set({ followedIds: followedIds.filter(id => id !== rideId) });
      }
    },
  }),
  {
    name: 'rides',
    version: 2,
    version1Names: ['followedRides', 'history', 'lastRide'],
    migrate: migrateRideCache,
    partialize: ({ ridesById, followedIds, pastLists }) => ({ ridesById, followedIds, pastLists }),
    prune: pruneRideCache,
  },
);

export const { clearCancelRequest, markRideSeen } = useRidesStore.getState();

export const getStoredRide = (rideId: string): Ride | undefined =>
  useRidesStore.getState().ridesById[rideId];

export const getFollowedRides = (): Ride[] => selectFollowedRides(useRidesStore.getState());
