import { DAY_MS, HOUR_MS, stopAtSavedPlace, toIso, type SavedPlace } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { ConfirmScreen } from '../../../src/presentation/screens/confirm/ConfirmScreen';
import { RideDetailScreen } from '../../../src/presentation/screens/history/RideDetailScreen';
import { COMMUTE } from '../../functions/support/samples';
import { expectShown, NINE_IST } from '../account/support';
import { aQuote, storeRide } from '../booking/support';
import { backend, renderApp, renderScreen } from '../support';
import { comparedTrip, openBengaluru, placePath, press, WORK } from './support';

const TRIP_TO_WORK = { ...COMMUTE, drop: stopAtSavedPlace(WORK as SavedPlace) };
const MOVED_WORK = { ...WORK, lat: 12.84, lng: 77.57, address: 'Bannerghatta' };

const storeCompletedRide = (durationMs = HOUR_MS) =>
  storeRide({
    trip: TRIP_TO_WORK,
    status: 'completed',
    startedAt: toIso(NINE_IST),
    endedAt: toIso(NINE_IST + durationMs),
  });

const openRideDetail = () => renderScreen(RideDetailScreen, { params: { rideId: 'ride1' } });

beforeEach(async () => {
  await openBengaluru();
  await backend.put(placePath('work'), WORK);
  await storeCompletedRide();
});

test('a ride’s detail shows the address under a label', async () => {
  await openRideDetail();
  expectShown('Work', 'Whitefield');
});

test('Confirm shows the address under a label', async () => {
  await renderScreen(ConfirmScreen, { params: { trip: TRIP_TO_WORK, quote: aQuote(200) } });
  expectShown('Work', 'Whitefield');
});

describe.each([
  ['moved', MOVED_WORK],
  ['deleted', undefined],
])('after Work is %s', (_change, place) => {
  beforeEach(() => backend.put(placePath('work'), place));

  test('the last-trip row shows the old address', async () => {
    await renderApp();
    expectShown(/ to Whitefield$/);
  });

  test('a ride’s detail has no label', async () => {
    await openRideDetail();
    expect(screen.queryByText('Work')).toBeNull();
  });

  test('Book again compares the old address without the label', async () => {
    await openRideDetail();
    await press('Book again');
    expect(comparedTrip()).toHaveProperty('drop', {
      lat: 12.98,
      lng: 77.73,
      address: 'Whitefield',
    });
  });
});

test('the drop of a two-day trip has its date', async () => {
  await storeCompletedRide(DAY_MS + HOUR_MS);
  await openRideDetail();
  expectShown(/^9 Jan\s10:00$/);
});

test('the drop of a same-day trip has only its time', async () => {
  await openRideDetail();
  expectShown('10:00');
});
