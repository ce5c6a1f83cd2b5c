import {
  createCipheriv,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  randomUUID,
  verify,
} from 'node:crypto';
import { HOUR_MS, toIso } from '@kitna/core';
import { doc, getDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { BUYER_ID, REGISTRY_ID } from '../../../dev/ondc/config';
import { encryptionKeysOf, publicKeyOf, signerOf } from '../../../dev/ondc/keys';
import { NILGAI, plainSeller, SHIKRA } from '../../../dev/ondc/sellers';
import { createMessageId } from '../../../functions/src/partners/ondc/mapping/envelope';
import {
  getRequestReference,
  openRequest,
} from '../../../functions/src/partners/ondc/storage/requests';
import { CONFIG, DRIVER, orderCallback } from '../../ondc/fixtures';
import { refusedFor } from '../support/callDirectly';
import { createSignedCallback } from './callbacks';
import { deliver, ENDPOINT, ondcRider } from './ondcRider';

describe('callbacks about a ride', () => {
  let rider: Awaited<ReturnType<typeof ondcRider>>;
  let transactionId: string;
  const ended = orderCallback('RIDE_ENDED', DRIVER);
  const push = (tampering: Parameters<typeof createSignedCallback>[3] = {}, content = ended) =>
    createSignedCallback(SHIKRA, transactionId, content, tampering);
  const askedOfShikra = async () => {
    const key = {
      action: 'status',
      transaction_id: transactionId,
      message_id: createMessageId('status'),
      bpp_id: SHIKRA.subscriberId,
    };
    await openRequest(rider.uid, key, Infinity);
    return {
      context: { message_id: key.message_id },
      readAnswer: async () => (await getRequestReference(key).get()).get('answer'),
    };
  };

  beforeAll(async () => {
    // The seller answers no poll, so only what these tests push can change the ride.
    rider = await ondcRider({ silent: true });
    await rider.bookAndWait(SHIKRA);
    transactionId = await rider.getTransactionId();
  });

  it.each<[string, string, () => Parameters<typeof deliver>[0]]>([
    ['no signature', '401', () => ({ ...push(), authorization: '' })],
    [
      'a forged signature',
      '401',
      () => push({ signer: { ...signerOf('forger'), subscriberId: SHIKRA.subscriberId } }),
    ],
    [
      'a key that the registry lacks',
      '401',
      () => push({ signer: { ...signerOf(SHIKRA.subscriberId), keyId: 'other' } }),
    ],
    ["another message's signature", '401', () => ({ ...push(), body: push().body })],
    ['an expired signature', '401', () => push({ signedAt: Date.now() - HOUR_MS })],
    ['a signature from the future', '401', () => push({ signedAt: Date.now() + HOUR_MS })],
    [
      'a signer who is no partner',
      '403',
      () => createSignedCallback(plainSeller('stranger'), transactionId, ended),
    ],
    [
      "a partner who signs in the seller's name",
      '403',
      () => push({ signer: signerOf(NILGAI.subscriberId) }),
    ],
    [
      'a partner whose ride it is not',
      '404',
      () => createSignedCallback(NILGAI, transactionId, ended),
    ],
    ['an unknown transaction', '404', () => createSignedCallback(SHIKRA, randomUUID(), ended)],
    [
      'a transaction id that is a path',
      '400',
      () => createSignedCallback(SHIKRA, `${transactionId}/a/b`, ended),
    ],
    ['a message for another buyer', '400', () => push({ context: { bap_id: 'other.example' } })],
    ['a message for another action', '400', () => push({ context: { action: 'on_select' } })],
    ['an oversize body', '413', () => push({}, { ...ended, padding: 'x'.repeat(512 * 1024) })],
  ])('refuses %s with %s, and changes nothing', async (_name, status, message) => {
    const before = await rider.ride();
    expect(await deliver(message())).toBe(`${status} NACK`);
    expect(await rider.ride()).toMatchObject({
      ...before,
      status: 'searching',
      updatedAt: expect.any(String),
    });
  });

  it('stores an answer only from the seller that was asked', async () => {
    const { context, readAnswer } = await askedOfShikra();
    expect(await deliver(createSignedCallback(NILGAI, transactionId, ended, { context }))).toBe(
      '404 NACK',
    );
    expect(await readAnswer()).toBeUndefined();
    expect(await deliver(push({ context }))).toBe('200 ACK');
    expect(await readAnswer()).toContain('completed');
  });

  it('applies a push before acknowledging it, and a replay not at all', async () => {
    // With equal times, only the memory of what was applied can tell the replay.
    const context = { timestamp: toIso(Date.now()) };
    const first = push({ context }, orderCallback('RIDE_ASSIGNED', DRIVER));
    const second = push(
      { context },
      orderCallback('RIDE_ASSIGNED', { ...DRIVER, vehicle: { registration: 'KA09ZZ0001' } }),
    );
    expect(await deliver(first)).toBe('200 ACK');
    expect(await rider.ride()).toMatchObject({
      status: 'assigned',
      driver: { plate: 'KA05MN4821' },
    });
    await deliver(second);
    await deliver(first);
    expect((await rider.ride()).driver?.plate).toBe('KA09ZZ0001');
  });

  it('applies a push that reuses the message id of an answered request', async () => {
    const { context } = await askedOfShikra();
    await deliver(push({ context }, orderCallback('RIDE_ASSIGNED', DRIVER)));

    await deliver(push({ context }, orderCallback('RIDE_ENROUTE_PICKUP', DRIVER)));

    expect(await rider.ride()).toMatchObject({ status: 'arriving' });
  });

  it('does not cancel the ride for a late answer to a soft cancel', async () => {
    const context = { action: 'on_cancel', message_id: createMessageId('cancel') };
    const feeQuote = orderCallback('RIDE_CANCELLED', DRIVER, { status: 'SOFT_CANCEL' });

    expect(await deliver(push({ context }, feeQuote), 'on_cancel')).toBe('200 ACK');
    expect(await rider.ride()).toMatchObject({ status: 'arriving' });
  });

  it('takes a skipped state by on_update', async () => {
    await deliver(push({ context: { action: 'on_update' } }), 'on_update');
    expect(await rider.ride()).toMatchObject({ status: 'completed', fareFinal: 200 });
  });

  it('keeps its records from the rider, erases them with the account and lets nothing bring them back', async () => {
    await expect(getDoc(doc(rider.firestore, 'ondcRides', transactionId))).rejects.toMatchObject({
      code: 'permission-denied',
    });
    const { context } = await askedOfShikra();
    await rider.call('deleteAccount');

    expect([await deliver(push({ context })), await deliver(push())]).toEqual([
      '404 NACK',
      '404 NACK',
    ]);
    await expect(askedOfShikra()).rejects.toMatchObject(refusedFor('account_missing'));
    expect([
      await rider.records('ondcRequests'),
      await rider.records('ondcRides'),
      await rider.ride(),
    ]).toEqual([[], [], undefined]);
  });
});

describe('joining the network', () => {
  const challenge = (body: object) =>
    fetch(`${ENDPOINT}/on_subscribe`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  it('serves the request id, signed unhashed', async () => {
    const page = await (await fetch(`${ENDPOINT}/ondc-site-verification.html`)).text();
    const [, signature = ''] = /name="ondc-site-verification" content="([^"]+)"/.exec(page) ?? [];
    expect(
      verify(
        null,
        Buffer.from(CONFIG.requestId),
        publicKeyOf(BUYER_ID),
        Buffer.from(signature, 'base64'),
      ),
    ).toBe(true);
  });

  it("answers the registry's challenge", async () => {
    const der = { format: 'der', encoding: 'base64' } as const;
    const secret = diffieHellman({
      privateKey: createPrivateKey({
        ...der,
        type: 'pkcs8',
        key: encryptionKeysOf(REGISTRY_ID).privateKey,
      }),
      publicKey: createPublicKey({
        ...der,
        type: 'spki',
        key: encryptionKeysOf(BUYER_ID).publicKey,
      }),
    });
    const cipher = createCipheriv('aes-256-ecb', secret, null);
    const encrypted = cipher.update('open sesame', 'utf8', 'base64') + cipher.final('base64');
    const response = await challenge({ subscriber_id: BUYER_ID, challenge: encrypted });
    expect(await response.json()).toEqual({ answer: 'open sesame' });
  });

  it.each([
    {},
    { subscriber_id: BUYER_ID, challenge: 'rubbish' },
    { subscriber_id: 'other.example', challenge: '' },
  ])('refuses the challenge %j', async body => expect((await challenge(body)).status).toBe(400));

  it.each([
    ['GET', 'on_search', 404],
    ['POST', 'search', 404],
    ['POST', 'on_search', 401],
    ['POST', 'on_subscribe', 400],
  ])('refuses an empty %s to %s', async (method, path, status) =>
    expect((await fetch(`${ENDPOINT}/${path}`, { method })).status).toBe(status),
  );
});
