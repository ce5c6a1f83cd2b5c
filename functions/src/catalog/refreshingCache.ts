import pTimeout from 'p-timeout';

interface CacheOptions {
  /** A call this long after the last read started starts another, without waiting for it. */
  refreshIntervalMs: number;
  /**
   * Past this age, a call waits for the read. An idle instance gets no CPU, so its first call would
   * otherwise get a value of any age.
   */
  maxAgeMs: number;
  /** How long after a read's start the waiting calls get the previous value instead. */
  refreshTimeoutMs: number;
  onError: (error: unknown) => void;
}

interface Read<Value> {
  startTime: number;
  value: Promise<Value>;
  /** Resolves when `value` settles, or after `refreshTimeoutMs`. */
  settledOrTimedOut: Promise<unknown>;
}

/**
 * Caches `readValue`, and serves the last value while a refresh is pending or failing. Concurrent
 * calls share one read, and a call rejects only if no read has succeeded yet.
 */
export const createRefreshingCache = <Value>(
  readValue: () => Promise<Value>,
  { refreshIntervalMs, maxAgeMs, refreshTimeoutMs, onError }: CacheOptions,
): (() => Promise<Value>) => {
  let entry: { value: Value; startTime: number } | undefined;
  let latestRead: Read<Value> | undefined;

  const startRead = (startTime: number): Read<Value> => {
    const storeValue = (value: Value): void => {
      // After an outage, reads can complete out of order.
      if (!entry || entry.startTime < startTime) entry = { value, startTime };
    };
    const handleError = (error: unknown): void => {
      if (latestRead?.startTime === startTime) latestRead = undefined;
      onError(error);
    };
    const value = readValue();
    const settledOrTimedOut = pTimeout(value.then(storeValue, handleError), {
      milliseconds: refreshTimeoutMs,
      message: false,
    });
    return { startTime, value, settledOrTimedOut };
  };

  return async () => {
    const now = performance.now();
    if (!latestRead || now - latestRead.startTime >= refreshIntervalMs) latestRead = startRead(now);
    if (!entry) return latestRead.value;
    if (now - entry.startTime >= maxAgeMs) await latestRead.settledOrTimedOut;
    return entry.value;
  };
};
