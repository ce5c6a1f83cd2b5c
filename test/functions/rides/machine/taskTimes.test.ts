import { DAY_MS, HOUR_MS, RIDE_TYPES, toIso } from '@kitna/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { RideState } from '../../../../functions/src/rides/machine/state';
import { getNextTaskTime } from '../../../../functions/src/rides/machine/taskTimes';
import { COMMUTE } from '../../support/samples';
import { NOW, createConfirmedState, pushUpdates } from './states';

const listTaskTimes = (state: RideState, until: number) => {
  const taskTimes: number[] = [];
  for (
    let time = getNextTaskTime(state, NOW);
    time && time <= until;
    time = getNextTaskTime(state, time)
  )
    taskTimes.push(time);
  return taskTimes;
};

it.each(RIDE_TYPES)('counts the driver search of a scheduled %s from its start', rideType => {
  const { ride } = createConfirmedState({
    ...COMMUTE,
    rideType,
    scheduledAt: toIso(NOW + 5 * HOUR_MS),
  });

  expect(ride.driverDeadline).toBe(toIso(NOW + 5 * HOUR_MS + 180_000));
});

it('polls a scheduled ride rarely, and once just as it becomes active', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 720 }), hours => {
      const state = createConfirmedState({ ...COMMUTE, scheduledAt: toIso(NOW + hours * HOUR_MS) });
      const activationTime = NOW + (hours - 0.5) * HOUR_MS;

      const taskTimes = listTaskTimes(state, activationTime + 5000);

      expect(taskTimes.slice(-2)).toEqual([activationTime, activationTime + 5000]);
      expect(taskTimes.length).toBeLessThanOrEqual(2 * hours + 8);
    }),
  );
});

it('polls for a day for a missing final fare', () => {
  const taskTimes = listTaskTimes(pushUpdates([{ status: 'completed' }]), Infinity);

  expect([taskTimes.length, taskTimes.at(-1)]).toEqual([10, NOW + DAY_MS]);
});
