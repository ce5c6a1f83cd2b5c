import * as z from 'zod';
import { create } from 'zustand';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../../src/infrastructure/services';
import { ask } from '../../riders/question';
import { bringAppToFront, sendAppToBackground } from './appState';

const PERMISSION_KEY = 'preview.notificationPermission';
const LAUNCH_TAP_KEY = 'preview.launchNotification';
const DELIVERY_CHECK_INTERVAL_MS = 1000;

const permissionSchema = z.enum(['requestable', 'granted', 'blocked']).catch('requestable');

export const usePendingNotifications = create<LocalNotification[]>(() => []);

const tapListeners = new Set<(data: unknown) => void>();

const readPermission = (): NotificationPermission =>
  permissionSchema.parse(localStorage.getItem(PERMISSION_KEY));

const promptForPermission = async (title: string): Promise<NotificationPermission> => {
  const permission = await ask<NotificationPermission>({
    title,
    message: 'Reminders are listed in the preview controls.',
    choices: [
      { label: 'Allow', value: 'granted' },
      { label: "Don't allow", value: 'blocked' },
    ],
  });
  localStorage.setItem(PERMISSION_KEY, permission);
  return permission;
};

/** Shows a pending notification now. A cold start is a page reload that keeps the tap. */
export const deliverNotification = async (notification: LocalNotification): Promise<void> => {
  const { id, title, body, data } = notification;
  usePendingNotifications.setState(pending => pending.filter(other => other.id !== id), true);
  const action = await ask<'tap' | 'launch' | 'dismiss'>({
    title,
    message: body,
    choices: [
      { label: 'Open', value: 'tap' },
      { label: 'Open from a closed app', value: 'launch' },
      { label: 'Dismiss', value: 'dismiss' },
    ],
  });
  if (action === 'tap') tapListeners.forEach(listener => listener(data));
  if (action === 'launch') {
    sessionStorage.setItem(LAUNCH_TAP_KEY, JSON.stringify(data));
    window.location.reload();
  }
};

setInterval(() => {
  const [next] = usePendingNotifications.getState();
  if (next && next.deviceTime <= Date.now()) void deliverNotification(next);
}, DELIVERY_CHECK_INTERVAL_MS);

/** As on iOS, it prompts once. After that only Settings changes the permission. */
export const notifications: NotificationService = {
  getPermission: async () => readPermission(),
  requestPermission: async () =>
    readPermission() === 'requestable'
      ? promptForPermission('Let Kitna send you notifications?')
      : readPermission(),
  openSettings: async () => {
    sendAppToBackground();
    void promptForPermission('Settings: notifications from Kitna').then(bringAppToFront);
  },
  setPending: async pending =>
    usePendingNotifications.setState(
      pending.filter(({ deviceTime }) => deviceTime > Date.now()),
      true,
    ),
  // The preview has no notification tray.
  dismissDelivered: async () => undefined,
  subscribeToTaps: onTap => {
    tapListeners.add(onTap);
    const launchData = sessionStorage.getItem(LAUNCH_TAP_KEY);
    sessionStorage.removeItem(LAUNCH_TAP_KEY);
    if (launchData) onTap(JSON.parse(launchData));
    return () => tapListeners.delete(onTap);
  },
};
