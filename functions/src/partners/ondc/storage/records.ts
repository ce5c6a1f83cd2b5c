import DataLoader from 'dataloader';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { setImmediate } from 'node:timers';
import { db, userDoc } from '../../../platform/firestore';
import { refusal } from '../../../platform/refusal';

const MAX_BATCH_SIZE = 100;

interface RiderRecord {
  reference: DocumentReference;
  data: { userId: string; expireAt: Timestamp };
}

/** Resolves, for each record, to whether its rider has an account and it was therefore written. */
const writeRecords = (records: readonly RiderRecord[]): Promise<boolean[]> =>
  db().runTransaction(async transaction => {
    const users = await transaction.getAll(...records.map(({ data }) => userDoc(data.userId)));
    return records.map(({ reference, data }, index) => {
      if (!users[index]?.exists) return false;
      transaction.set(reference, data);
      return true;
    });
  });

/** The searches of one event loop turn share a transaction, so a burst reaches the gateway sooner. */
const recordBatcher = new DataLoader(writeRecords, {
  cache: false,
  maxBatchSize: MAX_BATCH_SIZE,
  batchScheduleFn: dispatch => setImmediate(dispatch),
});

/**
 * Writes a document for a rider who still has an account. Callbacks write only where such a document
 * exists, so none restores a deleted rider's data. A TTL policy on `expireAt` removes the document.
 */
export const createRiderRecord = async (
  reference: DocumentReference,
  data: { userId: string },
  expiryTime: number,
): Promise<void> => {
  const expireAt = Timestamp.fromMillis(expiryTime);
  const isWritten = await recordBatcher.load({ reference, data: { ...data, expireAt } });
  if (!isWritten) throw refusal('account_missing');
};
