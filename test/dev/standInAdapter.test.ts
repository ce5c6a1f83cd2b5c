import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { standInAdapter } from '../../dev/functions/standInAdapter';
import { listBookings } from '../../dev/partners/bookings';
import { callsOf, preciseNow } from '../../dev/partners/callLog';
import { setScenario, type Behaviour } from '../../dev/partners/scenarios';
import { handleRequest } from '../../dev/partners/server';
import { LOOPBACK } from '../../dev/stack/address';
import {
  PartnerRefusal,
  TokenRefusal,
  type Order,
  type PartnerAdapter,
  type PartnerOffer,
  type RideCall,
} from '../../functions/src/partners/adapter';
import { aCity, anOffer, aPartner, COMMUTE } from '../functions/support/samples';
import { answerConsent } from '../support/partners';

const server = createServer(handleRequest).listen(0, LOOPBACK);
const listening = once(server, 'listening');
let origin: string;
let adapter: PartnerAdapter;

beforeAll(async () => {
  await listening;
  origin = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  adapter = standInAdapter(origin);
});
afterAll(() => server.close().closeAllConnections());

const ORDER: Order = {
  offer: anOffer(),
  paymentMethod: 'Cash',
  rider: { name: 'Asha Rao', phone: '9876543210' },
  acceptsFare: () => true,
};

const createRideCall = (behaviour: Behaviour, fields: Partial<RideCall> = {}): RideCall => {
  const riderId = randomUUID();
  setScenario(riderId, { all: { delayMs: 0, ...behaviour } });
  return {
    partner: aPartner('koel', { needsLink: true }),
    rideStatus: 'searching',
    riderId,
    rideId: randomUUID(),
    trip: COMMUTE,
    signal: new AbortController().signal,
    token: async () => 'token',
    state: {},
    saveState: async () => {},
    ...fields,
  };
};

const quote = (call: RideCall): Promise<PartnerOffer[]> =>
  adapter.quote(call, { ...call, id: 'search', tripKind: 'intra', city: aCity() });

const isUnknownOutcome = (error: unknown): boolean => !(error instanceof PartnerRefusal);

it('logs when a partner wrote its answer', async () => {
  const call = createRideCall({});
  const askedAt = preciseNow();
  expect(await quote(call)).toHaveLength(2);
  const [logged] = callsOf(call.riderId);
  expect(logged?.answeredAt).toSatisfy((at: number) => at > askedAt && at < preciseNow());
  expect(logged?.abortedAt).toBeUndefined();
});

it('logs a call that was aborted', async () => {
  const controller = new AbortController();
  const call = createRideCall({ delayMs: 60_000 }, { signal: controller.signal });
  const answer = quote(call);
  await expect.poll(() => callsOf(call.riderId), { timeout: 10_000 }).toHaveLength(1);
  controller.abort();
  await expect(answer).rejects.toThrow('aborted');
  await expect.poll(() => callsOf(call.riderId)[0]?.abortedAt, { timeout: 10_000 }).toBeDefined();
});

it('tells a refusal from a breakdown and from rubbish', async () => {
  await expect(quote(createRideCall({ fail: 'refuse' }))).rejects.toThrow(PartnerRefusal);
  await expect(quote(createRideCall({ fail: true }))).rejects.toSatisfy(isUnknownOutcome);
  await expect(quote(createRideCall({ fail: 'rubbish' }))).rejects.toSatisfy(isUnknownOutcome);
});

it('holds a booking whose reply was lost, and none that was refused', async () => {
  const lost = createRideCall({ booking: 'lost_reply' });
  await expect(adapter.book(lost, ORDER)).rejects.toSatisfy(isUnknownOutcome);
  expect(await adapter.follow(lost)).toMatchObject({ status: 'searching' });

  const refused = createRideCall({ booking: 'refused' });
  await expect(adapter.book(refused, ORDER)).rejects.toThrow(PartnerRefusal);
  expect(await adapter.follow(refused)).toBeNull();
});

