import type { PartnerAdapter } from '../adapter';
import { book } from './booking';
import { cancel, cancellationFee } from './cancelling';
import { ondcEndpoint } from './endpoint';
import { followOrder, rate } from './following';
import { ADAPTER_NAME } from './protocol';
import { createRegistry } from './registry';
import { quote } from './search';
import { createSession } from './session';
import type { OndcConfig } from './settings';
import { forgetRider } from './store';

/** Every seller of cabs and autos on ONDC. A partner's `externalId` is its `bpp_id`. */
export const ondcAdapter = (
  config: OndcConfig,
  secrets: PartnerAdapter['secrets'] = [],
): PartnerAdapter => {
  const network = { config, registry: createRegistry(config) };
  return {
    quote: (call, search) => quote(network, call, search),
    book: async (call, order) => book(config, createSession(network, call), call.trip, order),
    follow: async call => followOrder(createSession(network, call)),
    cancellationFee: async call => cancellationFee(createSession(network, call)),
    cancel: async (call, { cause }) => ({
      outcome: 'cancelled',
      ...(await cancel(createSession(network, call), cause)),
    }),
    rate: async (call, rating) => rate(createSession(network, call), rating),
    forgetRider,
    endpoints: host => ({ [ADAPTER_NAME]: ondcEndpoint(network, host, secrets) }),
    secrets,
  };
};
