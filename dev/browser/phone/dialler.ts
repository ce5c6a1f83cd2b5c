import { create } from 'zustand';
import { bringAppToFront, sendAppToBackground } from './appState';
import { record } from './outbox';

export const useCall = create<{ number?: string }>(() => ({}));

export const dial = async (number: string): Promise<void> => {
  record({ kind: 'dial', numbers: [number] });
  useCall.setState({ number });
  // A phone answers the request first and leaves the app a moment later.
  setTimeout(sendAppToBackground);
};

export const endCall = (): void => {
  useCall.setState({ number: undefined });
  bringAppToFront();
};
