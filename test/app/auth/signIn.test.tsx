import { screen, userEvent } from '@testing-library/react-native';
import { backend, renderApp, RIDER_ID, setOnline, testServices } from '../support';

const GOOGLE = { name: 'Continue with Google' };
const FAILED = 'We couldn’t sign you in with Google. Try again.';

test.each([
  [
    'backs out',
    services => services.providerCredential.mockResolvedValue(null),
    'Sign-in was cancelled.',
  ],
  [
    'is refused',
    services => services.providerCredential.mockRejectedValue(new Error('no')),
    FAILED,
  ],
  [
    'gets no User record',
    () => backend.callable('ensureUser').mockRejectedValue(new Error('no')),
    FAILED,
  ],
  ['is offline', () => setOnline(false), 'You were offline. Try again when you’re connected.'],
])('a guest who %s gets a toast and stays on Welcome', async (_name, arrange, toast) => {
  const services = testServices();
  await arrange(services);
  await renderApp({ services, guest: true });
  await userEvent.press(await screen.findByRole('button', GOOGLE));

  expect(await screen.findByText(toast)).toBeOnTheScreen();
  expect(screen.getByRole('button', GOOGLE)).toBeEnabled();
});

test('the menu greets a rider by name, not by an initial', async () => {
  await backend.put(`users/${RIDER_ID}`, { name: 'K. S. Tara Menon' });
  await renderApp();
  expect(screen.getByText('Hi, Tara', { includeHiddenElements: true })).toBeTruthy();
});
