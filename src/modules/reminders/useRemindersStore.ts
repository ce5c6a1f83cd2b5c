import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { NotificationPermission } from '../../infrastructure/services';
import type { ReminderPayload } from './notificationContent';

interface RemindersState {
  /** Undefined until it has been read from the phone. */
  permission?: NotificationPermission;
  /** Android reports the same status before its first prompt as after a refusal. */
  wasPrompted: boolean;
  /** The tapped reminder, until its screen opens. */
  tappedPayload?: ReminderPayload;
  setPermission: (permission: NotificationPermission) => void;
  markPrompted: () => void;
  setTappedPayload: (payload: ReminderPayload | undefined) => void;
}

/** Belongs to the phone, as the permission does, so a sign-out does not reset it. */
export const useRemindersStore = create<RemindersState>()(
  persist(
    set => ({
      wasPrompted: false,
      setPermission: permission => set({ permission }),
      markPrompted: () => set({ wasPrompted: true }),
      setTappedPayload: tappedPayload => set({ tappedPayload }),
    }),
    {
      name: 'kitna/reminders',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ wasPrompted }) => ({ wasPrompted }),
    },
  ),
);
