import { getFailureMessage, getFailureReason, requireOnline } from '../../infrastructure/failures';
import type { SignInProvider } from '../../infrastructure/services';
import { ensureUser, startAuthSession } from './authApi';
import { signOut, waitForSessionTasks } from './session';
import { useSessionStore } from './useSessionStore';

export const PROVIDER_NAMES: Record<SignInProvider, string> = {
  google: 'Google',
  facebook: 'Facebook',
};

const getSignInErrorMessage = (error: unknown, provider: SignInProvider): string => {
  if ((error as { code?: string }).code === 'auth/account-exists-with-different-credential') {
    const otherName = PROVIDER_NAMES[provider === 'google' ? 'facebook' : 'google'];
    return `This email is already used with ${otherName}. Tap Continue with ${otherName}.`;
  }
  const reason = getFailureReason(error);
  return reason === 'unreachable'
    ? `We couldn’t sign you in with ${PROVIDER_NAMES[provider]}. Try again.`
    : getFailureMessage(reason);
};

/** Returns a message for the rider if the sign-in fails or is cancelled. */
export const signIn = async (provider: SignInProvider): Promise<string | undefined> => {
  const { setSigningInWith } = useSessionStore.getState();
  setSigningInWith(provider);
  try {
    requireOnline();
    if (!(await startAuthSession(provider))) return 'Sign-in was cancelled.';
    await ensureUser();
    return undefined;
  } catch (error) {
    // Without a User record, the server would refuse every write and booking.
    await signOut();
    return getSignInErrorMessage(error, provider);
  } finally {
    await waitForSessionTasks();
    setSigningInWith(undefined);
  }
};
