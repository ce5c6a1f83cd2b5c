import type { Adapters } from '../partners/adapter';
import { db, userDoc } from '../platform/firestore';
import { deleteAuthUser } from './authUser';

/** Found by a secret instead of under the rider, so each document names its owner in `userId`. */
const TOP_LEVEL_COLLECTIONS = ['shareLinks', 'linkStates'];

const deleteOwnedIn = async (collection: string, riderId: string): Promise<void> => {
  const { docs } = await db().collection(collection).where('userId', '==', riderId).select().get();
  const writer = db().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
};

/** Safe to repeat. The auth user goes last, so that after a failure the rider can still retry. */
export const eraseRider = async (riderId: string, adapters: Adapters): Promise<void> => {
  await Promise.all([
    db().recursiveDelete(userDoc(riderId)),
    ...TOP_LEVEL_COLLECTIONS.map(collection => deleteOwnedIn(collection, riderId)),
    ...Object.values(adapters).map(adapter => adapter.forgetRider?.(riderId)),
  ]);
  await deleteAuthUser(riderId);
};
