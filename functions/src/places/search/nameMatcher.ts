import type { Point } from '@kitna/core';
import type { PlaceSummary, PlaceTable } from '../index/placeTable';
import type { Vocabulary } from '../index/vocabulary';
import type { Circle } from '../geometry';
import { WordClass } from '../text/wordClasses';
import { isLatin } from '../text/words';
import { matchKind, matchLabel, type LabelMatch } from './labelMatch';
import { Ranking, type RankedMatch } from './ranking';
import type { Term, TermExpander, TermOptions } from './terms';

const MAX_NAME_WORDS = 16;
const MAX_WORDS_TO_RESPACE = 6;
const MAX_WORDS_TO_CORRECT_JOINED = 3;

interface NameQuery {
  words: string[];
  circle: Circle;
  /** Places nearer to this rank higher. */
  origin: Point | undefined;
  notableOnly?: boolean;
  accepts: (match: LabelMatch) => boolean;
}

/** Finds places by name for one search, and caches the terms of its words. */
export class NameMatcher {
  private readonly terms = new Map<string, Term>();

  /** `lastWord` ends the rider's text, so it may be unfinished. */
  constructor(
    readonly places: PlaceTable,
    readonly vocabulary: Vocabulary,
    private readonly expander: TermExpander,
    private readonly lastWord: string | undefined,
  ) {}

  getTerm(word: string, options: TermOptions): Term {
    const key = `${word} ${options.completion} ${options.allowsTypos}`;
    const term = this.terms.get(key) ?? this.expander.expandWord(word, options);
    this.terms.set(key, term);
    return term;
  }

  /** The places in the circle whose name or kind accounts for every word, best first. */
  findByName(query: NameQuery): RankedMatch[] {
    if (query.words.length === 0 || query.words.length > MAX_NAME_WORDS) return [];
    const ranking = new Ranking(query.origin);
    for (const terms of this.listSpacings(query.words)) {
      if (terms.some(term => term.qualities.size === 0 && !term.shortPrefixIds)) continue;
      this.rankByKind(terms, query, ranking);
      this.rankByLabel(terms, query, ranking);
    }
    return ranking.listMatches();
  }

  private rankByKind(terms: Term[], { circle, accepts }: NameQuery, ranking: Ranking): void {
    for (const kind of new Set(terms.flatMap(term => term.namedKinds))) {
      const quality = Math.min(...terms.map(term => term.kindQualities.get(kind) ?? 0));
      if (quality === 0) continue;
      for (const place of this.places.findOfKind(kind, circle)) {
        // An airport that is listed as its terminals has no labels.
        if (!ranking.wouldKeep(place, quality) || !this.places.hasLabels(place)) continue;
        const match = matchKind(place, quality);
        if (accepts(match)) ranking.addMatch(match);
      }
    }
  }

  private rankByLabel(terms: Term[], query: NameQuery, ranking: Ranking): void {
    const { places, vocabulary } = this;
    const rankPlaces = (candidates: PlaceSummary[], wordQuality: number): void => {
      const maxFit = terms.length === 1 ? wordQuality : 1;
      for (const place of candidates) {
        if (!ranking.wouldKeep(place, maxFit)) continue;
        for (const label of places.getLabels(place)) {
          const match = matchLabel(place, label, terms, vocabulary);
          if (match && query.accepts(match)) ranking.addMatch(match);
        }
      }
    };
    // Notable places go first: once they fill the ranking, most minor places need no matching.
    const { qualities } = this.findRarestTerm(terms);
    qualities.forEach((quality, id) => {
      rankPlaces(places.findNotableWithWord(id, query.circle), quality);
    });
    if (query.notableOnly) return;
    qualities.forEach((quality, id) => {
      rankPlaces(places.findMinorWithWord(id, query.circle), quality);
    });
  }

  /** The term to look places up by. A word for a kind may be absent from the name, so it is last. */
  private findRarestTerm(terms: Term[]): Term {
    const listedTerms = terms.filter(term => !term.shortPrefixIds);
    const nameTerms = listedTerms.filter(term => term.kindQualities.size === 0);
    const candidates = [nameTerms, listedTerms].find(list => list.length > 0) ?? terms;
    const counted = candidates.map(term => {
      let placeCount = 0;
      for (const id of term.qualities.keys()) placeCount += this.places.countWithWord(id);
      return { term, placeCount };
    });
    return counted.reduce((a, b) => (b.placeCount < a.placeCount ? b : a)).term;
  }

  /** The words as typed, then with a space taken out ("indira nagar") or put in ("mgroad"). */
  private *listSpacings(words: string[]): Generator<Term[]> {
    const isTyping = (end: number): boolean =>
      end === words.length && words.at(-1) === this.lastWord;
    const asTyped = words.map((word, index) =>
      this.getTerm(word, {
        completion: isTyping(index + 1) ? 'typing' : 'abbreviated',
        allowsTypos: true,
      }),
    );
    yield asTyped;
    if (words.length > MAX_WORDS_TO_RESPACE) return;
    for (const [index, word] of words.entries()) {
      for (const count of [2, 3].filter(length => index + length <= words.length)) {
        const parts = words.slice(index, index + count);
        if (!/^(\d{6}|\D+)$/.test(parts.join(''))) continue;
        // With a short part, correcting the joined word would only delete that part again.
        const allowsTypos =
          words.length <= MAX_WORDS_TO_CORRECT_JOINED && parts.every(part => part.length >= 4);
        const completion = isTyping(index + count) ? 'typing' : 'none';
        // Initials have no vowels, so joined to a word they would sound like many other names.
        const hasInitials = parts.some(part => /^[^aeiou]+$/.test(part) && isLatin(part));
        const joined = hasInitials
          ? this.expander.expandLiterally(parts.join(''), completion)
          : this.getTerm(parts.join(''), { completion, allowsTypos });
        yield asTyped.toSpliced(index, count, joined);
      }
      if (asTyped[index]?.wordClass !== WordClass.Name || /^\d/.test(word)) continue;
      for (const parts of this.listSplits(word, isTyping(index + 1) ? 'typing' : 'none')) {
        yield asTyped.toSpliced(index, 1, ...parts);
      }
    }
  }

  private *listSplits(word: string, completion: TermOptions['completion']): Generator<Term[]> {
    for (let length = 1; length <= word.length - 3; length++) {
      const head = word.slice(0, length);
      if (this.vocabulary.findId(head) === undefined) continue;
      yield [
        // The "t" of "trichy" does not stand for a terminal.
        { ...this.expander.expandLiterally(head, 'none'), kindQualities: new Map() },
        this.expander.expandLiterally(word.slice(length), completion),
      ];
    }
  }
}
