import { MINUTE_MS } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { backend, refusal, RIDER_ID, setOnline } from '../support';
import {
  ASSIGNED,
  button,
  CANCELLED,
  expectShown,
  holdNext,
  mockCancellation,
  mockKeepRide,
  openRide,
  PENDING,
  press,
  queryButton,
  SEARCHING,
  storeRide,
  advanceTime,
} from './support';

const confirmCancellation = async (confirmLabel = 'Cancel ride') => {
  await openRide(ASSIGNED);
  await press('Cancel ride');
  await press(confirmLabel);
};

describe('a cancellation that the partner has not confirmed', () => {
  test('reads "Cancelling…", and keeps the driver and SOS', async () => {
    await openRide({ ...ASSIGNED, cancellation: PENDING });

    expectShown('Cancelling…');
    expectShown(/a driver may still come/);
    expectShown('KA 01 AB 1234');
    expect(button('SOS')).toBeOnTheScreen();
    expect(queryButton('Cancel ride')).toBeNull();
  });

  test('reads "Cancelling…" after Hide, before the server has stored it', async () => {
    holdNext(mockCancellation(0));
    await confirmCancellation();
    await press('Hide');

    expectShown('Cancelling…');
  });

  test('closes the popup when the server takes over the retries', async () => {
    const sendReply = holdNext(mockCancellation(0));
    await confirmCancellation();
    await storeRide({ ...ASSIGNED, cancellation: PENDING });
    await sendReply({ outcome: 'cancelling' });

    expect(queryButton('Hide')).toBeNull();
    expectShown('Cancelling…');
  });

  test('can be closed after 2 minutes, with a warning', async () => {
    const closeRide = backend.callable('closeRide').mockResolvedValue({});
    await openRide({ ...SEARCHING, cancellation: PENDING });
    await advanceTime(2 * MINUTE_MS - 5000);
    expect(queryButton('Close ride')).toBeNull();

    await advanceTime(5000);
    await press('Close ride');
    expectShown(/^A driver may still come. We’ll keep trying/);
    await press('Close ride');
    expect(closeRide).toHaveBeenCalledWith({ rideId: 'ride1' });
  });
});

describe('a fee above the accepted one', () => {
  const FEE_DUE = { ...ASSIGNED, cancellation: { state: 'fee_due', fee: 50 } } as const;

  test('is asked again in the popup', async () => {
    const cancel = mockCancellation(0).mockResolvedValueOnce({ outcome: 'fee_due', fee: 50 });
    await confirmCancellation();
    expectShown('Neem Cabs charges ₹50 to cancel.');

    await press('Cancel and pay ₹50');
    expect(cancel.mock.calls).toMatchObject([[{ acceptedFee: 0 }], [{ acceptedFee: 50 }]]);
  });

  test('is asked again on the ride when it comes later', async () => {
    const cancel = mockCancellation(50);
    await openRide(FEE_DUE);
    expectShown('Your ride is still on');

    await press('Cancel and pay ₹50');
    expect(cancel.mock.calls).toEqual([[{ rideId: 'ride1', acceptedFee: 50 }]]);
  });

  test('is declined with Keep my ride', async () => {
    const keepRide = mockKeepRide();
    await openRide(FEE_DUE);
    await press('Keep my ride');

    expect(keepRide.mock.calls).toEqual([[{ rideId: 'ride1' }]]);
  });
});

describe('a failed cancellation', () => {
  const createFailedRide = reason => ({ ...ASSIGNED, cancellation: { state: 'failed', reason } });

  test.each([
    ['unanswered', 'Neem Cabs is not answering.'],
    ['refused', 'Neem Cabs refused.'],
  ])('that is %s says why and offers a retry', async (reason, expectedText) => {
    await openRide(createFailedRide(reason));

    expectShown(`We couldn’t cancel it. ${expectedText}`);
    expect(button('Try again')).toBeOnTheScreen();
  });

  test('is retried without a fee that this phone has not shown', async () => {
    const cancel = mockCancellation(30);
    await openRide(createFailedRide('unanswered'));
    await press('Try again');

    expect(cancel.mock.calls).toEqual([[{ rideId: 'ride1', acceptedFee: 0 }]]);
  });

  test('is retried with the fee that the rider accepted', async () => {
    const cancel = mockCancellation(30).mockRejectedValueOnce(refusal('partner_unavailable'));
    await confirmCancellation('Cancel and pay ₹30');
    expectShown(/The fee is ₹30/);

    await press('Try again');
    expect(cancel.mock.calls).toMatchObject([[{ acceptedFee: 30 }], [{ acceptedFee: 30 }]]);
  });

  test('cannot be retried once the trip has started', async () => {
    await openRide({ ...createFailedRide('unanswered'), status: 'on_trip' });

    expectShown(/The trip has already started/);
    expect(queryButton('Try again')).toBeNull();
  });

  test('with an expired link can be retried once the account is linked again', async () => {
    await openRide(createFailedRide('link_expired'));
    expect(button('Link account')).toBeOnTheScreen();

    await backend.put(`users/${RIDER_ID}/partnerLinks/neem`, {
      partnerId: 'neem',
      status: 'linked',
    });
    expect(button('Try again')).toBeOnTheScreen();
  });

  test('is not blamed for a later cancellation by the partner', async () => {
    const keepRide = mockKeepRide();
    await openRide(createFailedRide('unanswered'));
    await press('Keep my ride');
    await storeRide({ status: 'cancelled', cancelledBy: 'partner' });

    expect(keepRide).toHaveBeenCalledTimes(1);
    expectShown('Neem Cabs cancelled');
    expect(button('Try another partner')).toBeOnTheScreen();
  });

  test('that was never sent is dismissed without a call', async () => {
    mockCancellation(0);
    await openRide(ASSIGNED);
    await press('Cancel ride');
    await setOnline(false);
    await press('Cancel ride');
    expectShown(/^We couldn’t cancel it. You were offline/);

    await press('Keep my ride');
    expect(screen.queryByText(/couldn’t cancel|wasn’t saved/)).toBeNull();
  });
});

describe('a cancellation that gets no response', () => {
  beforeEach(async () => {
    mockCancellation(0).mockRejectedValue(new Error('The connection was reset.'));
    await confirmCancellation();
  });

  test('is shown as unknown', () => {
    expectShown('We don’t know yet');
    expect(queryButton('Keep my ride')).toBeNull();
  });

  test('is answered by the ride’s end', async () => {
    await storeRide(CANCELLED);

    expectShown('Ride cancelled');
    expect(screen.queryByText('We don’t know yet')).toBeNull();
  });

  test('is answered by a fee on the ride', async () => {
    await storeRide({ ...ASSIGNED, cancellation: { state: 'fee_due', fee: 50 } });

    expect(button('Cancel and pay ₹50')).toBeOnTheScreen();
  });

  test('has failed if the ride is unchanged after the server’s timeout', async () => {
    await advanceTime(MINUTE_MS);

    expectShown('Your ride is still on');
    expectShown(/did not get through/);
  });

  test('stays unknown while the server is unreachable', async () => {
    await backend.setReachable(false);
    await advanceTime(2 * MINUTE_MS);

    expectShown('We don’t know yet');
  });

  test('stays unknown after a retry while offline', async () => {
    await setOnline(false);
    await press('Try again');

    expectShown('We don’t know yet');
  });
});
