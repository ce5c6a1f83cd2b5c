import type { Task } from './machine/events';

/** The name of the task queue function that books and follows rides. */
export const RIDE_TASK_FUNCTION = 'followRide';

export interface RideKey {
  riderId: string;
  rideId: string;
}

export type RideTask = RideKey & Task;

export interface Scheduler {
  enqueue: (task: RideTask, delayMs: number) => Promise<void>;
}
