import axe from 'axe-core';
import { storePosition, storeRide } from '../functions/support/storeRide';
import { expect, test } from './support/fixtures';
import { holdRequests } from './support/transactions';

test('The shared trip page shows a driver’s name as text, and follows the ride by itself', async ({
  page,
  rider,
}) => {
  await rider.call('ensureUser');
  const driver = { name: '<script>alert(1)</script>', plate: 'KA 01 AB 1234' };
  const ride = await storeRide(rider.uid, { status: 'arriving', driver });
  await storePosition(rider.uid, ride.rideId);
  const { url } = await rider.call('createShareLink', ride);

  const requested = new Set<string>();
  page.on('request', request => requested.add(request.url()));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(url);
  // The page reloads itself every 10 s, which would destroy the context in which axe runs.
  const releaseReloads = await holdRequests(page, /tripPage/);
  expect(await page.evaluate(`${axe.source}; axe.run().then(found => found.violations)`)).toEqual(
    [],
  );
  await releaseReloads();
  await expect(page.getByRole('heading')).toHaveText('Driver arriving');
  await expect(page.getByText(driver.name)).toBeVisible();
  await expect(page.getByText(driver.plate)).toHaveCSS('background-color', 'rgb(255, 201, 51)');
  await expect(page.locator('.vehicle')).toBeInViewport();
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);

  await storeRide(rider.uid, { status: 'on_trip', driver });
  await expect(page.getByRole('heading')).toHaveText('On the trip', { timeout: 30_000 });
  expect([...requested]).toEqual([url]);
});
