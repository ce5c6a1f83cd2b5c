import { DAY_MS, MINUTE_MS, citySchema, partnerSchema, type City, type Partner } from '@kitna/core';
import { collection } from 'firebase/firestore';
import { useEffect } from 'react';
import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { getServices } from '../../infrastructure/services';

const SCHEMAS = { cities: citySchema, partners: partnerSchema };

type ListName = keyof typeof SCHEMAS;

interface Catalog {
  cities: City[];
  partners: Partner[];
  readAt: Partial<Record<ListName, number>>;
}

export const useCatalog = createRiderCopy<Catalog>('catalog', {
  cities: [],
  partners: [],
  readAt: {},
});

/** Reads a whole list once, unless the phone's copy is younger than `maxAgeMs`. */
export const refreshList = (name: ListName, maxAgeMs: number): (() => void) => {
  const age = Math.abs(Date.now() - (useCatalog.getState().readAt[name] ?? 0));
  if (age < maxAgeMs) return () => undefined;
  // A listener waits for the network, where a single read would fail.
  const stop = watchQuery(collection(getServices().firestore, name), {
    onValue: documents => {
      stop();
      useCatalog.setState(({ readAt }) => ({
        [name]: documents.map(document => SCHEMAS[name].safeParse(document).data).filter(Boolean),
        readAt: { ...readAt, [name]: Date.now() },
      }));
    },
  });
  return stop;
};

/** How old a copy may be when a screen depends on all of it. */
export const RECENT_MS = 10 * MINUTE_MS;

/** The lists are long and seldom change, so opening the app reads them at most once a day. */
export const watchCatalog = (): (() => void) => {
  const stops = [refreshList('cities', DAY_MS), refreshList('partners', DAY_MS)];
  return () => stops.forEach(stop => stop());
};

/** Every partner, inactive ones included. */
export const usePartners = (): Partner[] => {
  useEffect(() => refreshList('partners', RECENT_MS), []);
  return useCatalog(catalog => catalog.partners);
};
