import { offerSchema } from '@kitna/core';
import { MAX_OFFERS_PER_PARTNER, selectCheapestOffers } from '../../../quotes/usableOffers';
import type { CatalogOffer } from './catalog';

/** Under `MAX_DOCUMENT_CHARACTERS`, with room for the JSON around the offers. */
const MAX_CATALOG_CHARACTERS = 290_000;

const TRIP_SERVICES = ['ON_DEMAND_TRIP', 'SCHEDULED_TRIP'] as const;

const selectCheapestTrips = (offers: CatalogOffer[]): CatalogOffer[] =>
  TRIP_SERVICES.flatMap(service =>
    ['cab', 'auto'].flatMap(rideType =>
      selectCheapestOffers(
        offers.filter(
          offer => offer.rideType === rideType && offer.terms.services.includes(service),
        ),
      ),
    ),
  );

/** A catalog is stored in one Firestore document, so its size is limited. */
export const limitOffers = (offers: CatalogOffer[]): CatalogOffer[] => {
  if (offers.length <= MAX_OFFERS_PER_PARTNER) return offers;
  const validOffers = offers.filter(offer => offerSchema.safeParse(offer).success);
  // Rentals of one class differ in their package, so the cheapest does not replace the others.
  const rentals = validOffers.filter(({ terms }) => terms.rental);
  let characterCount = 0;
  return [...new Set([...selectCheapestTrips(validOffers), ...rentals])].filter(offer => {
    characterCount += JSON.stringify(offer).length;
    return characterCount <= MAX_CATALOG_CHARACTERS;
  });
};
