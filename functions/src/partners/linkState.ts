import { MINUTE_MS } from '@kitna/core';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { collectionAt, db, requireUser, type Collection } from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';

const LINK_STATE_LIFETIME_MS = 10 * MINUTE_MS;

/** `linkStates/{state}`: who is on which partner's consent page. */
interface LinkState {
  userId: string;
  partnerId: string;
  expireAt: Timestamp;
}

const linkStates = (): Collection<LinkState> => collectionAt('linkStates');

export const issueLinkState = (riderId: string, partnerId: string): Promise<string> =>
  db().runTransaction(async transaction => {
    await requireUser(transaction, riderId);
    const state = randomBytes(32).toString('hex');
    const expireAt = Timestamp.fromMillis(Date.now() + LINK_STATE_LIFETIME_MS);
    transaction.create(linkStates().doc(state), { userId: riderId, partnerId, expireAt });
    return state;
  });

/** Only the one caller whose delete succeeds gets the state. */
export const spendLinkState = async (state: string): Promise<LinkState | undefined> => {
  const stateDoc = linkStates().doc(state);
  const issued = (await stateDoc.get()).data();
  if (!issued || issued.expireAt.toMillis() <= Date.now()) return undefined;
  const spent = await stateDoc.delete({ exists: true }).catch(ignoreCode(GrpcStatus.NOT_FOUND));
  return spent && issued;
};
