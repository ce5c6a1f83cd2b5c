// The phone's network. It routes production URLs to the test stack, and reaches no other host.
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { REGION } from '@kitna/core';
import { functionsUrl, urlOf } from '../../../dev/stack/address';
import { testStack } from '../../support/address';

export interface PhoneRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string;
  isCancelled?: boolean;
  /** The app was killed, so it must not receive the request's outcome. */
  isOrphaned?: boolean;
  /** Closes the request's socket. */
  disconnect?: () => void;
}

export interface PhoneResponse {
  status: number;
  headers: Record<string, string>;
  body: AsyncIterable<Uint8Array> | Uint8Array[];
  /** Until this is called, the native half of `fetch` joins the chunks of `body` in a buffer. */
  onStreamingStart?: () => void;
}

type RequestHandler = (request: PhoneRequest) => Promise<PhoneResponse>;

export const FUNCTIONS_ORIGIN = `https://${REGION}-${testStack.project}.cloudfunctions.net`;

const AUTH_URL = urlOf(testStack, 'auth');

const STACK_URLS_BY_ORIGIN: Record<string, string> = {
  'https://identitytoolkit.googleapis.com': `${AUTH_URL}/identitytoolkit.googleapis.com`,
  'https://securetoken.googleapis.com': `${AUTH_URL}/securetoken.googleapis.com`,
  'https://firestore.googleapis.com': urlOf(testStack, 'firestore'),
  [FUNCTIONS_ORIGIN]: functionsUrl(testStack),
};

const resolveStackUrl = (url: string): string => {
  const { origin, hostname } = new URL(url);
  if (hostname === testStack.host) return url;
  const stackUrl = STACK_URLS_BY_ORIGIN[origin];
  if (!stackUrl) throw new Error(`The test network has no route to ${origin}.`);
  return url.replace(origin, stackUrl);
};

export const forwardToStack: RequestHandler = async request => {
  const { url, method, headers, body } = request;
  const httpRequest = createHttpRequest(resolveStackUrl(url), { method, headers, agent: false });
  request.disconnect = () => httpRequest.destroy();
  const [response] = await once(httpRequest.end(body), 'response');
  // A later socket error must reject the body's iterator.
  httpRequest.on('error', error => response.destroy(error));
  return { status: response.statusCode, headers: response.headers, body: response };
};

const handlersByUrl = new Map<string, RequestHandler>();

/** Handles the requests to `url` until the test ends. */
export const interceptRequests = (url: string, handler: RequestHandler): void => {
  handlersByUrl.set(url, handler);
};

const sentRequests: PhoneRequest[] = [];

export const sendRequest: RequestHandler = request => {
  sentRequests.push(request);
  const handleRequest = handlersByUrl.get(request.url) ?? forwardToStack;
  return handleRequest(request);
};

export const cancelRequest = (request: PhoneRequest): void => {
  request.isCancelled = true;
  request.disconnect?.();
};

export const closeConnections = (): void => {
  for (const request of sentRequests.splice(0)) {
    request.isOrphaned = true;
    cancelRequest(request);
  }
};

export const resetNetwork = (): void => handlersByUrl.clear();
