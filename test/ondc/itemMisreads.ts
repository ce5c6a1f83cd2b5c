// Compares an item's scheduled and rental offers, and its fare details, with the raw catalog.
import { RENTAL_PACKAGES, type RentalPackage } from '@kitna/core';
import type { CatalogOffer } from '../../functions/src/partners/ondc/mapping/catalog';
import {
  getTripOffers,
  type TripOffer,
} from '../../functions/src/partners/ondc/mapping/tripOffers';
import { SCHEDULED_AT } from './fixtures';
import { selectValues } from './jsonPath';
import {
  findByCode,
  getCategoryCodes,
  getItemFare,
  getNumber,
  getText,
  hasPickup,
  type Comparison,
} from './rawValues';

interface SearchCase {
  category: string;
  scheduledAt?: string;
  rentalPackage?: RentalPackage;
}

/** Every search that a rider can make, apart from its stops and exact time. */
export const SEARCH_CASES: SearchCase[] = [
  { category: 'ON_DEMAND_TRIP' },
  { category: 'SCHEDULED_TRIP', scheduledAt: SCHEDULED_AT },
  ...RENTAL_PACKAGES.flatMap(rentalPackage => [
    { category: 'ON_DEMAND_RENTAL', rentalPackage },
    { category: 'SCHEDULED_RENTAL', rentalPackage, scheduledAt: SCHEDULED_AT },
  ]),
];

const getTag = (item: unknown, code: string): number =>
  getNumber(findByCode(item, '$.tags.list', code), '$.value');

/** Tries every combination of counts. Returns Infinity if none sums to `missingSize`. */
const getLowestPrice = ([addOn, ...otherAddOns]: unknown[], missingSize: number): number => {
  if (!addOn) return missingSize === 0 ? 0 : Infinity;
  const size = getNumber(addOn, '$.quantity.unitized.measure.value') || Infinity;
  const minCount = getNumber(addOn, '$.quantity.minimum.count') || 1;
  const maxCount = Number(getText(addOn, '$.quantity.maximum.count') || Infinity);
  const prices = [getLowestPrice(otherAddOns, missingSize)];
  for (let count = minCount; count <= Math.min(maxCount, missingSize / size); count += 1) {
    const otherPrice = getLowestPrice(otherAddOns, missingSize - count * size);
    prices.push(count * getNumber(addOn, '$.price.value') + otherPrice);
  }
  return Math.min(...prices);
};

/** Returns Infinity if the item cannot make up `rentalPackage`. */
export const getExpectedAddOnPrice = (item: unknown, { hours, km }: RentalPackage): number => {
  const getPrice = (unit: RegExp, baseSize: number, size: number): number => {
    const addOns = selectValues(item, '$.add_ons').filter(addOn =>
      unit.test(getText(addOn, '$.quantity.unitized.measure.unit')),
    );
    return baseSize > 0 ? Math.round(getLowestPrice(addOns, size - baseSize)) : Infinity;
  };
  return (
    getPrice(/HOUR/i, getTag(item, 'TOTAL_HOURS'), hours) +
    getPrice(/KILOMETER|KM/i, getTag(item, 'TOTAL_DISTANCE'), km)
  );
};

const getExpectedCancelFee = (item: unknown, fare: number): number | undefined => {
  const fees = selectValues(item, '$.cancellation_terms')
    .filter(term =>
      /CONFIRMED|ASSIGNED|PICKUP/.test(getText(term, '$.fulfillment_state.descriptor.code')),
    )
    .flatMap(term => selectValues(term, '$.cancellation_fee'))
    .flatMap(fee => [
      getNumber(fee, '$.amount.value'),
      (fare * getNumber(fee, '$.percentage')) / 100,
    ]);
  return Math.max(0, ...fees) || undefined;
};

const compareFare = (item: unknown, offer: TripOffer, addOnPrice: number): Comparison[] => {
  const [fareMin, fareMax] = [getItemFare(item, 'minimum'), getItemFare(item, 'maximum')].map(
    fare => fare && fare + addOnPrice,
  );
  const { waiting, cancellation } = offer.details ?? {};
  return [
    ['fareMin', offer.fareMin, fareMin],
    ['fareMax', offer.fareMax, fareMax],
    [
      'waiting.ratePerMin',
      waiting?.ratePerMin,
      getTag(item, 'WAITING_CHARGE_PER_MIN') || undefined,
    ],
    ['cancellation.fee', cancellation?.fee, getExpectedCancelFee(item, fareMax ?? 0)],
  ];
};

const compareSearchCase = (
  provider: unknown,
  item: unknown,
  { category, rentalPackage }: SearchCase,
  offer?: TripOffer,
): Comparison[] => {
  const addOnPrice = rentalPackage ? getExpectedAddOnPrice(item, rentalPackage) : 0;
  // `misreads.ts` checks which items are quoted for an ordinary trip.
  if (category === 'ON_DEMAND_TRIP') return offer ? compareFare(item, offer, addOnPrice) : [];
  if (!offer) {
    const isListed =
      getCategoryCodes(provider, item).includes(category) && hasPickup(provider, item);
    return [['a bookable item is left out', isListed && addOnPrice < Infinity, false]];
  }
  const namesCategory =
    findByCode(provider, '$.categories', category) !== undefined ||
    selectValues(item, '$.category_ids').includes(category);
  return [
    ['the catalog names the category', namesCategory, true],
    ...compareFare(item, offer, addOnPrice),
  ];
};

export const compareSearchCases = (
  provider: unknown,
  item: unknown,
  itemOffers: CatalogOffer[],
): Comparison[] =>
  SEARCH_CASES.flatMap(searchCase => {
    const { category, rentalPackage } = searchCase;
    const name = rentalPackage ? `${category} for ${rentalPackage.hours} h` : category;
    const [offer] = getTripOffers(itemOffers, searchCase);
    return compareSearchCase(provider, item, searchCase, offer).map(
      ([field, ...values]): Comparison => [`${name}: ${field}`, ...values],
    );
  });
