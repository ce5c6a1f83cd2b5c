import { DAY_MS } from '@kitna/core';
import {
  combineUnsubscribes,
  createSubscriptionSet,
  type Unsubscribe,
} from '../../infrastructure/subscriptions';
import { usePartnerLinksStore } from '../partners';
import { fetchCities, subscribeToPartner } from './catalogApi';
import { useCatalogStore } from './useCatalogStore';

/** Reads the cities once, unless the stored list is younger than `maxAgeMs`. */
export const refreshCities = (maxAgeMs: number): Unsubscribe => {
  const { citiesReadAt = 0, setCities } = useCatalogStore.getState();
  return Math.abs(Date.now() - citiesReadAt) < maxAgeMs ? () => undefined : fetchCities(setCities);
};

export const watchPartner = (partnerId: string): Unsubscribe =>
  subscribeToPartner(partnerId, partner =>
    useCatalogStore.getState().setPartner(partnerId, partner),
  );

/** Reads each linked partner that is not stored yet, so that Settings can name it offline. */
const watchLinkedPartners = (): Unsubscribe => {
  const setWatchedIds = createSubscriptionSet(watchPartner);
  return combineUnsubscribes([
    usePartnerLinksStore.subscribe(({ links = [] }) => {
      const { partnersById } = useCatalogStore.getState();
      setWatchedIds(links.map(link => link.partnerId).filter(id => !partnersById[id]));
    }),
    () => setWatchedIds([]),
  ]);
};

/** The cities seldom change, so a launch reads them at most once a day. */
export const watchCatalog = (): Unsubscribe =>
  combineUnsubscribes([refreshCities(DAY_MS), watchLinkedPartners()]);
