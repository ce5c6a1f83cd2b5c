import { HOUR_MS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { openFromMenu } from '../account/support';
import { BENGALURU } from '../plan/support';
import { mockQuotes, pressAndNavigate, SEARCHING } from '../ride/support';
import { backend, renderApp } from '../support';
import { press } from '../support/actions';
import { button, storeMobile, storeRide } from './support';

beforeEach(async () => {
  mockQuotes();
  backend.callable('bookRide').mockResolvedValue({ outcome: 'booked', rideId: 'ride1' });
  await backend.put('cities/bengaluru', BENGALURU);
  await storeMobile();
  const endedAt = toIso(Date.now() - HOUR_MS);
  await storeRide({ id: 'past', status: 'completed', fareFinal: 162, endedAt });
  await renderApp();
});

const bookAgainAndMinimise = async () => {
  await openFromMenu('Your rides');
  for (const name of [/Neem Cabs, ₹162/, 'Book again', /Jamun/, /^Book for/])
    await pressAndNavigate(name);
  await storeRide(SEARCHING);
  await pressAndNavigate('Minimise');
};

test('a ride booked from History minimises to its banner on Home', async () => {
  await bookAgainAndMinimise();
  expect(button(/^Live ride/)).toBeOnTheScreen();
});

test('a booking returns Home from Outstation to the usual ride type', async () => {
  await press('Auto', 'radio');
  await press('Outstation', 'radio');
  await bookAgainAndMinimise();
  expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
});
