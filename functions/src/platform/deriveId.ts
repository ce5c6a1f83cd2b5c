import { hash } from 'node:crypto';

/**
 * Returns the document id for a rider's idempotency `key`. It includes `riderId`, because partners
 * use the id as an idempotency key across riders.
 */
export const deriveId = (riderId: string, key: string): string =>
  hash('sha256', `${riderId}/${key}`).slice(0, 32);
