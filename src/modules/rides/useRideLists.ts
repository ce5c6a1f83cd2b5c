import type { Ride } from '@kitna/core';
import { useEffect, useState } from 'react';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { useUnfinishedRides } from './hooks';
import { selectRides } from './rideCache';
import { PAST_FILTERS, type PastFilter, type RideListName } from './types';
import { useRidesStore } from './useRidesStore';
import { useSelectedRides } from './useSelectedRides';
import { watchNextPage } from './watchRides';

export const RIDE_LIST_NAMES: readonly RideListName[] = ['upcoming', ...PAST_FILTERS];

export interface RideListing {
  /** Undefined until this phone has loaded the list once. */
  rides?: Ride[];
  status: LiveStatus;
  /** Defined while there may be older rides. */
  loadMore?: () => void;
}

const useUpcomingRides = (): RideListing => {
  const rides = useUnfinishedRides();
  const hasLoaded = useRidesStore(state => state.followedIds !== undefined);
  const status = useRidesStore(state => state.statuses.upcoming);
  return { rides: hasLoaded ? rides : undefined, status };
};

const usePastRides = (filter: PastFilter): RideListing => {
  const list = useRidesStore(state => state.pastLists[filter]);
  const status = useRidesStore(state => state.statuses[filter]);
  const rides = useSelectedRides(cache => selectRides(cache, list?.ids ?? []));
  const [requestedAfterId, setRequestedAfterId] = useState<string>();
  const lastId = list?.hasMore ? list.ids.at(-1) : undefined;

  useEffect(() => {
    if (lastId && lastId === requestedAfterId) return watchNextPage(filter, lastId);
  }, [filter, lastId, requestedAfterId]);

  const loadMore = lastId ? () => setRequestedAfterId(lastId) : undefined;
  return { rides: list && rides, status, loadMore };
};

export const useRideLists = (): Record<RideListName, RideListing> => ({
  upcoming: useUpcomingRides(),
  completed: usePastRides('completed'),
  cancelled: usePastRides('cancelled'),
});
