import { fetchBookings, setScenario } from '../support/partners';
import {
  advanceTo,
  arriveHome,
  book,
  button,
  confirmQuote,
  heading,
  MOBILE,
} from './support/booking';
import { comparisonEnds, quoteRows } from './support/compare';
import { expect, test } from './support/fixtures';
import { chooseDrop, whereTo } from './support/plan';

test('a whole ride through the strict ONDC seller', async ({ page, rider }) => {
  const shown = (text: unknown) => page.getByText(String(text), { exact: true });
  const seller = { delayMs: 0, driver: 'manual' } as const;
  await setScenario(rider.uid, {
    all: { delayMs: 0, quotes: [] },
    partners: { shikra: seller, nilgai: seller, gilhari: seller, gharial: seller },
  });
  await arriveHome(page, rider);
  await chooseDrop(page);
  await comparisonEnds(page);
  await expect(quoteRows(page)).toHaveText([
    /Shikra Rides.*Hatchback.*Cheapest/,
    /Gilhari Go/,
    /Gharial Yatra.*Non-AC Mini/,
    /Nilgai Cabs/,
    /Shikra Rides.*SUV/,
    /Gharial Yatra.*XL Plus/,
  ]);
  await expect(quoteRows(page).filter({ hasText: 'away' })).toHaveCount(0);

  await confirmQuote(page, 'Gharial Yatra');
  await book(page, rider);
  await expect(heading(page, 'Finding your driver')).toBeVisible();

  const { driver, otp } = await advanceTo(page, rider, 'Assigned');
  await expect(shown(driver?.plate)).toBeVisible();
  await expect(shown(otp)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Map' }).locator('[data-marker=car]')).toBeVisible();
  await advanceTo(page, rider, 'Arriving');
  await advanceTo(page, rider, 'On trip');

  const { fareFinal } = await advanceTo(page, rider, 'Completed');
  await expect(shown(`₹${fareFinal}`)).toBeVisible();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect
    .poll(() => fetchBookings(rider.uid))
    .toMatchObject([{ partnerId: 'gharial', requests: 1, rating: 5, rider: { phone: MOBILE } }]);
  await button(page, 'Done').click();
  await expect(whereTo(page)).toBeVisible();
});
