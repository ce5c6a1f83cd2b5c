import path from 'node:path';
import * as z from 'zod';
import { readCityFile } from '../../src/places/cityFile';
import { readTable } from '../../src/places/csvTable';
import { listCell } from '../../src/places/tableCells';
import { compileIndex } from './compileIndex';
import { compilePlaces } from './compilePlaces';
import { readPlaceFile } from './placeFile';
import { readShippedPlaces } from './shippedPlaces';
import { writeIndex } from './writeIndex';

const postalTownRow = z.object({ town: z.string(), pinPrefixes: listCell });

function getDataPath(file: string): string {
  return path.join(__dirname, '../../data', file);
}

/** The files in `KITNA_EXTRA_PLACES`, which lists them with commas or as PATH does. */
export function listExtraPlaceFiles(env: Record<string, string | undefined>): string[] {
  return (env.KITNA_EXTRA_PLACES ?? '')
    .split(new RegExp(`[,${path.delimiter}]`))
    .flatMap(file => file.trim() || [])
    .map(file => path.resolve(env.INIT_CWD ?? '', file));
}

/** Compiles the shipped places and the operator's into the index that `placeSearch` loads. */
export async function buildPlaceData(outDir: string, extraFiles: string[]): Promise<void> {
  const extraRows = extraFiles.flatMap(readPlaceFile);
  const postalTowns = readTable(getDataPath('postal-towns.csv'), { row: postalTownRow });
  const index = compileIndex(compilePlaces([...readShippedPlaces(), ...extraRows]), {
    cities: readCityFile(getDataPath('cities.csv')),
    townsByPinPrefix: Object.fromEntries(
      postalTowns.flatMap(({ town, pinPrefixes }) => pinPrefixes.map(prefix => [prefix, town])),
    ),
  });
  await writeIndex(outDir, index);
}
