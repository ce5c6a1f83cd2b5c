import { Firestore } from 'firebase-admin/firestore';
import type { Duplex } from 'node:stream';
import { onTestFinished, vi } from 'vitest';

interface Write {
  update?: { name: string; fields: Record<string, { stringValue?: string }> };
}

interface Operations {
  readCount: number;
  writes: Write[];
}

/** The two methods through which the client sends every RPC. */
interface RpcClient {
  request: (method: string, request: { writes?: Write[] }, ...rest: unknown[]) => Promise<unknown>;
  requestStream: (method: string, ...rest: unknown[]) => Promise<Duplex>;
}

/**
 * Counts this process's document reads and writes until the test ends. It errs upwards: a rejected
 * write counts, and each query and listener counts one read more than the documents it returns.
 */
export const countFirestoreOperations = (): Operations => {
  const operations: Operations = { readCount: 0, writes: [] };
  const client = Firestore.prototype as unknown as RpcClient;
  const { request, requestStream } = client;

  const requestSpy = vi.spyOn(client, 'request').mockImplementation(function (...args) {
    operations.writes.push(...(args[1].writes ?? []));
    return request.apply(this, args);
  });
  const streamSpy = vi.spyOn(client, 'requestStream').mockImplementation(async function (...args) {
    if (args[0] !== 'batchGetDocuments') operations.readCount += 1;
    // The stream is paused, so this listener does not start it before the client's own.
    return (await requestStream.apply(this, args)).on('data', response => {
      const { found, missing, document, documentChange } = response;
      if (found || missing || document || documentChange) operations.readCount += 1;
    });
  });

  onTestFinished(() => [requestSpy, streamSpy].forEach(spy => spy.mockRestore()));
  return operations;
};
