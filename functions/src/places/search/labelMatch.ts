import type { PlaceSummary } from '../index/placeTable';
import type { Vocabulary } from '../index/vocabulary';
import { SUBDIVISION_WORDS, WordClass } from '../text/wordClasses';
import { getQuality, type Term } from './terms';

/** The share of a fit that depends on how much of the place's name was typed. */
const WHOLE_NAME_SHARE = 0.35;
const WORD_ORDER_FACTOR = 0.94;
const IMPLIED_KIND_FACTOR = 0.9;

/** Above the fit of "airport" to any airport's name, so that a short name has no advantage. */
const BARE_KIND_FACTOR = 0.95;

const WORD_WEIGHTS: Record<WordClass, number> = {
  [WordClass.Name]: 1,
  [WordClass.Designator]: 0.6,
  [WordClass.Generic]: 0.3,
};

/** How the typed words fit one name of a place. Every typed word is accounted for. */
export interface LabelMatch {
  place: PlaceSummary;
  /** From 0 to 1. */
  fit: number;
  /** The `QUALITY` of the least certain word. */
  quality: number;
  /** The first typed word is the first word of the name. */
  isStart: boolean;
  /** The words of the name that were not typed. */
  untypedClasses: WordClass[];
}

/** The index of the unused label word that the term fits best, or -1. */
function findBestIndex(label: number[], term: Term, usedIndexes: number[]): number {
  let bestIndex = -1;
  let bestQuality = 0;
  for (let index = 0; index < label.length; index++) {
    const quality = getQuality(term, label[index] ?? -1);
    if (quality <= bestQuality || usedIndexes.includes(index)) continue;
    bestIndex = index;
    bestQuality = quality;
  }
  return bestIndex;
}

/** "2nd stage" does not match "2nd Cross, 3rd Stage". */
function hasWrongNumber(
  label: number[],
  designatorIndexes: number[],
  vocabulary: Vocabulary,
): boolean {
  return (
    designatorIndexes.length > 1 &&
    designatorIndexes.some(
      index =>
        !designatorIndexes.some(other => Math.abs(other - index) === 1) &&
        SUBDIVISION_WORDS.has(vocabulary.getWord(label[index] ?? 0)),
    )
  );
}

/** Matches each term to a word of `label` or to the place's kind, in any order. */
export function matchLabel(
  place: PlaceSummary,
  label: number[],
  terms: Term[],
  vocabulary: Vocabulary,
): LabelMatch | undefined {
  const usedIndexes: number[] = [];
  let typedWeight = 0;
  let matchedWeight = 0;
  let minQuality = 1;
  let orderFactor = 1;
  for (const term of terms) {
    const index = findBestIndex(label, term, usedIndexes);
    const nameQuality = getQuality(term, label[index] ?? -1);
    const kindQuality = (term.kindQualities.get(place.kind) ?? 0) * IMPLIED_KIND_FACTOR;
    const quality = Math.max(nameQuality, kindQuality);
    if (quality === 0) return undefined;
    if (index >= 0 && index < (usedIndexes.at(-1) ?? 0)) orderFactor = WORD_ORDER_FACTOR;
    if (index >= 0) usedIndexes.push(index);
    typedWeight += WORD_WEIGHTS[term.wordClass];
    matchedWeight += WORD_WEIGHTS[term.wordClass] * quality;
    minQuality = Math.min(minQuality, quality);
  }
  if (usedIndexes.length === 0) return undefined;

  const classes = label.map(id => vocabulary.getClass(id));
  const designatorIndexes = usedIndexes.filter(index => classes[index] === WordClass.Designator);
  // "Terminal 3" is not the bus stand of Phase 3.
  const isKindAndDesignator =
    usedIndexes.length < terms.length && designatorIndexes.length === usedIndexes.length;
  if (isKindAndDesignator || hasWrongNumber(label, designatorIndexes, vocabulary)) return undefined;

  const untypedClasses = classes.filter((_, index) => !usedIndexes.includes(index));
  const untypedShare = sumWeights(untypedClasses) / sumWeights(classes);
  const fit = (matchedWeight / typedWeight) * orderFactor * (1 - WHOLE_NAME_SHARE * untypedShare);
  return { place, fit, quality: minQuality, isStart: usedIndexes[0] === 0, untypedClasses };
}

/** "Airport" or "bus stand" fits every place of its kind, whatever its name. */
export function matchKind(place: PlaceSummary, quality: number): LabelMatch {
  const fit = quality * BARE_KIND_FACTOR;
  return { place, fit, quality, isStart: false, untypedClasses: [WordClass.Name] };
}

/** Whether at most generic words such as "Railway Station" were left out. */
export function isWholeName({ untypedClasses }: LabelMatch): boolean {
  return untypedClasses.every(wordClass => wordClass === WordClass.Generic);
}

function sumWeights(classes: WordClass[]): number {
  return classes.reduce<number>((sum, wordClass) => sum + WORD_WEIGHTS[wordClass], 0);
}
