import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { OfflineBanner } from '../../../src/shared/components/connection/OfflineBanner';
import { backend, renderApp, renderScreen, RIDER_ID, setOnline } from '../support';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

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

describe('with reduced motion', () => {
  const getScreenOptions = () =>
    screen.UNSAFE_root.findAll(node => node.props.screenOptions)[0].props.screenOptions;

  beforeEach(async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await renderApp({ guest: true });
    await act(() => new Promise(requestAnimationFrame));
  });

  afterEach(() => jest.mocked(useReducedMotion).mockReset());

  test('screen transitions are disabled', () => {
    expect(getScreenOptions().animation).toBe('none');
  });

  test('only iOS has the back swipe', () => {
    expect(getScreenOptions().gestureEnabled).toBe(Platform.select({ ios: true, android: false }));
  });
});
