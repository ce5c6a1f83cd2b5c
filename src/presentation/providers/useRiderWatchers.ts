import { useEffect } from 'react';
import { useRiderId, watchUser } from '../../modules/auth';
import { watchCatalog } from '../../modules/catalog';
import { watchHistory } from '../../modules/history';
import { watchPartnerLinks } from '../../modules/partners';
import { watchSavedPlaces } from '../../modules/places';
import { stopComparing } from '../../modules/quotes';
import { watchLastRide, watchRidePositions, watchUnfinishedRides } from '../../modules/rides';
import { watchContacts, watchShareLinks } from '../../modules/safety';

/** Each starts a listener and returns the way to stop it. */
const WATCHERS: (() => () => void)[] = [
  watchUser,
  watchCatalog,
  watchSavedPlaces,
  watchUnfinishedRides,
  watchRidePositions,
  watchLastRide,
  watchPartnerLinks,
  watchContacts,
  watchShareLinks,
  watchHistory,
];

/** Everything that listens for as long as a rider is signed in, and no longer. */
export const useRiderWatchers = (): void => {
  const riderId = useRiderId();
  useEffect(() => {
    if (!riderId) return;
    const stops = [...WATCHERS.map(watch => watch()), stopComparing];
    return () => stops.forEach(stop => stop());
  }, [riderId]);
};
