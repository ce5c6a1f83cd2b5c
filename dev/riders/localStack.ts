import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import * as z from 'zod';
import { connectFirebase } from '../../src/infrastructure/device/firebase';
import type { FirebaseHandles } from '../../src/infrastructure/services';

const setting = z.string('Start this entry with "npm run dev" or "npm run dev:phone".');
const port = setting.transform(Number);

/** Where the launcher started the emulators and the stand-in partners. */
export const localStack = {
  host: setting.parse(process.env.EXPO_PUBLIC_KITNA_HOST),
  projectId: setting.parse(process.env.EXPO_PUBLIC_KITNA_PROJECT),
  authPort: port.parse(process.env.EXPO_PUBLIC_KITNA_AUTH_PORT),
  firestorePort: port.parse(process.env.EXPO_PUBLIC_KITNA_FIRESTORE_PORT),
  functionsPort: port.parse(process.env.EXPO_PUBLIC_KITNA_FUNCTIONS_PORT),
  partnersPort: port.parse(process.env.EXPO_PUBLIC_KITNA_PARTNERS_PORT),
};

export const connectToEmulators = (persistence: Persistence): FirebaseHandles => {
  const { host, projectId, authPort, firestorePort, functionsPort } = localStack;
  const { auth, firestore, functions } = connectFirebase(
    { projectId, apiKey: 'any-key' },
    persistence,
  );
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
  return { auth, firestore, functions };
};
