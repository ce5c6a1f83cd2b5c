import { DeviceEventEmitter, Platform } from 'react-native';
import {
  NOTIFICATION_MODULES,
  nativeChannels,
  nativeEmitter,
  nativePermissions,
  pendingRequests,
} from '../../phone/support/native/notifications';

for (const [path, nativeModule] of Object.entries(NOTIFICATION_MODULES))
  jest.doMock(path, () => nativeModule);

const { notifications } = jest.requireActual('../../../src/infrastructure/device/notifications');

const DATA = { riderId: 'asha', rideId: 'ride1' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } };

const createNotification = (id, delayMs = 60_000) => ({
  id,
  deviceTime: Date.now() + delayMs,
  title: 'Leave for Work at 08:30',
  body: 'Tap to compare.',
  data: DATA,
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  pendingRequests.clear();
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  nativePermissions.getPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });
  expect(await notifications.getPermission()).toBe(expected);
});

test('only Android gets a channel with the permission request', async () => {
  await notifications.requestPermission();
  const channelIds = nativeChannels.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
});

test('a notification is scheduled for an instant, which no time zone changes', async () => {
  const notification = createNotification('a');
  await notifications.setPending([notification]);
  expect(pendingRequests.get('a')).toMatchObject({
    content: { title: notification.title, data: DATA },
    trigger: { type: 'date', timestamp: notification.deviceTime, channelId: 'reminders' },
  });
});

test('setPending cancels the notifications that are not in its list', async () => {
  await notifications.setPending([createNotification('a'), createNotification('b')]);
  await notifications.setPending([createNotification('b'), createNotification('c')]);
  expect([...pendingRequests.keys()]).toEqual(['b', 'c']);
});

test('a notification whose time has passed is not added', async () => {
  await notifications.setPending([createNotification('a', -1), createNotification('b')]);
  expect([...pendingRequests.keys()]).toEqual(['b']);
});

test('an overdue inexact alarm stays pending', async () => {
  const notification = createNotification('a');
  await notifications.setPending([notification]);
  jest.advanceTimersByTime(120_000);
  await notifications.setPending([notification]);
  expect([...pendingRequests.keys()]).toEqual(['a']);
});

test('the tap that launched the app is delivered once', () => {
  const onTap = jest.fn();
  nativeEmitter.lastResponse = RESPONSE;
  notifications.subscribeToTaps(onTap)();
  notifications.subscribeToTaps(onTap)();
  expect(onTap.mock.calls).toEqual([[DATA]]);
});

test('a tap reaches the running app', () => {
  const onTap = jest.fn();
  const unsubscribe = notifications.subscribeToTaps(onTap);
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', RESPONSE);
  unsubscribe();
  expect(onTap.mock.calls).toEqual([[DATA]]);
});
