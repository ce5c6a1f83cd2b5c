import { mergeDuplicates } from './mergeDuplicates';
import { CODE_MARK, type Place, type PlaceData } from './placeData';
import type { PlaceRow } from './placeFile';
import { KIND_WORDS, SYNONYMS } from './wordLists';
import { outlineOf, soundOf, wordsOf } from './words';

const CODED_KINDS = new Set(['airport', 'rail_station']);

/** Does ahead of time all the text work that search would otherwise do as it starts. */
export function compilePlaces(rows: PlaceRow[]): Pick<PlaceData, 'places' | 'words' | 'synonyms'> {
  const words: PlaceData['words'] = [];
  const ids = new Map<string, number>();
  const idOf = (word: string): number => {
    const known = ids.get(word);
    if (known !== undefined) return known;
    const sound = /^\p{L}/u.test(word) ? soundOf(word) : '';
    ids.set(word, words.length);
    return words.push([word, sound, outlineOf(sound)]) - 1;
  };
  // Short words keep their spelling, or "Block C" would be "Block K".
  const keyOf = (name: string): string =>
    wordsOf(name)
      .map(word => (word.length > 3 && words[idOf(word)]?.[1]) || word)
      .join('');

  const merged = mergeDuplicates(rows, keyOf);
  const places = merged.map(row => toPlace(row, idOf));
  const synonyms = [...SYNONYMS, ...merged.filter(row => row.kind === 'city').map(oneWordNames)];
  const kindWords = Object.values(KIND_WORDS).flatMap(({ naming, extra }) => [naming, extra]);
  [...synonyms, ...kindWords].flat().forEach(idOf);
  return { places, words, synonyms };
}

function toPlace(row: PlaceRow, idOf: (word: string) => number): Place {
  const { name, aliases, kind, lat, lng, state, pincode, importance, approx } = row;
  const labels = [wordsOf(name), ...aliases.map(alias => aliasWords(alias, kind))];
  // Riders know a PIN code by its post office. The digits go on the second line.
  const titles =
    kind === 'pincode' ? { name: aliases[0] ?? name, pincode: name } : { name, pincode };
  return {
    ...titles,
    kind,
    lat,
    lng,
    state,
    importance,
    approx,
    labels: labels.map(label => label.map(idOf)),
  };
}

function aliasWords(alias: string, kind: string): string[] {
  const isCode = CODED_KINDS.has(kind) && /^[A-Z]{1,4}$/.test(alias);
  return isCode ? [CODE_MARK + alias.toLowerCase()] : wordsOf(alias);
}

/** A city's names stand for each other inside other names too: "Bangalore Palace". */
function oneWordNames({ name, aliases }: PlaceRow): string[] {
  return [name, ...aliases].map(wordsOf).flatMap(words => (words.length === 1 ? words : []));
}
