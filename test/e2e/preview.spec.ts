import type { Locator, Page } from '@playwright/test';
import { urlOf } from '../../dev/stack/address';
import { testStack } from '../support/address';
import { expect, test } from './support/fixtures';
import { allowLocation, pickupField } from './support/plan';
import { signIn } from './support/signIn';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

const placeName = (page: Page, name: string): Locator => page.locator(`[data-label="${name}"]`);

const scenarioOf = async (uid: string): Promise<unknown> =>
  (await fetch(`${urlOf(testStack, 'partners')}/scenarios/${uid}`)).json();

test('a wide window frames the app beside a panel that steers the partners and moves the rider', async ({
  page,
  rider,
}) => {
  const hosts = new Set<string>();
  page.on('request', request => hosts.add(new URL(request.url()).hostname));
  const panel = page.getByRole('complementary', { name: 'Preview controls' });

  await signIn(page, rider);
  await allowLocation(page);
  expect(await page.locator('.phone').boundingBox()).toMatchObject({ width: 390, height: 844 });
  await expect(page.getByText('Preview map')).toBeVisible();
  await expect(placeName(page, 'Indiranagar')).toBeVisible();

  await panel.getByLabel('Which partner').selectOption({ label: 'Neem Cabs' });
  await panel.getByRole('button', { name: 'Fails' }).click();
  await panel.getByRole('button', { name: '+15%' }).click();
  await expect
    .poll(() => scenarioOf(rider.uid))
    .toEqual({
      all: { priceFactor: 1.15, driver: 'auto' },
      partners: { neem: { priceFactor: 1.15, driver: 'auto', fail: true } },
    });

  // This reloads the page, which the session, the permission and the choices outlast.
  await panel.getByLabel("The rider's city").selectOption({ label: 'Pune' });
  await expect(pickupField(page)).toContainText('Pune');
  await expect(page.locator('[data-marker="pickup"]')).toHaveAttribute('data-lat', /^18\.5/);
  await expect(panel.getByRole('button', { name: '+15%', pressed: true })).toBeVisible();
  expect([...hosts]).toEqual([testStack.host]);
});
