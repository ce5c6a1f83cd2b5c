import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { COMMUTE } from '../../functions/support/samples';
import { storeRide } from '../booking/support';
import { comparedTrip, press, type } from '../plan/support';
import { renderApp, setAppState } from '../support';
import { NOW, TOMORROW_AT_FIVE, setUpPlanning, submitTomorrowAtFive } from './support';

beforeEach(setUpPlanning);

const scheduleOnHome = async () => {
  await renderApp();
  await press('Pickup time: Now');
  await submitTomorrowAtFive();
};

describe('the time chosen on Home', () => {
  test('applies to a saved place', async () => {
    await scheduleOnHome();
    await press('Work');
    expect(comparedTrip()).toMatchObject({
      rideType: 'cab',
      extraRideTypes: ['auto'],
      scheduledAt: TOMORROW_AT_FIVE,
    });
  });

  test('applies to a searched drop', async () => {
    await scheduleOnHome();
    await press('Where to?');
    await type('Drop', 'Koramangala');
    await press(/^Koramangala/);
    expect(comparedTrip()).toMatchObject({ scheduledAt: TOMORROW_AT_FIVE });
  });

  test('applies to a rental', async () => {
    await scheduleOnHome();
    await press('Rental', 'radio');
    await press('Compare rentals');
    await press('Compare fares');
    expect(comparedTrip()).toMatchObject({ rideType: 'rental', scheduledAt: TOMORROW_AT_FIVE });
  });

  test.each([
    [50 * MINUTE_MS, 'Pickup time: Tomorrow, 05:00'],
    [2 * HOUR_MS, 'Pickup time: Now'],
  ])('after %i ms in the background reads "%s"', async (elapsedMs, name) => {
    await scheduleOnHome();
    await setAppState('background');
    jest.setSystemTime(NOW + elapsedMs);
    await setAppState('active');
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

test('Now on Compare compares the same trip for a later time', async () => {
  await renderApp();
  await press('Work');
  await press(/^Pickup time: Now/);
  await submitTomorrowAtFive();
  expect(comparedTrip()).toMatchObject({ drop: { name: 'Work' }, scheduledAt: TOMORROW_AT_FIVE });
  expect(screen.getByText('Tomorrow, 05:00')).toBeOnTheScreen();
});

test('Leave now on Compare removes the time', async () => {
  await scheduleOnHome();
  await press('Work');
  await press('Change');
  await press('Leave now');
  expect(comparedTrip()).not.toHaveProperty('scheduledAt');
});

test('a past scheduled cab is compared again for now', async () => {
  const yesterday = toIso(NOW - DAY_MS);
  const trip = { ...COMMUTE, scheduledAt: yesterday };
  await storeRide({ status: 'completed', rating: 5, trip, endedAt: yesterday });
  await renderApp();
  await press(/Compare this trip again/);
  expect(comparedTrip()).toEqual({ ...COMMUTE, extraRideTypes: ['auto'] });
});
