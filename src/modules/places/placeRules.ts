import { CUSTOM_PLACE_IDS, MAX_SAVED_PLACES, type Point, type SavedPlace } from '@kitna/core';

export type PlaceKind = SavedPlace['kind'];
export type PlaceFields = Omit<SavedPlace, 'id'>;

export const PLACE_KINDS: readonly PlaceKind[] = ['home', 'work', 'custom'];

export const PLACE_KIND_NAMES: Record<PlaceKind, string> = {
  home: 'Home',
  work: 'Work',
  custom: 'Other',
};

export const PLACE_LIMIT_MESSAGE = `You can save ${MAX_SAVED_PLACES} places: Home, Work and ${CUSTOM_PLACE_IDS.length} others. Delete places to make room.`;

export const comparePlaces = (a: SavedPlace, b: SavedPlace): number =>
  PLACE_KINDS.indexOf(a.kind) - PLACE_KINDS.indexOf(b.kind) || a.label.localeCompare(b.label);

/** Returns which of `home` and `work` are not in `places`. */
export const getUnsavedKinds = (places: readonly SavedPlace[]): PlaceKind[] =>
  PLACE_KINDS.filter(kind => kind !== 'custom' && !places.some(place => place.kind === kind));

export const canAddCustomPlace = (places: readonly SavedPlace[]): boolean =>
  places.filter(place => place.kind === 'custom').length < CUSTOM_PLACE_IDS.length;

/** Returns `home` or `work` if `label` is that word, in any letter case. */
export const getKindNamedBy = (label: string): PlaceKind | undefined =>
  PLACE_KINDS.find(kind => kind !== 'custom' && kind === label.toLowerCase());

const isSamePoint = (a: Point, b: Point): boolean => a.lat === b.lat && a.lng === b.lng;

/** Custom ids are reused, so a document is the same place only if its label or its point matches. */
export const isSamePlace = (stored: PlaceFields, known: PlaceFields): boolean =>
  stored.kind !== 'custom' || stored.label === known.label || isSamePoint(stored, known);

/** Applies to `stored` only what differs between `original` and `edited`. */
export const mergePlaceEdit = (
  stored: PlaceFields,
  original: PlaceFields,
  edited: PlaceFields,
): PlaceFields => {
  const isMoved = !isSamePoint(edited, original) || edited.address !== original.address;
  const { lat, lng, address } = isMoved ? edited : stored;
  const { label } = edited.label === original.label ? stored : edited;
  return { kind: edited.kind, label, lat, lng, address };
};
