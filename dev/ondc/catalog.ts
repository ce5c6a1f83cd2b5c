import type { Offer, VehicleKind } from '@kitna/core';
import { profileOf } from '../partners/roster';
import { behaviourOf } from '../partners/scenarios';
import { offersFor } from '../partners/tariffs';
import type { Deal } from './deals';
import type { Seller } from './sellers';

const VARIANTS: Partial<Record<VehicleKind, string>> = {
  auto: 'AUTO_RICKSHAW',
  mini: 'HATCHBACK',
  sedan: 'SEDAN',
  suv: 'SUV',
};

/** Variants outside ONDC's enumeration. */
const OWN_VARIANTS: Partial<Record<VehicleKind, string>> = {
  auto: 'EV_AUTO_RICKSHAW',
  mini: 'TAXI',
  sedan: 'PREMIUM_SEDAN',
  suv: 'SUV_PLUS',
};

const CATEGORIES = [
  { id: 'trips', descriptor: { code: 'ON_DEMAND_TRIP' } },
  { id: 'rentals', descriptor: { code: 'ON_DEMAND_RENTAL' } },
];

export const PROVIDER_ID = 'fleet-1';

/** A search names no ride type, so a seller lists all that it has. A scenario's may be anything. */
export const offersIn = ({ seller: { partnerId }, riderId, stops }: Deal): Offer[] => {
  const behaviour = behaviourOf(riderId, partnerId);
  const rideTypes = behaviour.quotes ? (['cab'] as const) : profileOf(partnerId).rideTypes;
  return rideTypes
    .filter(rideType => rideType === 'cab' || rideType === 'auto')
    .flatMap(rideType => offersFor(partnerId, { ...stops, rideType }, behaviour))
    .map(offer => ({ ...offer }));
};

export const getVariant = ({ habits }: Seller, kind: VehicleKind): string | undefined =>
  (habits.has('requiresOwnVariant') ? OWN_VARIANTS : VARIANTS)[kind];

export const vehicleOf = (seller: Seller, kind: VehicleKind): object => {
  const [cab, auto] = seller.habits.has('misspellsCategories')
    ? ['CABS', 'AUTO-RICKSHAW']
    : ['CAB', 'AUTO_RICKSHAW'];
  const variant = getVariant(seller, kind);
  return variant ? { category: kind === 'auto' ? auto : cab, variant } : { category: 'OTHER' };
};

export const money = (rupees: unknown): string =>
  typeof rupees === 'number' ? rupees.toFixed(2) : 'N/A';

export const itemOf = (
  id: string,
  fulfillmentId: string,
  { vehicleClass, fareMin, fareMax }: Offer,
): object => ({
  id,
  descriptor: { code: 'RIDE', name: vehicleClass },
  fulfillment_ids: [fulfillmentId],
  price: {
    currency: 'INR',
    value: money(fareMin),
    minimum_value: money(fareMin),
    maximum_value: money(fareMax),
  },
});

export const catalogFulfillmentId = (itemId: string): string => `for-${itemId}`;

interface Listing {
  offer: Offer;
  fulfillment?: object;
  categoryId?: string;
}

/** Listings that the rider must never be shown. */
const decoysOf = ({ habits }: Seller, offer: Offer | undefined): Listing[] => {
  if (!offer || !(offer.fareMin > 0)) return [];
  if (habits.has('repeatsClasses'))
    return [{ offer: { ...offer, fareMin: offer.fareMin * 2, fareMax: offer.fareMax * 2 } }];
  const cheap = { ...offer, fareMin: 9, fareMax: 9 };
  if (habits.has('listsUnbookableItems')) {
    return [
      { offer: cheap, fulfillment: { type: 'RIDE_OTP' } },
      { offer: cheap, fulfillment: { type: 'INTER_CITY' } },
      { offer: cheap, categoryId: 'rentals' },
    ];
  }
  if (!habits.has('listsBikesAndRanks')) return [];
  return [
    { offer: cheap, fulfillment: { type: 'SELF_PICKUP' } },
    {
      offer: { ...cheap, vehicleClass: 'Bike' },
      fulfillment: { vehicle: { category: 'TWO_WHEELER' } },
    },
  ];
};

/** Returns `offers` followed by the decoys. An item's id is its index in the result. */
export const createListings = (seller: Seller, offers: Offer[]): Listing[] => [
  ...offers.map(offer => ({ offer })),
  ...decoysOf(seller, offers[0]),
];

export const catalogOf = (seller: Seller, offers: Offer[]): object => {
  const listings = createListings(seller, offers);
  const hasCategories = seller.version === '2.1.0';
  const provider = {
    id: PROVIDER_ID,
    categories: hasCategories ? CATEGORIES : undefined,
    items: listings.map(({ offer, categoryId = 'trips' }, index) => ({
      ...itemOf(`${index}`, catalogFulfillmentId(`${index}`), offer),
      category_ids: hasCategories ? [categoryId] : undefined,
    })),
    fulfillments: listings.map(({ offer, fulfillment }, index) => ({
      id: catalogFulfillmentId(`${index}`),
      type: 'DELIVERY',
      vehicle: vehicleOf(seller, offer.vehicleKind),
      ...fulfillment,
    })),
  };
  return { descriptor: { name: profileOf(seller.partnerId).name }, providers: [provider] };
};
