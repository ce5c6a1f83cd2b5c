import { DAY_MS, MINUTE_MS, toIso, type Ride } from '@kitna/core';
import { backdateSearch, offerAlternatives, startRide } from '../e2e/support/booking';
import { quoteRows } from '../e2e/support/compare';
import { UNREACHABLE } from '../e2e/support/fixtures';
import { COMMUTE } from '../functions/support/samples';
import { storeRide } from '../functions/support/storeRide';
import { openStoredRide, pressButton } from './support/actions';
import { test } from './support/fixtures';

const NOTE = 'Gate 3, by the ATM';
const ASSIGNED: Partial<Ride> = { status: 'assigned', otp: '4821', etaMin: 4 };
const SEARCHING: Partial<Ride> = { status: 'searching', driver: undefined };
const CANCELLING: Partial<Ride> = {
  ...ASSIGNED,
  cancellation: { state: 'pending', requestedAt: toIso(Date.now() - 2 * MINUTE_MS) },
};
const TOMORROW = { ...COMMUTE, scheduledAt: toIso(Date.now() + DAY_MS) };

const RIDE_STATES: Record<string, [expectedText: string, overrides: Partial<Ride>]> = {
  cancelling: ['Close ride', CANCELLING],
  'cancel-fee-due': ['charges ₹50', { ...ASSIGNED, cancellation: { state: 'fee_due', fee: 50 } }],
  'fare-raised': ['Accept fare', { ...ASSIGNED, offeredFare: { fareMin: 300, fareMax: 340 } }],
  'tracking-page': [
    'Open page',
    { ...ASSIGNED, note: NOTE, tracking: 'page', trackingUrl: 'https://neem.example/track' },
  ],
  'end-otp': [
    'End OTP',
    {
      endOtp: '0937',
      trip: { ...COMMUTE, rideType: 'rental', rentalPackage: { hours: 4, km: 40 } },
    },
  ],
  'booking-unknown': ['took your booking', { ...SEARCHING, isOutcomeUnknown: true }],
  'scheduled-unconfirmed': ['Not confirmed yet', { ...SEARCHING, trip: TOMORROW }],
  'scheduled-confirmed': [
    'Confirmed by',
    { ...SEARCHING, trip: TOMORROW, note: NOTE, confirmedAt: toIso(Date.now()) },
  ],
  'scheduled-assigned': ['A driver is assigned', { ...ASSIGNED, trip: TOMORROW }],
  'wait-or-pay': [
    'Soonest',
    { ...SEARCHING, noDriverFee: 50, createdAt: toIso(Date.now() - 3 * MINUTE_MS) },
  ],
};

test('each notice on an unfinished ride', async ({ page, rider, captureScreen }) => {
  await offerAlternatives(rider);
  await openStoredRide(page, rider);
  for (const [stateName, [expectedText, overrides]] of Object.entries(RIDE_STATES)) {
    await storeRide(rider.uid, overrides);
    await captureScreen(`ride-${stateName}`, expectedText);
  }
});

test('cancellation notices on Home', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider, CANCELLING);
  await pressButton(page, 'Minimise');
  await storeRide(rider.uid, { ...ASSIGNED, cancellation: { state: 'failed', reason: 'refused' } });
  await captureScreen('home-cancel-failed', 'View ride');
  await storeRide(rider.uid, {
    id: 'earlier',
    status: 'failed',
    endReason: 'closed_while_cancelling',
    endedAt: toIso(Date.now()),
    cancellation: { state: 'fee_due', fee: 30 },
  });
  await captureScreen('home-stacked-notices', 'for your earlier ride');
});

test('a switch from a slow search', async ({ page, rider, captureScreen, allowConsoleError }) => {
  allowConsoleError(UNREACHABLE);
  await startRide(page, rider);
  await offerAlternatives(rider, { cancelFee: 0 });
  await backdateSearch(rider);
  await captureScreen('ride-slow-search', 'Soonest');
  await quoteRows(page).first().click();
  await captureScreen('ride-switch', 'no cancellation fee');
  await page.route('**/cancelRide', route => route.abort());
  await pressButton(page, 'Cancel and switch');
  await captureScreen('ride-cancel-unknown', 'We don’t know yet');
});
