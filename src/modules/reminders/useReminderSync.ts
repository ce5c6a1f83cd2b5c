import { activeRideOf, planReminders } from '@kitna/core';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { getServerTime, useClockOffsetMs } from '../../infrastructure/clock';
import { useInForeground } from '../../infrastructure/foreground';
import { getServices, type LocalNotification } from '../../infrastructure/services';
import { useRiderId } from '../auth';
import { useResolvedCommutes } from '../commutes';
import { useLocationQuestionAnswered } from '../permissions';
import { useKnownRides } from '../rides';
import { createNotifications } from './notificationContent';
import { enableReminders } from './reminders';
import { useRemindersStore } from './useRemindersStore';

/** Returns a function that applies each list after the previous one, and skips an unchanged list. */
const createPendingWriter = (): ((notifications: LocalNotification[]) => void) => {
  let queue = Promise.resolve();
  let appliedNotifications: LocalNotification[] | undefined;
  const applyNotifications = async (notifications: LocalNotification[]): Promise<void> => {
    if (isEqual(notifications, appliedNotifications)) return;
    // If `setPending` fails partway, the next list is applied whatever it holds.
    appliedNotifications = undefined;
    await getServices().notifications.setPending(notifications);
    appliedNotifications = notifications;
  };
  return notifications => {
    queue = queue.then(() => applyNotifications(notifications)).catch(console.warn);
  };
};

/**
 * Keeps the phone's pending notifications equal to the signed-in rider's reminders, and requests
 * the permission when this phone gets its first one.
 */
export const useReminderSync = (): void => {
  const riderId = useRiderId();
  const commutes = useResolvedCommutes();
  const rides = useKnownRides();
  const clockOffsetMs = useClockOffsetMs();
  const inForeground = useInForeground();
  const permission = useRemindersStore(state => state.permission);
  const wasPrompted = useRemindersStore(state => state.wasPrompted);
  const canPrompt = useLocationQuestionAnswered() && permission === 'requestable' && !wasPrompted;
  const [setPending] = useState(createPendingWriter);

  useEffect(() => {
    if (riderId) return;
    setPending([]);
    getServices().notifications.dismissDelivered().catch(console.warn);
  }, [riderId, setPending]);

  useEffect(() => {
    if (!riderId || !permission) return;
    const reminders = planReminders(commutes, rides, getServerTime());
    const notifications = createNotifications(reminders, riderId, clockOffsetMs);
    setPending(permission === 'granted' ? notifications : []);
    // The system prompt would cover an active ride's OTP and SOS.
    if (activeRideOf(rides, getServerTime())) return;
    if (notifications.length > 0 && canPrompt && inForeground) enableReminders();
  }, [riderId, commutes, rides, clockOffsetMs, inForeground, permission, canPrompt, setPending]);
};
