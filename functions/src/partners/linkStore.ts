import { toIso } from '@kitna/core';
import { GrpcStatus, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import {
  db,
  partnerLinksOf,
  readDocument,
  riderCollection,
  userDoc,
  type DocumentReader,
} from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';
import { refusal } from '../platform/refusal';

interface PartnerToken {
  token: string;
}

const tokenDoc = (
  riderId: string,
  partnerId: string,
): DocumentReference<PartnerToken, PartnerToken> =>
  riderCollection<PartnerToken>(riderId, 'partnerTokens').doc(partnerId);

export const readToken = async (riderId: string, partnerId: string): Promise<string | undefined> =>
  (await tokenDoc(riderId, partnerId).get()).data()?.token;

export const requireLink = async (
  reader: DocumentReader,
  riderId: string,
  partnerId: string,
): Promise<void> => {
  const link = await readDocument(reader, partnerLinksOf(riderId).doc(partnerId));
  if (link?.status === 'expired') throw refusal('link_expired');
  if (link?.status !== 'linked') throw refusal('link_required');
};

/** False, with nothing stored, if the rider has deleted their account meanwhile. */
export const saveLink = (riderId: string, partnerId: string, token: string): Promise<boolean> =>
  db().runTransaction(async transaction => {
    if (!(await transaction.get(userDoc(riderId))).exists) return false;
    const tokenRef = tokenDoc(riderId, partnerId);
    transaction.set(tokenRef, { token });
    transaction.set(partnerLinksOf(riderId).doc(partnerId), {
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
    const linkDoc = partnerLinksOf(riderId).doc(partnerId);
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
  const linkDoc = partnerLinksOf(riderId).doc(partnerId);
  if (!(await transaction.get(linkDoc)).exists) return undefined;
  const storedToken = await readDocument(transaction, tokenDoc(riderId, partnerId));
  transaction.update(linkDoc, { status: 'revoked' });
  transaction.delete(tokenDoc(riderId, partnerId));
  return storedToken?.token;
};
