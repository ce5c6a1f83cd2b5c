import { DAY_MS, MINUTE_MS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { COMMUTE } from '../../functions/support/samples';
import { backend, refusal } from '../support';
import {
  ASSIGNED,
  button,
  expectShown,
  mockCancellation,
  mockKeepRide,
  NINE_IST,
  openRide,
  press,
  queryButton,
  SEARCHING,
  storeRide,
  advanceTime,
} from './support';

describe('no driver at the deadline, with a fee to cancel', () => {
  beforeEach(() => openRide({ ...SEARCHING, noDriverFee: 50 }));

  test('the rider can keep waiting', async () => {
    const keepRide = mockKeepRide();
    expectShown('Neem Cabs is still looking, and charges ₹50 to cancel.');
    await press('Keep waiting');

    expect(keepRide.mock.calls).toEqual([[{ rideId: 'ride1' }]]);
  });

  test('the rider can pay the fee', async () => {
    const cancel = mockCancellation(50);
    await press('Cancel and pay ₹50');

    expect(cancel.mock.calls).toEqual([[{ rideId: 'ride1', acceptedFee: 50 }]]);
  });

  test('a choice that was not saved is reported', async () => {
    backend.callable('keepRide').mockRejectedValue(refusal('rate_limited'));
    await press('Keep waiting');

    expectShown(/^Your choice to keep the ride wasn’t saved/);
  });
});

describe('a fare that the partner raises', () => {
  const offeredFare = { fareMin: 300, fareMax: 340 };

  test('is shown at once, with Cancel under the usual fee rules', async () => {
    mockCancellation(40);
    await openRide(ASSIGNED);
    await storeRide({ ...ASSIGNED, offeredFare });
    expect(screen.getByLabelText('Was ₹150–170, now ₹300–340')).toBeOnTheScreen();

    await press('Cancel ride');
    expect(button('Cancel and pay ₹40')).toBeOnTheScreen();
  });

  test('can be accepted', async () => {
    const keepRide = mockKeepRide();
    await openRide({ ...ASSIGNED, offeredFare });
    await press('Accept fare');

    expect(keepRide.mock.calls).toEqual([[{ rideId: 'ride1', acceptedFare: offeredFare }]]);
  });

  test('has no Cancel on the trip', async () => {
    await openRide({ status: 'on_trip', offeredFare });

    expectShown('The fare has gone up');
    expectShown(/tell them from Help/);
    expect(queryButton('Cancel ride')).toBeNull();
  });
});

test('a partner that is silent from arriving leaves SOS on screen, and the ride resumes', async () => {
  await openRide({ status: 'arriving', silentSince: toIso(NINE_IST - 16 * MINUTE_MS) });
  expectShown(/^No news since 08:44/);
  expect(button('SOS')).toBeOnTheScreen();

  await storeRide({ status: 'on_trip' });
  expectShown('On your way');
  expect(screen.queryByText(/^No news/)).toBeNull();
});

test('a ride that the server has stopped updating says since when', async () => {
  await openRide({ status: 'arriving' });
  await advanceTime(90_000);

  expectShown('No news since 09:00. This may be out of date.');
});

test('a booking whose outcome the server does not know says so', async () => {
  await openRide({ ...SEARCHING, isOutcomeUnknown: true });

  expectShown(/^We don’t know yet whether Neem Cabs took your booking/);
});

describe('a driver who drops out', () => {
  beforeEach(() =>
    openRide({
      ...ASSIGNED,
      driver: undefined,
      otp: '4821',
      isReplacingDriver: true,
      driverDeadline: toIso(NINE_IST + 3 * MINUTE_MS),
    }),
  );

  test('leaves no stage lit', () => {
    expect(screen.getByLabelText('Ride progress')).toHaveAccessibilityValue({ now: 0 });
  });

  test('an OTP that came before the next driver is shown with that driver', async () => {
    await storeRide({ ...ASSIGNED, otp: '4821', driverChanged: true });

    expect(screen.getByLabelText('OTP 4 8 2 1')).toBeOnTheScreen();
  });
});

test('a partner with only a tracking page offers that page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const trackingUrl = 'https://neem.example/track/1';
  await openRide({ ...ASSIGNED, tracking: 'page', trackingUrl });
  expectShown('Neem Cabs shows the vehicle’s position only on its own page.');

  await press('Open page');
  expect(openUrl).toHaveBeenCalledWith(trackingUrl);
});

test('a partner with no tracking says so', async () => {
  await openRide({ ...ASSIGNED, tracking: 'none' });

  expectShown('Neem Cabs does not share the vehicle’s position.');
  expect(queryButton('Open page')).toBeNull();
});

test.each([
  ['Not confirmed yet', 'No driver yet', SEARCHING],
  ['Confirmed by Neem Cabs', 'No driver yet', { ...SEARCHING, confirmedAt: toIso(NINE_IST) }],
  ['Confirmed by Neem Cabs', 'A driver is assigned', ASSIGNED],
])('a scheduled ride says "%s" and "%s"', async (bookingText, driverText, fields) => {
  await openRide({ ...fields, trip: { ...COMMUTE, scheduledAt: toIso(NINE_IST + DAY_MS) } });

  expectShown(bookingText);
  expectShown(driverText);
});

test('a rental shows its end OTP in place of the start OTP once the trip starts', async () => {
  const otps = { otp: '4821', endOtp: '0937' };
  await openRide({ ...ASSIGNED, ...otps });
  expect(screen.queryByText('0937')).toBeNull();

  await storeRide({ status: 'on_trip', ...otps });
  expect(screen.getByLabelText('End OTP 0 9 3 7')).toBeOnTheScreen();
  expect(screen.queryByText('4821')).toBeNull();
});

test.each([SEARCHING, ASSIGNED])(
  'a ride that is $status shows the note for the driver',
  async fields => {
    await openRide({ ...fields, note: 'Gate 3, by the ATM' });

    expectShown('Gate 3, by the ATM');
  },
);
