import {
  PARTNER_TIMEOUT_MS,
  SECOND_MS,
  withoutUndefined,
  type QuotesChunk,
  type RatedRide,
  type RequestOf,
} from '@kitna/core';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { waitForIdToken } from '../../infrastructure/callables';
import { syncClock } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { requireOnline } from '../../infrastructure/failures';
import { isInForeground, onReturnToForeground } from '../../infrastructure/foreground';
import { readQueryOnce } from '../../infrastructure/liveQuery';
import { getServices } from '../../infrastructure/services';
import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import { getRiderCollection } from '../auth';

/** The server sends a chunk within each partner timeout, so a longer gap is a dead connection. */
const IDLE_TIMEOUT_MS = PARTNER_TIMEOUT_MS + 4 * SECOND_MS;
const MAX_RATED_RIDES = 100;

type QuotesRequest = RequestOf<'getQuotes'>;
type ChunkListener = (chunk: QuotesChunk) => void;

const readChunks = async (
  request: QuotesRequest,
  signal: AbortSignal,
  onChunk: ChunkListener,
): Promise<void> => {
  const { functions } = getServices();
  const getQuotes = httpsCallable<QuotesRequest, unknown, QuotesChunk>(functions, 'getQuotes');
  await waitForIdToken();
  const requestTime = Date.now();
  const { stream, data } = await getQuotes.stream(withoutUndefined(request), { signal });
  // `data` repeats the stream's error, and never settles when the reply is not a stream at all.
  data.catch(() => undefined);

  let pendingCount = Infinity;
  for await (const chunk of stream) {
    if (signal.aborted) break;
    if ('asking' in chunk) syncClock(chunk.serverTime, requestTime);
    pendingCount = 'asking' in chunk ? chunk.asking.length : pendingCount - 1;
    onChunk(chunk);
  }
  if (pendingCount > 0) throw new Error('The stream ended before every partner had answered.');
};

/** Resolves once every partner has answered, and rejects when `controller` is aborted. */
export const streamQuotes = async (
  request: QuotesRequest,
  controller: AbortController,
  onChunk: ChunkListener,
): Promise<void> => {
  requireOnline();
  const { signal } = controller;
  const abortStream = (): void => controller.abort();
  // `waitForIdToken` ignores the signal.
  const aborted = new Promise<never>((_, reject) => signal.addEventListener('abort', reject));
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  // iOS runs a suspended app's overdue timers before it delivers the buffered chunks.
  const restartIdleTimer = (): void => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => isInForeground() && abortStream(), IDLE_TIMEOUT_MS);
  };
  const unsubscribe = combineUnsubscribes([
    useOnline.subscribe(isOnline => isOnline || abortStream()),
    onReturnToForeground(restartIdleTimer),
  ]);
  restartIdleTimer();
  try {
    const completed = readChunks(request, signal, chunk => {
      restartIdleTimer();
      onChunk(chunk);
    });
    await Promise.race([completed, aborted]);
  } finally {
    clearTimeout(idleTimer);
    unsubscribe();
  }
};

export const fetchRatedRides = (onRides: (rides: RatedRide[]) => void): Unsubscribe =>
  readQueryOnce(
    query(
      getRiderCollection('rides'),
      where('rating', 'in', [1, 2, 3, 4, 5]),
      orderBy('createdAt', 'desc'),
      limit(MAX_RATED_RIDES),
    ),
    onRides,
  );
