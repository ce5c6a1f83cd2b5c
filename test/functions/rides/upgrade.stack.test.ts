import { startWorld } from './world';
import { HOUR_MS, MINUTE_MS } from '@kitna/core';
import { Timestamp } from 'firebase-admin/firestore';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { db } from '../../../functions/src/platform/firestore';
import { MEENA, unanswered } from './scriptedPartner';

/** What release 1.1.0 (commit 5a03156) stored and queued for one ride in each of its stages. */
const FIXTURES = readFileSync(join(__dirname, 'fixtures/rides-1.1.0.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

const UNFINISHED_STAGES = FIXTURES.filter(({ ride }) => !ride.endedAt).map(({ name }) => name);

const restoreFixture = async (stageName: string) => {
  const { capturedAt, ride, booking, position, queuedTasks, partnerBooking } = FIXTURES.find(
    ({ name }) => name === stageName,
  );
  const world = await startWorld();
  const rider = await world.addRider(ride.userId);
  const getDocument = (collection: string) =>
    db().doc(`users/${ride.userId}/${collection}/${ride.id}`);
  const expiry = booking.expireAt && { expireAt: Timestamp.fromMillis(booking.expireAt) };

  vi.setSystemTime(capturedAt);
  await getDocument('rides').set(ride);
  await getDocument('bookings').set({ ...booking, ...expiry });
  if (position) await getDocument('ridePositions').set(position);
  if (partnerBooking) world.held.set(ride.id, partnerBooking);
  world.queued.push(...queuedTasks);
  return { ...world, ...rider, rideId: ride.id as string, readRide: () => rider.ride(ride.id) };
};

it.each(UNFINISHED_STAGES)(
  'follows a ride in stage %s to its end, with one booking',
  async stageName => {
    const world = await restoreFixture(stageName);
    const expectedBookingCalls = world.held.has(world.rideId) ? 0 : 1;
    await world.pass(world.queued.at(-1).at - Date.now());
    expect(await world.readRide()).toHaveProperty('confirmedAt');

    world.held.set(world.rideId, { status: 'completed', fareFinal: 200 });
    await world.pass(30 * MINUTE_MS);

    expect(await world.readRide()).toMatchObject({ status: 'completed', fareFinal: 200 });
    expect(world.adapter.book).toHaveBeenCalledTimes(expectedBookingCalls);
  },
);

it.each(UNFINISHED_STAGES.filter(name => name !== 'onTrip'))(
  'cancels a ride in stage %s',
  async stageName => {
    const world = await restoreFixture(stageName);

    await world.call('cancelRide', { rideId: world.rideId });
    await world.jump(3 * MINUTE_MS);

    expect(await world.readRide()).toMatchObject({ status: 'cancelled', cancelledBy: 'rider' });
    expect([...world.held.values()].filter(({ status }) => status !== 'cancelled')).toEqual([]);
  },
);

it('resumes a ride whose task was lost in the upgrade', async () => {
  const world = await restoreFixture('onTrip');
  world.queued.length = 0;
  world.held.set(world.rideId, { status: 'completed' });

  await world.pass(MINUTE_MS);
  await world.sweep();
  await world.pass();

  expect((await world.readRide())?.status).toBe('completed');
});

it('passes the adapter its stored state', async () => {
  const world = await restoreFixture('sending');

  await world.jump(100_000);

  expect(world.adapter.follow.mock.calls[0]?.[0].state).toEqual({ orderId: 'O-7' });
});

it('takes the new driver of a ride that was replacing one', async () => {
  const world = await restoreFixture('replacingDriver');
  await world.pass(5000);
  expect(await world.readRide()).toMatchObject({ isReplacingDriver: true });

  await world.says(world.rideId, { status: 'assigned', ...MEENA });

  expect(await world.readRide()).toMatchObject(MEENA);
  expect(await world.readRide()).not.toHaveProperty('isReplacingDriver');
});

it('does not resend a cancellation that the rider was told had failed', async () => {
  const world = await restoreFixture('cancelUnanswered');
  world.adapter.follow.mockImplementation(unanswered);

  await world.pass(MINUTE_MS);

  expect(world.adapter.cancel).not.toHaveBeenCalled();
});

it.each(['cancelledWhileSending', 'noDriverCancelPending'])(
  'sends the pending cancellation in stage %s, with no fee accepted',
  async stageName => {
    const world = await restoreFixture(stageName);
    expect(await world.unsettled()).toBe('cancellation_pending');

    await world.pass(5 * MINUTE_MS);

    expect(world.adapter.cancel.mock.calls[0]?.[1].maxFee).toBe(0);
    expect(world.held.get(world.rideId)?.status).toBe('cancelled');
    expect(await world.readRide()).not.toHaveProperty('cancellation');
    expect(await world.unsettled()).toBeUndefined();
  },
);

it('takes the late fare of a completed ride', async () => {
  const world = await restoreFixture('completedWithoutFare');

  await world.says(world.rideId, { status: 'completed', fareFinal: 210 });

  expect((await world.readRide())?.fareFinal).toBe(210);
});

it('sends the rating of a completed ride to its partner', async () => {
  const world = await restoreFixture('completed');

  await world.call('rateRide', { rideId: world.rideId, rating: 4 });

  expect(world.adapter.rate).toHaveBeenCalledWith(expect.anything(), 4);
});

it.each(['declined', 'completed'])(
  'leaves a settled ride in stage %s unchanged',
  async stageName => {
    const world = await restoreFixture(stageName);
    const expected = await world.readRide();

    await world.pass(HOUR_MS);
    await world.sweep();

    expect(world.queued).toEqual([]);
    expect(await world.readRide()).toEqual(expected);
  },
);
