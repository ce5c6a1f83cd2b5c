import type { City, Partner } from '@kitna/core';
import { createPersistedStore } from '../../infrastructure/stores';

interface StoredCatalog {
  cities: City[];
  /** By the phone's clock. Undefined until this phone has read the cities. */
  citiesReadAt?: number;
  /** A partner is added when a screen or a link needs it. */
  partnersById: Record<string, Partner | undefined>;
}

interface CatalogState extends StoredCatalog {
  setCities: (cities: City[]) => void;
  /** An undefined `city` removes the entry. */
  replaceCity: (cityId: string, city: City | undefined) => void;
  setPartner: (partnerId: string, partner: Partner | undefined) => void;
}

interface Version1Catalog {
  cities: City[];
  partners: Partner[];
  readAt: { cities?: number };
}

const migrateCatalog = (storedState: unknown): StoredCatalog => {
  const { cities, partners, readAt } = storedState as Version1Catalog;
  return {
    cities,
    citiesReadAt: readAt.cities,
    partnersById: Object.fromEntries(partners.map(partner => [partner.id, partner])),
  };
};

export const useCatalogStore = createPersistedStore<CatalogState, StoredCatalog>(
  set => ({
    cities: [],
    partnersById: {},
    setCities: cities => set({ cities, citiesReadAt: Date.now() }),
    replaceCity: (cityId, city) =>
      set(({ cities }) => ({
        cities: cities.flatMap(stored => (stored.id === cityId ? (city ?? []) : stored)),
      })),
    setPartner: (partnerId, partner) =>
      set(({ partnersById }) => ({ partnersById: { ...partnersById, [partnerId]: partner } })),
  }),
  {
    name: 'catalog',
    version: 2,
    migrate: migrateCatalog,
    partialize: ({ cities, citiesReadAt, partnersById }) => ({
      cities,
      citiesReadAt,
      partnersById,
    }),
  },
);
