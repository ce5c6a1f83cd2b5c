import { DAY_MS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { syncClock } from '../../../src/infrastructure/clock';
import { COMMUTE } from '../../functions/support/samples';
import { expectShown, restartWithoutBackend } from '../account/support';
import { button, storeRide } from '../booking/support';
import { holdNext, press } from '../plan/support';
import { backend, setOnline } from '../support';
import { launchOnRide, parseIstTime, prepareNight, setIstTime, SHARE_LINK } from './support';

beforeEach(prepareNight);

const isShareOffered = () => {
  expect(button('Minimise')).toBeOnTheScreen();
  return screen.queryByText(/^Riding at night\?/) !== null;
};

const isArrivalOffered = () => {
  expect(button('Get help')).toBeOnTheScreen();
  return screen.queryByText(/^Send “I’ve reached”/) !== null;
};

const completeRide = () => storeRide({ status: 'completed', endedAt: toIso(Date.now()) });

const shareTrip = async (choice = 'Text my contacts') => {
  await press('Share trip');
  await press(choice);
};

describe('the offer to share the trip', () => {
  test.each([
    ['20:59', false],
    ['21:00', true],
    ['05:59', true],
    ['06:00', false],
  ])('at %s IST is shown: %s', async (time, expected) => {
    setIstTime(time);
    await launchOnRide();
    expect(isShareOffered()).toBe(expected);
  });

  test('waits for a driver', async () => {
    await launchOnRide({ status: 'searching', driver: undefined });
    expect(isShareOffered()).toBe(false);
    await storeRide({ status: 'assigned' });
    expect(isShareOffered()).toBe(true);
  });

  test.each([
    ['Amma', ['Amma']],
    ['your contacts', ['Amma', 'Dev']],
  ])('calls the recipients "%s"', async (expected, contactNames) => {
    await launchOnRide({}, contactNames);
    expectShown(`Riding at night? Let ${expected} follow this trip.`);
  });

  test('is not shown to a rider without contacts', async () => {
    await launchOnRide({}, []);
    expect(isShareOffered()).toBe(false);
  });

  test('is not shown for tomorrow’s ride', async () => {
    await launchOnRide();
    await storeRide({
      status: 'assigned',
      trip: { ...COMMUTE, scheduledAt: toIso(Date.now() + DAY_MS) },
    });
    expect(isShareOffered()).toBe(false);
  });

  test('opens a text with the link to every contact, and then closes', async () => {
    const { sms } = await launchOnRide({}, ['Amma', 'Dev']);
    await press('Share');
    expect(sms.compose.mock.calls).toEqual([
      [['+919000000001', '+919000000002'], expect.stringContaining(SHARE_LINK)],
    ]);
    expect(isShareOffered()).toBe(false);
  });

  test('texts the plate when there is no connection for a link', async () => {
    await setOnline(false);
    const { sms } = await launchOnRide();
    await press('Share');
    expect(sms.compose.mock.lastCall[1]).toContain('KA 01 AB 1234');
  });

  test('opens nothing over SOS when the link is slow', async () => {
    const resolveLink = holdNext(backend.callable('createShareLink'));
    const { sms } = await launchOnRide();
    await press('Share');
    await press('SOS');
    await resolveLink({ url: SHARE_LINK });
    expect(sms.compose).not.toHaveBeenCalled();
  });

  test('stays dismissed for a new driver', async () => {
    await launchOnRide();
    await press('Dismiss');
    await storeRide({ status: 'assigned', driverChanged: true, driver: { name: 'Suresh' } });
    expect(isShareOffered()).toBe(false);
  });

  test('stays dismissed after a restart', async () => {
    await launchOnRide();
    await press('Dismiss');
    await restartWithoutBackend();
    expect(isShareOffered()).toBe(false);
  });

  test('follows the server’s clock, and not the phone’s', async () => {
    const serverTime = toIso(parseIstTime('22:00'));
    setIstTime('10:00');
    syncClock(serverTime);
    await launchOnRide({ createdAt: serverTime, updatedAt: serverTime });
    expect(isShareOffered()).toBe(true);
  });
});

describe('the offer to send “I’ve reached”', () => {
  test.each([
    ['20:30', '21:10', true],
    ['05:50', '06:20', true],
    ['09:00', '09:30', false],
  ])(
    'for a ride shared at %s that ends at %s is shown: %s',
    async (shareTime, endTime, expected) => {
      setIstTime(shareTime);
      await launchOnRide();
      await shareTrip();
      setIstTime(endTime);
      await completeRide();
      expect(isArrivalOffered()).toBe(expected);
    },
  );

  test.each([
    ['closed_by_rider', true],
    ['partner_silent', false],
  ] as const)('after a ride that ends as %s is shown: %s', async (endReason, expected) => {
    await launchOnRide();
    await press('Share');
    await storeRide({ status: 'failed', endReason, endedAt: toIso(Date.now()) });
    expect(isArrivalOffered()).toBe(expected);
  });

  test('is not shown after a ride that was not shared', async () => {
    await launchOnRide();
    await press('Dismiss');
    await completeRide();
    expect(isArrivalOffered()).toBe(false);
  });

  test('opens a text to the contacts, and then closes', async () => {
    const { sms } = await launchOnRide();
    await press('Share');
    await completeRide();
    await press('Send');
    expect(sms.compose).toHaveBeenLastCalledWith(
      ['+919000000001'],
      "I've reached Koramangala 6th Block. My ride ended at 22:00.",
    );
    expect(isArrivalOffered()).toBe(false);
  });

  test('opens the share sheet if the ride was shared through it', async () => {
    const { share } = await launchOnRide();
    await shareTrip('Choose an app');
    await completeRide();
    await press('Send');
    expect(share).toHaveBeenLastCalledWith(expect.stringMatching(/^I've reached/));
  });

  test('stays open if the share sheet does not', async () => {
    const { share } = await launchOnRide();
    await shareTrip('Choose an app');
    await completeRide();
    share.mockRejectedValue(new Error('No activity found'));
    await press('Send');
    expect(isArrivalOffered()).toBe(true);
  });

  test('is shown although the app was restarted during the ride', async () => {
    await launchOnRide();
    await press('Share');
    await restartWithoutBackend();
    await backend.setReachable(true);
    await completeRide();
    expect(isArrivalOffered()).toBe(true);
  });
});
