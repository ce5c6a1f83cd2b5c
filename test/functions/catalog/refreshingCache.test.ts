import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRefreshingCache } from '../../../functions/src/catalog/refreshingCache';

const readValue = vi.fn<() => Promise<string>>();
let getValue: () => Promise<string>;

const resolveAfter = (delayMs: number, value: string) => () =>
  new Promise<string>(resolve => setTimeout(resolve, delayMs, value));

/** Resolves to the value and the fake time that the call took. */
const timeCall = async () => {
  const startTime = performance.now();
  const result = getValue().then(value => ({ value, ms: performance.now() - startTime }));
  await vi.advanceTimersByTimeAsync(2000);
  return result;
};

const fillCache = async (ageMs: number) => {
  readValue.mockResolvedValueOnce('old');
  await getValue();
  await vi.advanceTimersByTimeAsync(ageMs);
};

beforeEach(() => {
  vi.useFakeTimers();
  readValue.mockReset();
  getValue = createRefreshingCache(readValue, {
    refreshIntervalMs: 45_000,
    maxAgeMs: 55_000,
    refreshTimeoutMs: 1000,
    onError: () => {},
  });
});
afterEach(() => void vi.useRealTimers());

it('waits for the first read, however slow it is', async () => {
  readValue.mockImplementation(resolveAfter(1500, 'first'));
  expect(await timeCall()).toEqual({ value: 'first', ms: 1500 });
});

it('reads again after the first read failed', async () => {
  readValue.mockRejectedValueOnce(new Error('Unavailable')).mockResolvedValue('first');
  await expect(getValue()).rejects.toThrow('Unavailable');
  expect(await getValue()).toBe('first');
});

it('refreshes without delaying a call before the maximum age', async () => {
  await fillCache(45_000);
  readValue.mockImplementation(resolveAfter(300, 'new'));
  expect(await timeCall()).toEqual({ value: 'old', ms: 0 });
  expect(await timeCall()).toEqual({ value: 'new', ms: 0 });
});

it('waits for the refresh after the maximum age', async () => {
  await fillCache(55_000);
  readValue.mockImplementation(resolveAfter(300, 'new'));
  expect(await timeCall()).toEqual({ value: 'new', ms: 300 });
});

it('serves the last value when a refresh hangs, and waits for it only once', async () => {
  await fillCache(600_000);
  readValue.mockImplementation(() => new Promise(() => {}));
  expect(await timeCall()).toEqual({ value: 'old', ms: 1000 });
  expect(await timeCall()).toEqual({ value: 'old', ms: 0 });
});

it('ignores a hung read that completes after a later one', async () => {
  await fillCache(55_000);
  readValue.mockImplementationOnce(resolveAfter(50_000, 'outdated')).mockResolvedValue('new');
  await timeCall();
  await vi.advanceTimersByTimeAsync(45_000);
  await getValue();
  await vi.advanceTimersByTimeAsync(5000);
  expect(await getValue()).toBe('new');
});
