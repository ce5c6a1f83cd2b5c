import { withoutUndefined, type Complaint } from '@kitna/core';
import type { Transaction } from 'firebase-admin/firestore';
import { db, riderCollection, type Collection } from '../platform/firestore';
import {
  isSettled,
  reduceComplaint,
  type ComplaintEvent,
  type ComplaintState,
  type ComplaintSync,
} from './reduceComplaint';

export const SYNC_COLLECTION = 'complaintSyncs';

interface ComplaintKey {
  riderId: string;
  complaintId: string;
}

export const getComplaintCollection = (riderId: string): Collection<Complaint> =>
  riderCollection(riderId, 'complaints');

const getSyncCollection = (riderId: string): Collection<ComplaintSync> =>
  riderCollection(riderId, SYNC_COLLECTION);

export const readComplaint = async (key: ComplaintKey): Promise<Complaint | undefined> =>
  (await getComplaintCollection(key.riderId).doc(key.complaintId).get()).data();

export const writeComplaintState = (transaction: Transaction, state: ComplaintState): void => {
  const { complaint, sync } = withoutUndefined(state);
  const syncDocument = getSyncCollection(complaint.userId).doc(complaint.id);
  transaction.set(getComplaintCollection(complaint.userId).doc(complaint.id), complaint);
  if (isSettled(state)) transaction.delete(syncDocument);
  else transaction.set(syncDocument, sync);
};

/** Returns the new state. Undefined if `event` changed nothing, or the complaint is settled or gone. */
export const dispatchComplaintEvent = (
  { riderId, complaintId }: ComplaintKey,
  event: ComplaintEvent,
): Promise<ComplaintState | undefined> =>
  db().runTransaction(async transaction => {
    const [complaint, sync] = await transaction.getAll<object, object>(
      getComplaintCollection(riderId).doc(complaintId),
      getSyncCollection(riderId).doc(complaintId),
    );
    if (!complaint?.exists || !sync?.exists) return undefined;

    const state = { complaint: complaint.data(), sync: sync.data() } as ComplaintState;
    const nextState = reduceComplaint(state, event, Date.now());
    if (nextState === state) return undefined;
    writeComplaintState(transaction, nextState);
    return nextState;
  });
