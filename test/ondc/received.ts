import { parseAnswer } from '../../functions/src/partners/ondc/mapping/callback';
import { usableOffers } from '../../functions/src/quotes/usableOffers';
import { isSupportedVersion, type LoggedCallback } from './logs';
import { findMisreads } from './misreads';

export interface Reading {
  file: string;
  problem?: string;
  [field: string]: unknown;
}

/** Returns what the adapter reads from a logged callback, with anything that is wrong about it. */
export const createReading = ({ file, action, version, payload }: LoggedCallback): Reading => {
  if (payload === undefined) return { file, action, problem: 'skipped: not valid JSON' };
  if (!isSupportedVersion(version)) {
    return { file, action, problem: `skipped: version ${version} is not supported` };
  }
  const answer = parseAnswer(payload);
  const problem = findMisreads(action, payload, answer).join('; ') || undefined;
  const { offers = [], ...fields } = answer;
  const quotes = action === 'on_search' ? usableOffers(offers) : undefined;
  return { file, action, quotes, ...fields, problem };
};
