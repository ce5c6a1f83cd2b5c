import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CLEAR_WEB_STORAGE_SCRIPT } from '../../src/infrastructure/device/clearWebStorageScript';
import { anOffer } from '../functions/support/samples';
import { answerConsent, setScenario } from '../support/partners';
import { createSession, getNativeViews, launchApp, pressButton } from './support/app';
import { nativeWebView } from './support/native/system';
import { openCompare } from './support/screens';

const getWebViews = () => getNativeViews(/^RNCWebView$/);

const findWebView = async () => {
  await waitFor(() => expect(getWebViews().length).toBe(1));
  return getWebViews()[0];
};

const emitWebViewEvent = (name: string, nativeEvent: object) =>
  fireEvent(getWebViews()[0], name, {
    nativeEvent,
    persist: () => {},
    isDefaultPrevented: () => false,
  });

/** Submits the partner's form, and follows the redirect as the native WebView does. */
const submitConsent = async (decision: 'allow' | 'deny') => {
  const consentUrl = (await findWebView()).props.newSource.uri;
  emitWebViewEvent('loadingFinish', { url: consentUrl });
  const url = await answerConsent(consentUrl, decision);
  emitWebViewEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  const [isAllowed] = nativeWebView.shouldStartLoadWithLockIdentifier.mock.lastCall;
  if (isAllowed) await fetch(url);
};

beforeEach(async () => {
  await setScenario(await createSession(), {
    all: { delayMs: 0, quotes: [] },
    partners: { koel: { delayMs: 0, quotes: [anOffer()] } },
  });
  launchApp();
  await openCompare();
  await screen.findByRole('button', { name: 'Refresh' });
  fireEvent.press(screen.getByTestId('quote'));
});

test('allowing access opens Confirm with the partner’s wallet', async () => {
  await submitConsent('allow');

  expect(await screen.findByRole('radio', { name: /Koel Wallet/ })).toBeOnTheScreen();
});

test('denying access returns to Compare', async () => {
  await submitConsent('deny');

  expect(await screen.findByTestId('quote')).toHaveTextContent(/Koel/);
});

test('a retry after a load error opens a new consent URL', async () => {
  const failedUrl = (await findWebView()).props.newSource.uri;
  emitWebViewEvent('loadingError', { url: failedUrl, code: -2 });

  await pressButton('Try again');

  expect((await findWebView()).props.newSource.uri).not.toBe(failedUrl);
});

test('the WebView starts without the previous rider’s cookies and web storage', async () => {
  const script = Platform.select({ android: CLEAR_WEB_STORAGE_SCRIPT });

  expect((await findWebView()).props).toMatchObject({
    incognito: true,
    injectedJavaScriptBeforeContentLoaded: script,
    injectedJavaScript: script,
  });
});

if (Platform.OS === 'android') {
  test('a popup loads in the same WebView', async () => {
    expect((await findWebView()).props.setSupportMultipleWindows).toBe(false);
  });
}
