import { SECOND_MS } from '@kitna/core';
import { AppState } from 'react-native';

const DIALLER_OPEN_TIMEOUT_MS = 4 * SECOND_MS;

/**
 * Calls back once, when the app is in front again after a call that is about to be made.
 *
 * iOS first asks "Call 112?", which makes the app inactive and then active again just before the
 * dialler opens. So a return that is not from the background counts only once it has lasted.
 */
export const onReturnFromCall = (onReturn: () => void): (() => void) => {
  let wasInBackground = false;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = (): void => {
    clearTimeout(settleTimer);
    subscription.remove();
  };
  const handleReturn = (): void => {
    unsubscribe();
    onReturn();
  };
  const subscription = AppState.addEventListener('change', state => {
    clearTimeout(settleTimer);
    if (state === 'background') wasInBackground = true;
    if (state !== 'active') return;
    if (wasInBackground) handleReturn();
    else settleTimer = setTimeout(handleReturn, DIALLER_OPEN_TIMEOUT_MS);
  });
  return unsubscribe;
};
