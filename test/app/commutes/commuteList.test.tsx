import { COMMUTE_IDS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { formatWeekdays } from '../../../src/modules/commutes';
import { CommutesScreen } from '../../../src/presentation/screens/commutes/CommutesScreen';
import { createScheduledRide, parseIst } from '../../core/commuteSamples';
import { expectShown, openFromMenu, restartWithoutBackend } from '../account/support';
import { comparedTrip, press } from '../plan/support';
import { backend, renderApp, renderScreen } from '../support';
import {
  PAST_RIDES,
  getPending,
  setUpCommuter,
  storeCommute,
  storePastRides,
  storePlace,
  storeRide,
} from './support';

beforeEach(async () => {
  await setUpCommuter();
  await storeCommute();
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[6, 7], 'Sat, Sun'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('days %j read "%s"', (days, expected) => {
  expect(formatWeekdays(days)).toBe(expected);
});

test('shows the usual fare and time from the third ride', async () => {
  await storePastRides(PAST_RIDES.slice(0, 2));
  await renderScreen(CommutesScreen);
  expect(screen.queryByText('usual fare')).toBeNull();
  await storeRide(PAST_RIDES[2]);
  expectShown('₹290', '52 min', '₹907');
});

test('Skip drops the next departure and its reminder', async () => {
  const { services } = await renderApp();
  await openFromMenu('Commutes');
  await press('Skip');
  expectShown('Next: today, 18:30', 'Skipping today, 08:30');
  expect(getPending(services)[0].deviceTime).toBe(parseIst('Mon 18:20'));
});

test('Undo restores a skipped departure', async () => {
  await renderScreen(CommutesScreen);
  await press('Skip');
  await press('Undo');
  expectShown('Next: today, 08:30');
});

test('Book ahead compares for the next departure', async () => {
  jest.setSystemTime(parseIst('Mon 12:00'));
  await renderScreen(CommutesScreen);
  await press('Book ahead');
  expect(comparedTrip()).toMatchObject({
    pickup: { name: 'Work' },
    drop: { name: 'Home' },
    scheduledAt: toIso(parseIst('Mon 18:30')),
  });
});

test('a departure within the hour is compared for now', async () => {
  jest.setSystemTime(parseIst('Mon 07:40'));
  await renderScreen(CommutesScreen);
  await press('Compare');
  expect(comparedTrip().scheduledAt).toBeUndefined();
});

test('a booked departure names its partner and opens its ride', async () => {
  await storeRide(createScheduledRide(parseIst('Mon 08:30')));
  const { navigated } = await renderScreen(CommutesScreen);
  expectShown('Booked for today, 08:30 with Neem Cabs');
  await press('View');
  expect(navigated.mock.lastCall[0].payload).toMatchObject({
    name: 'Ride',
    params: { rideId: 'ride1' },
  });
});

test('with ten commutes, the limit replaces the Add button', async () => {
  for (const id of COMMUTE_IDS) await storeCommute({}, id);
  await renderScreen(CommutesScreen);
  expectShown(/You can keep 10 commutes/);
  expect(screen.queryByText('Add a commute')).toBeNull();
});

test('a commute whose place version 1.1.0 has deleted asks for its places', async () => {
  await storePlace('work', undefined);
  await renderScreen(CommutesScreen);
  expectShown('Choose this commute’s places again');
});

test('commutes and their statistics are readable after a restart without the server', async () => {
  await storePastRides();
  await renderApp();
  await restartWithoutBackend();
  await openFromMenu('Commutes');
  expectShown('Mon–Fri · 08:30, back at 18:30', '₹290', /can see your commutes/);
});

test('a restart counts each stored ride once', async () => {
  await storePastRides();
  await renderScreen(CommutesScreen);
  screen.unmount();
  await renderScreen(CommutesScreen);
  expectShown('₹907');
});

test('says so if the commutes have never loaded', async () => {
  await backend.setReachable(false);
  await renderScreen(CommutesScreen);
  expectShown('We couldn’t load your commutes');
});
