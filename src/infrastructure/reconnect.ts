import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useOnline } from './connectivity';
import { onReturnToForeground } from './foreground';
import { getServices } from './services';

const redial = (): void => {
  const { firestore } = getServices();
  // Queued together, so that no read falls between them and fails as offline.
  void Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
};

/**
 * On a phone Firestore hears of neither the network's return nor the app's, and would wait out a
 * back-off of up to a minute.
 */
export const reconnectPromptly = (isInterrupted: () => boolean): (() => void) => {
  const stops = [
    useOnline.subscribe(online => online && redial()),
    onReturnToForeground(() => isInterrupted() && redial()),
  ];
  return () => stops.forEach(stop => stop());
};
