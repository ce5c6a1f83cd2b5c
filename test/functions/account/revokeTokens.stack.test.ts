import '../support/logEntries';
import { expect, it, vi } from 'vitest';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { saveLink } from '../../../functions/src/partners/linkStore';
import { db } from '../../support/admin';
import { signUpRider } from '../../support/rider';
import { backendWith, callDirectly } from '../support/callDirectly';
import { tracesOf } from '../support/tracesOf';

const deleteLinkedRider = async (revokeToken: () => Promise<void>) => {
  const { uid } = await signUpRider();
  await saveLink(uid, 'koel', 'koel-token');
  const adapterName = (await db.doc('partners/koel').get()).get('adapter');
  const backend = backendWith({ [adapterName]: { link: { revokeToken } } });
  await callDirectly(deleteAccount(backend), {}, { riderId: uid });
  return uid;
};

it('revokes a deleted rider’s token at the partner', async () => {
  const revokeToken = vi.fn(async () => {});
  await deleteLinkedRider(revokeToken);
  expect(revokeToken).toHaveBeenCalledExactlyOnceWith(expect.anything(), 'koel-token');
});

it('deletes the account even if the revocation fails', async () => {
  const uid = await deleteLinkedRider(() => Promise.reject(new Error('No answer')));
  expect(await tracesOf(uid)).toEqual([]);
});
