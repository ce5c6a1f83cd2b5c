import {
  QUOTE_LIFETIME_MS,
  SECOND_MS,
  fitsRideType,
  offerId,
  toIso,
  type Partner,
  type PricedQuote,
  type RideType,
  type UnavailableReason,
} from '@kitna/core';
import pTimeout, { TimeoutError } from 'p-timeout';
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
import { createPartnerCall } from '../partners/partnerCall';
import { getServedRideTypes } from './search';
import { MAX_OFFERS_PER_PARTNER, filterUsableOffers } from './usableOffers';

/** Leaves the partner most of its own timeout when Firestore does not answer. */
const TOKEN_READ_TIMEOUT_MS = 3 * SECOND_MS;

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

interface QuoteSource {
  partner: Partner;
  adapter: PartnerAdapter;
  search: Search;
}

const createQuotedOffer = (
  { ref = {}, ...offer }: PartnerOffer,
  rideType: RideType,
  { partner, adapter, search }: QuoteSource,
): QuotedOffer => ({
  ref,
  quote: {
    id: offerId(partner.id, offer),
    requestId: search.id,
    partnerId: partner.id,
    partnerName: partner.name,
    status: 'ok',
    rideType,
    paymentMethods: partner.paymentMethods,
    needsLink: partner.needsLink,
    acceptsNote: adapter.acceptsNote,
    expiresAt: toIso(Date.now() + QUOTE_LIFETIME_MS),
    ...offer,
    etaMin: search.trip.scheduledAt ? undefined : offer.etaMin,
  },
});

const createAnswer = (sentOffers: PartnerOffer[], source: QuoteSource): PartnerAnswer => {
  if (!Array.isArray(sentOffers)) return { offers: [], unavailable: 'invalid' };
  const validOffers = filterUsableOffers(sentOffers);
  if (sentOffers.length > 0 && validOffers.length === 0)
    return { offers: [], unavailable: 'invalid' };

  const offers = getServedRideTypes(source.partner, source.search).flatMap(rideType =>
    validOffers
      .filter(offer => fitsRideType(offer.vehicleKind, rideType))
      .slice(0, MAX_OFFERS_PER_PARTNER)
      .map(offer => createQuotedOffer(offer, rideType, source)),
  );
  return offers.length > 0 ? { offers } : { offers, unavailable: 'no_vehicles' };
};

const getUnavailableReason = (error: unknown): UnavailableReason => {
  if (error instanceof TimeoutError) return 'timeout';
  return error instanceof PartnerRefusal ? 'refused' : 'error';
};

/**
 * Asks without the rider's token if it cannot be read in time, or if the partner refuses it: the
 * rider needs a fare to tap in order to relink.
 */
const fetchOffers = async (
  adapter: PartnerAdapter,
  call: PartnerCall,
  search: Search,
): Promise<PartnerOffer[]> => {
  const startTime = Date.now();
  const readToken: PartnerCall['token'] = () =>
    pTimeout(call.token(), { milliseconds: TOKEN_READ_TIMEOUT_MS, message: false });
  const token = call.partner.needsLink ? readToken : call.token;
  try {
    return await adapter.quote({ ...call, token }, search);
  } catch (error) {
    if (!(error instanceof TokenRefusal) || call.signal.aborted) throw error;
    await expireLink(call.riderId, call.partner.id, startTime);
    return adapter.quote({ ...call, token: async () => undefined }, search);
  }
};

/** Returns `partner`'s valid offers, or why it has none. Resolves by the search's timeout. */
export const askPartner = async (
  partner: Partner,
  search: Search,
  { adapters, riderId }: Asker,
): Promise<PartnerAnswer> => {
  const { signal } = search;
  try {
    const adapter = getAdapter(partner, adapters);
    const call = createPartnerCall({ partner, riderId, signal });
    const pendingOffers = fetchOffers(adapter, call, search);
    // `signal` carries the search's timeout, which must hold even if the adapter ignores it.
    const sentOffers = await pTimeout(pendingOffers, { milliseconds: Infinity, signal });
    return createAnswer(sentOffers, { partner, adapter, search });
  } catch (error) {
    return { offers: [], unavailable: getUnavailableReason(error), error };
  }
};
