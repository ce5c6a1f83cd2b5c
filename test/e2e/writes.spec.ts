import type { Page } from '@playwright/test';
import { db } from '../support/admin';
import { arriveHome, button } from './support/booking';
import { expect, test, UNREACHABLE } from './support/fixtures';
import { openFromMenu, signOut } from './support/signIn';
import { holdRequests, TRANSACTION_COMMIT, TRANSACTION_READ } from './support/transactions';

const readContactNames = async (uid: string): Promise<string[]> => {
  const { docs } = await db.collection(`users/${uid}/contacts`).get();
  return docs.map(contact => contact.get('name'));
};

const saveContact = async (page: Page, name: string, phone: string) => {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await button(page, 'Save contact').click();
};

test.beforeEach(async ({ page, rider }) => {
  await db.doc(`users/${rider.uid}/contacts/1`).set({ name: 'Amma', phone: '9123456789' });
  await arriveHome(page, rider);
  await openFromMenu(page, 'Trusted contacts');
});

test('a deletion reported as failed on a slow connection never lands', async ({ page, rider }) => {
  const releaseReads = await holdRequests(page, TRANSACTION_READ);
  await button(page, /^Edit Amma/).click();
  await button(page, 'Delete contact').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Amma wasn’t deleted')).toBeVisible();
  await button(page, 'Keep contact').click();
  await releaseReads();

  // A later write gives the abandoned transaction time to commit, if it were going to.
  await button(page, 'Back').click();
  await button(page, 'Add a contact').click();
  await saveContact(page, 'Dev', '9876543210');
  await expect(button(page, /^Edit Dev/)).toBeVisible();
  expect(await readContactNames(rider.uid)).toEqual(['Amma', 'Dev']);
});

test('a contact is saved although the commit’s response is lost', async ({
  page,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(UNREACHABLE);
  await page.route(TRANSACTION_COMMIT, async route => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Add a contact').click();
  await saveContact(page, 'Dev', '9876543210');

  await expect(button(page, /^Edit Dev/)).toBeVisible();
  expect(await readContactNames(rider.uid)).toEqual(['Amma', 'Dev']);
  await page.unrouteAll({ behavior: 'wait' });
});

test('a sign-out does not wait for a stalled Auth server', async ({ page, allowConsoleError }) => {
  allowConsoleError(UNREACHABLE);
  const releaseLookups = await holdRequests(page, /accounts:lookup/);
  await page.reload();
  await signOut(page);
  await expect(button(page, 'Continue with Google')).toBeVisible();

  await releaseLookups();
  await page.waitForFunction(
    `!/authUser|kitna.copies|pendingSignOut/.test(Object.keys(localStorage))`,
  );
  await expect(button(page, 'Continue with Google')).toBeVisible();
});
