import type { Adapters } from '../partners/adapter';
import { deleteOwnedIn } from '../platform/deleteOwnedIn';
import { db, userDoc } from '../platform/firestore';
import { deleteAuthUser } from './authUser';

/** These are looked up by a secret alone, so they cannot live under the rider. */
const TOP_LEVEL_COLLECTIONS = ['shareLinks', 'linkStates'];

/** The default writer is limited to 500 deletes a second, which all of an instance's calls share. */
const deleteRiderDocuments = (riderId: string): Promise<void> => {
  const writer = db().bulkWriter({ throttling: false });
  return db()
    .recursiveDelete(userDoc(riderId), writer)
    .finally(() => writer.close());
};

/** Safe to repeat. The auth user goes last, so that after a failure the rider can still retry. */
export const eraseRider = async (riderId: string, adapters: Adapters): Promise<void> => {
  await Promise.all([
    deleteRiderDocuments(riderId),
    ...TOP_LEVEL_COLLECTIONS.map(collection => deleteOwnedIn(db().collection(collection), riderId)),
    ...Object.values(adapters).map(adapter => adapter.forgetRider?.(riderId)),
  ]);
  await deleteAuthUser(riderId);
};
