import type { SavedPlace } from '@kitna/core';
import { bindToStoreOwner } from '../../infrastructure/stores';
import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import type { Write } from '../../infrastructure/writes';
import { deletePlace, savePlace, subscribeToSavedPlaces, type PlaceEdit } from './placesApi';
import { usePlacesStore } from './usePlacesStore';

const { replaceSavedPlace, setSavedPlaces, setStatus } = usePlacesStore.getState();

const subscribeWithLimit = (readLimit: number): Unsubscribe =>
  subscribeToSavedPlaces(readLimit, {
    getCachedData: () => usePlacesStore.getState().savedPlaces,
    onResult: ({ status, data: places }) => {
      if (status === 'live') setSavedPlaces(places);
      setStatus(status);
    },
  });

/** Subscribes to the saved places, and again whenever `readLimit` is raised. */
export const watchSavedPlaces = (): Unsubscribe => {
  let unsubscribeFromQuery = subscribeWithLimit(usePlacesStore.getState().readLimit);
  const unsubscribeFromStore = usePlacesStore.subscribe(({ readLimit }, previous) => {
    if (readLimit <= previous.readLimit) return;
    unsubscribeFromQuery();
    unsubscribeFromQuery = subscribeWithLimit(readLimit);
  });
  return combineUnsubscribes([unsubscribeFromStore, () => unsubscribeFromQuery()]);
};

export const createSavePlaceWrite = (edit: PlaceEdit): Write => ({
  key: `place/${edit.original?.id ?? edit.fields.label}`,
  subject: edit.fields.label,
  verb: 'saved',
  send: () =>
    savePlace(edit).then(bindToStoreOwner(place => replaceSavedPlace(edit.original?.id, place))),
});

export const createDeletePlaceWrite = (place: SavedPlace): Write => ({
  key: `place/${place.id}`,
  subject: place.label,
  verb: 'deleted',
  send: () => deletePlace(place).then(bindToStoreOwner(() => replaceSavedPlace(place.id))),
});
