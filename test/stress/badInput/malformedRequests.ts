import type { HttpRequest } from '../../support/httpClient';

const BODIES = ['', 'null', '[]', '"text"', '{}', '{"data":'];
const METHODS = ['GET', 'PUT', 'DELETE'];
const PATH_SUFFIXES = ['/%', '/a/b', '?a[]=1&a[b]=%'];
const HEADERS: Record<string, string>[] = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'application/json; charset=unknown' },
  { 'content-encoding': 'gzip' },
  { authorization: '' },
  { authorization: 'Bearer a.b.c' },
  { authorization: `Signature ${'a="'.repeat(2000)}` },
];

/** Variants of a valid `request`, each with a wrong body, method, path or header. */
export const createMalformedRequests = (request: HttpRequest): HttpRequest[] => [
  ...BODIES.map(body => ({ ...request, method: 'POST', body })),
  ...METHODS.map(method => ({ ...request, method, body: undefined })),
  ...PATH_SUFFIXES.map(suffix => ({ ...request, path: request.path + suffix })),
  ...HEADERS.map(header => ({ ...request, headers: { ...request.headers, ...header } })),
];
