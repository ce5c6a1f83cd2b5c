import { DAY_MS, MINUTE_MS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import {
  createFare,
  getServerTime,
  press,
  renderCompare,
  sendComparison,
  sendOpening,
  streams,
} from '../compare/support';
import { comparedTrip } from '../plan/support';

const OUTSTATION = { rideType: 'outstation', drop: { lat: 12.3, lng: 76.65, address: 'Mysuru' } };

const refreshWhenTooSoon = async (tripChanges = {}) => {
  const scheduledAt = toIso(getServerTime() + 80 * MINUTE_MS);
  const result = await renderCompare({ ...tripChanges, scheduledAt });
  await sendComparison({ Neem: createFare(180, { rideType: tripChanges.rideType ?? 'cab' }) });
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await press('Refresh');
  return result;
};

describe('Refresh when the time has become too soon', () => {
  test.each([{}, OUTSTATION])('asks the rider and sends no request (%j)', async tripChanges => {
    await refreshWhenTooSoon(tripChanges);
    expect(screen.getByText('That time is too soon')).toBeOnTheScreen();
    expect(streams).toHaveLength(1);
  });

  test('offers a cab for now', async () => {
    await refreshWhenTooSoon();
    await press('See fares for now');
    expect(comparedTrip()).not.toHaveProperty('scheduledAt');
  });

  test('offers a cab at another time', async () => {
    await refreshWhenTooSoon();
    await press('Choose another time');
    await press(/^Set for/);
    expect(Date.parse(comparedTrip().scheduledAt)).toBeGreaterThan(
      getServerTime() + 60 * MINUTE_MS,
    );
  });

  test('opens Schedule for an outstation trip', async () => {
    const { navigated } = await refreshWhenTooSoon(OUTSTATION);
    await press('Choose another time');
    expect(navigated.mock.lastCall).toMatchObject([{ payload: { name: 'Schedule' } }]);
  });
});

describe('when no partner takes scheduled rides', () => {
  beforeEach(async () => {
    await renderCompare({ scheduledAt: toIso(getServerTime() + DAY_MS) });
    await sendOpening();
  });

  test('Compare says so', () => {
    expect(screen.getByText('No scheduled rides here yet')).toBeOnTheScreen();
  });

  test('Compare offers fares for now', async () => {
    await press('See fares for now');
    expect(comparedTrip()).not.toHaveProperty('scheduledAt');
  });
});
