import { startWorld } from './world';
import { HOUR_MS, MINUTE_MS, isUnfinished, type RideStatus } from '@kitna/core';
import { expect, it } from 'vitest';
import { chance } from '../../../dev/partners/chance';
import type { RideCall } from '../../../functions/src/partners/adapter';
import { unanswered } from './scriptedPartner';

const RIDER_COUNT = 16;
const NEXT_STATUS: Partial<Record<RideStatus, RideStatus>> = {
  searching: 'assigned',
  assigned: 'arriving',
};

/**
 * Each key has its own seeded sequence. With one shared sequence, the order in which concurrent
 * calls arrive would decide which rider gets which fault.
 */
const createSampler = () => {
  const drawCounts = new Map<string, number>();
  return (key: string, probability: number): boolean => {
    const drawCount = (drawCounts.get(key) ?? 0) + 1;
    drawCounts.set(key, drawCount);
    return chance(`${key} ${drawCount}`) < probability;
  };
};

it('leaves no ride stuck and no booking orphaned under lost calls, replies and tasks', async () => {
  const world = await startWorld();
  const isDrawn = createSampler();
  const addLosses =
    <Answer>(handleCall: (call: RideCall) => Promise<Answer>) =>
    async (call: RideCall) => {
      if (isDrawn(`${call.riderId} lost call`, 0.2)) return unanswered();
      const answer = await handleCall(call);
      return isDrawn(`${call.riderId} lost reply`, 0.25) ? unanswered() : answer;
    };

  const bookedTwice: string[] = [];
  world.adapter.book.mockImplementation(call => {
    if (world.held.has(call.rideId)) bookedTwice.push(call.rideId);
    return addLosses(world.behaves.book)(call);
  });
  world.adapter.follow.mockImplementation(addLosses(world.behaves.follow));
  world.adapter.cancel.mockImplementation(addLosses(world.behaves.cancel));

  const riders = [];
  for (let index = 0; index < RIDER_COUNT; index++) {
    const rider = await world.addRider(`rider-${index}`);
    riders.push({ ...rider, rideId: await rider.book(), takesRide: index % 2 === 0 });
  }
  for (let round = 1; round <= 12; round++) {
    const races = riders.flatMap(({ riderId, rideId, takesRide, call, push }) => {
      const status =
        isDrawn(`${riderId} progress`, 0.2) &&
        NEXT_STATUS[world.held.get(rideId)?.status ?? 'failed'];
      if (status) world.held.set(rideId, { status });
      return [
        status && push(rideId, { status }),
        !takesRide &&
          isDrawn(`${riderId} cancel`, 0.2) &&
          call('cancelRide', { rideId }).catch(error =>
            expect(error.details.reason).toBe('partner_unavailable'),
          ),
      ];
    });
    const delivered = world.queued.flatMap(entry => {
      if (isDrawn(`${entry.task.riderId} lost task`, 0.05)) return [];
      return isDrawn(`${entry.task.riderId} repeated task`, 0.15) ? [entry, entry] : [entry];
    });
    world.queued.splice(0, Infinity, ...delivered);
    await Promise.all([world.jump(5000), ...races]);
    if (round % 4 === 0) await world.sweep();
  }

  for (const { rideId, takesRide } of riders) {
    const status = world.held.get(rideId)?.status;
    if (!status || !isUnfinished({ status })) continue;
    world.held.set(
      rideId,
      takesRide ? { status: 'completed', fareFinal: 200 } : { status: 'searching' },
    );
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
