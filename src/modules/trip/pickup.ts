import {
  HOUR_MS,
  findPlaceAt,
  pinnedWithin,
  resolveStopLabel,
  stopAtSavedPlace,
  type Point,
  type SavedPlace,
  type Stop,
} from '@kitna/core';
import { useEffect, useMemo } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { getServices } from '../../infrastructure/services';
import { askForLocation, useLocationPermission } from '../permissions';
import { useSavedPlaces } from '../places';
import { useLastRide } from '../rides';
import { refreshFix } from './position';
import { useTripStore } from './useTripStore';

const CHOSEN_PICKUP_LIFETIME_MS = HOUR_MS;

const { clearChosenPickup, clearFix, markFixSeen } = useTripStore.getState();

interface Pickup {
  stop?: Stop;
  /** There is no stop yet, and a GPS read is in progress. */
  locating: boolean;
}

/** Gives a precise `gpsStop` the label and address of the saved place that it is at, if any. */
const withSavedPlaceLabel = (gpsStop: Stop, places: readonly SavedPlace[]): Stop => {
  const place = gpsStop.approx ? undefined : findPlaceAt(gpsStop, places);
  return (place && pinnedWithin(stopAtSavedPlace(place), gpsStop)) ?? gpsStop;
};

/** Returns the pickup that the rider chose, or else the phone's position. */
export const usePickup = (): Pickup => {
  const storedStop = useTripStore(state => state.chosenPickup?.stop);
  const gpsStop = useTripStore(state => state.fix?.stop);
  const hasGpsFailed = useTripStore(state => state.hasGpsFailed);
  const places = useSavedPlaces();
  const stop = useMemo(() => {
    if (storedStop) return resolveStopLabel(storedStop, places ?? []);
    return gpsStop && withSavedPlaceLabel(gpsStop, places ?? []);
  }, [storedStop, gpsStop, places]);
  return { stop, locating: !stop && !hasGpsFailed };
};

/** The callback resets the pickup to the GPS position. False if location is denied or stays off. */
export const useReturnToGps = (): (() => Promise<boolean>) => {
  const isGranted = useLocationPermission() === 'granted';
  return async () => {
    if (!isGranted && !(await askForLocation())) return false;
    const isGpsEnabled = await getServices().location.enableGps();
    // Android also prompts when only its network provider is off, and there can then be a fix.
    if (!isGpsEnabled && !useTripStore.getState().fix) return false;
    clearChosenPickup();
    void refreshFix();
    return true;
  };
};

/** Returns the best estimate of the rider's area, for ranking places and centring a map. */
export const useRiderArea = (): Point | undefined => {
  const { stop } = usePickup();
  const lastArea = useTripStore(state => state.lastArea);
  const places = useSavedPlaces();
  const area = stop ?? lastArea ?? places?.[0];
  return area && { lat: area.lat, lng: area.lng };
};

/** Reads the GPS, and expires the chosen pickup, each time `isVisible` becomes true. */
export const useFreshPickup = (isVisible: boolean): void => {
  const permission = useLocationPermission();
  const isOnline = useOnline();
  const lastRideEndedAt = useLastRide()?.endedAt;

  // `isOnline` is a dependency so that a fix without an address is looked up again.
  useEffect(() => {
    if (permission && permission !== 'granted') clearFix();
    if (permission !== 'granted' || !isVisible) return;
    void refreshFix();
    return () => void markFixSeen();
  }, [permission, isVisible, isOnline]);

  useEffect(() => {
    const { chosenPickup } = useTripStore.getState();
    if (!isVisible || !chosenPickup) return;
    const { chosenAt } = chosenPickup;
    const hasRiddenSince = lastRideEndedAt !== undefined && Date.parse(lastRideEndedAt) > chosenAt;
    if (hasRiddenSince || getServerTime() - chosenAt > CHOSEN_PICKUP_LIFETIME_MS)
      clearChosenPickup();
  }, [isVisible, lastRideEndedAt]);
};
