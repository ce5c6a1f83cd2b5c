import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { listSecrets } from '../partners/adapter';
import { revokeAllTokens } from '../partners/revokeTokens';
import { callable } from '../platform/callable';
import { db, userDoc } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { findUnsettledReason } from '../rides/unsettledRide';
import { markLeaving } from './authUser';
import { eraseRider } from './eraseRider';

/**
 * Every write for a rider needs their User record, so once this commits nothing new can appear.
 * A booking reads that record in its own transaction: of the two, only one can succeed.
 */
const closeAccount = (riderId: string): Promise<void> =>
  db().runTransaction(async transaction => {
    const reason = await findUnsettledReason(riderId, transaction);
    if (reason) throw refusal(reason);
    // Harmless if the transaction then fails: the mark counts only while the record is missing.
    await markLeaving(riderId);
    transaction.delete(userDoc(riderId));
  });

export const deleteAccount = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'deleteAccount',
    { secrets: listSecrets(adapters), timeoutSeconds: 300 },
    async (_request, { riderId }) => {
      await closeAccount(riderId);
      await revokeAllTokens(riderId, adapters);
      await eraseRider(riderId, adapters);
      return {};
    },
  );
