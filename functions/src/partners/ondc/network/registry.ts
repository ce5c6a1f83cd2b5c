import type { KeyObject } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@kitna/core';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { DOMAIN } from '../protocol';
import { code, id, listOf, maybe } from '../mapping/fields';
import type { OndcConfig } from '../settings';
import { readPublicKey } from './signing';
import { postSignedJson } from './transport';

const CACHE_MS = 5 * MINUTE_MS;
const OUTAGE_CACHE_MS = MINUTE_MS;
const LOOKUP_TIMEOUT_MS = 5 * SECOND_MS;

export interface Registry {
  findPublicKey: (sellerId: string, keyId: string) => Promise<KeyObject | undefined>;
  /** The only address to which a seller's requests are posted. */
  getSellerUrl: (sellerId: string) => Promise<string>;
}

const instant = maybe(z.string().transform(Date.parse).pipe(z.number()));

const entrySchema = z.object({
  subscriber_id: id,
  ukId: id,
  subscriber_url: z.url(),
  signing_public_key: z
    .base64()
    .refine(key => Buffer.byteLength(key, 'base64') === 32)
    .transform(readPublicKey),
  status: maybe(code),
  valid_from: instant,
  valid_until: instant,
});
type Entry = z.infer<typeof entrySchema>;

const isInForce = ({
  status = 'SUBSCRIBED',
  valid_from = 0,
  valid_until = Infinity,
}: Entry): boolean =>
  status === 'SUBSCRIBED' && valid_from <= Date.now() && Date.now() <= valid_until;

const fetchEntries = async (config: OndcConfig, sellerId: string): Promise<Entry[]> => {
  const query = { subscriber_id: sellerId, domain: DOMAIN, type: 'BPP', country: 'IND' };
  const timeout = AbortSignal.timeout(LOOKUP_TIMEOUT_MS);
  const { status, json } = await postSignedJson(config, config.registryUrl, query, timeout);
  if (!Array.isArray(json)) throw new Error(`The ONDC registry sent no list (HTTP ${status})`);
  // A seller's URL must have the registry's scheme, so that https is never downgraded to http.
  const { protocol } = new URL(config.registryUrl);
  return listOf(entrySchema)
    .parse(json)
    .filter(entry => entry.subscriber_id === sellerId && entry.subscriber_url.startsWith(protocol));
};

export const createRegistry = (config: OndcConfig): Registry => {
  // Keyed by seller alone, so that made-up key ids cause no lookups.
  const cache = new LRUCache<string, Entry[]>({
    max: 1000,
    ttl: CACHE_MS,
    fetchMethod: async (sellerId, staleEntries, { options }) => {
      try {
        return await fetchEntries(config, sellerId);
      } catch (error) {
        if (!staleEntries) throw error;
        // Caching the stale entries keeps each request from waiting for the lookup's timeout.
        options.ttl = OUTAGE_CACHE_MS;
        return staleEntries;
      }
    },
  });
  const getEntries = async (sellerId: string): Promise<Entry[]> =>
    (await cache.forceFetch(sellerId)).filter(isInForce);

  return {
    findPublicKey: async (sellerId, keyId) =>
      (await getEntries(sellerId)).find(entry => entry.ukId === keyId)?.signing_public_key,
    getSellerUrl: async sellerId => {
      const [entry] = await getEntries(sellerId);
      if (!entry) throw new Error(`The ONDC registry does not list ${sellerId}`);
      return entry.subscriber_url;
    },
  };
};
