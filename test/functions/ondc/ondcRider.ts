import { randomUUID } from 'node:crypto';
import type { Ride, Trip } from '@kitna/core';
import { expect, vi } from 'vitest';
import type { Seller } from '../../../dev/ondc/sellers';
import { functionUrl } from '../../../dev/stack/address';
import { TRIP } from '../../ondc/fixtures';
import { testStack } from '../../support/address';
import { db } from '../../support/admin';
import { setScenario, type Behaviour } from '../../support/partners';
import { signUpRider } from '../../support/rider';

export const ENDPOINT = functionUrl(testStack, 'ondc');

export const eventually = <Result>(check: () => Promise<Result>) =>
  vi.waitFor(check, { timeout: 45_000, interval: 200 });

export const ondcRider = async (behaviour: Behaviour = {}) => {
  const rider = await signUpRider();
  const behave = (change: Behaviour) =>
    setScenario(rider.uid, { all: { driver: 'manual', delayMs: 0, ...behaviour, ...change } });
  await behave({});

  const ride = async () =>
    (await db.collection(`users/${rider.uid}/rides`).get()).docs[0]?.data() as Ride;
  const rideComesTo = (fields: Partial<Ride>) =>
    eventually(async () => expect(await ride()).toMatchObject(fields));
  const records = async (collection: 'ondcRequests' | 'ondcRides') =>
    (await db.collection(collection).where('userId', '==', rider.uid).get()).docs.map(doc =>
      doc.data(),
    );
  const getTransactionId = async () => {
    const { docs } = await db.collection('ondcRides').where('userId', '==', rider.uid).get();
    return docs[0].id;
  };
  const order = async ({ partnerId }: Seller, trip: Trip = TRIP) => {
    const [quote] = (await rider.call('getQuotes', { ...trip, partnerId })).quotes;
    return {
      trip,
      quote,
      paymentMethod: 'Cash',
      phone: '98765 43210',
      bookingKey: randomUUID(),
    };
  };
  const book = async (seller: Seller, trip?: Trip) =>
    rider.call('bookRide', await order(seller, trip));
  const bookAndWait = async (seller: Seller, trip?: Trip) => {
    await book(seller, trip);
    await rideComesTo({ partnerRideId: expect.any(String) });
  };
  return {
    ...rider,
    behave,
    ride,
    rideComesTo,
    records,
    getTransactionId,
    order,
    book,
    bookAndWait,
  };
};

/** Gives the HTTP status and the acknowledgement, such as "401 NACK". */
export const deliver = async (
  { body, authorization }: { body: string; authorization: string },
  action = 'on_status',
) => {
  const headers = { 'content-type': 'application/json', authorization };
  const response = await fetch(`${ENDPOINT}/${action}`, { method: 'POST', headers, body });
  const { message } = (await response.json()) as { message: { ack: { status: string } } };
  return `${response.status} ${message.ack.status}`;
};
