import type { Ride, Trip } from '@kitna/core';
import { doc, getDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { describe, it, vi, expect } from 'vitest';
import { db } from '../../support/admin';
import {
  advanceRide,
  answerConsent,
  fetchBookings,
  setScenario,
  type Behaviour,
} from '../../support/partners';
import { signUpRider } from '../../support/rider';
import { refusedFor } from '../support/callDirectly';
import { COMMUTE, INDIRANAGAR } from '../support/samples';

const riderWith = async (behaviour: Behaviour = {}) => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: { driver: 'manual', delayMs: 0, ...behaviour } });
  const order = async (partnerId = 'neem', trip: Trip = COMMUTE) => {
    const { quotes } = await rider.call('getQuotes', { ...trip, partnerId });
    const [quote] = quotes;
    return { trip, quote, paymentMethod: 'Cash', phone: '9876543210', bookingKey: randomUUID() };
  };
  const book = async (request: object) => {
    const reply = await rider.call('bookRide', request);
    return reply.outcome === 'booked' ? reply.rideId : expect.unreachable('The price changed');
  };
  const rideComesTo = (rideId: string, fields: Partial<Ride>) =>
    vi.waitFor(
      async () => {
        const ride = await db.doc(`users/${rider.uid}/rides/${rideId}`).get();
        expect(ride.data()).toMatchObject(fields);
      },
      { timeout: 40_000, interval: 250 },
    );
  const confirmed = (rideId: string) => rideComesTo(rideId, { partnerRideId: expect.any(String) });
  const read = async (path: string) =>
    (await getDoc(doc(rider.firestore, `users/${rider.uid}/${path}`))).data();
  return { ...rider, order, book, rideComesTo, confirmed, read };
};

describe.concurrent('through the functions and the stand-in partners', { timeout: 120_000 }, () => {
  it("takes a rental with no drop to its rating, out of another rider's reach", async () => {
    const [rider, stranger] = await Promise.all([riderWith(), signUpRider()]);
    const rentalPackage = { hours: 2, km: 20 };
    const trip = { pickup: INDIRANAGAR, rideType: 'rental', rentalPackage } as const;
    const rideId = await rider.book({ ...(await rider.order('neem', trip)), note: 'Gate 3' });
    await rider.confirmed(rideId);

    const { driver, otp } = await advanceRide(rider.uid);
    for (const name of ['cancelRide', 'keepRide', 'closeRide', 'rateRide'] as const) {
      const attempt = stranger.call(name, { rideId, rating: 1 });
      await expect(attempt).rejects.toMatchObject(refusedFor('ride_not_found'));
    }
    await rider.rideComesTo(rideId, { status: 'assigned', driver, otp });
    expect((await rider.read(`ridePositions/${rideId}`))?.lat).toBeCloseTo(INDIRANAGAR.lat, 1);
    await expect(rider.read(`bookings/${rideId}`)).rejects.toMatchObject({
      code: 'permission-denied',
    });

    await advanceRide(rider.uid);
    await advanceRide(rider.uid);
    const { fareFinal } = await advanceRide(rider.uid);
    await rider.rideComesTo(rideId, { status: 'completed', fareFinal, trip });
    await rider.call('rateRide', { rideId, rating: 5 });
    expect(await fetchBookings(rider.uid)).toMatchObject([
      { rating: 5, requests: 1, note: 'Gate 3' },
    ]);
  });

  it('follows a booking whose reply was lost, and cancels it for its fee', async () => {
    const rider = await riderWith({ booking: 'lost_reply', cancelFee: 40 });
    const rideId = await rider.book(await rider.order());
    await rider.confirmed(rideId);
    expect(await rider.call('cancelRide', { rideId })).toEqual({ outcome: 'fee_due', fee: 40 });
    await rider.call('cancelRide', { rideId, acceptedFee: 40 });
    await rider.rideComesTo(rideId, { status: 'cancelled', cancelledBy: 'rider', cancelFee: 40 });
    expect(await fetchBookings(rider.uid)).toMatchObject([{ requests: 1, status: 'cancelled' }]);
  });

  it('links a partner on consent only, and takes each state once', async () => {
    const rider = await riderWith();
    const answer = async (decision: 'allow' | 'deny') =>
      answerConsent((await rider.call('linkPartner', { partnerId: 'koel' })).url, decision);
    expect(await (await fetch(await answer('deny'))).text()).toContain('Koel is not linked');
    const order = await rider.order('koel');
    await expect(rider.book(order)).rejects.toMatchObject(refusedFor('link_required'));

    const callback = await answer('allow');
    expect(await (await fetch(callback)).text()).toContain('Koel is linked');
    const link = await rider.read('partnerLinks/koel');
    expect(link?.status).toBe('linked');
    expect((await fetch(callback)).status).toBe(400);
    expect(await rider.read('partnerLinks/koel')).toEqual(link);
    await expect(rider.read('partnerTokens/koel')).rejects.toMatchObject({
      code: 'permission-denied',
    });

    const rideId = await rider.book(order);
    await rider.confirmed(rideId);
    await rider.call('cancelRide', { rideId });
  });
});
