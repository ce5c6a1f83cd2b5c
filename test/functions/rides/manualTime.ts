import { setTimeout } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import type { RideTask } from '../../../functions/src/rides/scheduler';

const WAIT_TIMEOUT_MS = 30_000;
const WAIT_INTERVAL_MS = 5;

/** Like `vi.waitFor`, which would advance the manual clock by the real time that it waits. */
export const waitForAssertion = async (assertion: () => unknown) => {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await setTimeout(WAIT_INTERVAL_MS);
  }
};

/** A clock that moves only when told to, and a task queue that runs by it. */
export const createManualTime = (startTime: number, run: (task: RideTask) => Promise<unknown>) => {
  vi.useFakeTimers({ toFake: ['Date'], now: startTime });
  const backgroundRuns: Promise<void>[] = [];
  onTestFinished(async () => {
    // A run that outlived its test would set the clock of a later test, or of the next file.
    await Promise.all(backgroundRuns);
    vi.useRealTimers();
  });
  const advanceTo = (at: number) => vi.setSystemTime(Math.max(at, Date.now()));

  const queued: { task: RideTask; at: number }[] = [];
  const enqueue = vi.fn(async (task: RideTask, delayMs: number) => {
    queued.push({ task, at: Date.now() + delayMs });
    queued.sort((a, b) => a.at - b.at);
  });
  /** Runs every task that falls due on the way, each at its own time. */
  const pass = async (ms = 0) => {
    const until = Date.now() + ms;
    while (queued[0] && queued[0].at <= Math.max(Date.now(), until)) {
      advanceTo(queued[0].at);
      const due = queued.splice(0, queued.filter(({ at }) => at <= Date.now()).length);
      await Promise.all(due.map(({ task }) => run(task)));
    }
    advanceTo(until);
  };
  /** Skips the looks in between. */
  const jump = (ms: number) => {
    advanceTo(Date.now() + ms);
    return pass();
  };
  /** Starts the due tasks without waiting for them. They must settle once the test has finished. */
  const startDueTasks = () => void backgroundRuns.push(pass());
  return { queued, enqueue, pass, jump, startDueTasks };
};
