import { screen, userEvent } from '@testing-library/react-native';
import { OfflineBanner } from '../../../src/shared/components/connection/OfflineBanner';
import { backend, renderApp, renderScreen, RIDER_ID, setOnline } from '../support';

const GOOGLE = { name: 'Continue with Google' };

test('the app signs a guest in through the services it is handed', async () => {
  const { services } = await renderApp({ guest: true });
  await userEvent.press(await screen.findByRole('button', GOOGLE));

  expect(services.providerCredential).toHaveBeenCalledWith('google');
  expect(backend.read(`users/${RIDER_ID}`)).toMatchObject({ authId: RIDER_ID });
  expect(screen.queryByRole('button', GOOGLE)).toBeNull();
});

test('a returning rider is not asked to sign in', async () => {
  await renderApp();

  expect(await screen.findByText(/Asha/, { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByRole('button', GOOGLE)).toBeNull();
});

test('a screen learns from the phone that the network has gone', async () => {
  await renderScreen(OfflineBanner);
  expect(screen.queryByText(/offline/i)).toBeNull();

  await setOnline(false);
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();
});
