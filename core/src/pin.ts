import { metresBetween, type Point } from './geo';
import { stopSchema, type Stop } from './trip';

/** A pin moved this far has found the place's gate; any further and it is another place. */
export const SAME_PLACE_METRES = 150;

const NEAR_PLACE_METRES = 1000;
const NEAR_PREFIX = 'Near ';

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

/** Names `point` after `place`, or returns undefined if `place` is too far or has no name to give. */
export const createStopNear = (place: Stop, { lat, lng }: Point): Stop | undefined => {
  const hasOwnName =
    !place.address.startsWith(NEAR_PREFIX) && !place.address.includes(coordinatesOf(place));
  if (!hasOwnName || metresBetween(place, { lat, lng }) > NEAR_PLACE_METRES) return undefined;
  const address = NEAR_PREFIX + place.address;
  // The prefix can take a long address past its limit.
  return stopSchema.safeParse({ lat, lng, name: address.split(', ')[0], address, approx: false })
    .data;
};

/** Returns the nearest of `places` within `SAME_PLACE_METRES` of `point`. */
export const findPlaceAt = <Place extends Point>(
  point: Point,
  places: readonly Place[],
): Place | undefined =>
  places
    .filter(place => metresBetween(place, point) <= SAME_PLACE_METRES)
    .sort((a, b) => metresBetween(a, point) - metresBetween(b, point))[0];
