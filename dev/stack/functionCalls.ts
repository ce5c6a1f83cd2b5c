import { SECOND_MS, type CallableName } from '@kitna/core';
import { functionUrl, type StackAddress } from './address';
import { logFileOf } from './folders';
import type { Supervisor } from './supervisor';

/** More often than in production, because every reload loses the waiting scheduler's timers. */
const SWEEP_EVERY_MS = 15 * SECOND_MS;

/** The functions on the way to the first booking. The others start on their first call. */
const WARMED: (CallableName | 'ondc')[] = [
  'ensureUser',
  'nearbyVehicles',
  'placeSearch',
  'getQuotes',
  // A process for each seller, since they call back at the same time.
  'ondc',
  'ondc',
  'ondc',
  'bookRide',
];

/** Starts each function's process with a preflight request, which runs none of our code. */
export const warmFunctions = async (address: StackAddress): Promise<void> => {
  const replies = await Promise.all(
    WARMED.map(name => fetch(functionUrl(address, name), { method: 'OPTIONS' })),
  );
  // The CLI reports itself ready even when the bundle threw as it loaded.
  if (!replies.some(reply => reply.ok)) {
    throw new Error(`The functions did not load. See ${logFileOf(address, 'emulators')}`);
  }
};

/** The emulator never fires a schedule, but runs the function on a POST to this name. */
export const runSweep = async (address: StackAddress): Promise<void> => {
  const response = await fetch(functionUrl(address, 'sweepRides-0'), { method: 'POST' });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The sweep answered ${response.status}: ${answer}`);
};

export const sweepOnTimer = (supervisor: Supervisor): void => {
  // A sweep that meets a reload fails; its cause is in the log, and the next one makes it good.
  const timer = setInterval(() => runSweep(supervisor.address).catch(() => {}), SWEEP_EVERY_MS);
  supervisor.onStop(() => clearInterval(timer));
};
