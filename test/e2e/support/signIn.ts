import type { Page } from '@playwright/test';
import type { BrowserRider } from '../../support/browserRider';

/** From Welcome, through the chooser of test riders. */
export const continueAs = async (page: Page, name: string, provider = 'Google') => {
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
};

/** With `requestable`, the first reminder shows the preview's permission prompt. */
export const setNotificationPermission = (page: Page, permission: string) =>
  page.evaluate(value => localStorage.setItem('preview.notificationPermission', value), permission);

/** `query` is added to the preview's address, such as `&at=18.52,73.85`. */
export const signIn = async (page: Page, rider: BrowserRider, query = '') => {
  await page.goto(rider.url + query);
  await setNotificationPermission(page, 'granted');
  await continueAs(page, rider.name);
};

export const openFromMenu = async (page: Page, entry: string) => {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('navigation').getByRole('button', { name: entry }).click();
};

export const signOut = async (page: Page) => {
  await openFromMenu(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
};
