import { arriveHome } from '../e2e/support/booking';
import { comparisonEnds } from '../e2e/support/compare';
import { UNREACHABLE } from '../e2e/support/fixtures';
import { answerPermissions, chooseDrop } from '../e2e/support/plan';
import { continueAs, signIn } from '../e2e/support/signIn';
import { fillField, pressButton } from './support/actions';
import { test } from './support/fixtures';

test.describe('Welcome', () => {
  test('the data use page', async ({ page, rider, captureScreen }) => {
    await page.goto(rider.url);
    await page.getByRole('link', { name: 'How Kitna uses your data' }).click();
    await captureScreen('welcome-data-use');
  });

  test('a rejected sign-in', async ({ page, rider, captureScreen }) => {
    await page.goto(rider.url);
    // The rider's email address is already registered with the Google provider.
    await continueAs(page, rider.name, 'Facebook');
    await captureScreen('welcome-rejected', 'already used');
  });
});

test.describe('Home', () => {
  test('location permission denied', async ({ page, rider, captureScreen }) => {
    await signIn(page, rider);
    await answerPermissions(page, "Don't allow");
    await captureScreen('home-location-denied', 'Location is off');
  });

  test('waiting for a GPS fix', async ({ page, rider, captureScreen }) => {
    await signIn(page, rider, '&gps=silent');
    await answerPermissions(page, 'Allow');
    await captureScreen('home-locating', 'Finding your location');
    await captureScreen('home-gps-timeout', 'We couldn’t find you');
  });

  test('an unsupported city', async ({ page, rider, captureScreen }) => {
    await signIn(page, rider, '&at=32.2276,78.071');
    await answerPermissions(page, 'Allow');
    await captureScreen('home-unsupported-city', 'Not yet in your city');
  });

  test('offline', async ({ page, context, rider, captureScreen, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await arriveHome(page, rider);
    await context.setOffline(true);
    await captureScreen('home-offline', 'Fares and booking are off');
  });
});

test.describe('Search', () => {
  test.beforeEach(({ page, rider }) => arriveHome(page, rider));

  test('an empty query', async ({ page, captureScreen }) => {
    await pressButton(page, 'Where to?');
    await captureScreen('search-empty-query', 'Pin on map');
  });

  test('no results', async ({ page, captureScreen }) => {
    await pressButton(page, 'Where to?');
    await fillField(page, 'Drop', 'xkcdqwrtplmn');
    await captureScreen('search-no-results', 'No places found');
  });

  for (const [name, text, expectedText] of [
    ['terminals', 'airport', 'Which terminal?'],
    ['address', '#42, 17th Cross, Sector 6, HSR Layout, Bangalore - 560102, KA', 'Approx.'],
    ['map-link', 'https://maps.google.com/?q=12.97417,77.59341', 'Near Cubbon Park'],
    ['short-link', 'https://maps.app.goo.gl/abc123', 'A short link'],
    ['shared-place', 'Orion Mall https://maps.app.goo.gl/abc123', 'A short link'],
  ] as const) {
    test(`results: ${name}`, async ({ page, captureScreen }) => {
      await pressButton(page, 'Where to?');
      await fillField(page, 'Drop', text);
      await captureScreen(`search-${name}`, expectedText);
    });
  }

  test('recent places', async ({ page, captureScreen }) => {
    await chooseDrop(page, 'Koramangala');
    await comparisonEnds(page);
    await pressButton(page, 'Back');
    await pressButton(page, 'Where to?');
    await captureScreen('search-recent', 'Koramangala');
  });

  test('offline', async ({ page, context, captureScreen, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await pressButton(page, 'Where to?');
    await context.setOffline(true);
    await fillField(page, 'Drop', 'Hebbal');
    await captureScreen('search-offline', 'offline');
  });
});
