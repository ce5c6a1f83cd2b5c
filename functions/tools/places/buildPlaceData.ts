import path from 'node:path';
import * as z from 'zod';
import { readCityFile } from '../../src/places/cityFile';
import { readTable } from '../../src/places/csvTable';
import { listCell } from '../../src/places/tableCells';
import { compileIndex } from './compileIndex';
import { compilePlaces } from './compilePlaces';
import { POSTAL_TOWN_FILE, SHIPPED_CITY_FILE } from './dataFiles';
import { readPlaceFile } from './placeFile';
import { readShippedPlaces } from './shippedPlaces';
import { writeIndex } from './writeIndex';

const postalTownRow = z.object({ town: z.string(), pinPrefixes: listCell });

/** The files in `KITNA_EXTRA_PLACES`, which lists them with commas or as PATH does. */
export function listExtraPlaceFiles(env: Record<string, string | undefined>): string[] {
  return (env.KITNA_EXTRA_PLACES ?? '')
    .split(new RegExp(`[,${path.delimiter}]`))
    .flatMap(file => file.trim() || [])
    .map(file => path.resolve(env.INIT_CWD ?? '', file));
}

/** Compiles the shipped places and the operator's into the index that `placeSearch` loads. */
export async function buildPlaceData(outputDirectory: string, extraFiles: string[]): Promise<void> {
  const extraRows = extraFiles.flatMap(readPlaceFile);
  const postalTowns = readTable(POSTAL_TOWN_FILE, { row: postalTownRow });
  const index = compileIndex(compilePlaces([...readShippedPlaces(), ...extraRows]), {
    cities: readCityFile(SHIPPED_CITY_FILE),
    townsByPinPrefix: Object.fromEntries(
      postalTowns.flatMap(({ town, pinPrefixes }) => pinPrefixes.map(prefix => [prefix, town])),
    ),
  });
  await writeIndex(outputDirectory, index);
}
