import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { onReturnToForeground } from './foreground';

/** False only when the phone knows that it has no network. */
export const useOnline = create<boolean>(() => true);

export const isOnline = (): boolean => useOnline.getState();

export const watchConnectivity = (): (() => void) => {
  // Its reachability test would ping Google, and only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stops = [
    NetInfo.addEventListener(({ isConnected }) => useOnline.setState(isConnected !== false)),
    // iOS reports no change that happens in the background.
    onReturnToForeground(() => void NetInfo.refresh()),
  ];
  return () => stops.forEach(stop => stop());
};
