import { startWorld, type World } from './world';
import { HOUR_MS, MINUTE_MS } from '@kitna/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import { refusedFor } from '../support/callDirectly';
import { logEntries } from '../support/logEntries';
import { RAVI, unanswered } from './scriptedPartner';

let world: World;
let rideId: string;
beforeEach(async () => {
  world = await startWorld();
});

const cancel = (fields = {}) => world.call('cancelRide', { rideId, ...fields });
const CANCELLED = { outcome: 'cancelled' };
const BY_RIDER = { status: 'cancelled', cancelledBy: 'rider' };

describe('before the partner has confirmed', () => {
  beforeEach(async () => {
    rideId = await world.book();
  });

  it('is free, and the partner never hears of the ride', async () => {
    expect(await cancel({ feeOnly: true })).toEqual({ outcome: 'fee_due', fee: 0 });
    expect(await world.unsettled()).toBe('ride_unfinished');
    expect(await cancel()).toEqual(CANCELLED);
    await world.pass(MINUTE_MS);
    expect(await world.ride(rideId)).toMatchObject({ ...BY_RIDER, cancelFee: 0 });
    expect(world.adapter.book).not.toHaveBeenCalled();
    expect(await world.unsettled()).toBeUndefined();
  });

  it('reports an unknown fee once the booking has been sent', async () => {
    world.adapter.book.mockImplementation(unanswered);
    await world.pass();

    expect(await cancel({ feeOnly: true })).toEqual({ outcome: 'fee_due', fee: null });
  });

  it('stays pending while the booking may still arrive, and then cancels it', async () => {
    const seen: unknown[] = [];
    world.adapter.book.mockImplementation(async call => {
      await cancel();
      await world.pass(40_000);
      seen.push((await world.ride(rideId))?.status, await world.unsettled());
      return world.behaves.book(call);
    });
    await world.pass();
    expect(seen).toEqual(['searching', 'ride_unfinished']);
    expect(await world.ride(rideId)).toMatchObject(BY_RIDER);
    expect(world.held.get(rideId)?.status).toBe('cancelled');
    expect(await world.unsettled()).toBeUndefined();
  });

  it('ends the ride at once if the adapter has not reached the step that books', async () => {
    world.adapter.book.mockImplementation(unanswered);
    world.adapter.cancel.mockResolvedValue({ outcome: 'not_booked' });
    await world.pass();

    expect(await cancel()).toEqual(CANCELLED);
    expect(await world.ride(rideId)).toMatchObject({ ...BY_RIDER, cancelFee: 0 });
  });

  it('stops an adapter before its next step', async () => {
    world.adapter.book.mockImplementation(async call => {
      await cancel();
      await call.saveState({ step: 'confirm' });
      return world.behaves.book(call);
    });
    await world.pass(MINUTE_MS);
    expect(world.held.size).toBe(0);
    expect(world.adapter.book).toHaveBeenCalledOnce();
  });
});

