import type { Backend } from '../../../functions/src/backend';

interface Runnable {
  run: (request: object, response: object) => Promise<unknown>;
}

interface DirectCall {
  /** Null for a guest. */
  riderId?: string | null;
  sendChunk?: (chunk: never) => unknown;
}

/** Runs a callable's handler in this process, with no HTTP in between. */
export const callDirectly = <Reply>(
  callable: unknown,
  data: unknown,
  { riderId = 'asha', sendChunk }: DirectCall = {},
): Promise<Reply> =>
  (callable as Runnable).run(
    { data, auth: riderId ? { uid: riderId } : undefined },
    { sendChunk: async (chunk: never) => sendChunk?.(chunk) },
  ) as Promise<Reply>;

/** For `rejects.toMatchObject`. */
export const refusedFor = (reason: string): object => ({ details: { reason } });

/** Each adapter needs only the methods that the test reaches. */
export const backendWith = (adapters: Record<string, object>): Backend => ({
  adapters: adapters as Backend['adapters'],
  scheduler: { enqueue: async () => {} },
});
