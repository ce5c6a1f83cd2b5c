/** Cuts the place files into small squares, so that the map fetches only the names it may show. */
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SHIPPED_PLACE_FILES } from '../../../functions/tools/places/dataFiles';
import type { PlaceRow } from '../../../functions/tools/places/placeFile';
import { readShippedPlaces } from '../../../functions/tools/places/shippedPlaces';
import {
  CITY_IMPORTANCE,
  LABELS_FOLDER,
  OVERVIEW,
  squareOf,
  type Label,
  type Overview,
} from './labelFiles';

const FOLDER = path.join(__dirname, '../public', LABELS_FOLDER);

const fileOf = (name: string): string => path.join(FOLDER, `${name}.json`);

const write = (name: string, content: Label[] | Overview): void =>
  writeFileSync(fileOf(name), JSON.stringify(content));

const changedAt = (file: string): number => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const AREAS = ['city', 'town', 'locality'];

/** On a map an area's name comes before that of a station or a mall inside it. */
const toLabel = ({ name, lat, lng, kind, importance }: PlaceRow): Label => ({
  name,
  lat,
  lng,
  importance: AREAS.includes(kind) ? importance : importance - 25,
});

const writeLabels = (): void => {
  const labels = readShippedPlaces()
    .filter(({ kind }) => kind !== 'pincode')
    .map(toLabel);
  const cities = labels.filter(({ importance }) => importance >= CITY_IMPORTANCE);
  const squares: Record<string, Label[]> = {};
  for (const label of labels) {
    if (label.importance < CITY_IMPORTANCE) (squares[squareOf(label)] ??= []).push(label);
  }
  mkdirSync(FOLDER, { recursive: true });
  for (const [square, inside] of Object.entries(squares)) write(square, inside);
  write(OVERVIEW, { labels: cities, squares: Object.keys(squares) });
};

if (
  [...SHIPPED_PLACE_FILES, __filename].some(file => changedAt(file) > changedAt(fileOf(OVERVIEW)))
)
  writeLabels();
