import {
  REGION,
  requestSchemas,
  withoutUndefined,
  type CallableName,
  type CheckedRequestOf,
  type Replies,
} from '@kitna/core';
import { onCall, type CallableOptions, type HttpsFunction } from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import * as z from 'zod';
import { refusal } from './refusal';
import { requirePlainData } from './requirePlainData';

const MAX_REQUEST_CHARACTERS = 16_384;

export const FUNCTION_DEFAULTS = {
  region: REGION,
  // Rates are counted in each instance's memory, so this cap also bounds a rider's total rate.
  maxInstances: 20,
  // An instance serves 80 requests at once, and the code alone takes a third of the default.
  memory: '512MiB',
} as const;

export const CALLS_PER_MINUTE: Record<CallableName, number> = {
  ensureUser: 20,
  getQuotes: 30,
  placeSearch: 240,
  nearbyVehicles: 30,
  linkPartner: 10,
  unlinkPartner: 10,
  bookRide: 20,
  cancelRide: 20,
  keepRide: 20,
  closeRide: 10,
  rateRide: 20,
  createShareLink: 20,
  getHelpOptions: 30,
  raiseComplaint: 20,
  decideComplaint: 20,
  deleteAccount: 5,
};

interface Caller {
  riderId: string;
  isStreaming: boolean;
  /** Streams `chunk` without waiting for the write. It does nothing unless `isStreaming`. */
  sendChunk: (chunk: object) => void;
}

type Handler<Name extends CallableName> = (
  request: CheckedRequestOf<Name>,
  caller: Caller,
) => Promise<Replies[Name]>;

const readRequest = <Name extends CallableName>(
  name: Name,
  data: unknown,
): CheckedRequestOf<Name> => {
  const text = JSON.stringify(data ?? {});
  if (text.length > MAX_REQUEST_CHARACTERS) {
    throw refusal('invalid_input', { cause: `Over ${MAX_REQUEST_CHARACTERS} characters` });
  }
  // Firebase's client sends an undefined field as null.
  const withoutNulls: unknown = JSON.parse(text, (_key, value: unknown) => value ?? undefined);
  const parsed = requestSchemas[name].safeParse(withoutNulls);
  if (!parsed.success) throw refusal('invalid_input', { cause: z.prettifyError(parsed.error) });
  return parsed.data as CheckedRequestOf<Name>;
};

/** The one way to declare a callable: it checks sign-in, the rider's rate and the input. */
export const callable = <Name extends CallableName>(
  name: Name,
  options: CallableOptions,
  handle: Handler<Name>,
): HttpsFunction => {
  const limiter = new RateLimiterMemory({ points: CALLS_PER_MINUTE[name], duration: 60 });
  const checked = onCall({ ...FUNCTION_DEFAULTS, ...options }, async (request, response) => {
    const { auth, data, acceptsStreaming, rawRequest } = request;
    // Firebase sets no Content-Type on a stream, so iOS would buffer 512 bytes for MIME sniffing.
    if (acceptsStreaming) rawRequest.res?.type('text/event-stream');
    if (!auth?.uid) throw refusal('signed_out');
    await limiter.consume(auth.uid).catch(() => {
      throw refusal('rate_limited');
    });
    const reply = await handle(readRequest(name, data), {
      riderId: auth.uid,
      isStreaming: acceptsStreaming,
      // A write fails only if the client has disconnected.
      sendChunk: chunk => void response?.sendChunk(chunk).catch(() => false),
    });
    return withoutUndefined(reply);
  });
  return requirePlainData(checked);
};
