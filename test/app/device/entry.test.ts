import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { deleteApp, getApps } from 'firebase/app';
import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import type { ReactElement } from 'react';
import { readSettings } from '../../../src/config/settings';
import { connectFirebase } from '../../../src/infrastructure/device/firebase';
import { sessionPersistence } from '../../../src/infrastructure/device/sessionPersistence';
import type { Services } from '../../../src/infrastructure/services';
import { withSampleSettings } from './sampleSettings';

jest.unmock('firebase/auth').unmock('firebase/firestore').unmock('firebase/functions');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../../../App', () => ({ App: () => null }));

// Auth leaves a minute's timeout running after a request that fails.
jest.useFakeTimers();

const network = jest.fn();

withSampleSettings();
beforeEach(() => {
  globalThis.fetch = network.mockRejectedValue(new TypeError('Network request failed'));
});
afterEach(() => Promise.all(getApps().map(deleteApp)));

test('the entry point calls the functions at EXPO_PUBLIC_FUNCTIONS_URL', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_URL = 'https://api.example.com/';
  jest.requireActual('../../../index');
  const Root = jest.mocked(registerRootComponent).mock.lastCall?.[0];
  const { services } = (Root as () => ReactElement<{ services: Services }>)().props;

  expect(services.functions.customDomain).toBe('https://api.example.com');
});

test('the session outlasts a restart, even with no network', async () => {
  const answer = {
    localId: 'asha',
    idToken: 'id',
    refreshToken: 'refresh',
    expiresIn: '3600',
    users: [{ localId: 'asha' }],
  };
  network.mockResolvedValue({ ok: true, json: async () => answer });
  const before = connectFirebase(readSettings().firebase, sessionPersistence).auth;
  await signInWithCredential(before, GoogleAuthProvider.credential('token'));
  await deleteApp(before.app);

  network.mockRejectedValue(new TypeError('Network request failed'));
  const after = connectFirebase(readSettings().firebase, sessionPersistence).auth;
  await after.authStateReady();

  expect(after.currentUser?.uid).toBe('asha');
  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringMatching(/^firebase:authUser:/)]);
});
