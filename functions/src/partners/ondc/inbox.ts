import { EventEmitter, once } from 'node:events';
import * as logger from 'firebase-functions/logger';
import type { Envelope } from './messages';
import type { OndcConfig } from './settings';
import { recordRequest, watchAnswers, type SellerAnswer } from './store';
import { send } from './transport';

/** Waits until at least one answer matches, and gives all that do. */
export type Inbox = (
  matches: (answer: SellerAnswer) => boolean,
  signal: AbortSignal,
) => Promise<[SellerAnswer, ...SellerAnswer[]]>;

interface Posting {
  riderId: string;
  url: string;
  envelope: Envelope;
  /** Must abort once no more answers are wanted, which is what ends the listener. */
  until: AbortSignal;
}

/** Posts a request and listens for its answers, whichever instance they are delivered to. */
export const postAndListen = async (
  config: OndcConfig,
  { riderId, url, envelope, until }: Posting,
): Promise<Inbox> => {
  const state: { answers?: SellerAnswer[]; error?: unknown } = {};
  const changes = new EventEmitter().setMaxListeners(Infinity);
  const change = (news: typeof state): void => {
    Object.assign(state, news);
    changes.emit('change');
  };
  const nextChange = async (signal: AbortSignal): Promise<void> => {
    if (state.error) throw state.error;
    await once(changes, 'change', { signal });
  };
  const fail = (error: unknown): void => {
    const { action, bpp_id: sellerId } = envelope.context;
    if (!until.aborted)
      logger.warn('An ONDC request failed', { action, sellerId, cause: String(error) });
    change({ error });
  };

  until.throwIfAborted();
  const stopListening = watchAnswers(envelope.context, answers => change({ answers }), fail);
  until.addEventListener('abort', stopListening);
  await recordRequest(riderId, envelope.context);
  // A listener that is still opening can miss a quick answer.
  while (!state.answers) await nextChange(until);
  // Not awaited: an answer can arrive before the ACK does.
  send(config, url, envelope, until).catch(fail);

  return async (matches, signal) => {
    for (;;) {
      const [first, ...others] = state.answers?.filter(matches) ?? [];
      if (first) return [first, ...others];
      await nextChange(signal);
    }
  };
};
