import { PARTNERS, startStandInWorld } from '../standInWorld';
import { DRIVER_SEARCH_MS, toIso } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { advanceBooking, doubleFare } from '../../../../dev/partners/bookings';

describe.each(PARTNERS)('fees and fares with %s', (_description, partnerId) => {
  describe('when no driver is found in 180 s', () => {
    const exhaustSearch = async (cancelFee: number | null) => {
      const world = await startStandInWorld(partnerId, { cancelFee });
      await world.bookRide();
      await world.jump(DRIVER_SEARCH_MS);
      return world;
    };

    it.each([0, null])('ends as no_driver if the fee is %s', async cancelFee => {
      const world = await exhaustSearch(cancelFee);

      expect((await world.readRide()).status).toBe('no_driver');
      expect(world.getPartnerBooking().status).toBe('cancelled');
    });

    it('keeps the booking and offers the choice if there is a fee', async () => {
      const world = await exhaustSearch(50);

      expect(await world.readRide()).toMatchObject({ status: 'searching', noDriverFee: 50 });
      expect(world.getPartnerBooking().status).toBe('searching');
    });

    it('searches for another 180 s if the rider waits', async () => {
      const world = await exhaustSearch(50);
      await world.pass(10_000);

      await world.call('keepRide');

      const { noDriverFee, driverDeadline } = await world.readRide();
      expect([noDriverFee, driverDeadline]).toEqual([
        undefined,
        toIso(Date.now() + DRIVER_SEARCH_MS),
      ]);
    });

    it('cancels if the rider accepts the fee', async () => {
      const world = await exhaustSearch(50);

      await world.call('cancelRide', { acceptedFee: 50 });

      expect(await world.readRide()).toMatchObject({ cancelledBy: 'rider', cancelFee: 50 });
    });

    it('withdraws the choice when a driver is assigned', async () => {
      const world = await exhaustSearch(50);

      await world.advanceTo('assigned');

      expect(await world.readRide()).not.toHaveProperty('noDriverFee');
    });
  });

  it.each([0, 40])(
    'keeps a driver assigned at 176 s during a 10 s outage, with a fee of %i',
    async cancelFee => {
      const world = await startStandInWorld(partnerId, { cancelFee });
      await world.bookRide();
      await world.jump(175_000);

      world.setBehaviour({ cancelFee, silent: true });
      await world.moveBooking(advanceBooking);
      await world.pass(5000);
      world.setBehaviour({ cancelFee });
      await world.pass(5000);

      expect((await world.readRide()).status).toBe('assigned');
      expect(world.getPartnerBooking().status).toBe('assigned');
    },
  );

  describe('when the confirmation has a higher fare', () => {
    it('cancels a free booking and offers the new fare', async () => {
      const world = await startStandInWorld(partnerId, { confirmPriceFactor: 2 });

      await world.bookRide();

      expect(await world.readRide()).toMatchObject({
        endReason: 'price_changed',
        offeredFare: expect.any(Object),
      });
      expect(world.getPartnerBooking().status).toBe('cancelled');
    });

    it('leaves a booking with a fee to the rider', async () => {
      const world = await startStandInWorld(partnerId, { confirmPriceFactor: 2, cancelFee: 40 });

      await world.bookRide();
      await world.pass(10_000);

      expect(await world.readRide()).toMatchObject({
        status: 'searching',
        offeredFare: expect.any(Object),
      });
      expect(world.getPartnerBooking().status).toBe('searching');
    });
  });

  describe('when the fare doubles after the confirmation', () => {
    const raiseFare = async () => {
      const world = await startStandInWorld(partnerId);
      await world.bookRide();
      await world.advanceTo('assigned');
      const bookedRide = await world.readRide();
      await world.moveBooking(doubleFare);
      await world.waitForRide({ offeredFare: expect.any(Object) });
      return { ...world, bookedRide, offeredFare: (await world.readRide()).offeredFare };
    };

    it('shows it beside the booked fare, and keeps the ride', async () => {
      const { readRide, bookedRide, offeredFare } = await raiseFare();

      expect(offeredFare.fareMin).toBeGreaterThan(1.8 * bookedRide.fareMin);
      expect(await readRide()).toMatchObject({ status: 'assigned', fareMin: bookedRide.fareMin });
    });

    it('makes it the ride’s fare once the rider accepts it', async () => {
      const world = await raiseFare();

      await world.call('keepRide', { acceptedFare: world.offeredFare });
      await world.advanceTo('arriving');

      expect(await world.readRide()).toMatchObject(world.offeredFare);
      expect(await world.readRide()).not.toHaveProperty('offeredFare');
    });

    it('does not take consent to another fare as consent to this one', async () => {
      const world = await raiseFare();

      await world.call('keepRide', { acceptedFare: { fareMin: 1, fareMax: 1 } });

      expect((await world.readRide()).offeredFare).toEqual(world.offeredFare);
    });
  });
});
