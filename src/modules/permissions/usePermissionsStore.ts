import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocationPermission } from '../../infrastructure/services';

interface PermissionsState {
  /** Undefined until it has been read from the phone. */
  locationPermission?: LocationPermission;
  /** The system prompt was declined since the app started. */
  wasLocationDeclined: boolean;
  /** The rider is past the Permissions screen. */
  isLocationQuestionAnswered: boolean;
  setLocationPermission: (permission: LocationPermission) => void;
  setLocationDeclined: (wasLocationDeclined: boolean) => void;
  closeLocationQuestion: () => void;
}

/** Belongs to the phone, as the permission does, so a sign-out does not reset it. */
export const usePermissionsStore = create<PermissionsState>()(
  persist(
    set => ({
      wasLocationDeclined: false,
      isLocationQuestionAnswered: false,
      setLocationPermission: locationPermission => set({ locationPermission }),
      setLocationDeclined: wasLocationDeclined => set({ wasLocationDeclined }),
      closeLocationQuestion: () => set({ isLocationQuestionAnswered: true }),
    }),
    {
      name: 'kitna/locationQuestion',
      version: 2,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ isLocationQuestionAnswered }) => ({ isLocationQuestionAnswered }),
      migrate: version1State => ({
        isLocationQuestionAnswered: (version1State as { answered: boolean }).answered,
      }),
    },
  ),
);
