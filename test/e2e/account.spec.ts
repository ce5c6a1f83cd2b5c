import { auth, db } from '../support/admin';
import { createBrowserRider } from '../support/browserRider';
import {
  advanceTo,
  arriveHome,
  bookCommute,
  button,
  heading,
  MOBILE,
  startRide,
  storedRides,
} from './support/booking';
import { quoteRows } from './support/compare';
import { expect, test } from './support/fixtures';
import { countRidesRead, rideRows, storePastRides } from './support/history';
import { continueAs, openFromMenu, signOut } from './support/signIn';

/** Longer than a failed listener waits before it attaches again. */
const LISTENER_RETRY_MS = 6000;

test('history with 2,000 rides reads one page, and the next only when scrolled to', async ({
  page,
  rider,
}) => {
  // The latest month's rides, which its total reads, are all on the first page.
  await storePastRides(rider.uid, 2000, Date.parse('2026-03-03T06:00:00Z'));
  const ridesRead = await countRidesRead(page);
  await arriveHome(page, rider);
  await openFromMenu(page, 'Your rides');
  await expect(rideRows(page)).toHaveCount(20);
  expect(await ridesRead()).toBe(20);

  await rideRows(page).last().scrollIntoViewIfNeeded();
  await expect(rideRows(page)).toHaveText(
    Array.from({ length: 40 }, (_, index) => new RegExp(`₹${100 + index}`)),
  );
  expect(await ridesRead()).toBe(40);

  await button(page, /₹121$/).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(page.getByText('Thanks for rating')).toBeVisible();
  await button(page, 'Return trip').click();
  await expect(button(page, /^Koramangala.* → 100 Feet Road/)).toBeVisible();
  await expect(quoteRows(page).first()).toBeVisible();
});

test('after a sign-out, the next rider finds nothing of the first visible, stored or listening', async ({
  page,
  context,
  rider,
}) => {
  const next = await createBrowserRider('Kabir Shah');
  await next.close();
  await db.doc(`users/${rider.uid}/contacts/1`).set({ name: 'Amma', phone: '9123456789' });
  await storePastRides(rider.uid, 3);
  await bookCommute(page, rider);
  await advanceTo(page, rider, 'Assigned');
  const { driver } = (await storedRides(rider)).at(-1);
  const secrets = [
    rider.uid,
    rider.name,
    MOBILE,
    '9123456789',
    driver.plate,
    '6th Block',
    'tripPage',
  ];
  const secretsKept = async () => {
    const kept =
      JSON.stringify(await context.storageState({ indexedDB: true })) + (await page.content());
    return secrets.filter(secret => kept.includes(secret));
  };

  // Still the first rider's session, but with the next one in the chooser.
  await page.goto(next.url);
  await button(page, 'Minimise').click();
  await openFromMenu(page, 'Your rides');
  await expect.poll(secretsKept).toEqual(secrets);
  await signOut(page);
  await button(page, 'Continue with Google').waitFor();
  await expect.poll(secretsKept).toEqual([]);

  const requests: string[] = [];
  page.on('request', request => requests.push(request.url() + request.postData()));
  await continueAs(page, next.name);
  const quiet = page.waitForTimeout(LISTENER_RETRY_MS);
  await openFromMenu(page, 'Your rides');
  await expect(heading(page, 'No rides yet')).toBeVisible();
  await openFromMenu(page, 'Trusted contacts');
  await expect(heading(page, 'No trusted contacts yet')).toBeVisible();
  await quiet;
  expect(await secretsKept()).toEqual([]);
  expect(requests.join()).toContain(next.uid);
  expect(requests.filter(request => request.includes(rider.uid))).toEqual([]);
});

test('a rider edits their profile, then deletes their account once their ride is cancelled', async ({
  page,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(/400 .*deleteAccount/);
  const user = db.doc(`users/${rider.uid}`);
  const askToDelete = async () => {
    await button(page, 'Delete account').click();
    await button(page, 'Delete everything').click();
  };
  await startRide(page, rider);
  await button(page, 'Minimise').click();
  await openFromMenu(page, 'Settings');
  await expect(page.getByText(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await button(page, /^Edit profile/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('तारा मेनन');
  await page.getByRole('textbox', { name: 'Mobile number' }).clear();
  await button(page, 'Save profile').click();
  await expect(page.getByText('Add your mobile number')).toBeVisible();
  expect((await user.get()).get('name')).toBe('तारा मेनन');

  await askToDelete();
  await button(page, 'Go to my ride').click();
  await button(page, 'Cancel request').click();
  await button(page.getByRole('dialog'), 'Cancel ride').click();
  await button(page, 'Done').click();
  await openFromMenu(page, 'Settings');
  await askToDelete();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  expect(await user.listCollections()).toEqual([]);
  await expect(auth.getUser(rider.uid)).rejects.toThrow(/no user record/);
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(rider.uid);
});
