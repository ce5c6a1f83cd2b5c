import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  INDEX_DIRECTORY,
  METADATA_FILE,
  type CompiledIndex,
} from '../../src/places/index/indexFiles';

type File = [name: string, contents: string | NodeJS.ArrayBufferView];

function toTableFiles(
  name: string,
  items: { length: number }[],
  values: NodeJS.ArrayBufferView,
): File[] {
  const offsets = new Int32Array(items.length + 1);
  items.forEach(({ length }, index) => (offsets[index + 1] = (offsets[index] ?? 0) + length));
  return [
    [`${name}.offsets`, offsets],
    [`${name}.values`, values],
  ];
}

/** Writes the files that `IndexFiles` reads. */
export async function writeIndex(outputDirectory: string, index: CompiledIndex): Promise<void> {
  const records = index.records.map(record => Buffer.from(JSON.stringify(record)));
  const files: File[] = [
    [METADATA_FILE, JSON.stringify(index.metadata)],
    ...Object.entries(index.columns).map(([name, values]): File => [
      `${name}.values`,
      Int32Array.from(values),
    ]),
    ...Object.entries(index.lists).flatMap(([name, lists]) =>
      toTableFiles(name, lists, Int32Array.from(lists.flat())),
    ),
    ...Object.entries(index.strings).flatMap(([name, strings]) =>
      toTableFiles(name, strings, Buffer.from(strings.join(''), 'utf16le')),
    ),
    ...toTableFiles('records', records, Buffer.concat(records)),
  ];
  const directory = path.join(outputDirectory, INDEX_DIRECTORY);
  // Unlinked, not overwritten: a running process may still read the old records file.
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await Promise.all(
    files.map(([name, contents]) => writeFile(path.join(directory, name), contents)),
  );
}
