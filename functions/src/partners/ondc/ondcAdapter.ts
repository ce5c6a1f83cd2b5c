import type { PartnerAdapter } from '../adapter';
import { createIssueAdapter } from './complaints/issueAdapter';
import { createIssueHandlers } from './complaints/issueHandlers';
import { bookOrder } from './flows/booking';
import { cancelOrder, getCancellationFee } from './flows/cancelling';
import { followOrder } from './flows/following';
import { rateOrder } from './flows/rating';
import { createCallbackHandlers } from './flows/receiving';
import { fetchOffers } from './flows/search';
import { createSession } from './flows/session';
import { createEndpoint } from './network/endpoint';
import { createRegistry } from './network/registry';
import { ADAPTER_NAME } from './protocol';
import type { OndcConfig } from './settings';
import { deleteRiderRecords } from './storage/deleteRiderRecords';

/** Every seller of cabs, autos and rentals on ONDC. A partner's `externalId` is its `bpp_id`. */
export const ondcAdapter = (
  config: OndcConfig,
  secrets: PartnerAdapter['secrets'] = [],
): PartnerAdapter => {
  const network = { config, registry: createRegistry(config) };
  return {
    quote: (call, search) => fetchOffers(network, call, search),
    book: async (call, order) => bookOrder(config, createSession(network, call), order),
    follow: async call => followOrder(createSession(network, call)),
    cancellationFee: async call => getCancellationFee(createSession(network, call)),
    cancel: async (call, request) => cancelOrder(createSession(network, call), request),
    rate: async (call, rating) => rateOrder(createSession(network, call), rating),
    complaints: createIssueAdapter(network),
    forgetRider: deleteRiderRecords,
    endpoints: host => {
      const handlers = { ...createCallbackHandlers(host), ...createIssueHandlers(host) };
      return { [ADAPTER_NAME]: createEndpoint(network, handlers, secrets) };
    },
    secrets,
  };
};
