import type { IsoTime } from '@kitna/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Kept on the phone, so that a start with no network knows it too. */
const correction = createStore(
  persist(() => ({ offsetMs: 0 }), {
    name: 'kitna/clock',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

let synced = false;

/** The server's time, which deadlines are set in. A phone's own clock may be minutes off. */
export const getServerTime = (): number => Date.now() + correction.getState().offsetMs;

/** Since the app started. */
export const isClockSynced = (): boolean => synced;

/**
 * The server read its clock at some point since `askedAt`, which is long ago when the app was
 * suspended with the reply on its way. So the offset moves only as far as the reply proves.
 */
export const syncClock = (serverTime: IsoTime, askedAt = Date.now()): void => {
  const least = Date.parse(serverTime) - Date.now();
  const most = Date.parse(serverTime) - askedAt;
  correction.setState(({ offsetMs }) => ({ offsetMs: Math.max(least, Math.min(most, offsetMs)) }));
  synced = true;
};

/** Reads the clock afresh on each tick, so time spent in the background is never lost. */
export const useServerTime = (everyMs = 1000): number => {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};
