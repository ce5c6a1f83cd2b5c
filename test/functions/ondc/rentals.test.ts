import { RENTAL_PACKAGES } from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { getTripOffers } from '../../../functions/src/partners/ondc/mapping/tripOffers';
import {
  catalogCallback,
  createFeeTerm,
  providerOf,
  RENTAL,
  type Listing,
} from '../../ondc/fixtures';
import { getExpectedAddOnPrice } from '../../ondc/itemMisreads';
import { createRentalListing, DISTANCE_ADD_ON, HOUR_ADD_ON } from '../../ondc/rentalFixtures';
import { getQuotedOffers } from './getQuotedOffers';

const quoteHours = (hours: number, ...listings: Listing[]) =>
  getQuotedOffers({ ...RENTAL, rentalPackage: { hours, km: hours * 10 } }, listings);

describe('a rental package', () => {
  it("costs the item's price if it is the item's own", () => {
    expect(quoteHours(2, createRentalListing())).toMatchObject([{ fareMin: 500, fareMax: 560 }]);
  });

  it("costs the item's price plus its add-ons, which the breakup lists", () => {
    const breakup = [
      { label: '2 h · 20 km package', amount: 500, amountMax: 560 },
      { label: '2 h more', amount: 180 },
      { label: '20 km more', amount: 250 },
    ];
    expect(quoteHours(4, createRentalListing())).toMatchObject([
      { fareMin: 930, fareMax: 990, details: { breakup, includedKm: 40 } },
    ]);
  });

  const withHourAddOn = (fields: object) =>
    createRentalListing([{ ...HOUR_ADD_ON, ...fields }, DISTANCE_ADD_ON]);

  it.each([
    ["it is smaller than the item's", 1, createRentalListing()],
    ["it needs more than an add-on's maximum", 7, createRentalListing()],
    ["it needs less than an add-on's minimum", 3, withHourAddOn({ minCount: 2 })],
    ['no add-on extends the distance', 3, createRentalListing([HOUR_ADD_ON])],
    ["an add-on's size overshoots it", 3, withHourAddOn({ size: 2 })],
    ["an add-on's price is unreadable", 3, withHourAddOn({ price: 'N/A' })],
    ["an add-on's price is negative", 3, withHourAddOn({ price: -90 })],
    ["an add-on's unit is unknown", 3, withHourAddOn({ unit: 'DAYS' })],
    ["an add-on's size is 0", 3, withHourAddOn({ size: 0, maxCount: undefined })],
    ["the item's package is 0", 3, createRentalListing(undefined, { hours: 0, km: 0 })],
    ['the item states no package', 1, { categoryId: 'ON_DEMAND_RENTAL' }],
    ["the item's price is unreadable", 3, { ...createRentalListing(), price: 'call us' }],
  ])('is not quoted if %s', (_name, hours, listing) => {
    expect(quoteHours(hours, listing)).toEqual([]);
  });

  it("comes from the class's cheapest item, in a catalog of more than 50", () => {
    const longerItem = createRentalListing([], { hours: 4, km: 40 });
    const listings = [
      ...Array(60).fill(createRentalListing()),
      { ...longerItem, price: { value: '800' } },
    ];
    expect(quoteHours(4, ...listings)).toMatchObject([{ fareMin: 800 }]);
  });
});

it('limits a catalog of rentals to the size of one Firestore document', () => {
  const answer = parseAnswer(
    catalogCallback(providerOf(Array(1000).fill(createRentalListing()), 'क'.repeat(300))),
  );
  expect(Buffer.byteLength(JSON.stringify(answer))).toBeLessThan(1_000_000);
});

describe("a rental's terms", () => {
  it('take the extra rates from the add-ons', () => {
    const [{ details }] = quoteHours(2, createRentalListing());
    expect(details).toMatchObject({ extraKmRate: 12.5, extraHourRate: 90 });
  });

  it.each([
    [{ PER_KM_CHARGE: '15' }, { extraKmRate: 15 }],
    [{ PER_KM_CHARGE: '15', UNPLANNED_PER_KM_CHARGE: '18' }, { extraKmRate: 18 }],
    [{ PER_MINUTE_CHARGE: '2.5' }, { extraHourRate: 150 }],
    [{ DRIVER_BATA: '300' }, { driverAllowance: 300 }],
    [{ DRIVER_ALLOWANCE: '250.0' }, { driverAllowance: 250 }],
  ])('take %j from the rate card as %j', (rateCard, details) => {
    expect(quoteHours(2, createRentalListing(undefined, undefined, rateCard))).toMatchObject([
      { details },
    ]);
  });

  it('apply a percentage fee to the fare with its add-ons', () => {
    const provider = { cancellation_terms: [createFeeTerm('RIDE_ASSIGNED', { percentage: '10' })] };
    const [{ details }] = getQuotedOffers(RENTAL, [createRentalListing()], provider);
    expect(details.cancellation).toEqual({ fee: 99 });
  });
});

describe('any rental item', () => {
  const createAddOnsArbitrary = (unit: string, sizes: number[]) =>
    fc
      .array(
        fc.record({
          size: fc.constantFrom(...sizes),
          price: fc.integer({ min: 0, max: 300 }),
          minCount: fc.integer({ min: 0, max: 2 }),
          maxCount: fc.option(fc.integer({ min: 0, max: 12 }), { nil: undefined }),
        }),
        { maxLength: 3 },
      )
      .map(addOns => addOns.map((addOn, index) => ({ ...addOn, unit, id: `${unit}-${index}` })));

  const searchArbitrary = fc
    .tuple(
      fc.record({ hours: fc.integer({ min: 1, max: 4 }), km: fc.constantFrom(10, 15, 20, 40) }),
      createAddOnsArbitrary('HOURS', [0.5, 1, 2, 3]),
      createAddOnsArbitrary('KILOMETERS', [5, 10, 20, 25]),
      fc.constantFrom(...RENTAL_PACKAGES),
    )
    .map(([basePackage, hourAddOns, distanceAddOns, rentalPackage]) => {
      const addOns = [...hourAddOns, ...distanceAddOns];
      const listing = createRentalListing(addOns, basePackage);
      const { offers } = parseAnswer(catalogCallback(providerOf([listing])));
      const [offer] = getTripOffers(offers, { rentalPackage });
      return { basePackage, addOns, rentalPackage, item: listing.item, offer };
    });

  it('is quoted at the lowest price of an exhaustive search, or not at all if that finds none', () => {
    fc.assert(
      fc.property(searchArbitrary, ({ item, rentalPackage, offer }) => {
        expect(offer?.fareMin ?? Infinity).toBe(500 + getExpectedAddOnPrice(item, rentalPackage));
      }),
      { numRuns: 300 },
    );
  });

  it('is quoted with add-ons that make up exactly the package', () => {
    const quotedArbitrary = searchArbitrary.filter(({ offer }) => offer !== undefined);
    fc.assert(
      fc.property(quotedArbitrary, ({ basePackage, addOns, rentalPackage, offer }) => {
        const total = { ...basePackage };
        for (const { id, count } of offer.addOns ?? []) {
          const { unit, size } = addOns.find(addOn => addOn.id === id);
          total[unit === 'HOURS' ? 'hours' : 'km'] += size * count;
        }
        expect(total).toEqual(rentalPackage);
      }),
    );
  });
});
