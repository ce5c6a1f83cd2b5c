import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { TokenRefusal, type PartnerCall } from './adapter';
import { expireLink, readToken } from './linkStore';

interface CallOptions extends Pick<PartnerCall, 'partner' | 'riderId'> {
  timeoutMs: number;
}

/** `askedAt` is when the call began, in epoch ms. */
export type Reply<Answer> = ({ ok: true; answer: Answer } | { ok: false; error: unknown }) & {
  askedAt: number;
};

/** The token is read only if the adapter asks for it, so a comparison reads none. */
export const createPartnerCall = (call: Omit<PartnerCall, 'token'>): PartnerCall => ({
  ...call,
  token: async () =>
    call.partner.needsLink ? readToken(call.riderId, call.partner.id) : undefined,
});

/** Aborts the call's signal after `timeoutMs`, and rejects then even if the adapter ignores it. */
export const runPartnerCall = async <Answer>(
  { partner, riderId, timeoutMs }: CallOptions,
  ask: (call: PartnerCall) => Promise<Answer>,
): Promise<Answer> => {
  const signal = AbortSignal.timeout(timeoutMs);
  const call = createPartnerCall({ partner, riderId, signal });
  return pTimeout(ask(call), { milliseconds: Infinity, signal });
};

/**
 * Like `runPartnerCall`, but resolves also when the call fails. It logs the failure with
 * `logFields`, and marks the rider's link `expired` if the partner refused its token.
 */
export const tryPartnerCall = async <Answer>(
  options: CallOptions & { logFields: Record<string, string> },
  ask: (call: PartnerCall) => Promise<Answer>,
): Promise<Reply<Answer>> => {
  const { partner, riderId, logFields } = options;
  const askedAt = Date.now();
  try {
    return { ok: true, answer: await runPartnerCall(options, ask), askedAt };
  } catch (error) {
    // Only the type, because partners echo the rider's data in their error messages.
    const errorType = error instanceof Error ? error.constructor.name : typeof error;
    logger.warn('A partner call failed', { ...logFields, partnerId: partner.id, errorType });
    if (error instanceof TokenRefusal) await expireLink(riderId, partner.id, askedAt);
    return { ok: false, error, askedAt };
  }
};
