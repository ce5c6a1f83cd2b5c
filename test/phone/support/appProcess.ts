import { cleanupAsync } from '@testing-library/react-native';
import React, { type ReactElement } from 'react';
import type { Services } from '../../../src/infrastructure/services';
import { installNativeModules } from './native/install';
import { closeConnections } from './network';

interface AppProcess {
  rootElement: ReactElement;
  services: Services;
}

let appProcess: AppProcess | undefined;

/** Runs index.ts in a new module registry, so that only the phone's storage outlives a process. */
const startAppProcess = (): AppProcess => {
  jest.resetModules();
  // The test renderer replaces the native root view, and the app must use its copy of React.
  const registerRootComponent = jest.fn();
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent }));
  jest.doMock('react', () => React);
  installNativeModules();

  jest.requireActual('../../../index');
  const [renderRoot] = registerRootComponent.mock.lastCall;
  const rootElement = renderRoot();
  return { rootElement, services: rootElement.props.services };
};

export const getAppProcess = (): AppProcess => (appProcess ??= startAppProcess());

/** Unmounts the app, and ends its connections and timers. */
export const killApp = async (): Promise<void> => {
  await cleanupAsync();
  closeConnections();
  jest.clearAllTimers();
  appProcess = undefined;
};
