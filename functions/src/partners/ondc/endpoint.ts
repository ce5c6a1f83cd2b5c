import { basename } from 'node:path/posix';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { FUNCTION_DEFAULTS } from '../../platform/callable';
import type { AdapterHost, PartnerAdapter } from '../adapter';
import { answerChallenge, siteVerificationPage } from './joining';
import type { Network } from './network';
import { ERROR_CODES } from './protocol';
import { receiveCallback } from './receiving';
import { Rejection } from './rejection';
import { MAX_BODY_BYTES } from './transport';

const CALLBACK = /^on_(search|select|init|confirm|status|track|cancel|update|rating)$/;

const replyTo = async (
  network: Network,
  host: AdapterHost,
  request: Request,
): Promise<string | object> => {
  const action = basename(request.path);
  if (request.method === 'GET' && action === 'ondc-site-verification.html') {
    return siteVerificationPage(network.config);
  }
  const isJoining = action === 'on_subscribe';
  if (request.method !== 'POST' || !(isJoining || CALLBACK.test(action)))
    throw new Rejection(404, 'No such endpoint');

  const { rawBody: body = Buffer.alloc(0) } = request;
  if (body.length > MAX_BODY_BYTES)
    throw new Rejection(413, `The body is over ${MAX_BODY_BYTES} bytes`);
  if (isJoining) return answerChallenge(network.config, body);

  await receiveCallback(network, host, {
    action,
    body,
    authorization: request.get('authorization') ?? '',
  });
  return { message: { ack: { status: 'ACK' } } };
};

const nackFor = ({ status, message }: Rejection): object => ({
  message: { ack: { status: 'NACK' } },
  error: { code: status === 401 ? ERROR_CODES.badSignature : ERROR_CODES.badCallback, message },
});

/** All that the network calls, in one function, so that the subscriber's domain can be given to it whole. */
export const ondcEndpoint = (
  network: Network,
  host: AdapterHost,
  secrets: PartnerAdapter['secrets'],
): HttpsFunction =>
  onRequest({ ...FUNCTION_DEFAULTS, invoker: 'public', secrets }, async (request, response) => {
    try {
      response.send(await replyTo(network, host, request));
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      logger.info('Refused an ONDC request', { status: error.status, reason: error.message });
      response.status(error.status).send(nackFor(error));
    }
  });
