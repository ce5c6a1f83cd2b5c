import { call } from '../../../src/infrastructure/callables';
import { reasonOf } from '../../../src/infrastructure/failures';
import { provideServices } from '../../../src/infrastructure/services';
import { backend } from '../support/backend';
import { testServices } from '../support/testServices';

const TIMEOUT_MS = 10;

const callWithTokenRefresh = (getIdToken: () => Promise<string>) => {
  const services = testServices();
  Object.assign(services.auth, { currentUser: { getIdToken } });
  provideServices(services);
  return call('ensureUser', {}, TIMEOUT_MS).catch(reasonOf);
};

test('a call times out while its ID token refresh is pending', async () => {
  expect(await callWithTokenRefresh(() => new Promise(() => {}))).toBe('unreachable');
});

test('a call is not sent when its ID token refresh fails', async () => {
  await callWithTokenRefresh(() => Promise.reject(new Error('auth/network-request-failed')));
  expect(backend.callable('ensureUser')).not.toHaveBeenCalled();
});
