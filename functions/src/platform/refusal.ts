import { REFUSALS, type RefusalReason } from '@kitna/core';
import { HttpsError } from 'firebase-functions/https';

/** The error that a callable throws to say no. */
export const refusal = (reason: RefusalReason, details: object = {}): HttpsError => {
  const [code, words] = REFUSALS[reason];
  return new HttpsError(code, words, { ...details, reason });
};
