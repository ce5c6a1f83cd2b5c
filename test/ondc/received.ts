import { parseAnswer } from '../../functions/src/partners/ondc/mapping/callback';
import type { CatalogOffer } from '../../functions/src/partners/ondc/mapping/catalog';
import { getTripOffers } from '../../functions/src/partners/ondc/mapping/tripOffers';
import { filterUsableOffers } from '../../functions/src/quotes/usableOffers';
import { SEARCH_CASES } from './itemMisreads';
import { isSupportedVersion, type LoggedCallback } from './logs';
import { findMisreads } from './misreads';

export interface Reading {
  file: string;
  problem?: string;
  [field: string]: unknown;
}

/** `quotes` are for an ordinary trip. `otherSearches` has each other search that gets a quote. */
const createCatalogReading = (offers: CatalogOffer[]): object => {
  const [ordinarySearch, ...otherSearches] = SEARCH_CASES.map(searchCase => ({
    category: searchCase.category,
    rentalPackage: searchCase.rentalPackage,
    quotes: filterUsableOffers(getTripOffers(offers, searchCase)),
  }));
  return {
    quotes: ordinarySearch?.quotes,
    otherSearches: otherSearches.filter(({ quotes }) => quotes.length > 0),
  };
};

/** Returns what the adapter reads from a logged callback, with anything that is wrong about it. */
export const createReading = ({ file, action, version, payload }: LoggedCallback): Reading => {
  if (payload === undefined) return { file, action, problem: 'skipped: not valid JSON' };
  if (!isSupportedVersion(version)) {
    return { file, action, problem: `skipped: version ${version} is not supported` };
  }
  const answer = parseAnswer(payload);
  const problem = findMisreads(action, payload, answer).join('; ') || undefined;
  const { offers = [], ...fields } = answer;
  const catalog = action === 'on_search' && createCatalogReading(offers);
  return { file, action, ...catalog, ...fields, problem };
};
