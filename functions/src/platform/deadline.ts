export class DeadlinePassed extends Error {}

/** Rejects with `signal.reason` when `signal` aborts, even if `work` ignores it. */
export const runUntilAborted = <Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const handleAbort = (): void => reject(signal.reason);
    signal.addEventListener('abort', handleAbort);
    void work()
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', handleAbort));
  });

export const abortAfter = (controller: AbortController, timeoutMs: number): NodeJS.Timeout =>
  setTimeout(() => controller.abort(new DeadlinePassed(`No answer in ${timeoutMs} ms`)), timeoutMs);

/** Aborts the signal of `work` after `timeoutMs`, and rejects then with `DeadlinePassed`. */
export const withDeadline = async <Result>(
  timeoutMs: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> => {
  const controller = new AbortController();
  const timer = abortAfter(controller, timeoutMs);
  try {
    return await runUntilAborted(controller.signal, () => work(controller.signal));
  } finally {
    clearTimeout(timer);
  }
};
