import type { SavedPlace } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { writeNow } from '../../infrastructure/writes';
import { createRiderList, riderCollection } from '../auth';

export type PlaceKind = SavedPlace['kind'];
export type PlaceFields = Omit<SavedPlace, 'id'>;

export const PLACE_KINDS: readonly PlaceKind[] = ['home', 'work', 'custom'];
export const PLACE_KIND_NAMES: Record<PlaceKind, string> = {
  home: 'Home',
  work: 'Work',
  custom: 'Other',
};

/** Home, Work, then the rest by label. */
const list = createRiderList<SavedPlace>(
  'places',
  (a, b) =>
    PLACE_KINDS.indexOf(a.kind) - PLACE_KINDS.indexOf(b.kind) || a.label.localeCompare(b.label),
);

export const useSavedPlaces = list.useItems;
export const useSavedPlacesInterrupted = list.useInterrupted;
export const watchSavedPlaces = list.watch;

/** Of Home and Work, those that the rider has yet to save. */
export const unsavedKinds = (places: readonly SavedPlace[]): PlaceKind[] =>
  PLACE_KINDS.filter(kind => kind !== 'custom' && !places.some(place => place.kind === kind));

/** Made once for each form, so that saving again after a lost reply adds no second place. */
export const newPlaceId = (): string => doc(riderCollection('places')).id;

const replacePlace = (oldId: string | undefined, next?: SavedPlace): Promise<void> => {
  const places = riderCollection('places');
  const write = writeNow(transaction => {
    if (oldId && oldId !== next?.id) transaction.delete(doc(places, oldId));
    if (!next) return;
    const { id, ...fields } = next;
    transaction.set(doc(places, id), fields);
  });
  return list.showOnceWritten(write, (_, listed) =>
    listed?.filter(({ id }) => id !== oldId && id !== next?.id).concat(next ?? []),
  );
};

/** Home and Work have their kind as their id, so a change of kind moves the document. */
export const savePlace = (
  fields: PlaceFields,
  { edited, spareId }: { edited?: SavedPlace; spareId: string },
): Promise<void> => {
  const customId = edited?.kind === 'custom' ? edited.id : spareId;
  return replacePlace(edited?.id, {
    ...fields,
    id: fields.kind === 'custom' ? customId : fields.kind,
  });
};

export const deletePlace = (place: SavedPlace): Promise<void> => replacePlace(place.id);
