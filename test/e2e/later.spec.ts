import { DAY_MS, inIst } from '@kitna/core';
import { KORAMANGALA } from '../functions/support/samples';
import { db } from '../support/admin';
import {
  arriveHome,
  book,
  button,
  confirmQuote,
  directPartners,
  storedRides,
} from './support/booking';
import { expect, test } from './support/fixtures';
import {
  expectWheelValue,
  getWheelOption,
  scheduleRide,
  selectDayAndTime,
} from './support/schedule';

/** Far enough ahead that its label does not become "Tomorrow" if a test runs across midnight IST. */
const PICKUP_DAY = inIst(Date.now() + 3 * DAY_MS).startOf('day');
const PICKUP_DAY_LABEL = PICKUP_DAY.format('ddd, D MMM');

test.beforeEach(async ({ page, rider }) => {
  await directPartners(rider);
  await arriveHome(page, rider);
  await db
    .doc(`users/${rider.uid}/places/work`)
    .set({ kind: 'work', label: 'Work', ...KORAMANGALA });
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a cab booked for another day does not block one now', async ({ page, rider }) => {
    const scheduledAt = PICKUP_DAY.clone().add(5, 'hours').toISOString();
    await scheduleRide(page, PICKUP_DAY_LABEL, '05:00');
    await button(page, 'Work').click();
    await confirmQuote(page);
    await book(page, rider);
    await button(page, 'Minimise').click();

    await button(page, 'Work').click();
    await confirmQuote(page);
    await book(page, rider);

    const rides = await storedRides(rider);
    expect(rides.map(({ status, trip }) => [status, trip.rideType, trip.scheduledAt])).toEqual([
      ['searching', 'cab', scheduledAt],
      ['searching', 'cab', undefined],
    ]);
  });
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the picker shows the day and time that its wheels are scrolled to', async ({ page }) => {
    await button(page, 'Pickup time: Now').click();
    await selectDayAndTime(page, PICKUP_DAY_LABEL, '20:55');
    await expect(getWheelOption(page, 'Hour', '21')).toBeInViewport({ ratio: 1 });
    await getWheelOption(page, 'Hour', '20').hover();
    await page.mouse.wheel(0, 500);

    await expectWheelValue(page, 'Hour', '23');
    await expect(getWheelOption(page, 'Day', PICKUP_DAY_LABEL)).toBeInViewport({ ratio: 1 });
    await expect(getWheelOption(page, 'Hour', '23')).toBeInViewport({ ratio: 1 });
    await expect(getWheelOption(page, 'Minute', '55')).toBeInViewport({ ratio: 1 });
    const submitLabel = new RegExp(`^Set for ${PICKUP_DAY_LABEL}( \\d{4})?, 23:55$`);
    await expect(button(page, submitLabel)).toBeInViewport({ ratio: 1 });
  });
});
