import {
  bareStop,
  createStopNear,
  pinnedWithin,
  SECOND_MS,
  UNNAMED_PIN_STOP,
  type Point,
  type Stop,
} from '@kitna/core';
import { useEffect, useState } from 'react';
import { useOnline } from '../../infrastructure/connectivity';
import { describePoint } from './placesApi';

const NAME_TIMEOUT_MS = 3 * SECOND_MS;

export interface PinnedStop {
  stop: Stop;
  /** False if the stop has only coordinates. It can still be booked. */
  named: boolean;
}

/** The stop under a pin that began on `place`. Undefined for the moment that its name is awaited. */
export const usePinnedStop = (pin?: Point, place?: Stop): PinnedStop | undefined => {
  const [lookup, setLookup] = useState<Point & { found?: Stop }>();
  const adjustedPlace = pin && place && pinnedWithin(place, pin);
  const { lat, lng } = (!adjustedPlace && pin) || {};
  const currentLookup = lookup?.lat === lat && lookup?.lng === lng ? lookup : undefined;
  const isFound = currentLookup?.found !== undefined;
  const isOnline = useOnline();

  // `isOnline` is a dependency so that a lookup that failed offline is repeated.
  useEffect(() => {
    if (lat === undefined || lng === undefined || isFound) return;
    let isCurrent = true;
    const timer = setTimeout(() => setLookup({ lat, lng }), NAME_TIMEOUT_MS);
    void describePoint({ lat, lng }).then(found => {
      clearTimeout(timer);
      if (isCurrent) setLookup({ lat, lng, found });
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [lat, lng, isFound, isOnline]);

  if (adjustedPlace) return { stop: adjustedPlace, named: true };
  if (!currentLookup) return undefined;
  const namedStop = currentLookup.found ?? (place && createStopNear(place, currentLookup));
  return {
    stop: namedStop ?? bareStop(currentLookup, UNNAMED_PIN_STOP),
    named: Boolean(namedStop),
  };
};
