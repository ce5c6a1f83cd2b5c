import { logEntries } from '../support/logEntries';
import { DAY_MS, toIso, type Quote, type QuotesChunk, type Replies } from '@kitna/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Backend } from '../../../functions/src/backend';
import { PartnerRefusal, type Search } from '../../../functions/src/partners/adapter';
import * as linkStore from '../../../functions/src/partners/linkStore';
import { getQuotes } from '../../../functions/src/quotes/getQuotes';
import { callDirectly, refusedFor } from '../support/callDirectly';
import { COMMUTE, INDIRANAGAR, anOffer, northOf } from '../support/samples';
import { after, never, openMarket, type Seller } from './market';

// Fake timers do not control this module, so its real `setImmediate` would race with them.
vi.mock('node:timers/promises', () => ({ setImmediate: async () => {} }));

const prompt: Seller = { quote: async () => [anOffer()] };

const quotesFrom = async (backend: Backend, changes: object = {}): Promise<Quote[]> =>
  (await callDirectly<Replies['getQuotes']>(getQuotes(backend), { ...COMMUTE, ...changes })).quotes;

const streamFrom = (backend: Backend): QuotesChunk[] => {
  const chunks: QuotesChunk[] = [];
  void callDirectly(getQuotes(backend), COMMUTE, { sendChunk: chunk => chunks.push(chunk) });
  return chunks;
};

beforeEach(() => void vi.useFakeTimers({ now: Date.parse('2027-01-07T04:00:00Z') }));
afterEach(() => void vi.useRealTimers());

describe('the stream', () => {
  it('says who is asked, then gives each partner’s quotes as it answers', async () => {
    const chunks = streamFrom(
      openMarket({
        slow: { quote: after(3000, [anOffer()]) },
        quick: { quote: after(200, [anOffer()]) },
      }),
    );
    await vi.advanceTimersByTimeAsync(200);
    expect(chunks).toMatchObject([
      {
        asking: [{ id: 'slow', name: 'slow cabs' }, { id: 'quick' }],
        serverTime: '2027-01-07T04:00:00.000Z',
        tripKind: 'intra',
      },
      { quotes: [{ partnerId: 'quick' }] },
    ]);
    await vi.advanceTimersByTimeAsync(2800);
    expect(chunks[2]).toMatchObject({ quotes: [{ partnerId: 'slow' }] });
  });

  it('aborts a partner at 8 s, and drops its answer if it carries on', async () => {
    const quote = vi.fn<NonNullable<Seller['quote']>>(after(10_000, [anOffer()]));
    const chunks = streamFrom(openMarket({ late: { quote } }));
    await vi.advanceTimersByTimeAsync(7999);
    const signal = quote.mock.calls[0]?.[0].signal;
    expect([chunks.length, signal?.aborted]).toEqual([1, false]);
    await vi.advanceTimersByTimeAsync(1);
    expect([chunks.length, signal?.aborted]).toEqual([2, true]);
    await vi.advanceTimersByTimeAsync(5000);
    expect(chunks.slice(1)).toMatchObject([
      { quotes: [{ status: 'unavailable', reason: 'timeout' }] },
    ]);
  });

  it('counts the timeout from the start of the search, even if a partner call starts late', async () => {
    const blockEventLoop: Seller['quote'] = async () => {
      vi.advanceTimersByTime(1000);
      return [];
    };
    const chunks = streamFrom(openMarket({ a: { quote: blockEventLoop }, b: { quote: never } }));
    await vi.advanceTimersByTimeAsync(0);
    await vi.advanceTimersByTimeAsync(7000);
    expect(chunks.at(-1)).toMatchObject({ quotes: [{ partnerId: 'b', reason: 'timeout' }] });
  });

  it('calls it a timeout when the adapter fails in its own way on the abort', async () => {
    const quote: Seller['quote'] = ({ signal }) =>
      new Promise((_resolve, reject) => (signal.onabort = () => reject(new Error('Aborted'))));
    const chunks = streamFrom(openMarket({ late: { quote } }));
    await vi.advanceTimersByTimeAsync(8000);
    expect(chunks[1]).toMatchObject({ quotes: [{ reason: 'timeout' }] });
  });

  it('calls all of 250 partners before any has responded', async () => {
    const quote = vi.fn(never);
    const sellers = Array.from({ length: 250 }, (_, index) => [`partner${index}`, { quote }]);
    streamFrom(openMarket(Object.fromEntries(sellers)));
    await vi.advanceTimersByTimeAsync(0);
    expect(quote).toHaveBeenCalledTimes(250);
  });

  it('shares one search between partners, and aborts it once all have answered', async () => {
    const searches = new Set<Search>();
    const quote: Seller['quote'] = async (_call, search) => searches.add(search) && [];
    await quotesFrom(openMarket({ a: { quote }, b: { quote } }));
    expect([...searches].map(({ signal }) => signal.aborted)).toEqual([true]);
  });
});

