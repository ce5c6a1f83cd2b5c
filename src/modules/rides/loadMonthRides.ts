import type { Month, Ride } from '@kitna/core';
import { selectListedMonth } from './rideCache';
import { fetchMonthRides } from './ridesApi';
import { useRidesStore } from './useRidesStore';

/** Returns the rides that were completed in `month`: from the list if it has all, else from the server. */
export const loadMonthRides = async (month: Month): Promise<Ride[]> =>
  selectListedMonth(useRidesStore.getState(), month) ?? fetchMonthRides(month);
