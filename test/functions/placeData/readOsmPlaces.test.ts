import { describe, expect, it } from 'vitest';
import { readOsmPlaces } from '../../../functions/tools/places/osm/readOsmPlaces';
import {
  createNode,
  createRelation,
  createWay,
  encodeExtract,
  saveExtract,
  type Element,
} from './pbfFile';

const cities = [{ center: { lat: 13, lng: 77.6 }, radiusKm: 30 }];
const MALL = { shop: 'mall', name: 'Neem Mall' };
const ROAD = { highway: 'primary', name: 'Neem Road' };
const CORNERS = [
  createNode(1, 13, 77.6),
  createNode(2, 13.001, 77.6),
  createNode(3, 13.001, 77.601),
];

const readPlaces = (...elements: Element[]) =>
  readOsmPlaces(saveExtract(encodeExtract(elements)), { cities });
const readNode = (tags: Record<string, string>) => readPlaces(createNode(1, 13, 77.6, tags));

describe('kinds', () => {
  it.each([
    [{ place: 'suburb' }, 'locality'],
    [{ building: 'apartments' }, 'apartment'],
    [{ office: 'company' }, 'office'],
    [{ shop: 'mall', building: 'yes' }, 'mall'],
    [{ amenity: 'hospital' }, 'hospital'],
    [{ railway: 'station' }, 'rail_station'],
    [{ railway: 'station', station: 'subway' }, 'metro_station'],
    [{ aeroway: 'terminal', name: 'Terminal 2' }, 'airport_terminal'],
    [{ aeroway: 'terminal', name: 'International Cargo Terminal' }, 'landmark'],
    [{ building: 'yes' }, 'landmark'],
  ])('reads %o as %s', async (tags, kind) => {
    expect(await readNode({ name: 'Neem', ...tags })).toMatchObject([{ kind }]);
  });

  it.each([
    ['an unnamed building', { building: 'apartments' }],
    ['a drain', { waterway: 'drain', name: 'Neem Nala' }],
    ['a building with only a label', { building: 'apartments', name: 'Tower B' }],
    ['a generic name', { highway: 'service', name: 'Service Road' }],
  ])('leaves out %s', async (_, tags) => {
    expect(await readNode(tags)).toEqual([]);
  });
});

describe('names', () => {
  it('keeps local and alternative names as aliases', async () => {
    const rows = await readNode({ ...MALL, 'name:kn': 'ಬೇವು ಮಾಲ್', alt_name: 'NM Plaza;Old Neem' });
    expect(rows).toMatchObject([{ aliases: ['NM Plaza', 'Old Neem', 'ಬೇವು ಮಾಲ್'] }]);
  });

  it('prefers the English name', async () => {
    const rows = await readNode({ shop: 'mall', name: 'नीम मॉल', 'name:en': 'Neem Mall' });
    expect(rows).toMatchObject([{ name: 'Neem Mall', aliases: ['नीम मॉल'] }]);
  });

  it('names a building by its house name', async () => {
    const rows = await readNode({ building: 'yes', 'addr:housename': 'Neem Nivas' });
    expect(rows).toMatchObject([{ name: 'Neem Nivas' }]);
  });

  it.each(['Neem', 'Neem Metro', 'Neem Metro Station'])(
    'gives station "%s" one suffix',
    async name => {
      const rows = await readNode({ railway: 'station', station: 'subway', name });
      expect(rows).toMatchObject([{ name: 'Neem Metro Station' }]);
    },
  );

  it('removes a formula prefix', async () => {
    const rows = await readNode({ shop: 'mall', name: '=Neem()', alt_name: '@ -Plaza' });
    expect(rows).toMatchObject([{ name: 'Neem()', aliases: ['Plaza'] }]);
  });

  it.each([
    ['560 034', '560034'],
    ['56003', ''],
  ])('reads postcode "%s" as "%s"', async (postcode, pincode) => {
    expect(await readNode({ ...MALL, 'addr:postcode': postcode })).toMatchObject([{ pincode }]);
  });
});

describe('points', () => {
  it('puts a building at its centre, as exact', async () => {
    const rows = await readPlaces(...CORNERS, createWay(1, [1, 2, 3, 1], MALL));
    expect(rows).toMatchObject([{ lat: 13.0005, lng: 77.6005, approx: false }]);
  });

  it('marks a large ground as approximate', async () => {
    const rows = await readPlaces(
      ...CORNERS,
      createNode(4, 13.01, 77.61),
      createWay(1, [1, 2, 4, 1], MALL),
    );
    expect(rows).toMatchObject([{ approx: true }]);
  });

  it('locates a multipolygon by its member ways', async () => {
    const rows = await readPlaces(
      ...CORNERS,
      createWay(1, [1, 2]),
      createWay(2, [2, 3, 1]),
      createRelation(1, [1, 2, 99], MALL),
    );
    expect(rows).toMatchObject([{ lat: 13.0005, lng: 77.6005 }]);
  });

  it('locates a way with missing nodes by the rest', async () => {
    const rows = await readPlaces(...CORNERS, createWay(1, [98, 1, 99], MALL));
    expect(rows).toMatchObject([{ lat: 13, lng: 77.6 }]);
  });

  it('leaves out a way with no node in the extract', async () => {
    expect(await readPlaces(...CORNERS, createWay(1, [98, 99], MALL))).toEqual([]);
  });

  it('reads a way that precedes its nodes', async () => {
    expect(await readPlaces(createWay(1, [1, 2, 3], MALL), ...CORNERS)).toHaveLength(1);
  });

  it('reads node ids over 32 bits', async () => {
    const id = 13_000_000_001;
    const rows = await readPlaces(
      createNode(id, 13.1, 77.6),
      createNode(id + 1, 13, 77.6),
      createWay(1, [id], MALL),
    );
    expect(rows).toMatchObject([{ lat: 13.1 }]);
  });

  it('leaves out a place outside the service areas', async () => {
    expect(await readPlaces(createNode(1, 14, 77.6, MALL))).toEqual([]);
  });
});

describe('duplicates', () => {
  it('gives one row for a node and the outline around it', async () => {
    const rows = await readPlaces(
      ...CORNERS,
      createNode(4, 13, 77.6, MALL),
      createWay(1, [1, 2, 3, 1], MALL),
    );
    expect(rows).toHaveLength(1);
  });

  it('gives one row for the ways of a short road', async () => {
    const rows = await readPlaces(
      ...CORNERS,
      createWay(1, [1, 2], ROAD),
      createWay(2, [2, 3], ROAD),
    );
    expect(rows).toHaveLength(1);
  });

  it('gives a row for each stretch of a long road', async () => {
    const nodes = [13, 13.001, 13.02, 13.04].map((lat, index) => createNode(index + 1, lat, 77.6));
    const rows = await readPlaces(...nodes, createWay(1, [1, 2, 3, 4], ROAD));
    expect(rows.map(({ lat }) => lat).sort()).toEqual([13, 13.02, 13.04]);
  });
});
