import { expect, it, vi } from 'vitest';
import { waitingScheduler } from '../../dev/functions/waitingScheduler';

it('answers at once, and enqueues only when the delay is over', async () => {
  vi.useFakeTimers();
  const enqueue = vi.fn(async () => {});
  const task = { riderId: 'asha', rideId: 'ride', turn: 1 };
  await waitingScheduler({ enqueue }).enqueue(task, 5000);
  vi.advanceTimersByTime(4999);
  expect(enqueue).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(enqueue).toHaveBeenCalledExactlyOnceWith(task, 0);
});
