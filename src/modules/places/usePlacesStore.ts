import {
  MAX_SAVED_PLACES,
  SAME_PLACE_METRES,
  metresBetween,
  type Point,
  type SavedPlace,
  type Stop,
} from '@kitna/core';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';
import { comparePlaces } from './placeRules';

const MAX_RECENT_PICKS = 8;

/** Unlike an id, a point survives a change of kind and is not reused by the next place. */
export const getNoteKey = ({ lat, lng }: Point): string => `${lat},${lng}`;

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
  /** The note for the driver at each saved place, by `getNoteKey`. Kept only on the phone. */
  notes: Record<string, string>;
  setStatus: (status: LiveStatus) => void;
  /** Also removes the note of each place that has been moved or deleted. */
  setSavedPlaces: (places: SavedPlace[]) => void;
  /** Applies a committed write, because the listener can lag by seconds after a reconnect. */
  replaceSavedPlace: (previousId: string | undefined, place?: SavedPlace) => void;
  setPlaceNote: (place: SavedPlace, note: string) => void;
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
    notes: {},
    setStatus: status => set({ status }),
    setSavedPlaces: places => {
      const noteKeys = new Set(places.map(getNoteKey));
      const noteEntries = Object.entries(get().notes).filter(([key]) => noteKeys.has(key));
      set({ savedPlaces: [...places].sort(comparePlaces), notes: Object.fromEntries(noteEntries) });
    },
    replaceSavedPlace: (previousId, place) => {
      const otherPlaces = get().savedPlaces?.filter(
        ({ id }) => id !== previousId && id !== place?.id,
      );
      if (otherPlaces) get().setSavedPlaces(place ? [...otherPlaces, place] : otherPlaces);
    },
    setPlaceNote: (place, note) =>
      set(({ notes }) => ({ notes: { ...notes, [getNoteKey(place)]: note } })),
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
    partialize: ({ savedPlaces, recentPicks, notes }) => ({ savedPlaces, recentPicks, notes }),
  },
);

export const { addRecentPick, clearRecentPicks, setPlaceNote } = usePlacesStore.getState();
