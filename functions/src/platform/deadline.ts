export class DeadlinePassed extends Error {}

/** Aborts the work's signal after `ms`, and rejects then even if the work takes no notice. */
export const withDeadline = async <Result>(
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> => {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(new DeadlinePassed(`No answer in ${ms} ms`)), ms);
  const passed = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
  try {
    return await Promise.race([passed, work(signal)]);
  } finally {
    clearTimeout(timer);
  }
};
