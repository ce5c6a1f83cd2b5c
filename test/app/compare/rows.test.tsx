import { screen } from '@testing-library/react-native';
import { VehicleSummary } from '../../../src/shared/components/quote/VehicleSummary';
import {
  createFare,
  getListedPartners,
  getRow,
  press,
  renderCompare,
  sendComparison,
  sendOpening,
  sendQuotes,
} from './support';

// Each row renders one `VehicleSummary`. Without its `memo`, its calls count the renders of rows.
jest.mock('../../../src/shared/components/quote/VehicleSummary', () => ({
  VehicleSummary: jest.fn(
    jest.requireActual('../../../src/shared/components/quote/VehicleSummary').VehicleSummary.type,
  ),
}));

test('a row states its seats and that its fare is fixed', async () => {
  await renderCompare();
  await sendComparison({ Koel: createFare(388, { seats: 4, etaMin: 8, isFixedFare: true }) });
  expect(screen.getByLabelText('4 seats')).toBeOnTheScreen();
  expect(getRow('Koel')).toHaveTextContent(/8 min away.*Fixed fare/);
});

test('a fare is called more only when its whole range is', async () => {
  await renderCompare();
  await sendComparison({
    Neem: createFare(364, { fareMax: 408 }),
    Jamun: createFare(380, { fareMax: 448 }),
    Koel: createFare(388),
  });
  expect(getRow('Jamun')).toHaveTextContent(/₹16 more/);
  expect(getRow('Koel')).not.toHaveTextContent(/more/);
});

test('a rental row shows the included distance and the extra rates', async () => {
  const details = { includedKm: 40, extraKmRate: 12.5, extraHourRate: 200 };
  await renderCompare({ rideType: 'rental', rentalPackage: { hours: 4, km: 40 } });
  await sendComparison({ Neem: createFare(900, { rideType: 'rental', details }) });
  expect(getRow('Neem')).toHaveTextContent(/40 km included · extra ₹12.50\/km, ₹200\/h/);
});

test('under Fastest, only the first row says why it is first', async () => {
  await renderCompare();
  await sendComparison({
    Neem: createFare(364, { etaMin: 10 }),
    Jamun: createFare(380, { etaMin: 5 }),
  });
  await press('Fastest', 'radio');
  expect(getListedPartners()).toEqual(['Jamun', 'Neem']);
  expect(getRow('Jamun')).toHaveTextContent(/Soonest pickup$/);
  expect(getRow('Neem')).toHaveTextContent(/Cheapest$/);
});

test.each([
  ['a dearer fare', createFare(500), ['Imli']],
  // Neem loses its badge. Koel's ₹388 is above neither range, so its row does not change.
  ['the lowest fare', createFare(350, { fareMax: 420 }), ['Imli', 'Neem']],
])('an answer with %s renders only the rows that change', async (_name, fare, expectedPartners) => {
  await renderCompare();
  await sendOpening('Neem', 'Koel', 'Imli');
  await sendQuotes('Neem', createFare(364, { fareMax: 408 }));
  await sendQuotes('Koel', createFare(388));
  VehicleSummary.mockClear();

  await sendQuotes('Imli', fare);
  expect(VehicleSummary.mock.calls.map(([{ offer }]) => offer.partnerName)).toEqual(
    expectedPartners,
  );
});
