import {
  SECOND_MS,
  withoutUndefined,
  type CallableName,
  type Replies,
  type RequestOf,
} from '@kitna/core';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { NotAppliedError, requireOnline } from './failures';
import { getServices } from './services';
import { getStoreOwnerId } from './stores';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

/** The SDK waits for this outside its `timeout`, and on a failure sends the call with no token. */
export const waitForIdToken = async (): Promise<void> => {
  const { auth } = getServices();
  const riderId = getStoreOwnerId();
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
  // The SDK would send the call with the token of whoever is signed in now.
  if (riderId && riderId !== getStoreOwnerId())
    throw new Error('The rider signed out while the call was waiting for an ID token.');
};

/** What it throws is read with `getFailureReason` or `getErrorMessage`. */
export const callFunction = async <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name> & object,
  timeout = CALL_TIMEOUT_MS,
): Promise<Replies[Name]> => {
  requireOnline();
  const deadline = Date.now() + timeout;
  await pTimeout(waitForIdToken(), { milliseconds: timeout }).catch((cause: unknown) => {
    throw new NotAppliedError(`${name} was not sent, because there is no ID token.`, { cause });
  });
  // The SDK replaces a `timeout` of 0 with its default of 70 s.
  const options = { timeout: Math.max(1, deadline - Date.now()) };
  const send = httpsCallable<object, Replies[Name]>(getServices().functions, name, options);
  return (await send(withoutUndefined(request))).data;
};
