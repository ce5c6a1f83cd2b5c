import type { Place } from './placeData';
import type { Leeway, Term, Vocabulary } from './vocabulary';

/** The share of a fit that depends on how much of the place's name was typed. */
const WHOLE_NAME_SHARE = 0.35;
const UNMATCHED_WORD_FACTOR = 0.75;
const WORD_ORDER_FACTOR = 0.96;
const IMPLIED_KIND_FACTOR = 0.9;
const RESPACED_FACTOR = 0.98;
const MIN_FIT = 0.25;

/** A word in more places than this is no reason by itself to look at them. */
const TELLING_WORD_PLACES = 500;
const MAX_WORDS_TO_CORRECT_JOINED = 3;

export type OnMatch = (place: Place, fit: number) => void;

/** Finds the places whose names fit the words of one query, with a fit from 0 to 1. */
export class NameMatcher {
  private readonly terms = new Map<string, Term>();

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly placesByKind: Map<string, Place[]>,
    private readonly query: string[],
  ) {}

  /** `words` is the whole query or a stretch of it. A place may be reported more than once. */
  match(words: string[], onMatch: OnMatch): void {
    const asTyped = words.map(word => this.termFor(word));
    this.matchKinds(asTyped, onMatch);
    const telling = asTyped.filter(term => term.placeCount <= TELLING_WORD_PLACES);
    for (const place of this.placesWithAny([rarest(asTyped), ...telling])) {
      const fit = this.fitOf(place, asTyped, UNMATCHED_WORD_FACTOR);
      if (fit >= MIN_FIT) onMatch(place, fit);
    }
    for (const terms of this.respacings(words, asTyped)) {
      if (terms.some(term => term.words.size === 0)) continue;
      this.matchKinds(terms, onMatch);
      for (const place of this.placesWithAny([rarest(terms)])) {
        const fit = this.fitOf(place, terms, 0) * RESPACED_FACTOR;
        if (fit >= MIN_FIT) onMatch(place, fit);
      }
    }
  }

  termFor(word: string, limits: Partial<Leeway> = {}): Term {
    const leeway = {
      prefix: word.length >= 3 || word === this.query.at(-1),
      typos: true,
      ...limits,
    };
    const key = `${word} ${leeway.prefix} ${leeway.typos}`;
    const term = this.terms.get(key) ?? this.vocabulary.termFor(word, leeway);
    this.terms.set(key, term);
    return term;
  }

  /** The query with a space taken out ("indira nagar") or put in ("mgroad"). */
  private *respacings(words: string[], asTyped: Term[]): Generator<Term[]> {
    const typos = this.query.length <= MAX_WORDS_TO_CORRECT_JOINED;
    for (const [at, word] of words.entries()) {
      for (const count of [2, 3].filter(length => at + length <= words.length)) {
        const joined = words.slice(at, at + count).join('');
        yield asTyped.toSpliced(at, count, this.termFor(joined, { typos: typos && count === 2 }));
      }
      if (/^\d/.test(word)) continue;
      for (let cut = 1; cut <= word.length - 3; cut++) {
        if (!this.vocabulary.has(word.slice(0, cut))) continue;
        const head = this.termFor(word.slice(0, cut), { prefix: false, typos: false });
        yield asTyped.toSpliced(at, 1, head, this.termFor(word.slice(cut), { typos: false }));
      }
    }
  }

  /** "Airport" or "bus stand" fits every place of its kind, whatever its name. */
  private matchKinds(terms: Term[], onMatch: OnMatch): void {
    for (const kind of new Set(terms.flatMap(term => term.namedKinds))) {
      const fit = Math.min(...terms.map(term => term.kinds.get(kind) ?? 0));
      if (fit > 0) this.placesByKind.get(kind)?.forEach(place => onMatch(place, fit));
    }
  }

  private placesWithAny(terms: Term[]): Set<Place> {
    const places = new Set<Place>();
    for (const term of new Set(terms)) {
      for (const id of term.words.keys()) {
        for (const place of this.vocabulary.placesWith(id)) places.add(place);
      }
    }
    return places;
  }

  private fitOf(place: Place, terms: Term[], unmatchedFactor: number): number {
    let best = 0;
    for (const label of place.labels) {
      best = Math.max(best, this.fitOfLabel(label, place.kind, terms, unmatchedFactor));
    }
    return best;
  }

  private fitOfLabel(
    label: number[],
    kind: string,
    terms: Term[],
    unmatchedFactor: number,
  ): number {
    const taken: number[] = [];
    let [asked, found, factor] = [0, 0, 1];
    for (const term of terms) {
      const at = bestPosition(label, term, taken);
      const named = term.words.get(label[at] ?? -1) ?? 0;
      const quality = Math.max(named, (term.kinds.get(kind) ?? 0) * IMPLIED_KIND_FACTOR);
      if (quality === 0) factor = unmatchedFactor;
      if (named > 0 && at < (taken.at(-1) ?? 0)) factor = Math.min(factor, WORD_ORDER_FACTOR);
      if (named > 0) taken.push(at);
      asked += term.weight;
      found += term.weight * quality;
    }
    if (taken.length === 0 || factor === 0) return 0;
    return (found / asked) * factor * (1 - WHOLE_NAME_SHARE * this.untypedShare(label, taken));
  }

  private untypedShare(label: number[], taken: number[]): number {
    let [whole, untyped] = [0, 0];
    label.forEach((id, at) => {
      const weight = this.vocabulary.weightOf(id);
      whole += weight;
      if (!taken.includes(at)) untyped += weight;
    });
    return untyped / whole;
  }
}

/** The term to look places up by. A word for a kind may be absent from the name, so it is last. */
function rarest(terms: Term[]): Term {
  const naming = terms.filter(term => term.kinds.size === 0);
  return (naming.length > 0 ? naming : terms).reduce((a, b) =>
    b.placeCount < a.placeCount ? b : a,
  );
}

/** Where the free word that the term fits best is, or just past the label's end. */
function bestPosition(label: number[], term: Term, taken: number[]): number {
  let position = label.length;
  let best = 0;
  label.forEach((id, at) => {
    const quality = term.words.get(id) ?? 0;
    if (quality <= best || taken.includes(at)) return;
    position = at;
    best = quality;
  });
  return position;
}
