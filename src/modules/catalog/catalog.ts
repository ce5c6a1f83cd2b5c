import { DAY_MS } from '@kitna/core';
import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import { fetchCities, fetchPartners } from './catalogApi';
import { useCatalogStore } from './useCatalogStore';

/** Reads the list `name` once, unless the stored copy is younger than `maxAgeMs`. */
export const refreshList = (name: 'cities' | 'partners', maxAgeMs: number): Unsubscribe => {
  const { readAt, setCities, setPartners } = useCatalogStore.getState();
  const ageMs = Math.abs(Date.now() - (readAt[name] ?? 0));
  if (ageMs < maxAgeMs) return () => undefined;
  return name === 'cities' ? fetchCities(setCities) : fetchPartners(setPartners);
};

/** The lists are long and seldom change, so a launch reads them at most once a day. */
export const watchCatalog = (): Unsubscribe =>
  combineUnsubscribes([refreshList('cities', DAY_MS), refreshList('partners', DAY_MS)]);
