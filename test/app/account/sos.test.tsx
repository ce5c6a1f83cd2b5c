import { MINUTE_MS, toIso, type Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { button, storeRide } from '../booking/support';
import { holdNext, openBengaluru, advanceTime, press, type } from '../plan/support';
import { backend, renderApp, RIDER_ID, setAppState, setOnline } from '../support';
import { expectShown, go, NINE_IST, restartWithoutBackend, storeContacts } from './support';

const LINK = 'https://example.com/tripPage?t=secret';
const PLATE = 'KA 01 AB 1234';
const VEHICLE_SEEN = /Vehicle last seen at 09:00: \S+query=12.95%2C77.63/;

const createShareLink = () => backend.callable('createShareLink');

beforeEach(async () => {
  await openBengaluru();
  jest.setSystemTime(NINE_IST);
  createShareLink().mockResolvedValue({ url: LINK });
});

const ride = async (fields: Partial<Ride> = {}, contacts = ['Amma']) => {
  const position = { rideId: 'ride1', lat: 12.95, lng: 77.63, heading: 0, at: toIso(NINE_IST) };
  await backend.put(`users/${RIDER_ID}/ridePositions/ride1`, position);
  await storeContacts(...contacts);
  await storeRide(fields);
  return (await renderApp()).services;
};

const raiseSos = async () => {
  await press('SOS');
  await press('Call 112');
};

const returnFromCall = async () => {
  await setAppState('background');
  await setAppState('active');
};

describe('SOS', () => {
  test('asks first, and backing out dials nothing', async () => {
    const { dial, sms } = await ride();
    await press('SOS');
    await go('Not now');
    await returnFromCall();
    expect(button('Minimise')).toBeOnTheScreen();
    expect(dial).not.toHaveBeenCalled();
    expect(sms.compose).not.toHaveBeenCalled();
  });

  test('shows the vehicle’s position as well as the phone’s', async () => {
    await ride();
    await raiseSos();
    expectShown('Your position at 09:00');
    expectShown('Vehicle last seen at 09:00');
  });

  test('offline after a restart it dials 112, and texts the cached link only once back in front', async () => {
    await ride({ status: 'assigned' });
    await setOnline(false);
    const { dial, sms } = (await restartWithoutBackend()).services;
    await raiseSos();
    expect(dial.mock.calls).toEqual([['112']]);

    await advanceTime(10_000);
    await setAppState('background');
    await advanceTime(10_000);
    expect(sms.compose).not.toHaveBeenCalled();
    await setAppState('active');
    for (const fact of [LINK, PLATE, VEHICLE_SEEN])
      expect(sms.compose.mock.lastCall[1]).toMatch(fact);

    await returnFromCall();
    await press('Call 112');
    await returnFromCall();
    expect([dial.mock.calls.length, sms.compose.mock.calls.length]).toEqual([2, 1]);
    await press('Text my contacts');
    expect(sms.compose).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/\bsent\b/i)).toBeNull();
    expect(createShareLink()).toHaveBeenCalledTimes(1);
  });

  test('iOS’s call prompt is not taken for the return from the call', async () => {
    const { sms } = await ride();
    await raiseSos();
    for (const state of ['inactive', 'active', 'inactive', 'background'] as const) {
      await setAppState(state);
      await advanceTime(state === 'active' ? 2000 : 6000);
    }
    expect(sms.compose).not.toHaveBeenCalled();
    await setAppState('active');
    expect(sms.compose).toHaveBeenCalledTimes(1);
  });

  test('a call that never sends the app to the background still leads to the text', async () => {
    const { sms } = await ride();
    await raiseSos();
    await setAppState('inactive');
    await setAppState('active');
    await advanceTime(4000);
    expect(sms.compose).toHaveBeenCalledTimes(1);
  });

  test('five contacts get one text, with a Hindi name, its & and its newline intact', async () => {
    const name = 'रवि & सन्स\nकुमार';
    await backend.put(`users/${RIDER_ID}`, { name: 'आशा & राव' });
    const { sms } = await ride({ driver: { name, plate: PLATE } }, ['A', 'B', 'C', 'D', name]);
    await raiseSos();
    await returnFromCall();

    const numbers = [1, 2, 3, 4, 5].map(digit => `+91900000000${digit}`);
    expect(sms.compose.mock.calls).toEqual([
      [numbers, expect.stringContaining(`Driver: ${name}\n`)],
    ]);
    expect(sms.compose.mock.lastCall[1]).toMatch(/^SOS from आशा & राव\./);
  });

  test('with no contacts it only dials, and a contact added there can be texted', async () => {
    const { dial, sms, share } = await ride({}, []);
    await raiseSos();
    await returnFromCall();
    expect(dial).toHaveBeenCalledWith('112');
    expect([...sms.compose.mock.calls, ...share.mock.calls]).toEqual([]);

    await press('Message someone');
    expect(share).toHaveBeenCalledWith(expect.stringContaining(LINK));
    await go('Add contacts');
    await type('Name', 'Amma');
    await type('Mobile number', '9123456789');
    await go('Save contact');
    await press('Text my contacts');
    expect(sms.compose).toHaveBeenCalledWith(['+919123456789'], expect.stringContaining(LINK));
  });

  test('it waits for neither a link nor the GPS, and uses a link that comes later', async () => {
    const answer = holdNext(createShareLink());
    const { sms, location } = await ride();
    holdNext(location.position);
    await raiseSos();
    await returnFromCall();
    expect(sms.compose.mock.lastCall[1]).toMatch(VEHICLE_SEEN);
    expect(sms.compose.mock.lastCall[1]).not.toMatch(/Follow|undefined/);

    await answer({ url: LINK });
    await press('Text my contacts');
    expect(sms.compose.mock.lastCall[1]).toContain(LINK);
  });

  test.each(['no SMS', 'no messages app'])('a phone with %s gets the share sheet', async lack => {
    const { sms, share } = await ride();
    sms.isAvailable.mockResolvedValue(lack !== 'no SMS');
    sms.compose.mockRejectedValue(new Error('No messaging application available'));
    await raiseSos();
    expect(share).not.toHaveBeenCalled();
    await returnFromCall();
    expect(share.mock.calls).toEqual([[expect.stringContaining(LINK)]]);
  });

  test('a call that does not start says so, uncovered', async () => {
    const { dial, sms } = await ride();
    dial.mockRejectedValue(new Error('No activity found'));
    await raiseSos();
    await advanceTime(10_000);
    expectShown(/The call wasn’t started.*dial 112/);
    expect(sms.compose).not.toHaveBeenCalled();
  });

  test('with the partner silent it stays, as does sharing, and gives the phone’s own position', async () => {
    const { sms } = await ride({ silentSince: toIso(NINE_IST - 20 * MINUTE_MS) });
    expect(button('Share trip')).toBeEnabled();
    await raiseSos();
    await returnFromCall();
    expect(sms.compose.mock.lastCall[1]).toMatch(/My position at 09:00: \S+=12.9719%2C77.6412/);
  });

  test('a rough fix is not passed off as the rider’s position', async () => {
    const { location, sms } = await ride();
    location.position.mockResolvedValue({ lat: 13, lng: 77.6, approx: true });
    await raiseSos();
    await returnFromCall();
    expect(sms.compose.mock.lastCall[1]).toMatch(VEHICLE_SEEN);
    expect(sms.compose.mock.lastCall[1]).not.toMatch(/My position/);
  });

  test('it never asks for location', async () => {
    const { location } = await ride();
    location.permission.mockResolvedValue('denied');
    location.position.mockClear();
    await raiseSos();
    expect(location.requestPermission).not.toHaveBeenCalled();
    expect(location.position).not.toHaveBeenCalled();
  });

  test.each(['the question', 'the call'])(
    'it outlasts a ride that ends during %s',
    async moment => {
      const end = () =>
        storeRide({ status: 'cancelled', driver: undefined, endedAt: toIso(NINE_IST) });
      const { sms } = await ride();
      await press('SOS');
      if (moment === 'the question') await end();
      await press('Call 112');
      await setAppState('background');
      await end();
      await setAppState('active');

      for (const fact of [LINK, PLATE]) expect(sms.compose.mock.lastCall[1]).toContain(fact);
      expectShown('Call 112', 'Text my contacts');
      await go('Close SOS');
      expectShown('Neem Cabs cancelled');
    },
  );
});

