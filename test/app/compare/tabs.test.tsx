import { screen } from '@testing-library/react-native';
import { backend } from '../support';
import {
  createAutoFare,
  createFare,
  getListedPartners,
  getRow,
  press,
  renderCompare,
  sendComparison,
  sendOpening,
  sendQuotes,
} from './support';

const getTab = name => screen.getByRole('tab', { name });

test('each tab shows its lowest fare as the quotes arrive', async () => {
  await renderCompare();
  await sendOpening('Neem', ['Koel', 'cab', 'auto']);
  await sendQuotes('Neem', createFare(364));
  expect(getTab(/^Cab/)).toHaveTextContent(/from ₹364$/);
  expect(getTab(/^Auto/)).toHaveTextContent(/Asking…$/);

  await sendQuotes('Koel', createFare(350), createAutoFare(276));
  expect(getTab(/^Cab/)).toHaveTextContent(/from ₹350$/);
  expect(getTab(/^Auto/)).toHaveTextContent(/from ₹276$/);
});

describe('after switching to Auto', () => {
  let navigated;

  beforeEach(async () => {
    ({ navigated } = await renderCompare());
    await sendComparison({
      Neem: createFare(250),
      Titli: createAutoFare(290),
      Tulsi: createAutoFare(276),
    });
    await press(/^Auto/, 'tab');
  });

  test('no second request is sent', () => {
    expect(backend.callable('getQuotes')).toHaveBeenCalledTimes(1);
  });

  test('only autos are listed, with their own badge', () => {
    expect(getListedPartners()).toEqual(['Tulsi', 'Titli']);
    expect(getRow('Tulsi')).toHaveTextContent(/Cheapest/);
  });

  test('only auto partners are counted', () => {
    expect(screen.getByText('2 of 2 partners answered')).toBeOnTheScreen();
  });

  test('a quote opens Confirm for an auto trip', async () => {
    await press(/Tulsi/);
    expect(navigated.mock.calls[0][0].payload.params.trip.rideType).toBe('auto');
  });

  test('Refresh stays on Auto', async () => {
    await press('Refresh');
    expect(getTab(/^Auto/)).toBeSelected();
  });
});

test('a tab with no fares offers the other tab', async () => {
  await renderCompare();
  await sendComparison({ Tulsi: createAutoFare(276) });
  await press('See auto fares');
  expect(getListedPartners()).toEqual(['Tulsi']);
});

test('a rental has no tabs', async () => {
  await renderCompare({ rideType: 'rental', rentalPackage: { hours: 4, km: 40 } });
  expect(screen.queryByRole('tab')).toBeNull();
});

test('the header shows the median of the stated distances and durations', async () => {
  await renderCompare();
  await sendComparison({
    Neem: createFare(364, { distanceKm: 19, durationMin: 50 }),
    Koel: createFare(388, { distanceKm: 18, durationMin: 60 }),
    Imli: createFare(390, { distanceKm: 400 }),
    Jamun: createFare(380),
  });
  expect(screen.getByText('· 19 km · about 55 min')).toBeOnTheScreen();
});
