import { SHIPPED_CITY_FILE } from '../../tools/places/dataFiles';
import { importPlaces } from '../../tools/places/osm/importPlaces';
import type { PlaceRow } from '../../tools/places/placeFile';
import { readCityFile } from '../places/cityFile';
import { counted } from './project';

const PROGRESS_STEP_PERCENT = 5;

export interface PlaceImportOptions {
  out: string;
  cities?: string;
}

/** Prints whole lines, which read the same in a terminal and in a build log. */
function createProgressPrinter(): (fraction: number) => void {
  let printedPercent = 0;
  return fraction => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > printedPercent) console.log(`Reading the extract: ${percent}%`);
    printedPercent = percent;
  };
}

function printKindCounts(rows: PlaceRow[]): void {
  const countsByKind = new Map<string, number>();
  for (const { kind } of rows) countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1);
  for (const [kind, count] of [...countsByKind].sort(([, a], [, b]) => b - a)) {
    console.log(`${String(count).padStart(8)} ${kind}`);
  }
}

export async function runPlaceImport(
  inputPath: string,
  { out, cities = SHIPPED_CITY_FILE }: PlaceImportOptions,
): Promise<void> {
  const rows = await importPlaces({
    inputPath,
    outputPath: out,
    cities: readCityFile(cities),
    onProgress: createProgressPrinter(),
  });
  printKindCounts(rows);
  console.log(`Wrote ${counted(rows.length, 'place')} to ${out}. Name it in KITNA_EXTRA_PLACES.`);
  console.log('The data is © OpenStreetMap contributors, under the ODbL. See docs/place-data.md.');
}
