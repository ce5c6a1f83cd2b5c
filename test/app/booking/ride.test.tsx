import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, type Ride } from '@kitna/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { COMMUTE } from '../../functions/support/samples';
import { backend, refusal, renderApp, RIDER_ID, setAppState } from '../support';
import { expectShown, NINE_IST, openRide } from './rideScreen';
import { button, press, skip, storeRide, advanceTime } from './support';

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(NINE_IST));

test.each<[Partial<Ride>, string]>([
  [{ status: 'no_driver' }, 'No driver found'],
  [{ status: 'failed' }, 'This ride fell through'],
  [{ status: 'failed', endReason: 'partner_refused' }, 'Neem Cabs could not take this booking.'],
  [{ status: 'failed', endReason: 'partner_silent' }, 'No news from Neem Cabs'],
  [{ status: 'failed', endReason: 'link_expired' }, 'Link Neem Cabs again'],
  [{ status: 'cancelled', cancelledBy: 'partner', cancelFee: 40 }, 'Cancellation fee: ₹40'],
  [
    { status: 'cancelled', cancelledBy: 'partner', endReason: 'driver_dropped' },
    'Your driver dropped out',
  ],
])('the ending %j shows "%s" and compares the same trip again', async (ending, words) => {
  await openRide(ending);
  expectShown(words);
  await press('Try another partner');
  expect(backend.callable('getQuotes')).toHaveBeenCalledWith(expect.objectContaining(COMMUTE));
});

test('a price named late is offered, and accepting it books at that price', async () => {
  const offeredFare = { fareMin: 200, fareMax: 210 };
  const bookRide = backend
    .callable('bookRide')
    .mockResolvedValue({ outcome: 'booked', rideId: 'ride2' });
  const { navigated } = await openRide({
    status: 'failed',
    endReason: 'price_changed',
    offeredFare,
  });
  expect(screen.getByLabelText('Was ₹150–170, now ₹200–210')).toBeOnTheScreen();

  await press('Accept and book');
  expect(bookRide.mock.calls).toMatchObject([
    [{ trip: COMMUTE, quote: { ...offeredFare, vehicleClass: 'Mini' } }],
  ]);
  expect(JSON.stringify(navigated.mock.calls)).toContain('ride2');
});

test('accepting a late fare with a lower fareMax keeps the fareMax that was quoted', async () => {
  const bookRide = backend.callable('bookRide');
  const offeredFare = { fareMin: 168, fareMax: 168 };
  await openRide({ status: 'failed', endReason: 'price_changed', fareMax: 200, offeredFare });

  await press('Accept and book');

  expect(bookRide.mock.calls).toMatchObject([[{ quote: { fareMin: 168, fareMax: 200 } }]]);
});

test('an unknown fee is not called free, before cancelling or after', async () => {
  const cancelRide = backend.callable('cancelRide');
  cancelRide
    .mockResolvedValueOnce({ outcome: 'fee_due', fee: null })
    .mockResolvedValue({ outcome: 'cancelled' });
  await openRide({ status: 'searching', driver: undefined });
  await press('Cancel request');
  expectShown(/They may charge one/);

  await press('Cancel ride');
  expect(cancelRide.mock.calls).toEqual([
    [{ rideId: 'ride1', feeOnly: true }],
    [{ rideId: 'ride1', acceptsUnknownFee: true }],
  ]);
  await storeRide({ status: 'cancelled', cancelledBy: 'rider' });
  expectShown('Neem Cabs has not said whether there is a fee');
});

test('a fee that becomes unknown is asked again', async () => {
  backend
    .callable('cancelRide')
    .mockResolvedValueOnce({ outcome: 'fee_due', fee: 30 })
    .mockResolvedValue({ outcome: 'fee_due', fee: null });
  await openRide({ status: 'arriving' });
  await press('Cancel ride');
  await press('Cancel and pay ₹30');

  expectShown(/They may charge one/);
  expect(button('Cancel ride')).toBeOnTheScreen();
});

test('a trip that starts while the rider is deciding can no longer be cancelled', async () => {
  backend.callable('cancelRide').mockResolvedValue({ outcome: 'fee_due', fee: 0 });
  await openRide({ status: 'arriving' });
  await press('Cancel ride');
  await storeRide({ status: 'on_trip' });

  expectShown(/can no longer be cancelled/);
  expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
});

