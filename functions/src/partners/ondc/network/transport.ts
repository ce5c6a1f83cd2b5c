import type { Agent } from 'undici';
import * as z from 'zod';
import type { Envelope } from '../mapping/envelope';
import { createSellerError, ERROR_CODES } from '../protocol';
import { code, errorCode, maybe, parseJson } from '../mapping/fields';
import type { OndcConfig } from '../settings';
import { createAuthorization, readSigningKey } from './signing';

/** In either direction. */
export const MAX_BODY_BYTES = 512 * 1024;

let dispatcher: Agent | undefined;

const receiptSchema = z.object({
  message: z.object({ ack: z.object({ status: code }) }),
  error: maybe(errorCode),
});

/** Redirects are not followed, so a request reaches the given address or nobody. */
export const postSignedJson = async (
  { subscriberId, keyId, signingKey }: OndcConfig,
  url: string,
  payload: object,
  signal: AbortSignal,
): Promise<{ status: number; json: unknown }> => {
  const body = Buffer.from(JSON.stringify(payload));
  const signer = { subscriberId, keyId, privateKey: readSigningKey(signingKey()) };
  const headers = {
    'content-type': 'application/json',
    authorization: createAuthorization(body, signer, Date.now()),
  };
  // Loaded here, so that functions which never post do not start slower for it.
  const undici = await import('undici');
  dispatcher ??= new undici.Agent({ maxResponseSize: MAX_BODY_BYTES });
  const response = await undici.request(url, { method: 'POST', headers, body, signal, dispatcher });
  return { status: response.statusCode, json: parseJson(await response.body.text()) };
};

/** Resolves on an ACK. The answer itself comes later, as a callback. */
export const postEnvelope = async (
  config: OndcConfig,
  url: string,
  envelope: Envelope,
  signal: AbortSignal,
): Promise<void> => {
  const { status, json } = await postSignedJson(config, url, envelope, signal);
  const receipt = receiptSchema.safeParse(json).data;
  // Some sellers report an unknown order with a 5xx status.
  const isServerError = status >= 500 && receipt?.error !== ERROR_CODES.noSuchOrder;
  const isRateLimited = status === 429;
  if (!receipt || isServerError || isRateLimited)
    throw new Error(`ONDC ${envelope.context.action} was not acknowledged (HTTP ${status})`);
  if (receipt.message.ack.status !== 'ACK') throw createSellerError(receipt.error ?? 'NACK');
};
