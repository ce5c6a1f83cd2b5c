import type { Point } from '@kitna/core';
import { createRiderStore } from '../../infrastructure/stores';

interface BookingState {
  /** The last note for a pickup that is not a saved place, so that it survives a change of fare. */
  unsavedPlaceNote?: Point & { note: string };
  setUnsavedPlaceNote: (pickup: Point, note: string) => void;
}

export const useBookingStore = createRiderStore<BookingState>(set => ({
  setUnsavedPlaceNote: ({ lat, lng }, note) => set({ unsavedPlaceNote: { lat, lng, note } }),
}));