describe('once the partner has confirmed', () => {
  beforeEach(async () => {
    rideId = await world.bookUntil({ status: 'arriving', ...RAVI });
  });

  it('shows the fee first, and asks again for a higher one', async () => {
    expect(await cancel({ feeOnly: true })).toEqual({ outcome: 'fee_due', fee: 0 });
    world.adapter.cancellationFee.mockResolvedValue(29.6);
    for (const fields of [{}, { acceptedFee: 29 }, { acceptsUnknownFee: true }])
      expect(await cancel(fields)).toEqual({ outcome: 'fee_due', fee: 30 });
    expect(world.adapter.cancel).not.toHaveBeenCalled();
    expect(await cancel({ acceptedFee: 30 })).toEqual(CANCELLED);
    expect(await world.ride(rideId)).toMatchObject({ ...BY_RIDER, cancelFee: 30 });
  });

  it.each([null, -5, NaN, '30'])('takes a fee of %s as unknown, which is not ₹0', async fee => {
    world.adapter.cancellationFee.mockResolvedValue(fee as never);
    expect(await cancel({ acceptedFee: 50 })).toEqual({ outcome: 'fee_due', fee: null });
    expect(await cancel({ acceptsUnknownFee: true })).toEqual(CANCELLED);
    expect(await world.ride(rideId)).not.toHaveProperty('cancelFee');
  });

  it('can cancel when only the fee call is down, and records what was charged', async () => {
    world.adapter.cancellationFee.mockImplementation(unanswered);
    world.adapter.cancel.mockResolvedValue({ outcome: 'cancelled', fee: 25 });
    expect(await cancel({ feeOnly: true })).toEqual({ outcome: 'fee_due', fee: null });
    await cancel({ acceptsUnknownFee: true });
    expect((await world.ride(rideId))?.cancelFee).toBe(25);
  });

  it('reports an unknown fee when the fee call fails after a fee was accepted', async () => {
    world.adapter.cancellationFee.mockImplementation(unanswered);
    expect(await cancel({ acceptedFee: 30 })).toEqual({ outcome: 'fee_due', fee: null });
  });

  it('keeps its fee when late news makes Kitna cancel once more', async () => {
    world.adapter.cancel
      .mockResolvedValueOnce({ outcome: 'cancelled', fee: 30 })
      .mockResolvedValue({ outcome: 'cancelled', fee: 0 });
    await cancel();
    await world.push(rideId, { status: 'arriving' });
    await world.pass();
    expect(world.adapter.cancel).toHaveBeenCalledTimes(2);
    expect((await world.ride(rideId))?.cancelFee).toBe(30);
  });

  it('leaves the rider on the ride when it fails', async () => {
    world.adapter.cancel.mockImplementationOnce(unanswered);
    await expect(cancel()).rejects.toMatchObject(refusedFor('partner_unavailable'));
    await world.pass(20_000);
    expect(await world.ride(rideId)).toMatchObject({ status: 'arriving', ...RAVI });
    expect(world.held.get(rideId)?.status).toBe('arriving');
  });

  it("counts as the rider's when only its answer was lost", async () => {
    world.adapter.cancel.mockImplementation(call => world.behaves.cancel(call).then(unanswered));
    expect(await cancel()).toEqual(CANCELLED);
    expect(await world.ride(rideId)).toMatchObject(BY_RIDER);
  });

  it('is refused once the trip has begun, even if Kitna has yet to hear', async () => {
    world.held.set(rideId, { status: 'on_trip' });
    await expect(cancel()).rejects.toMatchObject(refusedFor('ride_not_cancellable'));
    await world.pass(5000);
    await expect(cancel()).rejects.toMatchObject(refusedFor('ride_not_cancellable'));
    expect(world.adapter.cancel).toHaveBeenCalledOnce();
    await world.says(rideId, { status: 'cancelled' });
    expect((await world.ride(rideId))?.cancelledBy).toBe('partner');
  });
});

describe("Kitna's own cancellation", () => {
  beforeEach(async () => {
    world.adapter.cancel.mockImplementation(unanswered);
    rideId = await world.bookUntil({ status: 'searching' });
    await world.jump(3 * MINUTE_MS);
  });

  it('is retried, through a lost task, until the partner has it', async () => {
    await world.pass(MINUTE_MS);
    expect(await world.ride(rideId)).toMatchObject({
      status: 'no_driver',
      cancellation: { state: 'pending' },
    });
    expect(await world.unsettled()).toBe('cancellation_pending');
    world.queued.length = 0;
    world.adapter.cancel.mockImplementation(world.behaves.cancel);
    await world.pass(2 * MINUTE_MS);
    await world.sweep();
    await world.pass();
    expect(world.held.get(rideId)?.status).toBe('cancelled');
    expect(await world.unsettled()).toBeUndefined();
  });

  it('logs an error when the partner refuses it', async () => {
    world.adapter.cancel.mockRejectedValue(new PartnerRefusal());
    await world.pass(5000);

    expect(logEntries).toContainEqual(expect.objectContaining({ severity: 'ERROR', rideId }));
  });

  it('is handed to operations in the end, so that the rider is free', async () => {
    await world.jump(25 * HOUR_MS);
    expect(logEntries).toContainEqual(expect.objectContaining({ severity: 'ERROR', rideId }));
    expect(await world.unsettled()).toBeUndefined();
    expect((await world.ride(rideId))?.cancellation).toEqual({
      state: 'failed',
      reason: 'unanswered',
    });
  });
});
