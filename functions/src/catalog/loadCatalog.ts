import { SECOND_MS, citySchema, partnerSchema, type City, type Partner } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { db } from '../platform/firestore';

export interface Catalog {
  cities: City[];
  partners: Partner[];
}

/** Under a minute with room for the read itself, so that a changed flag applies within one. */
const CATALOG_LIFETIME_MS = 50 * SECOND_MS;

const readCollection = async <Item>(path: string, schema: z.ZodType<Item>): Promise<Item[]> => {
  const { docs } = await db().collection(path).get();
  return docs.flatMap(doc => {
    const parsed = schema.safeParse({ ...doc.data(), id: doc.id });
    if (parsed.success) return [parsed.data];
    logger.error('Skipped a malformed catalog document', {
      path: doc.ref.path,
      problem: z.prettifyError(parsed.error),
    });
    return [];
  });
};

// Never refreshed in the background: an instance gets no CPU once it has answered.
const cache = new LRUCache<'catalog', Catalog>({
  max: 1,
  ttl: CATALOG_LIFETIME_MS,
  fetchMethod: async () => {
    const [cities, partners] = await Promise.all([
      readCollection('cities', citySchema),
      readCollection('partners', partnerSchema),
    ]);
    return { cities, partners };
  },
});

/** Every city and partner, inactive ones included. Concurrent callers share one read. */
export const loadCatalog = (): Promise<Catalog> => cache.forceFetch('catalog');
