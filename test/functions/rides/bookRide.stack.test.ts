import { quoteAt, startWorld, type World } from './world';
import { MINUTE_MS } from '@kitna/core';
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

it('makes one ride and one booking of ten calls at once over two quotes', async () => {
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
});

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

it('copies what the fresh offer says that its fare buys onto the ride', async () => {
  const facts = {
    seats: 4,
    distanceKm: 5.4,
    durationMin: 18,
    isFixedFare: true,
    details: { tolls: 'extra' },
  };
  world.offers.splice(0, 1, { ...quoteAt(200), ...facts });

  expect(await world.ride(await world.book())).toMatchObject(facts);
});

describe('a note for the driver', () => {
  const bookWithNote = async (note: string) => {
    const rideId = await world.bookUntil({ status: 'searching' }, { note });
    return [(await world.ride(rideId))?.note, world.adapter.book.mock.calls[0]?.[1].note];
  };

  it('reaches the ride and an adapter that accepts one', async () => {
    world.adapter.acceptsNote = true;
    expect(await bookWithNote(' Gate 3,\nby the ATM ')).toEqual([
      'Gate 3, by the ATM',
      'Gate 3, by the ATM',
    ]);
  });

  it('is dropped if it is blank', async () => {
    world.adapter.acceptsNote = true;
    expect(await bookWithNote('  ')).toEqual([undefined, undefined]);
  });

  it('is dropped if the adapter cannot pass it on', async () => {
    expect(await bookWithNote('Gate 3')).toEqual([undefined, undefined]);
  });

  it('is refused above 120 characters', async () => {
    await expect(bookWithNote('x'.repeat(121))).rejects.toMatchObject(refusedFor('invalid_input'));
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
