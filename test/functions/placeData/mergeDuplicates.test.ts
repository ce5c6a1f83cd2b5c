import { expect, it } from 'vitest';
import { mergeDuplicates } from '../../../functions/tools/places/mergeDuplicates';
import type { PlaceRow } from '../../../functions/tools/places/placeFile';
import { createRow } from './placeRows';

const MODEL = { source: 'model-labelled', approx: true, importance: 70 };
const IMPORTED = { source: 'osm:building=yes' };

const mergeRows = (...rows: PlaceRow[]) => mergeDuplicates(rows, name => name.toLowerCase());

it('moves a model-labelled place to its imported point', () => {
  expect(
    mergeRows(
      createRow('Neem Mall', 13, { ...MODEL, kind: 'mall' }),
      createRow('Neem Mall', 13.02, { ...IMPORTED, kind: 'mall' }),
    ),
  ).toMatchObject([{ lat: 13.02, approx: false, importance: 70 }]);
});

it('keeps a second imported branch near a model-labelled place', () => {
  const branch = { ...IMPORTED, kind: 'hospital' };
  const rows = mergeRows(
    createRow('Neem', 13, { ...MODEL, kind: 'hospital' }),
    createRow('Neem', 13.001, branch),
    createRow('Neem', 13.015, branch),
  );
  expect(rows.map(({ lat }) => lat)).toEqual([13.001, 13.015]);
});

it('keeps an imported building apart from the locality that it is named after', () => {
  expect(
    mergeRows(
      createRow('Neem', 13, MODEL),
      createRow('Neem', 13.01, { ...IMPORTED, kind: 'apartment' }),
    ),
  ).toHaveLength(2);
});

it('merges terminals by their number', () => {
  const kind = 'airport_terminal';
  const rows = mergeRows(
    createRow('Neem Airport Terminal 1', 13, { ...MODEL, kind }),
    createRow('T1', 13.001, { ...IMPORTED, kind }),
    createRow('Terminal 2', 13.002, { ...IMPORTED, kind }),
  );
  expect(rows.map(({ name }) => name)).toEqual(['Neem Airport Terminal 1', 'Terminal 2']);
});

it('merges the lines of an interchange', () => {
  const station = { ...IMPORTED, kind: 'metro_station' };
  expect(
    mergeRows(
      createRow('Neem (Blue Line) Metro Station', 13, station),
      createRow('Neem Metro Station', 13.001, station),
    ),
  ).toHaveLength(1);
});

it('merges across the edge of a latitude band', () => {
  expect(mergeRows(createRow('Neem', 12.9999), createRow('Neem', 13.0001))).toHaveLength(1);
});

it('merges the rows of one PIN code at any distance', () => {
  const kind = 'pincode';
  expect(
    mergeRows(createRow('560034', 13, { kind }), createRow('560034', 14, { kind })),
  ).toHaveLength(1);
});
