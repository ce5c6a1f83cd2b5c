import SearchableMap from 'minisearch/SearchableMap';
import { addTo, CODE_MARK, isWellKnown, type Place, type PlaceData } from './placeData';
import { KIND_WORDS } from './wordLists';
import { isLatin, outlineOf, soundOf } from './words';

/** How sure each way of reading a typed word is, where the word itself is 1. */
const QUALITY = {
  synonym: 0.96,
  transliterated: 0.95,
  sameSound: 0.82,
  sameConsonants: 0.8,
  oneTypo: 0.78,
  shortestPrefix: 0.72,
  longestPrefix: 0.92,
  soundPrefix: 0.66,
  twoTypos: 0.66,
};

/** A word in this many places is taken to be spelt right. */
const COMMON_WORD_PLACES = 100;

export interface Leeway {
  /** The word may be the start of a longer one. */
  prefix: boolean;
  typos: boolean;
}

/** A typed word and all that it may mean. */
export interface Term {
  /** Quality of the match, by word id. */
  words: Map<number, number>;
  /** Quality as a word for a kind of place ("station"), by kind. */
  kinds: Map<string, number>;
  /** The kinds that the word asks for when it stands alone. */
  namedKinds: string[];
  placeCount: number;
  weight: number;
}

type Offer = (id: number | undefined, quality: number) => void;

/** Building the radix trees dominates a cold start, and sorted keys are inserted faster. */
function indexByText({ words, sortedWordIds }: PlaceData): SearchableMap<number> {
  const idsByText = new SearchableMap<number>();
  for (const id of sortedWordIds) idsByText.set(words[id]?.[0] ?? '', id);
  return idsByText;
}

/** Groups the ids first, so that the radix tree is traversed once for each distinct outline. */
function indexByOutline(words: PlaceData['words']): SearchableMap<number[]> {
  const idsByOutline = new Map<string, number[]>();
  words.forEach(([, , outline], id) => {
    if (outline) addTo(idsByOutline, outline, id);
  });
  return SearchableMap.from(idsByOutline);
}

/** The words of all place names, and the places that each is in. */
export class Vocabulary {
  private readonly ids: SearchableMap<number>;
  private readonly idsByOutline: SearchableMap<number[]>;
  private readonly synonyms = new Map<string, string[]>();
  private readonly places: (Place[] | undefined)[];
  private readonly weights: number[];

  constructor(private readonly data: PlaceData) {
    this.ids = indexByText(data);
    this.idsByOutline = indexByOutline(data.words);
    for (const group of data.synonyms) {
      for (const word of group) group.forEach(other => addTo(this.synonyms, word, other));
    }
    this.places = data.words.map(() => undefined);
    for (const place of data.places) {
      for (const label of place.labels) for (const id of label) this.indexPlace(place, id);
    }
    this.weights = this.places.map(places => this.rarity(places?.length ?? 0));
  }

  placesWith(id: number): Place[] {
    return this.places[id] ?? [];
  }

  /** How much a word tells places apart: 1 for "Koramangala", little for "Road". */
  weightOf(id: number): number {
    return this.weights[id] ?? 0;
  }

  has(word: string): boolean {
    return this.ids.has(word);
  }

  isCode([id = -1]: number[]): boolean {
    return this.data.words[id]?.[0].startsWith(CODE_MARK) ?? false;
  }

  termFor(word: string, leeway: Leeway): Term {
    const words = this.meaningsOf(word, leeway);
    const bestOf = (texts: string[]): number =>
      Math.max(0, ...texts.map(text => words.get(this.ids.get(text) ?? -1) ?? 0));
    const kinds = new Map<string, number>();
    const namedKinds: string[] = [];
    for (const [kind, { naming, extra }] of Object.entries(KIND_WORDS)) {
      const quality = bestOf([...naming, ...extra]);
      if (quality === 0) continue;
      kinds.set(kind, quality);
      if ((word.length >= 3 || !isLatin(word)) && bestOf(naming) === quality) namedKinds.push(kind);
    }
    let placeCount = 0;
    for (const id of words.keys()) placeCount += this.placesWith(id).length;
    return { words, kinds, namedKinds, placeCount, weight: this.rarity(placeCount) };
  }

  private indexPlace(place: Place, wordId: number): void {
    const places = this.places[wordId];
    // Most words have one place, and a `push` on an empty array would allocate 17 slots.
    if (!places) this.places[wordId] = [place];
    else if (places.at(-1) !== place) places.push(place);
  }

  private rarity(placeCount: number): number {
    return Math.max(0.15, 1 - Math.log(placeCount || 1) / Math.log(this.data.places.length + 1));
  }

  private meaningsOf(word: string, { prefix, typos }: Leeway): Map<number, number> {
    const meanings = new Map<number, number>();
    const offer: Offer = (id, quality) => {
      if (id !== undefined && quality > (meanings.get(id) ?? 0)) meanings.set(id, quality);
    };
    const id = this.ids.get(word);
    offer(id, 1);
    offer(this.ids.get(CODE_MARK + word), 1);
    for (const other of this.synonyms.get(word) ?? []) offer(this.ids.get(other), QUALITY.synonym);

    // A number that is nearly right is another sector or PIN code altogether.
    const isNumber = /^\d/.test(word);
    if (prefix && (!isNumber || word.length >= 3)) this.offerCompletions(word, offer);
    const places = this.placesWith(id ?? -1);
    if (isNumber || places.length >= COMMON_WORD_PLACES || this.synonyms.has(word)) return meanings;
    if (word.length >= 3 || !isLatin(word)) this.offerSoundAlikes(word, offer);
    // "Rampur" is no slip for "Raipur", even when typed in Raipur.
    if (typos && word.length >= 4 && !places.some(isWellKnown)) this.offerCorrections(word, offer);
    return meanings;
  }

  private offerCompletions(word: string, offer: Offer): void {
    const { shortestPrefix, longestPrefix } = QUALITY;
    for (const id of this.ids.atPrefix(word).values()) {
      const typedShare = word.length / (this.data.words[id]?.[0].length ?? Infinity);
      offer(id, shortestPrefix + (longestPrefix - shortestPrefix) * typedShare);
    }
  }

  private offerSoundAlikes(word: string, offer: Offer): void {
    const latin = isLatin(word);
    // ड़ is "d" in Vijayawada and "r" in Paharganj.
    for (const sound of new Set([word, word.replaceAll('ड\u093c', 'र')].map(soundOf))) {
      const outline = outlineOf(sound);
      for (const id of (outline && this.idsByOutline.get(outline)) || []) {
        const isSame = this.data.words[id]?.[1] === sound;
        if (isSame) offer(id, latin ? QUALITY.sameSound : QUALITY.transliterated);
        else if (!latin) offer(id, QUALITY.sameConsonants);
      }
      if (outline.length < (latin ? 4 : 2)) continue;
      for (const ids of this.idsByOutline.atPrefix(outline).values()) {
        for (const id of ids) {
          if (this.data.words[id]?.[1].startsWith(sound)) offer(id, QUALITY.soundPrefix);
        }
      }
    }
  }

  private offerCorrections(word: string, offer: Offer): void {
    for (const [id, edits] of this.ids.fuzzyGet(word, word.length >= 8 ? 2 : 1).values()) {
      offer(id, edits > 1 ? QUALITY.twoTypos : QUALITY.oneTypo);
    }
    // Swapped neighbours are one slip of the thumb, though two edits.
    for (let at = 1; at < word.length; at++) {
      const swapped = word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1);
      offer(this.ids.get(swapped), QUALITY.oneTypo);
    }
  }
}
