import { collection, onSnapshot, orderBy, query } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { browserServices } from '../services';

/** A collection in the order of its names. Only a signed-in rider may read it. */
export function useNamedDocuments<Named>(path: 'cities' | 'partners'): Named[] {
  const [documents, setDocuments] = useState<Named[]>([]);
  useEffect(
    () =>
      onSnapshot(
        query(collection(browserServices.firestore, path), orderBy('name')),
        ({ docs }) => setDocuments(docs.map(doc => ({ ...doc.data(), id: doc.id }) as Named)),
        () => setDocuments([]),
      ),
    [path],
  );
  return documents;
}
