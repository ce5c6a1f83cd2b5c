import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { adminOptions } from '../../dev/functions/adminOptions';
import { adminEnvironment } from '../../dev/stack/environment';
import { testStack } from './address';

Object.assign(process.env, adminEnvironment(testStack));

// The default app, so that server modules called straight from a test reach the stack too.
initializeApp(adminOptions(testStack.project));

export const db = getFirestore();
export const auth = getAuth();
