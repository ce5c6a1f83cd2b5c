import {
  COMMUTE_IDS,
  applyPlaceIdChanges,
  type PlaceIdChanges,
  type StoredCommute,
} from '@kitna/core';
import { doc } from 'firebase/firestore';
import type { DocumentChange, ReadDocument } from '../../infrastructure/transactions';
import { getRiderCollection } from '../auth';

/**
 * Place ids are reused, so the transaction that frees or takes one also updates the commutes. It
 * reads every commute id, so that it conflicts with a commute that another phone adds meanwhile.
 */
export const planCommuteChanges = async (
  readDocument: ReadDocument,
  placeIdChanges: PlaceIdChanges,
): Promise<DocumentChange[]> => {
  const commutes = getRiderCollection('commutes');
  return Promise.all(
    COMMUTE_IDS.map(async id => {
      const reference = doc(commutes, id);
      const before = await readDocument<StoredCommute>(reference);
      return { reference, before, after: before && applyPlaceIdChanges(before, placeIdChanges) };
    }),
  );
};
