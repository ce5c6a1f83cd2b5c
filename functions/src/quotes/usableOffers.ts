import {
  MAX_ETA_MINUTES,
  getClassKey,
  offerFactsSchema,
  offerSchema,
  omitIfInvalid,
  type Offer,
} from '@kitna/core';
import * as z from 'zod';
import type { PartnerOffer } from '../partners/adapter';

/** For each ride type. */
export const MAX_OFFERS_PER_PARTNER = 50;

const rupees = z.number().transform(Math.round);

/** An invalid fare or class drops the offer. An invalid `etaMin` or `surge` is only omitted. */
const sentOfferSchema = z.looseObject({
  fareMin: rupees,
  fareMax: rupees,
  etaMin: omitIfInvalid(z.number().min(0).max(MAX_ETA_MINUTES).transform(Math.round)),
  surge: omitIfInvalid(z.boolean()),
});

const cheapestFirst = (a: Offer, b: Offer): number =>
  a.fareMin - b.fareMin ||
  a.fareMax - b.fareMax ||
  (a.etaMin ?? MAX_ETA_MINUTES) - (b.etaMin ?? MAX_ETA_MINUTES);

/** Returns the cheapest offer of each kind and class, cheapest first. */
const removeDuplicateClasses = <Candidate extends Offer>(offers: Candidate[]): Candidate[] => {
  const offersByClass = new Map<string, Candidate>();
  for (const offer of [...offers].sort(cheapestFirst)) {
    const classKey = getClassKey(offer);
    if (!offersByClass.has(classKey)) offersByClass.set(classKey, offer);
  }
  return [...offersByClass.values()];
};

export const selectCheapestOffers = <Candidate extends Offer>(offers: Candidate[]): Candidate[] =>
  removeDuplicateClasses(offers).slice(0, MAX_OFFERS_PER_PARTNER);

const parseOffer = (sentOffer: PartnerOffer): PartnerOffer | undefined => {
  const { data: offer } = offerSchema.safeParse(sentOfferSchema.safeParse(sentOffer).data);
  if (!offer) return undefined;
  const facts = offerFactsSchema.parse(sentOffer);
  // A range contradicts the claim of a fixed fare.
  if (facts.isFixedFare && offer.fareMin < offer.fareMax) delete facts.isFixedFare;
  return { ref: sentOffer.ref, ...offer, ...facts };
};

/** A partner's valid offers in whole rupees, cheapest first, one for each kind and class. */
export const filterUsableOffers = (sentOffers: readonly PartnerOffer[]): PartnerOffer[] =>
  removeDuplicateClasses(sentOffers.flatMap(sentOffer => parseOffer(sentOffer) ?? []));
