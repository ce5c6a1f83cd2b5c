import { MINUTE_MS } from '@kitna/core';
import { arriveHome, confirmQuote } from '../e2e/support/booking';
import { comparisonEnds } from '../e2e/support/compare';
import { chooseDrop, chooseRideType } from '../e2e/support/plan';
import { scheduleRide, selectDayAndTime } from '../e2e/support/schedule';
import { setScenario } from '../support/partners';
import { fillField, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { seedCommuter } from './support/seedCommuter';

test.beforeEach(async ({ page, rider }) => {
  await setScenario(rider.uid, { all: { delayMs: 0 } });
  await arriveHome(page, rider);
  await seedCommuter(rider.uid);
});

test('a cab for tomorrow', async ({ page, captureScreen }) => {
  await captureScreen('later-home-now', 'Gym');
  await pressButton(page, 'Pickup time: Now');
  await captureScreen('later-picker', 'Leave now');
  await selectDayAndTime(page, 'Tomorrow', '05:00');
  await pressButton(page, /^Set for/);
  await captureScreen('later-home');
  await pressButton(page, 'Work');
  await comparisonEnds(page);
  await captureScreen('later-compare');
  await confirmQuote(page);
  await captureScreen('later-confirm');
});

test('a pickup time that has become too soon', async ({ page, captureScreen }) => {
  await pressButton(page, 'Pickup time: Now');
  await pressButton(page, /^Set for/);
  await pressButton(page, 'Work');
  await comparisonEnds(page);
  await page.clock.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await pressButton(page, 'Refresh');
  await captureScreen('later-too-soon', 'That time is too soon');
});

test('Confirm with a note, and a lost response', async ({
  page,
  captureScreen,
  allowConsoleError,
}) => {
  allowConsoleError(/bookRide/);
  await pressButton(page, 'Work');
  await confirmQuote(page);
  await pressButton(page, 'Note for the driver. Add');
  await fillField(page, 'Where to find you', 'Gate 3, by the ATM');
  await captureScreen('confirm-note-form');
  await pressButton(page, 'Save');
  await captureScreen('confirm-note');
  await page.route('**/bookRide', route => route.abort());
  await pressButton(page, /^Book for/);
  await captureScreen('confirm-outcome-unknown', 'We don’t know yet');
  await page.reload();
  await captureScreen('home-outcome-unknown', /A driver may be on the way|was not booked/);
});

test('rides that do not fit their stops', async ({ page, captureScreen }) => {
  await chooseRideType(page, 'Outstation');
  await pressButton(page, 'Gym');
  await captureScreen('outstation-too-near', 'That’s a city trip');
  await pressButton(page, 'Back');
  await chooseRideType(page, 'Rental');
  await chooseDrop(page, 'Chennai');
  await captureScreen('rental-too-far', 'Too far for a rental');
  await pressButton(page, 'Back');
  await chooseDrop(page, 'Whitefield');
  await captureScreen('rental-package-with-drop', 'Your package must cover');
});

test('no partner takes scheduled rides', async ({ page, captureScreen }) => {
  const opening = { asking: [], serverTime: new Date().toISOString() };
  await page.route('**/getQuotes', route =>
    route.fulfill({
      contentType: 'text/event-stream',
      body: `data: ${JSON.stringify({ message: opening })}\n\ndata: {"result":{"quotes":[]}}\n\n`,
    }),
  );
  await scheduleRide(page, 'Tomorrow', '05:00');
  await pressButton(page, 'Work');
  await captureScreen('later-no-partner', 'No scheduled rides here yet');
});
