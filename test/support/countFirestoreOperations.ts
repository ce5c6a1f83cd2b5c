import { Firestore } from 'firebase-admin/firestore';
import type { Duplex } from 'node:stream';
import { onTestFinished, vi } from 'vitest';

/** The two methods through which the client sends every RPC. */
interface RpcClient {
  request: (method: string, request: { writes?: unknown[] }, ...rest: unknown[]) => Promise<unknown>;
  requestStream: (method: string, ...rest: unknown[]) => Promise<Duplex>;
}

/**
 * Counts this process's document reads and writes until the test ends. It errs upwards: a rejected
 * write counts, and each query and listener counts one read more than the documents it returns.
 */
export const countFirestoreOperations = (): { reads: number; writes: number } => {
  const counts = { reads: 0, writes: 0 };
  const client = Firestore.prototype as unknown as RpcClient;
  const { request, requestStream } = client;

  const requestSpy = vi.spyOn(client, 'request').mockImplementation(function (...args) {
    counts.writes += args[1].writes?.length ?? 0;
    return request.apply(this, args);
  });
  const streamSpy = vi.spyOn(client, 'requestStream').mockImplementation(async function (...args) {
    if (args[0] !== 'batchGetDocuments') counts.reads += 1;
    // The stream is paused, so this listener does not start it before the client's own.
    return (await requestStream.apply(this, args)).on('data', response => {
      const { found, missing, document, documentChange } = response;
      if (found || missing || document || documentChange) counts.reads += 1;
    });
  });

  onTestFinished(() => [requestSpy, streamSpy].forEach(spy => spy.mockRestore()));
  return counts;
};
