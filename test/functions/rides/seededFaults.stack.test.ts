import { startWorld } from './world';
import { HOUR_MS, MINUTE_MS, isUnfinished, type RideStatus } from '@kitna/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { RideCall } from '../../../functions/src/partners/adapter';
import { unanswered } from './scriptedPartner';

const RIDERS = Number(process.env.KITNA_FAULT_RIDERS || 16);
const NEXT: Partial<Record<RideStatus, RideStatus>> = {
  searching: 'assigned',
  assigned: 'arriving',
};

it('leaves no ride stuck and no booking orphaned under lost calls, replies and tasks', async () => {
  const world = await startWorld();
  const rolls = fc.sample(fc.nat(99), { numRuns: 9973, unbiased: true });
  let rolled = 0;
  const percent = (share: number) => (rolls[rolled++ % rolls.length] ?? 0) < share;
  const lossy =
    <Answer>(act: (call: RideCall) => Promise<Answer>) =>
    (call: RideCall) =>
      percent(20) ? unanswered() : act(call).then(answer => (percent(25) ? unanswered() : answer));

  const bookedTwice: string[] = [];
  world.adapter.book.mockImplementation(call => {
    if (world.held.has(call.rideId)) bookedTwice.push(call.rideId);
    return lossy(world.behaves.book)(call);
  });
  world.adapter.follow.mockImplementation(lossy(world.behaves.follow));
  world.adapter.cancel.mockImplementation(lossy(world.behaves.cancel));

  const riders = [];
  while (riders.length < RIDERS) {
    const rider = await world.addRider();
    riders.push({ ...rider, rideId: await rider.book() });
  }
  for (let round = 1; round <= 12; round++) {
    const races = riders.flatMap(({ rideId, call, push }) => {
      const status = percent(20) && NEXT[world.held.get(rideId)?.status ?? 'failed'];
      if (status) world.held.set(rideId, { status });
      return [
        status && push(rideId, { status }),
        percent(10) &&
          call('cancelRide', { rideId }).catch(error =>
            expect(error.details.reason).toBe('partner_unavailable'),
          ),
      ];
    });
    const delivered = world.queued.flatMap(task =>
      percent(5) ? [] : percent(15) ? [task, task] : [task],
    );
    world.queued.splice(0, Infinity, ...delivered);
    await Promise.all([world.jump(5000), ...races]);
    if (round % 4 === 0) await world.sweep();
  }

  for (const { rideId, ride } of riders) {
    const status = (await ride(rideId))?.status;
    const boards = status === 'arriving' && world.held.get(rideId)?.status === 'arriving';
    if (boards) world.held.set(rideId, { status: 'completed', fareFinal: 200 });
    else if (world.held.get(rideId)?.status?.match(/assigned|arriving/))
      world.held.set(rideId, { status: 'searching' });
  }
  for (let minutes = 0; minutes < 6; minutes++) {
    await world.sweep();
    await world.jump(MINUTE_MS);
  }
  await world.pass(HOUR_MS);

  const rides = (await Promise.all(riders.map(rider => rider.rides()))).flat();
  expect(rides.map(ride => ride.status)).toEqual(
    expect.arrayContaining(['completed', 'cancelled']),
  );
  expect(rides.filter(isUnfinished)).toEqual([]);
  expect([...world.held].filter(([, { status }]) => status && isUnfinished({ status }))).toEqual(
    [],
  );
  expect(bookedTwice).toEqual([]);
}, 300_000);
