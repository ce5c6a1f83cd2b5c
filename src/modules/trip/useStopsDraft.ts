import type { Stop, Trip } from '@kitna/core';
import { useState } from 'react';
import { usePickup, useReturnToGps } from './pickup';
import { choosePickup } from './useTripStore';

export type StopEnd = 'pickup' | 'drop';
export type Stops = Partial<Pick<Trip, StopEnd>>;

interface StopsDraft {
  stops: Stops;
  locating: boolean;
  /** Both give the stops as they now stand. */
  set: (end: StopEnd, stop: Stop) => Stops;
  swap: () => Stops;
  returnToGps: () => Promise<boolean>;
}

/** The two stops of a trip being put together. Until it is given one, it shows Home's pickup. */
export const useStopsDraft = (initial: Stops): StopsDraft => {
  const home = usePickup();
  const returnHomeToGps = useReturnToGps();
  const [draft, setDraft] = useState({ ...initial, followsHome: !initial.pickup });
  const stops = { pickup: draft.followsHome ? home.stop : draft.pickup, drop: draft.drop };

  const setStop = (end: StopEnd, stop: Stop): Stops => {
    if (end === 'pickup') {
      choosePickup(stop);
      setDraft({ ...draft, followsHome: true });
    } else {
      setDraft({ ...draft, drop: stop });
    }
    return { ...stops, [end]: stop };
  };

  // Changes only the draft, so that an abandoned swap leaves Home's pickup unchanged.
  const swapStops = (): Stops => {
    const swappedStops = { pickup: stops.drop, drop: stops.pickup };
    setDraft({ ...swappedStops, followsHome: false });
    return swappedStops;
  };

  return {
    stops,
    locating: draft.followsHome && home.locating,
    set: setStop,
    swap: swapStops,
    returnToGps: async () => {
      const isGranted = await returnHomeToGps();
      if (isGranted) setDraft(current => ({ ...current, followsHome: true }));
      return isGranted;
    },
  };
};
