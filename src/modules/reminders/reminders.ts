import { onReturnToForeground } from '../../infrastructure/foreground';
import { getServices } from '../../infrastructure/services';
import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import { useSessionStore } from '../auth';
import { reminderPayloadSchema } from './notificationContent';
import { useRemindersStore } from './useRemindersStore';

const { markPrompted, setPermission, setTappedPayload } = useRemindersStore.getState();

const readPermission = (): void =>
  void getServices().notifications.getPermission().then(setPermission, console.warn);

/** Shows the system prompt, or the phone's settings if the prompt is blocked. */
export const enableReminders = (): void => {
  const { notifications } = getServices();
  markPrompted();
  if (useRemindersStore.getState().permission === 'blocked')
    notifications.openSettings().catch(console.warn);
  else notifications.requestPermission().then(setPermission, console.warn);
};

export const useAreRemindersOff = (): boolean =>
  useRemindersStore(({ permission }) => permission !== undefined && permission !== 'granted');

export const clearReminderTap = (): void => setTappedPayload(undefined);

/** Ignores a reminder that does not belong to the signed-in rider. */
const handleTap = (data: unknown): void => {
  const payload = reminderPayloadSchema.safeParse(data).data;
  if (payload && payload.riderId === useSessionStore.getState().riderId) setTappedPayload(payload);
};

/** Follows the permission and the taps. Call it once the stored session has been read. */
export const watchNotifications = (): Unsubscribe => {
  readPermission();
  return combineUnsubscribes([
    onReturnToForeground(readPermission),
    useSessionStore.subscribe(({ riderId }, previous) => {
      if (riderId !== previous.riderId) clearReminderTap();
    }),
    getServices().notifications.subscribeToTaps(handleTap),
  ]);
};
