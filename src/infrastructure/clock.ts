import type { IsoTime } from '@kitna/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Kept on the phone, so that a start with no network knows it too. */
const clockStore = createStore(
  persist(() => ({ offsetMs: 0 }), {
    name: 'kitna/clock',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

let isSynced = false;

/** The server's time, which deadlines are set in. A phone's own clock may be minutes off. */
export const getServerTime = (): number => Date.now() + clockStore.getState().offsetMs;

/** Returns the server's time minus the phone's. */
export const useClockOffsetMs = (): number => useStore(clockStore, state => state.offsetMs);

/** Since the app started. */
export const isClockSynced = (): boolean => isSynced;

/**
 * The server read its clock at some point since `requestedAt`, which is long ago when the app was
 * suspended with the reply on its way. So the offset moves only as far as the reply proves.
 */
export const syncClock = (serverTime: IsoTime, requestedAt = Date.now()): void => {
  const minOffsetMs = Date.parse(serverTime) - Date.now();
  const maxOffsetMs = Date.parse(serverTime) - requestedAt;
  clockStore.setState(({ offsetMs }) => ({
    offsetMs: Math.max(minOffsetMs, Math.min(maxOffsetMs, offsetMs)),
  }));
  isSynced = true;
};

/** Reads the clock afresh on each tick, so time spent in the background is never lost. */
export const useServerTime = (intervalMs = 1000): number => {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
};
