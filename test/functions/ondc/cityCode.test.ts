import { cityAt } from '@kitna/core';
import { expect, it } from 'vitest';
import { seedCities } from '../../../dev/seed/seedCatalog';
import { cityCodeAt } from '../../../functions/src/partners/ondc/mapping/cityCode';
import { readStdAreaFile } from '../../../functions/src/places/cityFile';
import { aCity, INDIRANAGAR } from '../support/samples';

const cities = seedCities();
const towns = readStdAreaFile('functions/data/std-areas.csv');

it.each([
  ['Indiranagar', 'std:080', 12.9719, 77.6412],
  ['Connaught Place', 'std:011', 28.6315, 77.2167],
  ['Delhi airport', 'std:011', 28.5562, 77.087],
  ['Saket', 'std:011', 28.5245, 77.2066],
  ['Cyber City, Gurugram', 'std:0124', 28.495, 77.089],
  ['Sector 18, Noida', 'std:0120', 28.5708, 77.3261],
  ['Thane', 'std:022', 19.2183, 72.9781],
  ['Dombivli', 'std:0251', 19.2167, 73.0867],
])('searches from %s under %s', (_name, code, lat, lng) => {
  const city = cityAt({ lat, lng }, cities) ?? expect.unreachable();
  expect(cityCodeAt({ lat, lng }, city, towns)).toBe(code);
});

it('names a city that has no dialling code', () => {
  expect(() => cityCodeAt(INDIRANAGAR, aCity({ stdCode: '' }), towns)).toThrow(
    'bengaluru has no stdCode',
  );
});
