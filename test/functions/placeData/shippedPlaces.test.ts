import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { readCityFile } from '../../../functions/src/places/cityFile';
import { readTable } from '../../../functions/src/places/csvTable';
import { kmBetween } from '../../../functions/src/places/geometry';
import { pointCells } from '../../../functions/src/places/tableCells';
import { readPlaceFile } from '../../../functions/tools/places/placeFile';
import { readShippedPlaces } from '../../../functions/tools/places/shippedPlaces';

const METRO_FILE = 'functions/data/metro-stations.csv';
const rows = readShippedPlaces();
const findRows = (name: string) => rows.filter(row => row.name === name);

describe('the cleaned rows', () => {
  it.each([
    ['Nungambakkam High Road', 'Nungambakkam'],
    ['600034', 'Nungambakkam'],
    ['700064', 'Salt Lake'],
    ['603103', 'Kelambakkam'],
    ['500008', 'Golconda Fort'],
  ])('have %s within 2 km of %s', (name, neighbourName) => {
    const [neighbour] = findRows(neighbourName);
    const distances = findRows(name).map(row => kmBetween(row, neighbour));
    expect(distances).not.toEqual([]);
    expect(Math.max(...distances)).toBeLessThan(2);
  });

  it.each([
    ['Hebbal', '577556'],
    ['Nungambakkam', '602002'],
  ])('do not give %s the PIN code %s', (name, pincode) => {
    expect(findRows(name).map(row => row.pincode)).not.toContain(pincode);
  });

  it.each(['Sector', 'Bank'])('have no place named %s', name => {
    expect(findRows(name)).toEqual([]);
  });
});

describe('the model-labelled rows', () => {
  const cityRows = ['functions/data/well-known-places.csv', METRO_FILE].flatMap(readPlaceFile);
  const destinations = readPlaceFile('functions/data/destinations.csv');
  const modelRows = [...cityRows, ...destinations];

  it('are marked as model-labelled and approximate', () => {
    expect(modelRows.filter(row => !row.approx || row.source !== 'model-labelled')).toEqual([]);
  });

  it('lie within 15 km of a service area, except the destinations', () => {
    const cities = readCityFile('functions/data/cities.csv');
    const outside = cityRows.filter(row =>
      cities.every(city => kmBetween(row, city.center) > city.radiusKm + 15),
    );
    expect(outside.map(({ name }) => name)).toEqual([]);
  });

  it('put each destination within 25 km of an open-data place in the same state', () => {
    const openRows = rows.filter(({ source }) => source !== 'model-labelled');
    const misplaced = destinations.filter(
      destination =>
        !openRows.some(row => row.state === destination.state && kmBetween(row, destination) <= 25),
    );
    expect(misplaced).toEqual([]);
  });

  it('put each terminal within 5 km of an airport', () => {
    const airports = rows.filter(({ kind }) => kind === 'airport');
    const strays = modelRows
      .filter(({ kind }) => kind === 'airport_terminal')
      .filter(terminal => airports.every(airport => kmBetween(terminal, airport) > 5));
    expect(strays).toEqual([]);
  });
});

describe('the metro lines', () => {
  const stations = readTable(METRO_FILE, {
    row: z.object({ name: z.string(), line: z.string(), ...pointCells }),
  });

  it('have 0.3 to 4 km between stations, or up to 7 km on an express line', () => {
    const misplaced = stations.filter((station, index) => {
      const next = stations[index + 1];
      if (next?.line !== station.line) return false;
      const distanceKm = kmBetween(station, next);
      return distanceKm < 0.3 || distanceKm > (station.line.endsWith('Express') ? 7 : 4);
    });
    expect(misplaced).toEqual([]);
  });

  it('have no station that is a detour of over 1.5 km between its neighbours', () => {
    const misplaced = stations.filter((station, index) => {
      const [previous, next] = [stations[index - 1], stations[index + 1]];
      if (previous?.line !== station.line || next?.line !== station.line) return false;
      return (
        kmBetween(previous, station) + kmBetween(station, next) > kmBetween(previous, next) + 1.5
      );
    });
    expect(misplaced).toEqual([]);
  });
});
