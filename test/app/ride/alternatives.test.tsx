import { DAY_MS, QUOTE_LIFETIME_MS, toIso } from '@kitna/core';
import { act } from '@testing-library/react-native';
import { updateFilters } from '../../../src/modules/quotes';
import { COMMUTE } from '../../functions/support/samples';
import { backend, refusal, setOnline } from '../support';
import {
  ASSIGNED,
  button,
  CANCELLED,
  createQuote,
  expectShown,
  getListedPartners,
  launchOnRide,
  mockCancellation,
  mockQuotes,
  NINE_IST,
  NO_DRIVER,
  openRide,
  PENDING,
  press,
  pressAndNavigate,
  SEARCHING,
  storeRide,
  advanceTime,
  waitForQuotes,
} from './support';

const EXPECTED_PARTNERS = ['Jamun', 'Tulsi', 'Champa'];

const openRideWithQuotes = async fields => {
  const { navigated } = await openRide(fields);
  await waitForQuotes();
  return navigated;
};

beforeEach(() => void mockQuotes());

describe('on an ending', () => {
  test.each([
    NO_DRIVER,
    { status: 'cancelled', cancelledBy: 'partner' },
    { status: 'failed', endReason: 'partner_refused' },
    { status: 'failed', endReason: 'not_sent' },
    { status: 'failed', endReason: 'price_changed', offeredFare: { fareMin: 200, fareMax: 200 } },
  ])('%j lists three other partners', async ending => {
    await openRideWithQuotes(ending);

    expect(getListedPartners()).toEqual(EXPECTED_PARTNERS);
  });

  test('each fare says why it is listed', async () => {
    await openRideWithQuotes(NO_DRIVER);

    expect(button(/Jamun/)).toHaveTextContent(/Lowest cab fare/);
    expect(button(/Tulsi/)).toHaveTextContent(/Lowest auto fare/);
    expect(button(/Champa/)).toHaveTextContent(/Soonest/);
  });

  test('a fare opens Confirm for its own ride type', async () => {
    const navigated = await openRideWithQuotes(NO_DRIVER);
    await press(/Tulsi/);

    expect(navigated.mock.lastCall?.[0].payload).toMatchObject({
      name: 'Confirm',
      params: { trip: { ...COMMUTE, rideType: 'auto' }, quote: { partnerId: 'tulsi' } },
    });
  });

  test('the rider’s own cancellation requests no fares', async () => {
    await openRideWithQuotes(CANCELLED);

    expect(backend.callable('getQuotes')).not.toHaveBeenCalled();
  });

  test('the fares are refreshed when they expire', async () => {
    await openRideWithQuotes(NO_DRIVER);
    mockQuotes(() => [createQuote('Koel', 390)]);
    await advanceTime(QUOTE_LIFETIME_MS);

    expect(getListedPartners()).toEqual(['Koel']);
  });

  test('a scheduled ride is compared for the same time', async () => {
    const trip = { ...COMMUTE, scheduledAt: toIso(NINE_IST + DAY_MS) };
    await openRideWithQuotes({ status: 'cancelled', cancelledBy: 'partner', trip });

    expectShown('Available for the same time');
    expect(backend.callable('getQuotes').mock.calls).toMatchObject([[trip]]);
  });

  test('after a trip has started, the list names the pickup that it prices', async () => {
    await openRideWithQuotes({ status: 'failed', startedAt: toIso(NINE_IST) });

    expectShown(`Available from ${COMMUTE.pickup.address}`);
  });

  test('an empty list says that no other partner has a fare', async () => {
    mockQuotes(() => [createQuote('Neem', 100)]);
    await openRideWithQuotes(NO_DRIVER);

    expectShown('No other partner has a fare right now.');
  });

  test('filters that hide every fare can be cleared', async () => {
    await openRideWithQuotes(NO_DRIVER);
    await act(async () => updateFilters({ paymentMethod: 'Paytm' }));
    await press('Clear filters');

    expect(getListedPartners()).toEqual(EXPECTED_PARTNERS);
  });

  test('a failed request can be sent again', async () => {
    backend.callable('getQuotes').mockRejectedValueOnce(refusal('rate_limited'));
    await openRideWithQuotes(NO_DRIVER);
    await press('Refresh');
    await waitForQuotes();

    expect(getListedPartners()).toEqual(EXPECTED_PARTNERS);
  });

  test('going offline replaces the fares with a notice', async () => {
    await openRideWithQuotes(NO_DRIVER);
    await setOnline(false);

    expectShown(/fares need a connection/);
    expect(getListedPartners()).toEqual([]);
  });

  test('Try another partner lists the ride’s partner last', async () => {
    await launchOnRide(SEARCHING);
    await storeRide(NO_DRIVER);
    await pressAndNavigate('Try another partner');

    expect(getListedPartners()).toEqual(['Jamun', 'Koel', 'Champa', 'Neem']);
  });
});

