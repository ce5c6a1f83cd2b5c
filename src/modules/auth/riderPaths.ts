import {
  collection,
  doc,
  type CollectionReference,
  type DocumentReference,
} from 'firebase/firestore';
import { getServices } from '../../infrastructure/services';
import { useSessionStore } from './useSessionStore';

type RiderCollectionName =
  'places' | 'contacts' | 'rides' | 'ridePositions' | 'partnerLinks' | 'complaints' | 'commutes';

export const getRiderDocument = (): DocumentReference => {
  const { riderId } = useSessionStore.getState();
  if (!riderId) throw new Error('getRiderDocument() was called with no rider signed in.');
  return doc(getServices().firestore, 'users', riderId);
};

export const getRiderCollection = (name: RiderCollectionName): CollectionReference =>
  collection(getRiderDocument(), name);
