import { signInWithCredential, signOut as endFirebaseSession } from 'firebase/auth';
import { callFunction } from '../../infrastructure/callables';
import { syncClock } from '../../infrastructure/clock';
import { getFailureMessage, getFailureReason, requireOnline } from '../../infrastructure/failures';
import { getServices, type SignInProvider } from '../../infrastructure/services';
import { sessionSettled, useSession } from './session';

export const PROVIDER_NAMES: Record<SignInProvider, string> = {
  google: 'Google',
  facebook: 'Facebook',
};

/** Creates the User record if there is none, and learns the server's time. */
export const ensureUser = async (): Promise<void> => {
  const askedAt = Date.now();
  const { serverTime } = await callFunction('ensureUser', {});
  syncClock(serverTime, askedAt);
};

export const signOut = (): Promise<void> => endFirebaseSession(getServices().auth);

const signInFailureWords = (error: unknown, provider: SignInProvider): string => {
  if ((error as { code?: string }).code === 'auth/account-exists-with-different-credential') {
    const other = PROVIDER_NAMES[provider === 'google' ? 'facebook' : 'google'];
    return `This email is already used with ${other}. Tap Continue with ${other}.`;
  }
  const reason = getFailureReason(error);
  return reason === 'unreachable'
    ? `We couldn’t sign you in with ${PROVIDER_NAMES[provider]}. Try again.`
    : getFailureMessage(reason);
};

/** Gives the words to show when the rider is not signed in after all. */
export const signIn = async (provider: SignInProvider): Promise<string | undefined> => {
  useSession.setState({ signingInWith: provider });
  try {
    requireOnline();
    const credential = await getServices().providerCredential(provider);
    if (!credential) return 'Sign-in was cancelled.';
    await signInWithCredential(getServices().auth, credential);
    await ensureUser();
    return undefined;
  } catch (error) {
    // Without a User record a rider could save and book nothing.
    await signOut();
    return signInFailureWords(error, provider);
  } finally {
    await sessionSettled();
    useSession.setState({ signingInWith: undefined });
  }
};
