import type { IsoTime } from '@kitna/core';
import { useEffect, useState } from 'react';

let offsetMs: number | undefined;

/** The server's time, which deadlines are set in. A phone's own clock may be minutes off. */
export const serverNow = (): number => Date.now() + (offsetMs ?? 0);

export const isClockSynced = (): boolean => offsetMs !== undefined;

export const syncClock = (serverTime: IsoTime): void => {
  offsetMs = Date.parse(serverTime) - Date.now();
};

/** Reads the clock afresh on each tick, so time spent in the background is never lost. */
export const useServerNow = (everyMs = 1000): number => {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};
