import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const onAppStateChange = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

export const isInForeground = (): boolean =>
  AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export const useInForeground = (): boolean =>
  useSyncExternalStore(onAppStateChange, isInForeground);

export const onReturnToForeground = (listener: () => void): (() => void) =>
  onAppStateChange(() => {
    if (isInForeground()) listener();
  });
