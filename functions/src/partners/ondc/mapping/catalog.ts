import type { Offer, RideType } from '@kitna/core';
import * as z from 'zod';
import type { OrderIds, Vehicle } from '../protocol';
import { cancellationTerms, feeLimitsSchema, getFeeLimits } from './cancellationTerms';
import { limitOffers } from './catalogLimit';
import { code, decimal, fare, id, listOf, maybe, tags, text } from './fields';
import { getRateCard, getRouteFacts } from './offerFacts';
import { catalogAddOns, getRentalTerms, rentalTermsSchema } from './rentalPackage';
import { getItemServices, isBookableFulfillment, SERVICES } from './service';
import { getVehicleClass, getVehicleKind } from './vehicle';

/** A callback is parsed without its search, so `getTripOffers` applies these terms afterwards. */
export const offerTermsSchema = z.object({
  services: z.array(z.enum(SERVICES)),
  rental: rentalTermsSchema.optional(),
  feeLimits: feeLimitsSchema.optional(),
});

export interface CatalogOffer extends Offer {
  rideType: RideType;
  ids: OrderIds;
  vehicle: Vehicle;
  terms: z.infer<typeof offerTermsSchema>;
}

const VEHICLE_CATEGORIES: Partial<Record<string, Vehicle['category']>> = {
  CAB: 'CAB',
  CABS: 'CAB',
  AUTO_RICKSHAW: 'AUTO_RICKSHAW',
};

const RIDE_TYPES_BY_CATEGORY = { CAB: 'cab', AUTO_RICKSHAW: 'auto' } as const;

const itemSchema = z.object({
  id,
  descriptor: maybe(z.object({ name: maybe(text), code: maybe(code) })),
  price: fare.catch({ fareMin: 0, fareMax: 0 }),
  fulfillment_ids: listOf(id),
  category_ids: listOf(id),
  add_ons: catalogAddOns,
  cancellation_terms: cancellationTerms,
  tags,
});
type Item = z.infer<typeof itemSchema>;

const fulfillmentSchema = z.object({
  id,
  type: maybe(code),
  vehicle: z.object({ category: code, variant: maybe(id), capacity: maybe(decimal) }),
  tags,
});

const providerSchema = z.object({
  id,
  categories: listOf(z.object({ id, descriptor: z.object({ code }) })),
  items: listOf(itemSchema),
  fulfillments: listOf(fulfillmentSchema),
  cancellation_terms: cancellationTerms,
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

const getOfferTerms = (provider: Provider, item: Item): CatalogOffer['terms'] => {
  const itemLabel = [item.descriptor?.code, item.descriptor?.name].join();
  const hasOwnTerms = item.cancellation_terms.length > 0;
  return {
    services: getItemServices(getCategoryCodes(provider, item), itemLabel),
    rental: getRentalTerms(item.tags, item.add_ons),
    feeLimits: getFeeLimits((hasOwnTerms ? item : provider).cancellation_terms),
  };
};

const createOffer = (provider: Provider, item: Item): CatalogOffer | undefined => {
  const fulfillment = provider.fulfillments.find(
    candidate =>
      item.fulfillment_ids.includes(candidate.id) && isBookableFulfillment(candidate.type),
  );
  const category = fulfillment && VEHICLE_CATEGORIES[fulfillment.vehicle.category];
  const terms = getOfferTerms(provider, item);
  if (!category || terms.services.length === 0) return undefined;
  const vehicle = { category, variant: fulfillment.vehicle.variant };
  return {
    vehicleClass: getVehicleClass(vehicle, item.descriptor?.name),
    vehicleKind: getVehicleKind(vehicle, item.descriptor?.name),
    ...item.price,
    surge: false,
    seats: fulfillment.vehicle.capacity,
    ...getRouteFacts(fulfillment.tags),
    details: getRateCard(item.tags, terms.rental),
    rideType: RIDE_TYPES_BY_CATEGORY[category],
    ids: { providerId: provider.id, itemId: item.id, fulfillmentId: fulfillment.id },
    vehicle,
    terms,
  };
};

/** The cabs and autos in an `on_search` that can be booked for any of `SERVICES`. */
export const catalogSchema = z
  .object({ providers: listOf(providerSchema) })
  .transform(({ providers }) =>
    providers.flatMap(provider =>
      provider.items.flatMap(item => createOffer(provider, item) ?? []),
    ),
  )
  .transform(limitOffers);