test('a silent partner leaves the trip on screen, to be closed after 15 minutes', async () => {
  backend.callable('closeRide').mockResolvedValue({});
  await openRide({ status: 'on_trip', etaMin: 9, silentSince: toIso(NINE_IST) });
  await skip(14 * MINUTE_MS);
  await advanceTime(5000);
  expectShown(/^No news since 09:00/);
  expectShown('KA 01 AB 1234');
  expect(screen.queryByText(/9 min|Close ride/)).toBeNull();

  await advanceTime(MINUTE_MS);
  await press('Close ride');
  expect(backend.callable('closeRide')).not.toHaveBeenCalled();
  await press('Close ride');
  expect(backend.callable('closeRide')).toHaveBeenCalledWith({ rideId: 'ride1' });
});

test('a trip that its partner never ends can be closed 12 hours past its span', async () => {
  await openRide({ status: 'on_trip', startedAt: toIso(NINE_IST) });
  await skip(13 * HOUR_MS - MINUTE_MS);
  await storeRide({ createdAt: toIso(NINE_IST), startedAt: toIso(NINE_IST) });
  await advanceTime(5000);
  expect(screen.queryByRole('button', { name: 'Close ride' })).toBeNull();

  await advanceTime(MINUTE_MS);
  expect(button('Close ride')).toBeOnTheScreen();
});

test('a link that expires during a ride can be renewed from it', async () => {
  const { navigated } = await openRide({ status: 'arriving' });
  await backend.put(`users/${RIDER_ID}/partnerLinks/neem`, {
    partnerId: 'neem',
    status: 'expired',
  });
  await press('Link again');
  expect(navigated.mock.calls).toMatchObject([[{ payload: { name: 'LinkPartner' } }]]);
});

test('tomorrow’s ride stays scheduled when its driver drops out tonight', async () => {
  await openRide({
    status: 'assigned',
    trip: { ...COMMUTE, rideType: 'outstation', scheduledAt: toIso(NINE_IST + DAY_MS) },
    driver: undefined,
    driverChanged: true,
    driverDeadline: toIso(NINE_IST + DAY_MS + 3 * MINUTE_MS),
  });
  expectShown('Scheduled');
  expectShown(/Tomorrow, 09:00/);
  expectShown(/Your driver dropped out/);
  expect(screen.queryByText(/keep looking/)).toBeNull();
});

test('Summary waits for the final fare, and follows a change to it', async () => {
  await openRide({ status: 'completed' });
  expectShown('Final fare on its way');
  await storeRide({ status: 'completed', fareFinal: 162 });
  expectShown('Within the ₹150–170 estimate');
  await storeRide({ status: 'completed', fareFinal: 195 });
  expectShown('₹195');
  expectShown('₹25 above the ₹150–170 estimate');
});

test('a rating that was not saved says so and is not shown as given', async () => {
  backend.callable('rateRide').mockRejectedValue(refusal('rate_limited'));
  await openRide({ status: 'completed', fareFinal: 162 });
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: '5 stars' })));

  expectShown(/^Your rating wasn’t saved/);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('the app opens on the active ride, and returns to it once when it ends in the background', async () => {
  await storeRide({ status: 'arriving', etaMin: 3 });
  await renderApp();
  await screen.findByRole('button', { name: 'Minimise' });
  await press('Minimise');
  await advanceTime(2000);
  expect(button(/^Live ride: Arriving in 3 min/)).toBeOnTheScreen();

  await setAppState('background');
  await storeRide({ status: 'completed', fareFinal: 162 });
  await setAppState('active');
  expectShown('₹162');

  await press('Done');
  await advanceTime(2000);
  expect(button('Open menu')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Live ride/ })).toBeNull();
});

test('news of a cancelled ride leaves the next one on screen', async () => {
  await storeRide({ id: 'earlier', status: 'assigned' });
  await renderApp();
  await storeRide({ id: 'earlier', status: 'cancelled', cancelledBy: 'rider' });
  await press('Done');
  await advanceTime(2000);
  await storeRide({ status: 'arriving', etaMin: 3 });
  await advanceTime(2000);

  await storeRide({ id: 'earlier', status: 'cancelled', cancelledBy: 'rider', cancelFee: 30 });
  await advanceTime(2000);

  expectShown('Arriving in 3 min');
  expect(screen.queryByText(/₹30/)).toBeNull();
});
