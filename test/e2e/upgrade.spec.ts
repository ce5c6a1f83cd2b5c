import { functionUrl } from '../../dev/stack/address';
import { testStack } from '../support/address';
import { db } from '../support/admin';
import { fetchBookings } from '../support/partners';
import { advanceTo, book, button, confirmQuote, stageBar, storedRides } from './support/booking';
import { expect, test, UNREACHABLE, type BrowserRider } from './support/fixtures';
import { rideRows } from './support/history';
import { chooseDrop } from './support/plan';
import { openFromMenu } from './support/signIn';
import { restoreUpgradedRider } from './support/upgradedRider';

const readLiveRide = async (rider: BrowserRider) => (await storedRides(rider)).at(-1);

const readShareUrl = async (rider: BrowserRider): Promise<string> => {
  const { id } = await readLiveRide(rider);
  const rideShare = await db.doc(`users/${rider.uid}/rideShares/${id}`).get();
  return `${functionUrl(testStack, 'tripPage')}?t=${rideShare.get('token')}`;
};

test.describe('after an upgrade from 1.1.0 during a ride', () => {
  test.beforeEach(({ page, rider }) => restoreUpgradedRider(page, rider));

  test('the live ride opens with no sign-in, and is followed to its fare', async ({
    page,
    rider,
  }) => {
    await page.goto(rider.url);
    await expect(stageBar(page)).toHaveAttribute('aria-valuetext', 'Arriving');

    const { fareFinal } = await advanceTo(page, rider, 'Completed');

    await expect(page.getByText(`₹${fareFinal}`, { exact: true }).first()).toBeVisible();
  });

  test('the share link shows the ride', async ({ page, rider }) => {
    const { driver } = await readLiveRide(rider);

    await page.goto(await readShareUrl(rider));

    await expect(page.getByText(driver.plate)).toBeVisible();
  });

  test('SOS with no backend texts the stored contacts the stored link', async ({
    page,
    context,
    rider,
    allowConsoleError,
  }) => {
    allowConsoleError(UNREACHABLE);
    const isBackend = (url: URL) => url.origin !== new URL(rider.url).origin;
    await context.route(isBackend, route => route.abort());
    await page.goto(rider.url);

    for (const name of ['SOS', 'Call 112', 'End call']) await button(page, name).click();

    await expect
      .poll(() => page.evaluate('kitnaOutbox.at(-1)'))
      .toMatchObject({
        numbers: ['+919123456789', '+919988776655'],
        text: expect.stringContaining(await readShareUrl(rider)),
      });
  });

  test.describe('from Home', () => {
    test.beforeEach(async ({ page, rider }) => {
      await page.goto(rider.url);
      await button(page, 'Minimise').click();
    });

    test('a saved place with a random id is edited in place', async ({ page }) => {
      await openFromMenu(page, 'Saved places');
      await button(page, /^Edit ಜಿಮ್/).click();
      await page.getByRole('textbox', { name: 'Label' }).fill('Gym');
      await button(page, 'Save place').click();

      await expect(button(page, /^Edit /)).toHaveText([/Home/, /Work/, /Gym/]);
    });

    test('a past ride keeps its rating', async ({ page }) => {
      await openFromMenu(page, 'Your rides');
      await page.getByRole('radio', { name: 'Completed' }).click();
      await rideRows(page).click();

      await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
    });

    test('the scheduled ride can be cancelled with its partner', async ({ page, rider }) => {
      await openFromMenu(page, 'Your rides');
      await rideRows(page).filter({ hasText: 'Mysuru' }).click();
      await button(page, 'Cancel ride').click();
      await button(page.getByRole('dialog'), 'Cancel ride').click();

      await expect
        .poll(() => fetchBookings(rider.uid))
        .toMatchObject([{ status: 'cancelled' }, { status: 'arriving' }]);
    });

    test('the linked partner is booked with no new consent', async ({ page, rider }) => {
      await advanceTo(page, rider, 'Completed');
      await button(page, 'Done').click();
      await chooseDrop(page);
      await confirmQuote(page, 'Koel');
      await book(page, rider);

      expect((await fetchBookings(rider.uid)).at(-1)).toMatchObject({
        partnerId: 'koel',
        status: 'searching',
      });
    });
  });
});
