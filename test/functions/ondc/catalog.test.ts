import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { getTripOffers } from '../../../functions/src/partners/ondc/mapping/tripOffers';
import { filterUsableOffers } from '../../../functions/src/quotes/usableOffers';
import { catalogCallback, providerOf, type Listing } from '../../ondc/fixtures';

const parseListings = (...listings: Listing[]) =>
  parseAnswer(catalogCallback(providerOf(listings))).offers ?? [];

describe('a catalog', () => {
  it.each<[string, Listing]>([
    ['more expensive cabs', { price: { value: '300' } }],
    ['unpriced cabs', { price: {} }],
    ['cheaper cabs of one other class', { name: 'Budget', price: { value: '90' } }],
    ['cheaper autos', { price: { value: '50' }, vehicle: { category: 'AUTO_RICKSHAW' } }],
  ])('keeps a cab that is listed after 60 %s', (_name, listing) => {
    const offers = parseListings(...Array(60).fill(listing), { price: { value: '120' } });
    expect(offers).toContainEqual(expect.objectContaining({ rideType: 'cab', fareMin: 120 }));
  });

  it('keeps at most 50 classes of one ride type', () => {
    const listings = Array.from({ length: 60 }, (_, index) => ({ name: `Class ${index}` }));
    expect(parseListings(...listings)).toHaveLength(50);
  });

  it.each([
    [{ value: '150', minimum_value: '140.49', maximum_value: '170.50' }, 140, 171],
    [{ value: '88.5' }, 89, 89],
    [{ value: 90, maximum_value: '110', minimum_value: '' }, 90, 110],
  ])('prices %j from %i to %i', (price, fareMin, fareMax) => {
    expect(parseListings({ price })).toMatchObject([{ fareMin, fareMax }]);
  });

  it('leaves out bikes, unknown vehicles, taxi ranks and items with no fulfillment', () => {
    expect(
      parseListings(
        { vehicle: { category: 'TWO_WHEELER' } },
        { vehicle: { category: 'BOAT' } },
        { type: 'SELF_PICKUP' },
      ),
    ).toEqual([]);
    expect(
      parseAnswer(catalogCallback({ ...providerOf([{}]), fulfillments: undefined })).offers,
    ).toEqual([]);
  });

  it("keeps every provider's offers with their own ids, and guesses no ETA", () => {
    const { offers = [] } = parseAnswer(
      catalogCallback(providerOf([{}], 'east'), null, providerOf([{}], 'west')),
    );
    expect(offers.map(({ ids, etaMin }) => [ids.providerId, etaMin])).toEqual([
      ['east', undefined],
      ['west', undefined],
    ]);
  });

  it('ends up with the cheapest of a repeated class, beside a bad price', () => {
    const offers = parseListings(
      { price: { value: '260' } },
      { price: 'call us' },
      { price: { value: '210' } },
    );
    expect(filterUsableOffers(offers)).toMatchObject([{ vehicleClass: 'City Cab', fareMin: 210 }]);
  });
});

describe('a vehicle', () => {
  it.each([
    ['CAB', 'HATCHBACK', 'cab', 'mini'],
    ['CAB', 'suv', 'cab', 'suv'],
    ['CAB', 'SUV_PLUS', 'cab', 'suv'],
    ['CAB', 'PREMIUM_SEDAN', 'cab', 'sedan'],
    ['CAB', 'TAXI', 'cab', 'mini'],
    ['CABS', undefined, 'cab', 'mini'],
    ['AUTO-RICKSHAW', 'Three wheeler', 'auto', 'auto'],
  ])('%s %s is a %s of kind %s, and keeps its variant', (category, variant, rideType, kind) => {
    const [offer] = parseListings({ vehicle: { category, variant } });
    expect([offer?.rideType, offer?.vehicleKind, offer?.vehicle.variant]).toEqual([
      rideType,
      kind,
      variant,
    ]);
  });

  it.each([
    ['Deluxe SUV', 'suv'],
    ['Budget sedan', 'sedan'],
    ['Suvidha Cab', 'mini'],
  ])('with no variant and the name "%s" is of kind %s', (name, vehicleKind) => {
    expect(parseListings({ name, vehicle: { category: 'CAB' } })).toMatchObject([{ vehicleKind }]);
  });

  it.each([
    ['AUTO_RICKSHAW', { category: 'AUTO_RICKSHAW' }, 'Auto'],
    ['CAB', { category: 'CAB' }, 'Cab'],
    ['CAB', { category: 'CAB', variant: 'SUV_PLUS' }, 'SUV'],
    ['AUTO-RICKSHAW-CNG', { category: 'AUTO_RICKSHAW' }, 'Auto Rickshaw CNG'],
    ['SUV_PLUS', { category: 'CAB' }, 'SUV Plus'],
    ['saver', { category: 'CAB' }, 'Saver'],
    ['Non-AC Mini', { category: 'CAB' }, 'Non-AC Mini'],
  ])('named %s, of %j, is labelled "%s"', (name, vehicle, vehicleClass) => {
    expect(parseListings({ name, vehicle })).toMatchObject([{ vehicleClass }]);
  });
});

describe('a cheaper item of another service', () => {
  const price = { value: '50' };
  const createCategory = (code: string) => ({ id: code.toLowerCase(), descriptor: { code } });
  const readFares = (categoryCodes: string[], listings: Listing[]) => {
    const provider = { ...providerOf(listings), categories: categoryCodes.map(createCategory) };
    const { offers } = parseAnswer(catalogCallback(provider));
    return getTripOffers(offers, {}).map(offer => offer.fareMin);
  };

  it.each(['RIDE_OTP', 'INTER_CITY', 'RENTAL'])('is left out for the fulfillment type %s', type => {
    expect(readFares([], [{ type, price }, {}])).toEqual([200]);
  });

  it.each(['ON_DEMAND_RENTAL', 'SCHEDULED_TRIP'])('is left out for the category %s', code => {
    const listings = [{ categoryId: code.toLowerCase(), price }, { categoryId: 'on_demand_trip' }];
    expect(readFares([code, 'ON_DEMAND_TRIP'], listings)).toEqual([200]);
  });

  it('is left out when only its name says that it is a rental', () => {
    expect(readFares([], [{ name: 'Hourly Rental', price }, {}])).toEqual([200]);
  });

  it('is left out when it has no category and its provider lists only rentals', () => {
    expect(readFares(['ON_DEMAND_RENTAL'], [{ price }])).toEqual([]);
  });
});
