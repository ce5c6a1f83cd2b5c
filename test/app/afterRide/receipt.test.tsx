import type { Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ReceiptScreen } from '../../../src/presentation/screens/history/ReceiptScreen';
import { RideDetailScreen } from '../../../src/presentation/screens/history/RideDetailScreen';
import { COMMUTE } from '../../functions/support/samples';
import { expectShown, go, openFromMenu, restartWithoutBackend, startAt } from '../account/support';
import { prepareHelp, storeCompletedRide } from '../help/support';
import { placePath, press, WORK } from '../plan/support';
import { backend, renderScreen } from '../support';

const INVOICE_URL = 'https://neem.example/invoices/2031';
const BILLED_RIDE: Partial<Ride> = {
  startedAt: '2027-01-08T01:00:00.000Z',
  fareBreakup: [
    { label: 'Distance', amount: 224 },
    { label: 'GST', amount: 11 },
  ],
};
const EXPECTED_SECTIONS = [
  [
    'Date: 8 Jan 2027, 06:30 IST',
    'From: 100 Feet Road, Indiranagar',
    'To: Koramangala 6th Block',
    'Ended: 8 Jan 2027, 07:00 IST',
  ],
  [
    'Partner: Neem Cabs',
    'Booking ID: NEE-20&31',
    'Ride: Cab · Mini',
    'Plate: KA 01 AB 1234',
    'Driver: Ravi K.',
  ],
  ['Distance: ₹224', 'GST: ₹11', 'Final fare: ₹235', 'Payment: Cash'],
];

beforeEach(prepareHelp);

const renderReceipt = async (fields: Partial<Ride> = {}) => {
  await storeCompletedRide({ ...BILLED_RIDE, ...fields });
  return (await renderScreen(ReceiptScreen, { params: { rideId: 'ride1' } })).services;
};

const getRowLabels = () => screen.getAllByRole('group').map(row => row.props['aria-label']);

test('has the date, addresses, partner, booking id, plate, breakup and fare', async () => {
  await renderReceipt();
  expect(getRowLabels()).toEqual(EXPECTED_SECTIONS.flat());
});

test('is called a trip record, and never a tax invoice', async () => {
  await renderReceipt({ invoiceUrl: INVOICE_URL });
  expectShown('Trip record');
  expect(screen.queryByText(/tax invoice/i)).toBeNull();
});

test('is shared as text, with the link to the partner’s invoice', async () => {
  const { share } = await renderReceipt({ invoiceUrl: INVOICE_URL });
  await press('Share record');
  expect(share.mock.lastCall[0].split('\n\n')).toEqual([
    'Kitna trip record',
    ...EXPECTED_SECTIONS.map(lines => lines.join('\n')),
    `Invoice from Neem Cabs: ${INVOICE_URL}`,
  ]);
});

test('shares a saved place’s address without its label', async () => {
  await backend.put(placePath('1'), { ...WORK, kind: 'custom', label: 'Therapist' });
  const drop = { lat: WORK.lat, lng: WORK.lng, address: WORK.address, name: 'Therapist' };
  const { share } = await renderReceipt({ trip: { ...COMMUTE, drop } });
  await press('Share record');
  expect(share.mock.lastCall[0]).toContain('To: Whitefield');
  expect(share.mock.lastCall[0]).not.toContain('Therapist');
});

test('opens the partner’s own invoice', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderReceipt({ invoiceUrl: INVOICE_URL });
  await press('Invoice from Neem Cabs');
  expect(Linking.openURL).toHaveBeenLastCalledWith(INVOICE_URL);
});

test('says whom to ask when the partner has sent no invoice', async () => {
  await renderReceipt();
  expectShown('If you need an invoice, ask Neem Cabs.');
});

test('shows no amount while there is no final fare', async () => {
  await renderReceipt({ fareFinal: undefined, fareBreakup: undefined });
  expect(getRowLabels()).toContain('Final fare: Not reported');
  expect(screen.queryByText(/₹/)).toBeNull();
});

test('opens from History without a connection', async () => {
  await startAt('Your rides');
  await restartWithoutBackend();
  await openFromMenu('Your rides');
  await go(/Neem Cabs/);
  await go('Receipt');
  expectShown('Trip record', 'NEE-20&31');
});

test('a ride’s detail shows what was booked', async () => {
  await storeCompletedRide({
    fareMin: 235,
    fareMax: 235,
    isFixedFare: true,
    seats: 4,
    distanceKm: 6.4,
    durationMin: 22,
    note: 'Gate 2',
    details: { tolls: 'included' },
  });
  await renderScreen(RideDetailScreen, { params: { rideId: 'ride1' } });
  await press('Fare details when booked');
  expect(getRowLabels()).toEqual(
    expect.arrayContaining([
      'Seats: 4',
      'Quoted distance: 6.4 km',
      'Quoted time: 22 min',
      'Fixed fare: ₹235',
      'Note for the driver: Gate 2',
      'Tolls: Included',
    ]),
  );
});
