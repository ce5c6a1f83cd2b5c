import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onReturnToForeground } from '../../infrastructure/foreground';
import { getServices, type LocationPermission } from '../../infrastructure/services';

/** Belongs to the phone, as the permission does, so it outlasts a sign-out. */
const useQuestion = create(
  persist(() => ({ answered: false }), {
    name: 'kitna/locationQuestion',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

interface PermissionState {
  permission?: LocationPermission;
  /** The system prompt was declined since the app started. */
  wasDeclined?: boolean;
}

const usePermission = create<PermissionState>(() => ({}));

/** Undefined until the phone has been asked. */
export const useLocationPermission = (): LocationPermission | undefined =>
  usePermission(state => state.permission);

/** Android reports an expired one-time grant as `denied`, although the rider never declined. */
export const useShouldPromptForLocation = (): boolean =>
  usePermission(
    ({ permission, wasDeclined }) =>
      permission === 'undetermined' || (permission === 'denied' && !wasDeclined),
  );

export const useLocationQuestionAnswered = (): boolean => useQuestion(state => state.answered);

export const closeLocationQuestion = (): void => void useQuestion.setState({ answered: true });

const record = async (reading: Promise<LocationPermission>): Promise<void> => {
  const permission = await reading.catch((): LocationPermission => 'undetermined');
  usePermission.setState({ permission });
  if (permission !== 'undetermined') closeLocationQuestion();
};

export const openLocationSettings = (): Promise<void> => getServices().location.openSettings();

/** Shows the phone's own question, or its settings once it will not ask again. True if allowed. */
export const askForLocation = async (): Promise<boolean> => {
  if (usePermission.getState().permission === 'blocked') await openLocationSettings();
  else await record(getServices().location.requestPermission());
  closeLocationQuestion();
  const isGranted = usePermission.getState().permission === 'granted';
  usePermission.setState({ wasDeclined: !isGranted });
  return isGranted;
};

/** Checks now and on each return to the app, since the rider can change it in settings. */
export const watchLocationPermission = (): (() => void) => {
  const check = (): void => void record(getServices().location.permission());
  check();
  return onReturnToForeground(check);
};
