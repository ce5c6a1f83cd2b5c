import { kmBetween } from '../geometry';
import { TERMINAL_TO_AIRPORT_KM } from '../place';
import { parseAddress } from '../text/address';
import { FILLER_WORDS } from '../text/wordLists';
import { splitWords } from '../text/words';
import { AddressSearch } from './addressSearch';
import { findDistantMatches, findLocalMatches } from './nameSearch';
import { sortByPoints } from './ranking';
import { toResults, type SearchContext, type SearchResult } from './searchContext';
import { QUALITY } from './terms';

/** When a terminal leads, the other terminals of its airport follow it at once. */
function groupTerminals(results: SearchResult[]): SearchResult[] {
  const first = results[0]?.place;
  if (first?.kind !== 'airport_terminal') return results;
  const isSibling = ({ place }: SearchResult): boolean =>
    place.kind === first.kind && kmBetween(place, first) <= TERMINAL_TO_AIRPORT_KM;
  return [...results.filter(isSibling), ...results.filter(result => !isSibling(result))];
}

/**
 * Reads the text as one name, and then, unless a local name matches to the letter, as an address.
 * A place may be listed more than once.
 */
export function searchText(text: string, context: SearchContext): SearchResult[] {
  const textWords = splitWords(text);
  // The last word stays, since "the" may be the start of "Theni".
  const words = textWords.filter(
    (word, index) => !FILLER_WORDS.has(word) || index === textWords.length - 1,
  );
  const local = findLocalMatches(words, context);
  const { prominent, obscure } = findDistantMatches(words, context);
  const isLocalName = local.some(({ quality }) => quality >= QUALITY.shortestPrefix);
  const addressSearch = isLocalName ? undefined : new AddressSearch(parseAddress(text), context);
  const byAddress = addressSearch?.listResults() ?? [];
  const isUnanswered = local.length === 0 && byAddress.length === 0;
  const byName = sortByPoints([...local, ...prominent, ...(isUnanswered ? obscure : [])]);
  const results = [...toResults(byName, false), ...byAddress];
  if (results.length === 0 && addressSearch) return addressSearch.listTownResults();
  return groupTerminals(results);
}