it('refuses a token on request, and a booking that lacks one', async () => {
  await expect(quote(createRideCall({ refuseToken: true }))).rejects.toThrow(TokenRefusal);
  const late = createRideCall({ refuseToken: 'booking' });
  expect(await quote(late)).toHaveLength(2);
  await expect(adapter.book(late, ORDER)).rejects.toThrow(TokenRefusal);
  const unlinked = createRideCall({}, { token: async () => undefined });
  await expect(adapter.book(unlinked, ORDER)).rejects.toThrow(TokenRefusal);
});

const CANCEL_REQUEST = { cause: 'rider', maxFee: 45 } as const;

it('keeps the booking when its fee is above the limit', async () => {
  const call = createRideCall({ cancelFee: 46 });
  await adapter.book(call, ORDER);

  expect(await adapter.cancel(call, CANCEL_REQUEST)).toEqual({
    outcome: 'fee_above_limit',
    fee: 46,
  });
  expect(listBookings(call.riderId)).toMatchObject([{ status: 'searching' }]);
});

it('refuses a token that was revoked', async () => {
  const call = createRideCall({}, { token: async () => 'revoked-token' });
  await adapter.link.revokeToken(call, 'revoked-token');

  await expect(quote(call)).rejects.toThrow(TokenRefusal);
});

it.each([
  [{}, 0, { fee: 0 }],
  [{ cancelFee: 45 }, 45, { fee: 45 }],
  [{ cancelFee: null }, null, {}],
])('cancels, safely twice, under %j', async (behaviour, fee, result) => {
  const call = createRideCall(behaviour);
  await adapter.book(call, ORDER);
  expect(await adapter.cancellationFee(call)).toBe(fee);
  expect(await adapter.cancel(call, CANCEL_REQUEST)).toEqual({ outcome: 'cancelled', ...result });
  expect(await adapter.cancel(call, CANCEL_REQUEST)).toEqual({ outcome: 'cancelled', ...result });
  expect(listBookings(call.riderId)).toMatchObject([{ status: 'cancelled' }]);
});

it.each([{ failCancel: true }, { silent: true }])('keeps the booking under %j', async behaviour => {
  const call = createRideCall(behaviour);
  await adapter.book(call, ORDER);
  await expect(adapter.cancel(call, CANCEL_REQUEST)).rejects.toSatisfy(isUnknownOutcome);
  expect(listBookings(call.riderId)).toMatchObject([{ status: 'searching' }]);
});

it('links through a consent page, with a code that works once', async () => {
  const call = createRideCall({});
  const state = '"><script>&';
  const url =
    adapter.link?.consentUrl(call.partner, { state, callbackUrl: `${origin}/back` }) ?? '';
  const page = await (await fetch(url)).text();
  expect(page).toContain('Let Kitna use your Koel account?');
  expect(page).not.toContain('<script>');

  const denied = new URL(await answerConsent(url, 'deny')).searchParams;
  expect(Object.fromEntries(denied)).toEqual({ state, error: 'access_denied' });
  const code = new URL(await answerConsent(url, 'allow')).searchParams.get('code') ?? '';
  expect(await adapter.link?.exchangeCode(call, code)).toMatch(/^koel-token-/);
  await expect(adapter.link?.exchangeCode(call, code)).rejects.toThrow(PartnerRefusal);
});

it('names the mistake in a scenario, and a rider with nothing to advance', async () => {
  const body = JSON.stringify({ all: { delay: 5 } });
  const typo = await fetch(`${origin}/scenarios/asha`, { method: 'PUT', body });
  expect([typo.status, await typo.text()]).toEqual([400, expect.stringContaining('"delay"')]);
  const idle = await fetch(`${origin}/bookings/asha/advance`, { method: 'POST' });
  expect([idle.status, await idle.text()]).toEqual([404, 'This rider has no such booking.']);
});
