import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { FUNCTION_DEFAULTS } from '../platform/callable';

/** A public HTTP function for an adapter's `endpoints`. `handleRequest` must verify the caller. */
export const createCallbackFunction = (
  options: HttpsOptions,
  handleRequest: (...parameters: Parameters<HttpsFunction>) => Promise<void>,
): HttpsFunction =>
  onRequest({ ...FUNCTION_DEFAULTS, invoker: 'public', ...options }, handleRequest);
