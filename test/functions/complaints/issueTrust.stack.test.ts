import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { signerOf } from '../../../dev/ondc/keys';
import { NILGAI, SHIKRA } from '../../../dev/ondc/sellers';
import { readComplaint } from '../../../functions/src/complaints/complaintStore';
import { createRefundContent } from '../../ondc/issueFixtures';
import { signUpRider } from '../../support/rider';
import { createSignedCallback } from '../ondc/callbacks';
import { deliver } from '../ondc/ondcRider';
import { tracesOf } from '../support/tracesOf';
import { storeOpenIssue } from './storeOpenIssue';

const ACTION = 'on_issue_status';

const prepareIssue = async () => {
  const { uid, call } = await signUpRider();
  const issue = await storeOpenIssue(uid, SHIKRA);
  const signRefund = ({
    seller = SHIKRA,
    transactionId = issue.transactionId,
    signer = signerOf(seller.subscriberId),
  } = {}) =>
    createSignedCallback(seller, transactionId, createRefundContent(issue.issueId), {
      signer,
      context: { action: ACTION },
    });
  const readStored = () => readComplaint({ riderId: uid, complaintId: issue.issueId });
  return { uid, call, complaintId: issue.issueId, signRefund, readStored };
};

it("applies the seller's own answer", async () => {
  const { signRefund, readStored } = await prepareIssue();
  expect(await deliver(signRefund(), ACTION)).toBe('200 ACK');
  expect(await readStored()).toMatchObject({ status: 'answered', timeline: [{ refund: 65 }] });
});

const FORGED_SIGNER = { ...signerOf(NILGAI.subscriberId), subscriberId: SHIKRA.subscriberId };

it.each([
  ['with a forged signature', { signer: FORGED_SIGNER }, '401 NACK'],
  ['from another seller', { seller: NILGAI }, '404 NACK'],
  ['in another transaction', { transactionId: randomUUID() }, '404 NACK'],
])('refuses an answer %s', async (_name, overrides, expectedReceipt) => {
  const { signRefund, readStored } = await prepareIssue();
  const before = await readStored();
  expect(await deliver(signRefund(overrides), ACTION)).toBe(expectedReceipt);
  expect(await readStored()).toEqual(before);
});

it('ignores an answer that is replayed after an escalation', async () => {
  const { call, complaintId, signRefund, readStored } = await prepareIssue();
  const callback = signRefund();
  await deliver(callback, ACTION);
  await call('decideComplaint', { complaintId, decision: 'escalate' });
  const before = await readStored();
  await deliver(callback, ACTION);
  expect(await readStored()).toEqual(before);
});

it('restores nothing from an answer that follows account deletion', async () => {
  const { uid, call, signRefund } = await prepareIssue();
  await call('deleteAccount');
  expect(await deliver(signRefund(), ACTION)).toBe('404 NACK');
  expect(await tracesOf(uid)).toEqual([]);
});
