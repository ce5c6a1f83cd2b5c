import { arriveHome } from '../e2e/support/booking';
import { UNREACHABLE } from '../e2e/support/fixtures';
import { openFromMenu } from '../e2e/support/signIn';
import { holdRequests, TRANSACTION_COMMIT, TRANSACTION_READ } from '../e2e/support/transactions';
import { db } from '../support/admin';
import { pressButton } from './support/actions';
import { test } from './support/fixtures';

test.describe('deleting a contact', () => {
  test.beforeEach(async ({ page, rider }) => {
    await db.doc(`users/${rider.uid}/contacts/1`).set({ name: 'Amma', phone: '9123456789' });
    await arriveHome(page, rider);
    await openFromMenu(page, 'Trusted contacts');
    await pressButton(page, /^Edit Amma/);
    await pressButton(page, 'Delete contact');
  });

  test('an unknown outcome', async ({ page, captureScreen, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await page.route(TRANSACTION_COMMIT, route => route.abort());
    await pressButton(page, 'Delete');
    await captureScreen('write-unknown', /may or may not/);
  });

  test('a failure after its screen has closed', async ({ page, captureScreen }) => {
    await holdRequests(page, TRANSACTION_READ);
    for (const name of ['Delete', 'Hide', 'Back']) await pressButton(page, name);
    await captureScreen('write-failed-notice', /wasn’t deleted/);
  });
});

test('more saved places than the limit', async ({ page, rider, captureScreen }) => {
  const place = { kind: 'custom', lat: 12.93, lng: 77.62, address: 'Ejipura, Bengaluru 560047' };
  const batch = db.batch();
  for (let number = 10; number < 70; number++)
    batch.set(db.collection(`users/${rider.uid}/places`).doc(), {
      ...place,
      label: `Client ${number}`,
    });
  await batch.commit();
  await arriveHome(page, rider);
  await openFromMenu(page, 'Saved places');
  await page.getByText('Show more places').scrollIntoViewIfNeeded();
  await captureScreen('places-limit');
});
