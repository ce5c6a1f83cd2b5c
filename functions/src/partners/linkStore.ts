import { toIso } from '@kitna/core';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import {
  db,
  getLinkCollection,
  readDocument,
  riderCollection,
  userDoc,
  type Collection,
  type DocumentReader,
} from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';
import { refusal } from '../platform/refusal';

interface PartnerToken {
  token: string;
}

export interface RiderToken extends PartnerToken {
  riderId: string;
  partnerId: string;
}

const getTokenCollection = (riderId: string): Collection<PartnerToken> =>
  riderCollection(riderId, 'partnerTokens');

export const readToken = async (riderId: string, partnerId: string): Promise<string | undefined> =>
  (await getTokenCollection(riderId).doc(partnerId).get()).data()?.token;

export const listTokens = async (riderId: string): Promise<RiderToken[]> => {
  const { docs } = await getTokenCollection(riderId).get();
  return docs.map(doc => ({ riderId, partnerId: doc.id, ...doc.data() }));
};

export const requireLink = async (
  reader: DocumentReader,
  riderId: string,
  partnerId: string,
): Promise<void> => {
  const link = await readDocument(reader, getLinkCollection(riderId).doc(partnerId));
  if (link?.status === 'expired') throw refusal('link_expired');
  if (link?.status !== 'linked') throw refusal('link_required');
};

/** False, with nothing stored, if the rider has deleted their account meanwhile. */
export const saveLink = (riderId: string, partnerId: string, token: string): Promise<boolean> =>
  db().runTransaction(async transaction => {
    if (!(await transaction.get(userDoc(riderId))).exists) return false;
    const tokenRef = getTokenCollection(riderId).doc(partnerId);
    transaction.set(tokenRef, { token });
    transaction.set(getLinkCollection(riderId).doc(partnerId), {
      partnerId,
      userId: riderId,
      status: 'linked',
      linkedAt: toIso(Date.now()),
      tokenRef: tokenRef.path,
    });
    return true;
  });

/** The app listens to the User record, and closes the consent page when this field changes. */
export const recordLinkDenial = async (riderId: string, partnerId: string): Promise<void> => {
  const lastLinkDenial = { partnerId, deniedAt: toIso(Date.now()) };
  await userDoc(riderId).update({ lastLinkDenial }).catch(ignoreCode(GrpcStatus.NOT_FOUND));
};

/** A link made after the refused call began has a newer token, and stays. */
export const expireLink = (riderId: string, partnerId: string, askedAt: number): Promise<void> =>
  db().runTransaction(async transaction => {
    const linkDoc = getLinkCollection(riderId).doc(partnerId);
    const link = (await transaction.get(linkDoc)).data();
    if (link?.status === 'linked' && Date.parse(link.linkedAt) <= askedAt)
      transaction.update(linkDoc, { status: 'expired' });
  });

/** Marks the link `revoked`, and returns the token that it deleted, if there was one. */
export const revokeLink = async (
  transaction: Transaction,
  riderId: string,
  partnerId: string,
): Promise<string | undefined> => {
  const linkDoc = getLinkCollection(riderId).doc(partnerId);
  if (!(await transaction.get(linkDoc)).exists) return undefined;
  const tokenRef = getTokenCollection(riderId).doc(partnerId);
  const storedToken = await readDocument(transaction, tokenRef);
  transaction.update(linkDoc, { status: 'revoked' });
  transaction.delete(tokenRef);
  return storedToken?.token;
};
