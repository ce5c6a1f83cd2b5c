import {
  CUSTOM_PLACE_IDS,
  SECOND_MS,
  stopAt,
  type Point,
  type Replies,
  type SavedPlace,
  type Stop,
} from '@kitna/core';
import { doc, limit, orderBy, query } from 'firebase/firestore';
import { callFunction } from '../../infrastructure/callables';
import { ValidationError } from '../../infrastructure/failures';
import { subscribeToQuery, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { commitChanges } from '../../infrastructure/transactions';
import { getRiderCollection } from '../auth';
import {
  PLACE_LIMIT_MESSAGE,
  canAddCustomPlace,
  isSamePlace,
  mergePlaceEdit,
  type PlaceFields,
} from './placeRules';
import { planCommuteChanges } from './planCommuteChanges';

const SEARCH_TIMEOUT_MS = 12 * SECOND_MS;
const LOOKUP_TIMEOUT_MS = 10 * SECOND_MS;

export const searchPlaces = (text: string, near?: Point): Promise<Replies['placeSearch']> => {
  const request = { text, near: near && { lat: near.lat, lng: near.lng } };
  return callFunction('placeSearch', request, SEARCH_TIMEOUT_MS);
};

/** Returns the same point with a name and an address, or undefined if the lookup fails. */
export const describePoint = async ({ lat, lng }: Point): Promise<Stop | undefined> => {
  const reply = await callFunction('placeSearch', { pin: { lat, lng } }, LOOKUP_TIMEOUT_MS).catch(
    () => undefined,
  );
  const place = reply?.places[0];
  return place && stopAt({ ...place, lat, lng, approx: false });
};

/** Descending `kind` puts `work` and `home` before `custom`, so `maxCount` never excludes them. */
export const subscribeToSavedPlaces = (
  maxCount: number,
  observer: LiveObserver<SavedPlace[]>,
): Unsubscribe =>
  subscribeToQuery(
    query(getRiderCollection('places'), orderBy('kind', 'desc'), limit(maxCount)),
    observer,
  );

export interface PlaceEdit {
  fields: PlaceFields;
  /** The place that the form opened with. Undefined for a new place. */
  original?: SavedPlace;
  /** The list when the form opened, so that a retry tries the same ids in the same order. */
  knownPlaces: readonly SavedPlace[];
}

interface PlaceDocument {
  id: string;
  stored?: PlaceFields;
}

/** Returns the document for a place that has none of its kind: a free one, or an earlier attempt's. */
const findTargetDocument = async (
  readPlace: (id: string) => Promise<PlaceDocument>,
  { fields, knownPlaces }: PlaceEdit,
): Promise<PlaceDocument> => {
  if (fields.kind !== 'custom') return readPlace(fields.kind);
  if (!canAddCustomPlace(knownPlaces)) throw new ValidationError(PLACE_LIMIT_MESSAGE);
  for (const id of CUSTOM_PLACE_IDS) {
    if (knownPlaces.some(place => place.id === id)) continue;
    const candidate = await readPlace(id);
    if (!candidate.stored || isSamePlace(candidate.stored, fields)) return candidate;
  }
  throw new ValidationError(PLACE_LIMIT_MESSAGE);
};

/** Home and Work have their kind as their id, so a change of kind moves the document. */
export const savePlace = (edit: PlaceEdit): Promise<SavedPlace> => {
  const { fields, original } = edit;
  const places = getRiderCollection('places');
  return commitChanges(async readDocument => {
    const readPlace = async (id: string): Promise<PlaceDocument> => ({
      id,
      stored: await readDocument(doc(places, id)),
    });
    const source = original && (await readPlace(original.id));

    // A place that another phone has deleted is saved as a new one.
    if (!original || !source?.stored || !isSamePlace(source.stored, original)) {
      const isAlreadySaved =
        source?.stored?.kind === fields.kind && isSamePlace(source.stored, fields);
      const { id, stored } = isAlreadySaved ? source : await findTargetDocument(readPlace, edit);
      const change = { reference: doc(places, id), before: stored, after: fields };
      // Version 1.1.0 deletes a place without its commutes, which must not adopt this one.
      const commuteChanges = stored
        ? []
        : await planCommuteChanges(readDocument, new Map([[id, undefined]]));
      return { changes: [change, ...commuteChanges], result: { ...fields, id } };
    }

    const after = mergePlaceEdit(source.stored, original, fields);
    const target =
      fields.kind === original.kind ? source : await findTargetDocument(readPlace, edit);
    const save = { reference: doc(places, target.id), before: target.stored, after };
    const result = { ...after, id: target.id };
    if (target === source) return { changes: [save], result };

    const deletion = { reference: doc(places, source.id), before: source.stored, after: undefined };
    const idChanges = new Map<string, string | undefined>([[source.id, target.id]]);
    if (!target.stored) idChanges.set(target.id, undefined);
    const commuteChanges = await planCommuteChanges(readDocument, idChanges);
    return { changes: [save, deletion, ...commuteChanges], result };
  });
};

/** Also deletes the commutes that use `place`. */
export const deletePlace = (place: SavedPlace): Promise<void> => {
  const reference = doc(getRiderCollection('places'), place.id);
  return commitChanges(async readDocument => {
    const before = await readDocument<PlaceFields>(reference);
    if (before && !isSamePlace(before, place))
      throw new ValidationError('It has changed on another phone. Go back and open it again.');
    const deletion = { reference, before, after: undefined };
    const commuteChanges = await planCommuteChanges(readDocument, new Map([[place.id, undefined]]));
    return { changes: [deletion, ...commuteChanges], result: undefined };
  });
};
