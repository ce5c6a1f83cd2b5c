import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { chooseTheme } from '../../../src/shared/theme';
import { button, storeRide } from '../booking/support';
import { openBengaluru, advanceTime, press } from '../plan/support';
import { renderApp, setAppState, testServices } from '../support';

jest.mock('expo-splash-screen');

const BREAKDOWN = 'We couldn’t show this screen';

const fail = (): never => {
  throw new Error('Broken on purpose');
};

beforeEach(async () => {
  jest.clearAllMocks();
  await openBengaluru();
});

describe('a render error', () => {
  let errorLog: jest.SpyInstance;
  beforeEach(() => void (errorLog = jest.spyOn(console, 'error').mockImplementation()));
  afterEach(() => errorLog.mockRestore());

  const openBrokenRide = async () => {
    await storeRide({ driver: { name: 'Ravi K.', rating: 'good' as never } });
    return renderApp();
  };

  test('on the ride leaves 112 within reach, and the ride comes back', async () => {
    const { services } = await openBrokenRide();
    expect(screen.getByText('Your ride carries on.')).toBeOnTheScreen();
    await press('Call 112');
    expect(services.dial).toHaveBeenCalledWith('112');

    await storeRide({});
    await press('Try again');
    expect(button('SOS')).toBeOnTheScreen();
  });

  test('on one screen leaves the others working', async () => {
    await openBrokenRide();
    await press('Back');
    await advanceTime(1000);
    expect(button('Open menu')).toBeOnTheScreen();
  });

  test('in the map leaves the rest of the ride', async () => {
    await storeRide({});
    await renderApp({ services: { ...testServices(), MapView: jest.fn(fail) } });

    expect(screen.getByText('KA 01 AB 1234')).toBeOnTheScreen();
    expect(button('SOS')).toBeOnTheScreen();
  });

  test('at start-up is not left behind the splash screen', async () => {
    const services = testServices();
    services.location.permission.mockImplementationOnce(() => {
      jest.mocked(hideSplash).mockClear();
      return fail();
    });
    await renderApp({ services });
    expect(screen.getByText(BREAKDOWN)).toBeOnTheScreen();
    expect(hideSplash).toHaveBeenCalled();

    await press('Try again');
    expect(button('Open menu')).toBeOnTheScreen();
  });
});

test('the network is read afresh on each return to the app', async () => {
  await renderApp();
  await setAppState('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  await setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('what the phone draws follows the rider’s theme', async () => {
  const { services } = await renderApp();
  await act(async () => chooseTheme('dark'));
  await act(async () => chooseTheme('system'));
  expect(services.setAppearance.mock.calls.flat()).toEqual(['system', 'dark', 'system']);
});
