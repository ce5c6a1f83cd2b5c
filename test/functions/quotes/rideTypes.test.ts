import '../support/logEntries';
import { DAY_MS, toIso, type Replies } from '@kitna/core';
import { describe, expect, it, vi } from 'vitest';
import { getQuotes } from '../../../functions/src/quotes/getQuotes';
import { MAX_OFFERS_PER_PARTNER } from '../../../functions/src/quotes/usableOffers';
import { callDirectly, refusedFor } from '../support/callDirectly';
import { COMMUTE, anOffer } from '../support/samples';
import { openMarket, type Seller } from './market';

const MINI = anOffer();
const AUTO = anOffer({ vehicleKind: 'auto', vehicleClass: 'Auto', fareMin: 90 });
const BUS = anOffer({ vehicleKind: 'bus', vehicleClass: 'Shuttle', fareMin: 20 });
const WITH_AUTOS = { extraRideTypes: ['auto'] };

const createSeller = (rideTypes: Seller['rideTypes'], ...offers: unknown[]) => ({
  rideTypes,
  quote: vi.fn(async () => offers),
});

const fetchQuotes = async (sellers: Record<string, Seller>, changes = {}, options = {}) => {
  const request = { ...COMMUTE, ...changes };
  const callable = getQuotes(openMarket(sellers));
  return (await callDirectly<Replies['getQuotes']>(callable, request, options)).quotes;
};

describe('extraRideTypes', () => {
  it('names the ride type of each quote', async () => {
    const koel = createSeller(['cab', 'auto'], MINI, AUTO);
    expect(await fetchQuotes({ koel }, WITH_AUTOS)).toMatchObject([
      { rideType: 'cab', vehicleKind: 'mini' },
      { rideType: 'auto', vehicleKind: 'auto' },
    ]);
  });

  it('asks a partner once for both ride types', async () => {
    const koel = createSeller(['cab', 'auto'], MINI, AUTO);
    await fetchQuotes({ koel }, { rideType: 'auto', extraRideTypes: ['cab'] });
    expect(koel.quote.mock.calls).toMatchObject([[{}, { rideTypes: ['auto', 'cab'] }]]);
  });

  it('asks the partners that serve only the extra ride type last', async () => {
    const sendChunk = vi.fn();
    const sellers = { tulsi: createSeller(['auto']), koel: createSeller(['auto', 'cab']) };
    await fetchQuotes(sellers, WITH_AUTOS, { sendChunk });
    expect(sendChunk.mock.calls[0][0].asking).toMatchObject([
      { id: 'koel', rideTypes: ['cab', 'auto'] },
      { id: 'tulsi', rideTypes: ['auto'] },
    ]);
  });

  it('lists a partner as unavailable only for the ride type that it has no vehicle for', async () => {
    const koel = createSeller(['cab', 'auto'], MINI);
    expect(await fetchQuotes({ koel }, WITH_AUTOS)).toMatchObject([
      { rideType: 'cab', status: 'ok' },
      { rideType: 'auto', status: 'unavailable', reason: 'no_vehicles' },
    ]);
  });

  it('lists a failed partner once for each ride type', async () => {
    const koel: Seller = { rideTypes: ['cab', 'auto'], quote: () => Promise.reject(new Error()) };
    expect(await fetchQuotes({ koel }, WITH_AUTOS)).toMatchObject([
      { id: 'koel:cab', reason: 'error' },
      { id: 'koel:auto', reason: 'error' },
    ]);
  });

  it('limits each ride type separately, so that cheap autos displace no cab', async () => {
    const autos = Array.from({ length: 99 }, (_, index) => ({
      ...AUTO,
      vehicleClass: `A${index}`,
    }));
    const koel = createSeller(['cab', 'auto'], MINI, ...autos);
    const quotes = await fetchQuotes({ koel }, WITH_AUTOS);
    expect(quotes[0]).toMatchObject({ rideType: 'cab', status: 'ok' });
    expect(quotes).toHaveLength(1 + MAX_OFFERS_PER_PARTNER);
  });

  it.each([
    { extraRideTypes: ['bus'] },
    { extraRideTypes: ['cab'] },
    { extraRideTypes: ['auto', 'auto'] },
    { extraRideTypes: ['cab'], rideType: 'rental', rentalPackage: { hours: 1, km: 10 } },
  ])('refuses %o', async changes => {
    await expect(fetchQuotes({}, changes)).rejects.toMatchObject(refusedFor('invalid_input'));
  });
});

describe('an offer is dropped', () => {
  it('if its vehicle does not fit the ride type', async () => {
    const neem = createSeller(['cab', 'auto', 'bus'], BUS, AUTO, MINI);
    expect(await fetchQuotes({ neem })).toMatchObject([{ vehicleKind: 'mini' }]);
  });

  it('if its partner is not listed for that ride type', async () => {
    const neem = createSeller(['cab'], AUTO, MINI);
    expect(await fetchQuotes({ neem }, WITH_AUTOS)).toMatchObject([{ vehicleKind: 'mini' }]);
  });

  it('and a partner with no other offer has no vehicles', async () => {
    const outstation = { rideType: 'outstation', scheduledAt: toIso(Date.now() + DAY_MS) };
    const neem = createSeller(['outstation'], AUTO);
    expect(await fetchQuotes({ neem }, outstation)).toMatchObject([{ reason: 'no_vehicles' }]);
  });
});

it('says on a quote that its adapter accepts a note', async () => {
  const neem = { ...createSeller(['cab'], MINI), acceptsNote: true };
  expect(await fetchQuotes({ neem })).toMatchObject([{ acceptsNote: true }]);
});
