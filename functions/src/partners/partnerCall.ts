import type { PartnerCall } from './adapter';
import { readToken } from './linkStore';

/** The token is read only if the adapter asks for it, so a comparison reads none. */
export const partnerCall = (call: Omit<PartnerCall, 'token'>): PartnerCall => ({
  ...call,
  token: async () =>
    call.partner.needsLink ? readToken(call.riderId, call.partner.id) : undefined,
});
