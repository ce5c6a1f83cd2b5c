import { toIso } from '@kitna/core';
import { callable } from '../platform/callable';
import { db, requireUser, riderCollection, getRideCollection } from '../platform/firestore';
import { functionUrl } from '../platform/functionUrl';
import { refusal } from '../platform/refusal';
import { isShareable, newToken, shareLinks } from './shareLinks';

/** A ride has one token, so a link sent earlier and one sent now are the same. */
const tokenFor = (riderId: string, rideId: string): Promise<string> =>
  db().runTransaction(async transaction => {
    await requireUser(transaction, riderId);
    const rideShare = riderCollection<{ token: string }>(riderId, 'rideShares').doc(rideId);
    const existing = (await transaction.get(rideShare)).data();
    if (existing) return existing.token;

    const token = newToken();
    const link = { token, userId: riderId, rideId, createdAt: toIso(Date.now()) };
    transaction.create(rideShare, { token }).create(shareLinks().doc(token), link);
    return token;
  });

export const createShareLink = callable('createShareLink', {}, async ({ rideId }, { riderId }) => {
  const ride = (await getRideCollection(riderId).doc(rideId).get()).data();
  if (!ride) throw refusal('ride_not_found');
  if (!isShareable(ride, Date.now())) throw refusal('share_expired');
  return { url: `${functionUrl('tripPage')}?t=${await tokenFor(riderId, rideId)}` };
});
