import { MORNING, quoteAt, startWorld, type World } from './world';
import { HOUR_MS, MINUTE_MS, formatDayAndClock, isScheduled, toIso } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { userDoc } from '../../../functions/src/platform/firestore';
import { refusedFor } from '../support/callDirectly';
import { COMMUTE, INDIRANAGAR, anOffer, northOf } from '../support/samples';
import { RAVI, unanswered } from './scriptedPartner';

let world: World;
beforeEach(async () => {
  world = await startWorld();
});

const priceBecomes = (fare: number) => world.offers.splice(0, 1, quoteAt(fare));
const outstationAt = (scheduledAt: string) => ({
  trip: { ...COMMUTE, drop: northOf(INDIRANAGAR, 150_000), rideType: 'outstation', scheduledAt },
});
const rentalFor = (hours: number) => ({
  trip: { pickup: INDIRANAGAR, rideType: 'rental', rentalPackage: { hours, km: hours * 10 } },
});

it(
  'makes one ride and one booking of ten calls at once over two quotes',
  { retry: 0 },
  async () => {
    const quotes = [quoteAt(200), { ...quoteAt(250), vehicleClass: 'Mini AC' }];
    world.adapter.quote.mockResolvedValue(quotes);

    const outcomes = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        world
          .book({ quote: quotes[index % 2], bookingKey: `tap-${index % 4}` })
          .catch(error => error.details?.reason),
      ),
    );
    await world.pass();

    const rides = await world.rides();
    expect(rides).toHaveLength(1);
    expect(new Set(outcomes)).toEqual(new Set([rides[0]?.id, 'ride_active']));
    expect(world.adapter.book).toHaveBeenCalledOnce();
  },
);

describe('the price', () => {
  it('books ₹220 on an accepted ₹200, at the fresh price', async () => {
    priceBecomes(220);
    const rideId = await world.book();
    await world.pass();
    expect(await world.ride(rideId)).toMatchObject({ fareMin: 220, fareMax: 220 });
    expect(world.adapter.book.mock.calls[0]?.[1]).toMatchObject({
      offer: { fareMin: 220 },
      paymentMethod: 'Cash',
      rider: { name: 'Asha Rao', phone: '9876543210' },
    });
  });

  it.each([
    [200, 221],
    [200, 233],
    [150, 218],
    [1, 200],
  ])('asks again when ₹%i has become ₹%i', async (accepted, fresh) => {
    priceBecomes(fresh);
    expect(await world.request({ quote: quoteAt(accepted) })).toMatchObject({
      outcome: 'price_changed',
      quote: { fareMin: fresh, partnerId: 'neem' },
    });
    expect(await world.rides()).toEqual([]);
  });

  it('judges a late price against the accepted fare, so that rises cannot stack', async () => {
    priceBecomes(216);
    const fare = { fareMin: 233, fareMax: 233 };
    world.adapter.book.mockResolvedValue({ outcome: 'price_changed', fare });
    const rideId = await world.book();
    await world.pass(MINUTE_MS);

    const order = world.adapter.book.mock.calls[0]?.[1];
    const accepts = (named: number) => order?.acceptsFare({ fareMin: named, fareMax: named });
    expect([220.4, 221, 233, NaN].map(accepts)).toEqual([true, false, false, false]);
    expect(await world.ride(rideId)).toMatchObject({
      status: 'failed',
      endReason: 'price_changed',
      offeredFare: fare,
    });
    expect(world.adapter.cancel).not.toHaveBeenCalled();
  });

  it('undoes a booking that the partner made at a price the rider never accepted', async () => {
    const fare = { fareMin: 300, fareMax: 300 };
    const rideId = await world.bookUntil({ status: 'assigned', ...RAVI, fare });
    expect(await world.ride(rideId)).toMatchObject({ fareMin: 200, offeredFare: fare });
    expect(world.held.get(rideId)?.status).toBe('cancelled');
  });

  it.each([
    ['assigned', 'assigned', 'failed'],
    ['on_trip', 'assigned', 'on_trip'],
    ['assigned', 'on_trip', 'on_trip'],
  ] as const)(
    'after a pushed %s, a reply of %s with a rise gives %s',
    async (pushedStatus, replyStatus, expected) => {
      world.adapter.book.mockImplementation(async call => {
        await world.push(call.rideId, { status: pushedStatus, ...RAVI });
        return world.behaves.book(call);
      });
      const fare = { fareMin: 300, fareMax: 300 };
      const rideId = await world.bookUntil({ status: replyStatus, ...RAVI, fare });
      expect(await world.ride(rideId)).toMatchObject({ status: expected, fareMin: 200 });
    },
  );

  it('shows a binding price that is within the limit', async () => {
    const fare = { fareMin: 210, fareMax: 210 };
    const rideId = await world.bookUntil({ status: 'assigned', fare });
    expect(await world.ride(rideId)).toMatchObject({ status: 'assigned', ...fare });
  });
});

