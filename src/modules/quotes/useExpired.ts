import type { IsoTime } from '@kitna/core';
import { useCallback, useSyncExternalStore } from 'react';
import { getServerTime } from '../../infrastructure/clock';

const subscribeToClock = (tick: () => void): (() => void) => {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
};

/** Renders again only when the answer changes, which a long list needs. */
export const useExpired = (expiresAt: IsoTime | undefined): boolean =>
  useSyncExternalStore(
    subscribeToClock,
    useCallback(
      () => expiresAt !== undefined && Date.parse(expiresAt) <= getServerTime(),
      [expiresAt],
    ),
  );
