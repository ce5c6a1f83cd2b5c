import { DAY_MS, toIso, type Ride } from '@kitna/core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { MAX_COMPLAINTS_PER_RIDE } from '../../../functions/src/complaints/raiseComplaint';
import { userDoc } from '../../../functions/src/platform/firestore';
import { createNewState } from '../rides/machine/states';
import { refusedFor } from '../support/callDirectly';
import { aPartner } from '../support/samples';
import { createHarness } from './harness';

it('stores the complaint, and marks it sent once the partner has it', async () => {
  const { raiseComplaint, readComplaints, riderId } = await createHarness();
  const id = await raiseComplaint({ description: ' A blue  bag. ' });
  const now = toIso(Date.now());
  expect(await readComplaints()).toEqual([
    {
      id,
      userId: riderId,
      rideId: 'ride1',
      partnerId: 'neem',
      partnerName: 'Neem Cabs',
      category: 'lost_item',
      description: 'A blue bag.',
      status: 'sent',
      timeline: [{ type: 'sent', at: now }],
      answerDueAt: toIso(Date.now() + DAY_MS),
      createdAt: now,
      updatedAt: now,
    },
  ]);
});

it('gives one complaint for concurrent requests with the same key', async () => {
  const { raiseComplaint, getSentActions } = await createHarness();
  const ids = await Promise.all([1, 2].map(() => raiseComplaint({ complaintKey: 'key' })));
  expect(ids[0]).toBe(ids[1]);
  expect(getSentActions()).toEqual(['open']);
});

it('gives the same complaint for a retry after the 30 days have ended', async () => {
  const { raiseComplaint, advanceClock } = await createHarness();
  const id = await raiseComplaint({ complaintKey: 'key' });
  advanceClock(31 * DAY_MS);
  expect(await raiseComplaint({ complaintKey: 'key' })).toBe(id);
});

it.each<[string, Partial<Ride>]>([
  ['is still under way', { status: 'on_trip', endedAt: undefined }],
  ['ended 29 days ago', { endedAt: toIso(Date.now() - 29 * DAY_MS) }],
  ['was with a partner that is now switched off', { partnerId: 'retired' }],
])('takes a complaint about a ride that %s', async (_name, rideFields) => {
  const { raiseComplaint, readComplaints } = await createHarness(rideFields);
  await raiseComplaint();
  expect(await readComplaints()).toMatchObject([{ status: 'sent' }]);
});

it.each<[string, Partial<Ride>, object]>([
  ['complaint_too_late', { endedAt: toIso(Date.now() - 31 * DAY_MS) }, {}],
  ['ride_not_booked', { status: 'failed', driver: undefined }, {}],
  ['complaint_unsupported', { partnerId: 'koel' }, {}],
  ['invalid_input', {}, { category: 'rude' }],
  ['invalid_input', {}, { description: 'a'.repeat(1001) }],
])('refuses with %s and stores nothing', async (reason, rideFields, requestFields) => {
  const { raiseComplaint, readComplaints } = await createHarness(rideFields);
  await expect(raiseComplaint(requestFields)).rejects.toMatchObject(refusedFor(reason));
  expect(await readComplaints()).toEqual([]);
});

it("refuses another rider's ride", async () => {
  const { raiseComplaint, readComplaints } = await createHarness();
  await expect(raiseComplaint({}, 'stranger')).rejects.toMatchObject(refusedFor('ride_not_found'));
  expect(await readComplaints()).toEqual([]);
});

it('stores nothing once the account is being deleted', async () => {
  const { raiseComplaint, readComplaints, riderId } = await createHarness();
  await userDoc(riderId).delete();
  await expect(raiseComplaint()).rejects.toMatchObject(refusedFor('account_missing'));
  expect(await readComplaints()).toEqual([]);
});

it('sends a complaint about a ride that release 1.1.0 stored', async () => {
  const lines = readFileSync(join(__dirname, '../rides/fixtures/rides-1.1.0.jsonl'), 'utf8');
  const { ride, booking, capturedAt } = JSON.parse(/^{"name":"completed",.*/m.exec(lines)![0]);
  const { raiseComplaint, adapter, riderId } = await createHarness();
  await userDoc(riderId)
    .collection('rides')
    .doc(ride.id)
    .set({ ...ride, userId: riderId });
  await userDoc(riderId).collection('bookings').doc(ride.id).set(booking);
  vi.setSystemTime(capturedAt);
  await raiseComplaint({ rideId: ride.id });
  expect(adapter.send.mock.lastCall?.[0]).toMatchObject({
    ride: { partnerRideId: ride.partnerRideId },
    rider: { name: 'Asha Rao', phone: '9876543210' },
  });
});

it('sends a complaint to the partner as it was when the ride was booked', async () => {
  const { raiseComplaint, adapter, riderId } = await createHarness();
  const partner = aPartner('neem', { externalId: 'booked.example' });
  const booking = { ...createNewState().booking, partner };
  await userDoc(riderId).collection('bookings').doc('ride1').set(booking);
  await raiseComplaint();
  expect(adapter.send.mock.lastCall?.[0].partner).toEqual(partner);
});

it('limits the complaints about one ride', async () => {
  const { raiseComplaint } = await createHarness();
  for (let count = 0; count < MAX_COMPLAINTS_PER_RIDE; count++) await raiseComplaint();
  await expect(raiseComplaint()).rejects.toMatchObject(refusedFor('complaint_limit'));
});

it.each([
  ['neem', true],
  ['koel', false],
  ['unknown', false],
])('says of %s that takesComplaints is %s', async (partnerId, takesComplaints) => {
  const { call } = await createHarness();
  expect(await call('getHelpOptions', { partnerId })).toEqual({ takesComplaints });
});
