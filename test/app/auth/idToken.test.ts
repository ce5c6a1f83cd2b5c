import { callFunction } from '../../../src/infrastructure/callables';
import { getFailureReason } from '../../../src/infrastructure/failures';
import { provideServices } from '../../../src/infrastructure/services';
import { streamQuotes } from '../../../src/modules/quotes/quotesApi';
import { COMMUTE } from '../../functions/support/samples';
import { backend } from '../support/backend';
import { testServices } from '../support/testServices';

const TIMEOUT_MS = 10;

const REFRESH_ERROR = new Error('auth/network-request-failed');

const mockTokenRefresh = (getIdToken: () => Promise<string>) => {
  const services = testServices();
  Object.assign(services.auth, { currentUser: { getIdToken } });
  provideServices(services);
};

const callEnsureUser = () => callFunction('ensureUser', {}, TIMEOUT_MS).catch(getFailureReason);

test('a call times out while its ID token refresh is pending', async () => {
  mockTokenRefresh(() => new Promise(() => {}));
  expect(await callEnsureUser()).toBe('unreachable');
});

test('a call is not sent when its ID token refresh fails', async () => {
  mockTokenRefresh(() => Promise.reject(REFRESH_ERROR));
  await callEnsureUser();
  expect(backend.callable('ensureUser')).not.toHaveBeenCalled();
});

test('a comparison fails when its ID token refresh fails', async () => {
  mockTokenRefresh(() => Promise.reject(REFRESH_ERROR));
  await expect(streamQuotes(COMMUTE, new AbortController(), jest.fn())).rejects.toBe(REFRESH_ERROR);
});
