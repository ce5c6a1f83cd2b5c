import type { Point } from '@kitna/core';
import type { PlaceSummary } from '../index/placeTable';
import { CODE_MARK } from '../index/indexFiles';
import { isArea, isWellKnown, kmBetween } from '../placeData';
import type { AddressPart } from '../text/address';
import { hasNameWord, ROAD_WORDS, SUBDIVISION_WORDS } from '../text/wordClasses';
import { KIND_NAMES } from '../text/wordLists';
import type { NameMatcher } from './nameMatcher';
import { getPoints, sortByPoints } from './ranking';
import { ALL_INDIA } from './regions';
import { QUALITY, type Term } from './terms';

const MIN_TYPO_LENGTH = 6;
/** Two places that one address names are at most this far apart. */
const CORROBORATION_KM = 5;

const STATION_KINDS = new Set(['rail_station', 'metro_station']);

const POINTS = {
  stationAsArea: -15,
  wholePart: 12,
  corroborated: 40,
  spot: 12,
  context: -10,
  road: -15,
  position: 15,
};

/** The words of `part` from `start` up to `end`. */
export interface Span {
  part: AddressPart;
  start: number;
  end: number;
}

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

export function getSpanWords({ part, start, end }: Span): string[] {
  return part.words.slice(start, end);
}

export function isWholePart({ part, start, end }: Span): boolean {
  return end - start === part.words.length;
}

export function areOverlapping(a: Span, b: Span): boolean {
  return a.part === b.part && a.start < b.end && b.start < a.end;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.part === inner.part && outer.start <= inner.start && outer.end >= inner.end;
}

/** Drops "Andheri" where the text says "Andheri West". */
export function keepLongest(mentions: Mention[]): Mention[] {
  return mentions.filter(
    inner => !mentions.some(outer => containsSpan(outer, inner) && !containsSpan(inner, outer)),
  );
}

/** A station stands in for its area only where the data has no area of that name. */
export function preferAreas(mentions: Mention[]): Mention[] {
  return mentions.filter(
    mention =>
      mention.namesArea === isArea(mention.place) ||
      !mentions.some(
        other =>
          isArea(other.place) &&
          areOverlapping(other, mention) &&
          areCorroborating(other.place, mention.place),
      ),
  );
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
  if (!hasNameWord(words)) return isWellKnown(place) && (words.length > 1 || isWholePart(mention));
  if (quality >= QUALITY.transliterated) return true;
  if (words.join('').length < MIN_TYPO_LENGTH - 1) return false;
  if (isWellKnown(place)) return quality >= QUALITY.oneTypo || isWholePart(mention);
  return quality >= QUALITY.sameSound && isWholePart(mention);
}

/** Finds the mentions anywhere in India. */
export function findMentions(part: AddressPart, matcher: NameMatcher): Mention[] {
  const { places, vocabulary } = matcher;
  const tokens = tokenise(part, matcher);
  const mentions: Mention[] = [];
  for (const [start, word] of part.words.entries()) {
    if (/^\d/.test(word) || SUBDIVISION_WORDS.has(word)) continue;
    const firstWordIds = (tokens[start] ?? []).flatMap(({ term }) => [...term.qualities.keys()]);
    for (const wordId of firstWordIds) {
      // Nearly any few letters are some station's code.
      if (vocabulary.getWord(wordId).startsWith(CODE_MARK)) continue;
      for (const place of places.findNotableWithWord(wordId, ALL_INDIA)) {
        for (const label of places.getLabels(place)) {
          if (label[0] !== wordId) continue;
          const run = matchRun(label, tokens, start);
          if (run) mentions.push({ place, part, start, ...run, namesArea: isArea(place) });
          if (run || !STATION_KINDS.has(place.kind)) continue;
          const baseLength = label.findLastIndex(id => !KIND_NAMES.has(vocabulary.getWord(id))) + 1;
          const baseRun = baseLength > 0 && matchRun(label.slice(0, baseLength), tokens, start);
          if (baseRun) mentions.push({ place, part, start, ...baseRun, namesArea: true });
        }
      }
    }
  }
  return mentions.filter(isCredible);
}

export function areCorroborating(a: Point, b: Point): boolean {
  return kmBetween(a, b) <= CORROBORATION_KM;
}

function getKindPoints({ place, namesArea }: Mention, isCorroborated: boolean): number {
  if (namesArea) return isArea(place) ? 0 : POINTS.stationAsArea;
  if (place.kind === 'road') return POINTS.road;
  // A hospital far from the locality that the text names is another branch.
  return isCorroborated ? POINTS.spot : -POINTS.spot;
}

interface MentionContext {
  parts: AddressPart[];
  origin: Point | undefined;
  pincodePlace: PlaceSummary | undefined;
}

/**
 * Orders the mentions by how likely each is to be where the address is. Keeps the best, the
 * mentions around it, and its namesakes.
 */
export function rankMentions(mentions: Mention[], context: MentionContext): Mention[] {
  const { parts, origin, pincodePlace } = context;
  const scored = mentions.map(mention => {
    const { place, part, quality } = mention;
    const isCorroborated =
      (pincodePlace !== undefined && areCorroborating(place, pincodePlace)) ||
      mentions.some(
        other => !areOverlapping(other, mention) && areCorroborating(other.place, place),
      );
    const points =
      getPoints(place, (1 + quality) / 2, origin) +
      (isWholePart(mention) ? POINTS.wholePart : 0) +
      (isCorroborated ? POINTS.corroborated : 0) +
      (part.isContext ? POINTS.context : 0) +
      getKindPoints(mention, isCorroborated) +
      // An address goes from narrow to wide, and a narrow name is the more likely to have namesakes.
      (isCorroborated ? -1 : 1) * (parts.indexOf(part) / parts.length) * POINTS.position;
    return { ...mention, points, isCorroborated };
  });
  const [best, ...others] = sortByPoints(scored);
  if (!best) return [];
  const isAlternative = (other: Mention): boolean =>
    areCorroborating(other.place, best.place) ||
    (!best.isCorroborated && (areOverlapping(other, best) || isWholePart(other)));
  return [best, ...others.filter(isAlternative)];
}
