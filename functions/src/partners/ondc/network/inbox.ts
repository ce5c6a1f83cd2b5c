import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import type { Envelope } from '../mapping/envelope';
import type { OndcConfig } from '../settings';
import type { AnswerListener } from '../storage/requests';
import { postEnvelope } from './transport';

/** The callbacks to one request, whichever instance they were delivered to. */
export interface Inbox<Item> {
  answers: readonly Item[];
  /** Rejects if `signal` aborts, or the request or its listener fails, before `isDone` is true. */
  waitUntil: (isDone: () => boolean, signal: AbortSignal) => Promise<void>;
}

interface Posting<Item> {
  url: string;
  envelope: Envelope;
  watch: (key: Envelope['context'], listener: AnswerListener<Item>) => () => void;
  /** Must abort when no more answers are needed, which stops the listener. */
  signal: AbortSignal;
}

/** Opens a listener for a request that has been recorded, and then posts the request. */
export const postAndListen = async <Item>(
  config: OndcConfig,
  { url, envelope, watch, signal }: Posting<Item>,
): Promise<Inbox<Item>> => {
  const answers: Item[] = [];
  const waiters = new Set<() => void>();
  let isListening = false;
  let failure: unknown;

  const onAnswers = (newAnswers: Item[]): void => {
    isListening = true;
    answers.push(...newAnswers);
    for (const check of waiters) check();
  };
  const onError = (error: unknown): void => {
    if (signal.aborted) return;
    const { action, bpp_id: sellerId } = envelope.context;
    logger.warn('An ONDC request failed', { action, sellerId, cause: String(error) });
    failure = error;
    for (const check of waiters) check();
  };
  const waitUntil: Inbox<Item>['waitUntil'] = (isDone, waitSignal) => {
    const outcome = new Promise<void>((resolve, reject) => {
      const check = (): void => {
        if (isDone()) resolve();
        else if (failure) reject(failure);
      };
      waiters.add(check);
      check();
    });
    return pTimeout(outcome, { milliseconds: Infinity, signal: waitSignal });
  };

  signal.throwIfAborted();
  signal.addEventListener('abort', watch(envelope.context, { onAnswers, onError }));
  // A listener that is still opening can miss a quick answer.
  await waitUntil(() => isListening, signal);
  // Not awaited, because an answer can arrive before the ACK does.
  postEnvelope(config, url, envelope, signal).catch(onError);
  return { answers, waitUntil };
};
