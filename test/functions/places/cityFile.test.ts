import { describe, expect, it } from 'vitest';
import { readCityFile, readStdAreaFile } from '../../../functions/src/places/cityFile';
import { writeTempCsv } from './tempFiles';

const HEADER = 'id,name,lat,lng,Radius (km),STD code\n';

describe('a city file', () => {
  it('gives the 98 shipped service areas', () => {
    const cities = readCityFile('functions/data/cities.csv');
    expect(cities).toHaveLength(98);
    expect(cities.find(city => city.id === 'bengaluru')).toEqual({
      id: 'bengaluru',
      name: 'Bengaluru',
      aliases: expect.arrayContaining(['Bangalore']),
      state: 'Karnataka',
      center: { lat: 12.9719, lng: 77.5937 },
      radiusKm: 32,
      stdCode: '080',
    });
  });

  it.each([
    ['020', '020'],
    ['20', '020'],
    ['20.0', '020'],
    ["'020", '020'],
    ['', ''],
  ])('reads the dialling code "%s" as "%s"', (cell, stdCode) => {
    const file = writeTempCsv(`${HEADER}pune,Pune,18.5,73.9,22,${cell}`);
    expect(readCityFile(file)).toMatchObject([{ stdCode }]);
  });

  it.each([
    ['row 3: id "pune" is on an earlier row too', 'pune,Pune,18.5,73.9,22\nPune,Poona,18.5,73.9,9'],
    ['row 2: id "a/b" may hold only letters', 'a/b,Pune,18.5,73.9,22'],
    ['Pune" is too long', `pune,${'Pune'.repeat(16)},18.5,73.9,22`],
    ['row 2: radiusKm "22000" is over 200 km', 'pune,Pune,18.5,73.9,22000'],
  ])('is refused with "%s"', (message, rows) => {
    expect(() => readCityFile(writeTempCsv(HEADER + rows))).toThrow(message);
  });
});

it('reads the towns with a dialling code of their own', () => {
  expect(readStdAreaFile('functions/data/std-areas.csv')).toContainEqual({
    name: 'Gurugram',
    center: { lat: 28.4601, lng: 77.0263 },
    stdCode: '0124',
  });
});
