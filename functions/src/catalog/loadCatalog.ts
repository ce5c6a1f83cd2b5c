import {
  SECOND_MS,
  citySchema,
  parseCatalogDocuments,
  partnerSchema,
  type City,
  type Partner,
} from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { db } from '../platform/firestore';
import { createRefreshingCache } from './refreshingCache';

export interface Catalog {
  cities: City[];
  partners: Partner[];
}

const readCollection = async <Item>(path: string, schema: z.ZodType<Item>): Promise<Item[]> => {
  const { docs } = await db().collection(path).get();
  const documents = docs.map(doc => ({ ...doc.data(), id: doc.id }));
  return parseCatalogDocuments(schema, documents, (id, error) =>
    logger.error('Skipped a malformed catalog document', {
      path: `${path}/${id}`,
      problem: z.prettifyError(error),
    }),
  );
};

const readCatalog = async (): Promise<Catalog> => {
  const [cities, partners] = await Promise.all([
    readCollection('cities', citySchema),
    readCollection('partners', partnerSchema),
  ]);
  return { cities, partners };
};

/**
 * Every city and partner, inactive ones included. An operator's change applies within a minute, and
 * the last catalog is served for as long as Firestore does not answer.
 */
export const loadCatalog = createRefreshingCache(readCatalog, {
  refreshIntervalMs: 45 * SECOND_MS,
  maxAgeMs: 55 * SECOND_MS,
  refreshTimeoutMs: SECOND_MS,
  onError: error => logger.error('Could not read the catalog', error),
});

/** Finds an inactive partner too. */
export const findPartner = async (partnerId: string): Promise<Partner | undefined> =>
  (await loadCatalog()).partners.find(({ id }) => id === partnerId);
