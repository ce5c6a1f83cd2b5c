import { getClassKey, offerSchema, type Offer } from '@kitna/core';
import * as z from 'zod';
import type { PartnerOffer } from '../partners/adapter';

export const MAX_OFFERS_PER_PARTNER = 50;
const MAX_ETA_MINUTES = 24 * 60;

const rupees = z.number().transform(Math.round);

/** A bad fare or class spoils an offer; a bad ETA or surge flag is only left out. */
const sentOfferSchema = z.looseObject({
  fareMin: rupees,
  fareMax: rupees,
  etaMin: z.number().min(0).max(MAX_ETA_MINUTES).transform(Math.round).optional().catch(undefined),
  surge: z.boolean().optional().catch(undefined),
});

const cheapestFirst = (a: Offer, b: Offer): number =>
  a.fareMin - b.fareMin ||
  a.fareMax - b.fareMax ||
  (a.etaMin ?? MAX_ETA_MINUTES) - (b.etaMin ?? MAX_ETA_MINUTES);

/** Returns the cheapest offer of each kind and class, cheapest first, up to the limit. */
export const selectCheapestOffers = <Candidate extends Offer>(offers: Candidate[]): Candidate[] => {
  const offersByClass = new Map<string, Candidate>();
  for (const offer of [...offers].sort(cheapestFirst)) {
    const classKey = getClassKey(offer);
    if (!offersByClass.has(classKey)) offersByClass.set(classKey, offer);
  }
  return [...offersByClass.values()].slice(0, MAX_OFFERS_PER_PARTNER);
};

/** A partner's valid offers in whole rupees, cheapest first, one for each kind and class. */
export const usableOffers = (sent: readonly PartnerOffer[]): PartnerOffer[] =>
  selectCheapestOffers(
    sent.flatMap(offer => {
      const { data } = offerSchema.safeParse(sentOfferSchema.safeParse(offer).data);
      return data ? [{ ...data, ref: offer.ref }] : [];
    }),
  );
