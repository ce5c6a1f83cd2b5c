import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { UIManager } from 'react-native';
import '../../support/muteLibraryWarnings';
import { resetBackend } from './backend';
import { resetPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./phone').netInfo);
jest.mock('firebase/auth', () => jest.requireActual('./firebase/auth'));
jest.mock('firebase/firestore', () => jest.requireActual('./firebase/firestore'));
jest.mock('firebase/functions', () => jest.requireActual('./firebase/functions'));

UIManager.measureInWindow = jest.fn();
UIManager.hasViewManagerConfig = name => name === 'AIRGoogleMap';

// React captures a stack trace for each element, and Jest's default limit is 100 frames.
// jest-expo needs more than 5, because it locates a package's mocks from a stack trace.
Error.stackTraceLimit = 10;

// The first render of a file loads most of React Native.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  resetBackend();
  resetPhone();
  await AsyncStorage.clear();
});
