import type { Stop, Trip } from '@kitna/core';
import { useState } from 'react';
import { choosePickup, usePickup, useReturnToGps } from './pickup';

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

  const change = (changes: Stops): Stops => {
    if (changes.pickup) choosePickup(changes.pickup);
    const followsHome = 'pickup' in changes ? Boolean(changes.pickup) : draft.followsHome;
    setDraft({ ...draft, ...changes, followsHome });
    return { ...stops, ...changes };
  };

  return {
    stops,
    locating: draft.followsHome && home.locating,
    set: (end, stop) => change({ [end]: stop }),
    swap: () => change({ pickup: stops.drop, drop: stops.pickup }),
    returnToGps: () => {
      setDraft({ ...draft, followsHome: true });
      return returnHomeToGps();
    },
  };
};
