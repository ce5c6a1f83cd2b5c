import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';

export const nativeAppState = {
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: onSuccess => onSuccess({ app_state: 'active' }),
};

export const nativeNetInfo = {
  configure: () => {},
  getCurrentState: async () => ({ type: 'cellular', isConnected: true, isInternetReachable: true }),
};

export const nativeLinking = {
  getInitialURL: async () => null,
  canOpenURL: jest.fn(),
  openURL: jest.fn(),
  openSettings: jest.fn(),
};

export const nativeSms = { isAvailableAsync: async () => true, sendSMSAsync: jest.fn() };

export const nativeSharing = { shareAsync: jest.fn() };

export const nativeWebView = { shouldStartLoadWithLockIdentifier: jest.fn() };

/** Only iOS has a native auth session. On Android, expo-web-browser builds one in JavaScript. */
export const nativeBrowser = Platform.select({
  ios: { openAuthSessionAsync: jest.fn() },
  android: { openBrowserAsync: jest.fn() },
});

export const emitAppStates = async (...states: AppStateStatus[]) => {
  for (const state of states) {
    await act(async () => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }));
  }
};

export const emitUrl = (url: string) => act(async () => DeviceEventEmitter.emit('url', { url }));

export const resetSystem = () => {
  nativeLinking.canOpenURL.mockResolvedValue(true);
  nativeLinking.openURL.mockResolvedValue(true);
  nativeSms.sendSMSAsync.mockResolvedValue({ result: 'unknown' });
};
