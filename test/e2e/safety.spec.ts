import type { Page } from '@playwright/test';
import type { OutboxEntry } from '../../dev/browser/phone/outbox';
import { db } from '../support/admin';
import { advanceTo, button, startRide, storedRides } from './support/booking';
import { expect, test, UNREACHABLE } from './support/fixtures';
import { rideRows, storePastRides } from './support/history';
import { openFromMenu } from './support/signIn';

const CALL_TO_112 = { kind: 'dial', numbers: ['112'] };

const outbox = (page: Page) => page.evaluate<OutboxEntry[]>('kitnaOutbox');

const callAndHangUp = async (page: Page) => {
  await button(page, 'SOS').click();
  await button(page, 'Call 112').click();
  await expect(page.getByRole('dialog', { name: 'Phone call' })).toContainText('112');
  expect(await outbox(page)).toEqual([CALL_TO_112]);
  await button(page, 'End call').click();
};

test('Check 10: SOS with no contacts', async ({ page, rider }) => {
  await startRide(page, rider);
  await advanceTo(page, rider, 'On trip');
  await callAndHangUp(page);
  await expect(page.getByText('Add trusted contacts')).toBeVisible();

  await button(page, 'Add contacts').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('माँ & पापा');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('+91 91234 56789');
  await button(page, 'Save contact').click();
  await expect
    .poll(() => outbox(page))
    .toMatchObject([CALL_TO_112, { kind: 'sms', numbers: ['+919123456789'] }]);

  const [{ driver }] = await storedRides(rider);
  const [, { text }] = await outbox(page);
  await page.goto(text.match(/Follow my ride: (\S+)/)[1]);
  await expect(page.getByText(driver.plate)).toBeVisible();
});

test('a cold start with no backend opens the live ride, SOS, history, contacts and places', async ({
  page,
  context,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(UNREACHABLE);
  const gym = { kind: 'custom', label: 'Gym', lat: 12.93, lng: 77.62, address: 'Ejipura' };
  await db.doc(`users/${rider.uid}/places/gym`).set(gym);
  await db.doc(`users/${rider.uid}/contacts/1`).set({ name: 'Amma', phone: '9123456789' });
  await storePastRides(rider.uid, 3);
  await startRide(page, rider);
  await advanceTo(page, rider, 'Arriving');
  await page.waitForFunction(`JSON.stringify(localStorage).includes('tripPage')`);
  const { driver, otp } = (await storedRides(rider)).at(-1);

  await context.route(
    url => url.origin !== new URL(rider.url).origin,
    route => route.abort(),
  );
  await page.reload();
  await expect(page.getByText(/^Offline – last update at/)).toBeVisible();
  await expect(page.getByRole('group', { name: /^OTP/ })).toContainText(otp);
  await callAndHangUp(page);
  await expect.poll(() => outbox(page)).toHaveLength(2);
  const [, { text }] = await outbox(page);
  for (const fact of ['tripPage?t=', driver.plate, 'Vehicle last seen'])
    expect(text).toContain(fact);

  await button(page, 'Close SOS').click();
  await button(page, 'Minimise').click();
  await openFromMenu(page, 'Saved places');
  await expect(button(page, /^Edit Gym/)).toBeVisible();
  await openFromMenu(page, 'Trusted contacts');
  await expect(button(page, /^Edit Amma/)).toBeVisible();
  await openFromMenu(page, 'Your rides');
  await expect(page.getByText('Showing the rides saved on this phone.')).toBeVisible();
  await expect(button(page, /Your driver is arriving/)).toBeVisible();
  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(rideRows(page)).toHaveCount(3);
  await rideRows(page).last().click();
  await expect(page.getByText('KA 01 AB 1234')).toBeVisible();
});
