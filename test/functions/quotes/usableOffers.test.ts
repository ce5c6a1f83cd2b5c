import { offerSchema } from '@kitna/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { PartnerOffer } from '../../../functions/src/partners/adapter';
import { filterUsableOffers } from '../../../functions/src/quotes/usableOffers';
import { anOffer } from '../support/samples';

const usable = (...sent: unknown[]): PartnerOffer[] => filterUsableOffers(sent as PartnerOffer[]);

it('rounds fares to the rupee and the ETA to the minute', () => {
  expect(usable(anOffer({ fareMin: 149.5, fareMax: 170.49, etaMin: 3.6 }))).toEqual([anOffer()]);
});

it.each([
  { fareMin: 0 },
  { fareMin: 0.4 },
  { fareMin: -150 },
  { fareMin: NaN },
  { fareMin: '150' },
  { fareMin: null },
  { fareMin: 171 },
  { fareMax: Infinity },
  { fareMax: 1e12 },
  { vehicleClass: '  ' },
  { vehicleKind: 'boat' },
])('drops an offer with %o and keeps the good one', flaw => {
  expect(usable(anOffer({ vehicleClass: 'Bad', ...flaw }), anOffer())).toEqual([anOffer()]);
});

it.each([null, -1, NaN, 'soon', 1e9])(
  'keeps the fare and shows no ETA for an ETA of %o',
  etaMin => {
    expect(usable(anOffer({ etaMin, surge: null }))).toEqual([anOffer({ etaMin: undefined })]);
  },
);

it('keeps the cheapest of offers that cannot be told apart, with its own ref', () => {
  const cheapest = anOffer({ fareMin: 140, ref: { item: 2 } });
  const sedan = anOffer({ vehicleKind: 'sedan' });
  const twin = anOffer({ vehicleClass: ' MINI ', ref: { item: 1 } });
  expect(usable(twin, cheapest, sedan)).toEqual([cheapest, sedan]);
});

it('keeps the stated facts, without the one that is invalid', () => {
  const sentOffer = anOffer({ seats: -4, distanceKm: 6.14, details: { tolls: 'extra' } });
  expect(usable(sentOffer)).toEqual([anOffer({ distanceKm: 6.1, details: { tolls: 'extra' } })]);
});

it('does not call a range a fixed fare', () => {
  expect(usable(anOffer({ isFixedFare: true }))).toEqual([anOffer()]);
});

it('gives only valid offers, and never loses a good one, whatever else is sent', () => {
  const good = anOffer({ vehicleClass: 'Good' });
  const field = fc.constantFrom(...Object.keys(good));
  const damaged = fc.dictionary(field, fc.anything(), { maxKeys: 2 }).map(anOffer);
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.anything(), damaged)), sent => {
      const offers = usable(...sent, good);
      expect(offers).toContainEqual(good);
      expect(offerSchema.array().safeParse(offers).success).toBe(true);
    }),
  );
});
