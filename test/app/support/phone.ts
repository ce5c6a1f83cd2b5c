import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand';

const network = createStore(() => ({ isConnected: true }));
const appState = createStore<AppStateStatus>(() => 'active');

export const netInfo = {
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: (listener: (state: { isConnected: boolean }) => void): (() => void) => {
    listener(network.getState());
    return network.subscribe(listener);
  },
};

export const setOnline = (isConnected: boolean): Promise<void> =>
  act(async () => network.setState({ isConnected }));

const enter = (status: AppStateStatus): void => {
  AppState.currentState = status;
  appState.setState(status);
};

export const setAppState = (status: AppStateStatus): Promise<void> =>
  act(async () => enter(status));

export const resetPhone = (): void => {
  network.setState({ isConnected: true });
  enter('active');
  AppState.addEventListener = (event, listener) => ({
    remove: appState.subscribe(status => event === 'change' && listener(status)),
  });
};
