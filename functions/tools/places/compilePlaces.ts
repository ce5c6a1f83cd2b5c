import { mergeDuplicates } from './mergeDuplicates';
import { CODE_MARK, type Place, type PlaceData } from '../../src/places/placeData';
import type { PlaceRow } from './placeFile';
import { KIND_NAMES, SYNONYMS } from '../../src/places/wordLists';
import { outlineOf, soundOf, wordsOf } from '../../src/places/words';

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
  const labels = new Map<string, number[]>();
  const labelOf = (name: string): number[] => {
    const label = labels.get(name) ?? wordsOf(name).map(idOf);
    labels.set(name, label);
    return label;
  };
  const keyOf = (name: string): string =>
    labelOf(name)
      .map(id => keyPart(words[id]))
      .join('');

  const merged = mergeDuplicates(withStatesAlike(rows), keyOf);
  const places = merged.map(row => {
    const aliases = row.aliases.map(alias =>
      isCode(alias, row.kind) ? [idOf(CODE_MARK + alias.toLowerCase())] : labelOf(alias),
    );
    return toPlace(row, [labelOf(row.name), ...aliases]);
  });
  const synonyms = [...SYNONYMS, ...merged.filter(row => row.kind === 'city').map(oneWordNames)];
  [...synonyms.flat(), ...KIND_NAMES].forEach(idOf);
  return { places, words, synonyms };
}

/** Search compares states as text, so each takes its first spelling, which is the shipped one. */
function withStatesAlike(rows: PlaceRow[]): PlaceRow[] {
  const spellings = [...new Set(rows.map(row => row.state))];
  const keys = spellings.map(state => wordsOf(state).join(''));
  const first = new Map(keys.map((key, at) => [spellings[at], spellings[keys.indexOf(key)]]));
  return rows.map(row => ({ ...row, state: first.get(row.state) ?? row.state }));
}

/** Short words keep their spelling, or "Block C" would be "Block K". */
function keyPart([text, sound]: PlaceData['words'][number] = ['', '', '']): string {
  return (text.length > 3 && sound) || text;
}

function isCode(alias: string, kind: string): boolean {
  return CODED_KINDS.has(kind) && /^[A-Z]{1,4}$/.test(alias);
}

function toPlace(row: PlaceRow, labels: number[][]): Place {
  const { kind, lat, lng, state, importance, approx } = row;
  // Riders know a PIN code by its post office. The digits go on the second line.
  const name = (kind === 'pincode' && row.aliases[0]) || row.name;
  const pincode = kind === 'pincode' ? row.name : row.pincode;
  return { name, kind, lat, lng, state, pincode, importance, approx, labels };
}

/** A city's names stand for each other inside other names too: "Bangalore Palace". */
function oneWordNames({ name, aliases }: PlaceRow): string[] {
  return [name, ...aliases].map(wordsOf).flatMap(words => (words.length === 1 ? words : []));
}
