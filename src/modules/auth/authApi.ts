import { onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import { callFunction } from '../../infrastructure/callables';
import { syncClock } from '../../infrastructure/clock';
import { getServices, type SignInProvider } from '../../infrastructure/services';
import type { Unsubscribe } from '../../infrastructure/subscriptions';

export const subscribeToAuthUser = (onChange: (uid: string | null) => void): Unsubscribe =>
  onAuthStateChanged(getServices().auth, user => onChange(user?.uid ?? null));

/** Returns false if the rider cancels the provider's sign-in. */
export const startAuthSession = async (provider: SignInProvider): Promise<boolean> => {
  const credential = await getServices().providerCredential(provider);
  if (!credential) return false;
  await signInWithCredential(getServices().auth, credential);
  return true;
};

export const endAuthSession = (): Promise<void> => signOut(getServices().auth);

/** Creates the User record if there is none, and synchronises the clock. */
export const ensureUser = async (): Promise<void> => {
  const requestedAt = Date.now();
  const { serverTime } = await callFunction('ensureUser', {});
  syncClock(serverTime, requestedAt);
};
