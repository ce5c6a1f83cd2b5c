import { db } from './firestore';

/** Removes a rider's documents from a top-level collection, where `userId` names each one's owner. */
export const deleteOwnedIn = async (collection: string, riderId: string): Promise<void> => {
  const { docs } = await db().collection(collection).where('userId', '==', riderId).select().get();
  const writer = db().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
};
