import type { Point } from '@kitna/core';
import { createPersistedStore } from '../../infrastructure/stores';
import type { BookingAttempt } from './bookingAttempt';

interface BookingState {
  /** The last note for a pickup that is not a saved place, so that it survives a change of fare. */
  unsavedPlaceNote?: Point & { note: string };
  /** The latest attempt, while its outcome is unknown. */
  unresolvedAttempt?: BookingAttempt;
  setUnsavedPlaceNote: (pickup: Point, note: string) => void;
  setUnresolvedAttempt: (attempt: BookingAttempt | undefined) => void;
}

export const useBookingStore = createPersistedStore<BookingState>(
  set => ({
    setUnsavedPlaceNote: ({ lat, lng }, note) => set({ unsavedPlaceNote: { lat, lng, note } }),
    setUnresolvedAttempt: unresolvedAttempt => set({ unresolvedAttempt }),
  }),
  { name: 'booking', version: 1, partialize: ({ unresolvedAttempt }) => ({ unresolvedAttempt }) },
);
