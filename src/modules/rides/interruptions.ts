import { useOnline } from '../../infrastructure/connectivity';
import { createRiderStore } from '../../infrastructure/riderStores';

/** Which listeners have failed or lost the server. */
export const useInterruptions = createRiderStore({ rides: false, position: false });

/** What the phone shows of a ride may be out of date. */
export const useOutOfTouch = (): boolean => {
  const interrupted = useInterruptions(({ rides, position }) => rides || position);
  return !useOnline() || interrupted;
};
