import { PARTNER_TIMEOUT_MS, checkTrip, partnersIn, type Partner, type Trip } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { loadCatalog } from '../catalog/loadCatalog';
import type { Search } from '../partners/adapter';
import { abortAfter } from '../platform/deadline';
import { refusal } from '../platform/refusal';

export interface SearchPlan extends Pick<Search, 'trip' | 'tripKind' | 'city'> {
  partners: Partner[];
}

/** Refuses a trip that breaks a rule; else picks who serves it: everyone, or the partner named. */
export const planSearch = async (trip: Trip, partnerId?: string): Promise<SearchPlan> => {
  const catalog = await loadCatalog();
  const verdict = checkTrip(trip, catalog.cities, Date.now());
  if (!verdict.ok) throw refusal(verdict.reason);

  const { city, tripKind } = verdict;
  const partners = partnersIn(city, catalog.partners).filter(
    ({ id, rideTypes }) => rideTypes.includes(trip.rideType) && (!partnerId || id === partnerId),
  );
  if (partnerId && partners.length === 0) throw refusal('partner_not_found');
  return { trip, tripKind, city, partners };
};

/** Calls `queryPartners` with a new `Search`, which aborts on timeout or when that call settles. */
export const withSearch = async <Result>(
  { trip, tripKind, city }: SearchPlan,
  queryPartners: (search: Search) => Promise<Result>,
): Promise<Result> => {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = abortAfter(controller, PARTNER_TIMEOUT_MS);
  // Each partner call adds a listener, and Node warns of a leak above ten.
  setMaxListeners(Infinity, signal);
  try {
    return await queryPartners({
      id: randomUUID(),
      trip,
      rideTypes: [trip.rideType],
      tripKind,
      city,
      signal,
    });
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
};
