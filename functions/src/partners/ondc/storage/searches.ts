import { hash } from 'node:crypto';
import DataLoader from 'dataloader';
import * as z from 'zod';
import { db } from '../../../platform/firestore';
import {
  getRequestReference,
  isOpen,
  parseRequestRecord,
  type AnswerListener,
  type RequestKey,
} from './requests';
import { storedAnswerSchema } from './storedAnswer';

/** A subcollection of a search's request, with one document for each `on_search`. */
export const SEARCH_ANSWERS = 'ondcAnswers';

const BATCH_WINDOW_MS = 20;
const MAX_BATCH_SIZE = 200;

const searchAnswerSchema = z.object({ sellerId: z.string(), answer: storedAnswerSchema });
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;

type StoreOutcome = 'stored' | 'search_closed' | 'search_unknown';

interface PendingAnswer extends SearchAnswer {
  key: RequestKey;
}

/** The transaction keeps an answer from being written after its search is closed or deleted. */
const storeBatch = (batch: readonly PendingAnswer[]): Promise<StoreOutcome[]> =>
  db().runTransaction(async transaction => {
    const entries = batch.map(entry => ({ ...entry, reference: getRequestReference(entry.key) }));
    const snapshots = await transaction.getAll(...entries.map(({ reference }) => reference));
    return entries.map(({ reference, sellerId, answer }, index) => {
      const search = parseRequestRecord(snapshots[index]);
      if (!search) return 'search_unknown';
      if (!isOpen(search)) return 'search_closed';

      const json = JSON.stringify(answer);
      // A repeated callback gets the same id, so the listener does not receive it again.
      const answerId = hash('sha256', sellerId + json);
      const data = { userId: search.userId, expireAt: search.expireAt, sellerId, answer: json };
      transaction.set(reference.collection(SEARCH_ANSWERS).doc(answerId), data);
      return 'stored';
    });
  });

/** A Firestore call costs more CPU than the rest of a callback, so concurrent answers share one. */
const answerBatcher = new DataLoader(storeBatch, {
  cache: false,
  maxBatchSize: MAX_BATCH_SIZE,
  batchScheduleFn: dispatch => setTimeout(dispatch, BATCH_WINDOW_MS),
});

export const storeSearchAnswer = (key: RequestKey, answer: SearchAnswer): Promise<StoreOutcome> =>
  answerBatcher.load({ key, ...answer });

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
        additions.flatMap(({ doc }) => searchAnswerSchema.safeParse(doc.data()).data ?? []),
      );
    }, listener.onError);
