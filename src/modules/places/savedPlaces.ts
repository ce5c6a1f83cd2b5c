import type { SavedPlace } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy, createRiderStore } from '../../infrastructure/riderStores';
import { writeNow } from '../../infrastructure/writes';
import { riderCollection, useSession } from '../auth';

export type PlaceKind = SavedPlace['kind'];
export type PlaceFields = Omit<SavedPlace, 'id'>;

export const PLACE_KINDS: readonly PlaceKind[] = ['home', 'work', 'custom'];
export const PLACE_KIND_NAMES: Record<PlaceKind, string> = {
  home: 'Home',
  work: 'Work',
  custom: 'Other',
};

const usePlacesCopy = createRiderCopy<{ places?: SavedPlace[] }>('places', {});
const useLine = createRiderStore({ interrupted: false });

/** Home, Work, then the rest by label. Undefined until this phone has had them once. */
export const useSavedPlaces = (): SavedPlace[] | undefined => usePlacesCopy(copy => copy.places);

export const useSavedPlacesInterrupted = (): boolean => useLine(line => line.interrupted);

const keep = (places: SavedPlace[]): void =>
  usePlacesCopy.setState({
    places: places.sort(
      (a, b) =>
        PLACE_KINDS.indexOf(a.kind) - PLACE_KINDS.indexOf(b.kind) || a.label.localeCompare(b.label),
    ),
  });

export const watchSavedPlaces = (): (() => void) =>
  watchQuery<SavedPlace>(riderCollection('places'), {
    onValue: places => {
      keep(places);
      useLine.setState({ interrupted: false });
    },
    onInterrupted: () => useLine.setState({ interrupted: true }),
  });

/** Of Home and Work, those that the rider has yet to save. */
export const unsavedKinds = (places: readonly SavedPlace[]): PlaceKind[] =>
  PLACE_KINDS.filter(kind => kind !== 'custom' && !places.some(place => place.kind === kind));

/** Made once for each form, so that saving again after a lost reply adds no second place. */
export const newPlaceId = (): string => doc(riderCollection('places')).id;

const replacePlace = async (oldId: string | undefined, next?: SavedPlace): Promise<void> => {
  const { riderId } = useSession.getState();
  const places = riderCollection('places');
  await writeNow(transaction => {
    if (oldId && oldId !== next?.id) transaction.delete(doc(places, oldId));
    if (!next) return;
    const { id, ...fields } = next;
    transaction.set(doc(places, id), fields);
  });
  // The listener says the same, but after a reconnect it can be many seconds behind.
  const listed = usePlacesCopy.getState().places;
  if (!listed || riderId !== useSession.getState().riderId) return;
  keep(listed.filter(({ id }) => id !== oldId && id !== next?.id).concat(next ?? []));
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
