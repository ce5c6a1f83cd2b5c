import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import writeFileAtomic from 'write-file-atomic';
import { PLACE_COLUMNS, type PlaceRow } from '../placeFile';
import { ExtractError } from './pbfReader';
import { readOsmPlaces, type OsmReadOptions } from './readOsmPlaces';

interface ImportOptions extends OsmReadOptions {
  inputPath: string;
  outputPath: string;
}

/** Runs before the extract is read, which can take minutes. */
async function checkOutputPath(outputPath: string): Promise<void> {
  if (path.extname(outputPath).toLowerCase() !== '.csv') {
    throw new Error(`${outputPath}: the output file's name must end in .csv`);
  }
  await access(path.dirname(outputPath), constants.W_OK).catch((error: Error) => {
    throw new Error(`${outputPath}: cannot be written (${error.message})`);
  });
}

function toRecord(row: PlaceRow): Record<string, string | number> {
  return { ...row, aliases: row.aliases.join('|'), approx: Number(row.approx) };
}

/** Writes the places of an extract as a place file. On any failure `outputPath` is unchanged. */
export async function importPlaces({
  inputPath,
  outputPath,
  ...readOptions
}: ImportOptions): Promise<PlaceRow[]> {
  await checkOutputPath(outputPath);
  const rows = await readOsmPlaces(inputPath, readOptions);
  if (rows.length === 0) throw new ExtractError(inputPath, 'has no places in the service areas');
  // Without the byte order mark, Excel misreads the local names.
  const csv = stringify(rows.map(toRecord), { header: true, columns: PLACE_COLUMNS, bom: true });
  await writeFileAtomic(outputPath, csv);
  return rows;
}
