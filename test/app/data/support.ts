import { backend } from '../support';

export const SLOW_RESPONSE_MS = 14_000;

export const sleep = (ms: number): Promise<void> => new Promise(resolve => setTimeout(resolve, ms));

export const neverResolve = (): Promise<never> => new Promise(() => {});

export const delayReads = (): void =>
  void backend.transport.read.mockImplementation(() => sleep(SLOW_RESPONSE_MS));

/** Each commit is applied, and its response is replaced by `respond`. */
export const loseCommitResponses = (respond: () => Promise<never>): void =>
  void backend.transport.commit.mockImplementation(async applyWrites => {
    applyWrites();
    await respond();
  });

export const resetConnection = (): Promise<never> =>
  Promise.reject(Object.assign(new Error('Connection failed.'), { code: 'unavailable' }));
