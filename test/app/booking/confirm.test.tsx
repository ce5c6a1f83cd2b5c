import { MINUTE_MS, QUOTE_LIFETIME_MS, riseNeedsConsent, toIso, type Trip } from '@kitna/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { syncClock } from '../../../src/infrastructure/clock';
import { ConfirmScreen } from '../../../src/presentation/screens/confirm/ConfirmScreen';
import { COMMUTE, INDIRANAGAR, KORAMANGALA, northOf } from '../../functions/support/samples';
import { backend, refusal, renderScreen, RIDER_ID, setOnline } from '../support';
import {
  aQuote,
  button,
  MOBILE,
  press,
  skip,
  storeMobile,
  storeRide,
  advanceTime,
} from './support';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.useFakeTimers();

const bookRide = () => backend.callable('bookRide');
const getQuotes = () => backend.callable('getQuotes');

const partnerAsks = (fare: number) => {
  getQuotes().mockImplementation(async () => ({ quotes: [aQuote(fare)] }));
  bookRide().mockImplementation(async ({ quote }) =>
    riseNeedsConsent(quote, aQuote(fare))
      ? { outcome: 'price_changed', quote: aQuote(fare) }
      : { outcome: 'booked', rideId: 'ride1' },
  );
};

const openConfirm = async ({ trip = COMMUTE as Trip, prepare = storeMobile } = {}) => {
  partnerAsks(200);
  const { navigated } = await renderScreen(ConfirmScreen, {
    params: { trip, quote: aQuote(200) },
    prepare,
  });
  const wentTo = (name: string) =>
    JSON.stringify(navigated.mock.calls).includes(`"name":"${name}"`);
  return { wentTo };
};

const movePin = async (stopName: string, { lat, lng }: { lat: number; lng: number }) => {
  await act(async () => screen.getByTestId('map').props.onDragEnd({ lat, lng }));
  await advanceTime(1000);
  await press(`Confirm ${stopName}`);
};

beforeEach(() => syncClock(toIso(Date.now())));

test.each([
  [[220], 'books'],
  [[221], 'asks'],
  [[216, 233], 'asks'],
  [[150, 218], 'asks'],
])('accepted ₹200, then refreshed to %j: %s', async (fares, outcome) => {
  const { wentTo } = await openConfirm();
  for (const fare of fares) {
    partnerAsks(fare);
    await skip(QUOTE_LIFETIME_MS);
    expect(screen.getByText(`₹${fare}`)).toBeOnTheScreen();
  }
  await press(/^Book for/);

  expect(wentTo('Ride')).toBe(outcome === 'books');
  if (outcome === 'asks') await press('Accept and book');
  expect(wentTo('Ride')).toBe(true);
});

test.each([-7, 7])('a phone clock %i minutes off refreshes once, at 120 s', async minutes => {
  syncClock(toIso(Date.now() - minutes * MINUTE_MS));
  await openConfirm();
  await skip(QUOTE_LIFETIME_MS - 3000);
  expect(getQuotes()).not.toHaveBeenCalled();

  await advanceTime(5000);
  expect(getQuotes().mock.calls).toEqual([[{ ...COMMUTE, partnerId: 'neem' }]]);
  expect(button(/^Book for/)).toBeEnabled();
});

test('a class that has gone is not swapped for another', async () => {
  const { wentTo } = await openConfirm();
  getQuotes().mockResolvedValue({
    quotes: [aQuote(190, { id: 'neem:suv:suv', vehicleClass: 'SUV' })],
  });
  await skip(QUOTE_LIFETIME_MS);

  expect(screen.getByText('This ride is no longer on offer.')).toBeOnTheScreen();
  expect(button(/^Book for/)).toBeDisabled();
  await press('Compare again');
  expect(wentTo('Compare')).toBe(true);
});

test('Book is off once the server has said that the offer has gone', async () => {
  await openConfirm();
  backend.callable('bookRide').mockRejectedValueOnce(refusal('offer_gone'));
  await press(/^Book for/);

  expect(button(/^Book for/)).toBeDisabled();
});

test('a failed refresh keeps Book off until another succeeds', async () => {
  await openConfirm();
  getQuotes().mockResolvedValueOnce({ quotes: [{ status: 'unavailable', reason: 'timeout' }] });
  await skip(QUOTE_LIFETIME_MS);
  expect(button(/^Book for/)).toBeDisabled();

  await press('Try again');
  expect(button(/^Book for/)).toBeEnabled();
});

