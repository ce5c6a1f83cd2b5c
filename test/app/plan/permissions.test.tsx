import { screen } from '@testing-library/react-native';
import { renderApp, setAppState, testServices } from '../support';
import { openBengaluru, press } from './support';

beforeEach(openBengaluru);

test('location can be put off, refused, and then changed either way in settings', async () => {
  const services = testServices();
  const { location } = services;
  const returnWith = async (permission: 'granted' | 'blocked') => {
    await setAppState('background');
    location.permission.mockResolvedValue(permission);
    await setAppState('active');
  };
  location.permission.mockResolvedValue('undetermined');
  location.requestPermission.mockResolvedValue('denied');
  await renderApp({ services });

  await press('Not now');
  expect(location.requestPermission).not.toHaveBeenCalled();
  await press('Turn on');
  await press('Open settings');
  expect(location.openSettings).toHaveBeenCalledTimes(1);
  expect(location.position).not.toHaveBeenCalled();

  await returnWith('granted');
  expect(screen.getByText('Near Indiranagar, Bengaluru')).toBeOnTheScreen();
  expect(screen.queryByText(/Location is off/)).toBeNull();

  await returnWith('blocked');
  expect(screen.getByText('Enter pickup')).toBeOnTheScreen();
  expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
});
