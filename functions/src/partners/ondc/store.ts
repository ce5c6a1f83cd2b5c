import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@kitna/core';
import {
  FieldValue,
  GrpcStatus,
  Timestamp,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { deleteOwnedIn } from '../../platform/deleteOwnedIn';
import { db, requireUser } from '../../platform/firestore';
import { ignoreCode } from '../../platform/ignoreCode';
import type { Answer } from './readers/callback';

// A callback only ever updates a document made for an existing rider, so however late it comes it
// brings nothing of a deleted one back. Both collections have a TTL policy on `expireAt`.

/** A document for each request, in which its answers gather for the instance that waits. */
export const REQUESTS = 'ondcRequests';
/** A document for each booked transaction, which says whose ride it is. */
export const RIDES = 'ondcRides';

const REQUEST_LIFETIME_MS = HOUR_MS;
const RIDE_LIFETIME_MS = 3 * DAY_MS;

export interface RequestKey {
  action: string;
  transaction_id: string;
  message_id: string;
  bpp_id?: string;
}

export interface SellerAnswer extends Answer {
  sellerId: string;
}

export interface RideClaim {
  userId: string;
  rideId: string;
  partnerId: string;
  sellerId: string;
  /** Fingerprints of the pushes applied so far. */
  applied: string[];
}

/** The seller is part of the id, so that only the one who was asked can answer. Any may answer a search. */
export const requestDoc = ({
  action,
  transaction_id,
  message_id,
  bpp_id,
}: RequestKey): DocumentReference => {
  const key = JSON.stringify([action, transaction_id, message_id, action === 'search' || bpp_id]);
  return db().collection(REQUESTS).doc(createHash('sha256').update(key).digest('hex'));
};

const rideDoc = (transactionId: string): DocumentReference =>
  db().collection(RIDES).doc(transactionId);

const keep = (
  doc: DocumentReference,
  data: { userId: string },
  lifetimeMs: number,
): Promise<void> =>
  db().runTransaction(async transaction => {
    await requireUser(transaction, data.userId);
    transaction.set(doc, { ...data, expireAt: Timestamp.fromMillis(Date.now() + lifetimeMs) });
  });

/** False if the document is not there. Adding the same value twice changes nothing. */
const addTo = async (doc: DocumentReference, field: string, value: string): Promise<boolean> =>
  Boolean(
    await doc.update(field, FieldValue.arrayUnion(value)).catch(ignoreCode(GrpcStatus.NOT_FOUND)),
  );

export const recordRequest = (userId: string, key: RequestKey): Promise<void> => {
  const request = { userId, transactionId: key.transaction_id, answers: [] };
  return keep(requestDoc(key), request, REQUEST_LIFETIME_MS);
};

/** False if Kitna made no such request. */
export const storeAnswer = (key: RequestKey, answer: SellerAnswer): Promise<boolean> =>
  addTo(requestDoc(key), 'answers', JSON.stringify(answer));

export const watchAnswers = (
  key: RequestKey,
  onAnswers: (answers: SellerAnswer[]) => void,
  onError: (error: Error) => void,
): (() => void) =>
  requestDoc(key).onSnapshot(snapshot => {
    const answers: string[] = snapshot.get('answers') ?? [];
    onAnswers(answers.map(json => JSON.parse(json) as SellerAnswer));
  }, onError);

export const claimRide = (
  transactionId: string,
  claim: Omit<RideClaim, 'applied'>,
): Promise<void> => {
  const ride: RideClaim = { ...claim, applied: [] };
  return keep(rideDoc(transactionId), ride, RIDE_LIFETIME_MS);
};

export const readClaim = async (transactionId: string): Promise<RideClaim | undefined> =>
  (await rideDoc(transactionId).get()).data() as RideClaim | undefined;

export const markApplied = (transactionId: string, fingerprint: string): Promise<boolean> =>
  addTo(rideDoc(transactionId), 'applied', fingerprint);

export const forgetRider = async (riderId: string): Promise<void> => {
  await Promise.all([REQUESTS, RIDES].map(collection => deleteOwnedIn(collection, riderId)));
};
