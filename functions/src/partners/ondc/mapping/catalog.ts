import { offerSchema, type Offer, type RideType } from '@kitna/core';
import * as z from 'zod';
import { MAX_OFFERS_PER_PARTNER, selectCheapestOffers } from '../../../quotes/usableOffers';
import type { OrderIds, Vehicle } from '../protocol';
import { code, fare, id, listOf, maybe, text } from './fields';
import { getVehicleClass, getVehicleKind } from './vehicle';

export interface CatalogOffer extends Offer {
  rideType: RideType;
  ids: OrderIds;
  vehicle: Vehicle;
}

const VEHICLE_CATEGORIES: Partial<Record<string, Vehicle['category']>> = {
  CAB: 'CAB',
  CABS: 'CAB',
  AUTO_RICKSHAW: 'AUTO_RICKSHAW',
};

const RIDE_TYPES_BY_CATEGORY = { CAB: 'cab', AUTO_RICKSHAW: 'auto' } as const;

/**
 * Matches a category, fulfillment type or item descriptor that is not an ordinary trip.
 * SELF_PICKUP and RIDE_OTP are taxi ranks, where no driver comes to the rider.
 */
const OTHER_SERVICE = /SELF_PICKUP|RIDE_OTP|INTER[_ -]?CITY|RENTAL|SCHEDULED/i;

const itemSchema = z.object({
  id,
  descriptor: maybe(z.object({ name: maybe(text), code: maybe(code) })),
  price: fare.catch({ fareMin: 0, fareMax: 0 }),
  fulfillment_ids: listOf(id),
  category_ids: listOf(id),
});
type Item = z.infer<typeof itemSchema>;

const providerSchema = z.object({
  id,
  categories: listOf(z.object({ id, descriptor: z.object({ code }) })),
  items: listOf(itemSchema),
  fulfillments: listOf(
    z.object({ id, type: maybe(code), vehicle: z.object({ category: code, variant: maybe(id) }) }),
  ),
});
type Provider = z.infer<typeof providerSchema>;

/** An item that names none of its provider's categories belongs to all of them. */
const getCategoryCodes = ({ categories }: Provider, item: Item): string[] => {
  // A provider that lists no categories may use their codes as ids.
  if (categories.length === 0) return item.category_ids;
  const ownCategories = categories.filter(category => item.category_ids.includes(category.id));
  return (ownCategories.length > 0 ? ownCategories : categories).map(
    ({ descriptor }) => descriptor.code,
  );
};

const isOtherService = (serviceCode = ''): boolean => OTHER_SERVICE.test(serviceCode);

const isOrdinaryTrip = (provider: Provider, item: Item): boolean => {
  if ([item.descriptor?.code, item.descriptor?.name].some(isOtherService)) return false;
  const categoryCodes = getCategoryCodes(provider, item);
  return categoryCodes.length === 0 || !categoryCodes.every(isOtherService);
};

const createOffer = (provider: Provider, item: Item): CatalogOffer | undefined => {
  const fulfillment = provider.fulfillments.find(
    candidate => item.fulfillment_ids.includes(candidate.id) && !isOtherService(candidate.type),
  );
  const category = fulfillment && VEHICLE_CATEGORIES[fulfillment.vehicle.category];
  if (!category || !isOrdinaryTrip(provider, item)) return undefined;
  const vehicle = { category, variant: fulfillment.vehicle.variant };
  return {
    vehicleClass: getVehicleClass(vehicle, item.descriptor?.name),
    vehicleKind: getVehicleKind(vehicle, item.descriptor?.name),
    ...item.price,
    surge: false,
    rideType: RIDE_TYPES_BY_CATEGORY[category],
    ids: { providerId: provider.id, itemId: item.id, fulfillmentId: fulfillment.id },
    vehicle,
  };
};

/** A catalog is stored in one Firestore document, so its size is limited. */
const limitOffers = (offers: CatalogOffer[]): CatalogOffer[] => {
  if (offers.length <= MAX_OFFERS_PER_PARTNER) return offers;
  return Object.values(RIDE_TYPES_BY_CATEGORY).flatMap(rideType =>
    selectCheapestOffers(
      offers.filter(offer => offer.rideType === rideType && offerSchema.safeParse(offer).success),
    ),
  );
};

/** The cabs and autos in an `on_search` that can be booked for an ordinary trip. */
export const catalogSchema = z
  .object({ providers: listOf(providerSchema) })
  .transform(({ providers }) =>
    providers.flatMap(provider =>
      provider.items.flatMap(item => createOffer(provider, item) ?? []),
    ),
  )
  .transform(limitOffers);
