import type { RideStatus } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { LATE_CANCEL_FEE } from '../../../dev/partners/pricing';
import { unpackState } from '../../../functions/src/rides/adapterState';
import { db } from '../../support/admin';
import { createComplaintRequest, replyToComplaint } from '../../support/complaints';
import {
  advanceRide,
  fetchBookings,
  cancelAsPartner,
  control,
  setScenario,
} from '../../support/partners';
import { parseSnapshot, restoreDocuments, runQueuedTask } from '../../support/releaseSnapshot';
import { signUpRider } from '../../support/rider';
import { waitForFields } from '../support/waitForFields';

/** An arriving ride and a completed ride with each of the stand-in sellers that 1.1.0 had. */
const SNAPSHOT_LINES = readFileSync(join(__dirname, 'fixtures/rides-1.1.0.jsonl'), 'utf8')
  .trim()
  .split('\n');

/** Restores the ride's documents and the seller's order. No task polls the ride until `runTask`. */
const restoreRide = async (partnerId: string, status: RideStatus) => {
  const { uid, call } = await signUpRider();
  const transactionId = randomUUID();
  const snapshot = SNAPSHOT_LINES.map(line =>
    parseSnapshot(line, { RIDER_ID: uid, TRANSACTION_ID: transactionId }),
  ).find(
    ({ partnerBookings: [booking] }) =>
      booking.partnerId === partnerId && booking.status === status,
  );
  const [booking] = snapshot.partnerBookings;
  const { rideId } = booking;
  const { state } = snapshot.documents[`users/${uid}/bookings/${rideId}`];
  const { transaction, ids } = unpackState(state);

  await setScenario(uid, { all: { driver: 'manual', delayMs: 0 } });
  await control('POST', '/ondc/orders', { transaction, ids, booking });
  await restoreDocuments(snapshot);
  return {
    uid,
    call,
    rideId,
    transactionId,
    runTask: () => runQueuedTask(snapshot, booking),
    waitForRide: (expected: object) => waitForFields(`users/${uid}/rides/${rideId}`, expected),
  };
};

describe.each(['shikra', 'nilgai', 'gilhari'])('a ride that 1.1.0 booked with %s', partnerId => {
  it("is completed by the seller's callbacks", async () => {
    const { uid, waitForRide } = await restoreRide(partnerId, 'arriving');

    await advanceRide(uid);
    await waitForRide({ status: 'on_trip' });
    await advanceRide(uid);

    await waitForRide({ status: 'completed', fareFinal: expect.any(Number) });
  });

  it('is polled by its queued task after a callback was lost in the upgrade', async () => {
    const { uid, runTask, waitForRide } = await restoreRide(partnerId, 'arriving');
    await setScenario(uid, { all: { driver: 'manual', silent: true } });
    await advanceRide(uid);
    await setScenario(uid, { all: { driver: 'manual' } });

    await runTask();

    await waitForRide({ status: 'on_trip' });
  });

  it('is cancelled by the rider for the stated fee', async () => {
    const { uid, call, rideId, waitForRide } = await restoreRide(partnerId, 'arriving');

    await call('cancelRide', { rideId, acceptedFee: LATE_CANCEL_FEE });

    await waitForRide({ status: 'cancelled', cancelledBy: 'rider', cancelFee: LATE_CANCEL_FEE });
    expect(await fetchBookings(uid)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is cancelled by the seller', async () => {
    const { uid, waitForRide } = await restoreRide(partnerId, 'arriving');

    await cancelAsPartner(uid);

    await waitForRide({ status: 'cancelled', cancelledBy: 'partner' });
  });

  it('sends its rating to the seller', async () => {
    const { uid, call, rideId } = await restoreRide(partnerId, 'completed');

    await call('rateRide', { rideId, rating: 4 });

    await expect.poll(() => fetchBookings(uid)).toMatchObject([{ rating: 4 }]);
  });

  it("gets an answer to a complaint after the ride's claim has expired", async () => {
    const { uid, call, rideId, transactionId } = await restoreRide(partnerId, 'completed');
    await db.doc(`ondcRides/${transactionId}`).delete();

    const { complaintId } = await call('raiseComplaint', createComplaintRequest(rideId));
    const complaintPath = `users/${uid}/complaints/${complaintId}`;
    await waitForFields(complaintPath, { status: 'sent' });
    await replyToComplaint(uid, { refund: 65 });

    await waitForFields(complaintPath, { status: 'answered' });
  });
});
