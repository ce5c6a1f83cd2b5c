import { HOUR_MS, type IsoTime } from '@kitna/core';
import { useEffect } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import { useTripStore } from './useTripStore';

/** A rider who returns to Home later than this expects a ride now. */
const DEPARTURE_LIFETIME_MS = HOUR_MS;

/** Returns the pickup time chosen on Home, and checks its age each time `isVisible` becomes true. */
export const useDeparture = (isVisible: boolean): IsoTime | undefined => {
  useEffect(() => {
    const { departure, chooseDeparture } = useTripStore.getState();
    if (isVisible && departure && getServerTime() - departure.chosenAt > DEPARTURE_LIFETIME_MS)
      chooseDeparture(undefined);
  }, [isVisible]);
  return useTripStore(state => state.departure?.scheduledAt);
};
