import pTimeout from 'p-timeout';
import type { PartnerCall } from './adapter';
import { readToken } from './linkStore';

/** The token is read only if the adapter asks for it, so a comparison reads none. */
export const partnerCall = (call: Omit<PartnerCall, 'token'>): PartnerCall => ({
  ...call,
  token: async () =>
    call.partner.needsLink ? readToken(call.riderId, call.partner.id) : undefined,
});

/** Aborts the call's signal after `timeoutMs`, and rejects then even if the adapter ignores it. */
export const runPartnerCall = async <Answer>(
  { timeoutMs, ...call }: Pick<PartnerCall, 'partner' | 'riderId'> & { timeoutMs: number },
  ask: (call: PartnerCall) => Promise<Answer>,
): Promise<Answer> => {
  const signal = AbortSignal.timeout(timeoutMs);
  return pTimeout(ask(partnerCall({ ...call, signal })), { milliseconds: Infinity, signal });
};
