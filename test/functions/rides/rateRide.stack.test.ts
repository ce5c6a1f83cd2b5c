import { startWorld } from './world';
import { expect, it } from 'vitest';
import { getBookingCollection } from '../../../functions/src/rides/rideStore';
import { refusedFor } from '../support/callDirectly';
import { unanswered } from './scriptedPartner';

it('rates only a completed ride, from 1 to 5', async () => {
  const world = await startWorld();
  const rideId = await world.bookUntil({ status: 'on_trip' });
  const rate = (rating: number) => world.call('rateRide', { rideId, rating });
  await expect(rate(5)).rejects.toMatchObject(refusedFor('ride_not_completed'));
  await world.says(rideId, { status: 'completed' });
  for (const bad of [0, 6, 4.5])
    await expect(rate(bad)).rejects.toMatchObject(refusedFor('invalid_input'));
  await rate(4);
  await rate(4);
  expect(world.adapter.rate.mock.calls.map(([, rating]) => rating)).toEqual([4]);
});

it('keeps a rating that the partner misses, and one given after the booking expired', async () => {
  const world = await startWorld();
  const rideId = await world.bookUntil({ status: 'completed' });
  world.adapter.rate.mockImplementation(unanswered);
  await world.call('rateRide', { rideId, rating: 2 });
  await world.says(rideId, { status: 'completed', fareFinal: 205 });
  expect(await world.ride(rideId)).toMatchObject({ rating: 2, fareFinal: 205 });

  await getBookingCollection(world.riderId).doc(rideId).delete();
  await world.call('rateRide', { rideId, rating: 3 });
  expect((await world.ride(rideId))?.rating).toBe(3);
});
