import path from 'node:path';
import { readCityFile } from '../../../functions/src/places/cityFile';
import { loadGazetteer, type Gazetteer } from '../../../functions/src/places/gazetteer';
import { buildPlaceData } from '../../../functions/tools/places/buildPlaceData';
import { compileIndex } from '../../../functions/tools/places/compileIndex';
import { compilePlaces } from '../../../functions/tools/places/compilePlaces';
import { readPlaceFile } from '../../../functions/tools/places/placeFile';
import { writeIndex } from '../../../functions/tools/places/writeIndex';
import { saved, scratch } from './scratch';

const HEADER = 'name,kind,lat,lng,importance,state,aliases';

/** Compiling the shipped places is CPU-bound, and exceeds the default timeout on a busy machine. */
export const SHIPPED_BUILD_TIMEOUT_MS = 600_000;

export async function createShippedGazetteer(extraFiles: string[] = []): Promise<Gazetteer> {
  await buildPlaceData(scratch, extraFiles);
  return loadGazetteer(scratch);
}

/** A gazetteer of only `csvRows`, whose columns are those of `HEADER`. */
export async function createGazetteer(csvRows: string[]): Promise<Gazetteer> {
  const rows = compilePlaces(readPlaceFile(saved([HEADER, ...csvRows].join('\n'))));
  const cities = readCityFile(path.join(__dirname, '../../../functions/data/cities.csv'));
  const townsByPinPrefix = { 1220: 'Gurugram', 2013: 'Noida' };
  await writeIndex(scratch, compileIndex(rows, { cities, townsByPinPrefix }));
  return loadGazetteer(scratch);
}
