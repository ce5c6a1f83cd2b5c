import { MINUTE_MS, cityAt, type City, type Partner, type Point } from '@kitna/core';
import { useEffect, useMemo } from 'react';
import { refreshList } from './catalog';
import { subscribeToCity } from './catalogApi';
import { useCatalogStore } from './useCatalogStore';

/** The maximum age of a list while a screen depends on all of it. */
const MAX_LIST_AGE_MS = 10 * MINUTE_MS;

/** Returns every partner, inactive ones included. */
export const usePartners = (): Partner[] => {
  useEffect(() => refreshList('partners', MAX_LIST_AGE_MS), []);
  return useCatalogStore(state => state.partners);
};

interface Coverage {
  city?: City;
  /** False without a pickup, and before the cities have loaded. */
  isUnserved: boolean;
}

/** Returns the city of `pickup`, and subscribes to that one document to keep its flags current. */
export const useCoverage = (pickup: Point | undefined): Coverage => {
  const cities = useCatalogStore(state => state.cities);
  const hasLoaded = useCatalogStore(state => state.readAt.cities !== undefined);
  const city = useMemo(() => pickup && cityAt(pickup, cities), [pickup, cities]);
  const cityId = city?.id;
  const isUnserved = hasLoaded && pickup !== undefined && !city;

  useEffect(() => {
    if (!cityId) return;
    return subscribeToCity(cityId, latest =>
      useCatalogStore.getState().replaceCity(cityId, latest),
    );
  }, [cityId]);
  // The city may have been added since the list was read.
  useEffect(() => (isUnserved ? refreshList('cities', MAX_LIST_AGE_MS) : undefined), [isUnserved]);

  return { city, isUnserved };
};
