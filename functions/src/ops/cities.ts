import { isDeepStrictEqual } from 'node:util';
import { withoutUndefined } from '@kitna/core';
import type { CityRow } from '../places/cityFile';
import {
  storedCitySchema,
  type Plan,
  type PlannedChange,
  type StoredCatalog,
  type StoredCity,
} from './catalogStore';
import { getNameKey, pickAll } from './typedNames';

/** All that a file says about a city. Its flags are not among them. */
const FILE_FIELDS = ['name', 'aliases', 'center', 'radiusKm', 'stdCode'] as const;

export const onOrOff = (on: boolean): string => (on ? 'on' : 'off');

export const pickCities = (typed: string[], { cities }: StoredCatalog): StoredCity[] => {
  if (cities.length === 0) throw new Error('The project has no cities. Run "cities load" first.');
  if (getNameKey(typed.join(' ')) === 'all') return cities;
  return pickAll(typed, {
    noun: 'city',
    items: cities,
    namesOf: ({ id, name, aliases }) => [id, name, ...aliases],
    hint: 'See "cities list".',
  });
};

/** A city as it starts: with no partners, and Bus off. */
export const newCity = (row: CityRow): StoredCity =>
  storedCitySchema.parse(withoutUndefined({ ...row, stdCode: row.stdCode || undefined }));

const loadCity = (city: StoredCity, { cities, malformed }: StoredCatalog): PlannedChange[] => {
  const path = `cities/${city.id}`;
  const stored = cities.find(({ id }) => id === city.id);
  if (!stored && !malformed.has(path))
    return [{ words: `Add ${city.name}`, path, write: 'create', fields: city }];

  // A file without the optional columns must not wipe them: sellers need the dialling code.
  const given = { ...city, aliases: city.aliases.length > 0 ? city.aliases : undefined };
  const changed = FILE_FIELDS.filter(
    field => given[field] !== undefined && !isDeepStrictEqual(given[field], stored?.[field]),
  );
  if (changed.length === 0) return [];
  const fields = Object.fromEntries(changed.map(field => [field, given[field]]));
  return [
    { words: `Update ${city.name}: ${JSON.stringify(fields)}`, path, write: 'merge', fields },
  ];
};

export const loadCities = (rows: CityRow[]): Plan => {
  const cities = rows.map(newCity);
  return catalog => cities.flatMap(city => loadCity(city, catalog));
};

export const switchBus =
  (typedCities: string[], on: boolean): Plan =>
  catalog =>
    pickCities(typedCities, catalog)
      .filter(city => city.busEnabled !== on)
      .map(({ id, name }) => ({
        words: `Switch Bus ${onOrOff(on)} in ${name}`,
        path: `cities/${id}`,
        write: 'merge',
        fields: { busEnabled: on },
      }));
