import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { SECOND_MS } from '@kitna/core';
import type { StdArea } from '../../places/cityFile';
import { withDeadline } from '../../platform/deadline';
import type { PartnerCall, PartnerOffer, Search } from '../adapter';
import { cityCodeAt } from './cityCode';
import { postAndListen, type Inbox } from './inbox';
import { envelopeFor, searchRequest } from './messages';
import type { Network } from './network';
import { createSellerError, type Transaction } from './protocol';
import type { CatalogOffer } from './readers/catalog';
import type { RideNotes } from './session';
import type { SellerAnswer } from './store';

/** Nothing marks a seller's last catalog, and its cabs may come just after its autos. */
const NEXT_CATALOG_MS = SECOND_MS / 2;

interface GatewaySearch {
  transaction: Transaction;
  inbox: Inbox;
}

const gatewaySearches = new WeakMap<Search, Promise<GatewaySearch>>();
let towns: StdArea[] | undefined;

const searchGateway = async (
  { config }: Network,
  riderId: string,
  { trip, city, signal }: Search,
): Promise<GatewaySearch> => {
  towns ??= (await import('../../places/cityFile')).readStdAreaFile(
    join(__dirname, 'std-areas.csv'),
  );
  const transaction = {
    transactionId: randomUUID(),
    cityCode: cityCodeAt(trip.pickup, city, towns),
  };
  const envelope = envelopeFor(config, transaction, searchRequest(config, trip));
  const inbox = await postAndListen(config, {
    riderId,
    url: config.gatewayUrl,
    envelope,
    until: signal,
  });
  return { transaction, inbox };
};

const offersFrom = async (
  inbox: Inbox,
  { partner, signal }: PartnerCall,
  { trip }: Search,
): Promise<CatalogOffer[]> => {
  const isSellers = (answer: SellerAnswer): boolean => answer.sellerId === partner.externalId;
  const wanted = ({ offers = [] }: SellerAnswer): CatalogOffer[] =>
    offers.filter(offer => offer.rideType === trip.rideType);

  const [first] = await inbox(isSellers, signal);
  const catalogs = await withDeadline(NEXT_CATALOG_MS, soon =>
    inbox(answer => isSellers(answer) && wanted(answer).length > 0, soon),
  ).catch(() => {
    if (first.errorCode) throw createSellerError(first.errorCode);
    if (!first.offers) throw new Error('The seller answered with no catalog');
    return [];
  });
  return catalogs.flatMap(wanted);
};

/** One seller's share of the one gateway search that serves the whole comparison. */
export const quote = async (
  network: Network,
  call: PartnerCall,
  search: Search,
): Promise<PartnerOffer[]> => {
  if (search.trip.rideType !== 'cab' && search.trip.rideType !== 'auto') return [];
  const shared = gatewaySearches.get(search) ?? searchGateway(network, call.riderId, search);
  gatewaySearches.set(search, shared);

  const { transaction, inbox } = await shared;
  const offers = await offersFrom(inbox, call, search);
  return offers.map(({ ids, vehicle, ...offer }) => ({
    ...offer,
    ref: { transaction, ids, vehicle } satisfies RideNotes,
  }));
};
