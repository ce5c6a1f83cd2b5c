import { toIso } from '@kitna/core';
import { act } from '@testing-library/react-native';
import { updateFilters } from '../../../src/modules/quotes';
import { dragMapTo } from '../plan/support';
import { backend, refusal } from '../support';
import {
  createQuote,
  expectShown,
  getListedPartners,
  launchOnRide,
  mockQuotes,
  NINE_IST,
  NO_DRIVER,
  openRide,
  pressAndNavigate,
  SEARCHING,
  storeRide,
  waitForQuotes,
} from './support';

beforeEach(() => void mockQuotes());

describe('other partners’ fares', () => {
  test('say when the filters hide a lower one', async () => {
    mockQuotes(() => [createQuote('Jamun', 380, { surge: true }), createQuote('Koel', 400)]);
    await openRide(NO_DRIVER);
    await waitForQuotes();
    await act(async () => updateFilters({ hidesSurge: true }));

    expect(getListedPartners()).toEqual(['Koel']);
    expectShown('Filters hide a ₹380 fare.');
  });

  test('say when the stream ended before every partner had answered', async () => {
    const asking = ['jamun', 'koel'].map(id => ({ id, name: id, rideTypes: ['cab'] }));
    backend
      .callable('getQuotes')
      .mockResolvedValue([
        { asking, serverTime: toIso(NINE_IST) },
        { quotes: [createQuote('Koel', 400)] },
      ]);
    await openRide(NO_DRIVER);
    await waitForQuotes();

    expect(getListedPartners()).toEqual(['Koel']);
    expectShown(/some partners are missing/);
  });
});

test.each([
  ['the ending', [/Jamun/]],
  ['Compare', ['Try another partner', /Jamun/]],
])('Compare again keeps the failed partner last, for a fare from %s', async (_, buttonNames) => {
  backend.callable('bookRide').mockRejectedValue(refusal('offer_gone'));
  await launchOnRide(SEARCHING);
  await storeRide(NO_DRIVER);
  await waitForQuotes();
  for (const name of [...buttonNames, /^Book for/, 'Compare again']) await pressAndNavigate(name);

  expect(getListedPartners()).toEqual(['Jamun', 'Koel', 'Champa', 'Neem']);
});

test('going back to the ending after moving a pin sends no comparison', async () => {
  await launchOnRide(SEARCHING);
  await storeRide(NO_DRIVER);
  await waitForQuotes();
  await pressAndNavigate(/Jamun/);
  await pressAndNavigate(/Adjust drop pin$/);
  await dragMapTo({ lat: 12.95, lng: 77.6 });
  await pressAndNavigate('Confirm drop');
  backend.callable('getQuotes').mockClear();

  await pressAndNavigate('Back');

  expectShown('No driver found');
  expect(backend.callable('getQuotes')).not.toHaveBeenCalled();
});
