import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { go, openFromMenu, startAt } from '../account/support';
import { button } from '../booking/support';
import { holdNext, openBengaluru, press } from '../plan/support';
import { backend, renderApp, RIDER_ID } from '../support';
import { signedIn } from '../support/backend';

describe('signing out while Firebase Auth is waiting for the network', () => {
  beforeEach(async () => {
    await openBengaluru();
    jest.mocked(signOut).mockReturnValueOnce(new Promise(() => {}));
    await startAt('Settings');
    await press('Sign out');
    await press('Sign out');
  });

  test('shows Welcome at once', () => {
    expect(button('Continue with Google')).toBeOnTheScreen();
  });

  test('removes the rider’s data at once', async () => {
    expect((await AsyncStorage.getAllKeys()).filter(key => key.includes(RIDER_ID))).toEqual([]);
  });

  test('is not undone when Auth then reports the restored user', async () => {
    await act(async () => signedIn.setState({ uid: RIDER_ID }, true));
    expect(button('Continue with Google')).toBeOnTheScreen();
  });

  test('is completed after a restart', async () => {
    screen.unmount();
    await renderApp();
    expect(button('Continue with Google')).toBeOnTheScreen();
    expect(signedIn.getState()).toBeNull();
  });

  test('does not prevent the next sign-in', async () => {
    screen.unmount();
    await renderApp();
    await go('Continue with Google');
    expect(button('Open menu')).toBeOnTheScreen();
  });
});

test('signing out deletes the statements that were shared', async () => {
  await openBengaluru();
  const { services } = await renderApp();
  await openFromMenu('Sign out');
  await press('Sign out');
  expect(services.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('a call that is waiting for its ID token is not sent after a sign-out', async () => {
  await openBengaluru();
  const { services } = await renderApp();
  await openFromMenu('Settings');
  const resolveAuthState = holdNext(services.auth.authStateReady);
  for (const name of ['Delete account', 'Delete everything', 'Hide', 'Sign out', 'Sign out'])
    await press(name);

  await resolveAuthState(undefined);

  expect(backend.callable('deleteAccount')).not.toHaveBeenCalled();
  expect(screen.queryByText(/Your account (is closed|has been deleted)/)).toBeNull();
});
