import { readFileSync } from 'node:fs';
import { DAY_MS, toIso } from '@kitna/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { SettingsScreen } from '../../../src/presentation/screens/settings/SettingsScreen';
import { darkColors, lightColors } from '../../../src/shared/theme';
import { aPartner, COMMUTE } from '../../functions/support/samples';
import { button, storeRide } from '../booking/support';
import { holdNext, openBengaluru, advanceTime, press, type } from '../plan/support';
import { backend, refusal, renderApp, RIDER_ID, setOnline } from '../support';
import { expectShown, go, openFromMenu, startAt, storeContacts } from './support';

const USER = `users/${RIDER_ID}`;

const storeLink = (status: string, linkedAt = '2027-01-01T00:00:00.000Z') =>
  backend.put(`${USER}/partnerLinks/koel`, { partnerId: 'koel', status, linkedAt });

const riderKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => /rider/.test(key));

beforeEach(async () => {
  await openBengaluru();
  await backend.put('partners/koel', aPartner('koel', { name: 'Koel', needsLink: true }));
  await storeLink('linked');
});

test('the name and mobile number are edited, and the number can be removed', async () => {
  const photoUrl = 'https://example.com/asha.jpg';
  await backend.put(USER, { name: 'Asha Rao', email: 'asha@example.com', photoUrl });
  await startAt('Settings');
  expectShown('Asha Rao', 'asha@example.com');
  const photo = within(screen.UNSAFE_getByType(SettingsScreen)).UNSAFE_getByType(Image);
  expect(photo.props.source).toEqual({ uri: photoUrl });

  await go(/Edit profile/);
  await type('Name', ' Asha  R ');
  await type('Mobile number', '5876543210');
  await go('Save profile');
  expectShown('Indian mobile numbers start with 6, 7, 8 or 9.');
  await type('Mobile number', '098765-43210');
  await go('Save profile');
  expect(backend.read(USER)).toMatchObject({ name: 'Asha R', phone: '9876543210' });
  expectShown('Asha R', '+91 98765 43210');

  await go(/Edit profile/);
  await type('Mobile number', ' ');
  await go('Save profile');
  expectShown('Add your mobile number');
});

test('a partner is unlinked and linked again', async () => {
  backend.callable('unlinkPartner').mockResolvedValue({});
  backend.callable('linkPartner').mockResolvedValue({ url: 'https://example.com/consent' });
  await startAt('Settings');
  await press('Unlink Koel');
  await press('Unlink');
  expect(backend.callable('unlinkPartner')).toHaveBeenCalledWith({ partnerId: 'koel' });

  await storeLink('revoked');
  await go('Relink Koel');
  expectShown('Link Koel');
  await storeLink('linked', toIso(Date.now()));
  await advanceTime(1000);
  expectShown('Linked');
  await storeLink('expired');
  expectShown('Link expired', 'Relink');
});

test('the look follows the rider’s choice', async () => {
  await startAt('Settings');
  await press('Dark', 'radio');
  expect(screen.getByText('Asha Rao')).toHaveStyle({ color: darkColors.text });
  await press('System', 'radio');
  expect(screen.getByText('Asha Rao')).toHaveStyle({ color: lightColors.text });
});

test('the credits hold the place data’s notice word for word, and the typeface and icons', async () => {
  const lines = readFileSync('functions/data/ATTRIBUTION.md', 'utf8').match(/(?<=^> ).*/gm);
  await startAt('Settings');
  await go('Data credits');
  expect(screen.root).toHaveTextContent(
    lines
      .join(' ')
      .replace(/: /g, '')
      .replace(/(?<=\)\.) /g, ''),
    { exact: false },
  );
  expectShown(/^Inter, /, /^Font Awesome/);
});

test('offline, changes to the account are off and say why', async () => {
  await startAt('Settings');
  await setOnline(false);
  expectShown(/You’re offline. Your account can’t be changed/);
  expect(button('Unlink Koel')).toBeDisabled();
  expect(button('Delete account')).toBeDisabled();
});

test.each([
  ['deleteAccount', 'Delete account', 'Delete everything'],
  ['unlinkPartner', 'Unlink Koel', 'Unlink'],
])('%s refused for an unfinished ride leads to that ride', async (name, opener, confirmation) => {
  backend.callable(name).mockRejectedValue(refusal('ride_unfinished'));
  const trip = { ...COMMUTE, scheduledAt: toIso(Date.now() + DAY_MS) };
  await storeRide({ status: 'searching', partnerId: 'koel', trip });
  await startAt('Settings');
  await press(opener);
  await press(confirmation);
  expectShown(/Finish or cancel your ride first/);
  await go('Go to my ride');
  expect(button('Cancel ride')).toBeOnTheScreen();
});

test('a deletion that must wait says so, and trying again leaves nothing on the phone', async () => {
  backend
    .callable('deleteAccount')
    .mockResolvedValue({})
    .mockRejectedValueOnce(refusal('cancellation_pending'));
  await startAt('Settings');
  await press('Delete account');
  await press('Delete everything');
  expectShown(/still cancelling a ride/);
  await go('Delete everything');
  expectShown('Your account has been deleted.', 'Continue with Google');
  expect(await riderKeys()).toEqual([]);
});

test('a deletion cut short after the session has ended is not called done', async () => {
  let fail: (error: Error) => void;
  backend.callable('deleteAccount').mockReturnValue(new Promise((_, reject) => (fail = reject)));
  await startAt('Settings');
  await press('Delete account');
  await press('Delete everything');
  await backend.put(USER, undefined);
  fail(new Error('The line dropped'));
  await advanceTime(1000);
  expectShown(/Sign in once more to finish\. If Kitna opens, delete the account again/);
});

test('signing out stops every listener, and a link that arrives afterwards is not kept', async () => {
  const answer = holdNext(backend.callable('createShareLink'));
  await storeContacts('Amma');
  await storeRide({ status: 'assigned' });
  await renderApp();
  await go('Minimise');
  expect(backend.listenedPaths()).toContain(`${USER}/contacts`);
  expect(await riderKeys()).not.toEqual([]);

  await openFromMenu('Sign out');
  await go('Sign out');
  await answer({ url: 'https://example.com/tripPage?t=secret' });
  await advanceTime(30_000);
  expect(backend.listenedPaths()).toEqual([]);
  expect(await riderKeys()).toEqual([]);
  expect(backend.callable('createShareLink')).toHaveBeenCalledTimes(1);
});
