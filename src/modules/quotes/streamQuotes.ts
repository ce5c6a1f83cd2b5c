import {
  PARTNER_TIMEOUT_MS,
  SECOND_MS,
  withoutUndefined,
  type QuotesChunk,
  type Trip,
} from '@kitna/core';
import { httpsCallable } from 'firebase/functions';
import { waitForIdToken } from '../../infrastructure/callables';
import { syncClock } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { requireOnline } from '../../infrastructure/failures';
import { isInForeground, onReturnToForeground } from '../../infrastructure/foreground';
import { getServices } from '../../infrastructure/services';

/** The server is never quiet for longer than a partner may take, so past that the line is dead. */
const QUIET_LIMIT_MS = PARTNER_TIMEOUT_MS + 4 * SECOND_MS;

type OnChunk = (chunk: QuotesChunk) => void;

const readAnswers = async (trip: Trip, signal: AbortSignal, onChunk: OnChunk): Promise<void> => {
  const getQuotes = httpsCallable<Trip, unknown, QuotesChunk>(getServices().functions, 'getQuotes');
  await waitForIdToken();
  const askedAt = Date.now();
  const { stream, data } = await getQuotes.stream(withoutUndefined(trip), { signal });
  // `data` repeats the stream's error, and never settles when the reply is not a stream at all.
  data.catch(() => undefined);

  let awaited = Infinity;
  for await (const chunk of stream) {
    if (signal.aborted) break;
    if ('asking' in chunk) syncClock(chunk.serverTime, askedAt);
    awaited = 'asking' in chunk ? chunk.asking.length : awaited - 1;
    onChunk(chunk);
  }
  if (awaited > 0) throw new Error('The stream ended before every partner had answered.');
};

/** Resolves once every partner has answered. Aborting `line` stops it. */
export const streamQuotes = async (
  trip: Trip,
  line: AbortController,
  onChunk: OnChunk,
): Promise<void> => {
  requireOnline();
  const hangUp = (): void => line.abort();
  // `waitForIdToken` ignores the signal.
  const hungUp = new Promise<never>((_, reject) => line.signal.addEventListener('abort', reject));
  let quiet: ReturnType<typeof setTimeout> | undefined;
  // iOS runs a suspended app's overdue timers before it hands over the answers that are waiting.
  const waitAfresh = (): void => {
    clearTimeout(quiet);
    quiet = setTimeout(() => isInForeground() && hangUp(), QUIET_LIMIT_MS);
  };
  const stops = [
    useOnline.subscribe(online => online || hangUp()),
    onReturnToForeground(waitAfresh),
  ];
  waitAfresh();
  try {
    const answers = readAnswers(trip, line.signal, chunk => {
      waitAfresh();
      onChunk(chunk);
    });
    await Promise.race([answers, hungUp]);
  } finally {
    clearTimeout(quiet);
    stops.forEach(stop => stop());
  }
};
