import { metresBetween, type Point } from './geo';
import type { Stop } from './trip';

/** A pin moved this far has found the place's gate; any further and it is another place. */
export const SAME_PLACE_METRES = 150;

const coordinatesOf = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** A point that nothing is known about. Its coordinates are an address that a driver can use. */
export const bareStop = ({ lat, lng }: Point, name: string): Stop => ({
  lat,
  lng,
  name,
  address: coordinatesOf({ lat, lng }),
  approx: false,
});

/** The place under its own name at the pin that the rider checked, unless the pin has left it. */
export const pinnedWithin = (place: Stop, { lat, lng }: Point): Stop | undefined => {
  if (metresBetween(place, { lat, lng }) > SAME_PLACE_METRES) return undefined;
  const address = place.address.replace(coordinatesOf(place), coordinatesOf({ lat, lng }));
  return { ...place, lat, lng, address, approx: false };
};

/** Returns the nearest of `places` within `SAME_PLACE_METRES` of `point`. */
export const findPlaceAt = <Place extends Point>(
  point: Point,
  places: readonly Place[],
): Place | undefined =>
  places
    .filter(place => metresBetween(place, point) <= SAME_PLACE_METRES)
    .sort((a, b) => metresBetween(a, point) - metresBetween(b, point))[0];
