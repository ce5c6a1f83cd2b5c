import { MINUTE_MS } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';
import { signOut, useSession } from '../auth';

/**
 * Gives the words to part with, and throws while the account is still there. The User record goes
 * first and takes the session with it, so the reply may find nobody signed in, or somebody else.
 */
export const deleteAccount = async (): Promise<string> => {
  const { riderId } = useSession.getState();
  const stillSignedIn = (): boolean => useSession.getState().riderId === riderId;
  try {
    await callFunction('deleteAccount', {}, MINUTE_MS);
  } catch (error) {
    if (stillSignedIn()) throw error;
    return 'Your account is closed, but we couldn’t confirm that everything is gone. Sign in once more to finish. If Kitna opens, delete the account again.';
  }
  if (stillSignedIn()) await signOut();
  return 'Your account has been deleted.';
};
