import { screen, within } from '@testing-library/react-native';
import { Image, StyleSheet } from 'react-native';
import { northOf } from '../../functions/support/samples';
import { backend, INDIRANAGAR, renderApp } from '../support';
import { openBengaluru, advanceTime, placePath, press, type } from './support';

beforeEach(async () => {
  await openBengaluru();
  await renderApp();
});

describe('the ride type tabs', () => {
  const getTabs = () => within(screen.getByLabelText('Ride type')).getAllByRole('radio');

  test('are five of equal width', () => {
    const widths = getTabs().map(tab => StyleSheet.flatten(tab.props.style).width);
    expect(widths[0]).toMatch(/%$/);
    expect(widths).toEqual(Array(5).fill(widths[0]));
  });

  test('each have a picture', () => {
    expect(getTabs().map(tab => tab.findAllByType(Image).length)).toEqual([1, 1, 1, 1, 1]);
  });
});

describe('Add Home', () => {
  test('opens search directly, and saves the result as Home', async () => {
    await press('Add Home');
    await type('Search for a place', 'Koramangala');
    await press(/^Koramangala/);
    await press('Save place');
    expect(backend.read(placePath('home'))).toMatchObject({ label: 'Home', lat: 12.9352 });
  });

  test('returns to Home on Back', async () => {
    await press('Add Home');
    await press('Back');
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });
});

test.each([
  [100, 'Pickup: Home'],
  [200, 'Pickup: Near Indiranagar, Bengaluru'],
])('a GPS position %i m from Home reads "%s"', async (metres, name) => {
  const point = northOf(INDIRANAGAR, metres);
  await backend.put(placePath('home'), {
    ...point,
    kind: 'home',
    label: 'Home',
    address: 'Flat 4',
  });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
