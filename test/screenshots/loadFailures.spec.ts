import { arriveHome, checkPins, directPartners, MOBILE } from '../e2e/support/booking';
import { openQuote } from '../e2e/support/compare';
import { UNREACHABLE } from '../e2e/support/fixtures';
import { chooseDrop } from '../e2e/support/plan';
import { openFromMenu } from '../e2e/support/signIn';
import { db } from '../support/admin';
import { fillField, openCheapestQuote, openStoredRide, pressButton } from './support/actions';
import { test } from './support/fixtures';

test.describe('Firestore is unreachable', () => {
  test.beforeEach(async ({ page, rider, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await page.route('**/google.firestore.v1.Firestore/**', route => route.abort());
    await directPartners(rider);
    await arriveHome(page, rider);
  });

  test('the lists', async ({ page, captureScreen }) => {
    await openFromMenu(page, 'Your rides');
    await captureScreen('history-load-failed', 'We couldn’t load your rides');
    await openFromMenu(page, 'Saved places');
    await captureScreen('places-load-failed', 'We couldn’t load your places');
    await openFromMenu(page, 'Trusted contacts');
    await captureScreen('contacts-load-failed', 'We couldn’t load your contacts');
    await openFromMenu(page, 'Settings');
    await captureScreen('settings-load-failed', 'We couldn’t load your linked partners');
  });

  test('a new ride', async ({ page, captureScreen }) => {
    await chooseDrop(page);
    await openCheapestQuote(page);
    await checkPins(page);
    await pressButton(page, /^Book for/);
    await fillField(page, 'Mobile number', MOBILE);
    await pressButton(page, 'Save and book');
    await captureScreen('ride-load-failed', 'No connection');
  });
});

test('a consent request that fails', async ({ page, rider, captureScreen, allowConsoleError }) => {
  allowConsoleError(UNREACHABLE);
  await page.route('**/linkPartner', route => route.abort());
  await directPartners(rider);
  await arriveHome(page, rider);
  await chooseDrop(page);
  await openQuote(page, 'Koel');
  await captureScreen('consent-load-failed', 'We couldn’t open Koel');
});

test('a render error', async ({ page, rider, captureScreen, allowConsoleError }) => {
  allowConsoleError(/not iterable/);
  await openStoredRide(page, rider, { id: 'ride1', status: 'arriving' });
  // The screen iterates over `otp`, so a number throws.
  await db.doc(`users/${rider.uid}/rides/ride1`).update({ otp: 4821 });
  await captureScreen('ride-render-error', 'We couldn’t show this screen');
});
