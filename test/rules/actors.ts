import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { onTestFinished } from 'vitest';
import { testStack } from '../support/address';
import { db } from '../support/admin';

// The client logs every denied write.
setLogLevel('silent');

export interface Actors {
  /** The owner's User record: `users/{uid}`. */
  userPath: string;
  owner: Firestore;
  stranger: Firestore;
  guest: Firestore;
}

const connectAs = (uid?: string): Firestore => {
  const app = initializeApp({ projectId: testStack.project }, randomUUID());
  const firestore = getFirestore(app);
  const identity = uid ? { mockUserToken: { sub: uid } } : {};
  connectFirestoreEmulator(firestore, testStack.host, testStack.ports.firestore, identity);
  onTestFinished(() => deleteApp(app));
  return firestore;
};

export const newActors = async (): Promise<Actors> => {
  const uid = randomUUID();
  const userPath = `users/${uid}`;
  await db
    .doc(userPath)
    .set({ authId: uid, name: 'Asha Rao', createdAt: new Date().toISOString() });
  return { userPath, owner: connectAs(uid), stranger: connectAs(randomUUID()), guest: connectAs() };
};

/** Whether the rules let it through. Any failure but a denial is thrown. */
export const isAllowed = (request: Promise<unknown>): Promise<boolean> =>
  request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

export const PLACE = {
  label: 'Gym',
  kind: 'custom',
  lat: 12.97,
  lng: 77.64,
  address: 'Indiranagar',
};
export const CONTACT = { name: 'Amma', phone: '9876543210' };
