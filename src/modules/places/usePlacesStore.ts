import {
  MAX_SAVED_PLACES,
  SAME_PLACE_METRES,
  metresBetween,
  type SavedPlace,
  type Stop,
} from '@kitna/core';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';
import { comparePlaces } from './placeRules';

const MAX_RECENT_PICKS = 8;

interface PlacesState {
  /** Home, Work, then the rest by label. Undefined until this phone has loaded them once. */
  savedPlaces?: SavedPlace[];
  status: LiveStatus;
  /**
   * The limit of the query. It exceeds `MAX_SAVED_PLACES` by one, so that a full result identifies
   * an account with more places than the maximum, which version 1.1.0 allowed.
   */
  readLimit: number;
  /** Latest first. They are never sent to the server. */
  recentPicks: Stop[];
  setStatus: (status: LiveStatus) => void;
  setSavedPlaces: (places: SavedPlace[]) => void;
  /** Applies a committed write, because the listener can lag by seconds after a reconnect. */
  replaceSavedPlace: (previousId: string | undefined, place?: SavedPlace) => void;
  raiseReadLimit: () => void;
  addRecentPick: (pick: Stop) => void;
  clearRecentPicks: () => void;
}

interface Version1States {
  places?: { items?: SavedPlace[] };
  recentPicks?: { picks: Stop[] };
}

export const usePlacesStore = createPersistedStore<PlacesState>(
  (set, get) => ({
    status: 'loading',
    readLimit: MAX_SAVED_PLACES + 1,
    recentPicks: [],
    setStatus: status => set({ status }),
    setSavedPlaces: places => set({ savedPlaces: [...places].sort(comparePlaces) }),
    replaceSavedPlace: (previousId, place) => {
      const otherPlaces = get().savedPlaces?.filter(
        ({ id }) => id !== previousId && id !== place?.id,
      );
      if (otherPlaces) get().setSavedPlaces(place ? [...otherPlaces, place] : otherPlaces);
    },
    raiseReadLimit: () => set(({ readLimit }) => ({ readLimit: readLimit + MAX_SAVED_PLACES })),
    addRecentPick: pick => {
      const otherPicks = get().recentPicks.filter(
        stop => stop.name !== pick.name || metresBetween(stop, pick) > SAME_PLACE_METRES,
      );
      set({ recentPicks: [pick, ...otherPicks].slice(0, MAX_RECENT_PICKS) });
    },
    clearRecentPicks: () => set({ recentPicks: [] }),
  }),
  {
    name: 'places',
    version: 2,
    version1Names: ['places', 'recentPicks'],
    migrate: storedState => {
      const { places, recentPicks } = storedState as Version1States;
      return { savedPlaces: places?.items, recentPicks: recentPicks?.picks ?? [] };
    },
    partialize: ({ savedPlaces, recentPicks }) => ({ savedPlaces, recentPicks }),
  },
);

export const { addRecentPick, clearRecentPicks } = usePlacesStore.getState();
