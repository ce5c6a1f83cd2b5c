import { randomUUID } from 'node:crypto';
import { REGION, type CallableName, type Replies } from '@kitna/core';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
  type Functions,
} from 'firebase/functions';
import { urlOf } from '../../dev/stack/address';
import { testStack } from './address';

/** A signed-in rider who reaches the stack as the app does, through the client SDK. */
export interface TestRider {
  uid: string;
  name: string;
  email: string;
  idToken: string;
  /** Takes any data, so that tests can send bad input too. */
  call: <Name extends CallableName>(name: Name, data?: unknown) => Promise<Replies[Name]>;
  functions: Functions;
  firestore: Firestore;
  close: () => Promise<void>;
}

/** A new rider, with a User record unless `ensureUser` is false. */
export const signUpRider = async ({
  name = 'Asha Rao',
  email = `rider-${randomUUID()}@example.com`,
  ensureUser = true,
} = {}): Promise<TestRider> => {
  const { project, host, ports } = testStack;
  const app = initializeApp({ projectId: project, apiKey: 'test' }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, REGION);
  connectAuthEmulator(auth, urlOf(testStack, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  const credential = GoogleAuthProvider.credential(JSON.stringify({ sub: email, email, name }));
  const { user } = await signInWithCredential(auth, credential);
  const call: TestRider['call'] = async (callable, data = {}) =>
    (await httpsCallable<unknown, Replies[typeof callable]>(functions, callable)(data)).data;
  if (ensureUser) await call('ensureUser');

  const idToken = await user.getIdToken();
  const close = (): Promise<void> => deleteApp(app);
  return { uid: user.uid, name, email, idToken, call, functions, firestore, close };
};
