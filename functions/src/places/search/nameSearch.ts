import { isArea, isInCircle, isIntercity, isWellKnown, kmBetween } from '../placeData';
import { classifyWord, hasNameWord, SECTOR_WORDS, WordClass } from '../text/wordClasses';
import { isLatin } from '../words';
import { isWholeName, type LabelMatch } from './labelMatch';
import { getPoints, type RankedMatch } from './ranking';
import { ALL_INDIA } from './regions';
import type { SearchContext } from './searchContext';
import { QUALITY } from './terms';

const SAME_LOCATION_KM = 10;
const FAMOUS_IMPORTANCE = 78;
const MIN_PREFIX_LENGTH = 4;
const MIN_MISSPELT_LENGTH = 6;
const MIN_DISTANT_TRANSLITERATION = 0.83;

/** An obscure place that only resembles the text is more often wrong than right. */
export function isCredibleLocally(match: LabelMatch): boolean {
  if (isWellKnown(match.place) || match.quality >= QUALITY.sameSound) return true;
  return match.quality >= QUALITY.oneTypo && isWholeName(match);
}

function isNamedInFull(match: LabelMatch): boolean {
  return isWholeName(match) && match.quality >= QUALITY.longestPrefix;
}

function isCredibleAtDistance(match: LabelMatch, words: string[]): boolean {
  const { place, quality, isStart, untypedClasses } = match;
  const { length } = words.join('');
  if (!isStart) return false;
  if (!isIntercity(place) && !isWellKnown(place)) {
    // Every city has a Sindhi Colony, and most of them are not in the data.
    return words.length === 1 && untypedClasses.length === 0 && quality === QUALITY.exact;
  }
  if (quality >= QUALITY.longestPrefix) return true;
  // Among thousands of towns, one always sounds roughly like a short or transliterated word.
  if (!words.every(isLatin)) return isWellKnown(place) && quality >= MIN_DISTANT_TRANSLITERATION;
  if (quality >= QUALITY.shortestPrefix) return isWellKnown(place) || length >= MIN_PREFIX_LENGTH;
  if (!isIntercity(place) || !isWholeName(match) || length < MIN_MISSPELT_LENGTH) return false;
  return quality >= (place.kind === 'city' ? QUALITY.oneTypo : QUALITY.sameSound);
}

/** The places in the rider's region whose name accounts for all the words. */
export function findLocalMatches(words: string[], context: SearchContext): RankedMatch[] {
  const isNumberedSector = words.length > 1 && words.some(word => SECTOR_WORDS.has(word));
  // "West" may be the start of West Mambalam, but it does not name Bandra West.
  const mustStartName =
    !isNumberedSector && words.every(word => classifyWord(word) === WordClass.Designator);
  const matches = context.matcher.findByName({
    words,
    circle: context.homeRegion,
    origin: context.near,
    accepts: match => isCredibleLocally(match) && (match.isStart || !mustStartName),
  });
  // A text that is some place's name has no typo.
  const isKnownName = matches.some(isNamedInFull);
  return matches.filter(({ quality }) => !isKnownName || quality >= QUALITY.sameSound);
}

export interface DistantMatches {
  /** Worth listing among local matches: cities, and towns and famous places named in full. */
  prominent: RankedMatch[];
  /** Worth listing only when nothing local matches. */
  obscure: RankedMatch[];
}

/** The places outside the rider's region whose name is, or starts with, the words. */
export function findDistantMatches(words: string[], context: SearchContext): DistantMatches {
  if (!context.near || !hasNameWord(words)) return { prominent: [], obscure: [] };

  const matches = context.matcher.findByName({
    words,
    circle: ALL_INDIA,
    origin: context.near,
    notableOnly: true,
    accepts: match =>
      isCredibleAtDistance(match, words) && !isInCircle(match.place, context.homeRegion),
  });

  const prominent = matches.filter(match => {
    const { place } = match;
    if (!isIntercity(place))
      return (
        !isArea(place) &&
        place.kind !== 'road' &&
        place.importance >= FAMOUS_IMPORTANCE &&
        isNamedInFull(match)
      );
    return (
      (place.kind === 'city' && words.every(isLatin)) ||
      (isNamedInFull(match) && (isArea(place) || isWellKnown(place)))
    );
  });
  // A rider who means one of several distant namesakes adds its city.
  const isUnambiguous = ({ place }: LabelMatch): boolean =>
    matches.every(other => kmBetween(other.place, place) <= SAME_LOCATION_KM);
  const obscure = matches.filter(
    match =>
      !prominent.includes(match) &&
      (isIntercity(match.place) || isWellKnown(match.place) || isUnambiguous(match)),
  );
  // "Mysore" is the city before it is Mysore Road, so a city named in full loses nothing by distance.
  const scoreAsLocal = (match: RankedMatch): RankedMatch =>
    match.place.kind === 'city' && words.length === 1 && isNamedInFull(match)
      ? {
          ...match,
          points: getPoints(match.place, match.fit * QUALITY.shortestPrefix, match.place),
        }
      : match;
  return { prominent: prominent.map(scoreAsLocal), obscure };
}
