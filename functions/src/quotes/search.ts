import {
  PARTNER_TIMEOUT_MS,
  checkTrip,
  partnersIn,
  servesTrip,
  type Partner,
  type RideType,
  type Trip,
} from '@kitna/core';
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { TimeoutError } from 'p-timeout';
import { loadCatalog } from '../catalog/loadCatalog';
import type { Search } from '../partners/adapter';
import { refusal } from '../platform/refusal';

export interface SearchPlan extends Pick<Search, 'trip' | 'rideTypes' | 'tripKind' | 'city'> {
  partners: Partner[];
}

/** Those of a search's ride types for which `partner` is asked. */
export const getServedRideTypes = (
  partner: Partner,
  { trip: { scheduledAt }, rideTypes }: Pick<Search, 'trip' | 'rideTypes'>,
): RideType[] => rideTypes.filter(rideType => servesTrip(partner, { rideType, scheduledAt }));

/**
 * Checks `trip` against the trip rules, and selects the partners that serve it: all of them, or only
 * `partnerId`. Those that serve only `extraRideTypes` come last, so that they delay no other call.
 */
export const planSearch = async (
  trip: Trip,
  partnerId?: string,
  extraRideTypes: RideType[] = [],
): Promise<SearchPlan> => {
  const catalog = await loadCatalog();
  const verdict = checkTrip(trip, catalog.cities, Date.now());
  if (!verdict.ok) throw refusal(verdict.reason);

  const { city, tripKind } = verdict;
  const { scheduledAt } = trip;
  const rideTypes = [trip.rideType, ...extraRideTypes];
  const candidates = partnersIn(city, catalog.partners).filter(
    ({ id }) => !partnerId || id === partnerId,
  );
  const partners = new Set(
    rideTypes.flatMap(rideType =>
      candidates.filter(partner => servesTrip(partner, { rideType, scheduledAt })),
    ),
  );
  if (partnerId && partners.size === 0) throw refusal('partner_not_found');
  return { trip, rideTypes, tripKind, city, partners: [...partners] };
};

/** Calls `queryPartners` with a new `Search`, which aborts on timeout or when that call settles. */
export const withSearch = async <Result>(
  { trip, rideTypes, tripKind, city }: SearchPlan,
  queryPartners: (search: Search) => Promise<Result>,
): Promise<Result> => {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(
    () => controller.abort(new TimeoutError(`No answer in ${PARTNER_TIMEOUT_MS} ms`)),
    PARTNER_TIMEOUT_MS,
  );
  // Each partner call adds a listener, and Node warns of a leak above ten.
  setMaxListeners(Infinity, signal);
  try {
    return await queryPartners({ id: randomUUID(), trip, rideTypes, tripKind, city, signal });
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
};
