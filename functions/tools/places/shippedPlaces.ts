import path from 'node:path';
import { isGenericName } from './genericNames';
import { readPlaceFile, type PlaceRow } from './placeFile';
import { cleanPostalRows } from './postal/cleanPostalRows';

export const SHIPPED_PLACE_FILES = [
  'places.csv',
  'well-known-places.csv',
  'metro-stations.csv',
  'destinations.csv',
].map(file => path.join(__dirname, '../../data', file));

/** The rows of the shipped files, without generic names, wrong points and wrong PIN codes. */
export function readShippedPlaces(): PlaceRow[] {
  const rows = SHIPPED_PLACE_FILES.flatMap(readPlaceFile);
  return cleanPostalRows(rows.filter(({ name, kind }) => !isGenericName(name, kind)));
}
