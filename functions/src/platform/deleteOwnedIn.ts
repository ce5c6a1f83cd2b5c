import type { Query } from 'firebase-admin/firestore';
import { db } from './firestore';

/** Deletes the documents whose `userId` is `riderId`. `source` is a collection's path or a query. */
export const deleteOwnedIn = async (source: string | Query, riderId: string): Promise<void> => {
  const query = typeof source === 'string' ? db().collection(source) : source;
  const { docs } = await query.where('userId', '==', riderId).select().get();
  const writer = db().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
};
