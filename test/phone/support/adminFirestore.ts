import { withoutUndefined } from '@kitna/core';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { testStack } from '../../support/address';

// The Admin SDK needs Node's globals. The emulator gives the token `owner` the same access.
const firestore = getFirestore(initializeApp({ projectId: testStack.project }, 'admin'));
connectFirestoreEmulator(firestore, testStack.host, testStack.ports.firestore, {
  mockUserToken: 'owner',
});

export const writeDocument = (path: string, data: object): Promise<void> =>
  setDoc(doc(firestore, path), withoutUndefined(data));
