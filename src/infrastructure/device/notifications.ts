import { SECOND_MS } from '@kitna/core';
import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationPermission, NotificationService } from '../services';

const CHANNEL_ID = 'reminders';

/** iOS truncates a trigger's date to a whole second, and throws unless that is in the future. */
const MIN_LEAD_MS = 2 * SECOND_MS;

const FOREGROUND_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Reads `status`, because on Android `granted` ignores the app's notification switch. */
const toPermission = (response: NotificationPermissionsStatus): NotificationPermission => {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
};

const createAndroidChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Before your commutes and scheduled rides',
    importance: AndroidImportance.HIGH,
  });
};

/**
 * Replaces any pending notification with the same id. It uses a date trigger, because a weekly one
 * follows the phone's time zone. Without Android's exact-alarm permission the alarm is inexact.
 */
const scheduleNotification = async (notification: LocalNotification): Promise<void> => {
  const { id, deviceTime, title, body, data } = notification;
  if (deviceTime < Date.now() + MIN_LEAD_MS) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: deviceTime, channelId: CHANNEL_ID },
  });
};

export const notifications: NotificationService = {
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => {
    await createAndroidChannel();
    return toPermission(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  openSettings,
  setPending: async pendingNotifications => {
    const keptIds = new Set(pendingNotifications.map(({ id }) => id));
    // Cancels first, so that the number pending never exceeds the iOS limit.
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      if (!keptIds.has(identifier)) await cancelScheduledNotificationAsync(identifier);
    }
    await createAndroidChannel();
    for (const notification of pendingNotifications) await scheduleNotification(notification);
  },
  dismissDelivered: dismissAllNotificationsAsync,
  subscribeToTaps: onTap => {
    // Without a handler, a notification that arrives while the app is open is not shown.
    setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const handleResponse = ({ notification }: NotificationResponse): void => {
      clearLastNotificationResponse();
      onTap(notification.request.content.data);
    };
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
