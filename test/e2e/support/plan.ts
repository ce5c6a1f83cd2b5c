import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

export const whereTo = (page: Page): Locator => page.getByRole('button', { name: 'Where to?' });

export const pickupField = (page: Page): Locator => page.getByRole('button', { name: /^Pickup:/ });

export const answerPermissions = async (
  page: Page,
  answer: 'Allow' | "Don't allow",
): Promise<void> => {
  await page.getByRole('button', { name: 'Allow location' }).click();
  await page.getByRole('dialog').getByRole('button', { name: answer, exact: true }).click();
};

/** From the Permissions screen to Home, with the pickup filled in and named. */
export const allowLocation = async (page: Page): Promise<void> => {
  await answerPermissions(page, 'Allow');
  await expect(pickupField(page)).toHaveText(/, |^Home$/);
};

export const chooseRideType = (page: Page, name: string): Promise<void> =>
  page.getByRole('radiogroup', { name: 'Ride type' }).getByRole('radio', { name }).click();

export const placeResults = (page: Page): Locator =>
  page.getByRole('group', { name: 'Search results' }).getByRole('button');

/** From Home to Compare, by the first result for `text`. */
export const chooseDrop = async (page: Page, text = 'Koramangala'): Promise<void> => {
  await whereTo(page).click();
  await page.getByRole('textbox', { name: 'Drop' }).fill(text);
  await placeResults(page).first().click();
};

/** From Home and back to it, by the first result for `text`. */
export const choosePickup = async (
  page: Page,
  text: string,
  opener = pickupField(page),
): Promise<void> => {
  await opener.click();
  await page.getByRole('textbox', { name: 'Pickup' }).fill(text);
  await placeResults(page).first().click();
};

/** Moves a pin east, by about 4.6 m for each pixel in Bengaluru. */
export const movePin = async (page: Page, pixels: number): Promise<void> => {
  const map = page.getByRole('group', { name: 'Map' });
  await map.hover();
  const box = await map.boundingBox();
  if (!box) throw new Error('The map is not showing.');
  const [x, y] = [box.x + box.width - 10, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - pixels, y, { steps: 4 });
  // A map that is let go while moving glides on.
  await page.waitForTimeout(150);
  await page.mouse.up();
};
