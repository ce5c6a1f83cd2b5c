import { REGION } from '@kitna/core';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseHandles } from '../services';

export const connectFirebase = (
  options: FirebaseOptions,
  persistence: Persistence,
  functionsUrl?: string,
): FirebaseHandles => {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl ?? REGION),
  };
};
