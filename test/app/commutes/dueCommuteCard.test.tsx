import { screen } from '@testing-library/react-native';
import { toIso } from '@kitna/core';
import { createScheduledRide, parseIst } from '../../core/commuteSamples';
import { anOffer } from '../../functions/support/samples';
import { expectShown, go, openFromMenu } from '../account/support';
import { advanceTime } from '../plan/support';
import { backend, renderApp, setAppState, setOnline } from '../support';
import { getRouteName, setUpCommuter, storeCommute, storePastRides, storeRide } from './support';

const TITLE = /Leave for Work at 08:30/;

const createQuote = (partnerId, rideType, fare) => ({
  ...anOffer({ fareMin: fare, fareMax: fare }),
  id: partnerId,
  partnerId,
  partnerName: partnerId,
  rideType,
  status: 'ok',
  paymentMethods: ['Cash'],
  expiresAt: toIso(Date.now() + 120_000),
});

const streamQuotes = async () => {
  const quotes = [
    createQuote('Koel', 'cab', 388),
    createQuote('Neem', 'cab', 364),
    createQuote('Tulsi', 'auto', 276),
  ];
  const asking = quotes.map(({ id, rideType }) => ({ id, name: id, rideTypes: [rideType] }));
  return [{ asking, serverTime: toIso(Date.now()) }, { quotes }];
};

const countRequests = () => backend.callable('getQuotes').mock.calls.length;

const renderHomeAt = async text => {
  jest.setSystemTime(parseIst(text));
  await renderApp();
  await advanceTime(1000);
};

beforeEach(async () => {
  await setUpCommuter();
  await storeCommute();
  backend.callable('getQuotes').mockImplementation(streamQuotes);
});

test('shows the lowest auto and cab fares, and the usual ride', async () => {
  await storePastRides();
  await renderHomeAt('Mon 08:00');
  expectShown(TITLE, 'Auto from ₹276 · Cab from ₹364', 'You usually pay ₹290 and take 52 min');
});

test('appears 45 minutes before the departure, and requests nothing earlier', async () => {
  await renderHomeAt('Mon 07:44:45');
  expect([screen.queryByText(TITLE), countRequests()]).toEqual([null, 0]);
  await advanceTime(15_000);
  expectShown(TITLE);
});

test('opens Compare on the same search', async () => {
  await renderHomeAt('Mon 08:00');
  await go(TITLE);
  expect([getRouteName(), countRequests()]).toEqual(['Compare', 1]);
});

test('refreshes once in each quote lifetime', async () => {
  await renderHomeAt('Mon 08:00');
  await advanceTime(115_000);
  expect(countRequests()).toBe(1);
  await advanceTime(10_000);
  expect(countRequests()).toBe(2);
});

test.each([
  ['behind another screen', () => openFromMenu('Settings')],
  ['in the background', () => setAppState('background')],
])('does not refresh %s', async (_, hideHome) => {
  await renderHomeAt('Mon 08:00');
  await hideHome();
  await advanceTime(130_000);
  expect(countRequests()).toBe(1);
});

test('shows no fares offline', async () => {
  await renderHomeAt('Mon 08:00');
  await setOnline(false);
  expectShown(TITLE, 'Fares need a connection');
});

test('is absent once the departure is booked', async () => {
  await storeRide(createScheduledRide(parseIst('Mon 08:30')));
  await renderHomeAt('Mon 07:50');
  expect([screen.queryByText(TITLE), countRequests()]).toEqual([null, 0]);
});
