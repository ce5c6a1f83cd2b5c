import { readCityFile } from '../../../functions/src/places/cityFile';
import { loadGazetteer, type Gazetteer } from '../../../functions/src/places/gazetteer';
import { buildPlaceData } from '../../../functions/tools/places/buildPlaceData';
import { compileIndex } from '../../../functions/tools/places/compileIndex';
import { compilePlaces } from '../../../functions/tools/places/compilePlaces';
import { SHIPPED_CITY_FILE } from '../../../functions/tools/places/dataFiles';
import { readPlaceFile } from '../../../functions/tools/places/placeFile';
import { writeIndex } from '../../../functions/tools/places/writeIndex';
import { writeTempCsv, tempDirectory } from './tempFiles';

const HEADER = 'name,kind,lat,lng,importance,state,aliases';

/** Compiling the shipped places is CPU-bound, and exceeds the default timeout on a busy machine. */
export const SHIPPED_BUILD_TIMEOUT_MS = 600_000;

export async function createShippedGazetteer(extraFiles: string[] = []): Promise<Gazetteer> {
  await buildPlaceData(tempDirectory, extraFiles);
  return loadGazetteer(tempDirectory);
}

/** A gazetteer of only `csvRows`, whose columns are those of `HEADER`. */
export async function createGazetteer(csvRows: string[]): Promise<Gazetteer> {
  const rows = compilePlaces(readPlaceFile(writeTempCsv([HEADER, ...csvRows].join('\n'))));
  const cities = readCityFile(SHIPPED_CITY_FILE);
  const townsByPinPrefix = { 1220: 'Gurugram', 2013: 'Noida' };
  await writeIndex(tempDirectory, compileIndex(rows, { cities, townsByPinPrefix }));
  return loadGazetteer(tempDirectory);
}