describe('quotes', () => {
  it('carry the partner’s details, live 120 s, and hold nothing else that the adapter sent', async () => {
    const sent = anOffer({ ref: { item: 'secret' }, partnerId: 'other', paymentMethods: ['Gold'] });
    expect(await quotesFrom(openMarket({ neem: { quote: async () => [sent] } }))).toStrictEqual([
      {
        ...anOffer(),
        id: 'neem:mini:mini',
        requestId: expect.any(String),
        partnerId: 'neem',
        partnerName: 'neem cabs',
        status: 'ok',
        rideType: 'cab',
        paymentMethods: ['Cash'],
        needsLink: false,
        expiresAt: '2027-01-07T04:02:00.000Z',
      },
    ]);
  });

  it.each<[string, string, Seller]>([
    ['refuses', 'refused', { quote: () => Promise.reject(new PartnerRefusal()) }],
    ['fails', 'error', { quote: () => Promise.reject(new Error('500')) }],
    ['throws synchronously', 'error', { quote: () => JSON.parse('{') }],
    ['names an unknown adapter', 'error', { adapter: 'missing' }],
    ['has no vehicle', 'no_vehicles', { quote: async () => [] }],
    ['sends no list', 'invalid', { quote: async () => '<html>' }],
    ['sends nothing usable', 'invalid', { quote: async () => [anOffer({ fareMin: 0 }), null] }],
  ])('list a partner that %s once, as %s', async (_what, reason, bad) => {
    expect(await quotesFrom(openMarket({ bad, good: prompt }))).toMatchObject([
      { partnerId: 'bad', partnerName: 'bad cabs', status: 'unavailable', reason },
      { partnerId: 'good', status: 'ok' },
    ]);
  });

  it('have no ETA for a scheduled trip', async () => {
    const tomorrow = { rideType: 'outstation', scheduledAt: toIso(Date.now() + DAY_MS) };
    const [quote] = await quotesFrom(openMarket({ neem: prompt }), tomorrow);
    expect(quote?.status).toBe('ok');
    expect(quote).not.toHaveProperty('etaMin');
  });
});

it('asks a partner without the rider’s token when reading it takes 3 s', async () => {
  vi.spyOn(linkStore, 'readToken').mockImplementation(never);
  const quote: Seller['quote'] = async call => ((await call.token()) ? [] : [anOffer()]);
  const chunks = streamFrom(openMarket({ koel: { quote, needsLink: true } }));
  await vi.advanceTimersByTimeAsync(3000);
  expect(chunks[1]).toMatchObject({ quotes: [{ status: 'ok' }] });
});

describe('who is asked', () => {
  it('leaves out partners that are inactive, not in the city, or lack the ride type', async () => {
    const quote = vi.fn(never);
    const backend = openMarket(
      { off: { quote, active: false }, away: { quote }, autos: { quote, rideTypes: ['auto'] } },
      { enabledPartnerIds: ['off', 'autos', 'deleted'] },
    );
    expect(await quotesFrom(backend)).toEqual([]);
    expect(quote).not.toHaveBeenCalled();
  });

  it('refreshes one partner alone, if it serves the trip', async () => {
    const backend = openMarket({ neem: prompt, koel: { quote: never }, off: { active: false } });
    expect(await quotesFrom(backend, { partnerId: 'neem' })).toMatchObject([{ partnerId: 'neem' }]);
    await expect(quotesFrom(backend, { partnerId: 'off' })).rejects.toMatchObject(
      refusedFor('partner_not_found'),
    );
  });
});

describe('trip rules', () => {
  it.each([
    ['too_close', { drop: northOf(INDIRANAGAR, 199) }],
    ['too_far', { drop: northOf(INDIRANAGAR, 80_001) }],
    ['drop_required', { drop: null }],
    ['city_unsupported', { pickup: northOf(INDIRANAGAR, 60_000) }],
    ['bus_disabled', { rideType: 'bus' }],
    ['package_required', { rideType: 'rental', rentalPackage: { hours: 1, km: 99 } }],
    ['schedule_too_soon', { rideType: 'outstation', scheduledAt: '2027-01-07T10:29:00+05:30' }],
  ])('refuse with %s before any partner is asked', async (reason, changes) => {
    const quote = vi.fn(never);
    await expect(quotesFrom(openMarket({ neem: { quote } }), changes)).rejects.toMatchObject(
      refusedFor(reason),
    );
    expect(quote).not.toHaveBeenCalled();
  });

  it.each([
    ['exactly 200 m', { drop: northOf(INDIRANAGAR, 200) }],
    ['exactly 80 km', { drop: northOf(INDIRANAGAR, 80_000) }],
    [
      'a rental with no drop',
      { rideType: 'rental', drop: null, rentalPackage: { hours: 2, km: 20 } },
    ],
    ['a bus where the flag is on', { rideType: 'bus' }],
  ])('pass %s', async (_what, changes) => {
    const quote = async () => [anOffer(), anOffer({ vehicleKind: 'bus' })];
    const backend = openMarket({ neem: { quote } }, { busEnabled: true });
    expect(await quotesFrom(backend, changes)).toMatchObject([{ status: 'ok' }]);
  });
});

it('logs each partner’s outcome and time, and no location even when an error quotes it', async () => {
  const echo: Seller['quote'] = async (_call, { trip }) => {
    throw Object.assign(new TypeError(JSON.stringify(trip)), { code: trip.pickup.address });
  };
  const down = (): Promise<never> =>
    Promise.reject(Object.assign(new Error(), { code: 'ECONNRESET' }));
  streamFrom(
    openMarket({
      neem: { quote: after(250, [anOffer()]) },
      echo: { quote: echo },
      down: { quote: down },
      late: { quote: never },
    }),
  );
  await vi.advanceTimersByTimeAsync(8000);
  expect(logEntries).toEqual([
    {
      severity: 'INFO',
      message: 'Partners answered',
      requestId: expect.any(String),
      rideType: 'cab',
      partners: [
        { partnerId: 'neem', outcome: 'ok', ms: 250, offers: 1 },
        { partnerId: 'echo', outcome: 'error', ms: 0, offers: 0, errorType: 'TypeError' },
        {
          partnerId: 'down',
          outcome: 'error',
          ms: 0,
          offers: 0,
          errorType: 'Error',
          errorCode: 'ECONNRESET',
        },
        { partnerId: 'late', outcome: 'timeout', ms: 8000, offers: 0, errorType: 'TimeoutError' },
      ],
    },
  ]);
});
