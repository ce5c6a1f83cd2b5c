import { INDIRANAGAR, KORAMANGALA } from '../functions/support/samples';
import { db } from '../support/admin';
import { fetchBookings, setScenario } from '../support/partners';
import {
  arriveHome,
  book,
  button,
  confirmQuote,
  directPartners,
  heading,
  storedRides,
} from './support/booking';
import { comparisonEnds, quoteRows, quoting } from './support/compare';
import { expect, test } from './support/fixtures';

const NOTE = 'Gate 3, by the ATM';

test.beforeEach(async ({ page, rider }) => {
  await directPartners(rider);
  await arriveHome(page, rider);
  const places = db.collection(`users/${rider.uid}/places`);
  await places.doc('home').set({ kind: 'home', label: 'Home', ...INDIRANAGAR });
  await places.doc('work').set({ kind: 'work', label: 'Work', ...KORAMANGALA });
});

test('the cheaper of cab and auto is booked in four taps from Home', async ({ page, rider }) => {
  const autoQuote = quoting(96, 96, { vehicleClass: 'Auto', vehicleKind: 'auto' });
  await setScenario(rider.uid, {
    all: { ...quoting(150, 170), driver: 'manual' },
    partners: { tulsi: autoQuote },
  });

  await button(page, 'Work').click();
  await page.getByRole('tab').filter({ hasText: 'from ₹96' }).click();
  await comparisonEnds(page);
  await quoteRows(page).filter({ hasText: 'Cheapest' }).click();
  await button(page, 'Book for ₹96').click();

  await expect(heading(page, 'Finding your driver')).toBeVisible();
  expect(await storedRides(rider)).toMatchObject([{ fareMax: 96, trip: { rideType: 'auto' } }]);
});

test('a note for the driver reaches the partner', async ({ page, rider }) => {
  await button(page, 'Work').click();
  await confirmQuote(page);
  await button(page, 'Note for the driver. Add').click();
  await page.getByRole('textbox', { name: 'Where to find you' }).fill(NOTE);
  await button(page, 'Save').click();
  await book(page, rider);

  expect(await fetchBookings(rider.uid)).toMatchObject([{ note: NOTE }]);
});
