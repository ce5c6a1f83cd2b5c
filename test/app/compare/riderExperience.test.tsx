import { MINUTE_MS, toIso } from '@kitna/core';
import { syncClock } from '../../../src/infrastructure/clock';
import { getSetAsidePartnerIds } from '../../../src/modules/quotes';
import { aRide } from '../../functions/support/samples';
import { backend, RIDER_ID } from '../support';
import {
  advanceTime,
  createFare,
  getListedPartners,
  getRow,
  getServerTime,
  press,
  renderCompare,
  sendComparison,
} from './support';

const storeEndedRide = (minutesAgo, fields) => {
  const id = `ride${minutesAgo}`;
  const time = toIso(getServerTime() - minutesAgo * MINUTE_MS);
  const ride = aRide({
    id,
    partnerId: 'Neem',
    status: 'completed',
    createdAt: time,
    endedAt: time,
    ...fields,
  });
  return backend.put(`users/${RIDER_ID}/rides/${id}`, ride);
};

beforeEach(() => syncClock(toIso(getServerTime())));

const sendFares = () => sendComparison({ Neem: createFare(364), Koel: createFare(388) });

test.each([
  [{ status: 'no_driver' }, /Found you no driver 4 min ago/],
  [{ status: 'cancelled', cancelledBy: 'partner' }, /Cancelled your ride 4 min ago/],
])('a ride that ended with %o shows on its partner’s rows', async (fields, expectedText) => {
  await storeEndedRide(4, fields);
  await renderCompare();
  await sendFares();
  expect(getRow('Neem')).toHaveTextContent(expectedText);
  expect(getRow('Koel')).not.toHaveTextContent(/ago/);
});

test('the notice goes after 30 minutes', async () => {
  await storeEndedRide(29, { status: 'no_driver' });
  await renderCompare();
  await sendFares();
  await advanceTime(2 * MINUTE_MS);
  expect(getRow('Neem')).not.toHaveTextContent(/ago/);
});

test('a row follows the rider’s last rating of its partner', async () => {
  await storeEndedRide(900, { rating: 2 });
  await renderCompare();
  await sendFares();
  await storeEndedRide(60, { rating: 5 });
  expect(getRow('Neem')).toHaveTextContent(/You rated ★ 5/);
});

test('a rating shows when its ride is older than the first page of history', async () => {
  await storeEndedRide(900, { rating: 2 });
  for (let index = 0; index < 25; index += 1)
    await storeEndedRide(100 + index, { partnerId: 'Koel' });
  await renderCompare();
  await sendFares();
  expect(getRow('Neem')).toHaveTextContent(/You rated ★ 2/);
});

describe('a set-aside partner', () => {
  beforeEach(async () => {
    await renderCompare({}, { setAsidePartnerIds: ['Neem'] });
    await sendFares();
  });

  test('is listed last, without the badge', () => {
    expect(getListedPartners()).toEqual(['Koel', 'Neem']);
    expect(getRow('Koel')).toHaveTextContent(/Cheapest/);
    expect(getRow('Neem')).not.toHaveTextContent(/Cheapest/);
  });

  test('stays set aside after Refresh', async () => {
    await press('Refresh');
    await sendFares();
    expect(getListedPartners()).toEqual(['Koel', 'Neem']);
  });
});

test('after a second partner fails, the first is set aside too', async () => {
  await storeEndedRide(4, { status: 'no_driver' });
  await renderCompare();
  expect(getSetAsidePartnerIds({ partnerId: 'Koel' })).toEqual(['Koel', 'Neem']);
});
