import { toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { createScheduledRide, parseIst } from '../../core/commuteSamples';
import { aRide } from '../../functions/support/samples';
import { expectShown, go } from '../account/support';
import { comparedTrip, advanceTime } from '../plan/support';
import { RIDER_ID, backend, renderApp, setOnline } from '../support';
import {
  OUTWARD_PAYLOAD,
  createLaunchServices,
  getCommutePath,
  getRouteName,
  setUpCommuter,
  storeCommute,
  storeRide,
  tapReminder,
} from './support';

let services;

beforeEach(async () => {
  await setUpCommuter();
  await storeCommute();
});

describe('in a running app, a reminder', () => {
  beforeEach(async () => {
    ({ services } = await renderApp());
  });

  test('opens Compare for its leg, and books nothing', async () => {
    await tapReminder(services, { ...OUTWARD_PAYLOAD, isReturn: true });
    expect(getRouteName()).toBe('Compare');
    expect(comparedTrip()).toMatchObject({ pickup: { name: 'Work' }, drop: { name: 'Home' } });
    expect(backend.callable('bookRide')).not.toHaveBeenCalled();
  });

  test.each([
    ['of another rider', { ...OUTWARD_PAYLOAD, riderId: 'rider-2' }],
    ['with an unknown payload', { riderId: RIDER_ID }],
  ])('%s is ignored', async (_, payload) => {
    await tapReminder(services, payload);
    expect([getRouteName(), comparedTrip()]).toEqual(['Home', undefined]);
  });

  test('opens the ride that is under way', async () => {
    await storeRide(aRide());
    await go('Minimise');
    await tapReminder(services);
    expect([getRouteName(), comparedTrip()]).toEqual(['Ride', undefined]);
  });

  test('is not covered by a sheet that was open on Home', async () => {
    await go('Pickup time: Now');
    await tapReminder(services);
    expect(getRouteName()).toBe('Compare');
    expect(screen.queryByText('Leave now')).toBeNull();
  });

  test('does not hide that a partner has cancelled a scheduled ride', async () => {
    const ride = createScheduledRide(parseIst('Tue 05:00'));
    await storeRide(ride);
    await storeRide({
      ...ride,
      status: 'cancelled',
      cancelledBy: 'partner',
      endedAt: toIso(Date.now()),
    });
    await tapReminder(services);
    await go('Back');
    expect(getRouteName()).toBe('Ride');
  });

  test('leaves SOS open', async () => {
    await storeRide(aRide());
    await go(/SOS/);
    await tapReminder(services);
    expect(getRouteName()).toBe('Sos');
  });

  test.each([
    ['of a scheduled ride', { riderId: RIDER_ID, rideId: 'ride1' }],
    ['of a departure that has since been booked', OUTWARD_PAYLOAD],
  ])('%s opens that ride', async (_, payload) => {
    await storeRide(createScheduledRide(parseIst('Mon 08:30')));
    await tapReminder(services, payload);
    expect(getRouteName()).toBe('Ride');
  });

  test('does not open a newer commute with the same id', async () => {
    await storeCommute({ toPlaceId: '1', createdAt: toIso(Date.now()) });
    await tapReminder(services);
    expect([getRouteName(), comparedTrip()]).toEqual(['Commutes', undefined]);
  });
});

describe('in a closed app, a reminder', () => {
  beforeEach(async () => {
    await renderApp();
    screen.unmount();
  });

  const launchFromReminder = async () => {
    await renderApp({ services: createLaunchServices() });
    await advanceTime(1000);
  };

  test('opens Compare', async () => {
    await launchFromReminder();
    expect(getRouteName()).toBe('Compare');
    expect(comparedTrip()).toMatchObject({ pickup: { name: 'Home' }, drop: { name: 'Work' } });
  });

  test('opens Compare offline, which says so', async () => {
    await setOnline(false);
    await backend.setReachable(false);
    await launchFromReminder();
    expect(getRouteName()).toBe('Compare');
    expectShown(/You’re offline/);
  });

  test('opens the list if another phone has deleted the commute', async () => {
    await backend.put(getCommutePath(), undefined);
    await launchFromReminder();
    expectShown('No commutes yet', 'That trip is no longer one of your commutes.');
  });
});

test('a reminder tapped while signed out shows Welcome, and is not kept for a sign-in', async () => {
  await renderApp({ services: createLaunchServices(), guest: true });
  expect(getRouteName()).toBe('Welcome');
  await go('Continue with Google');
  expect([getRouteName(), comparedTrip()]).toEqual(['Home', undefined]);
});
