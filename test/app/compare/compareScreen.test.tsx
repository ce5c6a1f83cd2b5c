import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useComparison } from '../../../src/modules/quotes';
import { aRide } from '../../functions/support/samples';
import { BENGALURU } from '../plan/support';
import { backend, refusal, RIDER_ID, setAppState, setOnline } from '../support';
import {
  TRIP,
  advanceTime,
  createChunk,
  createFare,
  getListedPartners,
  press,
  renderCompare,
  runAndFlush,
  sendComparison,
  sendOpening,
  sendQuotes,
  streams,
} from './support';

const MYSURU = { lat: 12.2958, lng: 76.6394, address: 'Mysuru' };

test('each fare shows as it arrives, with no guess at a missing ETA', async () => {
  await renderCompare();
  await sendOpening('Neem', 'Koel', 'Slow');
  await sendQuotes('Neem', createFare(180, { etaMin: 4, surge: true }));
  await sendQuotes('Koel', createFare(150, { needsLink: true }));

  expect(screen.getByText('Asking 3 partners · 2 answered')).toBeOnTheScreen();
  const [first, second] = screen.getAllByTestId('quote');
  expect(first).toHaveAccessibleName(/Koel.*Mini ?Link account · Cash · UPI ?₹150 ?Cheapest$/);
  expect(second).toHaveAccessibleName(
    /Neem ?Mini · 4 min away ?Cash · UPI ?₹180.*Surge ?₹30 more$/,
  );
});

test.each([
  ['linked', 'Confirm'],
  ['expired', 'LinkPartner'],
])('a quote whose partner link is %s opens %s', async (status, expectedRoute) => {
  const { navigated } = await renderCompare();
  await backend.put(`users/${RIDER_ID}/partnerLinks/Koel`, { partnerId: 'Koel', status });
  await sendOpening('Koel');
  await sendQuotes('Koel', createFare(150, { needsLink: true }));

  await press(/Koel/);
  expect(navigated.mock.calls).toMatchObject([[{ payload: { name: expectedRoute } }]]);
});

test('chunks that are buffered together cause one store update', async () => {
  await renderCompare();
  await sendOpening('Neem', 'Koel', 'Tulsi');
  const observedQuoteCounts = new Set();
  renderHook(() => observedQuoteCounts.add(useComparison(TRIP).quotes.length));

  await runAndFlush(() => {
    for (const name of ['Neem', 'Koel', 'Tulsi'])
      streams[0].write(createChunk(name, createFare(150)));
  });

  expect([...observedQuoteCounts]).toEqual([0, 3]);
});

test('the order holds still while a finger is on the list', async () => {
  await renderCompare();
  await sendOpening('Neem', 'Koel');
  await sendQuotes('Neem', createFare(180));
  fireEvent(screen.getByTestId('quote'), 'touchStart');
  await sendQuotes('Koel', createFare(150));
  expect(getListedPartners()).toEqual(['Neem']);

  fireEvent(screen.getByTestId('quote'), 'touchEnd');
  expect(getListedPartners()).toEqual(['Koel', 'Neem']);
});

test('a touched skeleton row stays mounted until the touch ends', async () => {
  await renderCompare();
  await sendOpening('Neem');
  fireEvent(screen.getByLabelText('Waiting for more fares'), 'touchStart');
  await sendQuotes('Neem', createFare(180));
  fireEvent(screen.getByLabelText('Waiting for more fares'), 'touchEnd');

  expect(getListedPartners()).toEqual(['Neem']);
});

test('swapping the stops asks again, and drops answers about the old trip', async () => {
  await renderCompare();
  await sendOpening('Neem');
  await press('Swap pickup and drop');
  await sendOpening('Neem', 'Koel');
  await runAndFlush(() => streams[0].write(createChunk('Neem', createFare(99))));
  await sendQuotes('Koel', createFare(150));

  expect(backend.callable('getQuotes')).toHaveBeenLastCalledWith({
    pickup: TRIP.drop,
    drop: TRIP.pickup,
    rideType: 'cab',
    extraRideTypes: ['auto'],
  });
  expect(getListedPartners()).toEqual(['Koel']);
});

