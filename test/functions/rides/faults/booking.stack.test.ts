import { PARTNERS, startStandInWorld } from '../standInWorld';
import {
  HOUR_MS,
  MINUTE_MS,
  getEndingText,
  getRidePhase,
  getStaleSince,
  toIso,
  type Trip,
} from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { refusedFor } from '../../support/callDirectly';
import { COMMUTE, northOf } from '../../support/samples';

const HYDERABAD = { lat: 17.385, lng: 78.4867, address: 'Abids, Hyderabad' };

const createOutstationTrip = (hoursAhead: number): Trip => ({
  ...COMMUTE,
  drop: HYDERABAD,
  rideType: 'outstation',
  scheduledAt: toIso(Date.now() + hoursAhead * HOUR_MS),
});

const createScheduledCab = (hoursAhead: number): Trip => ({
  ...COMMUTE,
  scheduledAt: toIso(Date.now() + hoursAhead * HOUR_MS),
});

describe.each(PARTNERS)('booking with %s', (_description, partnerId) => {
  it('shows a lost reply as unknown, and then the partner’s answer', async () => {
    const world = await startStandInWorld(partnerId, { booking: 'lost_reply' });
    await world.bookRide();
    expect(getRidePhase(await world.readRide(), Date.now())).toBe('outcome_unknown');

    await world.pass(5000);

    expect(getRidePhase(await world.readRide(), Date.now())).toBe('searching');
    expect(world.getPartnerBooking()).toMatchObject({ status: 'searching', requests: 1 });
  });

  it('refuses a booking while another ride is active', async () => {
    const world = await startStandInWorld(partnerId);
    await world.bookRide();

    await expect(world.requestRide()).rejects.toMatchObject(refusedFor('ride_active'));
  });

  it('refuses a long cab ride that would run into a scheduled trip', async () => {
    const world = await startStandInWorld(partnerId);
    await world.requestRide(createOutstationTrip(1.5), 'neem');
    const longTrip = { ...COMMUTE, drop: northOf(COMMUTE.pickup, 70_000) };

    await expect(world.requestRide(longTrip)).rejects.toMatchObject(refusedFor('ride_overlaps'));
  });

  describe('while the task queue is down', () => {
    const queueError = new Error('The queue is unavailable');

    it('says at once that the booking could not be sent, if the queue refuses it', async () => {
      const world = await startStandInWorld(partnerId);
      world.enqueue.mockRejectedValue(queueError);

      await world.requestRide();

      await world.waitForRide({ status: 'failed' });
      expect(getEndingText(await world.readRide()).message).toContain(
        'could not send your booking',
      );
      expect(world.getPartnerBooking()).toBeUndefined();
    });

    it('answers Book and lets the sweep end the ride, if the queue never answers', async () => {
      const world = await startStandInWorld(partnerId);
      world.enqueue.mockReturnValue(new Promise(() => {}));
      await world.requestRide();

      await world.pass(200_000);
      await world.sweep();

      expect(await world.readRide()).toMatchObject({ status: 'failed', endReason: 'not_sent' });
    });

    it('shows a live ride as stale even if no function runs', async () => {
      const world = await startStandInWorld(partnerId);
      await world.bookRide();
      await world.advanceTo('assigned');

      const ride = await world.readRide();

      expect(getStaleSince(ride, Date.now() + 90_000)).toBe(ride.updatedAt);
    });

    it('marks a live ride as silent, and resumes it after 200 s', async () => {
      const world = await startStandInWorld(partnerId);
      await world.bookRide();
      await world.advanceTo('assigned');

      world.enqueue.mockRejectedValue(queueError);
      await world.pass(200_000);
      await world.waitForRide({ silentSince: expect.any(String) });

      world.enqueue.mockReset();
      await world.sweep();
      await world.pass();
      expect(getStaleSince(await world.readRide(), Date.now())).toBeUndefined();
    });
  });
});

it('refuses a trip 2 hours after one from Bengaluru to Hyderabad', async () => {
  const world = await startStandInWorld('neem');
  await world.bookRide(createOutstationTrip(5));

  await expect(world.requestRide(createOutstationTrip(7))).rejects.toMatchObject(
    refusedFor('ride_overlaps'),
  );
});

it.each([
  ['neem', createOutstationTrip],
  ['gharial', createScheduledCab],
])(
  'keeps a scheduled trip whose partner %s is silent past its start',
  async (partnerId, createTrip) => {
    const world = await startStandInWorld(partnerId);
    await world.bookRide(createTrip(2));
    await world.advanceTo('assigned');

    world.setBehaviour({ silent: true });
    await world.jump(2 * HOUR_MS + 20 * MINUTE_MS);
    world.setBehaviour({});
    await world.pass(MINUTE_MS);

    expect((await world.readRide()).status).toBe('assigned');
    expect(world.getPartnerBooking().status).toBe('assigned');
  },
);
