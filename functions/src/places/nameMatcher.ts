import type { Place } from './placeData';
import type { Leeway, Term, Vocabulary } from './vocabulary';

/** The share of a fit that depends on how much of the place's name was typed. */
const WHOLE_NAME_SHARE = 0.35;
/** A fit above this accounts for every word typed. */
export const UNMATCHED_WORD_FACTOR = 0.75;
const WORD_ORDER_FACTOR = 0.96;
const IMPLIED_KIND_FACTOR = 0.9;

/** A word in more places than this is no reason by itself to look at them. */
const TELLING_WORD_PLACES = 500;
const MAX_WORDS_TO_CORRECT_JOINED = 3;

/** Places worth a look. A fit costs time, so it is worked out only for those that could rank. */
export interface Candidates {
  places: Place[];
  /** From 0 to 1. */
  fitOf: (place: Place) => number;
}

/** Finds the places whose names fit the words of one query. */
export class NameMatcher {
  private readonly terms = new Map<string, Term>();

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly placesByKind: Map<string, Place[]>,
    private readonly query: string[],
  ) {}

  /** `words` is the whole query or a stretch of it. A place may come up more than once. */
  *candidatesFor(words: string[]): Generator<Candidates> {
    const asTyped = words.map(word => this.termFor(word));
    const telling = asTyped.filter(term => term.placeCount <= TELLING_WORD_PLACES);
    yield* this.byKind(asTyped);
    for (const term of new Set([rarest(asTyped), ...telling])) {
      yield* this.byName(term, asTyped, UNMATCHED_WORD_FACTOR);
    }
    for (const terms of this.respacings(words, asTyped)) {
      if (terms.some(term => term.words.size === 0)) continue;
      yield* this.byKind(terms);
      yield* this.byName(rarest(terms), terms, 0);
    }
  }

  /** Whether the words name nothing in particular, like "station" or "main road". */
  isVague(words: string[]): boolean {
    return words
      .map(word => this.termFor(word))
      .every(term => term.kinds.size > 0 || term.placeCount > TELLING_WORD_PLACES);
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
    const isShortQuery = this.query.length <= MAX_WORDS_TO_CORRECT_JOINED;
    for (const [at, word] of words.entries()) {
      for (const count of [2, 3].filter(length => at + length <= words.length)) {
        const parts = words.slice(at, at + count);
        const joined = parts.join('');
        if (!/^(\d+|\D+)$/.test(joined)) continue;
        // With a short part, correcting the joined word would only delete that part again.
        const typos = isShortQuery && count === 2 && parts.every(part => part.length >= 3);
        yield asTyped.toSpliced(at, count, this.termFor(joined, { typos }));
      }
      if (/^\d/.test(word)) continue;
      const cuts = isShortQuery && asTyped[at]?.words.size === 0 ? 2 : 1;
      for (const parts of this.splits(word, cuts)) yield asTyped.toSpliced(at, 1, ...parts);
    }
  }

  private *splits(word: string, cuts: number): Generator<Term[]> {
    for (let cut = 1; cut <= word.length - 3; cut++) {
      const [start, rest] = [word.slice(0, cut), word.slice(cut)];
      if (!this.vocabulary.has(start)) continue;
      const head = this.termFor(start, { prefix: false, typos: false });
      yield [head, this.termFor(rest, { typos: false })];
      if (cuts > 1) for (const tail of this.splits(rest, cuts - 1)) yield [head, ...tail];
    }
  }

  /** "Airport" or "bus stand" fits every place of its kind, whatever its name. */
  private *byKind(terms: Term[]): Generator<Candidates> {
    for (const kind of new Set(terms.flatMap(term => term.namedKinds))) {
      const fit = Math.min(...terms.map(term => term.kinds.get(kind) ?? 0));
      if (fit > 0) yield { places: this.placesByKind.get(kind) ?? [], fitOf: () => fit };
    }
  }

  private *byName(lookUp: Term, terms: Term[], unmatchedFactor: number): Generator<Candidates> {
    const fitOf = ({ labels, kind }: Place): number =>
      labels.reduce(
        (best, label) => Math.max(best, this.fitOfLabel(label, kind, terms, unmatchedFactor)),
        0,
      );
    for (const id of lookUp.words.keys()) yield { places: this.vocabulary.placesWith(id), fitOf };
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
      // Nearly any few letters are some station's code, so a code must explain the whole query.
      if (quality === 0) factor = this.vocabulary.isCode(label) ? 0 : unmatchedFactor;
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
