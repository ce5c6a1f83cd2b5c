import { CONTACT_IDS } from '@kitna/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform, type AppStateStatus } from 'react-native';
import { aRide } from '../functions/support/samples';
import { writeDocument } from './support/adminFirestore';
import { createSession, launchApp, pressButton } from './support/app';
import { killApp } from './support/appProcess';
import { emitAppStates, nativeLinking, nativeSms } from './support/native/system';

const CONTACTS = CONTACT_IDS.map(id => ({ id, name: `Friend ${id}`, phone: `912345678${id}` }));

/** The app states that the phone reports before the final return to `active`. */
const CALL_SEQUENCES = Platform.select<[string, AppStateStatus[]][]>({
  ios: [
    ['a call', ['inactive', 'background']],
    ['the "Call 112?" prompt and a call', ['inactive', 'active', 'inactive', 'background']],
    ['a call that only overlays the app', ['inactive']],
  ],
  android: [['a call', ['background']]],
});

const waitForText = () => waitFor(() => expect(nativeSms.sendSMSAsync).toHaveBeenCalled());

const callEmergencyNumber = async () => {
  await pressButton('Call 112');
  await waitFor(() => expect(nativeLinking.openURL).toHaveBeenCalledWith('tel:112'));
};

beforeEach(async () => {
  const userId = await createSession();
  const ride = aRide({ userId });
  for (const { id, ...contact } of CONTACTS) {
    await writeDocument(`users/${userId}/contacts/${id}`, contact);
  }
  await writeDocument(`users/${userId}/rides/${ride.id}`, ride);
  launchApp();
  await pressButton('SOS');
  await screen.findByText(/a text to your trusted contacts opens/);
});

test.each(CALL_SEQUENCES)(
  'the text to five contacts opens only on the return from %s',
  async (_description, appStates) => {
    await callEmergencyNumber();
    await emitAppStates(...appStates);
    expect(nativeSms.sendSMSAsync).not.toHaveBeenCalled();

    await emitAppStates('active');
    await waitForText();

    const [[numbers, text]] = nativeSms.sendSMSAsync.mock.calls;
    expect(numbers).toEqual(CONTACTS.map(({ phone }) => `+91${phone}`));
    expect(text).toMatch(/^SOS from Asha Rao.*KA 01 AB 1234/s);
  },
);

test('the return from the SMS app opens no second text', async () => {
  await callEmergencyNumber();
  await emitAppStates('background', 'active');
  await waitForText();

  await emitAppStates('background', 'active');

  expect(nativeSms.sendSMSAsync).toHaveBeenCalledTimes(1);
});

test('the next launch offers the text if the app is killed during the call', async () => {
  await callEmergencyNumber();
  await emitAppStates('background');
  await killApp();

  launchApp();
  await pressButton('Text my contacts');
  await waitForText();

  expect(nativeSms.sendSMSAsync.mock.lastCall[0]).toHaveLength(5);
});

// iOS rejects `openURL` in the same way for a declined prompt and for a failure.
test('a call that does not start is reported in neutral words', async () => {
  nativeLinking.openURL.mockRejectedValue(new Error('Unable to open URL: tel:112'));

  await callEmergencyNumber();

  expect(await screen.findByText(/call wasn’t started/)).toBeOnTheScreen();
});
