import { SECOND_MS, type CallableName } from '@kitna/core';
import { functionUrl, urlOf, type StackAddress } from './address';
import { logFileOf } from './folders';
import type { Supervisor } from './supervisor';

/** More often than in production, because every reload loses the waiting scheduler's timers. */
const SWEEP_EVERY_MS = 15 * SECOND_MS;

/** The functions on the way to the first booking. The others start on their first call. */
const WARMED: (CallableName | 'ondc')[] = [
  'ensureUser',
  'nearbyVehicles',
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

/** Calls `placeSearch` twice concurrently, so that two of its processes load the place index. */
export const warmPlaceSearch = async (address: StackAddress): Promise<void> => {
  const jsonHeaders = { 'content-type': 'application/json' };
  const signUpUrl = `${urlOf(address, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=local`;
  const signUpResponse = await fetch(signUpUrl, {
    method: 'POST',
    headers: jsonHeaders,
    body: '{}',
  });
  const { idToken } = (await signUpResponse.json()) as { idToken: string };
  const sendSearch = (): Promise<Response> =>
    fetch(functionUrl(address, 'placeSearch'), {
      method: 'POST',
      headers: { ...jsonHeaders, authorization: `Bearer ${idToken}` },
      body: JSON.stringify({ data: { text: 'airport' } }),
    });
  await Promise.all([sendSearch(), sendSearch()]);
};

/** The emulator never fires a schedule, but runs the function on a POST to this name. */
const runSweep = async (address: StackAddress): Promise<void> => {
  const response = await fetch(functionUrl(address, 'sweepRides-0'), { method: 'POST' });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The sweep answered ${response.status}: ${answer}`);
};

export const sweepOnTimer = (supervisor: Supervisor): void => {
  // A sweep that meets a reload fails; its cause is in the log, and the next one makes it good.
  const timer = setInterval(() => runSweep(supervisor.address).catch(() => {}), SWEEP_EVERY_MS);
  supervisor.onStop(() => clearInterval(timer));
};
