import { metresBetween, type Point } from './geo';
import type { Stop } from './trip';

/** A pin moved this far has found the place's gate; any further and it is another place. */
export const SAME_PLACE_METRES = 150;

/** A point that nothing is known about. Its coordinates are an address that a driver can use. */
export const bareStop = ({ lat, lng }: Point, name: string): Stop => ({
  lat,
  lng,
  name,
  address: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  approx: false,
});

/** The place under its own name at the pin that the rider checked, unless the pin has left it. */
export const pinnedWithin = (place: Stop, { lat, lng }: Point): Stop | undefined =>
  metresBetween(place, { lat, lng }) <= SAME_PLACE_METRES
    ? { ...place, lat, lng, approx: false }
    : undefined;
