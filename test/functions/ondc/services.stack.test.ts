import { DAY_MS, HOUR_MS, toIso } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { GHARIAL, GILHARI, NILGAI } from '../../../dev/ondc/sellers';
import { RENTAL, TRIP } from '../../ondc/fixtures';
import { advanceRide, fetchBookings, cancelAsPartner } from '../../support/partners';
import { ondcRider } from './ondcRider';

/** Refuses every `status`, so that only the seller's own callbacks can update the ride. */
const PUSH_ONLY = { ondc: { status: 'refused' } } as const;

const getTimeInDays = (dayCount: number) =>
  toIso(Math.floor(Date.now() / HOUR_MS) * HOUR_MS + dayCount * DAY_MS);

const fetchFirstQuote = async ({ partnerId }, trip) => {
  const rider = await ondcRider();
  return (await rider.call('getQuotes', { ...trip, partnerId })).quotes[0];
};

const advanceThrough = async (rider, statuses: string[]) => {
  for (const status of statuses) {
    await advanceRide(rider.uid);
    await rider.rideComesTo({ status });
  }
};

describe.concurrent('scheduled trips and rentals over ONDC', { timeout: 150_000 }, () => {
  it('follows a trip 30 days ahead to its end, by callbacks alone', async () => {
    const rider = await ondcRider(PUSH_ONLY);
    const scheduledAt = getTimeInDays(30);
    await rider.bookAndWait(GHARIAL, { ...TRIP, scheduledAt });
    expect(await fetchBookings(rider.uid)).toMatchObject([{ trip: { scheduledAt } }]);

    await advanceThrough(rider, ['assigned', 'arriving', 'on_trip', 'completed']);

    expect(await rider.ride()).toMatchObject({ fareFinal: expect.any(Number), isPaid: false });
  });

  it('accepts the callbacks of a trip 30 days ahead until 3 days after its start', async () => {
    const rider = await ondcRider();
    const scheduledAt = getTimeInDays(30);

    await rider.bookAndWait(NILGAI, { ...TRIP, scheduledAt });

    const [{ expireAt }] = await rider.records('ondcRides');
    expect(expireAt.toMillis()).toBe(Date.parse(scheduledAt) + 3 * DAY_MS);
  });

  it('ends a scheduled trip for which the seller finds no driver', async () => {
    const rider = await ondcRider(PUSH_ONLY);
    await rider.bookAndWait(GHARIAL, { ...TRIP, scheduledAt: getTimeInDays(1) });

    await cancelAsPartner(rider.uid);

    await rider.rideComesTo({ status: 'no_driver' });
  });

  it.each([
    ['a rental', RENTAL],
    ['a scheduled rental', { ...RENTAL, scheduledAt: getTimeInDays(2) }],
  ])('follows %s from its package to its paid bill', async (_name, trip) => {
    const rider = await ondcRider();
    const order = await rider.order(NILGAI, trip);
    await rider.call('bookRide', order);
    await rider.rideComesTo({ partnerRideId: expect.any(String) });
    expect(await fetchBookings(rider.uid)).toMatchObject([{ trip }]);

    await advanceThrough(rider, ['assigned', 'arriving', 'on_trip']);
    expect((await rider.ride()).endOtp).toMatch(/^\d{4}$/);

    await advanceRide(rider.uid);
    const labels = ['Base fare', 'Pickup charge', 'Extra time or distance', 'Waiting charges'];
    await rider.rideComesTo({
      status: 'completed',
      fareFinal: order.quote.fareMin,
      fareBreakup: labels.map(label => ({ label })),
      isPaid: true,
      invoiceUrl: expect.stringContaining('https://nilgai.example/invoices/'),
    });
  });

  it("quotes nothing for a package beyond the seller's add-ons", async () => {
    const quote = await fetchFirstQuote(NILGAI, { ...RENTAL, rentalPackage: { hours: 9, km: 90 } });
    expect(quote).toMatchObject({ status: 'unavailable', reason: 'no_vehicles' });
  });
});

describe.concurrent('fare details over ONDC', () => {
  it("reach a rental's quote", async () => {
    expect((await fetchFirstQuote(NILGAI, RENTAL)).details).toMatchObject({
      includedKm: 40,
      extraKmRate: 14,
      extraHourRate: 140,
      driverAllowance: 150,
      waiting: { freeMin: 10, ratePerMin: 2 },
      cancellation: { fee: 30 },
    });
  });

  it("come from a seller's own rate card", async () => {
    const drop = { lat: 13.1986, lng: 77.7066, address: 'Kempegowda Airport, Bengaluru' };
    expect(await fetchFirstQuote(GHARIAL, { ...TRIP, drop })).toMatchObject({
      seats: 4,
      details: { tolls: 'included', waiting: { freeMin: 3, ratePerMin: 0.75 } },
    });
  });

  it('lose only the invalid ones', async () => {
    const { seats, details, distanceKm } = await fetchFirstQuote(GILHARI, TRIP);
    expect({ seats, details, distanceKm }).toEqual({ distanceKm: expect.closeTo(5.8, 0) });
  });
});
