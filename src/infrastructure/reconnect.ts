import { SECOND_MS } from '@kitna/core';
import { AppState, type AppStateStatus } from 'react-native';
import { useOnline } from './connectivity';
import { hasDisconnectedQuery, reconnectQueries } from './liveQuery';
import { combineUnsubscribes, type Unsubscribe } from './subscriptions';

/** After this long in the background, the OS may have closed the socket without an error. */
const LONG_SUSPENSION_MS = 20 * SECOND_MS;

/**
 * Reconnects Firestore when the network or the app returns. On a phone the SDK detects neither
 * event, and would wait for a back-off of up to a minute.
 */
export const watchReconnection = (): Unsubscribe => {
  let suspendedAt: number | undefined;

  const handleAppStateChange = (appState: AppStateStatus): void => {
    if (appState === 'background') suspendedAt ??= Date.now();
    if (appState !== 'active') return;
    const suspensionMs = suspendedAt === undefined ? 0 : Date.now() - suspendedAt;
    suspendedAt = undefined;
    if (suspensionMs >= LONG_SUSPENSION_MS || hasDisconnectedQuery()) reconnectQueries();
  };

  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  return combineUnsubscribes([
    () => appStateSubscription.remove(),
    useOnline.subscribe(isOnline => isOnline && reconnectQueries()),
  ]);
};
