import { DAY_MS, inIst } from '@kitna/core';
import { callsOf, setScenario } from '../support/partners';
import { arriveHome, book, confirmQuote, storedRides } from './support/booking';
import {
  applyFilter,
  comparisonEnds,
  quoteRows,
  quoting,
  unavailableRows,
} from './support/compare';
import { expect, test } from './support/fixtures';
import { allowLocation, chooseDrop, choosePickup, chooseRideType } from './support/plan';
import { selectDayAndTime } from './support/schedule';
import { continueAs, signIn } from './support/signIn';

const NO_VEHICLES = { delayMs: 0, quotes: [] };

const nextTripAsked = async page =>
  (
    await page.waitForRequest(
      request => request.url().endsWith('/getQuotes') && request.method() === 'POST',
    )
  ).postDataJSON().data;

test('Check 3: fare comparison', async ({ page, rider }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const gulmohar = quoting(180, 200, { vehicleClass: 'Sedan', vehicleKind: 'sedan', etaMin: 1 });
  const neem = { ...quoting(150, 170), delayMs: 500 };
  await setScenario(rider.uid, { all: NO_VEHICLES, partners: { gulmohar, neem } });
  await signIn(page, rider);
  await allowLocation(page);
  await chooseDrop(page);

  const cheapest = /Neem Cabs.*₹150–170Cheapest/;
  const dearer = /Gulmohar Taxi.*₹180–200₹30 more/;
  await expect(quoteRows(page)).toHaveText([cheapest, dearer]);

  for (const name of ['Fastest', 'Best value']) {
    await page.getByRole('radio', { name }).click();
    await expect(quoteRows(page)).toHaveText([dearer, cheapest]);
  }
});

test('a filter is remembered when the app is opened again', async ({ page, rider }) => {
  const gulmohar = quoting(180, 200, { vehicleClass: 'Sedan', vehicleKind: 'sedan' });
  await setScenario(rider.uid, { all: NO_VEHICLES, partners: { gulmohar, neem: quoting(150) } });
  await signIn(page, rider);
  await allowLocation(page);
  await chooseDrop(page);
  await applyFilter(page, 'Sedan');

  await page.reload();
  await chooseDrop(page);
  await expect(quoteRows(page)).toHaveText([/₹180–200Cheapest/]);
  await expect(page.getByText('Filters hide a ₹150 fare.')).toBeVisible();
});

test('the auto of a cab search is booked without a second search', async ({ page, rider }) => {
  const tulsi = quoting(90, 90, { vehicleClass: 'Auto', vehicleKind: 'auto', seats: 3 });
  await setScenario(rider.uid, { all: NO_VEHICLES, partners: { tulsi, neem: quoting(150) } });
  await arriveHome(page, rider);
  await chooseDrop(page);
  await page.getByRole('tab', { name: 'Auto from ₹90' }).click();
  await expect(quoteRows(page)).toHaveText([/Tulsi Auto.*₹90Cheapest/]);
  await confirmQuote(page, 'Tulsi Auto');
  await book(page, rider);

  expect(await storedRides(rider)).toMatchObject([{ trip: { rideType: 'auto' }, seats: 3 }]);
  const calls = await callsOf(rider.uid);
  expect(calls.filter(call => call.partnerId === 'neem' && call.action === 'quote')).toHaveLength(
    1,
  );
});

test('Check 4: partner timeout', async ({ page, rider }) => {
  await setScenario(rider.uid, { all: quoting(150), partners: { mynah: { delayMs: 10_000 } } });
  await signIn(page, rider);
  await allowLocation(page);
  await chooseDrop(page);

  await expect(quoteRows(page).first()).toBeVisible();
  await expect(page.getByText(/^Asking \d+ partners/)).toBeVisible();
  await comparisonEnds(page);
  await quoteRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(unavailableRows(page)).toBeInViewport({ timeout: 300 });
  }).toPass();

  await expect(unavailableRows(page)).toHaveText([/Mynah GoDid not answer in timeUnavailable/]);
  await expect(quoteRows(page).last()).toBeInViewport();
  const abortedCall = { partnerId: 'mynah', action: 'quote', abortedAt: expect.any(Number) };
  await expect.poll(() => callsOf(rider.uid)).toContainEqual(expect.objectContaining(abortedCall));
});

test('a rental is compared on the package that the rider picks', async ({ page, rider }) => {
  await setScenario(rider.uid, { all: { delayMs: 0 } });
  await signIn(page, rider);
  await allowLocation(page);
  await chooseRideType(page, 'Rental');
  await page.getByRole('button', { name: 'Compare rentals' }).click();
  await page.getByRole('radio', { name: /^4 hours/ }).click();
  const asked = nextTripAsked(page);
  await page.getByRole('button', { name: 'Compare fares' }).click();

  expect(await asked).toMatchObject({ rideType: 'rental', rentalPackage: { hours: 4, km: 40 } });
  await expect(page.getByText('4 h · 40 km')).toBeVisible();

  const askedAgain = nextTripAsked(page);
  await choosePickup(page, 'Koramangala', page.getByRole('button', { name: /Change stops$/ }));
  expect(await askedAgain).toMatchObject({
    pickup: { name: 'Koramangala' },
    rentalPackage: { hours: 4 },
  });
  await expect(quoteRows(page).first()).toContainText('Cheapest');
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a far drop becomes an outstation round trip, planned in IST', async ({ page, rider }) => {
    await setScenario(rider.uid, { all: { delayMs: 0 } });
    await signIn(page, rider);
    await allowLocation(page);
    await chooseDrop(page, 'Mysuru');
    await page.getByRole('button', { name: 'See outstation fares' }).click();

    const leaves = inIst(Date.now() + 3 * DAY_MS)
      .startOf('day')
      .add(30, 'minutes');
    await selectDayAndTime(page, leaves.format('ddd, D MMM'), '00:30');
    await page.getByRole('radio', { name: 'Round trip' }).click();
    const asked = nextTripAsked(page);
    await page.getByRole('button', { name: 'Compare fares' }).click();

    expect(await asked).toMatchObject({
      scheduledAt: leaves.toISOString(),
      returnAt: leaves.clone().add(1, 'day').toISOString(),
    });
    await expect(page.getByText(`${leaves.format('ddd, D MMM')}`).first()).toContainText('00:30');
    await expect(quoteRows(page).first()).toContainText('Cheapest');
    await expect(quoteRows(page).first()).not.toContainText('away');
  });
});

test('an email already used with Google points to that button', async ({ page, rider }) => {
  await page.goto(rider.url);
  await continueAs(page, rider.name, 'Facebook');

  await expect(page.getByRole('alert')).toHaveText(
    'This email is already used with Google. Tap Continue with Google.',
  );
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
});
