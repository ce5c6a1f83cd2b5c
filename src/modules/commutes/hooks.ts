import {
  MAX_COMMUTES,
  SECOND_MS,
  activeRideOf,
  findDueDeparture,
  getCommuteStats,
  resolveCommute,
  type Commute,
  type CommuteDeparture,
  type CommuteStats,
  type ResolvedCommute,
} from '@kitna/core';
import { useMemo, useState } from 'react';
import { getServerTime, useServerTime } from '../../infrastructure/clock';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { getUnsavedKinds, useSavedPlaces } from '../places';
import { useKnownRides } from '../rides';
import { lacksWorkCommute } from './commuteRules';
import { useCommutesStore } from './useCommutesStore';

export const DEPARTURE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Returns undefined until this phone has loaded the commutes once. */
export const useCommutes = (): Commute[] | undefined => useCommutesStore(state => state.commutes);

export const useCommutesStatus = (): LiveStatus => useCommutesStore(state => state.status);

/** Returns the commutes whose two places exist, with the current versions of those places. */
export const useResolvedCommutes = (): ResolvedCommute[] => {
  const commutes = useCommutes();
  const places = useSavedPlaces();
  return useMemo(
    () => (commutes ?? []).flatMap(commute => resolveCommute(commute, places ?? []) ?? []),
    [commutes, places],
  );
};

export const useCommuteStats = (commute: ResolvedCommute): CommuteStats => {
  const samples = useCommutesStore(state => state.rideSamples);
  return getCommuteStats(commute, samples, getServerTime());
};

/** Returns undefined during a ride, because a second ride for now cannot be booked. */
export const useDueDeparture = (): CommuteDeparture | undefined => {
  const commutes = useResolvedCommutes();
  const rides = useKnownRides();
  const now = useServerTime(DEPARTURE_CHECK_INTERVAL_MS);
  return activeRideOf(rides, now) ? undefined : findDueDeparture(commutes, rides, now);
};

/** Returns true once the second of Home and Work is saved while the caller is mounted. */
export const useShouldOfferCommute = (): boolean => {
  const commutes = useCommutes() ?? [];
  const places = useSavedPlaces() ?? [];
  const [wasKindUnsaved] = useState(getUnsavedKinds(places).length > 0);
  return wasKindUnsaved && commutes.length < MAX_COMMUTES && lacksWorkCommute(commutes, places);
};
