import { HOUR_MS, type Point, type Stop } from '@kitna/core';
import { useEffect } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { createRiderStore } from '../../infrastructure/riderStores';
import { getServices } from '../../infrastructure/services';
import { askForLocation, useLocationPermission } from '../permissions';
import { useSavedPlaces } from '../places';
import { useLastRide } from '../rides';
import { rememberArea, useLastArea } from './habits';
import { forgetPosition, locate, markFixSeen, usePosition } from './position';

const CHOICE_LIFETIME_MS = HOUR_MS;

const useChoice = createRiderStore<{ choice?: { stop: Stop; at: number } }>({});

export interface Pickup {
  stop?: Stop;
  /** There is no stop yet, but the GPS may be about to give one. */
  locating: boolean;
}

/** What the rider chose, else where the phone is. The two are kept apart so GPS overwrites nothing. */
export const usePickup = (): Pickup => {
  const chosen = useChoice(({ choice }) => choice?.stop);
  const here = usePosition(({ fix }) => fix?.stop);
  const gaveUp = usePosition(position => position.gaveUp);
  const stop = chosen ?? here;
  return { stop, locating: !stop && !gaveUp };
};

export const choosePickup = (stop: Stop): void => {
  useChoice.setState({ choice: { stop, at: getServerTime() } });
  rememberArea(stop);
};

const forgetChoice = (): void => useChoice.setState({ choice: undefined });

/** The callback resets the pickup to the GPS position. False if location is denied or stays off. */
export const useReturnToGps = (): (() => Promise<boolean>) => {
  const granted = useLocationPermission() === 'granted';
  return async () => {
    if (!granted && !(await askForLocation())) return false;
    const isGpsEnabled = await getServices().location.enableGps();
    // Android also prompts when only its network provider is off, and there can then be a fix.
    if (!isGpsEnabled && !usePosition.getState().fix) return false;
    forgetChoice();
    void locate();
    return true;
  };
};

/** The best guess at where the rider is looking, for ranking places and aiming a map. */
export const useRiderArea = (): Point | undefined => {
  const { stop } = usePickup();
  const lastArea = useLastArea();
  const places = useSavedPlaces();
  const area = stop ?? lastArea ?? places?.[0];
  return area && { lat: area.lat, lng: area.lng };
};

/** Keeps the pickup true each time the rider comes to look at it. */
export const useFreshPickup = (watched: boolean): void => {
  const permission = useLocationPermission();
  const online = useOnline();
  const lastRideEnd = useLastRide()?.endedAt;

  // Coming online gives a fix that has no address another chance.
  useEffect(() => {
    if (permission && permission !== 'granted') forgetPosition();
    if (permission !== 'granted' || !watched) return;
    void locate();
    return markFixSeen;
  }, [permission, watched, online]);

  // The pickup of this morning's ride is not where this evening's starts.
  useEffect(() => {
    const { choice } = useChoice.getState();
    if (!watched || !choice) return;
    const ridden = lastRideEnd !== undefined && Date.parse(lastRideEnd) > choice.at;
    if (ridden || getServerTime() - choice.at > CHOICE_LIFETIME_MS) forgetChoice();
  }, [watched, lastRideEnd]);
};
