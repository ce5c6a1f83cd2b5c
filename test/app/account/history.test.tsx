import { DAY_MS, HOUR_MS, toIso, type Ride } from '@kitna/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { COMMUTE } from '../../functions/support/samples';
import { button, storeRide } from '../booking/support';
import { comparedTrip, openBengaluru, press } from '../plan/support';
import { backend, setOnline } from '../support';
import { expectShown, go, NINE_IST, openFromMenu, restartWithoutBackend, startAt } from './support';

beforeEach(async () => {
  await openBengaluru();
  jest.setSystemTime(NINE_IST);
});

const storePast = (hoursAgo: number, fields: Partial<Ride> = {}) => {
  const at = toIso(NINE_IST - hoursAgo * HOUR_MS);
  return storeRide({
    id: `past${hoursAgo}`,
    status: 'completed',
    createdAt: at,
    endedAt: at,
    ...fields,
  });
};

const rows = () => screen.getAllByTestId('ride').map(row => row.props.accessibilityLabel);

/** The list draws only what is in view. */
const listedIds = () =>
  screen
    .UNSAFE_getByType(SectionList)
    .props.sections.flatMap(({ data }) => data.map(({ id }) => id));

const scrollToEnd = () => act(async () => fireEvent(screen.getByTestId('rides'), 'endReached'));

test('with no rides it says so, and leads to booking one', async () => {
  await startAt('Your rides');
  expectShown('No rides yet');
  await go('Book a ride');
  expectShown('Where to?');
});

test('each chip holds its rides under their days in IST, and no estimate passes for a fare', async () => {
  await storePast(9, { fareFinal: 3240 });
  await storePast(10);
  await storePast(100, { status: 'cancelled', cancelledBy: 'rider', cancelFee: 40 });
  await storePast(101, { status: 'no_driver' });
  await storePast(102, { status: 'failed' });
  await startAt('Your rides');
  expectShown('Today', 'Yesterday');
  expect(rows()).toEqual([
    '100 Feet Road, Indiranagar → Koramangala 6th Block, 00:00 · Neem Cabs, ₹3,240',
    '100 Feet Road, Indiranagar → Koramangala 6th Block, 23:00 · Neem Cabs, No final fare yet',
  ]);

  await press('Upcoming', 'radio');
  expectShown('No upcoming rides');
  await press('Cancelled', 'radio');
  expectShown(
    'Mon, 4 Jan',
    'Ride cancelled',
    '₹40 fee',
    'No driver found',
    'This ride fell through',
  );
  await go(/Ride cancelled/);
  expectShown('Cancellation fee: ₹40');
  expect(screen.queryByRole('radio', { name: '5 stars' })).toBeNull();
});

test('an unfinished ride is upcoming and opens its own screen, and has moved on the return', async () => {
  const trip = {
    ...COMMUTE,
    rideType: 'outstation' as const,
    scheduledAt: toIso(NINE_IST + DAY_MS),
  };
  await storeRide({ status: 'searching', trip });
  await startAt('Your rides');
  expectShown('Tomorrow');
  await go(/09:00 · Neem Cabs · One way, Scheduled, ₹150–170/);
  expect(button('Cancel ride')).toBeOnTheScreen();

  await storeRide({ status: 'cancelled', cancelledBy: 'rider', trip, endedAt: toIso(NINE_IST) });
  await go('Done');
  await openFromMenu('Your rides');
  expectShown('Today', 'Ride cancelled');
});

test('a ride’s detail has its facts, takes a late rating, and compares it again either way', async () => {
  backend.callable('rateRide').mockResolvedValue({});
  await storePast(72, { fareFinal: 162, partnerRideId: 'NEEM-4821' });
  await startAt('Your rides');
  await go(/Neem Cabs, ₹162/);
  expect(screen.getByRole('heading', { name: 'Tue, 5 Jan, 09:00' })).toBeOnTheScreen();
  expectShown('₹162', '₹150–170', 'Ravi K.', 'KA 01 AB 1234', 'NEEM-4821');
  await press('4 stars', 'radio');
  expect(backend.callable('rateRide')).toHaveBeenCalledWith({ rideId: 'past72', rating: 4 });

  await go('Book again');
  expect(comparedTrip()).toMatchObject(COMMUTE);
  await go('Back');
  await go(/Neem Cabs, ₹162/);
  await go('Return trip');
  expect(comparedTrip()).toMatchObject({ ...COMMUTE, pickup: COMMUTE.drop, drop: COMMUTE.pickup });
});

test('it pages to the end, and a ride that ends meanwhile leaves no gap or repeat', async () => {
  for (let hours = 1; hours <= 45; hours += 1) await storePast(hours);
  await startAt('Your rides');
  expect(listedIds()).toHaveLength(20);
  await scrollToEnd();
  expect(listedIds()).toHaveLength(40);
  await storePast(0, { createdAt: toIso(NINE_IST - 20 * DAY_MS), startedAt: toIso(NINE_IST) });

  await backend.setReachable(false);
  await scrollToEnd();
  expectShown(/Older rides will appear/);
  await backend.setReachable(true);
  expect(listedIds()).toEqual(Array.from({ length: 46 }, (_, hours) => `past${hours}`));
  expect(screen.queryByLabelText('Loading older rides')).toBeNull();
});

test('three cached rides outlast an empty snapshot from the SDK’s cache, and open offline', async () => {
  for (const hours of [1, 2, 3]) await storePast(hours, { fareFinal: 160 + hours });
  await startAt('Your rides');
  await restartWithoutBackend();
  await openFromMenu('Your rides');
  expect(rows()).toHaveLength(3);
  expectShown('We can’t reach Kitna. Showing the rides saved on this phone.');

  await setOnline(false);
  await go(/Neem Cabs, ₹162/);
  expectShown('KA 01 AB 1234', /You’re offline. Rating and booking are off/);
  expect(button('Book again')).toBeDisabled();
});

test('rides that could not be loaded are not called no rides', async () => {
  await backend.setReachable(false);
  await startAt('Your rides');
  expectShown('We couldn’t load your rides');
  await backend.setReachable(true);
  expectShown('No rides yet');
});
