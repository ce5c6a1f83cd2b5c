import { isClockSynced } from '../../infrastructure/clock';
import { NotAppliedError } from '../../infrastructure/failures';
import { bindToStoreOwner } from '../../infrastructure/stores';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import type { Write } from '../../infrastructure/writes';
import { ensureUser, signOut, useSessionStore } from '../auth';
import { deleteUser, subscribeToUser, updateUser, type ProfileFields } from './profileApi';
import { useProfileStore } from './useProfileStore';

const UNCONFIRMED_DELETION_MESSAGE =
  'Your account is closed, but we couldn’t confirm that everything is gone. Sign in once more to finish. If Kitna opens, delete the account again.';

const { receiveUser, setUser } = useProfileStore.getState();

export const watchUser = (): Unsubscribe =>
  subscribeToUser({
    getCachedData: () => useProfileStore.getState().user,
    onResult: result => {
      receiveUser(result);
      if (result.status !== 'live') return;
      // The account was deleted, perhaps from another phone, or its first sign-in was interrupted.
      if (!result.data) return void signOut();
      // A restored session has not synchronised the clock. The next snapshot retries a failure.
      if (!isClockSynced()) ensureUser().catch(() => undefined);
    },
  });

export const createProfileWrite = (changedFields: Partial<ProfileFields>): Write => ({
  key: 'profile',
  subject: 'name' in changedFields ? 'Your profile' : 'Your mobile number',
  verb: 'saved',
  send: () => updateUser(changedFields).then(bindToStoreOwner(setUser)),
});

/**
 * The server deletes the User record first, which signs the rider out. The response can therefore
 * arrive when nobody, or another rider, is signed in.
 */
const deleteAccount = async (): Promise<string> => {
  const { riderId } = useSessionStore.getState();
  const isStillSignedIn = (): boolean => useSessionStore.getState().riderId === riderId;
  try {
    await deleteUser();
  } catch (error) {
    if (isStillSignedIn() || error instanceof NotAppliedError) throw error;
    return UNCONFIRMED_DELETION_MESSAGE;
  }
  if (isStillSignedIn()) await signOut();
  return 'Your account has been deleted.';
};

/** `onDeleted` receives a message for the rider, who has been signed out by then. */
export const createDeleteAccountWrite = (onDeleted: (message: string) => void): Write => ({
  key: 'account',
  subject: 'Your account',
  verb: 'deleted',
  send: () => deleteAccount().then(onDeleted),
});
