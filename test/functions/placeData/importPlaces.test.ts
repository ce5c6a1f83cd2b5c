import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';
import { runPlaceImport } from '../../../functions/src/ops/placeImport';
import { importPlaces } from '../../../functions/tools/places/osm/importPlaces';
import { readPlaceFile } from '../../../functions/tools/places/placeFile';
import { tempDirectory } from '../places/tempFiles';
import { createNode, encodeExtract, saveExtract } from './pbfFile';

const cities = [{ center: { lat: 13, lng: 77.6 }, radiusKm: 30 }];
const outputPath = path.join(tempDirectory, 'imported.csv');
const encodeMall = (tags = {}) =>
  encodeExtract([createNode(1, 13, 77.6, { shop: 'mall', name: 'Neem Mall', ...tags })]);
const EXTRACT = encodeMall();
const HEADER_LENGTH = encodeExtract([]).length;

const importExtract = (contents: Buffer | string, options = {}) =>
  importPlaces({ inputPath: saveExtract(contents), outputPath, cities, ...options });

beforeEach(() => rmSync(outputPath, { force: true }));

it('writes a file that reads back as the same places, whatever their names', async () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  await fc.assert(
    fc.asyncProperty(text, text, async (name, alias) => {
      const rows = await importExtract(encodeMall({ name: `Neem ${name}`, alt_name: alias }));
      expect(readPlaceFile(outputPath)).toEqual(rows);
    }),
    { numRuns: 25 },
  );
});

it('prints progress and a summary', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await runPlaceImport(saveExtract(EXTRACT), { out: outputPath });
  expect(log.mock.calls.join('\n')).toMatch(/25%.*100%.*1 mall\nWrote 1 place to /s);
});

it.each([
  ['an empty file', ''],
  ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ['a compressed extract', gzipSync(EXTRACT)],
])('refuses %s', async (_, contents) => {
  await expect(importExtract(contents)).rejects.toThrow('is not an OpenStreetMap extract');
});

it('refuses a file cut at any byte inside a block', async () => {
  for (let length = 15; length < EXTRACT.length; length++) {
    if (length === HEADER_LENGTH) continue;
    await expect(importExtract(EXTRACT.subarray(0, length))).rejects.toThrow('is truncated');
  }
});

it.each([
  ['block header', HEADER_LENGTH],
  ['compressed data', EXTRACT.length - 20],
])('refuses a file that is zeros from its %s on', async (_, offset) => {
  await expect(importExtract(Buffer.from(EXTRACT).fill(0, offset))).rejects.toThrow('or damaged');
});

it('refuses a missing file', async () => {
  const inputPath = path.join(tempDirectory, 'absent.osm.pbf');
  await expect(importExtract('', { inputPath })).rejects.toThrow('absent.osm.pbf: cannot be read');
});

it('refuses an extract of another region', async () => {
  const extract = encodeExtract([createNode(1, 43.7, 7.4, { place: 'suburb', name: 'Neem' })]);
  await expect(importExtract(extract)).rejects.toThrow('has no places in the service areas');
});

it.each([
  ['absent/places.csv', 'cannot be written'],
  ['extract.osm.pbf', 'must end in .csv'],
])('refuses the output path %s', async (file, message) => {
  const options = { outputPath: path.join(tempDirectory, file) };
  await expect(importExtract(EXTRACT, options)).rejects.toThrow(message);
});

it('leaves no file after a failure', async () => {
  await expect(importExtract(EXTRACT.subarray(0, -1))).rejects.toThrow();
  expect(readdirSync(tempDirectory).filter(file => file.startsWith('imported'))).toEqual([]);
});

it('keeps the previous output after a failure', async () => {
  writeFileSync(outputPath, 'previous');
  await expect(importExtract(EXTRACT.subarray(0, -1))).rejects.toThrow();
  expect(readFileSync(outputPath, 'utf8')).toBe('previous');
});
