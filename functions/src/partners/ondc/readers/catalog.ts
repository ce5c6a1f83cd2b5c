import { offerSchema, type Offer, type RideType, type VehicleKind } from '@kitna/core';
import * as z from 'zod';
import { MAX_OFFERS_PER_PARTNER, selectCheapestOffers } from '../../../quotes/usableOffers';
import type { OrderIds, Vehicle } from '../protocol';
import { code, fare, id, listOf, maybe, text } from './fields';

export interface CatalogOffer extends Offer {
  rideType: RideType;
  ids: OrderIds;
  vehicle: Vehicle;
}

const CATEGORIES: Partial<Record<string, Vehicle['category']>> = {
  CAB: 'CAB',
  CABS: 'CAB',
  AUTO_RICKSHAW: 'AUTO_RICKSHAW',
};

const VARIANT_KINDS: Partial<Record<string, VehicleKind>> = {
  HATCHBACK: 'mini',
  SEDAN: 'sedan',
  SUV: 'suv',
  AUTO_RICKSHAW: 'auto',
};

/** A cab of no stated size is shown as the smallest, so that the picture promises nothing. */
const CATEGORY_DEFAULTS = {
  CAB: { rideType: 'cab', kind: 'mini', name: 'Cab' },
  AUTO_RICKSHAW: { rideType: 'auto', kind: 'auto', name: 'Auto' },
} as const;

const providerSchema = z.object({
  id,
  items: listOf(
    z.object({
      id,
      descriptor: maybe(z.object({ name: text })),
      price: fare.catch({ fareMin: 0, fareMax: 0 }),
      fulfillment_ids: listOf(id),
    }),
  ),
  fulfillments: listOf(
    z.object({
      id,
      type: maybe(code),
      vehicle: z.object({ category: code, variant: maybe(code) }),
    }),
  ),
});
type Provider = z.infer<typeof providerSchema>;

const offerOf = (provider: Provider, item: Provider['items'][number]): CatalogOffer | undefined => {
  // SELF_PICKUP is a taxi rank: no driver comes to the rider.
  const fulfillment = provider.fulfillments.find(
    candidate => item.fulfillment_ids.includes(candidate.id) && candidate.type !== 'SELF_PICKUP',
  );
  const category = fulfillment && CATEGORIES[fulfillment.vehicle.category];
  if (!category) return undefined;
  const { variant = '' } = fulfillment.vehicle;
  const statedKind = VARIANT_KINDS[variant];
  const defaults = CATEGORY_DEFAULTS[category];
  return {
    vehicleClass: item.descriptor?.name ?? defaults.name,
    vehicleKind: statedKind ?? defaults.kind,
    ...item.price,
    surge: false,
    rideType: defaults.rideType,
    ids: { providerId: provider.id, itemId: item.id, fulfillmentId: fulfillment.id },
    vehicle: statedKind ? { category, variant } : { category },
  };
};

/** Every seller's answer to a search shares one Firestore document, so its size is limited. */
const limitOffers = (offers: CatalogOffer[]): CatalogOffer[] => {
  if (offers.length <= MAX_OFFERS_PER_PARTNER) return offers;
  return Object.values(CATEGORY_DEFAULTS).flatMap(({ rideType }) =>
    selectCheapestOffers(
      offers.filter(offer => offer.rideType === rideType && offerSchema.safeParse(offer).success),
    ),
  );
};

/** The cabs and autos in an `on_search`. */
export const catalogSchema = z
  .object({ providers: listOf(providerSchema) })
  .transform(({ providers }) =>
    providers.flatMap(provider => provider.items.flatMap(item => offerOf(provider, item) ?? [])),
  )
  .transform(limitOffers);
