import { REGION } from '@kitna/core';
import { expect, it } from 'vitest';
import firebase from '../../firebase.json';
import { createFunctions } from '../../functions/src/createFunctions';
import type { pageFunction } from '../../functions/src/platform/page';
import { BOOKING_LEASE_MS } from '../../functions/src/rides/machine/bookingStage';
import { RIDE_TASK_FUNCTION } from '../../functions/src/rides/scheduler';
import { backendWith } from './support/callDirectly';

// What a deploy reads, and the emulators ignore.
const functions = createFunctions(backendWith({})) as Record<
  string,
  ReturnType<typeof pageFunction>
>;

it('creates the database beside the functions, not in the default place in America', () => {
  expect(firebase.firestore.location).toBe(REGION);
});

it('gives every function the region and a cap on instances', () => {
  for (const [name, { __endpoint: endpoint }] of Object.entries(functions)) {
    expect(endpoint.region, name).toEqual([REGION]);
    expect(endpoint.maxInstances, name).toBeLessThanOrEqual(20);
  }
});

it('keeps the ride task private, with time to book and room for all that its queue sends', () => {
  const { taskQueueTrigger, timeoutSeconds, maxInstances } =
    functions[RIDE_TASK_FUNCTION]?.__endpoint ?? {};
  expect(taskQueueTrigger).not.toHaveProperty('invoker');
  expect(timeoutSeconds).toBeGreaterThan(BOOKING_LEASE_MS / 1000);
  expect(taskQueueTrigger?.rateLimits?.maxConcurrentDispatches).toBeLessThan(
    Number(maxInstances) * 80,
  );
});
