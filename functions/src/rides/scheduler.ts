/** The name of the task queue function that books and follows rides. */
export const RIDE_TASK_FUNCTION = 'followRide';

export interface RideTask {
  riderId: string;
  rideId: string;
  /** Which look this is. A task from an earlier turn does nothing, so chains cannot multiply. */
  turn: number;
}

export interface Scheduler {
  enqueue: (task: RideTask, delayMs: number) => Promise<void>;
}
