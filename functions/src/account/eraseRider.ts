import type { Adapters } from '../partners/adapter';
import { deleteOwnedIn } from '../platform/deleteOwnedIn';
import { db, userDoc } from '../platform/firestore';
import { deleteAuthUser } from './authUser';

/** These are looked up by a secret alone, so they cannot live under the rider. */
const TOP_LEVEL_COLLECTIONS = ['shareLinks', 'linkStates'];

/** Safe to repeat. The auth user goes last, so that after a failure the rider can still retry. */
export const eraseRider = async (riderId: string, adapters: Adapters): Promise<void> => {
  await Promise.all([
    db().recursiveDelete(userDoc(riderId)),
    ...TOP_LEVEL_COLLECTIONS.map(collection => deleteOwnedIn(db().collection(collection), riderId)),
    ...Object.values(adapters).map(adapter => adapter.forgetRider?.(riderId)),
  ]);
  await deleteAuthUser(riderId);
};
