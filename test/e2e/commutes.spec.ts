import { inIst } from '@kitna/core';
import type { Page } from '@playwright/test';
import { storeCommutePlaces } from '../support/commutes';
import { arriveHome, book, button, directPartners, storedRides } from './support/booking';
import { comparisonEnds, quoteRows } from './support/compare';
import { expect, test } from './support/fixtures';
import { openFromMenu, setNotificationPermission } from './support/signIn';

// Wide enough for the preview's panel.
test.use({ viewport: { width: 1280, height: 900 }, timezoneId: 'America/New_York' });

const getReminders = (page: Page) =>
  page.getByRole('region', { name: 'Reminders' }).getByRole('listitem');

test('a new commute’s reminder leads from a closed app to a booking in three taps', async ({
  page,
  rider,
}) => {
  await directPartners(rider);
  await arriveHome(page, rider);
  await setNotificationPermission(page, 'requestable');
  await page.reload();
  await storeCommutePlaces(`users/${rider.uid}`);
  await button(page, 'Work').waitFor();
  await openFromMenu(page, 'Commutes');
  await button(page, 'Add a commute').click();
  // A reminder for today could come due during the test, and its dialog would cover the app.
  await page.getByRole('checkbox', { name: inIst(Date.now()).format('dddd') }).uncheck();
  for (const name of ['Save', 'Allow']) await button(page, name).click();
  const reminder = getReminders(page).filter({ hasText: 'Leave for Work at 08:30' }).first();
  await expect(reminder).toContainText('08:20 IST');
  await button(reminder, 'Fire now').click();

  await button(page, 'Open from a closed app').click();
  await comparisonEnds(page);
  await quoteRows(page).first().click();
  await book(page, rider);

  expect(await storedRides(rider)).toMatchObject([
    { trip: { pickup: { name: 'Home' }, drop: { name: 'Work' } } },
  ]);
});
