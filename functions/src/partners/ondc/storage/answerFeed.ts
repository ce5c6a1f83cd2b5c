import { randomUUID } from 'node:crypto';
import { PARTNER_TIMEOUT_MS } from '@kitna/core';
import type { QuerySnapshot } from 'firebase-admin/firestore';
import { db } from '../../../platform/firestore';
import { getRequestId, type AnswerListener, type RequestKey } from './requests';
import { SEARCH_ANSWERS, parseAnswerDocument, type SearchAnswer } from './searches';

/** A listener keeps every document that it has received in memory, so each feed is short-lived. */
const JOIN_WINDOW_MS = PARTNER_TIMEOUT_MS;

/**
 * One Firestore listener for the answers to an instance's concurrent searches. A listener costs
 * more CPU than the rest of a comparison.
 */
export interface AnswerFeed {
  /** Stored with each search, and copied to its answers. */
  id: string;
  acceptsSearches: () => boolean;
  /** Returns the function that removes `listener`. Removing the last one stops the feed. */
  watchSearch: (key: RequestKey, listener: AnswerListener<SearchAnswer>) => () => void;
}

const createAnswerFeed = (): AnswerFeed => {
  const id = randomUUID();
  const query = db().collectionGroup(SEARCH_ANSWERS).where('feedId', '==', id);
  const listenersByRequestId = new Map<string, AnswerListener<SearchAnswer>>();
  let joinDeadline = Date.now() + JOIN_WINDOW_MS;
  let unsubscribe: (() => void) | undefined;
  let isListening = false;

  const stopFeed = (): void => {
    unsubscribe?.();
    unsubscribe = undefined;
    isListening = false;
    // A restarted listener would read the answers to the earlier searches again.
    joinDeadline = 0;
  };

  const handleSnapshot = (snapshot: QuerySnapshot): void => {
    if (!isListening) for (const listener of listenersByRequestId.values()) listener.onAnswers([]);
    isListening = true;
    for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
      const { requestId, answers } = parseAnswerDocument(doc);
      listenersByRequestId.get(requestId)?.onAnswers(answers);
    }
  };

  const handleError = (error: Error): void => {
    stopFeed();
    for (const listener of listenersByRequestId.values()) listener.onError(error);
  };

  const watchSearch: AnswerFeed['watchSearch'] = (key, listener) => {
    const requestId = getRequestId(key);
    listenersByRequestId.set(requestId, listener);
    unsubscribe ??= query.onSnapshot(handleSnapshot, handleError);
    if (isListening) listener.onAnswers([]);
    return () => {
      listenersByRequestId.delete(requestId);
      if (listenersByRequestId.size === 0) stopFeed();
    };
  };

  return { id, acceptsSearches: () => Date.now() < joinDeadline, watchSearch };
};

let currentFeed: AnswerFeed | undefined;

/** Returns the feed that a new search joins. */
export const getAnswerFeed = (): AnswerFeed => {
  if (!currentFeed?.acceptsSearches()) currentFeed = createAnswerFeed();
  return currentFeed;
};
