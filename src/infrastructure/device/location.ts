import { openSettings } from 'expo-linking';
import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { SAME_PLACE_METRES, SECOND_MS } from '@kitna/core';
import type { LocationPermission, LocationService } from '../services';

/** A new fix can take seconds; one this fresh and this close (in metres) is as good for a pickup. */
const RECENT_FIX = { maxAge: 30 * SECOND_MS, requiredAccuracy: 50 };

const permissionOf = ({ status, canAskAgain }: LocationPermissionResponse): LocationPermission =>
  status === PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;

export const location: LocationService = {
  permission: async () => permissionOf(await getForegroundPermissionsAsync()),
  requestPermission: async () => permissionOf(await requestForegroundPermissionsAsync()),
  enableGps: () =>
    enableNetworkProviderAsync().then(
      () => true,
      () => false,
    ),
  position: async () => {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_FIX)) ??
      // Closing Android's dialog is a return to the foreground, which would read and ask again.
      (await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        mayShowUserSettingsDialog: false,
      }));
    const approx = (coords.accuracy ?? 0) > SAME_PLACE_METRES;
    return { lat: coords.latitude, lng: coords.longitude, approx };
  },
  openSettings,
};
