import { REGION } from '@kitna/core';
import { getFunctions } from 'firebase-admin/functions';
import { RIDE_TASK_FUNCTION, type RideTask, type Scheduler } from './scheduler';

export const taskQueueScheduler: Scheduler = {
  enqueue: (task, delayMs) =>
    getFunctions()
      .taskQueue<RideTask>(`locations/${REGION}/functions/${RIDE_TASK_FUNCTION}`)
      .enqueue(task, { scheduleTime: new Date(Date.now() + delayMs) }),
};
