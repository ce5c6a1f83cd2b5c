import type { Complaint } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { getSellerActivity } from '../../ondc/sellerControls';
import { db } from '../../support/admin';
import {
  createComplaintRequest,
  listPartnerComplaints,
  replyToComplaint,
} from '../../support/complaints';
import { createCallRequest, sendRequest } from '../../support/httpClient';
import { setScenario, type Behaviour } from '../../support/partners';
import { signUpRider } from '../../support/rider';
import { createBookingRequest } from '../support/bookingRequest';
import { tracesOf } from '../support/tracesOf';
import { waitForFields } from '../support/waitForFields';

/** Books and cancels a ride, and complains while the partner shows `behaviour`. */
const raiseComplaint = async (partnerId: string, behaviour: Behaviour = {}) => {
  const { uid, call } = await signUpRider();
  await setScenario(uid, { all: { driver: 'manual', delayMs: 0 } });
  const { rideId } = (await call('bookRide', createBookingRequest(partnerId))) as {
    rideId: string;
  };
  await waitForFields(`users/${uid}/rides/${rideId}`, { partnerRideId: expect.any(String) });
  await call('cancelRide', { rideId, acceptsUnknownFee: true });
  await waitForFields(`users/${uid}/rides/${rideId}`, { endedAt: expect.any(String) });
  await setScenario(uid, { all: behaviour });

  const { complaintId } = await call('raiseComplaint', createComplaintRequest(rideId));
  const waitForStatus = (status: Complaint['status'], fields: object = {}) =>
    waitForFields(`users/${uid}/complaints/${complaintId}`, { status, ...fields });
  const syncNow = async (syncFields: object = {}) => {
    await db
      .doc(`users/${uid}/complaintSyncs/${complaintId}`)
      .update({ ...syncFields, nextSyncAt: 0 });
    await sendRequest(createCallRequest('sweepComplaints-0', {}));
  };
  return { uid, call, complaintId, waitForStatus, syncNow };
};

describe.each([
  ['a direct partner', 'neem'],
  ['the strict ONDC seller', 'gharial'],
])('with %s', (_name, partnerId) => {
  it('a pushed refund reaches the complaint', async () => {
    const { uid, waitForStatus } = await raiseComplaint(partnerId);
    await waitForStatus('sent');
    await replyToComplaint(uid, { refund: 65, message: 'We are sorry.' });
    await waitForStatus('answered', {
      timeline: [{ type: 'sent' }, { type: 'answer', refund: 65, message: 'We are sorry.' }],
    });
  });

  it.each([
    ['accept', 'close'],
    ['escalate', 'escalate'],
  ])('%s reaches the partner as %s', async (decision, action) => {
    const { uid, call, complaintId, waitForStatus } = await raiseComplaint(partnerId);
    await waitForStatus('sent');
    await replyToComplaint(uid, {});
    await waitForStatus('answered');
    await call('decideComplaint', { complaintId, decision });
    await expect
      .poll(() => listPartnerComplaints(uid))
      .toMatchObject([{ actions: ['open', action] }]);
  });

  it('a complaint stays in sending while the partner fails', async () => {
    const { uid, waitForStatus } = await raiseComplaint(partnerId, { fail: true });
    await waitForStatus('sending');
    expect(await listPartnerComplaints(uid)).toEqual([]);
  });

  it('a complaint is sent once the partner has recovered', async () => {
    const { uid, waitForStatus, syncNow } = await raiseComplaint(partnerId, { fail: true });
    await setScenario(uid, {});
    await syncNow();
    await waitForStatus('sent');
  });

  it('polling finds an answer that was not pushed', async () => {
    const { uid, waitForStatus, syncNow } = await raiseComplaint(partnerId);
    await waitForStatus('sent');
    await replyToComplaint(uid, { push: false });
    await syncNow();
    await waitForStatus('answered');
  });

  it('deleting the account removes an open complaint', async () => {
    const { uid, call, waitForStatus } = await raiseComplaint(partnerId);
    await waitForStatus('sent');
    await call('deleteAccount');
    expect(await tracesOf(uid)).toEqual([]);
  });
});

it('does not open an issue again if the ONDC seller already has it', async () => {
  const { uid, complaintId, waitForStatus, syncNow } = await raiseComplaint('gharial');
  await waitForStatus('sent');
  await syncNow({ pendingAction: 'open' });
  const syncDocument = db.doc(`users/${uid}/complaintSyncs/${complaintId}`);
  await expect.poll(async () => (await syncDocument.get()).get('pendingAction')).toBeUndefined();
  expect((await getSellerActivity(uid)).requestCounts).toMatchObject({ issue: 1 });
});
