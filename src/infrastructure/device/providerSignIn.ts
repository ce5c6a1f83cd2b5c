import { SECOND_MS } from '@kitna/core';
import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  ResponseType,
  type AuthSessionResult,
  type DiscoveryDocument,
} from 'expo-auth-session';
import { discovery as facebook } from 'expo-auth-session/providers/facebook';
import { discovery as google } from 'expo-auth-session/providers/google';
import { addEventListener } from 'expo-linking';
import { FacebookAuthProvider, GoogleAuthProvider, type AuthCredential } from 'firebase/auth';
import pTimeout from 'p-timeout';
import type { SignInSettings } from '../../config/settings';
import type { Services } from '../services';

const LATE_REDIRECT_TIMEOUT_MS = SECOND_MS;

/**
 * Android can deliver the foreground event before the redirect, and expo-web-browser reports that
 * as `dismiss` (expo/expo#23781). So a dismissal stands only if no redirect for `request` follows.
 */
const openAuthSession = async (
  request: AuthRequest,
  provider: DiscoveryDocument,
): Promise<AuthSessionResult> => {
  let subscription: ReturnType<typeof addEventListener> | undefined;
  const redirectResult = new Promise<AuthSessionResult>(resolve => {
    subscription = addEventListener('url', ({ url }) => {
      if (url.includes(`state=${request.state}`)) resolve(request.parseReturnUrl(url));
    });
  });
  try {
    const result = await request.promptAsync(provider);
    if (result.type !== 'dismiss') return result;
    return await pTimeout(redirectResult, {
      milliseconds: LATE_REDIRECT_TIMEOUT_MS,
      fallback: () => result,
    });
  } finally {
    subscription?.remove();
  }
};

/** One parameter of the provider's answer, or null when the rider backs out or declines. */
const promptFor = async (
  parameter: string,
  request: AuthRequest,
  provider: DiscoveryDocument,
): Promise<string | null> => {
  const result = await openAuthSession(request, provider);
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (result.params.error === 'access_denied') return null;
  if (result.error) throw result.error;
  const value = result.params[parameter];
  if (!value) throw new Error(`The sign-in provider sent no ${parameter}.`);
  return value;
};

/** Installed apps trade a code for the token, with PKCE in place of a client secret. */
const googleCredential = async ({
  appId,
  googleClientId,
}: SignInSettings): Promise<AuthCredential | null> => {
  const client = { clientId: googleClientId, redirectUri: `${appId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const code = await promptFor('code', request, google);
  if (code === null) return null;
  const { idToken, accessToken } = await exchangeCodeAsync(
    { ...client, code, extraParams: { code_verifier: request.codeVerifier ?? '' } },
    google,
  );
  return GoogleAuthProvider.credential(idToken, accessToken);
};

/** Asks for the token itself, so that the app secret stays out of the app. */
const facebookCredential = async ({
  facebookAppId,
}: SignInSettings): Promise<AuthCredential | null> => {
  const request = new AuthRequest({
    clientId: facebookAppId,
    redirectUri: `fb${facebookAppId}://authorize`,
    scopes: ['public_profile', 'email'],
    responseType: ResponseType.Token,
    usePKCE: false,
  });
  const token = await promptFor('access_token', request, facebook);
  return token === null ? null : FacebookAuthProvider.credential(token);
};

const FLOWS = { google: googleCredential, facebook: facebookCredential };

export const providerSignIn =
  (settings: SignInSettings): Services['providerCredential'] =>
  provider =>
    FLOWS[provider](settings);
