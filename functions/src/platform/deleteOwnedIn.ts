import type { Query } from 'firebase-admin/firestore';
import { db } from './firestore';

/** Deletes the documents of a collection or a collection group whose `userId` is `riderId`. */
export const deleteOwnedIn = async (collection: Query, riderId: string): Promise<void> => {
  const { docs } = await collection.where('userId', '==', riderId).select().get();
  const writer = db().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
};
