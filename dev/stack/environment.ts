import { functionsUrl, hostOf, urlOf, type StackAddress } from './address';

export type Environment = Record<string, string>;

/** A value for each `defineSecret`. The CLI would ask Google's Secret Manager for a missing one. */
export const SECRETS: Environment = {};

/** Settings for the functions and for the partners' server. */
export const backendEnvironment = (address: StackAddress): Environment => ({
  KITNA_PARTNERS_URL: urlOf(address, 'partners'),
  KITNA_FUNCTIONS_URL: functionsUrl(address),
});

/** Keeps Google's libraries from looking for credentials at the cloud metadata address. */
export const metadataGuards = (address: StackAddress): Environment => ({
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: hostOf(address, 'partners'),
});

/** Points the Admin SDK at the stack. */
export const adminEnvironment = (address: StackAddress): Environment => ({
  ...metadataGuards(address),
  GCLOUD_PROJECT: address.project,
  FIREBASE_AUTH_EMULATOR_HOST: hostOf(address, 'auth'),
  FIRESTORE_EMULATOR_HOST: hostOf(address, 'firestore'),
  CLOUD_TASKS_EMULATOR_HOST: hostOf(address, 'tasks'),
});

/** Expo's CLI with no account, telemetry, DevTools download or Bonjour. */
export const OFFLINE_EXPO: Environment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Tells an Expo entry under dev/ where the stack is. */
export const appEnvironment = ({ host, project, ports }: StackAddress): Environment => ({
  ...OFFLINE_EXPO,
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_KITNA_HOST: host,
  EXPO_PUBLIC_KITNA_PROJECT: project,
  EXPO_PUBLIC_KITNA_AUTH_PORT: String(ports.auth),
  EXPO_PUBLIC_KITNA_FIRESTORE_PORT: String(ports.firestore),
  EXPO_PUBLIC_KITNA_FUNCTIONS_PORT: String(ports.functions),
  EXPO_PUBLIC_KITNA_PARTNERS_PORT: String(ports.partners),
});
