import { checkTrip, partnersIn, type Partner, type Trip } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { loadCatalog } from '../catalog/loadCatalog';
import type { Search } from '../partners/adapter';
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

/** Gives `ask` the one search that its partners share, and aborts what is left of it afterwards. */
export const withSearch = async <Result>(
  { trip, tripKind, city }: SearchPlan,
  ask: (search: Search) => Promise<Result>,
): Promise<Result> => {
  const controller = new AbortController();
  // Every partner may listen, and Node warns of a leak past ten.
  setMaxListeners(Infinity, controller.signal);
  try {
    return await ask({ id: randomUUID(), trip, tripKind, city, signal: controller.signal });
  } finally {
    controller.abort();
  }
};
