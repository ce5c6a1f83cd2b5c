import { db } from '../support/admin';
import { fetchBookings, callsOf } from '../support/partners';
import { quoteRows } from './support/compare';
import { expect, test } from './support/fixtures';
import {
  allowLocation,
  answerPermissions,
  chooseDrop,
  choosePickup,
  movePin,
  pickupField,
  whereTo,
} from './support/plan';
import { openFromMenu, signIn } from './support/signIn';

const quoteCallsOf = async (uid: string) =>
  (await callsOf(uid)).filter(({ action }) => action === 'quote');

test('Check 1: first sign-in', async ({ page, rider }) => {
  await signIn(page, rider);
  await expect(page.getByRole('heading', { name: 'Find rides near you' })).toBeVisible();
  await allowLocation(page);

  await expect(pickupField(page)).toContainText('Bengaluru');
  await expect(page.locator('[data-marker=pickup]')).toHaveAttribute('data-lat', '12.9719');
  await expect(page.locator('[data-marker=car]').first()).toBeAttached();
  const user = await db.doc(`users/${rider.uid}`).get();
  expect(user.data()).toMatchObject({ authId: rider.uid, name: rider.name });

  await page.reload();
  await expect(whereTo(page)).toBeVisible();

  await openFromMenu(page, 'Your rides');
  await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
});

test('Check 2: location denied', async ({ page, rider }) => {
  await signIn(page, rider);
  await answerPermissions(page, "Don't allow");

  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(pickupField(page)).toHaveText('Enter pickup');
  await expect(page.getByText('Not yet in your city')).toBeHidden();

  await page.getByRole('button', { name: 'Open settings' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(pickupField(page)).toContainText('Bengaluru');
  await expect(page.getByText('Location is off')).toBeHidden();
});

test('Check 5: Bus flag off', async ({ page, rider }) => {
  await signIn(page, rider);
  await allowLocation(page);

  const bus = page.getByRole('radio', { name: 'Bus' });
  await expect(bus).toBeDisabled();
  await bus.click({ force: true });

  await expect(bus.getByText('Coming soon')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Cab' })).toBeChecked();
  expect(await quoteCallsOf(rider.uid)).toEqual([]);
  expect(await fetchBookings(rider.uid)).toEqual([]);
});

test('Check 11: short trip', async ({ page, rider }) => {
  await signIn(page, rider);
  await allowLocation(page);

  await whereTo(page).click();
  await page.getByRole('button', { name: 'Pin on map' }).click();
  await movePin(page, 22);
  await page.getByRole('button', { name: 'Confirm drop' }).click();

  await expect(page.getByText('Pickup and drop are too close')).toBeVisible();
  expect(await quoteCallsOf(rider.uid)).toEqual([]);

  await page.getByRole('button', { name: 'Change drop' }).click();
  await expect(page.getByRole('group', { name: 'Recent places' })).toContainText('100 m');
});

test('a rider outside every city can still compare fares from inside one', async ({
  page,
  rider,
}) => {
  await signIn(page, rider, '&at=32.2276,78.071');
  await answerPermissions(page, 'Allow');
  await expect(page.getByRole('heading', { name: 'Not yet in your city' })).toBeVisible();

  await choosePickup(
    page,
    'Pune station',
    page.getByRole('button', { name: 'Choose another pickup' }),
  );
  await expect(page.locator('[data-marker=car]').first()).toBeAttached();
  await expect(whereTo(page)).toBeInViewport();
  await chooseDrop(page, 'airport');

  await expect(page.getByRole('button', { name: /^Pune.* → Pune.*Airport/ })).toBeVisible();
  await expect(quoteRows(page).first()).toBeVisible();
});
