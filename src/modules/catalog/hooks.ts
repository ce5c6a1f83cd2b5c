import { MINUTE_MS, cityAt, type City, type Partner, type Point } from '@kitna/core';
import { useEffect, useMemo } from 'react';
import { refreshCities, watchPartner } from './catalog';
import { subscribeToCity } from './catalogApi';
import { useCatalogStore } from './useCatalogStore';

/** The maximum age of the city list while it is the reason for calling a pickup unserved. */
const MAX_LIST_AGE_MS = 10 * MINUTE_MS;

/** Subscribes to one partner. Returns undefined until this phone has read it, or if it is gone. */
export const usePartner = (partnerId: string): Partner | undefined => {
  useEffect(() => watchPartner(partnerId), [partnerId]);
  return useCatalogStore(state => state.partnersById[partnerId]);
};

interface Coverage {
  city?: City;
  /** False without a pickup, and before the cities have loaded. */
  isUnserved: boolean;
}

/** Returns the city of `pickup`, and subscribes to that one document to keep its flags current. */
export const useCoverage = (pickup: Point | undefined): Coverage => {
  const cities = useCatalogStore(state => state.cities);
  const hasLoaded = useCatalogStore(state => state.citiesReadAt !== undefined);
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
  useEffect(() => (isUnserved ? refreshCities(MAX_LIST_AGE_MS) : undefined), [isUnserved]);

  return { city, isUnserved };
};