test.each([
  ['breaks', () => runAndFlush(() => streams[0].destroy(new Error('reset')))],
  ['ends early', () => runAndFlush(() => streams[0].end())],
  ['goes quiet', () => advanceTime(12_000)],
  ['loses the network', () => setOnline(false)],
])('what arrived stays when the stream %s', async (_name, interruptStream) => {
  await renderCompare();
  await sendOpening('Neem', 'Koel');
  await sendQuotes('Neem', createFare(180));
  await interruptStream();

  expect(screen.getByText(/The connection dropped/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 partners answered')).toBeOnTheScreen();
  expect(getListedPartners()).toEqual(['Neem']);
});

test('going offline after the last answer shows the offline banner', async () => {
  await renderCompare();
  await sendOpening('Neem');
  await sendQuotes('Neem', createFare(180));
  await setOnline(false);

  expect(screen.getByText(/Booking needs a connection/)).toBeOnTheScreen();
});

test('pressing Refresh while offline keeps the quotes', async () => {
  await renderCompare();
  await sendOpening('Neem', 'Koel');
  await sendQuotes('Neem', createFare(180));
  await setOnline(false);

  await press('Refresh');

  expect(getListedPartners()).toEqual(['Neem']);
});

test('a swap made offline is compared once the phone is online', async () => {
  await renderCompare();
  await setOnline(false);
  await press('Swap pickup and drop');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await setOnline(true);
  await sendComparison({ Neem: createFare(180) });
  expect(getListedPartners()).toEqual(['Neem']);
});

test('an active ride is reported before a fare is chosen, with a way to it', async () => {
  const { navigated } = await renderCompare();
  await backend.put(`users/${RIDER_ID}/rides/ride1`, aRide());
  expect(screen.getByText(/You already have a ride under way/)).toBeOnTheScreen();

  await press('View ride');
  expect(navigated.mock.calls).toMatchObject([[{ payload: { params: { rideId: 'ride1' } } }]]);
});

test('time in the background does not count towards the idle timeout', async () => {
  await renderCompare();
  await sendOpening('Neem', 'Koel');
  await setAppState('background');
  await advanceTime(30_000);
  await setAppState('active');
  await advanceTime(11_000);
  expect(screen.getByText(/Asking 2 partners/)).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText('We couldn’t get fares')).toBeOnTheScreen();
});

test('fares expire after 120 s by the server’s clock, and Refresh asks again', async () => {
  await renderCompare();
  await sendOpening('Neem');
  await sendQuotes('Neem', createFare(180));
  await advanceTime(118_000);
  expect(screen.queryByText(/have expired/)).toBeNull();
  await advanceTime(3000);
  expect(screen.getByText(/have expired/)).toBeOnTheScreen();

  await press('Refresh');
  await sendOpening('Neem');
  await sendQuotes('Neem', createFare(190));
  expect(screen.getByText('₹190')).toBeOnTheScreen();
  expect(screen.queryByText(/have expired/)).toBeNull();
});

test('a cab trip over 80 km offers Outstation in one tap', async () => {
  await backend.put('cities/bengaluru', BENGALURU);
  const { navigated } = await renderCompare({ drop: MYSURU });
  expect(backend.callable('getQuotes')).not.toHaveBeenCalled();

  await press('See outstation fares');
  const trip = { pickup: TRIP.pickup, drop: MYSURU, rideType: 'outstation' };
  expect(navigated.mock.lastCall).toMatchObject([
    { payload: { name: 'Schedule', params: { trip } } },
  ]);
});

test.each([
  ['Nobody serves this yet', () => sendOpening()],
  [
    'No fares right now',
    async () => {
      await sendOpening('Neem');
      await sendQuotes('Neem', { status: 'unavailable', reason: 'error' });
    },
  ],
  ['We couldn’t get fares', () => runAndFlush(() => streams[0].end())],
  [
    'Not yet in your city',
    () => runAndFlush(() => streams[0].destroy(refusal('city_unsupported'))),
  ],
])('a comparison can end in “%s”', async (title, end) => {
  await renderCompare();
  await end();
  expect(screen.getByText(title)).toBeOnTheScreen();
});
