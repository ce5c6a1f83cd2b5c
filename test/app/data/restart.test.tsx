import { HOUR_MS, MINUTE_MS, toIso } from '@kitna/core';
import { expectShown, go, openFromMenu, restartWithoutBackend } from '../account/support';
import { button, storeRide } from '../booking/support';
import { openBengaluru, type } from '../plan/support';
import { renderApp } from '../support';

beforeEach(openBengaluru);

describe('a typed pickup', () => {
  beforeEach(async () => {
    await renderApp();
    await go(/^Pickup:/);
    await type('Pickup', 'Hebbal');
    await go(/^Hebbal/);
  });

  test('is kept across a restart', async () => {
    await restartWithoutBackend();
    expect(button(/^Pickup: Hebbal/)).toBeOnTheScreen();
  });

  test('has expired at a restart over an hour later', async () => {
    jest.setSystemTime(Date.now() + HOUR_MS + MINUTE_MS);
    await restartWithoutBackend();
    expect(button(/^Pickup: Near Indiranagar/)).toBeOnTheScreen();
  });
});

describe('a ride that ends while History is open', () => {
  const completeRide = (fields = {}) =>
    storeRide({ status: 'completed', fareFinal: 160, endedAt: toIso(Date.now()), ...fields });

  beforeEach(async () => {
    await storeRide({});
    await renderApp();
    await go('Minimise');
    await openFromMenu('Your rides');
    await completeRide();
  });

  test('shows its summary at the next launch', async () => {
    await restartWithoutBackend();
    expect(button('Done')).toBeOnTheScreen();
  });

  test('does not once the rider has opened its detail', async () => {
    await go(/Koramangala/);
    await restartWithoutBackend();
    expectShown('Where to?');
  });

  test('does not once it is rated', async () => {
    await completeRide({ rating: 5 });
    await restartWithoutBackend();
    expectShown('Where to?');
  });
});
