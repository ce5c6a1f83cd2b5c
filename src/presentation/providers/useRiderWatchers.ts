import { useEffect } from 'react';
import { watchReconnection } from '../../infrastructure/reconnect';
import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import { useRiderId } from '../../modules/auth';
import { watchCatalog } from '../../modules/catalog';
import { watchCommutes } from '../../modules/commutes';
import { watchComplaints } from '../../modules/complaints';
import { watchPartnerLinks } from '../../modules/partners';
import { watchSavedPlaces } from '../../modules/places';
import { watchUser } from '../../modules/profile';
import { watchQuotes } from '../../modules/quotes';
import { watchRides } from '../../modules/rides';
import { watchContacts, watchShareLinks } from '../../modules/safety';
import { watchRidePositions } from '../../modules/tracking';

const WATCHERS: (() => Unsubscribe)[] = [
  watchReconnection,
  watchUser,
  watchCatalog,
  watchSavedPlaces,
  watchRides,
  watchCommutes,
  watchQuotes,
  watchRidePositions,
  watchPartnerLinks,
  watchContacts,
  watchShareLinks,
  watchComplaints,
];

/** Keeps the subscriptions that fill the stores open while a rider is signed in. */
export const useRiderWatchers = (): void => {
  const riderId = useRiderId();
  useEffect(() => {
    if (!riderId) return;
    return combineUnsubscribes(WATCHERS.map(watch => watch()));
  }, [riderId]);
};
