import { onReturnToForeground } from '../../infrastructure/foreground';
import { getServices, type LocationPermission } from '../../infrastructure/services';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { usePermissionsStore } from './usePermissionsStore';

const { setLocationPermission, setLocationDeclined } = usePermissionsStore.getState();

export const { closeLocationQuestion } = usePermissionsStore.getState();

const storePermission = async (request: Promise<LocationPermission>): Promise<void> => {
  const permission = await request.catch((): LocationPermission => 'undetermined');
  setLocationPermission(permission);
  if (permission !== 'undetermined') closeLocationQuestion();
};

export const openLocationSettings = (): Promise<void> => getServices().location.openSettings();

/** Shows the system prompt, or the phone's settings if that is blocked. Returns true if granted. */
export const askForLocation = async (): Promise<boolean> => {
  if (usePermissionsStore.getState().locationPermission === 'blocked') await openLocationSettings();
  else await storePermission(getServices().location.requestPermission());
  closeLocationQuestion();
  const isGranted = usePermissionsStore.getState().locationPermission === 'granted';
  setLocationDeclined(!isGranted);
  return isGranted;
};

/** Reads the permission now and on each return to the app, because settings can change it. */
export const watchLocationPermission = (): Unsubscribe => {
  const readPermission = (): void => void storePermission(getServices().location.permission());
  readPermission();
  return onReturnToForeground(readPermission);
};
