import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { db, userDoc } from '../../../platform/firestore';

/** Account deletion finds the document by `userId`, and a TTL policy removes it at `expireAt`. */
export interface RiderDocument {
  reference: DocumentReference;
  data: { userId: string; expireAt: Timestamp };
}

/**
 * Writes the documents whose riders have an account, and resolves to whether each was written. The
 * transaction reads the riders, so no document is written after an account's deletion.
 */
export const writeForExistingRiders = (documents: readonly RiderDocument[]): Promise<boolean[]> =>
  db().runTransaction(async transaction => {
    const users = await transaction.getAll(...documents.map(({ data }) => userDoc(data.userId)));
    return documents.map(({ reference, data }, index) => {
      if (!users[index]?.exists) return false;
      transaction.set(reference, data);
      return true;
    });
  });
