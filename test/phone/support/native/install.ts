import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { NativeModules, UIManager } from 'react-native';
import { nativeCrypto } from './crypto';
import { ExpoFetchModule } from './expoFetch';
import { nativeLocation } from './location';
import { nativeNetworking } from './networking';
import { NOTIFICATION_MODULES } from './notifications';
import {
  nativeAppState,
  nativeBrowser,
  nativeLinking,
  nativeNetInfo,
  nativeSharing,
  nativeSms,
  nativeWebView,
} from './system';

// React Native's Jest preset mocks the JavaScript of these two.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** The keys are the files through which each library reaches its native module. */
const LIBRARY_MODULES = {
  '@react-native-async-storage/async-storage': AsyncStorage,
  'expo-crypto/build/ExpoCrypto': nativeCrypto,
  'expo-location/build/ExpoLocation': nativeLocation,
  'expo-sharing/build/SharingNativeModule': nativeSharing,
  ...NOTIFICATION_MODULES,
  'expo-sms/build/ExpoSMS': nativeSms,
  'expo-web-browser/build/ExpoWebBrowser': nativeBrowser,
  'expo/src/winter/fetch/ExpoFetchModule': { ExpoFetchModule },
  'react-native-maps/src/specs/NativeAirMapsModule': {},
  'react-native-webview/lib/NativeRNCWebViewModule': nativeWebView,
};

const REACT_NATIVE_MODULES = {
  AppState: nativeAppState,
  IntentAndroid: nativeLinking,
  LinkingManager: nativeLinking,
  Networking: nativeNetworking,
  RNCNetInfo: nativeNetInfo,
};

/** As at a phone's launch, React Native installs its network globals and then Expo adds its own. */
const installNetworkGlobals = (): void => {
  // The polyfill of `Headers`, `Request` and `Response` applies only where there is no `fetch`.
  delete globalThis.fetch;
  jest.requireActual('react-native/Libraries/Network/fetch');
  jest.requireActual('react-native/Libraries/Core/setUpNavigator');
  const xhrModule = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest');
  const abortModule = jest.requireActual('abort-controller/dist/abort-controller');
  globalThis.XMLHttpRequest = xhrModule.default;
  globalThis.AbortController = abortModule.AbortController;
  globalThis.AbortSignal = abortModule.AbortSignal;
  jest.requireActual('expo/src/winter');
};

/** jest-expo supplies every native module that is not listed here. */
export const installNativeModules = (): void => {
  for (const [path, nativeModule] of Object.entries(LIBRARY_MODULES)) {
    jest.doMock(path, () => nativeModule);
  }
  for (const [name, methods] of Object.entries(REACT_NATIVE_MODULES)) {
    const value = { ...methods, addListener: () => {}, removeListeners: () => {} };
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  }
  UIManager.measureInWindow = jest.fn();
  UIManager.hasViewManagerConfig = name => name === 'AIRGoogleMap';
  installNetworkGlobals();
};

export const clearStorage = (): Promise<void> => AsyncStorage.clear();
