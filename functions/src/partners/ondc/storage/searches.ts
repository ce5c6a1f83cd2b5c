import { hash } from 'node:crypto';
import DataLoader from 'dataloader';
import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { db } from '../../../platform/firestore';
import { listOf } from '../mapping/fields';
import {
  getRequestId,
  isOpen,
  parseRequestRecord,
  REQUESTS,
  type RequestKey,
  type RequestRecord,
} from './requests';
import { writeForExistingRiders, type RiderDocument } from './riderDocuments';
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

interface StoredSearch extends RequestRecord {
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

const buildAnswerDocuments = (
  { reference, userId, expireAt, feedId }: StoredSearch,
  searchAnswers: string[] = [],
): RiderDocument[] =>
  splitIntoDocuments(searchAnswers).map(answers => ({
    // The same content gets the same id, so the listener does not receive a repeat.
    reference: reference.collection(SEARCH_ANSWERS).doc(hash('sha256', answers.join())),
    data: { userId, expireAt, feedId, answers },
  }));

const groupByRequestId = (batch: readonly PendingAnswer[]): Map<string, string[]> => {
  const groups = new Map<string, string[]>(batch.map(({ requestId }) => [requestId, []]));
  for (const { requestId, json } of batch) groups.get(requestId)?.push(json);
  return groups;
};

/** Not in a transaction, whose locks would block the writes that close the searches. */
const readSearches = async (requestIds: string[]): Promise<StoredSearch[]> => {
  const snapshots = await db().getAll(...requestIds.map(id => db().collection(REQUESTS).doc(id)));
  return snapshots.flatMap(snapshot => {
    const record = parseRequestRecord(snapshot);
    return record ? [{ ...record, reference: snapshot.ref }] : [];
  });
};

const storeBatch = async (batch: readonly PendingAnswer[]): Promise<StoreOutcome[]> => {
  const answersByRequestId = groupByRequestId(batch);
  const searches = await readSearches([...answersByRequestId.keys()]);
  const documents = searches
    .filter(isOpen)
    .flatMap(search => buildAnswerDocuments(search, answersByRequestId.get(search.reference.id)));
  if (documents.length > 0) await writeForExistingRiders(documents);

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

export const parseAnswerDocument = (
  snapshot: QueryDocumentSnapshot,
): { requestId: string; answers: SearchAnswer[] } => {
  const [, requestId = ''] = snapshot.ref.path.split('/');
  return { requestId, answers: storedAnswersSchema.parse(snapshot.get('answers')) };
};
