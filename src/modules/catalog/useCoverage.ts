import { cityAt, citySchema, type City, type Point } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { useEffect, useMemo } from 'react';
import { watchDocument } from '../../infrastructure/listeners';
import { getServices } from '../../infrastructure/services';
import { RECENT_MS, refreshList, useCatalog } from './catalog';

interface Coverage {
  city?: City;
  /** Never true without a pickup, or before the cities are known. */
  unserved: boolean;
}

const watchCity = (id: string): (() => void) =>
  watchDocument(doc(getServices().firestore, 'cities', id), {
    onValue: document => {
      const fresh = citySchema.safeParse({ ...document, id }).data;
      useCatalog.setState(({ cities }) => ({
        cities: cities.flatMap(city => (city.id === id ? (fresh ?? []) : city)),
      }));
    },
  });

/** The pickup's city. It alone is listened to, which keeps its flags live for one read. */
export const useCoverage = (pickup: Point | undefined): Coverage => {
  const cities = useCatalog(catalog => catalog.cities);
  const known = useCatalog(catalog => catalog.readAt.cities !== undefined);
  const city = useMemo(() => pickup && cityAt(pickup, cities), [pickup, cities]);
  const cityId = city?.id;
  const unserved = known && pickup !== undefined && !city;

  useEffect(() => (cityId ? watchCity(cityId) : undefined), [cityId]);
  // The city may have opened since the copy was made.
  useEffect(() => (unserved ? refreshList('cities', RECENT_MS) : undefined), [unserved]);

  return { city, unserved };
};
