import type { HttpsFunction } from 'firebase-functions/https';
import { refusal } from './refusal';

const MAX_DEPTH = 8;

const isPlain = (value: unknown, levelsLeft: number): boolean => {
  if (typeof value !== 'object' || value === null) return true;
  if (levelsLeft === 0 || '@type' in value) return false;
  return Object.values(value).every(child => isPlain(child, levelsLeft - 1));
};

/**
 * Firebase decodes a callable's data before any handler sees it, and answers deep nesting or an
 * unknown `@type` with an internal error. This refuses both first.
 */
export const plainDataOnly = (callable: HttpsFunction): HttpsFunction =>
  new Proxy(callable, {
    apply: (serve, _this, [request, response]: Parameters<HttpsFunction>) => {
      if (isPlain(request.body?.data, MAX_DEPTH)) return serve(request, response);
      const cause = `Send plain JSON, with no @type and at most ${MAX_DEPTH} levels deep`;
      const error = refusal('invalid_input', { cause });
      return response.status(error.httpErrorCode.status).json({ error });
    },
  });
