import { MORNING, startWorld, type World } from './world';
import { DAY_MS, HOUR_MS, MINUTE_MS, activeRideOf, toIso } from '@kitna/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { db, userDoc } from '../../../functions/src/platform/firestore';
import { getBookingCollection } from '../../../functions/src/rides/rideStore';
import { refusedFor } from '../support/callDirectly';
import { MEENA, RAVI, unanswered } from './scriptedPartner';

let world: World;
beforeEach(async () => {
  world = await startWorld();
});

const HERE = { lat: 12.97, lng: 77.64 };
const ARRIVING = { status: 'arriving', ...RAVI, etaMin: 3, position: HERE } as const;

describe('following', () => {
  it('deletes the previous driver’s position when the driver is replaced', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    expect(await world.position(rideId)).toMatchObject(HERE);

    await world.says(rideId, { status: 'arriving', ...MEENA });
    expect(await world.position(rideId)).toBeUndefined();
  });

  it('stores a change of one minute in the ETA at the next checkpoint', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    await world.says(rideId, { etaMin: 2 });
    expect((await world.ride(rideId))?.etaMin).toBe(3);

    await world.pass(55_000);
    expect((await world.ride(rideId))?.etaMin).toBe(2);
  });

  it('works out the heading, and keeps the last position over one at 0,0', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    await world.says(rideId, { position: { ...HERE, lng: 77.641 } });
    await world.says(rideId, { position: { lat: 0, lng: 0 }, etaMin: 1 });
    const at = toIso(MORNING + 5000);
    expect(await world.position(rideId)).toEqual({ rideId, ...HERE, lng: 77.641, heading: 90, at });
    expect((await world.ride(rideId))?.etaMin).toBe(1);
  });

  it('finds no driver at exactly 180 s, and tells the partner of one assigned later', async () => {
    const rideId = await world.book();
    await world.pass(179_999);
    expect((await world.ride(rideId))?.status).toBe('searching');
    await world.pass(1);
    expect(world.adapter.cancel).toHaveBeenCalledWith(expect.anything(), {
      cause: 'no_driver',
      maxFee: 0,
    });

    await world.says(rideId, ARRIVING);
    const ride = await world.ride(rideId);
    expect([ride?.status, ride?.driver]).toEqual(['no_driver', undefined]);
    expect(world.held.get(rideId)?.status).toBe('cancelled');
  });

  it('is resumed by the sweep when its chain dies', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    world.queued.length = 0;
    await world.says(rideId, { status: 'on_trip' });
    await world.sweep();
    expect(world.queued).toEqual([]);

    await world.pass(80_000);
    await world.sweep();
    await world.pass();
    expect((await world.ride(rideId))?.status).toBe('on_trip');
    await world.says(rideId, { status: 'completed' });
    expect((await world.ride(rideId))?.status).toBe('completed');
  });

  it('takes a final fare that comes late and changes, and then stops', async () => {
    const rideId = await world.bookUntil({ status: 'completed' });
    await world.pass(MINUTE_MS);
    expect((await world.ride(rideId))?.fareFinal).toBeUndefined();
    for (const fareFinal of [142, 166]) {
      world.held.set(rideId, { status: 'completed', fareFinal });
      await world.pass(5 * MINUTE_MS);
      expect(await world.ride(rideId)).toMatchObject({ fareFinal, endedAt: toIso(MORNING) });
    }
    await world.pass(DAY_MS);
    await world.sweep();
    expect(world.queued).toEqual([]);
    expect(world.adapter.follow).toHaveBeenCalledTimes(6);
    const booking = (await getBookingCollection(world.riderId).doc(rideId).get()).data();
    expect(booking?.expireAt?.toMillis()).toBe(MORNING + HOUR_MS + 30 * DAY_MS);
  });

  it('brings nothing back for a rider who is deleted in the middle of a look', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    world.adapter.follow.mockImplementation(async () => {
      await db().recursiveDelete(userDoc(world.riderId), db().bulkWriter());
      return { status: 'on_trip', position: { lat: 13, lng: 77 } };
    });
    await world.pass(5 * MINUTE_MS);
    await world.push(rideId, { status: 'completed', fareFinal: 180 });
    expect(await userDoc(world.riderId).listCollections()).toEqual([]);
    expect(world.queued).toEqual([]);
  });
});