describe('on Searching', () => {
  const SLOW_SEARCH = { ...SEARCHING, createdAt: toIso(NINE_IST - 45_000) };

  const startSwitch = async (confirmLabel = 'Cancel and switch') => {
    const navigated = await openRideWithQuotes(SLOW_SEARCH);
    await press(/Jamun/);
    await press(confirmLabel);
    return navigated;
  };

  test('the fares are requested and shown only after 45 s', async () => {
    await openRide(SEARCHING);
    await advanceTime(44_000);
    expect(backend.callable('getQuotes')).not.toHaveBeenCalled();

    await advanceTime(1000);
    await waitForQuotes();
    expect(getListedPartners()).toEqual(EXPECTED_PARTNERS);
  });

  test('a switch opens Confirm only once the partner has cancelled', async () => {
    mockCancellation(0).mockResolvedValue({ outcome: 'cancelling' });
    const navigated = await startSwitch();
    await storeRide({ ...SLOW_SEARCH, cancellation: PENDING });
    expect(navigated).not.toHaveBeenCalled();

    await storeRide(CANCELLED);
    expect(navigated.mock.calls).toMatchObject([
      [{ payload: { name: 'Confirm', params: { quote: { partnerId: 'jamun' } } } }],
    ]);
  });

  test('a switch asks for consent to a fee', async () => {
    const cancel = mockCancellation(30);
    await startSwitch('Cancel and pay ₹30');

    expect(cancel.mock.calls).toEqual([[{ rideId: 'ride1', acceptedFee: 30 }]]);
  });

  test('a switch continues after a retry', async () => {
    mockCancellation(0).mockRejectedValueOnce(refusal('partner_unavailable'));
    const navigated = await startSwitch();
    await press('Try again');
    await storeRide(CANCELLED);

    expect(navigated.mock.calls).toMatchObject([[{ payload: { name: 'Confirm' } }]]);
  });

  test('Keep my ride abandons the switch', async () => {
    mockCancellation(0).mockRejectedValueOnce(refusal('partner_unavailable'));
    const navigated = await startSwitch();
    await press('Keep my ride');
    await storeRide(CANCELLED);

    expect(navigated).not.toHaveBeenCalled();
  });

  test('a ride that is closed while cancelling does not open Confirm', async () => {
    mockCancellation(0).mockResolvedValue({ outcome: 'cancelling' });
    const navigated = await startSwitch();
    await storeRide({
      status: 'failed',
      endReason: 'closed_while_cancelling',
      cancellation: PENDING,
    });

    expect(navigated).not.toHaveBeenCalled();
  });

  test('a driver who is assigned while the rider decides is announced', async () => {
    mockCancellation(0);
    await openRideWithQuotes(SLOW_SEARCH);
    await press(/Jamun/);
    await storeRide(ASSIGNED);

    expectShown('Neem Cabs has just found you a driver.');
  });
});