describe('Share trip', () => {
  test('the link is fetched once there is a driver, and again until it arrives', async () => {
    createShareLink().mockRejectedValue(new Error('No answer'));
    await ride({ status: 'searching', driver: undefined });
    expect(createShareLink()).not.toHaveBeenCalled();
    await go('Minimise');
    await storeRide({ status: 'assigned' });
    expect(createShareLink()).toHaveBeenCalledTimes(1);
    createShareLink().mockResolvedValue({ url: LINK });
    await advanceTime(30_000);
    expect(createShareLink()).toHaveBeenCalledTimes(2);
  });

  test('with no contacts it opens the share sheet, and keeps the OTP out', async () => {
    const { share } = await ride({ status: 'arriving', otp: '0482' }, []);
    await press('Share trip');
    for (const fact of [LINK, PLATE]) expect(share.mock.lastCall[0]).toContain(fact);
    expect(share.mock.lastCall[0]).not.toContain('0482');
  });

  test('it offers the trusted contacts', async () => {
    const { sms } = await ride({}, ['Amma', 'Dev', 'Zoya']);
    await press('Share trip');
    expectShown('Amma, Dev and Zoya');
    await press('Text my contacts');
    expect(sms.compose.mock.lastCall[0]).toHaveLength(3);
    expect(sms.compose.mock.lastCall[1]).toContain(LINK);
  });

  test('with no link to be had it says so, and shares the last position', async () => {
    await setOnline(false);
    const { share } = await ride({}, []);
    await press('Share trip');
    expectShown(/couldn’t reach Kitna for a live link/);
    await press('Choose an app');
    expect(share.mock.lastCall[0]).toMatch(VEHICLE_SEEN);
  });

  test('a slow link does not open the share sheet over SOS', async () => {
    const answer = holdNext(createShareLink());
    const { share } = await ride({}, []);
    await press('Share trip');
    await raiseSos();
    await answer({ url: LINK });
    expect(share).not.toHaveBeenCalled();
  });
});
