import { randomUUID } from 'node:crypto';
import { toIso, type Ride } from '@kitna/core';
import { expect, vi } from 'vitest';
import { BUYER_ID } from '../../../dev/ondc/config';
import { signerOf } from '../../../dev/ondc/keys';
import type { Seller } from '../../../dev/ondc/sellers';
import { functionUrl } from '../../../dev/stack/address';
import { authorizationFor, type Signer } from '../../../functions/src/partners/ondc/signing';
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
  const order = async ({ partnerId }: Seller) => {
    const [quote] = (await rider.call('getQuotes', { ...TRIP, partnerId })).quotes;
    return {
      trip: TRIP,
      quote,
      paymentMethod: 'Cash',
      phone: '98765 43210',
      bookingKey: randomUUID(),
    };
  };
  const book = async (seller: Seller) => rider.call('bookRide', await order(seller));
  const bookAndWait = async (seller: Seller) => {
    await book(seller);
    await rideComesTo({ partnerRideId: expect.any(String) });
  };
  return { ...rider, behave, ride, rideComesTo, records, order, book, bookAndWait };
};

interface Tampering {
  signer?: Signer;
  signedAt?: number;
  context?: object;
}

/** An `on_status` that a seller pushes, ready to be posted any number of times. */
export const pushFrom = (
  { subscriberId }: Seller,
  transactionId: string,
  content: object,
  { signer = signerOf(subscriberId), signedAt = Date.now(), context }: Tampering = {},
) => {
  const body = JSON.stringify({
    context: {
      domain: 'ONDC:TRV10',
      action: 'on_status',
      bap_id: BUYER_ID,
      bpp_id: subscriberId,
      transaction_id: transactionId,
      message_id: randomUUID(),
      timestamp: toIso(Date.now()),
      ...context,
    },
    ...content,
  });
  return { body, authorization: authorizationFor(Buffer.from(body), signer, signedAt) };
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
