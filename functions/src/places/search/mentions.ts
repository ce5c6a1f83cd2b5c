import type { PlaceSummary } from '../index/placeTable';
import { CODE_MARK } from '../index/indexFiles';
import { isArea, isWellKnown } from '../place';
import type { AddressPart } from '../text/address';
import { hasNameWord, ROAD_WORDS, SUBDIVISION_WORDS } from '../text/wordClasses';
import { toWordSet } from '../text/wordLists';
import type { NameMatcher } from './nameMatcher';
import { ALL_INDIA } from './regions';
import { getSpanWords, isWholePart, type Span } from './spans';
import { QUALITY, type Term } from './terms';

const MIN_TYPO_LENGTH = 6;
const MIN_MISSPELT_PART_LENGTH = 5;
const MIN_MISSPELT_SPAN_LENGTH = 7;

const STATION_WORDS = toWordSet('railway metro station junction');
const STATION_KINDS = new Set(['rail_station', 'metro_station']);

/** A notable place whose whole name is in the text. */
export interface Mention extends Span {
  place: PlaceSummary;
  quality: number;
  /** A station's name without "Station" stands for the area around it. */
  namesArea: boolean;
}

/** A term for the word at some index, or for that word joined to the next. */
interface Token {
  term: Term;
  end: number;
}

function tokenise({ words }: AddressPart, matcher: NameMatcher): Token[][] {
  return words.map((word, index) => {
    const allowsTypos = word.length >= MIN_TYPO_LENGTH;
    const term = matcher.getTerm(word, { completion: 'none', allowsTypos });
    const tokens = [{ term, end: index + 1 }];
    const joined = word + (words[index + 1] ?? '');
    if (joined === word || /\d/.test(joined)) return tokens;
    const joinedTerm = matcher.getTerm(joined, { completion: 'none', allowsTypos: false });
    return [...tokens, { term: joinedTerm, end: index + 2 }];
  });
}

/** Matches the label's words, in order, to the tokens from `start` on. */
function matchRun(
  label: number[],
  tokens: Token[][],
  start: number,
): Pick<Mention, 'end' | 'quality'> | undefined {
  const run = { end: start, quality: 1 };
  for (const wordId of label) {
    const token = tokens[run.end]?.find(({ term }) => term.qualities.has(wordId));
    if (!token) return undefined;
    run.end = token.end;
    run.quality = Math.min(run.quality, token.term.qualities.get(wordId) ?? 0);
  }
  return run;
}

/** The less is known of a place, the more exactly the text must name it. */
function isCredible(mention: Mention): boolean {
  const { place, quality, part, end } = mention;
  const words = getSpanWords(mention);
  if (ROAD_WORDS.has(part.words[end] ?? '')) return false;
  // Velachery Main Road is in Velachery, but Magadi Main Road only leads to the town of Magadi.
  if (part.words[end] === 'main' && mention.namesArea && place.kind !== 'locality') return false;
  if (!hasNameWord(words)) return isWellKnown(place) && (words.length > 1 || isWholePart(mention));
  if (quality >= QUALITY.transliterated) return true;
  const minLength = isWholePart(mention) ? MIN_MISSPELT_PART_LENGTH : MIN_MISSPELT_SPAN_LENGTH;
  if (words.join('').length < minLength) return false;
  if (isWellKnown(place)) return quality >= QUALITY.oneTypo || isWholePart(mention);
  return quality >= QUALITY.sameSound && isWholePart(mention);
}

/** The place's labels, and for a station each without "Railway Station" too. */
function listMentionLabels(
  place: PlaceSummary,
  { places, vocabulary }: NameMatcher,
): { label: number[]; namesArea: boolean }[] {
  return places.getLabels(place).flatMap(label => {
    const whole = { label, namesArea: isArea(place) };
    if (!STATION_KINDS.has(place.kind)) return [whole];
    const length = label.findLastIndex(id => !STATION_WORDS.has(vocabulary.getWord(id))) + 1;
    return [whole, { label: label.slice(0, length), namesArea: true }];
  });
}

/** Finds the mentions anywhere in India. */
export function findMentions(part: AddressPart, matcher: NameMatcher): Mention[] {
  const { places, vocabulary } = matcher;
  const tokens = tokenise(part, matcher);
  const findStartingWith = (wordId: number, start: number): Mention[] =>
    places.findNotableWithWord(wordId, ALL_INDIA).flatMap(place =>
      listMentionLabels(place, matcher).flatMap(({ label, namesArea }) => {
        const run = label[0] === wordId && matchRun(label, tokens, start);
        return run ? [{ place, part, start, namesArea, ...run }] : [];
      }),
    );
  const mentions = part.words.flatMap((word, start) => {
    if (/^\d/.test(word) || SUBDIVISION_WORDS.has(word)) return [];
    const wordIds = (tokens[start] ?? []).flatMap(({ term }) => [...term.qualities.keys()]);
    // Nearly any few letters are some station's code.
    return wordIds
      .filter(id => !vocabulary.getWord(id).startsWith(CODE_MARK))
      .flatMap(id => findStartingWith(id, start));
  });
  return mentions.filter(isCredible);
}
