import { hash } from 'node:crypto';
import { HOUR_MS } from '@kitna/core';
import {
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { db } from '../../../platform/firestore';
import { ignoreCode } from '../../../platform/ignoreCode';
import type { Answer } from '../mapping/callback';
import { createRiderRecord } from './records';
import { answerSchema, jsonText } from './storedAnswer';

/** One document for each request whose callback an instance waits for. */
export const REQUESTS = 'ondcRequests';

const REQUEST_LIFETIME_MS = HOUR_MS;
const CLOSED = { closesAt: 0 };

export interface RequestKey {
  action: string;
  transaction_id: string;
  message_id: string;
  bpp_id?: string;
}

/** The id includes the seller, so that no other can answer. Any seller may answer a search. */
export const getRequestId = (key: RequestKey): string => {
  const sellerId = key.action === 'search' ? null : key.bpp_id;
  return hash('sha256', JSON.stringify([key.action, key.transaction_id, key.message_id, sellerId]));
};

export const getRequestReference = (key: RequestKey): DocumentReference =>
  db().collection(REQUESTS).doc(getRequestId(key));

const storedAnswerSchema = jsonText.pipe(answerSchema).optional();

const requestRecordSchema = z.object({
  userId: z.string(),
  /** Epoch ms, from which no instance waits for an answer. */
  closesAt: z.number(),
  /** The `AnswerFeed` that receives a search's answers. Other requests have none. */
  feedId: z.string().nullable(),
  expireAt: z.custom<Timestamp>(value => value instanceof Timestamp),
});
export type RequestRecord = z.infer<typeof requestRecordSchema>;

export const parseRequestRecord = (snapshot?: DocumentSnapshot): RequestRecord | undefined =>
  requestRecordSchema.safeParse(snapshot?.data()).data;

export const isOpen = (request?: RequestRecord): boolean => Date.now() < (request?.closesAt ?? 0);

export const openRequest = (
  userId: string,
  key: RequestKey,
  closesAt: number,
  feedId: string | null = null,
): Promise<void> => {
  const expiryTime = Date.now() + REQUEST_LIFETIME_MS;
  const request = { userId, closesAt: Math.min(closesAt, expiryTime), feedId };
  return createRiderRecord(getRequestReference(key), request, expiryTime);
};

export const closeRequest = async (key: RequestKey): Promise<void> => {
  await getRequestReference(key).update(CLOSED).catch(ignoreCode(GrpcStatus.NOT_FOUND));
};

/** Stores a request's one answer and closes the request. Returns false if it was not open. */
export const storeAnswer = (key: RequestKey, answer: Answer): Promise<boolean> =>
  db().runTransaction(async transaction => {
    const reference = getRequestReference(key);
    if (!isOpen(parseRequestRecord(await transaction.get(reference)))) return false;
    transaction.update(reference, { ...CLOSED, answer: JSON.stringify(answer) });
    return true;
  });

export interface AnswerListener<Item> {
  /** Called when the listener has opened, and then with each batch of new answers. */
  onAnswers: (answers: Item[]) => void;
  onError: (error: unknown) => void;
}

/** Returns the function that stops the listener. */
export const watchAnswer = (key: RequestKey, listener: AnswerListener<Answer>): (() => void) =>
  getRequestReference(key).onSnapshot(snapshot => {
    const { data: answer, error } = storedAnswerSchema.safeParse(snapshot.get('answer'));
    if (error) listener.onError(error);
    else listener.onAnswers(answer ? [answer] : []);
  }, listener.onError);
