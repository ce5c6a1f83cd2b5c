import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ConsentWebView } from '../../../src/infrastructure/device/ConsentWebView';

const PAGE = 'https://partner.example/consent';

const { shouldStartLoadWithLockIdentifier } = jest.requireMock(
  'react-native-webview/lib/NativeRNCWebViewModule',
);
const onLoad = jest.fn();
const onError = jest.fn();

const nativeView = (): typeof screen.root =>
  screen.root.find(({ type }) => String(type) === 'RNCWebView');

const report = (event: string, details = {}): void =>
  fireEvent(nativeView(), event, {
    nativeEvent: { url: PAGE, ...details },
    persist: jest.fn(),
    isDefaultPrevented: () => false,
  });

beforeEach(() => {
  jest.clearAllMocks();
  render(<ConsentWebView url={PAGE} onLoad={onLoad} onError={onError} />);
});

test('opens the page without the last rider’s cookies, and says when it has loaded', () => {
  expect(nativeView().props).toMatchObject({ newSource: { uri: PAGE }, incognito: true });
  report('loadingFinish');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each([
  ['loadingError', { code: -2 }],
  ['httpError', { statusCode: 503 }],
])('%s is a failure, which the error page’s own load does not undo', (event, details) => {
  report(event, details);
  report('loadingFinish');

  expect(onError).toHaveBeenCalledTimes(1);
  expect(onLoad).not.toHaveBeenCalled();
});

test('a page that explains a refusal stays on screen', () => {
  report('httpError', { statusCode: 401 });
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  ['https://login.partner.example/otp', true],
  ['http://partner.example/consent', false],
  ['intent://open#Intent;end', false],
  ['tel:1900123456', false],
])('going on to %s: %s, and never in another app', (url, allowed) => {
  report('shouldStartLoadWithRequest', { url, lockIdentifier: 7 });

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(allowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
