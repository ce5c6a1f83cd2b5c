import { db } from '../support/admin';
import { button } from './support/booking';
import { quoteRows } from './support/compare';
import { expect, test, UNREACHABLE } from './support/fixtures';
import { allowLocation, placeResults } from './support/plan';
import { openFromMenu, signIn } from './support/signIn';

const HOME = { kind: 'home', label: 'Home', lat: 12.9721, lng: 77.6414, address: 'Indiranagar' };
const WORK = { kind: 'work', label: 'Work', lat: 12.9352, lng: 77.6245, address: 'Koramangala' };

const placesOf = async (uid: string) => {
  const { docs } = await db.collection(`users/${uid}/places`).get();
  return docs.map(place => [place.id, place.get('label')]);
};

test('Check 12: saved place', async ({ page, rider }) => {
  await signIn(page, rider);
  await allowLocation(page);
  await openFromMenu(page, 'Saved places');
  const emptyList = page.getByRole('heading', { name: 'No saved places yet' });
  await expect(emptyList).toBeVisible();

  await button(page, 'Add a place').click();
  await page.getByRole('radio', { name: 'Work' }).click();
  await button(page, 'Location: Choose a location').click();
  await page.getByRole('textbox', { name: 'Search for a place' }).fill('manyata tech park');
  await placeResults(page).first().click();
  await expect(page.getByRole('heading', { name: 'Check the pin' })).toBeVisible();
  await button(page, 'Confirm location').click();
  await button(page, 'Save place').click();

  await page.getByRole('button', { name: /^Edit Work, .*Manyata/ }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('  दफ़्तर  ');
  await button(page, 'Save place').click();

  await page.getByRole('button', { name: 'Edit दफ़्तर' }).click();
  expect(await placesOf(rider.uid)).toEqual([['work', 'दफ़्तर']]);
  await button(page, 'Delete place').click();
  await button(page, 'Delete').click();

  await expect(emptyList).toBeVisible();
  expect(await placesOf(rider.uid)).toEqual([]);
});

test('from opening the app to the commute’s fares is one tap', async ({ page, rider }) => {
  await db.doc(`users/${rider.uid}/places/home`).set(HOME);
  await db.doc(`users/${rider.uid}/places/work`).set(WORK);
  await signIn(page, rider);
  await allowLocation(page);

  await page.reload();
  await page.getByRole('button', { name: 'Home to Work' }).click();

  await expect(page.getByRole('button', { name: /^Home → Work.*Change stops$/ })).toBeVisible();
  await expect(quoteRows(page).first()).toBeVisible();
});

test('saved places open with no backend, and a save that cannot be made says so', async ({
  page,
  context,
  rider,
  allowConsoleError,
}) => {
  allowConsoleError(UNREACHABLE);
  await db.doc(`users/${rider.uid}/places/work`).set(WORK);
  await signIn(page, rider);
  await allowLocation(page);
  await expect(button(page, 'Work')).toBeVisible();

  const isBackend = (url: URL) => url.origin !== new URL(rider.url).origin;
  await context.route(isBackend, route => route.abort());
  await page.reload();
  await openFromMenu(page, 'Saved places');
  await page.getByRole('button', { name: 'Edit Work' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Office');
  await button(page, 'Save place').click();
  await expect(page.getByRole('alert')).toContainText('We couldn’t reach Kitna');

  await context.setOffline(true);
  await button(page, 'Save place').click();
  await expect(page.getByRole('alert')).toContainText('You were offline');

  await context.unroute(isBackend);
  await context.setOffline(false);
  expect(await placesOf(rider.uid)).toEqual([['work', 'Work']]);
  await button(page, 'Save place').click();
  await expect(page.getByRole('button', { name: 'Edit Office' })).toBeVisible();
  expect(await placesOf(rider.uid)).toEqual([['work', 'Office']]);
});
