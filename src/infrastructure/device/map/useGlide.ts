import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker } from '../../mapView';
import { nearestTurn, TURN_MS } from './turning';

type Pose = Required<Pick<MapMarker, 'id' | 'lat' | 'lng' | 'heading'>>;

/** A vehicle covers a few points a second, so this is smooth and spares the battery. */
const STEP_MS = 50;

const between = (from: number, to: number, share: number): number =>
  share >= 1 ? to : from + (to - from) * share;

/** Stepped here because `animateMarkerToCoordinate` does nothing on Google's map for iOS. */
export const useGlide = (marker: MapMarker): Pose => {
  const { id, lat, lng, heading = 0 } = marker;
  const glideMs = useReducedMotion() ? undefined : marker.glideMs;
  const [gliding, setGliding] = useState<Pose>({ id, lat, lng, heading });
  const shown = useRef(gliding);

  useEffect(() => {
    const from = shown.current;
    const sameVehicle = from.id === id;
    if (sameVehicle && from.lat === lat && from.lng === lng && from.heading === heading) return;
    const start = performance.now();
    const steps = setInterval(() => {
      const elapsed = performance.now() - start;
      const share = glideMs && sameVehicle ? elapsed / glideMs : 1;
      shown.current = {
        id,
        lat: between(from.lat, lat, share),
        lng: between(from.lng, lng, share),
        heading: between(
          from.heading,
          nearestTurn(from.heading, heading),
          Math.max(share, elapsed / TURN_MS),
        ),
      };
      setGliding(shown.current);
      if (share >= 1) clearInterval(steps);
    }, STEP_MS);
    return () => clearInterval(steps);
  }, [id, lat, lng, heading, glideMs]);

  return glideMs && gliding.id === id ? gliding : { id, lat, lng, heading };
};
