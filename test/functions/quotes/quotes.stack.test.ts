import { isPriced, type QuotesChunk, type Replies } from '@kitna/core';
import { httpsCallable } from 'firebase/functions';
import { describe, expect, it } from 'vitest';
import { functionUrl } from '../../../dev/stack/address';
import { testStack } from '../../support/address';
import { createCallRequest } from '../../support/httpClient';
import { db } from '../../support/admin';
import { answerConsent, callsOf, setScenario } from '../../support/partners';
import { signUpRider } from '../../support/rider';
import { createBookingRequest } from '../support/bookingRequest';
import { refusedFor } from '../support/callDirectly';
import { COMMUTE, INDIRANAGAR, anOffer, northOf } from '../support/samples';
import { tracesOf } from '../support/tracesOf';

const fetchSingleQuoteStream = async (): Promise<Response> => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: { delayMs: 0, quotes: [anOffer()] } });
  const data = { ...COMMUTE, partnerId: 'neem' };
  const { method, headers, body } = createCallRequest('getQuotes', data, rider.idToken);
  return fetch(functionUrl(testStack, 'getQuotes'), {
    method,
    headers: { ...headers, accept: 'text/event-stream' },
    body,
  });
};

describe('getQuotes', () => {
  it('streams each partner once, lists the bad ones as unavailable, and hangs up on the late one', async () => {
    const rider = await signUpRider();
    await setScenario(rider.uid, {
      all: { delayMs: 0 },
      partners: {
        neem: {
          quotes: [anOffer({ fareMin: 149.6, etaMin: undefined }), anOffer({ fareMin: -1 })],
        },
        gulmohar: { delayMs: 30_000 },
        monsoon: { fail: 'refuse' },
        banyan: { fail: 'rubbish' },
      },
    });
    const getQuotes = httpsCallable<object, Replies['getQuotes'], QuotesChunk>(
      rider.functions,
      'getQuotes',
    );
    const { stream } = await getQuotes.stream(COMMUTE);
    const chunks: QuotesChunk[] = [];
    for await (const chunk of stream) chunks.push(chunk);

    const answers = chunks.flatMap(chunk => ('quotes' in chunk ? [chunk.quotes] : []));
    const byPartner = Object.fromEntries(answers.map(quotes => [quotes[0]?.partnerId, quotes]));
    expect(chunks[0]).toMatchObject({
      asking: Object.keys(byPartner)
        .sort()
        .map(id => ({ id })),
    });
    expect(byPartner).toMatchObject({
      neem: [{ partnerName: 'Neem Cabs', fareMin: 150, fareMax: 170 }],
      gulmohar: [{ reason: 'timeout' }],
      monsoon: [{ reason: 'refused' }],
      banyan: [{ reason: 'error' }],
    });
    expect(byPartner.neem[0]).not.toHaveProperty('etaMin');
    await expect
      .poll(() => callsOf(rider.uid))
      .toContainEqual(
        expect.objectContaining({ partnerId: 'gulmohar', abortedAt: expect.any(Number) }),
      );
  });

  it('sets the Content-Type of a streamed response, so that iOS does not buffer it', async () => {
    const response = await fetchSingleQuoteStream();
    expect(response.headers.get('content-type')).toMatch(/^text\/event-stream/);
  });

  it('does not repeat a streamed quote in the final result', async () => {
    const response = await fetchSingleQuoteStream();
    expect((await response.text()).match(/"fareMin"/g)).toHaveLength(1);
  });

  it('answers a plain call for one partner, and stores nothing', async () => {
    const rider = await signUpRider();
    const { quotes } = await rider.call('getQuotes', {
      ...COMMUTE,
      scheduledAt: undefined,
      partnerId: 'neem',
    });
    expect(quotes.filter(isPriced).map(({ id }) => id)).toEqual(['neem:mini:mini', 'neem:suv:suv']);
    expect(await tracesOf(rider.uid)).toEqual([`users/${rider.uid}`]);
  });

  it('gives an ONDC seller’s cabs and autos in one request', async () => {
    const rider = await signUpRider();
    await setScenario(rider.uid, { all: { delayMs: 0 } });
    const request = { ...COMMUTE, partnerId: 'gilhari', extraRideTypes: ['auto'] };
    expect((await rider.call('getQuotes', request)).quotes).toMatchObject([
      { status: 'ok', rideType: 'cab' },
      { status: 'ok', rideType: 'auto' },
    ]);
  });

  it('tells the client why it refuses', async () => {
    const rider = await signUpRider();
    const short = { ...COMMUTE, drop: northOf(INDIRANAGAR, 100) };
    await expect(rider.call('getQuotes', short)).rejects.toMatchObject(refusedFor('too_close'));
    await expect(rider.call('getQuotes', 'cab')).rejects.toMatchObject(refusedFor('invalid_input'));
  });

  it('marks a link expired when its token is refused, and still shows the fare', async () => {
    const rider = await signUpRider();
    const { url } = await rider.call('linkPartner', { partnerId: 'koel' });
    await fetch(await answerConsent(url, 'allow'));
    await setScenario(rider.uid, { all: { delayMs: 0, refuseToken: true } });
    const request = { ...COMMUTE, partnerId: 'koel' };
    expect((await rider.call('getQuotes', request)).quotes[0]?.status).toBe('ok');
    expect((await db.doc(`users/${rider.uid}/partnerLinks/koel`).get()).get('status')).toBe(
      'expired',
    );
  });
});

it('bookRide refuses a bus that a partner offers for a cab trip', async () => {
  const rider = await signUpRider();
  const bus = anOffer({ vehicleKind: 'bus', fareMin: 20, fareMax: 20 });
  await setScenario(rider.uid, { all: { delayMs: 0, quotes: [bus] } });
  const request = { ...createBookingRequest('neem'), quote: { ...bus, partnerId: 'neem' } };
  await expect(rider.call('bookRide', request)).rejects.toMatchObject(refusedFor('offer_gone'));
});

it('nearbyVehicles gives a handful of cars and of autos', async () => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: { delayMs: 0 } });
  const countVehicles = async () => {
    const { vehicles } = await rider.call('nearbyVehicles', northOf(INDIRANAGAR, 7000));
    const autoCount = vehicles.filter(({ vehicleKind }) => vehicleKind === 'auto').length;
    return { carCount: vehicles.length - autoCount, autoCount };
  };
  // A reply omits each partner that takes over 2 s, so the test refreshes as the app does.
  await expect
    .poll(countVehicles, { interval: 3000 })
    .toEqual({ carCount: 8, autoCount: expect.toSatisfy(count => count >= 4) });
});

it.each([
  ['a guest', 401, 'signed_out', '{}'],
  ['deep nesting', 400, 'invalid_input', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['an unknown @type', 400, 'invalid_input', '{"pickup": {"@type": "Place"}}'],
])('a callable answers %s with %i', async (_what, status, reason, data) => {
  const response = await fetch(functionUrl(testStack, 'getQuotes'), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"data": ${data}}`,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({ error: refusedFor(reason) });
});
