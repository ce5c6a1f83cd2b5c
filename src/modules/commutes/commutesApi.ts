import {
  COMMUTE_IDS,
  type Commute,
  type CommuteFields,
  type IsoTime,
  type Ride,
  type SavedPlace,
  type StoredCommute,
} from '@kitna/core';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { ValidationError } from '../../infrastructure/failures';
import { subscribeToQuery, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { commitChanges, type ReadDocument } from '../../infrastructure/transactions';
import { getRiderCollection } from '../auth';
import { isSamePlace, type PlaceFields } from '../places';
import { COMMUTE_LIMIT_MESSAGE, mergeCommuteEdit } from './commuteRules';

export const subscribeToCommutes = (observer: LiveObserver<Commute[]>): Unsubscribe =>
  subscribeToQuery(getRiderCollection('commutes'), observer);

export const subscribeToCompletedRides = (
  since: IsoTime,
  maxCount: number,
  observer: LiveObserver<Ride[]>,
): Unsubscribe =>
  subscribeToQuery(
    query(
      getRiderCollection('rides'),
      where('status', '==', 'completed'),
      where('endedAt', '>=', since),
      orderBy('endedAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );

export interface CommuteEdit {
  fields: CommuteFields;
  /** The commute that the form opened with. Undefined for a new commute. */
  original?: Commute;
  /** Fixed when the form opens, so that a retry finds the document of its earlier attempt. */
  createdAt: IsoTime;
  /** The commute's two places, as the form showed them. */
  places: SavedPlace[];
}

const requireSamePlace = async (readDocument: ReadDocument, place: SavedPlace): Promise<void> => {
  const stored = await readDocument<PlaceFields>(doc(getRiderCollection('places'), place.id));
  if (!stored || !isSamePlace(stored, place))
    throw new ValidationError(`${place.label} is no longer a saved place. Choose another.`);
};

/** A commute that another phone has deleted is saved as a new one. */
export const saveCommute = (edit: CommuteEdit): Promise<Commute> => {
  const { fields, original, createdAt, places } = edit;
  const commutes = getRiderCollection('commutes');
  return commitChanges(async readDocument => {
    const readCommute = async (id: string): Promise<{ id: string; stored?: StoredCommute }> => ({
      id,
      stored: await readDocument(doc(commutes, id)),
    });
    const [documents] = await Promise.all([
      Promise.all(COMMUTE_IDS.map(readCommute)),
      Promise.all(places.map(place => requireSamePlace(readDocument, place))),
    ]);
    const target =
      documents.find(({ stored }) => stored?.createdAt === createdAt) ??
      documents.find(({ stored }) => !stored);
    if (!target) throw new ValidationError(COMMUTE_LIMIT_MESSAGE);

    const { id, stored: before } = target;
    const after =
      before && original
        ? mergeCommuteEdit(before, original, fields)
        : { ...fields, createdAt, skip: null };
    return { changes: [{ reference: doc(commutes, id), before, after }], result: { ...after, id } };
  });
};

/**
 * Replaces the commute with the result of `update`, or deletes it if that is undefined. It changes
 * nothing if the commute is already deleted, and resolves with whichever commute then has its id.
 */
export const updateCommute = (
  { id, createdAt }: Commute,
  update: (stored: StoredCommute) => StoredCommute | undefined,
): Promise<Commute | undefined> => {
  const reference = doc(getRiderCollection('commutes'), id);
  return commitChanges(async readDocument => {
    const before = await readDocument<StoredCommute>(reference);
    const after = before?.createdAt === createdAt ? update(before) : before;
    return { changes: [{ reference, before, after }], result: after && { ...after, id } };
  });
};
