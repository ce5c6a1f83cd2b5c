import type { City, Partner } from '@kitna/core';
import { createPersistedStore } from '../../infrastructure/stores';

interface CatalogState {
  cities: City[];
  partners: Partner[];
  /** When each whole list was last read, by the phone's clock. */
  readAt: { cities?: number; partners?: number };
  setCities: (cities: City[]) => void;
  setPartners: (partners: Partner[]) => void;
  /** An undefined `city` removes the entry. */
  replaceCity: (cityId: string, city: City | undefined) => void;
}

export const useCatalogStore = createPersistedStore<CatalogState>(
  set => ({
    cities: [],
    partners: [],
    readAt: {},
    setCities: cities =>
      set(({ readAt }) => ({ cities, readAt: { ...readAt, cities: Date.now() } })),
    setPartners: partners =>
      set(({ readAt }) => ({ partners, readAt: { ...readAt, partners: Date.now() } })),
    replaceCity: (cityId, city) =>
      set(({ cities }) => ({
        cities: cities.flatMap(stored => (stored.id === cityId ? (city ?? []) : stored)),
      })),
  }),
  {
    name: 'catalog',
    version: 1,
    partialize: ({ cities, partners, readAt }) => ({ cities, partners, readAt }),
  },
);
