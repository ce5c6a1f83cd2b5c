import { toIso } from '@kitna/core';
import { act, fireEvent, renderHook, screen, within } from '@testing-library/react-native';
import { PassThrough } from 'node:stream';
import { useOnline } from '../../../src/infrastructure/connectivity';
import { compareFares, useComparison } from '../../../src/modules/quotes';
import { CompareScreen } from '../../../src/presentation/screens/compare/CompareScreen';
import {
  backend,
  INDIRANAGAR,
  refusal,
  renderScreen,
  RIDER_ID,
  setAppState,
  setOnline,
} from '../support';

const pickup = { ...INDIRANAGAR, address: 'Indiranagar' };
const drop = { lat: 12.9352, lng: 77.6245, address: 'Koramangala' };
const mysuru = { lat: 12.2958, lng: 76.6394, address: 'Mysuru' };
// The phone's clock is ten minutes ahead of the server's in every test.
const getServerTime = () => Date.now() - 600_000;

let lines: PassThrough[];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  useOnline.setState(true);
  lines = [];
  backend.callable('getQuotes').mockImplementation(async () => {
    lines.push(new PassThrough({ objectMode: true }));
    return lines.at(-1);
  });
});
afterEach(() => jest.useRealTimers());

const compare = (trip = {}) =>
  renderScreen(CompareScreen, {
    prepare: () => compareFares({ pickup, drop, rideType: 'cab', ...trip }),
  });

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

const runAndFlush = action =>
  act(async () => {
    action();
    await new Promise(setImmediate);
    await jest.advanceTimersByTimeAsync(0);
  });

const asking = (...names) =>
  runAndFlush(() =>
    lines.at(-1).write({
      asking: names.map(name => ({ id: name, name })),
      serverTime: toIso(getServerTime()),
    }),
  );

const answer = (name, fields, line = lines.at(-1)) =>
  runAndFlush(() =>
    line.write({ quotes: [{ id: name, partnerId: name, partnerName: name, ...fields }] }),
  );

const fare = (rupees, fields = {}) => ({
  status: 'ok',
  vehicleClass: 'Mini',
  vehicleKind: 'mini',
  fareMin: rupees,
  fareMax: rupees,
  paymentMethods: ['Cash', 'UPI'],
  expiresAt: toIso(getServerTime() + 120_000),
  ...fields,
});

const listed = () =>
  screen.queryAllByTestId('quote').map(row => within(row).getAllByText(/\w/)[0]?.props.children);

const press = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('each fare shows as it arrives, with no guess at a missing ETA', async () => {
  await compare();
  await asking('Neem', 'Koel', 'Slow');
  await answer('Neem', fare(180, { etaMin: 4, surge: true }));
  await answer('Koel', fare(150, { needsLink: true }));

  expect(screen.getByText('Asking 3 partners · 2 answered')).toBeOnTheScreen();
  const [first, second] = screen.getAllByTestId('quote');
  expect(first).toHaveAccessibleName(/^Koel.*Mini ?Cash · UPI ?₹150 ?Cheapest$/);
  expect(first).toHaveProp('accessibilityHint', 'Needs a linked account');
  expect(second).toHaveAccessibleName(/^Neem ?Mini · 4 min away ?Cash · UPI ?₹180.*Surge$/);
});

test.each([
  ['linked', 'Confirm'],
  ['expired', 'LinkPartner'],
])('a quote whose partner link is %s opens %s', async (status, expectedRoute) => {
  const { navigated } = await compare();
  await backend.put(`users/${RIDER_ID}/partnerLinks/Koel`, { partnerId: 'Koel', status });
  await asking('Koel');
  await answer('Koel', fare(150, { needsLink: true }));

  await press(/^Koel/);
  expect(navigated.mock.calls).toMatchObject([[{ payload: { name: expectedRoute } }]]);
});

test('chunks that are buffered together cause one store update', async () => {
  await compare();
  await asking('Neem', 'Koel', 'Tulsi');
  const observedQuoteCounts = new Set();
  renderHook(() => useComparison(({ quotes }) => void observedQuoteCounts.add(quotes.length)));

  await runAndFlush(() => {
    for (const name of ['Neem', 'Koel', 'Tulsi'])
      lines[0].write({ quotes: [{ id: name, partnerId: name, partnerName: name, ...fare(150) }] });
  });

  expect([...observedQuoteCounts]).toEqual([0, 3]);
});

