import { screen } from '@testing-library/react-native';
import { getFareDetailRows } from '../../../src/shared/components/quote/fareDetailRows';
import { COMMUTE } from '../../functions/support/samples';
import { setUpPlanning } from '../later/support';
import { renderConfirm } from './renderConfirm';
import { button, press } from './support';

beforeEach(setUpPlanning);

describe('Confirm', () => {
  test('has the price on Book', async () => {
    await renderConfirm({ fareMin: 364, fareMax: 408 });
    expect(button('Book for ₹364–408')).toBeEnabled();
  });

  test('shows the partner’s mark', async () => {
    await renderConfirm();
    expect(screen.getByText('NC', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the seats', async () => {
    await renderConfirm({ seats: 4 });
    expect(screen.getByLabelText('4 seats')).toBeOnTheScreen();
  });

  test('shows the arrival time from the stated ETA and duration', async () => {
    await renderConfirm({ etaMin: 10, durationMin: 25 });
    expect(screen.getByText('Reach by ~09:35')).toBeOnTheScreen();
  });

  test('shows no arrival time without a stated duration', async () => {
    await renderConfirm({ etaMin: 10 });
    expect(screen.queryByText(/Reach by/)).toBeNull();
  });

  test('shows the address of each labelled stop', async () => {
    const pickup = { ...COMMUTE.pickup, name: 'Home', address: 'Sector 2, HSR Layout' };
    const drop = { ...COMMUTE.drop, name: 'Work', address: 'Manyata Tech Park' };
    await renderConfirm({}, { ...COMMUTE, pickup, drop });
    expect(screen.getByText(pickup.address)).toBeOnTheScreen();
    expect(screen.getByText(drop.address)).toBeOnTheScreen();
  });

  test('shows unmentioned tolls as not stated', async () => {
    await renderConfirm();
    expect(screen.getByLabelText('Tolls: Not stated')).toBeOnTheScreen();
  });

  test('collapses the fare details', async () => {
    await renderConfirm();
    await press('Fare details');
    expect(screen.queryByText('Tolls')).toBeNull();
  });
});

describe('fare details', () => {
  const formatRows = details =>
    getFareDetailRows(details).map(({ label, value }) => `${label}: ${value}`);

  test('have only the tolls row when the partner states nothing', () =>
    expect(formatRows(undefined)).toEqual(['Tolls: Not stated']));

  test.each([
    [{ breakup: [{ label: 'Base fare', amount: 80 }] }, 'Base fare: ₹80'],
    [{ breakup: [{ label: 'Distance', amount: 284, amountMax: 328 }] }, 'Distance: ₹284–328'],
    [{ breakup: [{ label: 'Discount', amount: -20 }] }, 'Discount: −₹20'],
    [{ tolls: 'included' }, 'Tolls: Included'],
    [{ tolls: 'extra' }, 'Tolls: Extra'],
    [{ waiting: { freeMin: 3, ratePerMin: 1.5 } }, 'Waiting: Free for 3 min, then ₹1.50/min'],
    [{ waiting: { ratePerMin: 2 } }, 'Waiting: ₹2/min'],
    [{ cancellation: { freeMin: 3 } }, 'Cancelling: Free for 3 min'],
    [{ cancellation: { freeMin: 3, fee: 30 } }, 'Cancelling: Free for 3 min, then up to ₹30'],
    [{ cancellation: { fee: 0 } }, 'Cancelling: Free'],
    [{ includedKm: 40 }, 'Included distance: 40 km'],
    [{ extraKmRate: 12.5 }, 'Extra distance: ₹12.50/km'],
    [{ extraHourRate: 210 }, 'Extra time: ₹210/h'],
    [{ driverAllowance: 300 }, 'Driver’s allowance: ₹300/day'],
  ])('%j read "%s"', (details, expectedRow) => expect(formatRows(details)).toContain(expectedRow));
});
