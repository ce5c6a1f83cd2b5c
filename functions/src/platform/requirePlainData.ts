import type { HttpsFunction } from 'firebase-functions/https';
import { refusal } from './refusal';

const MAX_DEPTH = 8;

const isPlainData = (value: unknown, remainingDepth: number): boolean => {
  if (typeof value !== 'object' || value === null) return true;
  if (remainingDepth === 0 || '@type' in value) return false;
  return Object.values(value).every(child => isPlainData(child, remainingDepth - 1));
};

/**
 * Firebase decodes the `data` of a callable or a task before its handler runs, and responds to deep
 * nesting or an unknown `@type` with an internal error. This rejects both with `invalid_input`.
 */
export const requirePlainData = <Endpoint extends HttpsFunction>(endpoint: Endpoint): Endpoint =>
  new Proxy(endpoint, {
    apply: (handleRequest, _this, [request, response]: Parameters<HttpsFunction>) => {
      if (isPlainData(request.body?.data, MAX_DEPTH)) return handleRequest(request, response);
      const cause = `Send plain JSON, with no @type and at most ${MAX_DEPTH} levels deep`;
      const error = refusal('invalid_input', { cause });
      return response.status(error.httpErrorCode.status).json({ error });
    },
  });
