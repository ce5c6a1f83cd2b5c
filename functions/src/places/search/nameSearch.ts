import type { Point } from '@kitna/core';
import { isInCircle, kmBetween } from '../geometry';
import { isAirport, isArea, isIntercity, isPopularDestination, isWellKnown } from '../place';
import { classifyWord, hasNameWord, SECTOR_WORDS, WordClass } from '../text/wordClasses';
import { isLatin } from '../text/words';
import { isWholeName, type LabelMatch } from './labelMatch';
import type { NameMatcher } from './nameMatcher';
import { getPoints, type RankedMatch } from './ranking';
import { ALL_INDIA } from './regions';
import type { SearchContext } from './searchContext';
import { QUALITY } from './terms';

const SAME_LOCATION_KM = 10;
/** A rider may mean a place this close without naming its city. */
const NEIGHBOURING_CITY_KM = 150;
const DISTANT_CITY_PENALTY = 20;
const UNNAMED_AIRPORT_PENALTY = 20;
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
  if (quality >= QUALITY.shortestPrefix) {
    return length >= MIN_PREFIX_LENGTH || (isIntercity(place) && isWellKnown(place));
  }
  if (!isIntercity(place) || !isWholeName(match) || length < MIN_MISSPELT_LENGTH) return false;
  if (!isArea(place)) return isWellKnown(place) && quality >= QUALITY.sameSound;
  return quality >= (isPopularDestination(place) ? QUALITY.oneTypo : QUALITY.sameSound);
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

interface DistantMatches {
  /** Worth listing among local matches: cities, and towns and famous places named in full. */
  prominent: RankedMatch[];
  /** Worth listing only when nothing local matches. */
  obscure: RankedMatch[];
}

function isProminent(match: LabelMatch, words: string[]): boolean {
  const { place } = match;
  if (place.kind === 'city' && words.every(isLatin)) return true;
  if (!isNamedInFull(match)) return false;
  if (isIntercity(place)) return isArea(place) || isWellKnown(place);
  return !isArea(place) && place.kind !== 'road' && place.importance >= FAMOUS_IMPORTANCE;
}

/** "Mysore" is the city before it is Mysore Road, and "Shirdi" the town before its airport. */
function adjustForBareName(match: RankedMatch): RankedMatch {
  const { place, fit, points, untypedClasses } = match;
  if (isAirport(place) && untypedClasses.length > 0) {
    return { ...match, points: points - UNNAMED_AIRPORT_PENALTY };
  }
  const isNamed = isNamedInFull(match) || match.quality === QUALITY.sameSound;
  if (place.kind !== 'city' || !isNamed) return match;
  return { ...match, points: getPoints(place, fit, place) - DISTANT_CITY_PENALTY };
}

/**
 * Many cities have an MG Road or an Apollo Hospital, and the rider's own may be missing from the
 * data. A rider who means a distant one adds its city.
 */
function isUnambiguous(
  { place, quality }: LabelMatch,
  matches: LabelMatch[],
  near: Point,
): boolean {
  if (isIntercity(place)) return true;
  const namesakes = matches.filter(other => kmBetween(other.place, place) > SAME_LOCATION_KM);
  if (!isWellKnown(place)) return namesakes.length === 0;
  if (kmBetween(place, near) <= NEIGHBOURING_CITY_KM) return true;
  return (
    namesakes.filter(other => isWellKnown(other.place) && other.quality >= quality).length <= 1
  );
}

/** "Airport" still has an answer in a city that has none. */
function findOutlyingAirports(words: string[], near: Point, matcher: NameMatcher): RankedMatch[] {
  return matcher.findByName({
    words,
    circle: { center: near, radiusKm: NEIGHBOURING_CITY_KM },
    origin: near,
    notableOnly: true,
    accepts: ({ place }) => isAirport(place),
  });
}

/** The places outside the rider's region whose name is, or starts with, the words. */
export function findDistantMatches(words: string[], context: SearchContext): DistantMatches {
  const { matcher, near, homeRegion } = context;
  if (!near) return { prominent: [], obscure: [] };
  if (!hasNameWord(words)) {
    return {
      prominent: [],
      obscure: words.includes('airport') ? findOutlyingAirports(words, near, matcher) : [],
    };
  }
  const matches = matcher.findByName({
    words,
    circle: ALL_INDIA,
    origin: near,
    notableOnly: true,
    accepts: match => isCredibleAtDistance(match, words) && !isInCircle(match.place, homeRegion),
  });
  const prominent = matches.filter(match => isProminent(match, words));
  const others = matches.filter(match => !prominent.includes(match));
  return {
    prominent: words.length === 1 ? prominent.map(adjustForBareName) : prominent,
    obscure: others.filter(match => isUnambiguous(match, matches, near)),
  };
}
