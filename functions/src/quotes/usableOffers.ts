import { offerId, offerSchema } from '@kitna/core';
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

const cheapestFirst = (a: PartnerOffer, b: PartnerOffer): number =>
  a.fareMin - b.fareMin ||
  a.fareMax - b.fareMax ||
  (a.etaMin ?? MAX_ETA_MINUTES) - (b.etaMin ?? MAX_ETA_MINUTES);

/** A partner's valid offers in whole rupees, cheapest first, one for each kind and class. */
export const usableOffers = (sent: readonly PartnerOffer[], partnerId: string): PartnerOffer[] => {
  const valid = sent.flatMap(offer => {
    const { data } = offerSchema.safeParse(sentOfferSchema.safeParse(offer).data);
    return data ? [{ ...data, ref: offer.ref }] : [];
  });

  const distinct = new Map<string, PartnerOffer>();
  for (const offer of valid.sort(cheapestFirst)) {
    const id = offerId(partnerId, offer);
    if (!distinct.has(id)) distinct.set(id, offer);
  }
  return [...distinct.values()].slice(0, MAX_OFFERS_PER_PARTNER);
};
