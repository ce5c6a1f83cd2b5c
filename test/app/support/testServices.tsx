import type { AuthCredential } from 'firebase/auth';
import { View } from 'react-native';
import type { FirebaseHandles, Services } from '../../../src/infrastructure/services';

export const INDIRANAGAR = { lat: 12.9719, lng: 77.6412 };

export type TestServices = jest.MockedObjectDeep<Services>;

/**
 * A phone in Indiranagar that allows everything; each function is a `jest.fn`. The map and the
 * consent page are views with the test ids "map" and "consent-page", which carry their props.
 */
export const testServices = (): TestServices =>
  jest.mocked<Services>({
    ...({
      auth: { authStateReady: jest.fn() },
      firestore: {},
      functions: {},
    } as unknown as FirebaseHandles),
    MapView: props => <View testID="map" {...props} />,
    ConsentPage: props => <View testID="consent-page" {...props} />,
    providerCredential: jest.fn(
      async provider => ({ providerId: `${provider}.com` }) as AuthCredential,
    ),
    location: {
      permission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      enableGps: jest.fn(async () => true),
      position: jest.fn().mockResolvedValue(INDIRANAGAR),
      openSettings: jest.fn(async () => {}),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn(async () => {}),
      setPending: jest.fn(async () => {}),
      dismissDelivered: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    dial: jest.fn(async () => {}),
    sms: { isAvailable: jest.fn(async () => true), compose: jest.fn(async () => {}) },
    share: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    deleteSharedFiles: jest.fn(async () => {}),
    setAppearance: jest.fn(),
  });
