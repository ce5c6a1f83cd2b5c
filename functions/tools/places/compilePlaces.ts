import { LRUCache } from 'lru-cache';
import { getSound, splitWords } from '../../src/places/text/words';
import { addLabels, type LabelledRow } from './labels';
import { mergeDuplicates } from './mergeDuplicates';
import type { PlaceRow } from './placeFile';

const CACHE_SIZE = 200_000;

/** Merges duplicate rows, and splits their names into the words that search compares. */
export function compilePlaces(rows: PlaceRow[]): LabelledRow[] {
  const nameWords = new LRUCache<string, string[]>({ max: CACHE_SIZE, memoMethod: splitWords });
  const wordKeys = new LRUCache<string, string>({ max: CACHE_SIZE, memoMethod: getWordKey });
  const splitName = (name: string): string[] => nameWords.memo(name);
  const getNameKey = (name: string): string =>
    splitName(name)
      .map(word => wordKeys.memo(word))
      .join('');
  return addLabels(mergeDuplicates(unifyStateSpellings(rows), getNameKey), splitName);
}

/** Short words keep their spelling, or "Block C" would be "Block K". */
function getWordKey(word: string): string {
  const isLongWord = word.length > 3 && /^\p{L}/u.test(word);
  return (isLongWord && getSound(word)) || word;
}

/** Search compares states as text, so each takes its first spelling, which is the shipped one. */
function unifyStateSpellings(rows: PlaceRow[]): PlaceRow[] {
  const statesByKey = new Map<string, string>();
  const statesBySpelling = new Map<string, string>();
  for (const spelling of new Set(rows.map(row => row.state))) {
    const key = splitWords(spelling).join('');
    const state = statesByKey.get(key) ?? spelling;
    statesByKey.set(key, state);
    statesBySpelling.set(spelling, state);
  }
  return rows.map(row => ({ ...row, state: statesBySpelling.get(row.state) ?? row.state }));
}
