import { hash } from 'node:crypto';
import { HOUR_MS } from '@kitna/core';
import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { db } from '../../../platform/firestore';
import { ignoreCode } from '../../../platform/ignoreCode';
import type { Answer } from '../mapping/callback';
import { createRiderRecord } from './records';
import { storedAnswerSchema } from './storedAnswer';

/** One document for each request whose callback an instance is waiting for. */
export const REQUESTS = 'ondcRequests';

const REQUEST_LIFETIME_MS = HOUR_MS;

export interface RequestKey {
  action: string;
  transaction_id: string;
  message_id: string;
  bpp_id?: string;
}

/** The id includes the seller, so that no other can answer. Any seller may answer a search. */
export const getRequestReference = (key: RequestKey): DocumentReference => {
  const sellerId = key.action === 'search' ? null : key.bpp_id;
  const id = hash(
    'sha256',
    JSON.stringify([key.action, key.transaction_id, key.message_id, sellerId]),
  );
  return db().collection(REQUESTS).doc(id);
};

export const recordRequest = (userId: string, key: RequestKey, fields = {}): Promise<void> =>
  createRiderRecord(
    getRequestReference(key),
    { userId, ...fields },
    Date.now() + REQUEST_LIFETIME_MS,
  );

export const deleteRequest = async (key: RequestKey): Promise<void> => {
  await getRequestReference(key).delete();
};

/** Returns false if no instance is waiting for this answer. */
export const storeAnswer = async (key: RequestKey, answer: Answer): Promise<boolean> => {
  const result = await getRequestReference(key)
    .update({ answer: JSON.stringify(answer) })
    .catch(ignoreCode(GrpcStatus.NOT_FOUND));
  return result !== undefined;
};

export interface AnswerListener<Item> {
  /** Called when the listener has opened, and then with each batch of new answers. */
  onAnswers: (answers: Item[]) => void;
  onError: (error: unknown) => void;
}

/** Returns the function that stops the listener. */
export const watchAnswer = (key: RequestKey, listener: AnswerListener<Answer>): (() => void) =>
  getRequestReference(key).onSnapshot(snapshot => {
    const { data: answer, error } = storedAnswerSchema.optional().safeParse(snapshot.get('answer'));
    if (error) listener.onError(error);
    else listener.onAnswers(answer ? [answer] : []);
  }, listener.onError);
