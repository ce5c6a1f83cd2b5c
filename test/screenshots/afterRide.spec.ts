import { MINUTE_MS, inIst, toIso, type Ride } from '@kitna/core';
import { arriveHome } from '../e2e/support/booking';
import { openFromMenu } from '../e2e/support/signIn';
import { storePosition, storeRide } from '../functions/support/storeRide';
import { openStoredRide, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { LONG_NAMES } from './support/longNames';
import { seedCommuter, seedContact } from './support/seedCommuter';
import { setServerTime } from './support/responses';

const createCompletedRide = (endTime = Date.now()): Partial<Ride> => ({
  status: 'completed',
  partnerRideId: 'NEE-20931',
  startedAt: toIso(endTime - 24 * MINUTE_MS),
  endedAt: toIso(endTime),
  seats: 4,
  distanceKm: 6.4,
  durationMin: 22,
  details: { tolls: 'extra' },
  fareFinal: 162,
  fareBreakup: [
    { label: 'Base fare', amount: 50 },
    { label: 'Distance', amount: 104 },
    { label: 'GST', amount: 8 },
  ],
  invoiceUrl: 'https://neem.example/invoices/NEE-20931',
});

test('Summary and the trip record', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider);
  const ride = createCompletedRide();
  await storeRide(rider.uid, ride);
  await captureScreen('summary-to-pay', 'Pay Ravi in cash');
  await storeRide(rider.uid, { ...ride, fareFinal: 235, fareBreakup: undefined });
  await captureScreen('summary-overcharged', 'Complain');
  await storeRide(rider.uid, { ...ride, paymentMethod: 'Paytm', isPaid: true });
  await captureScreen('summary-paid', 'Paid with Paytm');

  await pressButton(page, 'Receipt');
  await captureScreen('receipt', 'Trip record');
  await storeRide(rider.uid, {
    ...ride,
    ...LONG_NAMES,
    fareFinal: undefined,
    fareBreakup: undefined,
    invoiceUrl: undefined,
  });
  await captureScreen('receipt-long-names', 'No final fare yet');
});

test('the month’s total, and what was booked', async ({ page, rider, captureScreen }) => {
  await seedCommuter(rider.uid);
  const ride = createCompletedRide();
  await storeRide(rider.uid, { ...ride, fareFinal: undefined, fareBreakup: undefined });
  await arriveHome(page, rider);
  await openFromMenu(page, 'Your rides');
  await captureScreen('history-month', 'total leaves out 1');
  await pressButton(page, /change month$/);
  await captureScreen('history-month-picker', 'Choose a month');
  await pressButton(page, 'Cancel');

  await pressButton(page, /No final fare yet$/);
  await storeRide(rider.uid, ride);
  await captureScreen('history-ride-breakup', 'Base fare');
  await pressButton(page, 'Fare details when booked');
  await page.getByText('Tolls').scrollIntoViewIfNeeded();
  await captureScreen('history-ride-booking');
});

test('a ride at night', async ({ page, rider, captureScreen }) => {
  const nightTime = inIst(Date.now()).hour(22).valueOf();
  const times = { createdAt: toIso(nightTime), updatedAt: toIso(nightTime) };
  await setServerTime(page, nightTime);
  await seedContact(rider.uid);
  await storePosition(rider.uid);
  await openStoredRide(page, rider, { ...times, status: 'assigned', otp: '0482', etaMin: 4 });
  await captureScreen('night-share-offer', 'Riding at night?');
  await pressButton(page, 'SOS');
  await captureScreen('sos-confirm-with-contacts', 'Text my contacts');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Share');
  await page.waitForFunction('kitnaOutbox.length > 0');
  await storeRide(rider.uid, createCompletedRide(nightTime));
  await captureScreen('night-arrival-offer', 'I’ve reached');
});
