import { DAY_MS, toIso, type Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { RideScreen } from '../../../src/presentation/screens/ride/RideScreen';
import { expectShown, go, NINE_IST } from '../account/support';
import { storeRide } from '../booking/support';
import { prepareHelp, storeComplaint, storeCompletedRide } from '../help/support';
import { press } from '../plan/support';
import { backend, renderApp, renderScreen } from '../support';

const OVERCHARGE_MESSAGE = 'This fare is over 10% above the estimate.';

beforeEach(prepareHelp);

const renderSummary = async (fields: Partial<Ride> = {}) => {
  await storeCompletedRide(fields);
  return renderScreen(RideScreen, { params: { rideId: 'ride1' } });
};

describe('the payment', () => {
  test('names whom to pay and how', async () => {
    await renderSummary({ paymentMethod: 'UPI' });
    expectShown('Pay Ravi by UPI');
    expect(screen.queryByText(/paid/i)).toBeNull();
  });

  test('changes to Paid when the partner reports it', async () => {
    await renderSummary({ paymentMethod: 'UPI' });
    await storeCompletedRide({ paymentMethod: 'UPI', isPaid: true });
    expectShown('Paid by UPI');
  });

  test('shows the partner’s breakup, with a discount as a negative amount', async () => {
    const fareBreakup = [
      { label: 'Distance', amount: 182 },
      { label: 'Offer', amount: -20 },
    ];
    await renderSummary({ fareFinal: 162, fareBreakup });
    expectShown('Distance', '₹182', 'Offer', '−₹20');
  });
});

describe('a fare over 10% above the estimate', () => {
  test('offers a complaint with both figures filled in', async () => {
    await storeRide({ status: 'on_trip' });
    await renderApp();
    await storeCompletedRide({ fareFinal: 188 });
    await go('Complain');
    expect(screen.getByLabelText('What was wrong with the fare?')).toHaveDisplayValue(
      'The estimate was ₹150–170, but I was charged ₹188.',
    );
  });

  test('leads to Help if the partner takes no complaints', async () => {
    backend.callable('getHelpOptions').mockResolvedValue({ takesComplaints: false });
    const { navigated } = await renderSummary({ fareFinal: 235 });
    await press('Ask why');
    expect(navigated.mock.lastCall[0].payload).toMatchObject({ name: 'Help' });
  });

  test('leads to the existing complaint instead of a second one', async () => {
    await storeComplaint({ category: 'overcharged' });
    const { navigated } = await renderSummary({ fareFinal: 235 });
    await press('View');
    expect(navigated.mock.lastCall[0].payload).toMatchObject({ name: 'Help' });
  });

  test('offers nothing after 30 days', async () => {
    await renderSummary({ fareFinal: 235, endedAt: toIso(NINE_IST - 31 * DAY_MS) });
    expect(screen.queryByText(OVERCHARGE_MESSAGE)).toBeNull();
  });
});

test('a fare exactly 10% above the estimate offers no complaint', async () => {
  await renderSummary({ fareFinal: 187 });
  expect(screen.queryByText(OVERCHARGE_MESSAGE)).toBeNull();
  expect(backend.callable('getHelpOptions')).not.toHaveBeenCalled();
});

test('Receipt opens the ride’s trip record', async () => {
  const { navigated } = await renderSummary();
  await press('Receipt');
  expect(navigated.mock.lastCall[0].payload).toMatchObject({
    name: 'Receipt',
    params: { rideId: 'ride1' },
  });
});
