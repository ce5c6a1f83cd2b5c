import type { Offer, VehicleKind } from '@kitna/core';
import { profileOf } from '../partners/roster';
import { behaviourOf } from '../partners/scenarios';
import { buildOffers } from '../partners/tariffs';
import { createItemDetails, createRouteEstimate, getCapacity } from './catalogDetails';
import { getTrip, isRental, type Deal } from './deals';
import { formatMoney } from './fields';
import type { Category } from './requests';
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

export const PROVIDER_ID = 'fleet-1';

/** A search names no ride type, so a seller lists all that it has. A scenario's may be anything. */
export const listDealOffers = (deal: Deal): Offer[] => {
  const { partnerId } = deal.seller;
  const behaviour = behaviourOf(deal.riderId, partnerId);
  const hasOneList = behaviour.quotes !== undefined || isRental(deal);
  const rideTypes = hasOneList ? (['cab'] as const) : profileOf(partnerId).rideTypes;
  const dealWithoutAddOns = { ...deal, addOnCounts: {} };
  return rideTypes
    .filter(rideType => rideType === 'cab' || rideType === 'auto')
    .flatMap(rideType => buildOffers(partnerId, getTrip(dealWithoutAddOns, rideType), behaviour))
    .map(offer => ({ ...offer }));
};

export const getVariant = ({ habits }: Seller, kind: VehicleKind): string | undefined =>
  (habits.has('requiresOwnVariant') ? OWN_VARIANTS : VARIANTS)[kind];

export const buildVehicle = (seller: Seller, kind: VehicleKind): object => {
  const [cab, auto] = seller.habits.has('misspellsCategories')
    ? ['CABS', 'AUTO-RICKSHAW']
    : ['CAB', 'AUTO_RICKSHAW'];
  const variant = getVariant(seller, kind);
  return variant ? { category: kind === 'auto' ? auto : cab, variant } : { category: 'OTHER' };
};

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
    value: formatMoney(fareMin),
    minimum_value: formatMoney(fareMin),
    maximum_value: formatMoney(fareMax),
  },
});

export const catalogFulfillmentId = (itemId: string): string => `for-${itemId}`;

interface Listing {
  offer: Offer;
  fulfillment?: object;
  category?: Category;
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
      { offer: cheap, category: 'ON_DEMAND_RENTAL' },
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

export const buildCatalog = (deal: Deal, offers: Offer[]): object => {
  const { seller } = deal;
  const listings = createListings(seller, offers);
  const hasCategories = seller.version === '2.1.0';
  const categoryCodes = new Set(listings.map(({ category = deal.category }) => category));
  const categories = [...categoryCodes].map(code => ({
    id: code.toLowerCase(),
    descriptor: { code },
  }));
  const provider = {
    id: PROVIDER_ID,
    categories: hasCategories ? categories : undefined,
    items: listings.map(({ offer, category = deal.category }, index) => ({
      ...itemOf(`${index}`, catalogFulfillmentId(`${index}`), offer),
      ...createItemDetails(deal, offer),
      category_ids: hasCategories ? [category.toLowerCase()] : undefined,
    })),
    fulfillments: listings.map(({ offer, fulfillment }, index) => ({
      id: catalogFulfillmentId(`${index}`),
      type: 'DELIVERY',
      vehicle: { ...buildVehicle(seller, offer.vehicleKind), capacity: getCapacity(seller, offer) },
      tags: createRouteEstimate(seller, offer),
      ...fulfillment,
    })),
  };
  return { descriptor: { name: profileOf(seller.partnerId).name }, providers: [provider] };
};
