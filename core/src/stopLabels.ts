import { metresBetween } from './geo';
import { SAME_PLACE_METRES } from './pin';
import type { SavedPlace } from './place';
import { stopTitle, type Stop, type Trip } from './trip';

export const UNNAMED_PIN_STOP = 'Dropped pin';

/** Booked rides store this name and are offered again, so it must not mean "current position". */
export const UNNAMED_GPS_STOP = 'Pinned location';

/** Returns true for a pin or a GPS position whose address is only its coordinates. */
export const isUnnamedStop = ({ name }: Stop): boolean =>
  name === UNNAMED_PIN_STOP || name === UNNAMED_GPS_STOP;

/** The address of a search result starts with its name. Any other name is a saved place's label. */
const hasSavedLabel = (stop: Stop): boolean =>
  stop.name !== undefined &&
  !isUnnamedStop(stop) &&
  !`${stop.address}, `.startsWith(`${stop.name}, `);

/**
 * Returns `stop` without its label if that saved place has moved or been deleted, or with the new
 * label if it has been renamed. Otherwise returns the same object.
 */
export const resolveStopLabel = (stop: Stop, places: readonly SavedPlace[]): Stop => {
  if (!hasSavedLabel(stop)) return stop;
  const { name: label, ...unlabelledStop } = stop;
  const nearbyPlaces = places.filter(place => metresBetween(place, stop) <= SAME_PLACE_METRES);
  if (nearbyPlaces.some(place => place.label === label)) return stop;
  const renamedPlace = nearbyPlaces.find(place => place.address === stop.address);
  return renamedPlace ? { ...stop, name: renamedPlace.label } : unlabelledStop;
};

/** Applies `resolveStopLabel` to both stops. Returns the same object if neither changes. */
export const resolveTripLabels = (trip: Trip, places: readonly SavedPlace[]): Trip => {
  const pickup = resolveStopLabel(trip.pickup, places);
  const drop = trip.drop && resolveStopLabel(trip.drop, places);
  return pickup === trip.pickup && drop === trip.drop ? trip : { ...trip, pickup, drop };
};

/** Two titles that start with this many equal characters are hard to tell apart. */
const MIN_SHARED_LENGTH = 8;

/** Returns both titles, with an ellipsis for leading words that would make them truncate alike. */
export const getDistinctStopTitles = (pickup: Stop, drop: Stop): [pickup: string, drop: string] => {
  const pickupWords = stopTitle(pickup).split(' ');
  const dropWords = stopTitle(drop).split(' ');
  const differenceIndex = pickupWords.findIndex((word, index) => word !== dropWords[index]);
  const sharedCount = differenceIndex < 0 ? pickupWords.length : differenceIndex;
  const isAmbiguous = pickupWords.slice(0, sharedCount).join(' ').length >= MIN_SHARED_LENGTH;
  const formatTitle = (words: string[]): string =>
    isAmbiguous && words.length > sharedCount
      ? `…${words.slice(sharedCount).join(' ')}`
      : words.join(' ');
  return [formatTitle(pickupWords), formatTitle(dropWords)];
};
