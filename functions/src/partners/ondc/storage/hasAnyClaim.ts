import { db } from '../../../platform/firestore';
import { CLAIMS } from './claims';
import { ISSUE_CLAIMS } from './issueClaims';

/** Resolves to true if a ride or a complaint is bound to `sellerId`. */
export const hasAnyClaim = async (sellerId: string): Promise<boolean> => {
  const snapshots = await Promise.all(
    [CLAIMS, ISSUE_CLAIMS].map(collection =>
      db().collection(collection).where('sellerId', '==', sellerId).limit(1).select().get(),
    ),
  );
  return snapshots.some(({ empty }) => !empty);
};
