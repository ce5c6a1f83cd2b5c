import { resolveStopLabel, type SavedPlace, type Stop } from '@kitna/core';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { getNoteKey, usePlacesStore } from './usePlacesStore';

/** Returns undefined until this phone has loaded the places once. */
export const useSavedPlaces = (): SavedPlace[] | undefined =>
  usePlacesStore(state => state.savedPlaces);

export const useSavedPlacesStatus = (): LiveStatus => usePlacesStore(state => state.status);

/** Returns a callback that loads more saved places, or undefined if all of them are loaded. */
export const useLoadMorePlaces = (): (() => void) | undefined =>
  usePlacesStore(({ savedPlaces, readLimit, raiseReadLimit }) =>
    savedPlaces?.length === readLimit ? raiseReadLimit : undefined,
  );

/** Returns the stops that the rider chose most recently, latest first. */
export const useRecentPicks = (): Stop[] => {
  const places = useSavedPlaces() ?? [];
  return usePlacesStore(state => state.recentPicks).map(pick => resolveStopLabel(pick, places));
};

/** Returns the note for the driver that the rider last saved with `place` as the pickup. */
export const usePlaceNote = (place: SavedPlace | undefined): string | undefined =>
  usePlacesStore(state => place && state.notes[getNoteKey(place)]);
