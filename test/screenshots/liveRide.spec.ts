import { HOUR_MS, MINUTE_MS, toIso } from '@kitna/core';
import { UNREACHABLE } from '../e2e/support/fixtures';
import { storePosition, storeRide } from '../functions/support/storeRide';
import { db } from '../support/admin';
import { advanceRide, dropDriver } from '../support/partners';
import { bookAssignedRide, openStoredRide, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { LONG_NAMES } from './support/longNames';
import { seedContact } from './support/seedCommuter';

test('long names and fares', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider, { ...LONG_NAMES, status: 'arriving' });
  await captureScreen('ride-long-names', 'OTP');
});

test('a map that the rider has panned', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider, { ...LONG_NAMES, status: 'arriving' });
  await page.getByRole('group', { name: 'Map' }).press('ArrowLeft');
  await page.getByRole('button', { name: 'Follow the ride' }).waitFor();
  await captureScreen('ride-map-panned');
});

test('a partner that stops responding', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider, { silentSince: toIso(Date.now() - 20 * MINUTE_MS) });
  await captureScreen('ride-partner-silent', 'No news since');
  await pressButton(page, 'Close ride');
  await captureScreen('ride-close', 'Close this ride?');
});

test('SOS', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider);
  await pressButton(page, 'SOS');
  await captureScreen('sos-confirm', 'Call 112');
  await pressButton(page, 'Call 112');
  await pressButton(page, 'End call');
  await captureScreen('sos-no-contacts', 'Add trusted contacts');
  await seedContact(rider.uid);
  await storePosition(rider.uid);
  await captureScreen('sos-with-contacts', 'Text my contacts');
});

test('a cancellation that fails', async ({ page, rider, captureScreen, allowConsoleError }) => {
  allowConsoleError(/cancelRide/);
  await bookAssignedRide(page, rider, { cancelFee: 30, failCancel: true });
  await pressButton(page, 'Cancel ride');
  await captureScreen('ride-cancel', 'Cancel and pay');
  await pressButton(page, 'Cancel and pay ₹30');
  await captureScreen('ride-cancel-failed', 'Your ride is still on');
});

test('a driver who drops out', async ({ page, rider, captureScreen }) => {
  await bookAssignedRide(page, rider);
  await dropDriver(rider.uid);
  await captureScreen('ride-driver-dropped', 'Finding another driver');
  await advanceRide(rider.uid);
  await captureScreen('ride-new-driver', 'You have a new driver');
});

test('a link that expires', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider, { status: 'arriving' });
  const link = { partnerId: 'neem', status: 'expired' };
  await db.doc(`users/${rider.uid}/partnerLinks/neem`).set(link);
  await captureScreen('ride-link-expired', 'Link again');
});

test('offline', async ({ page, context, rider, captureScreen, allowConsoleError }) => {
  allowConsoleError(UNREACHABLE);
  await bookAssignedRide(page, rider);
  await context.setOffline(true);
  await captureScreen('ride-offline', 'last update');
});

test('the shared trip page', async ({ page, rider, captureScreen, allowConsoleError }) => {
  allowConsoleError(/status of 4\d\d .*tripPage/);
  await rider.call('ensureUser');
  const { rideId } = await storeRide(rider.uid);
  await storePosition(rider.uid, rideId);
  const { url } = await rider.call('createShareLink', { rideId });
  await page.goto(url);
  await captureScreen('trip-page-live', 'On the trip');
  await storeRide(rider.uid, LONG_NAMES);
  await page.reload();
  await captureScreen('trip-page-long-names', 'Krantivira');

  await storeRide(rider.uid, { status: 'completed', endedAt: toIso(Date.now() - 2 * HOUR_MS) });
  await page.reload();
  await captureScreen('trip-page-expired', 'expired');
});
