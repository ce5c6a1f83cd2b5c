import { Platform } from 'react-native';
import { INDIRANAGAR } from '../../../functions/support/samples';

const PERMISSION_RESPONSES = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  // iOS shows its prompt only once.
  denied: { status: 'denied', granted: false, canAskAgain: Platform.OS === 'android' },
};

export type PermissionStatus = keyof typeof PERMISSION_RESPONSES;

export const nativeLocation = {
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
};

export const setLocationPermission = (status: PermissionStatus) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[status]);
};

export const resetLocation = () => {
  setLocationPermission('granted');
  nativeLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: INDIRANAGAR.lat, longitude: INDIRANAGAR.lng, accuracy: 10 },
  });
};
