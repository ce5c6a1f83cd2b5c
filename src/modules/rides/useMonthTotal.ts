import { SECOND_MS, getFareTotal, type FareTotal, type Month } from '@kitna/core';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { selectListedMonth, selectRides } from './rideCache';
import { fetchMonthTotal } from './ridesApi';
import { useRidesStore } from './useRidesStore';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** While the total is loading, both fields are undefined. */
interface MonthTotalResult {
  total?: FareTotal;
  hasFailed?: boolean;
}

/** Requests the total until one request succeeds, and emits the result of each. */
const loadMonthTotal = (
  month: Month,
  onResult: (result: MonthTotalResult) => void,
): Unsubscribe => {
  let isCancelled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const requestTotal = async (): Promise<void> => {
    const total = await fetchMonthTotal(month).catch(() => undefined);
    if (isCancelled) return;
    onResult({ total, hasFailed: !total });
    if (!total) retryTimer = setTimeout(() => void requestTotal(), RETRY_DELAY_MS);
  };
  void requestTotal();
  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
};

/** Totals the rides that were completed in `month`: from the list if it has all, else on the server. */
export const useMonthTotal = (month: Month): MonthTotalResult => {
  const monthRides = useRidesStore(useShallow(cache => selectListedMonth(cache, month)));
  const listedRides = useRidesStore(
    useShallow(cache => selectRides(cache, cache.pastLists.completed?.ids ?? [])),
  );
  const [resultByMonth, setResultByMonth] = useState<Record<Month, MonthTotalResult>>({});
  const needsRequest = !monthRides;

  // An aggregation has no listener, so it is requested again whenever `listedRides` changes.
  useEffect(() => {
    if (needsRequest) return loadMonthTotal(month, result => setResultByMonth({ [month]: result }));
  }, [month, needsRequest, listedRides]);

  return monthRides ? { total: getFareTotal(monthRides) } : (resultByMonth[month] ?? {});
};
