import { HOUR_MS, toIso } from '@kitna/core';
import { backend } from '../support';
import {
  button,
  expectShown,
  mockCancellation,
  NINE_IST,
  openRide,
  PENDING,
  press,
  queryButton,
  storeRide,
} from './support';

const CANCELLED_BY_PARTNER = {
  status: 'cancelled',
  cancelledBy: 'partner',
  safetyUntil: toIso(NINE_IST + HOUR_MS),
} as const;

describe('a trip that its partner cancels', () => {
  const ENDED_EARLY = { ...CANCELLED_BY_PARTNER, startedAt: toIso(NINE_IST) };

  beforeEach(() => openRide(ENDED_EARLY));

  test('keeps SOS, the plate and sharing', () => {
    expectShown('The trip ended early');
    expectShown('KA 01 AB 1234');
    expect(button('SOS')).toBeOnTheScreen();
    expect(button('Share trip')).toBeOnTheScreen();
  });

  test('is closed only after a confirmation', async () => {
    const closeRide = backend.callable('closeRide').mockResolvedValue({});
    await press('Close ride');
    expectShown(/^Do this only once you are out of the vehicle/);
    expect(closeRide).not.toHaveBeenCalled();

    await press('Close ride');
    expect(closeRide).toHaveBeenCalledWith({ rideId: 'ride1' });
  });

  test('loses SOS once it is closed', async () => {
    await storeRide({ ...ENDED_EARLY, safetyUntil: undefined });

    expect(queryButton('SOS')).toBeNull();
  });
});

test('a ride that its partner cancels before the pickup keeps SOS until Close', async () => {
  const closeRide = backend.callable('closeRide').mockResolvedValue({});
  await openRide(CANCELLED_BY_PARTNER);
  expect(button('SOS')).toBeOnTheScreen();

  await press('Close');
  expect(closeRide).toHaveBeenCalledWith({ rideId: 'ride1' });
});

test('a booking that was never sent says so', async () => {
  await openRide({ status: 'failed', endReason: 'not_sent', driver: undefined });

  expectShown(/^Kitna could not send your booking to Neem Cabs/);
});

test.each([
  { status: 'failed', endReason: 'closed_while_cancelling' },
  { status: 'failed', endReason: 'partner_silent' },
  { status: 'no_driver' },
] as const)('the ending %j says that a driver may still come', async ending => {
  await openRide({ ...ending, cancellation: PENDING });

  expectShown('A driver may still come');
  expectShown('We are still cancelling with Neem Cabs.');
  expect(button('Try another partner')).toBeOnTheScreen();
});

test('an ended ride whose cancellation has a fee offers to pay it', async () => {
  const cancel = mockCancellation(30);
  await openRide({ status: 'no_driver', cancellation: { state: 'fee_due', fee: 30 } });
  await press('Cancel and pay ₹30');

  expect(cancel.mock.calls).toEqual([[{ rideId: 'ride1', acceptedFee: 30 }]]);
});

test('an ended ride whose cancellation failed says so', async () => {
  await openRide({ status: 'no_driver', cancellation: { state: 'failed', reason: 'refused' } });

  expectShown('We couldn’t cancel it. Neem Cabs refused.');
  expect(queryButton('Keep my ride')).toBeNull();
});

test('booking at a fare that was named late keeps the note for the driver', async () => {
  const offeredFare = { fareMin: 200, fareMax: 210 };
  await openRide({ status: 'failed', endReason: 'price_changed', offeredFare, note: 'Gate 3' });
  await press('Accept and book');

  expect(backend.callable('bookRide').mock.calls).toMatchObject([[{ note: 'Gate 3' }]]);
});
