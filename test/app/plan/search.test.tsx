import { screen } from '@testing-library/react-native';
import { askForLocation } from '../../../src/modules/permissions';
import { SearchScreen } from '../../../src/presentation/screens/search/SearchScreen';
import { fonts } from '../../../src/shared/theme';
import { COMMUTE } from '../../functions/support/samples';
import { aQuote } from '../booking/support';
import { backend, INDIRANAGAR, renderApp, renderScreen, setOnline, testServices } from '../support';
import {
  comparedTrip,
  dragMapTo,
  found,
  holdNext,
  openBengaluru,
  advanceTime,
  placePath,
  press,
  type,
  WORK,
} from './support';

const PIN = { lat: 12.95, lng: 77.6 };

const placeSearch = () => backend.callable('placeSearch');

const openSearch = async () => {
  await renderApp();
  await press('Where to?');
  placeSearch().mockClear();
};

beforeEach(async () => {
  await openBengaluru();
  await backend.put(placePath('work'), WORK);
});

test('three letters search near the pickup, and choosing the drop asks for fares at once', async () => {
  await openSearch();
  placeSearch().mockResolvedValue({ places: [found('Koramangala', { approx: true })] });
  await type('Drop', ' ko ');
  await type('Drop', ' kor ');
  expect(placeSearch().mock.calls).toEqual([[{ text: 'kor', near: INDIRANAGAR }]]);
  expect(screen.getByText('Kor')).toHaveStyle({ fontFamily: fonts.bold });

  await press('Koramangala, Bengaluru, 4.5 km, Approx.');
  expect(comparedTrip()).toMatchObject({
    rideType: 'cab',
    pickup: INDIRANAGAR,
    drop: { address: 'Koramangala, Bengaluru', approx: true },
  });
});

test('a stale reply never overwrites a newer one', async () => {
  await openSearch();
  const sendStale = holdNext(placeSearch());
  await type('Drop', 'Heb');
  await type('Drop', 'Hebbal');
  await sendStale({ places: [found('Hebbagodi')] });

  expect(screen.getByRole('button', { name: /^Hebbal/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Hebbagodi/ })).toBeNull();
});

test('a failed search is not shown as an empty one, and can be tried again', async () => {
  await openSearch();
  placeSearch().mockRejectedValueOnce(new Error('Down.')).mockResolvedValue({ places: [] });
  await type('Drop', 'zzz');
  expect(screen.queryByText('No places found')).toBeNull();

  await press('Try again');
  await advanceTime(300);
  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

test('recent picks show before typing, latest first and once each, also offline after a restart', async () => {
  const recents = () =>
    screen.queryAllByText(/^(Hebbal|Jayanagar)$/).map(row => row.props.children);
  for (const name of ['Hebbal', 'Jayanagar', 'Hebbal']) {
    await openSearch();
    await type('Drop', name);
    await press(new RegExp(`^${name}`));
    screen.unmount();
  }
  await setOnline(false);
  await openSearch();
  expect(recents()).toEqual(['Hebbal', 'Jayanagar']);

  await press('Clear recent places');
  expect(recents()).toEqual([]);
});

test('after a swap the pickup is the drop, and a saved place is found by its label', async () => {
  await openSearch();
  await press('Swap stops');
  await type('Pickup', 'wo');
  await press(/^Work, Whitefield/);
  expect(comparedTrip()).toMatchObject({ pickup: { name: 'Work' }, drop: INDIRANAGAR });
});

test('an abandoned swap leaves the pickup on Home unchanged', async () => {
  await renderApp();
  await press('Work');
  await press(/Change stops$/);
  await press('Swap stops');
  await press('Back');
  await advanceTime(1000);
  await press('Back');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: /^Pickup: Near Indiranagar/ })).toBeOnTheScreen();
});

test('the pickup can be changed and put back to the current location', async () => {
  await openSearch();
  await press(/^Pickup:/);
  await press('Work');
  await press('Pickup: Work');
  await press(/Use current location/);
  await press('Work');
  expect(comparedTrip()).toMatchObject({ pickup: INDIRANAGAR, drop: { name: 'Work' } });
});

test('a rental with no drop can be compared again from the current location', async () => {
  await renderApp();
  await press(/^Pickup:/);
  await press('Work');
  await advanceTime(1000);
  await press('Rental', 'radio');
  await press('Compare rentals');
  await press('Compare fares');

  await press(/Change stops$/);
  await press(/Use current location/);
  await press('Compare fares');

  expect(comparedTrip()).toMatchObject({ rideType: 'rental', pickup: INDIRANAGAR });
});

test('refusing location keeps the pickup of the trip being edited', async () => {
  const services = testServices();
  services.location.requestPermission.mockResolvedValue('denied');
  const params = { end: 'pickup', trip: COMMUTE };
  await renderScreen(SearchScreen, { services, params, prepare: askForLocation });

  await press(/Use current location/);
  await press('Compare fares');

  expect(comparedTrip()).toMatchObject({ pickup: COMMUTE.pickup });
});

test('with location off, a chip on Home asks only for the pickup', async () => {
  const services = testServices();
  services.location.permission.mockResolvedValue('blocked');
  await renderApp({ services });
  await press('Work');
  await type('Pickup', 'Hebbal');
  await press(/^Hebbal/);
  expect(comparedTrip()).toMatchObject({ pickup: { name: 'Hebbal' }, drop: { name: 'Work' } });
});

test.each([
  ['names another point', async () => ({ places: [found('Lalbagh')] }), 'Lalbagh'],
  ['fails', () => Promise.reject(new Error('Down.')), 'Dropped pin'],
  ['never answers', () => new Promise(() => {}), 'Dropped pin'],
])('a pin is confirmed where it is when the lookup %s', async (_, lookup, name) => {
  await openSearch();
  placeSearch().mockImplementation(lookup);
  await press('Pin on map');
  await dragMapTo(PIN);
  await advanceTime(3000);
  expect(screen.getByTestId('map').props).toMatchObject({ focus: [INDIRANAGAR], focusKey: 0 });

  await press('Confirm drop');
  expect(comparedTrip()).toMatchObject({ drop: { ...PIN, name, approx: false } });
});

test('a pin never takes the name of where it was before', async () => {
  await openSearch();
  await press('Pin on map');
  const sendStale = holdNext(placeSearch());
  await dragMapTo({ lat: 13.03, lng: 77.59 });
  await dragMapTo(PIN);
  await sendStale({ places: [found('Hebbal')] });

  await press('Confirm drop');
  expect(comparedTrip()).toMatchObject({ drop: { ...PIN, name: 'Near Indiranagar' } });
});

test('a pin adjusted on Confirm is compared after going back', async () => {
  const opening = {
    asking: [{ id: 'neem', name: 'Neem Cabs', rideTypes: ['cab'] }],
    serverTime: new Date().toISOString(),
  };
  const reply = { quotes: [aQuote(200)] };
  backend
    .callable('getQuotes')
    .mockImplementation(async ({ partnerId }) => (partnerId ? reply : [opening, reply]));
  await renderApp();
  await press('Work');
  await advanceTime(1000);
  await press(/Neem Cabs/);
  await press(/Adjust drop pin$/);
  await dragMapTo(PIN);
  await press('Confirm drop');

  await press('Back');

  expect(comparedTrip()).toMatchObject({ drop: PIN });
  expect(comparedTrip()).not.toHaveProperty('partnerId');
});
