import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { PARTNER_TIMEOUT_MS, SECOND_MS, type RideType, type Trip } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import type { StdArea } from '../../../places/cityFile';
import { getServedRideTypes } from '../../../quotes/search';
import type { PartnerCall, PartnerOffer, Search } from '../../adapter';
import type { Answer } from '../mapping/callback';
import { cityCodeAt } from '../mapping/cityCode';
import { createEnvelope } from '../mapping/envelope';
import { createSearchRequest } from '../mapping/requests';
import { getTripOffers, type TripOffer } from '../mapping/tripOffers';
import { ONDC_NEEDS } from '../needs';
import { postAndListen, type Inbox } from '../network/inbox';
import type { Network } from '../network/network';
import { createSellerError, type Transaction } from '../protocol';
import { getAnswerFeed } from '../storage/answerFeed';
import { closeRequest, openRequest, type RequestKey } from '../storage/requests';
import type { SearchAnswer } from '../storage/searches';
import type { RideState } from './rideState';

/** Nothing marks a seller's last catalog, and its cabs may come just after its autos. */
const NEXT_CATALOG_TIMEOUT_MS = SECOND_MS / 2;

interface GatewaySearch {
  trip: Trip;
  transaction: Transaction;
  inbox: Inbox<SearchAnswer>;
  closesAt: number;
}

const gatewaySearches = new WeakMap<Search, Promise<GatewaySearch>>();
let towns: StdArea[] | undefined;

/** Returns a signal that aborts once the search is closed, so no answer is stored with no listener. */
const closeOnAbort = (key: RequestKey, signal: AbortSignal): AbortSignal => {
  signal.throwIfAborted();
  const closed = new AbortController();
  signal.addEventListener('abort', () =>
    closeRequest(key)
      // The search then closes at its deadline.
      .catch((error: unknown) => logger.warn('Could not close an ONDC search', error))
      .finally(() => closed.abort()),
  );
  return closed.signal;
};

const searchGateway = async (
  { config }: Network,
  riderId: string,
  { trip, city, signal }: Search,
): Promise<GatewaySearch> => {
  const closesAt = Date.now() + PARTNER_TIMEOUT_MS;
  towns ??= (await import('../../../places/cityFile')).readStdAreaFile(
    join(__dirname, 'std-areas.csv'),
  );
  const transaction = {
    transactionId: randomUUID(),
    cityCode: cityCodeAt(trip.pickup, city, towns),
  };
  const envelope = createEnvelope(config, transaction, createSearchRequest(config, trip));

  const feed = getAnswerFeed();
  await openRequest(riderId, envelope.context, closesAt, feed.id);
  const posting = {
    url: config.gatewayUrl,
    envelope,
    watch: feed.watchSearch,
    signal: closeOnAbort(envelope.context, signal),
  };
  return { trip, transaction, closesAt, inbox: await postAndListen(config, posting) };
};

const waitForOffers = async (
  { trip, inbox, closesAt }: GatewaySearch,
  { partner, signal }: PartnerCall,
  rideTypes: RideType[],
): Promise<TripOffer[]> => {
  const getAnswers = (): Answer[] =>
    inbox.answers
      .filter(({ sellerId }) => sellerId === partner.externalId)
      .map(item => item.answer);
  const getOffers = (): TripOffer[] =>
    getAnswers()
      .flatMap(({ offers = [] }) => getTripOffers(offers, trip))
      .filter(offer => rideTypes.includes(offer.rideType));
  const hasEveryRideType = (): boolean =>
    new Set(getOffers().map(offer => offer.rideType)).size === rideTypes.length;

  await inbox.waitUntil(() => getAnswers().length > 0, signal);
  // Near the deadline, waiting for a second catalog would lose the first.
  if (!hasEveryRideType() && closesAt - Date.now() > 2 * NEXT_CATALOG_TIMEOUT_MS) {
    const timeout = AbortSignal.timeout(NEXT_CATALOG_TIMEOUT_MS);
    await inbox.waitUntil(hasEveryRideType, timeout).catch(() => undefined);
  }

  const answers = getAnswers();
  const offers = getOffers();
  const errorCode = answers.find(answer => answer.errorCode)?.errorCode;
  if (offers.length === 0 && errorCode) throw createSellerError(errorCode);
  if (answers.every(answer => !answer.offers)) {
    throw new Error('The on_search callback has no message.catalog');
  }
  return offers;
};

/** Returns one seller's offers from the one gateway search that serves the whole comparison. */
export const fetchOffers = async (
  network: Network,
  call: PartnerCall,
  search: Search,
): Promise<PartnerOffer[]> => {
  const rideTypes = getServedRideTypes(call.partner, search).filter(rideType =>
    ONDC_NEEDS.rideTypes.includes(rideType),
  );
  if (rideTypes.length === 0) return [];
  const pendingSearch = gatewaySearches.get(search) ?? searchGateway(network, call.riderId, search);
  gatewaySearches.set(search, pendingSearch);

  const gatewaySearch = await pendingSearch;
  const { transaction } = gatewaySearch;
  const offers = await waitForOffers(gatewaySearch, call, rideTypes);
  return offers.map(({ ids, vehicle, addOns, ...offer }) => {
    const quotedFare = { fareMin: offer.fareMin, fareMax: offer.fareMax };
    const ref: RideState = { transaction, ids, vehicle, quotedFare, ...(addOns && { addOns }) };
    return { ...offer, ref };
  });
};
