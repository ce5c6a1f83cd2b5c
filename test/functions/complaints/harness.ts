import '../support/logEntries';
import { toIso, withoutUndefined, type CallableName, type Replies, type Ride } from '@kitna/core';
import { initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { beforeAll, onTestFinished, vi } from 'vitest';
import { adminOptions } from '../../../dev/functions/adminOptions';
import { adminEnvironment } from '../../../dev/stack/environment';
import { complaintHost } from '../../../functions/src/complaints/complaintHost';
import { getComplaintCollection } from '../../../functions/src/complaints/complaintStore';
import { createFunctions } from '../../../functions/src/createFunctions';
import type { ComplaintAdapter } from '../../../functions/src/partners/complaintAdapter';
import { db, getRideCollection, userDoc } from '../../../functions/src/platform/firestore';
import { testStack } from '../../support/address';
import { backendWith, callDirectly } from '../support/callDirectly';
import { aPartner, aRide } from '../support/samples';

// A separate project, which the stack's own sweep and its real clock do not reach.
Object.assign(process.env, adminEnvironment(testStack));
initializeApp(adminOptions(`demo-complaints-${randomUUID().slice(0, 8)}`));

beforeAll(async () => {
  await db().doc('partners/neem').set(aPartner('neem'));
  await db().doc('partners/koel').set(aPartner('koel'));
  await db()
    .doc('partners/retired')
    .set(aPartner('retired', { adapter: 'neem', active: false }));
});

/** The real functions on the Firestore emulator. Neem's adapter takes complaints, and Koel's none. */
export const createHarness = async (rideFields: Partial<Ride> = {}) => {
  const adapter = {
    send: vi.fn<ComplaintAdapter['send']>(async () => {}),
    fetchReply: vi.fn<ComplaintAdapter['fetchReply']>(async () => null),
  };
  const neem = { complaints: adapter };
  // `scripted` is the adapter that the bookings captured from 1.1.0 name.
  const functions = createFunctions(backendWith({ neem, scripted: neem, koel: {} }));
  const riderId = randomUUID();
  const endedAt = toIso(Date.now());
  const ride = aRide({ userId: riderId, status: 'completed', endedAt, ...rideFields });
  await userDoc(riderId).set({ authId: riderId, name: 'Asha Rao', createdAt: endedAt });
  await getRideCollection(riderId).doc(ride.id).set(withoutUndefined(ride));

  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(async () => {
    vi.useRealTimers();
    await db().recursiveDelete(userDoc(riderId));
  });

  const call = <Name extends CallableName>(name: Name, data: object, callerId: string = riderId) =>
    callDirectly<Replies[Name]>(functions[name], data, { riderId: callerId });
  const raiseComplaint = async (fields: object = {}, callerId?: string) => {
    const request = { rideId: ride.id, category: 'lost_item', description: 'A blue bag.' };
    const data = { ...request, complaintKey: randomUUID(), ...fields };
    return (await call('raiseComplaint', data, callerId)).complaintId;
  };
  const readComplaints = async () =>
    (await getComplaintCollection(riderId).get()).docs.map(snapshot => snapshot.data());
  const pushAnswer = (complaintId: string, partnerId = 'neem') =>
    complaintHost.pushComplaintReply(
      { riderId, complaintId, partnerId },
      { type: 'answer', repliedAt: toIso(Date.now()), refund: 65 },
    );
  const advanceClock = (durationMs: number) => vi.setSystemTime(Date.now() + durationMs);
  const runSweep = () => callDirectly(functions.sweepComplaints, {});
  const getSentActions = () => adapter.send.mock.calls.map(([, action]) => action);

  return {
    riderId,
    adapter,
    call,
    raiseComplaint,
    readComplaints,
    pushAnswer,
    advanceClock,
    runSweep,
    getSentActions,
  };
};
