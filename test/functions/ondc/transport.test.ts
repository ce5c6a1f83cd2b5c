import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import { createEnvelope } from '../../../functions/src/partners/ondc/mapping/envelope';
import { createTrackRequest } from '../../../functions/src/partners/ondc/mapping/requests';
import {
  createRegistry,
  type Registry,
} from '../../../functions/src/partners/ondc/network/registry';
import { postEnvelope } from '../../../functions/src/partners/ondc/network/transport';
import { CONFIG } from '../../ondc/fixtures';
import { ageCaches } from '../support/ageCaches';

let url: string;
let reply = { status: 200, json: {} as unknown, calls: 0 };
const answerWith = (json: unknown, status = 200) => (reply = { status, json, calls: 0 });

const server = createServer((_request, response) => {
  reply.calls += 1;
  response.writeHead(reply.status, { location: '/elsewhere' }).end(JSON.stringify(reply.json));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
afterAll(() => void server.close());

describe('the registry', () => {
  const entry = {
    subscriber_id: 'seller.example',
    ukId: 'k1',
    subscriber_url: 'http://seller.example/rides',
    signing_public_key: Buffer.alloc(32, 7).toString('base64'),
  };
  const newRegistry = () => createRegistry({ ...CONFIG, registryUrl: url });

  it('is asked once for a seller, whatever key ids are named', async () => {
    answerWith([entry]);
    const registry = newRegistry();
    const keys = await Promise.all(
      ['k1', 'k2', 'k3'].map(keyId => registry.findPublicKey('seller.example', keyId)),
    );
    expect(keys.map(Boolean)).toEqual([true, false, false]);
    expect([await registry.getSellerUrl('seller.example'), reply.calls]).toEqual([
      entry.subscriber_url,
      1,
    ]);
  });

  it.each([
    { subscriber_id: 'other.example' },
    { status: 'UNSUBSCRIBED' },
    { valid_until: '2020-01-01T00:00:00Z' },
    { valid_from: '2099-01-01T00:00:00Z' },
    { subscriber_url: 'ftp://seller.example' },
    { signing_public_key: 'c2hvcnQ=' },
  ])('gives no key or address from an entry with %j', async change => {
    answerWith([{ ...entry, ...change }]);
    expect(await newRegistry().findPublicKey('seller.example', 'k1')).toBeUndefined();
    await expect(newRegistry().getSellerUrl('seller.example')).rejects.toThrow('does not list');
  });

  describe('after the cached entries expire', () => {
    let registry: Registry;
    const getKey = () => registry.findPublicKey('seller.example', 'k1');

    beforeEach(async () => {
      registry = newRegistry();
      answerWith([entry]);
      await getKey();
      await ageCaches(301_000);
    });
    afterEach(() => void vi.restoreAllMocks());

    it('returns the stale key when the lookup fails', async () => {
      answerWith({}, 503);
      expect(await getKey()).toBeDefined();
    });

    it('does not repeat a failed lookup for the next request', async () => {
      answerWith({}, 503);
      await getKey();
      await getKey();
      expect(reply.calls).toBe(1);
    });

    it('looks the seller up again a minute after a failed lookup', async () => {
      answerWith({}, 503);
      await getKey();
      await ageCaches(61_000);
      answerWith([]);
      expect(await getKey()).toBeUndefined();
    });
  });

  it('is asked again after a failure', async () => {
    const registry = newRegistry();
    answerWith({}, 503);
    await expect(registry.getSellerUrl('seller.example')).rejects.toThrow('HTTP 503');
    answerWith([entry]);
    expect(await registry.getSellerUrl('seller.example')).toBe(entry.subscriber_url);
  });
});

describe('a request', () => {
  const envelope = createEnvelope(
    CONFIG,
    { transactionId: 'txn', cityCode: 'std:080' },
    createTrackRequest('order-1'),
  );
  const receipt = (status: string, rest = {}) => ({ message: { ack: { status } }, ...rest });

  it.each([
    ['an ACK', receipt('ACK'), 200, 'sent'],
    ['a NACK', receipt('NACK', { error: { code: '30004' } }), 400, 'refused'],
    ['a NACK from a server that broke', receipt('NACK'), 500, 'in doubt'],
    [
      'a 500 for an unknown order',
      receipt('NACK', { error: { code: 'BOOKING_NOT_FOUND' } }),
      500,
      'refused',
    ],
    ['a NACK for too many requests', receipt('NACK'), 429, 'in doubt'],
    [
      "the gateway's NACK of the signature",
      receipt('NACK', { error: { code: '10001' } }),
      401,
      'in doubt',
    ],
    ['a redirect', {}, 307, 'in doubt'],
    ['an oversize reply', receipt('ACK', { padding: 'x'.repeat(600_000) }), 200, 'in doubt'],
  ])('is posted once and judged by %s', async (_name, json, status, expected) => {
    answerWith(json, status);
    const outcome = await postEnvelope(CONFIG, url, envelope, new AbortController().signal).then(
      () => 'sent',
      error => (error instanceof PartnerRefusal ? 'refused' : 'in doubt'),
    );
    expect([outcome, reply.calls]).toEqual([expected, 1]);
  });
});
