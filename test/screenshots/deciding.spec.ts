import { MINUTE_MS, toIso } from '@kitna/core';
import { arriveHome, startRide } from '../e2e/support/booking';
import { applyFilter, comparisonEnds, openFilters, quoting } from '../e2e/support/compare';
import { chooseDrop } from '../e2e/support/plan';
import { storeRide } from '../functions/support/storeRide';
import { cancelAsPartner, setScenario } from '../support/partners';
import { pressButton, selectRadio } from './support/actions';
import { test } from './support/fixtures';

test('Compare with the rider’s history and filters', async ({ page, rider, captureScreen }) => {
  await setScenario(rider.uid, { all: { delayMs: 0 } });
  await arriveHome(page, rider);
  const endedAt = toIso(Date.now() - 4 * MINUTE_MS);
  await storeRide(rider.uid, {
    id: 'unserved',
    partnerId: 'jamun',
    status: 'no_driver',
    driver: undefined,
    endedAt,
  });
  await storeRide(rider.uid, { partnerId: 'bulbul', status: 'completed', rating: 5, endedAt });
  await chooseDrop(page);
  await comparisonEnds(page);
  await captureScreen('compare-experience', 'Found you no driver');
  await selectRadio(page, 'Best value');
  await applyFilter(page, 'Sedan');
  await captureScreen('compare-filtered', 'Filters hide');
  await openFilters(page);
  await captureScreen('compare-filters', 'Hide surge fares');
});

test('Compare during a ride, and after its partner cancels', async ({
  page,
  rider,
  captureScreen,
}) => {
  await startRide(page, rider);
  await setScenario(rider.uid, {
    all: { delayMs: 0, quotes: [] },
    partners: { neem: { ...quoting(150, 170), driver: 'manual' }, champa: quoting(180, 200) },
  });
  await pressButton(page, 'Minimise');
  await chooseDrop(page);
  await comparisonEnds(page);
  await captureScreen('compare-ride-active', 'You already have a ride');
  await pressButton(page, 'View ride');
  await cancelAsPartner(rider.uid);
  await pressButton(page, 'Try another partner');
  await comparisonEnds(page);
  await captureScreen('compare-set-aside', 'Already tried');
  await page.getByRole('tab', { name: 'Auto' }).click();
  await captureScreen('compare-empty-tab', 'No auto fares');
});
