import { HOUR_MS, toIso } from '@kitna/core';
import { navigationRef } from '../../../src/presentation/routes/navigationRef';
import { backend } from '../support';
import { holdNext, launchOnRide, NINE_IST, press, pressAndNavigate, storeRide } from './support';

test('SOS stays open when an earlier request to close the ride finishes', async () => {
  const startedAt = toIso(NINE_IST);
  await launchOnRide({ status: 'on_trip', startedAt });
  await storeRide({ status: 'failed', startedAt, safetyUntil: toIso(NINE_IST + HOUR_MS) });
  const sendResponse = holdNext(backend.callable('closeRide'));
  await press('Close ride');
  await press('Close ride');
  await press('Hide');
  await pressAndNavigate(/SOS/);
  await sendResponse({});

  expect(navigationRef.getCurrentRoute()?.name).toBe('Sos');
});
