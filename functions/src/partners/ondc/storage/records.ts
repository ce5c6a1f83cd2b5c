import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { db, requireUser } from '../../../platform/firestore';

/**
 * Writes a document for a rider who still has an account. Callbacks write only where such a document
 * exists, so none restores a deleted rider's data. A TTL policy on `expireAt` removes the document.
 */
export const createRiderRecord = (
  reference: DocumentReference,
  data: { userId: string },
  expiryTime: number,
): Promise<void> =>
  db().runTransaction(async transaction => {
    await requireUser(transaction, data.userId);
    transaction.set(reference, { ...data, expireAt: Timestamp.fromMillis(expiryTime) });
  });
