import { toIso } from '@kitna/core';
import { storeRide } from '../functions/support/storeRide';
import { fetchBookings } from '../support/partners';
import {
  arriveHome,
  backdateSearch,
  button,
  heading,
  offerAlternatives,
  startRide,
  storedRides,
} from './support/booking';
import { quoteRows } from './support/compare';
import { expect, test } from './support/fixtures';

test('"No driver found" is two taps from another booking', async ({ page, rider }) => {
  await offerAlternatives(rider);
  await arriveHome(page, rider);
  await storeRide(rider.uid, { status: 'searching', driver: undefined });
  await heading(page, 'Finding your driver').waitFor();
  await storeRide(rider.uid, {
    status: 'no_driver',
    driver: undefined,
    endedAt: toIso(Date.now()),
  });
  await heading(page, 'No driver found').waitFor();
  await expect(quoteRows(page)).toHaveCount(3);

  await quoteRows(page).filter({ hasText: 'Lowest cab fare' }).click();
  await button(page, /^Book for/).click();

  await expect(button(page, 'Minimise')).toBeVisible();
  expect(await storedRides(rider)).toMatchObject([{ partnerId: 'neem' }, { partnerId: 'jamun' }]);
});

test('switching from a slow search cancels it before the next booking', async ({ page, rider }) => {
  await startRide(page, rider);
  await offerAlternatives(rider, { cancelFee: 30 });
  await backdateSearch(rider);
  await expect(quoteRows(page)).toHaveCount(3);

  await quoteRows(page).filter({ hasText: 'Lowest auto fare' }).click();
  await button(page, 'Cancel and pay ₹30').click();
  await button(page, /^Book for/).waitFor();
  expect(await fetchBookings(rider.uid)).toMatchObject([{ status: 'cancelled' }]);

  await button(page, /^Book for/).click();
  await expect(button(page, 'Minimise')).toBeVisible();
  expect(await storedRides(rider)).toMatchObject([
    { partnerId: 'neem', status: 'cancelled', cancelFee: 30 },
    { partnerId: 'tulsi' },
  ]);
});
