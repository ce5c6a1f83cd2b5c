import { QUOTE_LIFETIME_MS } from '@kitna/core';
import { arriveHome, checkPins, directPartners } from '../e2e/support/booking';
import { applyFilter, comparisonEnds, quoting } from '../e2e/support/compare';
import { UNREACHABLE } from '../e2e/support/fixtures';
import { chooseDrop, chooseRideType } from '../e2e/support/plan';
import { setScenario } from '../support/partners';
import { openCheapestQuote, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { editResponseBody } from './support/responses';

test.beforeEach(async ({ page, rider }) => {
  await directPartners(rider);
  await arriveHome(page, rider);
});

test.describe('Compare', () => {
  test('autos', async ({ page, rider, captureScreen }) => {
    await setScenario(rider.uid, { all: { delayMs: 0 } });
    await chooseRideType(page, 'Auto');
    await chooseDrop(page);
    await comparisonEnds(page);
    await captureScreen('compare-auto');
  });

  test('expired quotes', async ({ page, captureScreen }) => {
    await chooseDrop(page);
    await comparisonEnds(page);
    await page.clock.setSystemTime(Date.now() + QUOTE_LIFETIME_MS);
    await captureScreen('compare-expired', 'These fares have expired');
  });

  test('a stream that ends early', async ({ page, captureScreen }) => {
    await editResponseBody(
      page,
      '**/getQuotes',
      body => `${body.split('\n\n', 5).join('\n\n')}\n\n`,
    );
    await chooseDrop(page);
    await captureScreen('compare-connection-dropped', 'The connection dropped');
  });

  test('no partner for the ride type', async ({ page, captureScreen }) => {
    const opening = { asking: [], serverTime: new Date().toISOString() };
    await editResponseBody(
      page,
      '**/getQuotes',
      () => `data: ${JSON.stringify({ message: opening })}\n\n`,
    );
    await chooseDrop(page);
    await captureScreen('compare-no-partners', 'Nobody serves this yet');
  });

  test('partners that time out', async ({ page, rider, captureScreen }) => {
    const surgeOffer = { surge: true, vehicleClass: 'Prime Executive Extra Legroom' };
    await setScenario(rider.uid, {
      all: { delayMs: 10_000 },
      partners: { neem: quoting(150, 170), monsoon: quoting(212, 238, surgeOffer) },
    });
    await chooseDrop(page);
    await captureScreen('compare-loading', 'Monsoon Rides');
    await comparisonEnds(page);
    await captureScreen('compare-unavailable');
  });

  test('a vehicle filter with no quotes', async ({ page, captureScreen }) => {
    await chooseDrop(page);
    await comparisonEnds(page);
    await applyFilter(page, 'SUV');
    await captureScreen('compare-empty-filter', 'No fares match your filters');
  });

  test('every partner fails', async ({ page, rider, captureScreen }) => {
    await directPartners(rider, { fail: true });
    await chooseDrop(page);
    await captureScreen('compare-all-failed', 'No fares right now');
  });

  test('the request fails', async ({ page, captureScreen, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await page.route('**/getQuotes', route => route.abort());
    await chooseDrop(page);
    await captureScreen('compare-request-failed', 'We couldn’t get fares');
  });

  test('offline', async ({ page, context, captureScreen, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await chooseDrop(page);
    await comparisonEnds(page);
    await context.setOffline(true);
    await captureScreen('compare-offline-with-fares');
    await pressButton(page, 'Swap pickup and drop');
    await captureScreen('compare-offline', 'Connect to see');
  });

  test('a trip above the maximum distance', async ({ page, captureScreen }) => {
    await chooseDrop(page, 'Mysuru');
    await captureScreen('compare-too-far', 'See outstation fares');
  });

  test('a trip below the minimum distance', async ({ page, captureScreen }) => {
    await pressButton(page, 'Where to?');
    await pressButton(page, 'Pin on map');
    await pressButton(page, 'Confirm drop');
    await captureScreen('compare-too-close', 'too close');
  });
});

test('an approximate drop', async ({ page, captureScreen }) => {
  await chooseDrop(page, 'Koramangala');
  await openCheapestQuote(page);
  await captureScreen('confirm-approximate', 'Approximate');
});

test.describe('Confirm', () => {
  test.beforeEach(async ({ page }) => {
    await chooseDrop(page);
    await openCheapestQuote(page);
    await checkPins(page);
  });

  test('a fare increase', async ({ page, rider, captureScreen }) => {
    await directPartners(rider, { priceFactor: 1.15 });
    await pressButton(page, /^Book for/);
    await captureScreen('confirm-fare-increase', 'The fare has gone up');
  });

  test('a withdrawn offer', async ({ page, rider, captureScreen, allowConsoleError }) => {
    allowConsoleError(/bookRide/);
    await directPartners(rider, quoting(300, 300, { vehicleClass: 'SUV', vehicleKind: 'suv' }));
    await pressButton(page, /^Book for/);
    await captureScreen('confirm-offer-withdrawn', 'Compare again');
  });

  test('offline', async ({ context, captureScreen, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await context.setOffline(true);
    await captureScreen('confirm-offline', 'Booking needs a connection');
  });
});
