import type { City, Point, RideType } from '@kitna/core';
import { createRiderCopy, createRiderStore } from '../../infrastructure/riderStores';

interface Habits {
  usualRideType: 'cab' | 'auto';
  lastArea?: Point;
}

const useHabits = createRiderCopy<Habits>('habits', { usualRideType: 'cab' });
const useTab = createRiderStore<{ chosen?: RideType }>({});

/** Where the last pickup was, for the map and the search while there is none. */
export const useLastArea = (): Point | undefined => useHabits(habits => habits.lastArea);

export const rememberArea = ({ lat, lng }: Point): void =>
  useHabits.setState({ lastArea: { lat, lng } });

/** Of cab and auto, the one chosen last. The app opens on it. */
export const useUsualRideType = (): RideType => useHabits(habits => habits.usualRideType);

export const isOffered = (rideType: RideType, city: City | undefined): boolean =>
  rideType !== 'bus' || city?.busEnabled === true;

export const useRideType = (city: City | undefined): RideType => {
  const chosen = useTab(tab => tab.chosen);
  const usual = useUsualRideType();
  return chosen && isOffered(chosen, city) ? chosen : usual;
};

export const chooseRideType = (chosen: RideType): void => {
  useTab.setState({ chosen });
  if (chosen === 'cab' || chosen === 'auto') useHabits.setState({ usualRideType: chosen });
};
