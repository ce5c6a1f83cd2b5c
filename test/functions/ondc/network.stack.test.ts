import { decode } from '@googlemaps/polyline-codec';
import { isPriced, toIso, type QuotesChunk, type Trip } from '@kitna/core';
import { httpsCallable } from 'firebase/functions';
import { describe, expect, it } from 'vitest';
import { GHARIAL, GILHARI, NILGAI, sellers, SHIKRA } from '../../../dev/ondc/sellers';
import { TRIP } from '../../ondc/fixtures';
import { db } from '../../support/admin';
import {
  advanceRide,
  fetchBookings,
  cancelAsPartner,
  dropDriver,
  setScenario,
} from '../../support/partners';
import { anOffer } from '../support/samples';
import { eventually, ondcRider } from './ondcRider';

const isSellers = ({ partnerId }: { partnerId: string }) => sellers.has(partnerId);

describe('comparing through the gateway', () => {
  it("streams each seller's quotes from one search, and drops a seller that is late", async () => {
    const rider = await ondcRider();
    const partners = { shikra: { delayMs: 20_000 } };
    await setScenario(rider.uid, { all: { delayMs: 0, quotes: [anOffer()] }, partners });

    const { stream } = await httpsCallable<Trip, unknown, QuotesChunk>(
      rider.functions,
      'getQuotes',
    ).stream(TRIP);
    const quotes = [];
    for await (const chunk of stream)
      if ('quotes' in chunk) quotes.push(...chunk.quotes.filter(isSellers));

    const fare = { status: 'ok', vehicleClass: 'Mini', fareMin: 150, fareMax: 170 };
    expect(quotes).toMatchObject([fare, fare, fare, { partnerId: 'shikra', reason: 'timeout' }]);
    expect(quotes.filter(quote => 'etaMin' in quote)).toEqual([]);
    // One request in all, so no select was sent to learn an ETA.
    const requests = await rider.records('ondcRequests');
    expect(requests).toHaveLength(1);
    expect(requests[0]?.expireAt.toMillis()).toBeLessThanOrEqual(Date.now() + 3_600_000);
  });

  it('gives each failing seller its own reason, and lists only autos for an auto trip', async () => {
    const rider = await ondcRider();
    const compare = async (trip: Trip) => {
      const { quotes } = await rider.call('getQuotes', trip);
      const outcomes = quotes
        .filter(isSellers)
        .map(quote => `${quote.partnerId} ${isPriced(quote) ? quote.vehicleKind : quote.reason}`);
      return outcomes.sort();
    };
    expect(await compare({ ...TRIP, rideType: 'auto' })).toEqual([
      'gharial auto',
      'gilhari auto',
      'shikra auto',
    ]);

    await setScenario(rider.uid, {
      all: { delayMs: 0, quotes: [] },
      partners: { shikra: { fail: 'refuse' }, nilgai: { quotes: [anOffer({ fareMin: -5 })] } },
    });
    expect(await compare(TRIP)).toEqual([
      'gharial no_vehicles',
      'gilhari no_vehicles',
      'nilgai invalid',
      'shikra refused',
    ]);
    await setScenario(rider.uid, {
      all: { delayMs: 0, fail: true },
      partners: { shikra: { fail: 'rubbish' } },
    });
    expect(await compare(TRIP)).toEqual([
      'gharial error',
      'gilhari error',
      'nilgai error',
      'shikra error',
    ]);
  });
});

