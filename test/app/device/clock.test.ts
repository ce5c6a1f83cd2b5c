import { MINUTE_MS, toIso } from '@kitna/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Clock from '../../../src/infrastructure/clock';

jest.useFakeTimers();

const startApp = async (): Promise<typeof Clock> => {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  const clock = jest.requireActual('../../../src/infrastructure/clock');
  await jest.advanceTimersByTimeAsync(0);
  return clock;
};

test.each([-7, 7])('a start with no network knows of a clock %i minutes off', async minutes => {
  const serverTime = Date.now() + minutes * MINUTE_MS;
  (await startApp()).syncClock(toIso(serverTime));

  const { getServerTime, isClockSynced } = await startApp();
  expect(getServerTime()).toBe(serverTime);
  expect(isClockSynced()).toBe(false);
});

test('a reply that waited while the app was suspended does not turn the clock back', async () => {
  const { getServerTime, syncClock } = await startApp();
  const askedAt = Date.now();
  jest.setSystemTime(askedAt + 10 * MINUTE_MS);

  syncClock(toIso(askedAt + 100), askedAt);
  expect(getServerTime()).toBe(Date.now());
});

test('a clock that the rider has put right is followed to within the round trip', async () => {
  const { getServerTime, syncClock } = await startApp();
  syncClock(toIso(Date.now() + 7 * MINUTE_MS));

  syncClock(toIso(Date.now() - 100), Date.now() - 200);
  expect(getServerTime() - Date.now()).toBe(100);
});
