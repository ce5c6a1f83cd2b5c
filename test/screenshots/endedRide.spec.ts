import { HOUR_MS, toIso, type Ride } from '@kitna/core';
import { arriveHome, offerAlternatives, stageBar } from '../e2e/support/booking';
import { applyFilter, comparisonEnds } from '../e2e/support/compare';
import { chooseDrop } from '../e2e/support/plan';
import { storeRide } from '../functions/support/storeRide';
import { openStoredRide } from './support/actions';
import { test } from './support/fixtures';
import { LONG_NAMES } from './support/longNames';
import { editResponseBody } from './support/responses';

interface EndState extends Partial<Ride> {
  expectedText: string;
}

const END_STATES: Record<string, EndState> = {
  'cancelled-by-rider': {
    expectedText: 'Ride cancelled',
    status: 'cancelled',
    cancelledBy: 'rider',
    cancelFee: 30,
  },
  'cancelled-by-partner': {
    expectedText: 'Cabs cancelled',
    status: 'cancelled',
    cancelledBy: 'partner',
    safetyUntil: toIso(Date.now() + HOUR_MS),
  },
  early: {
    expectedText: 'The trip ended early',
    status: 'cancelled',
    cancelledBy: 'partner',
    startedAt: toIso(Date.now()),
    safetyUntil: toIso(Date.now() + HOUR_MS),
  },
  'not-sent': {
    expectedText: 'could not send',
    status: 'failed',
    endReason: 'not_sent',
    driver: undefined,
  },
  'driver-may-come': {
    expectedText: 'A driver may still come',
    status: 'failed',
    endReason: 'closed_while_cancelling',
    cancellation: { state: 'fee_due', fee: 30 },
  },
  'no-driver': { expectedText: 'No driver found', status: 'no_driver' },
  'driver-dropped': {
    expectedText: 'dropped out',
    status: 'cancelled',
    endReason: 'driver_dropped',
  },
  failed: { expectedText: 'fell through', status: 'failed' },
  refused: { expectedText: 'could not take', status: 'failed', endReason: 'partner_refused' },
  'fare-increase': {
    expectedText: 'gone up',
    status: 'failed',
    endReason: 'price_changed',
    offeredFare: { fareMin: 195, fareMax: 195 },
  },
  'link-expired': { expectedText: 'has expired', status: 'failed', endReason: 'link_expired' },
  'partner-silent': { expectedText: 'No news from', status: 'failed', endReason: 'partner_silent' },
  closed: { expectedText: 'Ride closed', status: 'failed', endReason: 'closed_by_rider' },
  'no-final-fare': { expectedText: 'The estimate was', status: 'completed' },
  'long-names': {
    expectedText: 'above the',
    ...LONG_NAMES,
    status: 'completed',
    fareFinal: 124_000,
  },
};

test('each end state of a ride', async ({ page, rider, captureScreen }) => {
  await offerAlternatives(rider);
  await openStoredRide(page, rider);
  for (const [stateName, { expectedText, ...overrides }] of Object.entries(END_STATES)) {
    await storeRide(rider.uid, { ...overrides, endedAt: toIso(Date.now()) });
    await captureScreen(`ended-${stateName}`, expectedText);
  }
});

test('alternative fares from a stream that ends early', async ({ page, rider, captureScreen }) => {
  await offerAlternatives(rider);
  await editResponseBody(page, '**/getQuotes', body =>
    body.replace(/^data: .*"vehicleKind":"sedan".*\n\n/gm, ''),
  );
  await openStoredRide(page, rider);
  await storeRide(rider.uid, { status: 'no_driver', endedAt: toIso(Date.now()) });
  await page.getByText('some partners are missing').scrollIntoViewIfNeeded();
  await captureScreen('ended-alternatives-incomplete');
});

test('alternative fares that a filter hides', async ({ page, rider, captureScreen }) => {
  await offerAlternatives(rider);
  await arriveHome(page, rider);
  await chooseDrop(page);
  await comparisonEnds(page);
  await applyFilter(page, 'Sedan');
  await storeRide(rider.uid);
  await page.reload();
  await stageBar(page).waitFor();
  await storeRide(rider.uid, { status: 'no_driver', endedAt: toIso(Date.now()) });
  await page.getByText('Filters hide').scrollIntoViewIfNeeded();
  await captureScreen('ended-alternatives-filtered');
});
