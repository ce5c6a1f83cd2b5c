import { SECOND_MS, type CallableName } from '@kitna/core';
import { functionUrl, urlOf, type StackAddress } from './address';
import { logFileOf } from './folders';
import type { Supervisor } from './supervisor';

/** More often than in production, because every reload loses the waiting scheduler's timers. */
const SWEEP_EVERY_MS = 15 * SECOND_MS;

const SWEEP_FUNCTIONS = ['sweepRides', 'sweepComplaints'];

/** The functions that a first ride waits for. The others start on their first call. */
const WARM_PROCESS_COUNTS: Partial<Record<CallableName | 'ondc', number>> = {
  nearbyVehicles: 1,
  getQuotes: 1,
  // A process for each seller, since they call back at the same time.
  ondc: 4,
  bookRide: 1,
  // SOS sends its message without the link if this is slow.
  createShareLink: 1,
};

/** Starts a process for the function with a preflight request, which runs none of our code. */
const sendPreflight = (address: StackAddress, functionName: string): Promise<Response> =>
  fetch(functionUrl(address, functionName), { method: 'OPTIONS' });

/** The CLI reports itself ready even when the bundle threw as it loaded. */
export const checkFunctionsLoaded = async (address: StackAddress): Promise<void> => {
  const response = await sendPreflight(address, 'ensureUser');
  if (!response.ok) {
    throw new Error(`The functions did not load. See ${logFileOf(address, 'emulators')}`);
  }
};

const fetchJson = async (url: string, body: object, headers = {}): Promise<unknown> => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}.`);
  return response.json();
};

/** Calls `placeSearch` twice concurrently, so that two of its processes load the place index. */
const warmPlaceSearch = async (address: StackAddress): Promise<void> => {
  const signUpUrl = `${urlOf(address, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=local`;
  const { idToken } = (await fetchJson(signUpUrl, {})) as { idToken: string };
  const sendSearch = (): Promise<unknown> =>
    fetchJson(
      functionUrl(address, 'placeSearch'),
      { data: { text: 'airport' } },
      { authorization: `Bearer ${idToken}` },
    );
  await Promise.all([sendSearch(), sendSearch()]);
};

/**
 * Spares the first calls the emulator's cold start. It warms one function at a time, because on a
 * busy machine many concurrent starts exceed the emulator's load timeout.
 */
export const warmFunctions = async (address: StackAddress): Promise<void> => {
  await warmPlaceSearch(address);
  for (const [functionName, processCount] of Object.entries(WARM_PROCESS_COUNTS)) {
    await Promise.all(
      Array.from({ length: processCount }, () => sendPreflight(address, functionName)),
    );
  }
};

/** The emulator never fires a schedule, but runs the function on a POST to this name. */
const runSweep = async (address: StackAddress, functionName: string): Promise<void> => {
  const response = await fetch(functionUrl(address, `${functionName}-0`), { method: 'POST' });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The sweep answered ${response.status}: ${answer}`);
};

export const sweepOnTimer = (supervisor: Supervisor): void => {
  // A sweep that meets a reload fails; its cause is in the log, and the next one makes it good.
  const timer = setInterval(
    () => Promise.allSettled(SWEEP_FUNCTIONS.map(name => runSweep(supervisor.address, name))),
    SWEEP_EVERY_MS,
  );
  supervisor.onStop(() => clearInterval(timer));
};
