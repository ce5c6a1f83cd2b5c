import { HOUR_MS } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import {
  openRequest,
  type RequestKey,
} from '../../../functions/src/partners/ondc/storage/requests';
import { storeSearchAnswer } from '../../../functions/src/partners/ondc/storage/searches';
import { db } from '../../../functions/src/platform/firestore';

/** Stores a new rider, and an open search of theirs. */
export const openSearch = async (feedId?: string) => {
  const riderId = randomUUID();
  const key = { action: 'search', transaction_id: randomUUID(), message_id: randomUUID() };
  await db().doc(`users/${riderId}`).set({ name: 'Asha Rao' });
  await openRequest(riderId, key, Date.now() + HOUR_MS, feedId);
  return { riderId, key };
};

export const storeCatalog = (key: RequestKey, sellerId: string) =>
  storeSearchAnswer(key, { sellerId, answer: { offers: [] } });
