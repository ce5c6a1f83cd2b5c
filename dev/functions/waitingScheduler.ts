import type { Scheduler } from '../../functions/src/rides/scheduler';

/**
 * The Tasks emulator ignores delays, so a task that enqueues itself would spin. This waits first,
 * outside the task, since a task that sleeps holds up the emulator's shutdown. A wait that is lost
 * with its process is made good by the sweep.
 */
export const waitingScheduler = (queue: Scheduler): Scheduler => ({
  enqueue: async (task, delayMs) => {
    if (delayMs <= 0) await queue.enqueue(task, 0);
    else setTimeout(() => queue.enqueue(task, 0).catch(console.error), delayMs);
  },
});
