import type { Month, Ride } from '@kitna/core';
import { useEffect, useState } from 'react';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { getIds, selectListedMonth, selectRides } from './rideCache';
import { subscribeToMonthRides } from './ridesApi';
import type { RideListing } from './useRideLists';
import { useRidesStore } from './useRidesStore';
import { useSelectedRides } from './useSelectedRides';

interface MonthResult {
  ids?: string[];
  status: LiveStatus;
}

const LOADING_RESULT: MonthResult = { status: 'loading' };

const watchMonth = (month: Month, onResult: (result: MonthResult) => void): Unsubscribe => {
  let liveRides: Ride[] | undefined;
  return subscribeToMonthRides(month, {
    getCachedData: () => liveRides ?? selectListedMonth(useRidesStore.getState(), month),
    onResult: ({ status, data: rides }) => {
      if (status === 'live') {
        liveRides = rides;
        useRidesStore.getState().upsertRides(rides);
      }
      onResult({ ids: rides && getIds(rides), status });
    },
  });
};

/** Subscribes to the rides that were completed in `month`. `rides` is all of them, or undefined. */
export const useMonthRides = (month: Month): RideListing => {
  const [resultByMonth, setResultByMonth] = useState<Record<Month, MonthResult>>({});
  useEffect(() => watchMonth(month, result => setResultByMonth({ [month]: result })), [month]);

  const { ids, status } = resultByMonth[month] ?? LOADING_RESULT;
  const rides = useSelectedRides(cache => selectRides(cache, ids ?? []));
  return { rides: ids && rides, status };
};
