import DataLoader from 'dataloader';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { setImmediate } from 'node:timers';
import { refusal } from '../../../platform/refusal';
import { writeForExistingRiders } from './riderDocuments';

const MAX_BATCH_SIZE = 100;

/** The searches of one event loop turn share a transaction, so a burst reaches the gateway sooner. */
const recordBatcher = new DataLoader(writeForExistingRiders, {
  cache: false,
  maxBatchSize: MAX_BATCH_SIZE,
  batchScheduleFn: dispatch => setImmediate(dispatch),
});

/** Refuses with `account_missing` if the rider `data.userId` has deleted their account. */
export const createRiderRecord = async (
  reference: DocumentReference,
  data: { userId: string },
  expiryTime: number,
): Promise<void> => {
  const expireAt = Timestamp.fromMillis(expiryTime);
  const isWritten = await recordBatcher.load({ reference, data: { ...data, expireAt } });
  if (!isWritten) throw refusal('account_missing');
};
