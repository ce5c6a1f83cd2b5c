import type { Ride } from '@kitna/core';
import { useEffect, useMemo, useState } from 'react';
import { useRide, useUnfinishedRides, type WatchedRide } from '../rides';
import {
  PAGE_SIZE,
  PAST_FILTERS,
  listedRides,
  refreshOlderRide,
  useLatest,
  useOlder,
  watchNextPage,
  type PastFilter,
} from './pages';

export type HistoryFilter = 'upcoming' | PastFilter;

export const HISTORY_FILTERS: readonly HistoryFilter[] = ['upcoming', ...PAST_FILTERS];

export interface RideListing {
  /** Undefined until this phone has had them once. */
  rides?: Ride[];
  /** Present while there may be older rides. */
  loadMore?: () => void;
}

const usePastRides = (filter: PastFilter): RideListing => {
  const latest = useLatest(pages => pages[filter]);
  const older = useOlder(pages => pages[filter]);
  const rides = useMemo(() => latest?.concat(older.rides), [latest, older.rides]);
  const [wantedAfter, setWantedAfter] = useState<string>();

  const hasMore = latest?.length === PAGE_SIZE && !older.reachedEnd;
  const last = hasMore ? rides?.[rides.length - 1] : undefined;
  useEffect(
    () => (last && last.id === wantedAfter ? watchNextPage(filter, last) : undefined),
    [filter, last, wantedAfter],
  );
  return { rides, loadMore: last && (() => setWantedAfter(last.id)) };
};

export const useHistory = (): Record<HistoryFilter, RideListing> => ({
  upcoming: { rides: useUnfinishedRides() },
  completed: usePastRides('completed'),
  cancelled: usePastRides('cancelled'),
});

/** A ride from the list, which opens at once and offline, and is then kept up to date. */
export const useListedRide = (rideId: string): WatchedRide => {
  const { ride, failure } = useRide(rideId);
  const listed = useMemo(
    () => PAST_FILTERS.flatMap(listedRides).find(({ id }) => id === rideId),
    [rideId],
  );
  useEffect(() => {
    if (ride) refreshOlderRide(ride);
  }, [ride]);
  return { ride: ride ?? listed, failure };
};
