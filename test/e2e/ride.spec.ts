import { DRIVER_SEARCH_MS } from '@kitna/core';
import type { Page } from '@playwright/test';
import { testStack } from '../support/address';
import { db } from '../support/admin';
import { advanceRide, fetchBookings, cancelAsPartner, dropDriver } from '../support/partners';
import {
  MOBILE,
  advanceTo,
  arriveHome,
  book,
  bookCommute,
  button,
  confirmQuote,
  directPartners,
  heading,
  stageBar,
  startRide,
  storedRides,
} from './support/booking';
import { comparisonEnds, quoteRows } from './support/compare';
import { expect, test, UNREACHABLE } from './support/fixtures';
import { allowLocation, chooseDrop, chooseRideType, whereTo } from './support/plan';
import { signIn } from './support/signIn';

const markers = (page: Page, kind: string) =>
  page.getByRole('group', { name: 'Map' }).locator(`[data-marker=${kind}]`);

const shown = (page: Page, text: string | undefined) =>
  page.getByText(String(text), { exact: true });

test('Check 9: no driver', { tag: '@slow' }, async ({ page, rider }) => {
  await bookCommute(page, rider, { driver: 'never' });

  await expect(heading(page, 'No driver found')).toBeVisible({ timeout: 200_000 });
  const [{ status, createdAt, endedAt = '' }] = await storedRides(rider);
  expect(status).toBe('no_driver');
  expect(Date.parse(endedAt) - Date.parse(createdAt)).toBeGreaterThanOrEqual(DRIVER_SEARCH_MS);

  await directPartners(rider, { priceFactor: 2 });
  await button(page, 'Try another partner').click();
  await comparisonEnds(page);
  await expect(quoteRows(page).filter({ hasText: 'Cheapest' })).toContainText('₹300–340');
});

