import { db } from '../../support/admin';

/** The paths of all documents under the rider, or that mention them in any top-level collection. */
export const tracesOf = async (uid: string): Promise<string[]> => {
  const collections = await Promise.all([
    db.listCollections(),
    db.doc(`users/${uid}`).listCollections(),
  ]);
  const snapshots = await Promise.all(collections.flat().map(collection => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(doc => JSON.stringify([doc.ref.path, doc.data()]).includes(uid))
    .map(doc => doc.ref.path);
};
