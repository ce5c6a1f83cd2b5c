import { HOUR_MS, toIso } from '@kitna/core';
import { act, screen } from '@testing-library/react-native';
import { ensureUser, signOut } from '../../../src/modules/auth';
import { createScheduledRide, parseIst } from '../../core/commuteSamples';
import { aRide } from '../../functions/support/samples';
import { expectShown, go, openFromMenu } from '../account/support';
import { press } from '../plan/support';
import { RIDER_ID, backend, renderApp, setAppState, testServices } from '../support';
import { signedIn } from '../support/backend';
import {
  OUTWARD_PAYLOAD,
  getCommutePath,
  getPending,
  setUpCommuter,
  storeCommute,
  storeRide,
} from './support';

beforeEach(setUpCommuter);

describe('with a commute', () => {
  beforeEach(() => storeCommute());

  test('both legs are scheduled, soonest first', async () => {
    const { services } = await renderApp();
    expect(getPending(services).slice(0, 2)).toMatchObject([
      {
        deviceTime: parseIst('Mon 08:20'),
        title: 'Leave for Work at 08:30',
        data: OUTWARD_PAYLOAD,
      },
      { deviceTime: parseIst('Mon 18:20'), title: 'Leave for Home at 18:30' },
    ]);
  });

  test('a phone whose clock is 3 hours fast is reminded at 08:20 IST', async () => {
    await backend.callable('ensureUser')({});
    backend.callable('ensureUser').mockResolvedValue({ serverTime: toIso(parseIst('Mon 06:00')) });
    jest.setSystemTime(parseIst('Mon 06:00') + 3 * HOUR_MS);
    const { services } = await renderApp();
    await act(ensureUser);
    expect(getPending(services)[0].deviceTime).toBe(parseIst('Mon 08:20') + 3 * HOUR_MS);
  });

  test('an edit on a second phone is applied at the next launch', async () => {
    await renderApp();
    screen.unmount();
    await storeCommute({ leaveMinute: 9 * 60 });
    const { services } = await renderApp();
    expect(getPending(services)[0].deviceTime).toBe(parseIst('Mon 08:50'));
  });

  test('a return to the foreground refills the 64 reminders', async () => {
    const { services } = await renderApp();
    await setAppState('background');
    jest.setSystemTime(parseIst('Thu 12:00'));
    await setAppState('active');
    expect(getPending(services)).toHaveLength(64);
    expect(getPending(services)[0].deviceTime).toBe(parseIst('Thu 18:20'));
  });

  test('only the last reminder says that no more will come', async () => {
    const { services } = await renderApp();
    const pending = getPending(services);
    expect(pending.filter(({ body }) => body.includes('last commute reminder'))).toEqual([
      pending.at(-1),
    ]);
  });

  test('an unchanged list is not scheduled again', async () => {
    const { services } = await renderApp();
    services.notifications.setPending.mockClear();
    await setAppState('background');
    await setAppState('active');
    expect(services.notifications.setPending).not.toHaveBeenCalled();
  });

  test('deleting it cancels its reminders', async () => {
    const { services } = await renderApp();
    await backend.put(getCommutePath(), undefined);
    expect(getPending(services)).toEqual([]);
  });

  test.each([
    ['a sign-out', signOut],
    ['the end of a deleted account’s session', async () => signedIn.setState(null, true)],
  ])('%s cancels every reminder and clears the tray', async (_, endSession) => {
    const { services } = await renderApp();
    services.notifications.dismissDelivered.mockClear();
    await act(endSession);
    expect(getPending(services)).toEqual([]);
    expect(services.notifications.dismissDelivered).toHaveBeenCalled();
  });
});

test('a scheduled ride is reminded 30 minutes before', async () => {
  await storeRide(createScheduledRide(parseIst('Tue 05:00')));
  const { services } = await renderApp();
  expect(getPending(services)).toMatchObject([
    {
      deviceTime: parseIst('Tue 04:30'),
      title: 'Your Neem Cabs ride is at 05:00',
      data: { riderId: RIDER_ID, rideId: 'ride1' },
    },
  ]);
});

describe('the permission', () => {
  const renderUnprompted = async answer => {
    const services = testServices();
    services.notifications.getPermission.mockResolvedValue('requestable');
    services.notifications.requestPermission.mockResolvedValue(answer);
    await renderApp({ services });
    await openFromMenu('Commutes');
    return services;
  };

  test('is not requested for a commute without a reminder', async () => {
    await storeCommute({ reminderLeadMin: null });
    const { notifications } = await renderUnprompted('granted');
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested when the first reminder is saved', async () => {
    const services = await renderUnprompted('granted');
    await go('Add a commute');
    await go('Save');
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(getPending(services)).toHaveLength(64);
  });

  test('is not requested again for a second reminder', async () => {
    await storeCommute();
    const { notifications } = await renderUnprompted('requestable');
    await storeCommute({ toPlaceId: '1' }, '2');
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is requested only once the active ride has ended', async () => {
    const { notifications } = await renderUnprompted('granted');
    await storeRide(aRide());
    await storeCommute();
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    await storeRide(aRide({ status: 'completed', endedAt: toIso(Date.now()) }));
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('if refused, leaves a working commute that says reminders are off', async () => {
    await storeCommute();
    const services = await renderUnprompted('blocked');
    expectShown(/Reminders are off/, 'Next: today, 08:30');
    expect(getPending(services)).toEqual([]);
  });

  test('if granted later in the phone’s settings, schedules the reminders', async () => {
    await storeCommute();
    const services = await renderUnprompted('blocked');
    services.notifications.openSettings.mockImplementation(async () => {
      services.notifications.getPermission.mockResolvedValue('granted');
    });
    await press('Turn on');
    await setAppState('background');
    await setAppState('active');
    expect(getPending(services)).toHaveLength(64);
  });
});
