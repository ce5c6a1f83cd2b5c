import { PARTNERS, startStandInWorld } from '../standInWorld';
import {
  HOUR_MS,
  MINUTE_MS,
  getRideHeadline,
  getStageIndex,
  getStaleSince,
  isClosable,
  mayBeInVehicle,
} from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { advanceBooking, cancelBooking, dropDriver } from '../../../../dev/partners/bookings';
import { driverFor } from '../../../../dev/partners/drivers';
import { isShareable } from '../../../../functions/src/sharing/shareLinks';

describe.each(PARTNERS)('tracking with %s', (_description, partnerId) => {
  describe('that is silent for 15 minutes from `arriving`, while the trip starts', () => {
    const startSilentTrip = async () => {
      const world = await startStandInWorld(partnerId);
      await world.bookRide();
      await world.advanceTo('arriving');
      world.setBehaviour({ silent: true });
      await world.moveBooking(advanceBooking);
      await world.jump(15 * MINUTE_MS);
      return world;
    };

    it('keeps the ride and SOS, and lets the rider close it', async () => {
      const ride = await (await startSilentTrip()).readRide();

      expect(ride.status).toBe('arriving');
      expect([mayBeInVehicle(ride, Date.now()), isClosable(ride, Date.now())]).toEqual([
        true,
        true,
      ]);
    });

    it('says so on the shared page', async () => {
      const page = await (await startSilentTrip()).renderSharedPage();

      expect(page).toMatch(/Driver arriving.*No news from.*call 112/s);
    });

    it('resumes when the partner answers', async () => {
      const world = await startSilentTrip();

      world.setBehaviour({});
      await world.jump(MINUTE_MS);

      const ride = await world.readRide();
      expect([ride.status, getStaleSince(ride, Date.now())]).toEqual(['on_trip', undefined]);
    });
  });

  describe('that cancels on the trip', () => {
    const endTripEarly = async () => {
      const world = await startStandInWorld(partnerId);
      await world.bookRide();
      await world.advanceTo('on_trip');
      await world.moveBooking(booking => cancelBooking(booking, 'partner'));
      await world.waitForRide({ status: 'cancelled' });
      return world;
    };

    it('says that the trip ended early', async () => {
      const ride = await (await endTripEarly()).readRide();

      expect(getRideHeadline(ride, Date.now())).toBe('The trip ended early');
    });

    it('keeps the plate and the emergency number on the shared page', async () => {
      const page = await (await endTripEarly()).renderSharedPage();

      expect(page).toMatch(/The trip ended early.*KA 0\d AB \d{4}.*call 112/s);
    });

    it('keeps SOS and sharing until the rider closes the ride', async () => {
      const world = await endTripEarly();
      const readSafety = async () => {
        const [ride, later] = [await world.readRide(), Date.now() + 2 * HOUR_MS];
        return [mayBeInVehicle(ride, later), isShareable(ride, later)];
      };
      expect(await readSafety()).toEqual([true, true]);

      await world.call('closeRide');

      expect(await readSafety()).toEqual([false, false]);
    });
  });

  describe('whose driver drops out', () => {
    const dropFirstDriver = async () => {
      const world = await startStandInWorld(partnerId, { otpBeforeDriver: true });
      await world.bookRide();
      await world.advanceTo('assigned');
      await world.moveBooking(dropDriver);
      await world.waitForRide({ isReplacingDriver: true });
      return world;
    };

    it('lights no stage, in the app or on the shared page', async () => {
      const world = await dropFirstDriver();

      expect(getStageIndex(await world.readRide())).toBe(-1);
      expect(await world.renderSharedPage()).not.toContain('reached');
    });

    it('shows the OTP that came before the new driver', async () => {
      const world = await dropFirstDriver();
      const { rideId, offer } = world.getPartnerBooking();
      const { driver, otp } = driverFor(rideId, offer.vehicleKind, 1);

      await world.moveBooking(advanceBooking);

      await world.waitForRide({ driver: { plate: driver.plate }, otp });
    });
  });
});
