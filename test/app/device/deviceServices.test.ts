import * as Location from 'expo-location';
import * as Sms from 'expo-sms';
import { Appearance, Linking, Share } from 'react-native';
import { deviceServices } from '../../../src/infrastructure/device/deviceServices';

jest.mock('expo-location');
jest.mock('expo-sms');
jest.mock('react-native/Libraries/Utilities/Appearance');

const { dial, location, share, sms } = deviceServices;
const gps = jest.mocked(Location);

const fixAt = (latitude: number, longitude: number, accuracy = 20): Location.LocationObject =>
  ({ coords: { latitude, longitude, accuracy } }) as Location.LocationObject;

beforeEach(() => jest.clearAllMocks());

describe('location', () => {
  test.each([
    ['undetermined', true, 'undetermined'],
    ['granted', true, 'granted'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('%s, with canAskAgain %s, is %s', async (status, canAskAgain, expected) => {
    const answer = { status, canAskAgain } as Location.LocationPermissionResponse;
    gps.getForegroundPermissionsAsync.mockResolvedValue(answer);
    gps.requestForegroundPermissionsAsync.mockResolvedValue(answer);

    expect(await location.permission()).toBe(expected);
    expect(gps.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await location.requestPermission()).toBe(expected);
  });

  test('a fresh, close fix is used without waiting for the GPS', async () => {
    gps.getLastKnownPositionAsync.mockResolvedValue(fixAt(12.9, 77.6));

    expect(await location.position()).toEqual({ lat: 12.9, lng: 77.6, approx: false });
    expect(gps.getLastKnownPositionAsync).toHaveBeenCalledWith({
      maxAge: 30_000,
      requiredAccuracy: 50,
    });
    expect(gps.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('without one the GPS is read', async () => {
    gps.getLastKnownPositionAsync.mockResolvedValue(null);
    gps.getCurrentPositionAsync.mockResolvedValue(fixAt(19.1, 72.9));

    expect(await location.position()).toEqual({ lat: 19.1, lng: 72.9, approx: false });
  });

  test('a rider who allows only an approximate location gets a fix that says so', async () => {
    gps.getLastKnownPositionAsync.mockResolvedValue(null);
    gps.getCurrentPositionAsync.mockResolvedValue(fixAt(19.1, 72.9, 2000));

    expect(await location.position()).toMatchObject({ approx: true });
  });

  test('a declined prompt to turn GPS on is not an error', async () => {
    gps.enableNetworkProviderAsync.mockRejectedValue(new Error('Settings are unsatisfied'));
    expect(await location.enableGps()).toBe(false);
  });

  test('settings are the phone’s own', async () => {
    await location.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('the dialler', () => {
  test.each([
    ['112', 'tel:112'],
    ['+91 (80) 4000-1234', 'tel:+918040001234'],
    ['08040001234,,5521', 'tel:08040001234,,5521'],
    ['*21*9876543210#', 'tel:219876543210'],
  ])('opens on %s without asking whether it can', async (number, url) => {
    await dial(number);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test('tells the caller when the phone has none', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
    await expect(dial('112')).rejects.toThrow('No activity found');
  });
});

test('the phone is handed the rider’s theme, and its own back', () => {
  const setScheme = jest.mocked(Appearance.setColorScheme);
  deviceServices.setAppearance('dark');
  deviceServices.setAppearance('system');
  expect(setScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
});

test('one text is composed to all the numbers', async () => {
  await sms.compose(['9876543210', '9123456789'], 'Follow my ride');
  expect(jest.mocked(Sms.sendSMSAsync).mock.calls).toEqual([
    [['9876543210', '9123456789'], 'Follow my ride'],
  ]);
});

test.each([true, false])('SMS is available when the phone says so: %s', async available => {
  jest.mocked(Sms.isAvailableAsync).mockResolvedValue(available);
  expect(await sms.isAvailable()).toBe(available);
});

test('the share sheet gets the link inside the message, since Android drops a separate one', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await share('Follow my ride: https://example.com/t');
  expect(sheet).toHaveBeenCalledWith({ message: 'Follow my ride: https://example.com/t' });
});