describe.concurrent('riding with a seller', { timeout: 150_000 }, () => {
  it('goes from search to rating, with an OTP before the driver and a fare that changes after the end', async () => {
    const rider = await ondcRider();
    await rider.bookAndWait(NILGAI);
    expect(await rider.ride()).toMatchObject({ status: 'searching', otp: expect.any(String) });

    const { driver, otp } = await advanceRide(rider.uid);
    await rider.rideComesTo({
      status: 'assigned',
      otp,
      driver: expect.objectContaining({ plate: driver?.plate }),
    });
    const positions = db.collection(`users/${rider.uid}/ridePositions`);
    await eventually(async () =>
      expect((await positions.get()).docs[0]?.get('lat')).toBeCloseTo(TRIP.pickup.lat, 1),
    );

    await rider.call('cancelRide', { rideId: (await rider.ride()).id, feeOnly: true });
    await advanceRide(rider.uid);
    await advanceRide(rider.uid);
    await rider.rideComesTo({ status: 'on_trip' });
    const { fareFinal } = await advanceRide(rider.uid);
    await rider.rideComesTo({ status: 'completed', fareFinal });

    await rider.call('rateRide', { rideId: (await rider.ride()).id, rating: 4 });
    expect(await fetchBookings(rider.uid)).toMatchObject([
      { rating: 4, requests: 1, rider: { name: rider.name, phone: '9876543210' } },
    ]);
    expect((await rider.records('ondcRides'))[0]?.applied.length).toBeGreaterThan(0);
    expect(JSON.stringify(await rider.records('ondcRequests'))).not.toContain('9876543210');
  });

  it('books with a seller whose ids change at every step, survives a drop-out and cancels for the fee', async () => {
    const rider = await ondcRider({ cancelFee: 35 });
    await rider.bookAndWait(SHIKRA);
    const { id: rideId, status } = await rider.ride();
    expect(status).toBe('searching');

    await advanceRide(rider.uid);
    await rider.rideComesTo({ status: 'assigned' });
    await dropDriver(rider.uid);
    await rider.rideComesTo({ driverChanged: true });
    await rider.rideComesTo({ otp: (await advanceRide(rider.uid)).otp });

    expect(await rider.call('cancelRide', { rideId })).toEqual({ outcome: 'fee_due', fee: 35 });
    expect(await fetchBookings(rider.uid)).toMatchObject([{ status: 'assigned' }]);
    await rider.call('cancelRide', { rideId, acceptedFee: 35 });
    expect(await rider.ride()).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'rider',
      cancelFee: 35,
    });
    expect(await fetchBookings(rider.uid)).toMatchObject([
      { status: 'cancelled', cancelReason: '005' },
    ]);
  });

  it("draws the waypoints instead of a dummy line, and hears the seller's cancellation", async () => {
    const rider = await ondcRider();
    await rider.bookAndWait(GILHARI);
    expect(decode((await rider.ride()).route ?? '')[0]).toEqual([TRIP.pickup.lat, TRIP.pickup.lng]);
    await advanceRide(rider.uid);
    await rider.rideComesTo({ status: 'assigned' });
    await cancelAsPartner(rider.uid);
    await rider.rideComesTo({ status: 'cancelled', cancelledBy: 'partner' });
  });

  it('cancels the order of a seller that is still searching at the deadline', async () => {
    const rider = await ondcRider({ driver: 'never' });
    await rider.bookAndWait(SHIKRA);
    const rideDoc = db.doc(`users/${rider.uid}/rides/${(await rider.ride()).id}`);
    await rideDoc.update({ driverDeadline: toIso(Date.now()) });
    await rider.rideComesTo({ status: 'no_driver' });
    await eventually(async () =>
      expect(await fetchBookings(rider.uid)).toMatchObject([
        { status: 'cancelled', cancelReason: '000' },
      ]),
    );
  });

  it.each([GILHARI, GHARIAL])(
    'follows an order whose confirmation $partnerId lost',
    async seller => {
      const rider = await ondcRider({ booking: 'lost_reply' });
      await rider.bookAndWait(seller);
      expect(await rider.ride()).toMatchObject({ status: 'searching' });
      expect(await fetchBookings(rider.uid)).toMatchObject([{ requests: 1, status: 'searching' }]);
    },
  );

  it('confirms nothing when the price rises between the search and the select', async () => {
    const quotes = [anOffer({ fareMin: 200, fareMax: 200 })];
    const rider = await ondcRider({ quotes, ondc: { selectSurcharge: 40 } });
    await rider.book(NILGAI);
    await rider.rideComesTo({
      endReason: 'price_changed',
      offeredFare: { fareMin: 240, fareMax: 240 },
    });
    expect(await fetchBookings(rider.uid)).toEqual([]);
  });
});
