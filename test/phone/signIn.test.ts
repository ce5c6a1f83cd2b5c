import { screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { createProviderToken, getCurrentUser, launchApp, pressButton } from './support/app';
import { killApp } from './support/appProcess';
import { emitAppStates, emitUrl, nativeBrowser } from './support/native/system';
import { interceptRequests } from './support/network';
import { findPickup } from './support/screens';

type AuthParameters = Record<string, string>;

interface BrowserSession {
  parameters: AuthParameters;
  redirect: (url: string) => Promise<void>;
  close: () => Promise<void>;
}

const parseQuery = (url: string): AuthParameters => Object.fromEntries(new URL(url).searchParams);

const openIosSession = async (buttonName: string): Promise<BrowserSession> => {
  const session = new Promise<BrowserSession>(resolveSession => {
    nativeBrowser.openAuthSessionAsync.mockImplementation(
      authUrl =>
        new Promise(resolve =>
          resolveSession({
            parameters: parseQuery(authUrl),
            redirect: async url => resolve({ type: 'success', url }),
            close: async () => resolve({ type: 'cancel' }),
          }),
        ),
    );
  });
  await pressButton(buttonName);
  return session;
};

const openAndroidSession = async (buttonName: string): Promise<BrowserSession> => {
  nativeBrowser.openBrowserAsync.mockResolvedValue({ type: 'opened' });
  await pressButton(buttonName);
  await waitFor(() => expect(nativeBrowser.openBrowserAsync).toHaveBeenCalled());
  await emitAppStates('background');
  return {
    parameters: parseQuery(nativeBrowser.openBrowserAsync.mock.lastCall[0]),
    redirect: async url => {
      await emitUrl(url);
      await emitAppStates('active');
    },
    close: () => emitAppStates('active'),
  };
};

const openSession = Platform.select({ ios: openIosSession, android: openAndroidSession });

/** Returns Google's redirect. Its token endpoint exchanges the code only for the PKCE verifier. */
const authorizeWithGoogle = (parameters: AuthParameters, token: string): string => {
  interceptRequests('https://oauth2.googleapis.com/token', async request => {
    const form = new URLSearchParams(request.body);
    const challenge = createHash('sha256').update(form.get('code_verifier')).digest('base64url');
    const isValid = form.get('code') === 'one-time' && challenge === parameters.code_challenge;
    const json = isValid ? { id_token: token, access_token: 'access' } : { error: 'invalid_grant' };
    return {
      status: isValid ? 200 : 400,
      headers: { 'content-type': 'application/json' },
      body: [Buffer.from(JSON.stringify(json))],
    };
  });
  return `${parameters.redirect_uri}?code=one-time&state=${parameters.state}`;
};

const authorizeWithFacebook = (parameters: AuthParameters, token: string): string =>
  `${parameters.redirect_uri}#access_token=${encodeURIComponent(token)}&state=${parameters.state}`;

beforeEach(launchApp);

describe.each([
  ['Continue with Google', 'google.com', authorizeWithGoogle],
  ['Continue with Facebook', 'facebook.com', authorizeWithFacebook],
])('%s', (buttonName, providerId, authorize) => {
  test('a redirect creates a session and opens Home', async () => {
    const { email, token } = createProviderToken();
    const session = await openSession(buttonName);

    await session.redirect(authorize(session.parameters, token));

    expect(await findPickup()).toBeOnTheScreen();
    expect(getCurrentUser().providerData).toMatchObject([{ providerId, email }]);
  });

  test('the session outlives the app’s process', async () => {
    const { email, token } = createProviderToken();
    const session = await openSession(buttonName);
    await session.redirect(authorize(session.parameters, token));
    await findPickup();

    await killApp();
    launchApp();

    await findPickup();
    expect(getCurrentUser().email).toBe(email);
  });

  test('closing the browser cancels the sign-in', async () => {
    const session = await openSession(buttonName);

    await session.close();

    expect(await screen.findByText('Sign-in was cancelled.')).toBeOnTheScreen();
    expect(getCurrentUser()).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('a redirect after the foreground event creates a session', async () => {
      const { email, token } = createProviderToken();
      const session = await openSession(buttonName);

      await emitAppStates('active');
      await emitUrl(authorize(session.parameters, token));

      await findPickup();
      expect(getCurrentUser().email).toBe(email);
    });

    test('a late redirect with another `state` is ignored', async () => {
      const { token } = createProviderToken();
      const session = await openSession(buttonName);

      await emitAppStates('active');
      await emitUrl(authorize({ ...session.parameters, state: 'earlier' }, token));

      expect(await screen.findByText('Sign-in was cancelled.')).toBeOnTheScreen();
    });
  }
});
