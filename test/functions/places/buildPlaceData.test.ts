import path from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  buildPlaceData,
  listExtraPlaceFiles,
} from '../../../functions/tools/places/buildPlaceData';
import { compilePlaces } from '../../../functions/tools/places/compilePlaces';
import { readPlaceFile } from '../../../functions/tools/places/placeFile';
import { writeTempCsv, tempDirectory } from './tempFiles';

describe('KITNA_EXTRA_PLACES', () => {
  it('names no file when unset or blank', () => {
    expect([{}, { KITNA_EXTRA_PLACES: ' ' }].flatMap(listExtraPlaceFiles)).toEqual([]);
  });

  it('names files relative to where npm was run', () => {
    const env = { KITNA_EXTRA_PLACES: `a.csv, /b c.csv${path.delimiter}d.csv,`, INIT_CWD: '/ops' };
    expect(listExtraPlaceFiles(env)).toEqual(['/ops/a.csv', '/b c.csv', '/ops/d.csv']);
  });

  it('stops the build on a faulty file', async () => {
    const build = buildPlaceData(tempDirectory, [writeTempCsv('name,lat,lng\nCafe,77.6,12.9')]);
    await expect(build).rejects.toThrow('table.csv, row 2: lat 77.6 and lng 12.9 are swapped');
  });
});

it('takes a state however a later row writes it', () => {
  const rows = ['A,13,80,Tamil Nadu', 'B,12,79,TAMILNADU', 'C,11,78,tamil nadu.'];
  const places = compilePlaces(
    readPlaceFile(writeTempCsv(['name,lat,lng,state', ...rows].join('\n'))),
  );
  expect(places.map(place => place.state)).toEqual(Array(3).fill('Tamil Nadu'));
});

describe('merging rows', () => {
  const compile = (...rows: string[]) => {
    const file = writeTempCsv(['name,kind,lat,lng,importance,approx', ...rows].join('\n'));
    return compilePlaces(readPlaceFile(file));
  };

  it('keeps the more important name and the surer point', () => {
    expect(
      compile('Indira Nagar,locality,13.005,77,40,0', 'Indiranagar,locality,13,77,80,1'),
    ).toMatchObject([{ name: 'Indiranagar', importance: 80, lat: 13.005, approx: false }]);
  });

  it('does not move a monument to the post office named after it', () => {
    expect(
      compile('Red Fort,landmark,13,77,80,1', 'Red Fort,locality,13.01,77,40,0'),
    ).toMatchObject([{ lat: 13, approx: true }]);
  });

  it.each([
    ['distant namesakes', 'MG Road,road,13,77,50,1', 'MG Road,road,18,74,50,1'],
    ['two branches', 'Apollo,hospital,13,77,50,0', 'Apollo,hospital,13.01,77,50,0'],
    ['numbered sectors', 'Sector 1,locality,13,77,50,1', 'Sector 11,locality,13,77,50,1'],
    ['a town and its station', 'Neral,town,19,73,50,0', 'Neral Railway Station,rail_station,19,73'],
  ])('keeps %s apart', (_, one, other) => {
    expect(compile(one, other)).toHaveLength(2);
  });
});
