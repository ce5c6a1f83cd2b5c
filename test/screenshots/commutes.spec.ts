import { findNextDeparture, toIso } from '@kitna/core';
import { GYM, HOME, createCommute, createTrip } from '../core/commuteSamples';
import { arriveHome } from '../e2e/support/booking';
import { openFromMenu, setNotificationPermission } from '../e2e/support/signIn';
import { storeRide } from '../functions/support/storeRide';
import { db } from '../support/admin';
import { storeDailyCommute } from '../support/commutes';
import { setScenario } from '../support/partners';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';
import { GYM_COMMUTE, seedGymCommute } from './support/seedCommuter';

test.beforeEach(async ({ page, rider }) => {
  await setScenario(rider.uid, { all: { delayMs: 0 } });
  await arriveHome(page, rider);
});

test('commutes', async ({ page, rider, captureScreen }) => {
  const userPath = `users/${rider.uid}`;
  await storeDailyCommute(userPath, 30);
  await captureScreen('commutes-due', /Auto from.*Cab from/);

  const scheduledAt = toIso(findNextDeparture(createCommute(GYM_COMMUTE), [], Date.now()).time);
  await openFromMenu(page, 'Commutes');
  await seedGymCommute(rider.uid);
  await storeRide(rider.uid, { status: 'searching', trip: createTrip(HOME, GYM, { scheduledAt }) });
  await captureScreen('commutes', /Booked for/);
  await pressButton(page, /^Edit commute: Home, Work/);
  await captureScreen('commutes-edit', 'Remind me before');
  await pressButton(page, /^Leave at/);
  await captureScreen('commutes-time');
  await pressButton(page, /^Set /);
  await pressButton(page, /^To:/);
  await captureScreen('commutes-place', 'Add a place');
});

test('a night shift with a long name and reminders off', async ({ page, rider, captureScreen }) => {
  const userPath = `users/${rider.uid}`;
  await setNotificationPermission(page, 'blocked');
  await page.reload();
  await openFromMenu(page, 'Commutes');
  await captureScreen('commutes-empty', 'No commutes yet');
  await db.doc(`${userPath}/places/home`).set(HOME);
  await db.doc(`${userPath}/places/1`).set({ ...GYM, label: 'Sri Jayadeva Cardiology Centre' });
  await db
    .doc(`${userPath}/commutes/1`)
    .set({ ...GYM_COMMUTE, days: [1, 3, 4, 6], leaveMinute: 1260, returnMinute: 360 });
  await pressButton(page, 'Skip');
  await captureScreen('commutes-reminders-off', /Skipping/);
  await pressButton(page, /^Edit commute/);
  await captureScreen('commutes-night-shift', 'Remind me before');
});
