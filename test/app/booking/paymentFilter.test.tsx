import { act, screen } from '@testing-library/react-native';
import { updateFilters } from '../../../src/modules/quotes';
import { setUpPlanning } from '../later/support';
import { renderConfirm } from './renderConfirm';
import { storeRide } from './support';

beforeEach(setUpPlanning);

const renderWithUpiFilter = async () => {
  await renderConfirm();
  await act(async () => updateFilters({ paymentMethod: 'UPI' }));
};

test('the filter’s payment method is preselected for a new partner', async () => {
  await renderWithUpiFilter();
  expect(screen.getByRole('radio', { name: 'UPI' })).toBeChecked();
});

test('the method last used with the partner takes precedence over the filter', async () => {
  await storeRide({ status: 'completed', paymentMethod: 'Cash' });
  await renderWithUpiFilter();
  expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();
});
