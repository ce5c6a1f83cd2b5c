import { onSnapshot } from 'firebase/firestore';
import { aPartner } from '../../functions/support/samples';
import { backend, RIDER_ID } from '../support';
import { createFare, renderCompare, sendComparison } from './support';

const getPartnerReads = () =>
  onSnapshot.mock.calls.map(([{ path }]) => path).filter(path => path.startsWith('partners'));

beforeEach(async () => {
  onSnapshot.mockClear();
  for (const id of ['neem', 'koel']) await backend.put(`partners/${id}`, aPartner(id));
});

test('signing in and comparing reads no partner', async () => {
  await renderCompare();
  await sendComparison({ neem: createFare(364) });
  expect(getPartnerReads()).toEqual([]);
});

test('a rider with a link reads only that partner', async () => {
  await backend.put(`users/${RIDER_ID}/partnerLinks/koel`, { partnerId: 'koel', status: 'linked' });
  await renderCompare();
  expect(getPartnerReads()).toEqual(['partners/koel']);
});
