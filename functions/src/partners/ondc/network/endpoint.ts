import { basename } from 'node:path/posix';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { PartnerAdapter } from '../../adapter';
import { createCallbackFunction } from '../../callbackFunction';
import { ERROR_CODES } from '../protocol';
import { answerChallenge, renderSiteVerification } from './joining';
import type { Network } from './network';
import { Rejection } from './rejection';
import { MAX_BODY_BYTES } from './transport';
import { verifyCallback, type VerifiedCallback } from './trust';

/** Resolves for an ACK, and throws a `Rejection` for a NACK. */
export type CallbackHandler = (callback: VerifiedCallback) => Promise<void>;

/** By action, such as `on_search`. */
export type CallbackHandlers = Record<string, CallbackHandler>;

const ENDPOINT_OPTIONS = {
  // A cold start would use up much of a search's 8 s. One instance stays warm, and it accepts a
  // burst of callbacks without waiting for a second instance to start.
  minInstances: 1,
  concurrency: 1000,
  memory: '1GiB',
} as const;

const readBody = ({ rawBody = Buffer.alloc(0) }: Request): Buffer => {
  if (rawBody.length <= MAX_BODY_BYTES) return rawBody;
  throw new Rejection(413, `The body is over ${MAX_BODY_BYTES} bytes`);
};

const handleRequest = async (
  network: Network,
  handlers: CallbackHandlers,
  request: Request,
): Promise<string | object> => {
  const { method } = request;
  const action = basename(request.path);
  if (method === 'GET' && action === 'ondc-site-verification.html') {
    return renderSiteVerification(network.config);
  }
  if (method === 'POST' && action === 'on_subscribe') {
    return answerChallenge(network.config, readBody(request));
  }
  const handleCallback = method === 'POST' && Object.hasOwn(handlers, action) && handlers[action];
  if (!handleCallback) throw new Rejection(404, 'No such endpoint');

  const authorization = request.get('authorization') ?? '';
  const delivery = { action, authorization, body: readBody(request) };
  await handleCallback(await verifyCallback(network, delivery));
  return { message: { ack: { status: 'ACK' } } };
};

const createNack = ({ status, message }: Rejection): object => ({
  message: { ack: { status: 'NACK' } },
  error: { code: status === 401 ? ERROR_CODES.badSignature : ERROR_CODES.badCallback, message },
});

/** One function serves every path, so that the subscriber's whole domain can be routed to it. */
export const createEndpoint = (
  network: Network,
  handlers: CallbackHandlers,
  secrets: PartnerAdapter['secrets'],
): HttpsFunction =>
  createCallbackFunction({ ...ENDPOINT_OPTIONS, secrets }, async (request, response) => {
    try {
      response.send(await handleRequest(network, handlers, request));
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      logger.info('Refused an ONDC request', { status: error.status, reason: error.message });
      response.status(error.status).send(createNack(error));
    }
  });
