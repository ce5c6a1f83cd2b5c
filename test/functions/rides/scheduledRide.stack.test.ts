import { MORNING, quoteAt, startWorld, type World } from './world';
import { HOUR_MS, MINUTE_MS, formatDayAndClock, isScheduled, toIso } from '@kitna/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { refusedFor } from '../support/callDirectly';
import { COMMUTE, INDIRANAGAR, northOf } from '../support/samples';
import { RAVI, unanswered } from './scriptedPartner';

let world: World;
beforeEach(async () => {
  world = await startWorld();
});

const buildOutstationTrip = (scheduledAt: string) => ({
  trip: { ...COMMUTE, drop: northOf(INDIRANAGAR, 150_000), rideType: 'outstation', scheduledAt },
});
const buildRentalTrip = (hours: number) => ({
  trip: { pickup: INDIRANAGAR, rideType: 'rental', rentalPackage: { hours, km: hours * 10 } },
});

describe('a scheduled ride', () => {
  const halfPastMidnight = buildOutstationTrip('2027-03-11T00:30:00+05:30');

  it("keeps its IST date, outlasts 3 minutes, and leaves today's cab bookable", async () => {
    const rideId = await world.book(buildOutstationTrip('2027-03-10T14:00:00-05:00'));
    await world.pass(10 * MINUTE_MS);
    const ride = await world.ride(rideId);
    expect(ride).toMatchObject({ status: 'searching', driverDeadline: '2027-03-10T19:03:00.000Z' });
    expect(formatDayAndClock(ride?.trip.scheduledAt ?? '', Date.now())).toBe('Tomorrow, 00:30');
    expect((await world.request()).outcome).toBe('booked');
  });

  it('refuses a 12-hour rental across it, and allows a shorter one', async () => {
    await world.book(buildOutstationTrip(toIso(MORNING + 6 * HOUR_MS)));
    await expect(world.request(buildRentalTrip(12))).rejects.toMatchObject(
      refusedFor('ride_overlaps'),
    );
    expect((await world.request(buildRentalTrip(6))).outcome).toBe('booked');
  });

  it('stays scheduled when its driver drops out the night before, until its own time', async () => {
    const rideId = await world.bookUntil({ status: 'assigned', ...RAVI }, halfPastMidnight);
    await world.says(rideId, { status: 'searching' });
    await world.pass(14 * HOUR_MS);
    const ride = await world.ride(rideId);
    expect(ride && isScheduled(ride, Date.now())).toBe(true);
    expect(ride?.driver).toBeUndefined();
    expect(world.adapter.follow.mock.calls.length).toBeLessThan(40);

    await world.jump(93 * MINUTE_MS);
    expect(await world.ride(rideId)).toMatchObject({ endReason: 'driver_dropped' });
  });

  it('is polled 5 s after a change that follows a long quiet interval', async () => {
    const rideId = await world.bookUntil({ status: 'assigned', ...RAVI }, halfPastMidnight);
    world.held.set(rideId, { status: 'searching' });
    await world.jump(2 * HOUR_MS);

    await world.says(rideId, { status: 'assigned', ...RAVI });

    expect(await world.ride(rideId)).toMatchObject(RAVI);
  });

  it('can be closed for silence only once it has been active for 15 minutes', async () => {
    const rideId = await world.bookUntil({ status: 'assigned', ...RAVI }, halfPastMidnight);
    const close = () => world.call('closeRide', { rideId });
    world.adapter.follow.mockImplementation(unanswered);
    await world.jump(15 * HOUR_MS + 14 * MINUTE_MS);
    await expect(close()).rejects.toMatchObject(refusedFor('ride_not_closable'));

    await world.jump(MINUTE_MS);
    await close();
    expect(await world.ride(rideId)).toMatchObject({ endReason: 'closed_by_rider' });
  });

  it('does not block a ride whose stated duration ends before it', async () => {
    await world.bookUntil({ status: 'searching' }, buildOutstationTrip(toIso(MORNING + HOUR_MS)));
    await world.jump(15 * MINUTE_MS);
    await expect(world.request()).rejects.toMatchObject(refusedFor('ride_overlaps'));

    world.offers.splice(0, 1, { ...quoteAt(200), durationMin: 20 });
    expect((await world.request()).outcome).toBe('booked');
  });

  it('does not pass for booked when the partner never confirms it', async () => {
    world.adapter.book.mockImplementation(unanswered);
    world.adapter.follow.mockImplementation(unanswered);
    const rideId = await world.book(halfPastMidnight);
    await world.pass();
    await world.jump(15 * MINUTE_MS);
    expect((await world.ride(rideId))?.status).toBe('failed');
    expect(world.adapter.cancel).toHaveBeenCalledWith(expect.anything(), {
      cause: 'abandoned',
      maxFee: 0,
    });
  });
});
