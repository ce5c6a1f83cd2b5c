import { DAY_MS, MINUTE_MS, inIst, toIso } from '@kitna/core';
import { COMMUTE_DOCUMENT, HOME, createCompletedRide } from '../core/commuteSamples';
import { advanceTo, confirmQuote, MOBILE, storedRides } from '../e2e/support/booking';
import { comparisonEnds } from '../e2e/support/compare';
import { expect } from '../e2e/support/fixtures';
import { allowLocation, placeResults } from '../e2e/support/plan';
import { continueAs, openFromMenu, setNotificationPermission } from '../e2e/support/signIn';
import { storeRide } from '../functions/support/storeRide';
import { db } from '../support/admin';
import { storeCommutePlaces } from '../support/commutes';
import { fetchBookings, setScenario } from '../support/partners';
import { fillField, pressButton, selectRadio } from './support/actions';
import { test } from './support/fixtures';
import { seedCommuter, seedGymCommute } from './support/seedCommuter';
import { setServerTime } from './support/responses';

// The README shows these screens, so the app's clock is set to a weekday morning. It is in the past,
// so that no quote from the server has expired and no vehicle position is stale.
const DEPARTURE_TIME = inIst(Date.now())
  .subtract(1, 'week')
  .day('Friday')
  .startOf('day')
  .add(COMMUTE_DOCUMENT.leaveMinute, 'minutes')
  .valueOf();
const LAUNCH_TIME = DEPARTURE_TIME - 5 * MINUTE_MS;
const ARRIVAL_TIME = DEPARTURE_TIME + 56 * MINUTE_MS;

const PAST_FARES = [352, 368, 391];

const setRideTimes = async (uid: string): Promise<void> => {
  const ride = (await storedRides({ uid })).at(-1);
  await db.doc(`users/${uid}/rides/${ride?.id}`).update({
    createdAt: toIso(LAUNCH_TIME),
    startedAt: toIso(DEPARTURE_TIME),
    endedAt: toIso(ARRIVAL_TIME),
  });
};

test.beforeEach(async ({ page, rider: { uid } }) => {
  await setScenario(uid, { all: { delayMs: 0, driver: 'manual' } });
  await setServerTime(page, LAUNCH_TIME);
  await seedCommuter(uid, LAUNCH_TIME);
  await storeCommutePlaces(`users/${uid}`);
  await db.doc(`users/${uid}/commutes/1`).set(COMMUTE_DOCUMENT);
  await seedGymCommute(uid);
  for (const [index, fare] of PAST_FARES.entries()) {
    const startTime = DEPARTURE_TIME - (index + 1) * DAY_MS;
    await storeRide(uid, createCompletedRide(startTime, fare, 54 + index));
  }
});

test('a morning commute in Bengaluru', async ({ page, rider, captureScreen }) => {
  await page.goto(`${rider.url}&at=${HOME.lat},${HOME.lng}`);
  await captureScreen('commute-welcome', 'Compare cabs and autos');
  await setNotificationPermission(page, 'granted');
  await continueAs(page, rider.name);
  await captureScreen('commute-permissions', 'Find rides near you');
  await allowLocation(page);
  await page.locator('[data-marker=car]').first().waitFor({ state: 'attached' });
  await captureScreen('commute-home', /Auto from.*Cab from/);

  await pressButton(page, 'Where to?');
  await fillField(page, 'Drop', 'koram');
  await placeResults(page).first().waitFor();
  await captureScreen('commute-search');
  await pressButton(page, 'Work');
  await comparisonEnds(page);
  await captureScreen('commute-compare');
  await confirmQuote(page);
  await captureScreen('commute-confirm');
  await pressButton(page, /^Book for/);
  await captureScreen('commute-mobile-number', 'Your mobile number');
  await fillField(page, 'Mobile number', MOBILE);
  await pressButton(page, 'Save and book');
  await expect.poll(() => fetchBookings(rider.uid)).toHaveLength(1);

  await advanceTo(page, rider, 'Assigned');
  await captureScreen('commute-assigned');
  await advanceTo(page, rider, 'On trip');
  await captureScreen('commute-on-trip');
  await advanceTo(page, rider, 'Completed');
  await setRideTimes(rider.uid);
  await selectRadio(page, '4 stars');
  await captureScreen('commute-summary', 'Thanks for rating');
  await pressButton(page, 'Done');
  await openFromMenu(page, 'Your rides');
  await captureScreen('commute-history', 'Yesterday');
  await openFromMenu(page, 'Commutes');
  await captureScreen('commute-commutes', 'usual fare');
});
