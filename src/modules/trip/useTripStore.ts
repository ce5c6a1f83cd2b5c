import { MINUTE_MS, type IsoTime, type Point, type RideType, type Stop } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import { createPersistedStore } from '../../infrastructure/stores';

/** A fix that has been off screen for longer may be from the other end of a ride. */
const FIX_LIFETIME_MS = 2 * MINUTE_MS;

interface GpsFix {
  stop: Stop;
  hasAddress: boolean;
  /** When the fix was taken or last on screen, by the phone's clock. */
  seenAt: number;
}

interface TripState {
  /** Of cab and auto, the one selected last. The app opens on it. */
  usualRideType: 'cab' | 'auto';
  selectedRideType?: RideType;
  /** The last pickup's point, for the map and the search while there is no pickup. */
  lastArea?: Point;
  /** Takes precedence over `fix`. `chosenAt` is server time. */
  chosenPickup?: { stop: Stop; chosenAt: number };
  /** Undefined for now. `chosenAt` is server time. */
  departure?: { scheduledAt: IsoTime; chosenAt: number };
  fix?: GpsFix;
  /** The GPS read failed or timed out, or there is no permission. */
  hasGpsFailed: boolean;
  /** Identifies the latest GPS read. */
  gpsRequestId?: symbol;
  chooseRideType: (rideType: RideType) => void;
  choosePickup: (stop: Stop) => void;
  clearChosenPickup: () => void;
  chooseDeparture: (scheduledAt: IsoTime | undefined) => void;
  /** Returns Home to the usual ride type, leaving now. */
  resetTripTerms: () => void;
  startGpsRequest: (requestId: symbol) => void;
  failGpsRequest: (requestId: symbol) => void;
  setFix: (stop: Stop, hasAddress: boolean) => void;
  markFixSeen: () => void;
  clearFix: () => void;
}

const toPoint = ({ lat, lng }: Point): Point => ({ lat, lng });

export const useTripStore = createPersistedStore<TripState>(
  (set, get) => ({
    usualRideType: 'cab',
    hasGpsFailed: false,
    chooseRideType: rideType => {
      set({ selectedRideType: rideType });
      if (rideType === 'cab' || rideType === 'auto') set({ usualRideType: rideType });
    },
    choosePickup: stop =>
      set({ chosenPickup: { stop, chosenAt: getServerTime() }, lastArea: toPoint(stop) }),
    clearChosenPickup: () => set({ chosenPickup: undefined }),
    chooseDeparture: scheduledAt =>
      set({ departure: scheduledAt ? { scheduledAt, chosenAt: getServerTime() } : undefined }),
    resetTripTerms: () => set({ selectedRideType: undefined, departure: undefined }),
    startGpsRequest: gpsRequestId =>
      set(({ fix }) => ({
        gpsRequestId,
        hasGpsFailed: false,
        fix: fix && Date.now() - fix.seenAt < FIX_LIFETIME_MS ? fix : undefined,
      })),
    failGpsRequest: requestId => {
      if (get().gpsRequestId === requestId) set({ hasGpsFailed: true });
    },
    setFix: (stop, hasAddress) =>
      set({ fix: { stop, hasAddress, seenAt: Date.now() }, lastArea: toPoint(stop) }),
    markFixSeen: () => set(({ fix }) => ({ fix: fix && { ...fix, seenAt: Date.now() } })),
    clearFix: () => set({ fix: undefined, gpsRequestId: undefined, hasGpsFailed: true }),
  }),
  {
    name: 'habits',
    version: 1,
    partialize: ({ usualRideType, lastArea, chosenPickup }) => ({
      usualRideType,
      lastArea,
      chosenPickup,
    }),
  },
);

export const { chooseDeparture, choosePickup, chooseRideType, resetTripTerms } =
  useTripStore.getState();
