import { hash } from 'node:crypto';
import DataLoader from 'dataloader';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db, userDoc } from '../../../platform/firestore';
import { listOf } from '../mapping/fields';
import {
  getRequestId,
  getRequestReference,
  isOpen,
  parseRequestRecord,
  REQUESTS,
  type AnswerListener,
  type RequestKey,
  type RequestRecord,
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

/** An answer to a search that has ended is accepted, and not stored. */
type StoreOutcome = 'accepted' | 'search_unknown';

interface OpenSearch extends RequestRecord {
  reference: DocumentReference;
}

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
  { reference, userId, expireAt }: OpenSearch,
  batch: readonly PendingAnswer[],
): void => {
  const ownAnswers = batch.filter(({ requestId }) => requestId === reference.id);
  for (const answers of splitIntoDocuments(ownAnswers.map(({ json }) => json))) {
    // The same content gets the same id, so the listener does not receive a repeat.
    const document = reference.collection(SEARCH_ANSWERS).doc(hash('sha256', answers.join()));
    transaction.set(document, { userId, expireAt, answers });
  }
};

/**
 * The transaction reads the riders, so that no answer is written after an account's deletion. It
 * does not read the searches, because its locks would block the writes that close them.
 */
const writeBatch = (searches: OpenSearch[], batch: readonly PendingAnswer[]): Promise<void> =>
  db().runTransaction(async transaction => {
    const users = await transaction.getAll(...searches.map(({ userId }) => userDoc(userId)));
    for (const [index, search] of searches.entries()) {
      if (users[index]?.exists && isOpen(search)) writeAnswers(transaction, search, batch);
    }
  });

const storeBatch = async (batch: readonly PendingAnswer[]): Promise<StoreOutcome[]> => {
  const requestIds = [...new Set(batch.map(({ requestId }) => requestId))];
  const snapshots = await db().getAll(...requestIds.map(id => db().collection(REQUESTS).doc(id)));
  const searches = snapshots.flatMap(snapshot => {
    const record = parseRequestRecord(snapshot);
    return record ? [{ ...record, reference: snapshot.ref }] : [];
  });
  const openSearches = searches.filter(isOpen);
  if (openSearches.length > 0) await writeBatch(openSearches, batch);

  const knownIds = new Set(searches.map(({ reference }) => reference.id));
  return batch.map(({ requestId }) => (knownIds.has(requestId) ? 'accepted' : 'search_unknown'));
};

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
