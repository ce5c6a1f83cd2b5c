import { SECOND_MS } from '@kitna/core';
import { AppState } from 'react-native';

const DIALLER_OPENS_WITHIN_MS = 4 * SECOND_MS;

/**
 * Calls back once, when the app is in front again after a call that is about to be made.
 *
 * iOS first asks "Call 112?", which makes the app inactive and then active again just before the
 * dialler opens. So a return that is not from the background counts only once it has lasted.
 */
export const afterCall = (onReturn: () => void): (() => void) => {
  let wasInBackground = false;
  let lasting: ReturnType<typeof setTimeout> | undefined;

  const stop = (): void => {
    clearTimeout(lasting);
    subscription.remove();
  };
  const finish = (): void => {
    stop();
    onReturn();
  };
  const subscription = AppState.addEventListener('change', state => {
    clearTimeout(lasting);
    if (state === 'background') wasInBackground = true;
    if (state !== 'active') return;
    if (wasInBackground) finish();
    else lasting = setTimeout(finish, DIALLER_OPENS_WITHIN_MS);
  });
  return stop;
};