test('the order holds still while a finger is on the list', async () => {
  await compare();
  await asking('Neem', 'Koel');
  await answer('Neem', fare(180));
  fireEvent(screen.getByTestId('quote'), 'touchStart');
  await answer('Koel', fare(150));
  expect(listed()).toEqual(['Neem']);

  fireEvent(screen.getByTestId('quote'), 'touchEnd');
  expect(listed()).toEqual(['Koel', 'Neem']);
});

test('a touched skeleton row stays mounted until the touch ends', async () => {
  await compare();
  await asking('Neem');
  fireEvent(screen.getByLabelText('Waiting for more fares'), 'touchStart');
  await answer('Neem', fare(180));
  fireEvent(screen.getByLabelText('Waiting for more fares'), 'touchEnd');

  expect(listed()).toEqual(['Neem']);
});

test('swapping the stops asks again, and drops answers about the old trip', async () => {
  await compare();
  await asking('Neem');
  await press('Swap pickup and drop');
  await asking('Neem', 'Koel');
  await answer('Neem', fare(99), lines[0]);
  await answer('Koel', fare(150));

  expect(backend.callable('getQuotes')).toHaveBeenLastCalledWith({
    pickup: drop,
    drop: pickup,
    rideType: 'cab',
  });
  expect(listed()).toEqual(['Koel']);
});

test.each([
  ['breaks', () => runAndFlush(() => lines[0].destroy(new Error('reset')))],
  ['ends early', () => runAndFlush(() => lines[0].end())],
  ['goes quiet', () => pass(12_000)],
  ['loses the network', () => setOnline(false)],
])('what arrived stays when the line %s', async (_name, dropLine) => {
  await compare();
  await asking('Neem', 'Koel');
  await answer('Neem', fare(180));
  await dropLine();

  expect(screen.getByText(/The connection dropped/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 partners answered')).toBeOnTheScreen();
  expect(listed()).toEqual(['Neem']);
});

test('going offline after the last answer shows the offline banner', async () => {
  await compare();
  await asking('Neem');
  await answer('Neem', fare(180));
  await setOnline(false);

  expect(screen.getByText(/Booking needs a connection/)).toBeOnTheScreen();
});

test('pressing Refresh while offline keeps the quotes', async () => {
  await compare();
  await asking('Neem', 'Koel');
  await answer('Neem', fare(180));
  await setOnline(false);

  await press('Refresh');

  expect(listed()).toEqual(['Neem']);
});

test('time in the background does not count as a quiet line', async () => {
  await compare();
  await asking('Neem', 'Koel');
  await setAppState('background');
  await pass(30_000);
  await setAppState('active');
  await pass(11_000);
  expect(screen.getByText(/Asking 2 partners/)).toBeOnTheScreen();

  await pass(1000);
  expect(screen.getByText('We couldn’t get fares')).toBeOnTheScreen();
});

test('fares expire after 120 s by the server’s clock, and Refresh asks again', async () => {
  await compare();
  await asking('Neem');
  await answer('Neem', fare(180));
  await pass(118_000);
  expect(screen.queryByText(/have expired/)).toBeNull();
  await pass(3000);
  expect(screen.getByText(/have expired/)).toBeOnTheScreen();

  await press('Refresh');
  await asking('Neem');
  await answer('Neem', fare(190));
  expect(screen.getByText('₹190')).toBeOnTheScreen();
  expect(screen.queryByText(/have expired/)).toBeNull();
});

test('a cab trip over 80 km offers Outstation in one tap', async () => {
  await compare({ drop: mysuru });
  expect(backend.callable('getQuotes')).not.toHaveBeenCalled();

  await press('See outstation fares');
  expect(backend.callable('getQuotes')).toHaveBeenCalledWith({
    pickup,
    drop: mysuru,
    rideType: 'outstation',
    scheduledAt: expect.any(String),
  });
});

test.each([
  ['Nobody serves this yet', () => asking()],
  [
    'No fares right now',
    async () => {
      await asking('Neem');
      await answer('Neem', { status: 'unavailable', reason: 'error' });
    },
  ],
  ['We couldn’t get fares', () => runAndFlush(() => lines[0].end())],
  ['Not yet in your city', () => runAndFlush(() => lines[0].destroy(refusal('city_unsupported')))],
])('a comparison can end in “%s”', async (title, end) => {
  await compare();
  await end();
  expect(screen.getByText(title)).toBeOnTheScreen();
});
