import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createSession, launchApp, pressButton } from './support/app';
import {
  nativeLocation,
  setLocationPermission,
  type PermissionStatus,
} from './support/native/location';
import { emitAppStates, nativeLinking } from './support/native/system';
import { findPickup } from './support/screens';

/** Opens the system prompt and answers it. The prompt takes the app out of the foreground. */
const answerPrompt = async (status: PermissionStatus) => {
  let closePrompt: (response: object) => void;
  nativeLocation.requestForegroundPermissionsAsync.mockReturnValueOnce(
    new Promise(resolve => (closePrompt = resolve)),
  );
  await pressButton('Allow location');
  await emitAppStates(Platform.select({ ios: 'inactive', android: 'background' }));
  setLocationPermission(status);
  closePrompt(await nativeLocation.getForegroundPermissionsAsync());
  await emitAppStates('active');
};

beforeEach(async () => {
  await createSession();
});

describe('before the first prompt', () => {
  beforeEach(() => {
    setLocationPermission('undetermined');
    launchApp();
  });

  test('granting the permission fills in the pickup', async () => {
    await answerPrompt('granted');

    expect(await findPickup()).toBeOnTheScreen();
  });

  test('the return from a denied prompt does not prompt again', async () => {
    await answerPrompt('denied');
    await screen.findByText(/Location is off/);

    expect(nativeLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('granting a denied permission in the settings fills in the pickup', async () => {
    await answerPrompt('denied');
    await pressButton('Open settings');
    await waitFor(() => expect(nativeLinking.openSettings).toHaveBeenCalled());

    await emitAppStates('background');
    setLocationPermission('granted');
    await emitAppStates('active');

    expect(await findPickup()).toBeOnTheScreen();
  });

  test('"Not now" opens Home without a prompt', async () => {
    await pressButton('Not now');
    await screen.findByText(/Location is off/);

    expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('a retry after a failed fix prompts for location services on Android only', async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValueOnce(
    new Error('Location is unavailable'),
  );
  launchApp();

  await pressButton('Try again');
  await findPickup();

  expect(nativeLocation.enableNetworkProviderAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});