test('Check 8: ride lifecycle', async ({ page, rider }) => {
  await directPartners(rider);
  await signIn(page, rider);
  await allowLocation(page);
  await chooseDrop(page);
  await confirmQuote(page);
  await page.getByRole('radio', { name: 'UPI' }).click();
  await button(page, /^Book for/).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('+91 98765 43210');
  await button(page, 'Save and book').click();
  await expect(heading(page, 'Finding your driver')).toBeVisible();
  await expect.poll(() => fetchBookings(rider.uid)).toMatchObject([{ rider: { phone: MOBILE } }]);

  const { driver, otp } = await advanceTo(page, rider, 'Assigned');
  await expect(shown(page, driver?.plate)).toBeVisible();
  await expect(shown(page, otp)).toBeVisible();
  const firstSeenAt = await markers(page, 'car').getAttribute('data-lat');
  await button(page, 'Call driver').click();
  await expect(page.getByRole('dialog', { name: 'Phone call' })).toContainText(
    `${driver?.phoneMasked}`,
  );
  await button(page, 'End call').click();

  await advanceTo(page, rider, 'Arriving');
  await advanceTo(page, rider, 'On trip');
  await expect(markers(page, 'car')).not.toHaveAttribute('data-lat', `${firstSeenAt}`);
  await expect(button(page, 'Cancel ride')).toBeHidden();

  const { fareFinal } = await advanceTo(page, rider, 'Completed');
  await expect(shown(page, `₹${fareFinal}`)).toBeVisible();
  await expect(page.getByText('Within the ₹150–170 estimate')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect.poll(() => storedRides(rider)).toMatchObject([{ rating: 4, paymentMethod: 'UPI' }]);
  await button(page, 'Done').click();

  await chooseDrop(page);
  await confirmQuote(page);
  await expect(page.getByRole('radio', { name: 'UPI' })).toBeChecked();
  expect((await db.doc(`users/${rider.uid}`).get()).get('phone')).toBe(MOBILE);
});

test('a new driver replaces one who drops out, and a failed cancel keeps the ride', async ({
  page,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(/cancelRide/);
  await startRide(page, rider, { cancelFee: 30, failCancel: true });
  const first = await advanceTo(page, rider, 'Assigned');

  await dropDriver(rider.uid);
  await expect(heading(page, 'Finding another driver')).toBeVisible();
  await expect(shown(page, first.driver?.plate)).toBeHidden();
  await expect(shown(page, first.otp)).toBeHidden();
  const second = await advanceRide(rider.uid);
  await expect(shown(page, second.driver?.plate)).toBeVisible();
  await expect(shown(page, second.otp)).toBeVisible();
  await expect(page.getByText('You have a new driver')).toBeVisible();

  await button(page, 'Cancel ride').click();
  await button(page, 'Cancel and pay ₹30').click();
  await expect(page.getByRole('dialog', { name: 'Your ride is still on' })).toBeVisible();
  expect(await storedRides(rider)).toMatchObject([{ status: 'assigned' }]);

  await directPartners(rider, { cancelFee: 50 });
  await button(page, 'Try again').click();
  await button(page, 'Cancel and pay ₹50').click();
  await expect(page.getByText('Cancellation fee: ₹50')).toBeVisible();
  await button(page, 'Done').click();
  await expect(whereTo(page)).toBeVisible();
});

test('a cancellation that never reaches the server is unknown until the ride is read', async ({
  page,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(UNREACHABLE);
  await page.clock.install();
  await startRide(page, rider, { cancelFee: 30 });
  await button(page, 'Cancel request').click();
  await button(page, 'Cancel and pay ₹30').waitFor();

  await page.route('**/cancelRide', route => route.abort());
  await button(page, 'Cancel and pay ₹30').click();
  await expect(page.getByRole('dialog', { name: 'We don’t know yet' })).toBeVisible();

  await page.clock.fastForward('01:00');
  await expect(page.getByRole('dialog', { name: 'Your ride is still on' })).toBeVisible();
});

test('a ride outlasts a lost connection and a restart with no backend', async ({
  page,
  context,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(UNREACHABLE);
  const offlineLabel = page.getByText(/^Offline – last update at \d\d:\d\d$/);
  await startRide(page, rider);
  const { driver, otp } = await advanceTo(page, rider, 'Assigned');
  await expect(markers(page, 'car')).toHaveCount(1);

  await test.step('offline keeps the last position, and reconnecting catches up', async () => {
    await context.setOffline(true);
    await expect(offlineLabel).toBeVisible();
    await expect(markers(page, 'car')).toHaveCount(1);
    await advanceRide(rider.uid);
    await context.setOffline(false);
    await expect(stageBar(page)).toHaveAttribute('aria-valuetext', 'Arriving');
    await expect(offlineLabel).toBeHidden();
  });

  await test.step('a cold start with no backend still has the OTP and plate', async () => {
    await context.route(
      url => Number(url.port) !== testStack.ports.web,
      route => route.abort(),
    );
    await page.reload();
    await expect(shown(page, otp)).toBeVisible();
    await expect(shown(page, driver?.plate)).toBeVisible();
    await expect(offlineLabel).toBeVisible();
    await expect(markers(page, 'car')).toHaveCount(1);
  });

  await test.step('a restart lands on an ending that came meanwhile', async () => {
    await page.goto('about:blank');
    await cancelAsPartner(rider.uid);
    await expect.poll(() => storedRides(rider)).toMatchObject([{ status: 'cancelled' }]);
    await context.unrouteAll();
    await page.goto(rider.url);
    await expect(heading(page, 'Neem Cabs cancelled')).toBeVisible();
    await expect(button(page, 'Try another partner')).toBeVisible();
  });
});

test('a rental with no drop goes through to Summary', async ({ page, rider }) => {
  const expectNoDropMarker = async () => {
    // The count is also 0 before the map has rendered.
    await page.locator('[data-marker=pickup]').filter({ visible: true }).waitFor();
    await expect(page.locator('[data-marker=drop], [data-lat="0"]')).toHaveCount(0);
  };
  await directPartners(rider);
  await arriveHome(page, rider);
  await chooseRideType(page, 'Rental');
  await button(page, 'Compare rentals').click();
  await button(page, 'Compare fares').click();
  await confirmQuote(page);
  await expectNoDropMarker();
  await book(page, rider);

  await advanceTo(page, rider, 'On trip');
  await expect(markers(page, 'car')).toHaveCount(1);
  await expectNoDropMarker();

  const { fareFinal } = await advanceTo(page, rider, 'Completed');
  await expect(shown(page, `₹${fareFinal}`)).toBeVisible();
  await expectNoDropMarker();
});
