import { distance } from 'fastest-levenshtein';
import { CODE_MARK } from '../index/indexFiles';
import type { Range } from '../index/tables';
import type { Vocabulary } from '../index/vocabulary';
import { createSoundNormaliser } from '../text/romanise';
import { classifyWord, WordClass } from '../text/wordClasses';
import { KIND_WORDS } from '../text/wordLists';
import { getConsonants, isLatin, getOutline, getSound } from '../text/words';

/** The confidence of each way to read a typed word. Callers use these as thresholds too. */
export const QUALITY = {
  exact: 1,
  synonym: 0.96,
  transliterated: 0.95,
  longestPrefix: 0.92,
  shortestPrefix: 0.8,
  sameSound: 0.79,
  oneTypo: 0.76,
  /** The start of a word that other words follow: "elec city". */
  abbreviation: 0.72,
  twoTypos: 0.67,
  soundPrefix: 0.66,
};

/** The edit distance between two sounds, as a share of their length, at which they differ. */
const MAX_SOUND_DIFFERENCE = 0.5;
const MIN_LISTED_PREFIX_LENGTH = 3;
const MIN_RESPELT_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPOS_LENGTH = 7;
const MIN_PREFIX_OUTLINE_LENGTH = 4;

export interface TermOptions {
  /** `typing`: the rider may not have finished the word. `abbreviated`: they may have cut it. */
  completion: 'typing' | 'abbreviated' | 'none';
  allowsTypos: boolean;
}

/** A typed word and all that it may mean. */
export interface Term {
  wordClass: WordClass;
  /** The quality of the match, by word id. */
  qualities: Map<number, number>;
  /** The ids of the words that an unfinished word of one or two letters begins: too many to list. */
  shortPrefixIds?: Range;
  /** The quality as a word for a kind of place ("station"), by kind. */
  kindQualities: Map<string, number>;
  /** The kinds that the word asks for when it stands alone. */
  namedKinds: string[];
}

export function getQuality({ qualities, shortPrefixIds }: Term, wordId: number): number {
  const isCompletion =
    shortPrefixIds && wordId >= shortPrefixIds.start && wordId < shortPrefixIds.end;
  return qualities.get(wordId) ?? (isCompletion ? QUALITY.shortestPrefix : 0);
}

type AddMeaning = (wordId: number | undefined, quality: number) => void;

/** Expands a typed word into the words of the index that it may mean. */
export class TermExpander {
  private readonly kindWordIds: { kind: string; namingIds: number[]; allIds: number[] }[];

  constructor(private readonly vocabulary: Vocabulary) {
    const findIds = (words: string[]): number[] =>
      words.flatMap(word => vocabulary.findId(word) ?? []);
    this.kindWordIds = Object.entries(KIND_WORDS).map(([kind, { naming, extra }]) => ({
      kind,
      namingIds: findIds(naming),
      allIds: findIds([...naming, ...extra]),
    }));
  }

  /** The word, its synonyms and its completions, but no other spelling. */
  expandLiterally(word: string, completion: TermOptions['completion']): Term {
    return this.createTerm(word, completion);
  }

  expandWord(word: string, options: TermOptions): Term {
    return this.createTerm(word, options.completion, add => {
      // A number that is nearly right is another PIN code, and a listed word is spelt right.
      if (/^\d/.test(word) || classifyWord(word) !== WordClass.Name) return;
      if (!isLatin(word)) this.addTransliterations(word, options, add);
      else if (this.vocabulary.getSynonyms(word).length === 0) {
        this.addOtherSpellings(word, options, add);
      }
    });
  }

  private createTerm(
    word: string,
    completion: TermOptions['completion'],
    addMeanings?: (add: AddMeaning) => void,
  ): Term {
    const { vocabulary } = this;
    const qualities = new Map<number, number>();
    const add: AddMeaning = (id, quality) => {
      if (id !== undefined && quality > (qualities.get(id) ?? 0)) qualities.set(id, quality);
    };
    add(vocabulary.findId(word), QUALITY.exact);
    add(vocabulary.findId(CODE_MARK + word), QUALITY.exact);
    for (const other of vocabulary.getSynonyms(word))
      add(vocabulary.findId(other), QUALITY.synonym);
    const isShort = word.length < MIN_LISTED_PREFIX_LENGTH;
    if (!isShort && completion !== 'none') this.addCompletions(word, completion, add);
    addMeanings?.(add);
    // Sector 1 is not the start of Sector 18.
    const isShortPrefix = isShort && completion === 'typing' && !/^\d/.test(word);
    return {
      wordClass: classifyWord(word),
      qualities,
      shortPrefixIds: isShortPrefix ? vocabulary.findPrefixRange(word) : undefined,
      ...this.findKinds(word, qualities),
    };
  }

