import type { PartnerLink, Ride, RidePosition, User } from '@kitna/core';
import {
  getFirestore,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { refusal } from './refusal';

export type Collection<Data extends DocumentData> = CollectionReference<Data, Data>;

/** A function, because modules load before the entry point initialises the app. */
export const db = (): Firestore => getFirestore();

export const collectionAt = <Data extends DocumentData>(path: string): Collection<Data> =>
  db().collection(path) as Collection<Data>;

export const userDoc = (riderId: string): DocumentReference<User, User> =>
  collectionAt<User>('users').doc(riderId);

/** Whatever is kept under the rider goes when the account does. */
export const riderCollection = <Data extends DocumentData>(
  riderId: string,
  name: string,
): Collection<Data> => collectionAt(`users/${riderId}/${name}`);

export const getRideCollection = (riderId: string): Collection<Ride> =>
  riderCollection(riderId, 'rides');

export const getPositionCollection = (riderId: string): Collection<RidePosition> =>
  riderCollection(riderId, 'ridePositions');

export const getLinkCollection = (riderId: string): Collection<PartnerLink> =>
  riderCollection(riderId, 'partnerLinks');

/** A transaction, or the database for a read that takes no lock. */
export type DocumentReader = Transaction | Firestore;

export const readDocument = async <Data extends DocumentData>(
  reader: DocumentReader,
  reference: DocumentReference<Data, Data>,
): Promise<Data | undefined> => {
  const [snapshot] = await reader.getAll(reference);
  return snapshot?.data() as Data | undefined;
};

/** Read in the transaction that writes for a rider, so that no write outlives their account. */
export const requireUser = async (reader: DocumentReader, riderId: string): Promise<User> => {
  const user = await readDocument(reader, userDoc(riderId));
  if (!user) throw refusal('account_missing');
  return user;
};
