import { hash } from 'node:crypto';
import DataLoader from 'dataloader';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db } from '../../../platform/firestore';
import { listOf } from '../mapping/fields';
import {
  getRequestId,
  getRequestReference,
  isOpen,
  parseRequestRecord,
  REQUESTS,
  type AnswerListener,
  type RequestKey,
} from './requests';
import { answerSchema, jsonText } from './storedAnswer';

/** A subcollection of a search's request. Each document holds the answers of one batch. */
export const SEARCH_ANSWERS = 'ondcAnswers';

const MIN_BATCH_WINDOW_MS = 10;
const MAX_BATCH_WINDOW_MS = 750;
const BATCH_WINDOW_MS_PER_ANSWER = 5;
const MAX_BATCH_SIZE = 500;
/** A character takes up to 3 bytes, and a document holds up to 1 MiB. */
const MAX_DOCUMENT_CHARACTERS = 300_000;

const searchAnswerSchema = z.object({ sellerId: z.string(), answer: answerSchema });
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;

const storedAnswersSchema = listOf(jsonText.pipe(searchAnswerSchema));

type StoreOutcome = 'stored' | 'search_closed' | 'search_unknown';

interface PendingAnswer {
  requestId: string;
  json: string;
}

/** Splits `answers` into consecutive groups that each fit in one document. */
export const splitIntoDocuments = (answers: string[]): string[][] => {
  const groups: string[][] = [];
  let characterCount = Infinity;
  for (const answer of answers) {
    if (characterCount + answer.length > MAX_DOCUMENT_CHARACTERS) {
      groups.push([]);
      characterCount = 0;
    }
    groups.at(-1)?.push(answer);
    characterCount += answer.length;
  }
  return groups;
};

const writeAnswers = (
  transaction: Transaction,
  searchSnapshot: DocumentSnapshot,
  batch: readonly PendingAnswer[],
): StoreOutcome => {
  const search = parseRequestRecord(searchSnapshot);
  if (!search) return 'search_unknown';
  if (!isOpen(search)) return 'search_closed';

  const ownAnswers = batch.filter(({ requestId }) => requestId === searchSnapshot.id);
  for (const answers of splitIntoDocuments(ownAnswers.map(({ json }) => json))) {
    // The same content gets the same id, so the listener does not receive a repeat.
    const reference = searchSnapshot.ref
      .collection(SEARCH_ANSWERS)
      .doc(hash('sha256', answers.join()));
    transaction.set(reference, { userId: search.userId, expireAt: search.expireAt, answers });
  }
  return 'stored';
};

/** The transaction keeps an answer from being written after its search is closed or deleted. */
const storeBatch = (batch: readonly PendingAnswer[]): Promise<StoreOutcome[]> =>
  db().runTransaction(async transaction => {
    const requestIds = [...new Set(batch.map(({ requestId }) => requestId))];
    const searches = await transaction.getAll(
      ...requestIds.map(id => db().collection(REQUESTS).doc(id)),
    );
    const outcomes = new Map(
      searches.map(search => [search.id, writeAnswers(transaction, search, batch)]),
    );
    return batch.map(({ requestId }) => outcomes.get(requestId) ?? 'search_unknown');
  });

let batchSize = 0;

/** The window grows with the previous batch, so a lone answer hardly waits and a burst is cheap. */
const scheduleBatch = (dispatch: () => void): void => {
  const windowMs = MIN_BATCH_WINDOW_MS + batchSize * BATCH_WINDOW_MS_PER_ANSWER;
  batchSize = 0;
  setTimeout(dispatch, Math.min(windowMs, MAX_BATCH_WINDOW_MS));
};

/** A Firestore call costs more CPU than the rest of a callback, so concurrent answers share one. */
const answerBatcher = new DataLoader(storeBatch, {
  cache: false,
  maxBatchSize: MAX_BATCH_SIZE,
  batchScheduleFn: scheduleBatch,
});

export const storeSearchAnswer = (key: RequestKey, answer: SearchAnswer): Promise<StoreOutcome> => {
  const outcome = answerBatcher.load({
    requestId: getRequestId(key),
    json: JSON.stringify(answer),
  });
  batchSize += 1;
  return outcome;
};

/** Returns the function that stops the listener. */
export const watchSearchAnswers = (
  key: RequestKey,
  listener: AnswerListener<SearchAnswer>,
): (() => void) =>
  getRequestReference(key)
    .collection(SEARCH_ANSWERS)
    .onSnapshot(snapshot => {
      const additions = snapshot.docChanges().filter(({ type }) => type === 'added');
      listener.onAnswers(
        additions.flatMap(({ doc }) => storedAnswersSchema.parse(doc.get('answers'))),
      );
    }, listener.onError);
