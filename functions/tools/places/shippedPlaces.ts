import { SHIPPED_PLACE_FILES } from './dataFiles';
import { isGenericName } from './genericNames';
import { readPlaceFile, type PlaceRow } from './placeFile';
import { cleanPostalRows } from './postal/cleanPostalRows';

/** The rows of the shipped files, without generic names, wrong points and wrong PIN codes. */
export function readShippedPlaces(): PlaceRow[] {
  const rows = SHIPPED_PLACE_FILES.flatMap(readPlaceFile);
  return cleanPostalRows(rows.filter(({ name, kind }) => !isGenericName(name, kind)));
}