describe('refusals', () => {
  it.each([
    ['payment_unsupported', { paymentMethod: 'Koel Wallet' }],
    ['partner_not_found', { quote: quoteAt(200, 'nobody') }],
    ['link_required', { quote: quoteAt(200, 'koel') }],
    ['too_close', { trip: { ...COMMUTE, drop: northOf(INDIRANAGAR, 100) } }],
    ['bus_disabled', { trip: { ...COMMUTE, rideType: 'bus' } }],
    ['invalid_input', { phone: '12345' }],
  ])('%s changes nothing and troubles no partner', async (reason, fields) => {
    await expect(world.request(fields)).rejects.toMatchObject(refusedFor(reason));
    expect(await world.rides()).toEqual([]);
    expect(world.adapter.quote).not.toHaveBeenCalled();
  });

  it('never swaps a class that has gone for another', async () => {
    world.offers.splice(0, 1, anOffer({ vehicleClass: 'Mini Plus' }));
    await expect(world.request()).rejects.toMatchObject(refusedFor('offer_gone'));
  });

  it('does not book on the old price when the partner gives no new one', async () => {
    world.adapter.quote.mockImplementation(unanswered);
    await expect(world.request()).rejects.toMatchObject(refusedFor('partner_unavailable'));
  });

  it('writes nothing for a rider who deletes their account meanwhile', async () => {
    world.adapter.quote.mockImplementation(async () => {
      await userDoc(world.riderId).delete();
      return world.offers;
    });
    await expect(world.request()).rejects.toMatchObject(refusedFor('account_missing'));
    expect(await world.rides()).toEqual([]);
  });
});

describe('text with an unpaired surrogate', () => {
  it("is stored without it in the rider's address", async () => {
    const pickup = { ...INDIRANAGAR, address: 'Gate 2\ud83d' };
    const rideId = await world.book({ trip: { ...COMMUTE, pickup } });
    expect((await world.ride(rideId))?.trip.pickup.address).toBe('Gate 2');
  });

  it("is stored without it in the partner's driver name", async () => {
    const rideId = await world.bookUntil({ status: 'assigned', driver: { name: 'Ravi\ud83d' } });
    expect((await world.ride(rideId))?.driver?.name).toBe('Ravi');
  });
});

describe('the booking key', () => {
  it('gives the same ride on a retry, even if the price has since doubled', async () => {
    const rideId = await world.book({ bookingKey: 'tap' });
    await world.pass();
    priceBecomes(400);
    expect(await world.book({ bookingKey: 'tap' })).toBe(rideId);
    await world.pass(10_000);
    expect(world.adapter.book).toHaveBeenCalledOnce();
  });

  it("is the rider's own", async () => {
    const other = await world.addRider();
    const key = { bookingKey: 'tap' };
    expect(await other.book(key)).not.toBe(await world.book(key));
  });

  it('refuses a second ride, naming the first', async () => {
    const rideId = await world.book();
    await expect(world.request()).rejects.toMatchObject({
      details: { reason: 'ride_active', rideId },
    });
  });
});

describe('a scheduled ride', () => {
  const halfPastMidnight = outstationAt('2027-03-11T00:30:00+05:30');

  it("keeps its IST date, outlasts 3 minutes, and leaves today's auto bookable", async () => {
    const rideId = await world.book(outstationAt('2027-03-10T14:00:00-05:00'));
    await world.pass(10 * MINUTE_MS);
    const ride = await world.ride(rideId);
    expect(ride).toMatchObject({ status: 'searching', driverDeadline: '2027-03-10T19:03:00.000Z' });
    expect(formatDayAndClock(ride?.trip.scheduledAt ?? '', Date.now())).toBe('Tomorrow, 00:30');
    const auto = await world.request({ trip: { ...COMMUTE, rideType: 'auto' } });
    expect(auto.outcome).toBe('booked');
  });

  it('refuses a 12-hour rental across it, and allows a shorter one', async () => {
    await world.book(outstationAt(toIso(MORNING + 6 * HOUR_MS)));
    await expect(world.request(rentalFor(12))).rejects.toMatchObject(refusedFor('ride_overlaps'));
    expect((await world.request(rentalFor(6))).outcome).toBe('booked');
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

  it('bears silence until it has been active for 15 minutes', async () => {
    const rideId = await world.bookUntil({ status: 'assigned', ...RAVI }, halfPastMidnight);
    world.adapter.follow.mockImplementation(unanswered);
    await world.jump(15 * HOUR_MS + 14 * MINUTE_MS);
    expect((await world.ride(rideId))?.status).toBe('assigned');
    await world.jump(MINUTE_MS);
    expect(await world.ride(rideId)).toMatchObject({ endReason: 'partner_silent' });
  });

  it('does not pass for booked when the partner never confirms it', async () => {
    world.adapter.book.mockImplementation(unanswered);
    world.adapter.follow.mockImplementation(unanswered);
    const rideId = await world.book(halfPastMidnight);
    await world.pass();
    await world.jump(15 * MINUTE_MS);
    expect((await world.ride(rideId))?.status).toBe('failed');
    expect(world.adapter.cancel).toHaveBeenCalledWith(expect.anything(), 'abandoned');
  });
});

it('queues the first task again on a retry, in case the first request did not', async () => {
  const bookingKey = randomUUID();
  const rideId = await world.book({ bookingKey });
  world.queued.length = 0;

  await world.book({ bookingKey });
  await world.pass();
  expect([...world.held.keys()]).toEqual([rideId]);
});

it('refuses a booking if another ride is created during its price check', async () => {
  world.adapter.quote.mockImplementationOnce(async () => {
    await world.book();
    return world.offers;
  });
  await expect(world.request()).rejects.toMatchObject(refusedFor('ride_active'));
  expect(await world.rides()).toHaveLength(1);
});