  private findKinds(
    word: string,
    qualities: Term['qualities'],
  ): Pick<Term, 'kindQualities' | 'namedKinds'> {
    const getBestQuality = (ids: number[]): number =>
      ids.reduce((best, id) => Math.max(best, qualities.get(id) ?? 0), 0);
    const kindQualities = new Map<string, number>();
    const namedKinds: string[] = [];
    for (const { kind, namingIds, allIds } of this.kindWordIds) {
      const quality = getBestQuality(allIds);
      if (quality === 0) continue;
      kindQualities.set(kind, quality);
      if (word.length >= 3 && getBestQuality(namingIds) === quality) namedKinds.push(kind);
    }
    return { kindQualities, namedKinds };
  }

  private addCompletions(
    word: string,
    completion: TermOptions['completion'],
    add: AddMeaning,
  ): void {
    const { shortestPrefix, longestPrefix, abbreviation } = QUALITY;
    const { start, end } = this.vocabulary.findPrefixRange(word);
    for (let id = start; id < end; id++) {
      const typedShare = word.length / this.vocabulary.getWord(id).length;
      const prefixQuality = shortestPrefix + (longestPrefix - shortestPrefix) * typedShare;
      add(id, completion === 'typing' ? prefixQuality : abbreviation);
    }
  }

  private addOtherSpellings(word: string, options: TermOptions, add: AddMeaning): void {
    if (word.length < MIN_RESPELT_LENGTH) return;
    const { vocabulary } = this;
    const sound = getSound(word);
    const outline = getOutline(sound);
    for (const id of vocabulary.findBySound(sound)) {
      // "Dadar" has the sound of "Dr".
      if (vocabulary.getWord(id).length >= MIN_RESPELT_LENGTH) add(id, QUALITY.sameSound);
    }
    if (options.completion === 'typing') this.addSoundCompletions(word, sound, add);
    if (!options.allowsTypos || word.length < MIN_TYPO_LENGTH) return;
    for (const id of vocabulary.findByOneEdit(word)) add(id, QUALITY.oneTypo);
    if (word.length < MIN_TWO_TYPOS_LENGTH) return;
    for (const id of vocabulary.findByOutline(outline).flatMap(({ wordIds }) => wordIds)) {
      if (distance(word, vocabulary.getWord(id)) <= 2) add(id, QUALITY.twoTypos);
    }
  }

  private addTransliterations(word: string, options: TermOptions, add: AddMeaning): void {
    const normalise = createSoundNormaliser(word);
    // ड़ is "d" in Vijayawada and "r" in Paharganj. English often drops a final "am".
    const spellings = [word, word.replaceAll('ड\u093c', 'र'), word.replace(/[\u0c02\u0c82]$/, '')];
    for (const sound of new Set(spellings.map(getSound))) {
      if (sound === '') continue;
      for (const id of this.vocabulary.findBySound(sound)) add(id, QUALITY.transliterated);
      const typedSound = normalise(sound);
      const typedConsonants = getConsonants(typedSound);
      for (const homophones of this.vocabulary.findByOutline(getOutline(sound))) {
        const otherSound = normalise(homophones.sound);
        if (getConsonants(otherSound) !== typedConsonants) continue;
        const difference =
          distance(typedSound, otherSound) / Math.max(typedSound.length, otherSound.length);
        if (difference > MAX_SOUND_DIFFERENCE) continue;
        for (const id of homophones.wordIds) add(id, QUALITY.longestPrefix - difference * 0.4);
      }
      if (options.completion === 'typing') this.addSoundCompletions(word, sound, add);
    }
  }

  private addSoundCompletions(word: string, sound: string, add: AddMeaning): void {
    const outline = getOutline(sound);
    if (outline.length < MIN_PREFIX_OUTLINE_LENGTH - (isLatin(word) ? 0 : 1)) return;
    const normalise = createSoundNormaliser(word);
    const typedSound = normalise(sound);
    for (const homophones of this.vocabulary.findByOutlinePrefix(outline)) {
      if (!normalise(homophones.sound).startsWith(typedSound)) continue;
      for (const id of homophones.wordIds) add(id, QUALITY.soundPrefix);
    }
  }
}
