import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import type { OutboxEntry } from '../../dev/browser/phone/outbox';
import { COMMUTE, INDIRANAGAR, KORAMANGALA, northOf } from '../functions/support/samples';
import { storeRide } from '../functions/support/storeRide';
import { db } from '../support/admin';
import { arriveHome, button } from './support/booking';
import { expect, test } from './support/fixtures';
import { countRidesRead, storePastRides } from './support/history';
import { openFromMenu } from './support/signIn';

const MONTH_RIDE_COUNT = 25;
const FIRST_PAGE_SIZE = 20;

const getSharedFile = async (page: Page) => {
  await page.waitForFunction('kitnaOutbox.length > 0');
  const [{ file }] = await page.evaluate<OutboxEntry[]>('kitnaOutbox');
  return file;
};

test('Statement shares an IST month as a CSV file, with Kannada intact and a formula as text', async ({
  page,
  rider,
}) => {
  // Away from the phone's position, whose pickup would take this label.
  const savedStop = northOf(INDIRANAGAR, 2000);
  await db.doc(`users/${rider.uid}/places/1`).set({ kind: 'custom', label: '=1+1', ...savedStop });
  const pickup = { ...savedStop, name: '=1+1' };
  const drop = { ...KORAMANGALA, address: 'ಕೋರಮಂಗಲ, ಬೆಂಗಳೂರು' };
  const rides = [
    {
      id: 'first',
      endedAt: '2026-02-28T18:30:00.000Z',
      fareFinal: 1240,
      trip: { ...COMMUTE, pickup, drop },
    },
    { id: 'unpriced', endedAt: '2026-03-31T18:29:59.999Z' },
    { id: 'april', endedAt: '2026-03-31T18:30:00.000Z', fareFinal: 90 },
  ];
  for (const ride of rides) await storeRide(rider.uid, { ...ride, status: 'completed' });

  await arriveHome(page, rider);
  await openFromMenu(page, 'Your rides');
  await button(page, /^April 2026, ₹90/).click();
  await page.getByRole('radio', { name: 'March 2026' }).click();
  await expect(button(page, /^March 2026, ₹1,240/)).toBeVisible();
  await button(page, 'Statement').click();

  const file = await getSharedFile(page);
  expect(file.name).toBe('kitna-statement-2026-03.csv');
  expect(parse(file.text, { bom: true, columns: true })).toMatchObject([
    { Date: '2026-03-01', From: "'=1+1", 'Drop address': drop.address, 'Fare (INR)': '1240' },
    { Date: '2026-03-31', 'Fare (INR)': '', Note: 'No final fare' },
    { Date: 'Total', 'Fare (INR)': '1240', Note: 'Leaves out 1 ride with no final fare' },
  ]);
});

for (const olderRideCount of [0, 2000]) {
  test(`a month’s total reads no ride beyond the first page, with ${olderRideCount} older ones`, async ({
    page,
    rider,
  }) => {
    await storePastRides(rider.uid, olderRideCount, Date.parse('2026-02-20T06:00:00Z'));
    await storePastRides(rider.uid, MONTH_RIDE_COUNT, Date.parse('2026-03-20T06:00:00Z'));
    const getRideReadCount = await countRidesRead(page);
    await arriveHome(page, rider);
    await openFromMenu(page, 'Your rides');

    await expect(button(page, /^March 2026, ₹2,800/)).toBeVisible();
    expect(await getRideReadCount()).toBe(FIRST_PAGE_SIZE);
  });
}
