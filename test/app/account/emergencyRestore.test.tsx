import { HOUR_MS } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { button, storeRide } from '../booking/support';
import { openBengaluru, advanceTime, press, type } from '../plan/support';
import { backend, renderApp, setAppState } from '../support';
import { go, NINE_IST, restartWithoutBackend, storeContacts } from './support';

const LINK = 'https://example.com/tripPage?t=secret';

beforeEach(async () => {
  await openBengaluru();
  jest.setSystemTime(NINE_IST);
  backend.callable('createShareLink').mockResolvedValue({ url: LINK });
  await storeRide({});
});

const call112 = async () => {
  const { services } = await renderApp();
  await press('SOS');
  await press('Call 112');
  await setAppState('background');
  return services;
};

const relaunchApp = async () => {
  screen.unmount();
  await setAppState('active');
  await backend.setReachable(false);
  const { services } = await renderApp();
  await advanceTime(1000);
  return services;
};

describe('when the app is killed during the call', () => {
  beforeEach(async () => {
    await storeContacts('Amma');
    await call112();
  });

  test('it reopens on Emergency', async () => {
    await relaunchApp();
    expect(button('Close SOS')).toBeOnTheScreen();
  });

  test('it opens the text to the contacts', async () => {
    const { sms } = await relaunchApp();
    expect(sms.compose.mock.calls).toEqual([[['+919000000001'], expect.stringContaining(LINK)]]);
  });

  test('it does not dial again', async () => {
    expect((await relaunchApp()).dial).not.toHaveBeenCalled();
  });

  test('a second restart does not open the text again', async () => {
    await relaunchApp();
    expect((await relaunchApp()).sms.compose).not.toHaveBeenCalled();
  });

  test('closing Emergency leads to the ride', async () => {
    await relaunchApp();
    await go('Close SOS');
    expect(button('Minimise')).toBeOnTheScreen();
  });

  test('a closed Emergency does not reopen', async () => {
    await relaunchApp();
    await go('Close SOS');
    await restartWithoutBackend();
    expect(screen.queryByRole('button', { name: 'Close SOS' })).toBeNull();
  });

  test('Emergency does not reopen two hours later', async () => {
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await relaunchApp();
    expect(screen.queryByRole('button', { name: 'Close SOS' })).toBeNull();
  });
});

test('the text opens for a contact who is added from Emergency', async () => {
  const { sms } = await call112();
  await setAppState('active');
  await go('Add contacts');
  await type('Name', 'Amma');
  await type('Mobile number', '9123456789');
  await go('Save contact');
  expect(sms.compose.mock.calls).toEqual([[['+919123456789'], expect.stringContaining(LINK)]]);
});
