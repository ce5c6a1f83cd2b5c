import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { providerSignIn } from '../../../src/infrastructure/device/providerSignIn';

jest.unmock('firebase/auth');
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const signIn = providerSignIn({
  appId: 'com.example.kitna',
  googleClientId: 'google-client',
  facebookAppId: '4242',
});
const browser = jest.mocked(openAuthSessionAsync);
const tokenEndpoint = jest.fn();

const parametersOf = (query = ''): Record<string, string> =>
  Object.fromEntries(new URLSearchParams(query));

const asked = (): Record<string, string> => parametersOf(browser.mock.lastCall?.[0].split('?')[1]);

const redirectWith = (answer: string, state?: string): void => {
  browser.mockImplementation(async (_, redirect) => ({
    type: 'success',
    url: `${redirect}${answer}&state=${state ?? asked().state}`,
  }));
};

const exchangeFor = (answer: object): void => {
  globalThis.fetch = tokenEndpoint.mockResolvedValue({
    headers: new Headers({ 'Content-Type': 'application/json' }),
    json: async () => answer,
  });
};

beforeEach(() => exchangeFor({ id_token: 'id', access_token: 'access' }));

test('Google: a code with PKCE is traded for the ID token, with no secret', async () => {
  redirectWith('?code=one-time');
  const credential = await signIn('google');

  const client = { client_id: 'google-client', redirect_uri: 'com.example.kitna:/oauthredirect' };
  const [url, { body }] = tokenEndpoint.mock.lastCall;
  const { code_verifier: verifier = '', ...traded } = parametersOf(body);
  expect(asked()).toMatchObject({
    ...client,
    response_type: 'code',
    scope: 'openid profile email',
    prompt: 'select_account',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  expect(url).toBe('https://oauth2.googleapis.com/token');
  expect(traded).toEqual({ ...client, grant_type: 'authorization_code', code: 'one-time' });
  expect(credential).toMatchObject({ providerId: 'google.com', idToken: 'id' });
});

test('Google: a refused code is a failure', async () => {
  redirectWith('?code=used');
  exchangeFor({ error: 'invalid_grant' });
  await expect(signIn('google')).rejects.toMatchObject({ code: 'invalid_grant' });
});

test('Facebook: the token comes back on the fb scheme', async () => {
  redirectWith('#access_token=access');
  const credential = await signIn('facebook');

  expect(asked()).toEqual({
    client_id: '4242',
    redirect_uri: 'fb4242://authorize',
    response_type: 'token',
    scope: 'public_profile email',
    state: expect.any(String),
  });
  expect(credential).toMatchObject({ providerId: 'facebook.com', accessToken: 'access' });
});

describe.each(['google', 'facebook'] as const)('%s', provider => {
  test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
    'closing the browser (%s) is backing out',
    async type => {
      browser.mockResolvedValue({ type });
      expect(await signIn(provider)).toBeNull();
    },
  );

  test('declining on the provider’s page is backing out', async () => {
    redirectWith('?error=access_denied');
    expect(await signIn(provider)).toBeNull();
  });

  test('an answer to another request is a failure', async () => {
    redirectWith('?code=one-time&access_token=access', 'another');
    await expect(signIn(provider)).rejects.toMatchObject({ code: 'state_mismatch' });
  });

  test('an empty answer is a failure', async () => {
    redirectWith('?scope=email');
    await expect(signIn(provider)).rejects.toThrow('The sign-in provider sent no');
  });
});