describe('a driver who drops out', () => {
  it('goes with their OTP and position, and a new one takes their place', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    await world.says(rideId, { status: 'searching' });
    const ride = await world.ride(rideId);
    expect(ride).toMatchObject({ status: 'arriving', driverChanged: true });
    expect(ride?.driver ?? ride?.otp ?? (await world.position(rideId))).toBeUndefined();

    await world.says(rideId, { status: 'assigned', ...MEENA });
    await world.jump(10 * MINUTE_MS);
    expect(await world.ride(rideId)).toMatchObject({ status: 'arriving', ...MEENA });
  });

  it('ends the ride if nobody comes in 180 s', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    await world.says(rideId, { status: 'searching' });
    await world.jump(175_000);
    expect((await world.ride(rideId))?.status).toBe('arriving');
    await world.pass(5000);
    expect(await world.ride(rideId)).toMatchObject({ status: 'cancelled', cancelledBy: 'partner' });
    expect(world.held.get(rideId)?.status).toBe('cancelled');
  });

  it('is not imagined from a slow answer that a push has overtaken', async () => {
    const rideId = await world.bookUntil({ status: 'searching' });
    world.adapter.follow.mockImplementationOnce(async () => {
      await world.pass(1000);
      await world.push(rideId, ARRIVING);
      return { status: 'searching' };
    });
    await world.pass(5000);
    expect(await world.ride(rideId)).toMatchObject({ status: 'arriving', ...RAVI });
  });
});

describe('a push', () => {
  it('about cancelled ride A leaves ride B untouched and active', async () => {
    const first = await world.bookUntil({ status: 'searching' });
    await world.call('cancelRide', { rideId: first });
    const second = await world.ride(await world.bookUntil({ status: 'assigned', ...MEENA }));

    world.held.set(first, ARRIVING);
    await world.push(first, ARRIVING);
    await world.pass();
    expect((await world.ride(first))?.status).toBe('cancelled');
    expect(world.held.get(first)?.status).toBe('cancelled');
    expect(activeRideOf(await world.rides(), Date.now())).toEqual(second);
  });

  it('is ignored from another partner, or for a ride that does not exist', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    await world.push(rideId, { status: 'cancelled' }, 'koel');
    for (const id of ['missing', 'a/b', '']) await world.push(id, { status: 'cancelled' });
    expect(await world.rides()).toMatchObject([{ status: 'arriving' }]);
  });
});

describe('a silent partner', () => {
  it('is noticed, and forgiven when it answers again', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    world.held.clear();
    await world.pass(25_000);
    expect((await world.ride(rideId))?.silentSince).toBeUndefined();
    await world.pass(5000);
    expect((await world.ride(rideId))?.silentSince).toBe(toIso(MORNING));
    await world.says(rideId, ARRIVING);
    expect((await world.ride(rideId))?.silentSince).toBeUndefined();
  });

  it('never has a booking cancelled for its silence, even when the ride fails', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    world.adapter.follow.mockImplementation(unanswered);

    await world.jump(13 * HOUR_MS);

    expect(await world.ride(rideId)).toMatchObject({
      status: 'failed',
      endReason: 'partner_silent',
    });
    expect(world.adapter.cancel).not.toHaveBeenCalled();
  });

  it('has a closed ride cancelled once it says that the driver is still coming', async () => {
    const rideId = await world.bookUntil(ARRIVING);
    world.held.clear();
    await world.jump(15 * MINUTE_MS);
    await world.call('closeRide', { rideId });

    await world.says(rideId, ARRIVING);

    expect(world.held.get(rideId)?.status).toBe('cancelled');
  });

  it('leaves a trip live until 12 hours past its span', async () => {
    const rideId = await world.bookUntil({ ...ARRIVING, status: 'on_trip' });
    world.adapter.follow.mockImplementation(unanswered);
    await world.jump(13 * HOUR_MS - MINUTE_MS);
    expect(await world.ride(rideId)).toMatchObject({ status: 'on_trip', driver: RAVI.driver });
    await world.pass(MINUTE_MS);
    expect((await world.ride(rideId))?.status).toBe('failed');
    expect(world.adapter.cancel).not.toHaveBeenCalled();
  });

  it('counts repeated no_driver updates during a trip as silence', async () => {
    const rideId = await world.bookUntil({ status: 'on_trip' });
    await world.says(rideId, { status: 'no_driver' });
    await world.jump(15 * MINUTE_MS);
    await world.call('closeRide', { rideId });
    expect((await world.ride(rideId))?.endReason).toBe('closed_by_rider');
  });

  it('lets the rider close a trip after 15 minutes, and the fare may still come', async () => {
    const rideId = await world.bookUntil({ status: 'on_trip' });
    world.held.clear();
    await world.jump(14 * MINUTE_MS);
    const close = () => world.call('closeRide', { rideId });
    await expect(close()).rejects.toMatchObject(refusedFor('ride_not_closable'));
    await world.jump(MINUTE_MS);
    await close();
    await close();
    await world.says(rideId, { status: 'completed', fareFinal: 190 });
    expect(await world.ride(rideId)).toMatchObject({
      status: 'failed',
      endReason: 'closed_by_rider',
      fareFinal: 190,
    });
    expect(await world.unsettled()).toBeUndefined();
  });
});
