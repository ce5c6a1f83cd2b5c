import {
  SECOND_MS,
  withoutUndefined,
  type CallableName,
  type Replies,
  type RequestOf,
} from '@kitna/core';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { requireOnline } from './failures';
import { services } from './services';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

/** The SDK waits for this outside its `timeout`, and on a failure sends the call with no token. */
const waitForIdToken = async (): Promise<void> => {
  const { auth } = services();
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
};

/** What it throws is read with `reasonOf` or `errorWords`. */
export const call = async <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name> & object,
  timeout = CALL_TIMEOUT_MS,
): Promise<Replies[Name]> => {
  requireOnline();
  await pTimeout(waitForIdToken(), { milliseconds: timeout });
  const send = httpsCallable<object, Replies[Name]>(services().functions, name, { timeout });
  return (await send(withoutUndefined(request))).data;
};
