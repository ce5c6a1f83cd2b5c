import { Platform } from 'react-native';

const EMITTER_METHODS = { addListener: () => {}, removeListeners: () => {} };

/** The pending notifications by identifier. */
export const pendingRequests = new Map<string, object>();

export const nativePermissions = {
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
};

export const nativeEmitter = {
  ...EMITTER_METHODS,
  /** The tap that launched the app. */
  lastResponse: null as object | null,
  getLastNotificationResponse: () => nativeEmitter.lastResponse,
  clearLastNotificationResponse: () => void (nativeEmitter.lastResponse = null),
};

export const nativeChannels = { setNotificationChannelAsync: jest.fn(async () => null) };

const nativeScheduler = {
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
  cancelScheduledNotificationAsync: async identifier => void pendingRequests.delete(identifier),
  scheduleNotificationAsync: async (identifier, content, trigger) => {
    if (Platform.OS === 'ios' && Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now())
      throw new Error('time interval must be greater than 0');
    pendingRequests.set(identifier, { identifier, content, trigger });
    return identifier;
  },
};

export const NOTIFICATION_MODULES = {
  'expo-notifications/build/NotificationChannelManager': nativeChannels,
  'expo-notifications/build/NotificationPermissionsModule': nativePermissions,
  'expo-notifications/build/NotificationScheduler': nativeScheduler,
  'expo-notifications/build/NotificationsEmitterModule': nativeEmitter,
};
