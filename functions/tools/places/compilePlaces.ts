import { soundOf, wordsOf } from '../../src/places/words';
import { addLabels, type LabelledRow } from './labels';
import { mergeDuplicates } from './mergeDuplicates';
import type { PlaceRow } from './placeFile';

function memoise<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    const result = results.get(text) ?? compute(text);
    results.set(text, result);
    return result;
  };
}

/** Merges duplicate rows, and splits their names into the words that search compares. */
export function compilePlaces(rows: PlaceRow[]): LabelledRow[] {
  const splitWords = memoise(wordsOf);
  // Short words keep their spelling, or "Block C" would be "Block K".
  const getWordKey = memoise(
    word => (word.length > 3 && /^\p{L}/u.test(word) && soundOf(word)) || word,
  );
  const getNameKey = (name: string): string => splitWords(name).map(getWordKey).join('');
  return addLabels(mergeDuplicates(unifyStateSpellings(rows), getNameKey), splitWords);
}

/** Search compares states as text, so each takes its first spelling, which is the shipped one. */
function unifyStateSpellings(rows: PlaceRow[]): PlaceRow[] {
  const spellings = [...new Set(rows.map(row => row.state))];
  const keys = spellings.map(state => wordsOf(state).join(''));
  const first = new Map(keys.map((key, at) => [spellings[at], spellings[keys.indexOf(key)]]));
  return rows.map(row => ({ ...row, state: first.get(row.state) ?? row.state }));
}
