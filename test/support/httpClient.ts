// Calls the functions over plain HTTP. Firebase's client cannot send malformed requests, and under
// load it would be the bottleneck.
import { REFUSALS, SECOND_MS, type RefusalReason } from '@kitna/core';
import { request, type Dispatcher } from 'undici';
import * as z from 'zod';
import { functionUrl } from '../../dev/stack/address';
import { parseJson } from '../../functions/src/partners/ondc/mapping/fields';
import { testStack } from './address';

const RESPONSE_TIMEOUT_MS = 45 * SECOND_MS;

export interface HttpRequest {
  /** The function's name, with any further path segments and query string. */
  path: string;
  method?: Dispatcher.HttpMethod;
  headers?: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
  /** From sending the request to the last byte of `body`. */
  durationMs: number;
}

export const sendRequest = async ({ path, ...options }: HttpRequest): Promise<HttpResponse> => {
  const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
  const startTime = performance.now();
  const response = await request(functionUrl(testStack, path), { ...options, signal });
  const body = await response.body.text();
  return { status: response.statusCode, body, durationMs: performance.now() - startTime };
};

/** Wraps `data` in the envelope that callables and task queue functions expect. */
export const createCallRequest = (path: string, data: unknown, idToken?: string): HttpRequest => ({
  path,
  method: 'POST',
  body: JSON.stringify({ data: data ?? null }),
  headers: {
    'content-type': 'application/json',
    ...(idToken && { authorization: `Bearer ${idToken}` }),
  },
});

export const getFunctionName = (path: string): string => path.replace(/\W.*/, '');

const refusalSchema = z.object({
  error: z.object({
    details: z.object({ reason: z.enum(Object.keys(REFUSALS) as RefusalReason[]) }),
  }),
});

export const getRefusalReason = ({ body }: HttpResponse): RefusalReason | undefined =>
  refusalSchema.safeParse(parseJson(body)).data?.error.details.reason;