test('hammering Book sends one request, and a retry after a lost reply sends the same key', async () => {
  const { wentTo } = await openConfirm();
  bookRide().mockRejectedValueOnce(new Error('The line dropped.'));
  const book = button(/^Book for/);
  await act(async () => {
    for (let taps = 0; taps < 10; taps++) fireEvent.press(book);
  });
  expect(bookRide()).toHaveBeenCalledTimes(1);

  expect(screen.getByText(/We don’t know yet/)).toBeOnTheScreen();
  await press(/^Book for/);
  const [[first], [second]] = bookRide().mock.calls;
  expect(first.bookingKey).toMatch(/^[\w-]{36}$/);
  expect(second).toEqual(first);
  expect(wentTo('Ride')).toBe(true);
});

test.each([
  ['link_required', 'Link account', 'LinkPartner'],
  ['ride_active', 'View ride', 'Ride'],
  ['payment_unsupported', 'Compare again', 'Compare'],
  ['schedule_too_soon', 'Compare again', 'Compare'],
])('the refusal %s offers "%s"', async (reason, wayOn, destination) => {
  await storeRide({ id: 'earlier' });
  const { wentTo } = await openConfirm();
  bookRide().mockRejectedValue(refusal(reason));
  await press(/^Book for/);
  expect(wentTo(destination)).toBe(false);

  await press(wayOn);
  expect(wentTo(destination)).toBe(true);
});

test('Book is off while offline, and says why', async () => {
  await openConfirm();
  await setOnline(false);
  expect(button(/^Book for/)).toBeDisabled();
  expect(screen.getByText(/Booking needs a connection/)).toBeOnTheScreen();

  await setOnline(true);
  expect(button(/^Book for/)).toBeEnabled();
});

test('the mobile number is checked, kept while its popup is closed, and saved', async () => {
  const type = (text: string) =>
    act(async () => fireEvent.changeText(screen.getByLabelText('Mobile number'), text));
  await openConfirm({ prepare: async () => {} });
  await press(/^Book for/);
  await type('58765 43210');
  await press('Save and book');
  expect(screen.getByText(/start with 6, 7, 8 or 9/)).toBeOnTheScreen();

  await type('098765-43210');
  await press('Not now');
  expect(bookRide()).not.toHaveBeenCalled();
  await press(/^Book for/);
  await press('Save and book');
  expect(bookRide()).toHaveBeenCalledWith(expect.objectContaining({ phone: MOBILE }));
  expect(backend.read(`users/${RIDER_ID}`)).toMatchObject({ phone: MOBILE });
});

test.each([
  ['neem', 'UPI', 'UPI'],
  ['neem', 'A wallet it has dropped', 'Cash'],
  ['koel', 'UPI', 'Cash'],
])('after paying %s with %s, Neem Cabs starts on %s', async (partnerId, paymentMethod, name) => {
  await storeRide({ status: 'completed', partnerId, paymentMethod });
  await openConfirm();
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('an approximate stop is pinned first, and a moved pin meets the rules and a new fare', async () => {
  await openConfirm({ trip: { ...COMMUTE, drop: { ...KORAMANGALA, approx: true } } });
  expect(screen.queryByRole('button', { name: /^Book for/ })).toBeNull();
  await press('Check drop pin');
  await movePin('drop', northOf(INDIRANAGAR, 100));
  expect(screen.getByText('Pickup and drop are too close.')).toBeOnTheScreen();
  expect(button(/^Book for/)).toBeDisabled();

  const drop = northOf(KORAMANGALA, 900);
  partnerAsks(180);
  await press('Move pin');
  await movePin('drop', drop);
  await press(/^Book for/);
  expect(bookRide().mock.calls).toMatchObject([
    [{ trip: { drop: { lat: drop.lat } }, quote: { fareMax: 180 } }],
  ]);
});

test('an approximate pickup is booked at its moved pin', async () => {
  const movedPickup = northOf(INDIRANAGAR, 300);
  await openConfirm({ trip: { ...COMMUTE, pickup: { ...INDIRANAGAR, approx: true } } });
  await press('Check pickup pin');
  await movePin('pickup', movedPickup);
  await press(/^Book for/);
  expect(bookRide().mock.calls).toMatchObject([[{ trip: { pickup: { lat: movedPickup.lat } } }]]);
});

test('the map has a marker at each stop', async () => {
  await openConfirm();
  expect(screen.getByTestId('map').props.markers).toMatchObject([
    { kind: 'pickup', lat: INDIRANAGAR.lat, lng: INDIRANAGAR.lng },
    { kind: 'drop', lat: KORAMANGALA.lat, lng: KORAMANGALA.lng },
  ]);
});

test('dismissing the price prompt does not accept the higher fare', async () => {
  const { wentTo } = await openConfirm();
  partnerAsks(240);
  await press(/^Book for/);
  await act(async () => fireEvent(screen.getByText('The fare has gone up'), 'accessibilityEscape'));

  await press(/^Book for/);
  expect(screen.getByText('The fare has gone up')).toBeOnTheScreen();
  expect(wentTo('Ride')).toBe(false);
});
