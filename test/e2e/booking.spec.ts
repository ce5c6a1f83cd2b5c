import { DAY_MS, MINUTE_MS, inIst } from '@kitna/core';
import type { Route } from '@playwright/test';
import { db } from '../support/admin';
import { fetchBookings } from '../support/partners';
import {
  arriveHome,
  book,
  button,
  cancelAndCompare,
  checkPins,
  confirmQuote,
  directPartners,
  heading,
  storedRides,
} from './support/booking';
import { openQuote, quoteRows } from './support/compare';
import { expect, test } from './support/fixtures';
import { chooseDrop, chooseRideType } from './support/plan';
import { selectDayAndTime } from './support/schedule';

test('Check 6: stale quote', { tag: '@slow' }, async ({ page, rider }) => {
  await directPartners(rider);
  await arriveHome(page, rider);
  await chooseDrop(page);
  await confirmQuote(page);
  await directPartners(rider, { priceFactor: 1.15 });

  await page.waitForTimeout(130_000);
  await expect(page.getByText(/^₹17[23]–19[56]$/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, /^Book for/).click();

  const prompt = page.getByRole('dialog', { name: 'The fare has gone up' });
  await expect(prompt).toContainText('Neem Cabs now asks 15% more.');
  expect(await storedRides(rider)).toEqual([]);

  await button(prompt, 'Accept and book').click();
  await expect(heading(page, 'Finding your driver')).toBeVisible();
  await expect(page.getByText(/Neem Cabs · Mini · ₹17[23]–19[56]/)).toBeVisible();
});

test('Check 7: unlinked partner', async ({ page, rider, allowConsoleError }) => {
  allowConsoleError(/status of 40\d/);
  const consent = page.frameLocator('iframe[title="Partner consent page"]');
  const answer = (name: string) => consent.getByRole('button', { name }).click();
  const linkStatus = async () =>
    (await db.doc(`users/${rider.uid}/partnerLinks/koel`).get()).get('status');
  await directPartners(rider);
  await arriveHome(page, rider);
  await chooseDrop(page);

  await test.step('a refusal links nothing, and returns to Compare', async () => {
    await openQuote(page, 'Koel');
    await answer('Deny');
    await expect(quoteRows(page).first()).toBeVisible();
    expect(await linkStatus()).toBeUndefined();
  });

  await test.step('consent links the account and opens Confirm', async () => {
    await openQuote(page, 'Koel');
    await answer('Allow');
    await expect(page.getByRole('radio', { name: 'Koel Wallet' })).toBeVisible();
    expect(await linkStatus()).toBe('linked');
  });

  await test.step('a refused token asks for a new link, and the booking then goes through', async () => {
    await checkPins(page);
    await directPartners(rider, { refuseToken: true });
    await button(page, /^Book for/).click();
    await button(page, 'Link account').click();
    await expect(page.getByText('Your link with Koel has expired')).toBeVisible();
    expect(await linkStatus()).toBe('expired');

    await directPartners(rider);
    await answer('Allow');
    await book(page, rider);
  });
});

test('hammering Book while the reply is lost gives one ride', async ({
  page,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(/bookRide/);
  await directPartners(rider);
  await arriveHome(page, rider);
  await chooseDrop(page);
  await confirmQuote(page);
  const held: Route[] = [];
  await page.route('**/bookRide', route => held.push(route));

  await button(page, /^Book for/).evaluate((element: HTMLElement) => {
    for (let taps = 0; taps < 10; taps++) element.click();
  });
  await button(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('Your ride is being booked');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  for (const route of held) {
    await route.fetch();
    await route.abort();
  }

  await expect(heading(page, 'Finding your driver')).toBeVisible();
  await expect.poll(() => fetchBookings(rider.uid)).toHaveLength(1);
  expect(await storedRides(rider)).toHaveLength(1);

  await test.step('once that is cancelled, the same offer can be booked afresh', async () => {
    await page.unrouteAll();
    await cancelAndCompare(page);
    await confirmQuote(page);
    await book(page, rider);
    expect(await storedRides(rider)).toMatchObject([
      { status: 'cancelled' },
      { status: 'searching' },
    ]);
  });
});

test.describe('a phone in New York whose clock is seven minutes fast', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('shows a 00:30 IST trip on its Indian date, and can still book today’s auto', async ({
    page,
    rider,
  }) => {
    const leaving = inIst(Date.now() + 3 * DAY_MS)
      .startOf('day')
      .add(30, 'minutes');
    const when = `${leaving.format('ddd, D MMM')}( \\d{4})?, 00:30`;
    const terms = page
      .getByText(new RegExp(`^Outstation · ${when} · One way`))
      .filter({ visible: true });
    await page.addInitScript(aheadMs => {
      const { now } = Date;
      Date.now = () => now() + aheadMs;
    }, 7 * MINUTE_MS);
    await directPartners(rider);
    await arriveHome(page, rider);

    await chooseRideType(page, 'Outstation');
    await chooseDrop(page, 'Mysuru');
    await selectDayAndTime(page, leaving.format('ddd, D MMM'), '00:30');
    await button(page, 'Compare fares').click();
    await confirmQuote(page);
    await expect(terms).toBeVisible();

    await book(page, rider);
    await expect(heading(page, 'Scheduled')).toBeVisible();
    await expect(terms.last()).toBeVisible();
    expect(await storedRides(rider)).toMatchObject([
      { trip: { scheduledAt: leaving.toISOString() } },
    ]);
    await button(page, 'Minimise').click();
    await expect(button(page, new RegExp(`^Next ride: Scheduled · ${when}`))).toBeVisible();

    await directPartners(rider, { quotes: undefined });
    await chooseRideType(page, 'Auto');
    await chooseDrop(page);
    await confirmQuote(page, 'Tulsi Auto');
    await book(page, rider);
    await expect(page.getByText(/^We’ll keep looking for 2:\d\d$/)).toBeVisible();
  });
});
