import {
  LABEL_END,
  type CompiledIndex,
  type IndexMetadata,
  type PlaceRecord,
} from '../../src/places/index/indexFiles';
import { addToMultimap } from '../../src/places/multimap';
import { isNotable, isWellKnown } from '../../src/places/place';
import { classifyWord } from '../../src/places/text/wordClasses';
import { KIND_NAMES, SYNONYMS } from '../../src/places/text/wordLists';
import { getOutline, getSound, splitWords } from '../../src/places/text/words';
import type { LabelledRow } from './labels';
import { getDisplayName } from './placeFile';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const LETTER_NAMES =
  'e bi si di i ef ji ech ai je ke el em en o pi kyu ar es ti yu vi dablyu eks vai jed'.split(' ');

/** Indian scripts spell initials out, so "MG" also has the sound of "emji". */
function listSounds(word: string): string[] {
  if (!/^\p{L}/u.test(word)) return [];
  const isInitials = /^[b-df-hj-np-tv-z]{1,4}$/.test(word);
  const spoken = word.replace(/[a-z]/g, letter => LETTER_NAMES[ALPHABET.indexOf(letter)] ?? '');
  return (isInitials ? [word, spoken] : [word]).map(getSound).filter(Boolean);
}

/** A city's names stand for each other inside other names too: "Bangalore Palace". */
function listOneWordNames({ name, aliases }: LabelledRow): string[] {
  return [name, ...aliases].map(splitWords).flatMap(words => (words.length === 1 ? words : []));
}

function toRecord(row: LabelledRow): PlaceRecord {
  const pincode = row.kind === 'pincode' ? row.name : row.pincode;
  return [getDisplayName(row), row.state, pincode, row.approx];
}

/** The sorted distinct keys, and for each the indexes of the items that have it. */
function createInvertedIndex<Item>(
  items: Item[],
  listKeys: (item: Item, index: number) => string[],
  extraKeys: string[] = [],
): { keys: string[]; lists: number[][] } {
  const indexesByKey = new Map<string, number[]>(extraKeys.map(key => [key, []]));
  items.forEach((item, index) => {
    for (const key of new Set(listKeys(item, index))) addToMultimap(indexesByKey, key, index);
  });
  const keys = [...indexesByKey.keys()].sort();
  return { keys, lists: keys.map(key => indexesByKey.get(key) ?? []) };
}

/** Does ahead of time all the work that search would otherwise do as it starts. */
export function compileIndex(
  rows: LabelledRow[],
  geography: Pick<IndexMetadata, 'cities' | 'townsByPinPrefix'>,
): CompiledIndex {
  const places = rows.toSorted((a, b) => a.lat - b.lat);
  const notableFlags = places.map(isNotable);
  const wellKnownFlags = places.map(isWellKnown);
  const synonyms = [
    ...SYNONYMS,
    ...places.filter(row => row.kind === 'city').map(listOneWordNames),
  ];

  const byKind = createInvertedIndex(places, ({ kind }) => [kind]);
  const byWord = createInvertedIndex(places, ({ labels }) => labels.flat(), [
    ...synonyms.flat(),
    ...KIND_NAMES,
  ]);
  const notablePlacesByWord = byWord.lists.map(ids => ids.filter(id => notableFlags[id]));
  const bySound = createInvertedIndex(byWord.keys, listSounds);
  const byOutline = createInvertedIndex(bySound.keys, (sound, soundId) =>
    bySound.lists[soundId]?.some(wordId => notablePlacesByWord[wordId]?.length)
      ? [getOutline(sound)]
      : [],
  );
  const wordIds = new Map(byWord.keys.map((word, id) => [word, id]));

  return {
    metadata: { ...geography, kinds: byKind.keys, synonyms },
    columns: {
      latsE6: places.map(({ lat }) => Math.round(lat * 1e6)),
      lngsE6: places.map(({ lng }) => Math.round(lng * 1e6)),
      kindIds: places.map(({ kind }) => byKind.keys.indexOf(kind)),
      importances: places.map(({ importance }) => Math.round(importance)),
      wordClasses: byWord.keys.map(classifyWord),
    },
    lists: {
      labels: places.map(({ labels }) =>
        labels.flatMap(label => [...label.flatMap(word => wordIds.get(word) ?? []), LABEL_END]),
      ),
      placesByKind: byKind.lists,
      wellKnownPlacesByKind: byKind.lists.map(ids => ids.filter(id => wellKnownFlags[id])),
      notablePlacesByWord,
      minorPlacesByWord: byWord.lists.map(ids => ids.filter(id => !notableFlags[id])),
      wordsBySound: bySound.lists,
      soundsByOutline: byOutline.lists,
    },
    strings: { words: byWord.keys, sounds: bySound.keys, outlines: byOutline.keys },
    records: places.map(toRecord),
  };
}
