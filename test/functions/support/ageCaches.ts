import { setTimeout } from 'node:timers/promises';
import { vi } from 'vitest';

/** Moves the clock that lru-cache reads, which Vitest's timers do not reach. */
export const ageCaches = async (ms: number): Promise<void> => {
  const later = performance.now() + ms;
  vi.spyOn(performance, 'now').mockReturnValue(later);
  // A cache remembers the time for a millisecond.
  await setTimeout(5);
};
