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

export const ridesOf = (riderId: string): Collection<Ride> => riderCollection(riderId, 'rides');

export const ridePositionsOf = (riderId: string): Collection<RidePosition> =>
  riderCollection(riderId, 'ridePositions');

export const partnerLinksOf = (riderId: string): Collection<PartnerLink> =>
  riderCollection(riderId, 'partnerLinks');

/** Read in the transaction that writes for a rider, so that no write outlives their account. */
export const requireUser = async (transaction: Transaction, riderId: string): Promise<User> => {
  const user = (await transaction.get(userDoc(riderId))).data();
  if (!user) throw refusal('account_missing');
  return user;
};
