import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import { readCityFile } from '../../src/places/cityFile';
import { compilePlaces } from './compilePlaces';
import { readTable } from '../../src/places/csvTable';
import { PLACE_DATA_FILE, type PlaceData } from '../../src/places/placeData';
import { readPlaceFile } from './placeFile';
import { listCell } from '../../src/places/tableCells';

const postalTownRow = z.object({ town: z.string(), pinPrefixes: listCell });

function shipped(file: string): string {
  return path.join(__dirname, '../../data', file);
}

/** One non-ASCII character would make V8 decode the whole file into a two-byte string. */
function stringifyAsAscii(data: PlaceData): string {
  const escapeCodeUnit = (codeUnit: string): string =>
    `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(data).replace(/[\u0080-\uffff]/g, escapeCodeUnit);
}

function sortWordIds(words: PlaceData['words']): number[] {
  const entries = words.map(([text], id) => ({ text, id }));
  return entries.sort((a, b) => (a.text < b.text ? -1 : 1)).map(({ id }) => id);
}

/** The files in `KITNA_EXTRA_PLACES`, which lists them with commas or as PATH does. */
export function extraPlaceFiles(env: Record<string, string | undefined>): string[] {
  return (env.KITNA_EXTRA_PLACES ?? '')
    .split(new RegExp(`[,${path.delimiter}]`))
    .flatMap(file => file.trim() || [])
    .map(file => path.resolve(env.INIT_CWD ?? '', file));
}

/** Compiles the shipped places and the operator's into the file that `placeSearch` loads. */
export async function buildPlaceData(outDir: string, extraFiles: string[]): Promise<void> {
  const files = [shipped('places.csv'), shipped('well-known-places.csv'), ...extraFiles];
  const postalTowns = readTable(shipped('postal-towns.csv'), { row: postalTownRow });
  const compiledPlaces = compilePlaces(files.flatMap(readPlaceFile));
  const data: PlaceData = {
    ...compiledPlaces,
    sortedWordIds: sortWordIds(compiledPlaces.words),
    cities: readCityFile(shipped('cities.csv')),
    townsByPinPrefix: Object.fromEntries(
      postalTowns.flatMap(({ town, pinPrefixes }) => pinPrefixes.map(prefix => [prefix, town])),
    ),
  };
  await mkdir(outDir, { recursive: true });
  await writeFile(path.join(outDir, PLACE_DATA_FILE), stringifyAsAscii(data));
}
