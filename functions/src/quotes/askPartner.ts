import {
  QUOTE_LIFETIME_MS,
  offerId,
  toIso,
  type Offer,
  type Partner,
  type PricedQuote,
  type UnavailableReason,
} from '@kitna/core';
import {
  PartnerRefusal,
  TokenRefusal,
  getAdapter,
  type AdapterData,
  type Adapters,
  type PartnerAdapter,
  type PartnerCall,
  type PartnerOffer,
  type Search,
} from '../partners/adapter';
import { expireLink } from '../partners/linkStore';
import { partnerCall } from '../partners/partnerCall';
import { DeadlinePassed, runUntilAborted } from '../platform/deadline';
import { usableOffers } from './usableOffers';

export interface Asker {
  adapters: Adapters;
  riderId: string;
}

export interface QuotedOffer {
  quote: PricedQuote;
  /** What the adapter needs to book it. It never leaves the server. */
  ref: AdapterData;
}

export interface PartnerAnswer {
  offers: QuotedOffer[];
  /** Why there are no offers. */
  unavailable?: UnavailableReason;
  /** What the adapter threw. Its message may quote the rider's stops, so it is never logged. */
  error?: unknown;
}

const createAnswer = (sent: PartnerOffer[], partner: Partner, search: Search): PartnerAnswer => {
  if (!Array.isArray(sent)) return { offers: [], unavailable: 'invalid' };
  if (sent.length === 0) return { offers: [], unavailable: 'no_vehicles' };

  const expiresAt = toIso(Date.now() + QUOTE_LIFETIME_MS);
  const createQuote = (offer: Offer): PricedQuote => ({
    id: offerId(partner.id, offer),
    requestId: search.id,
    partnerId: partner.id,
    partnerName: partner.name,
    status: 'ok',
    rideType: search.trip.rideType,
    vehicleClass: offer.vehicleClass,
    vehicleKind: offer.vehicleKind,
    fareMin: offer.fareMin,
    fareMax: offer.fareMax,
    surge: offer.surge,
    etaMin: search.trip.scheduledAt ? undefined : offer.etaMin,
    paymentMethods: partner.paymentMethods,
    needsLink: partner.needsLink,
    expiresAt,
  });
  const offers = usableOffers(sent).map(offer => ({
    quote: createQuote(offer),
    ref: offer.ref ?? {},
  }));
  return offers.length > 0 ? { offers } : { offers, unavailable: 'invalid' };
};

const reasonFor = (error: unknown): UnavailableReason => {
  if (error instanceof DeadlinePassed) return 'timeout';
  return error instanceof PartnerRefusal ? 'refused' : 'error';
};

/** After a refused token it asks without one: the rider needs a fare to tap in order to relink. */
const fetchOffers = (
  adapter: PartnerAdapter,
  call: PartnerCall,
  search: Search,
): Promise<PartnerOffer[]> => {
  const askedAt = Date.now();
  return adapter.quote(call, search).catch(async (error: unknown) => {
    if (!(error instanceof TokenRefusal) || call.signal.aborted) throw error;
    await expireLink(call.riderId, call.partner.id, askedAt);
    return adapter.quote({ ...call, token: async () => undefined }, search);
  });
};

/** One partner's checked offers, or why it has none, within the timeout whatever it does. */
export const askPartner = async (
  partner: Partner,
  search: Search,
  { adapters, riderId }: Asker,
): Promise<PartnerAnswer> => {
  try {
    const adapter = getAdapter(partner, adapters);
    const call = partnerCall({ partner, riderId, signal: search.signal });
    const sent = await runUntilAborted(search.signal, () => fetchOffers(adapter, call, search));
    return createAnswer(sent, partner, search);
  } catch (error) {
    return { offers: [], unavailable: reasonFor(error), error };
  }
};
