import { PARTNERS, startStandInWorld } from '../standInWorld';
import { MINUTE_MS, getEndingText, getRideHeadline, mayDriverStillCome } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { cancelBooking } from '../../../../dev/partners/bookings';
import { refusedFor } from '../../support/callDirectly';

const BY_RIDER = { status: 'cancelled', cancelledBy: 'rider' };

describe.each(PARTNERS)('cancelling with %s', (_description, partnerId) => {
  describe('before the booking’s reply, when cancelling fails', () => {
    const startCancelling = async () => {
      const world = await startStandInWorld(partnerId, { failCancel: true });
      await world.bookWithoutReply();
      const reply = await world.call('cancelRide', { acceptsUnknownFee: true });
      return { ...world, reply };
    };
    const closeWhileCancelling = async () => {
      const world = await startCancelling();
      await world.jump(2 * MINUTE_MS);
      await world.call('closeRide');
      return world;
    };

    it('shows "Cancelling…" while the partner holds the booking', async () => {
      const world = await startCancelling();

      await world.pass(10_000);

      expect(world.reply).toEqual({ outcome: 'cancelling' });
      expect(getRideHeadline(await world.readRide(), Date.now())).toBe('Cancelling…');
      expect(world.getPartnerBooking().status).toBe('searching');
    });

    it('retries until the partner agrees', async () => {
      const world = await startCancelling();
      await world.pass();

      world.setBehaviour({});
      await world.pass(5000);

      expect(await world.readRide()).toMatchObject(BY_RIDER);
      expect(world.getPartnerBooking().status).toBe('cancelled');
    });

    it('cannot be closed before 2 minutes', async () => {
      const world = await startCancelling();

      await world.jump(2 * MINUTE_MS - 1);

      await expect(world.call('closeRide')).rejects.toMatchObject(refusedFor('ride_not_closable'));
    });

    it('ends as failed when closed, and says that a driver may still come', async () => {
      const ride = await (await closeWhileCancelling()).readRide();

      expect([ride.status, mayDriverStillCome(ride)]).toEqual(['failed', true]);
    });

    it('lets the rider book again once closed', async () => {
      const world = await closeWhileCancelling();

      await world.requestRide();

      expect((await world.readRide()).status).toBe('searching');
    });

    it('keeps retrying once closed', async () => {
      const world = await closeWhileCancelling();
      await world.pass();

      world.setBehaviour({});
      await world.pass(5000);

      expect(world.getPartnerBooking().status).toBe('cancelled');
      expect(mayDriverStillCome(await world.readRide())).toBe(false);
    });

    it('leaves a fee that appears after closing to the rider', async () => {
      const world = await closeWhileCancelling();

      world.setBehaviour({ cancelFee: 30 });
      await world.pass(20_000);
      expect((await world.readRide()).cancellation).toEqual({ state: 'fee_due', fee: 30 });
      expect(world.getPartnerBooking().status).toBe('searching');

      expect(await world.call('cancelRide', { acceptedFee: 30 })).toEqual({ outcome: 'cancelled' });
      expect(await world.readRide()).toMatchObject({ status: 'failed', cancelFee: 30 });
    });
  });

  it('asks again when a booking in flight turns out to have a fee', async () => {
    const world = await startStandInWorld(partnerId, { cancelFee: 50 });
    await world.bookWithoutReply();

    const reply = await world.call('cancelRide', { acceptedFee: 0 });
    await world.pass(10_000);

    expect(reply).toEqual({ outcome: 'fee_due', fee: 50 });
    expect((await world.readRide()).cancellation).toEqual({ state: 'fee_due', fee: 50 });
    expect(world.getPartnerBooking().status).toBe('searching');
  });

  it('follows the partner and tells the rider when a pending cancellation is refused', async () => {
    const world = await startStandInWorld(partnerId, { failCancel: 'refuse' });
    await world.bookWithoutReply();
    await world.call('cancelRide');

    await world.advanceTo('assigned');

    expect((await world.readRide()).cancellation).toEqual({ state: 'failed', reason: 'refused' });
  });

  it('cancels at once when the booking task never returns, as after a restart', async () => {
    const world = await startStandInWorld(partnerId);
    await world.bookWithoutReply();
    world.queued.length = 0;

    expect(await world.call('cancelRide')).toEqual({ outcome: 'cancelled' });
    expect(await world.readRide()).toMatchObject(BY_RIDER);
    expect(world.getPartnerBooking().status).toBe('cancelled');
  });

  describe('a confirmed ride, when cancelling fails', () => {
    const failCancellation = async () => {
      const world = await startStandInWorld(partnerId, { failCancel: true });
      await world.bookRide();
      await world.advanceTo('assigned');
      await expect(world.call('cancelRide')).rejects.toMatchObject(
        refusedFor('partner_unavailable'),
      );
      return world;
    };

    it('stores the failure, for a rider who has hidden the dialog', async () => {
      const world = await failCancellation();

      await world.pass(10_000);

      expect(await world.readRide()).toMatchObject({
        status: 'assigned',
        cancellation: { state: 'failed', reason: 'unanswered' },
      });
    });

    it('removes the failure when the rider keeps the ride', async () => {
      const world = await failCancellation();

      await world.call('keepRide');

      expect(await world.readRide()).not.toHaveProperty('cancellation');
    });

    it('attributes a later cancellation to the partner', async () => {
      const world = await failCancellation();

      await world.moveBooking(booking => cancelBooking(booking, 'partner'));

      await world.waitForRide({ status: 'cancelled', cancelledBy: 'partner' });
      expect(getEndingText(await world.readRide()).message).toContain('Other partners');
    });
  });

  describe('when the partner drops every connection', () => {
    const cancelWithoutAnswer = async () => {
      const world = await startStandInWorld(partnerId);
      await world.bookRide();
      world.setBehaviour({ silent: true });
      expect(await world.call('cancelRide', { acceptsUnknownFee: true })).toEqual({
        outcome: 'cancelling',
      });
      world.setBehaviour({});
      return world;
    };

    it('gives the result once the partner answers', async () => {
      const world = await cancelWithoutAnswer();

      await world.pass(5000);

      expect(await world.readRide()).toMatchObject(BY_RIDER);
    });

    it('stops retrying if the rider keeps the ride', async () => {
      const world = await cancelWithoutAnswer();

      await world.call('keepRide');
      await world.pass(10_000);

      expect(world.getPartnerBooking().status).toBe('searching');
    });
  });
});
