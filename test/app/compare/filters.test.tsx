import { screen } from '@testing-library/react-native';
import { switchStoreOwner } from '../../../src/infrastructure/stores';
import { updateFilters } from '../../../src/modules/quotes';
import { useQuotesStore } from '../../../src/modules/quotes/useQuotesStore';
import {
  createAutoFare,
  createFare,
  getListedPartners,
  press,
  renderCompare,
  sendComparison,
} from './support';

const applyFilter = async (name, role = 'radio') => {
  await renderCompare();
  await sendComparison({
    Neem: createFare(364, { seats: 4 }),
    Koel: createFare(388, { paymentMethods: ['Koel Wallet'] }),
    Mahua: createFare(450, { vehicleKind: 'sedan', surge: true }),
    Banyan: createFare(540, { vehicleKind: 'suv', seats: 6 }),
    Tulsi: createAutoFare(276),
  });
  await press('Filters');
  await press(name, role);
  await press(/^Show \d fares?$/);
};

test.each([
  ['Sedan', 'radio', ['Mahua']],
  ['5 or more', 'radio', ['Banyan']],
  ['Koel Wallet', 'radio', ['Koel']],
  ['Hide surge fares', 'switch', ['Neem', 'Koel', 'Banyan']],
])('%s lists only the matching fares', async (name, role, expectedPartners) => {
  await applyFilter(name, role);
  expect(getListedPartners()).toEqual(expectedPartners);
});

test('the button counts the filters', async () => {
  await applyFilter('Sedan');
  expect(screen.getByRole('button', { name: 'Filters, 1 on' })).toBeOnTheScreen();
});

test('a line reports a hidden cheaper fare and clears the filters', async () => {
  await applyFilter('Sedan');
  expect(screen.getByText('Filters hide a ₹364 fare.')).toBeOnTheScreen();
  await press('Clear filters');
  expect(getListedPartners()).toHaveLength(4);
});

test('no line shows while the filters hide only dearer fares', async () => {
  await applyFilter('Mini');
  expect(screen.queryByText(/^Filters hide/)).toBeNull();
});

test('a tab whose fares are all hidden says what they start at', async () => {
  await applyFilter('5 or more');
  await press(/^Auto/, 'tab');
  expect(screen.getByText('Without them, fares start at ₹276.')).toBeOnTheScreen();
});

test.each([
  ['the same rider', 'asha', { minSeats: 5 }],
  ['another rider', 'bala', {}],
])('stored filters are restored only for their rider: %s', async (_name, riderId, expected) => {
  await switchStoreOwner('asha');
  updateFilters({ minSeats: 5 });
  await switchStoreOwner(riderId);
  expect(useQuotesStore.getState().filters).toEqual(expected);
});
