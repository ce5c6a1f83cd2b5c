import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FoundPlace, Point } from '@kitna/core';
import { NameMatcher, UNMATCHED_WORD_FACTOR } from './nameMatcher';
import { addTo, isArea, kmBetween, PLACE_DATA_FILE, type Place, type PlaceData } from './placeData';
import { isWithin, Qualifiers, type Reading } from './qualifiers';
import { nearnessPoints, Ranking } from './ranking';
import { Surroundings } from './surroundings';
import { Vocabulary } from './vocabulary';
import { FILLER_WORDS } from './wordLists';
import { soundOf, wordsOf } from './words';

const MAX_RESULTS = 8;

/** A longer query is a postal address, whose last words say the most. */
const MAX_QUERY_WORDS = 10;
/** When the building in an address is unknown, its locality or city is the next best thing. */
const AREA_ONLY_FIT = 0.55;
const CITY_ONLY_FIT = 0.35;
const SAME_AREA_KM = 4;
const SAME_SPOT_KM = 0.5;

/** Finds places by what a rider types, and names the point under a pin. */
export class Gazetteer {
  private readonly vocabulary: Vocabulary;
  private readonly qualifiers: Qualifiers;
  private readonly surroundings: Surroundings;
  private readonly placesByKind = new Map<string, Place[]>();

  constructor(data: PlaceData) {
    this.vocabulary = new Vocabulary(data);
    this.qualifiers = new Qualifiers(data);
    this.surroundings = new Surroundings(data);
    for (const place of data.places) addTo(this.placesByKind, place.kind, place);
  }

  search(text: string, near?: Point): FoundPlace[] {
    const results: FoundPlace[] = [];
    for (const place of this.rank(queryWords(text), near)) {
      const { name, lat, lng, kind } = place;
      // The centre of an area is not an address, however accurate its coordinates are.
      const approx = place.approx || isArea(place);
      const found = { name, address: this.surroundings.addressOf(place), lat, lng, kind, approx };
      if (!results.some(earlier => looksTheSame(earlier, found))) results.push(found);
      if (results.length === MAX_RESULTS) break;
    }
    return results;
  }

  describePin(pin: Point): FoundPlace {
    return this.surroundings.describePin(pin);
  }

  private rank(words: string[], near: Point | undefined): Place[] {
    if (words.length === 0) return [];
    const matcher = new NameMatcher(this.vocabulary, this.placesByKind, words);
    const ranking = new Ranking();
    for (const reading of this.qualifiers.readingsOf(words, matcher, near)) {
      // Once "Thane station" is found by name, the other stations around Thane are not wanted.
      const isAnswered = ranking.leadingFit > UNMATCHED_WORD_FACTOR;
      if (isAnswered && matcher.isVague(reading.words)) continue;
      rankReading(reading, matcher, ranking, near);
    }
    return ranking.bestFirst();
  }
}

export function loadGazetteer(folder: string): Gazetteer {
  const json = readFileSync(path.join(folder, PLACE_DATA_FILE), 'latin1');
  return new Gazetteer(JSON.parse(json) as PlaceData);
}

function rankReading(reading: Reading, matcher: NameMatcher, ranking: Ranking, near?: Point): void {
  const { area, factor, words } = reading;
  const nearnessOf = (place: Place): number =>
    area
      ? (nearnessPoints(place, near) + nearnessPoints(place, area)) / 2
      : nearnessPoints(place, near);
  if (area)
    ranking.add(
      area,
      factor * (area.kind === 'city' ? CITY_ONLY_FIT : AREA_ONLY_FIT),
      nearnessOf(area),
    );
  for (const { places, fitOf } of matcher.candidatesFor(words)) {
    for (const place of places) {
      if (!isWithin(place, reading) || (area && place.kind === 'city')) continue;
      const nearness = nearnessOf(place);
      if (ranking.wouldKeep(place, factor, nearness))
        ranking.add(place, factor * fitOf(place), nearness);
    }
  }
}

function queryWords(text: string): string[] {
  // The last word stays, since "the" may be on its way to "Theni".
  return wordsOf(text)
    .filter((word, at, words) => !FILLER_WORDS.has(word) || at === words.length - 1)
    .slice(-MAX_QUERY_WORDS);
}

/** Whether a rider could not tell two results apart, or would not care to. */
function looksTheSame(a: FoundPlace, b: FoundPlace): boolean {
  const isWide = isArea(a) || isArea(b) || a.approx || b.approx;
  const isClose = kmBetween(a, b) <= (isWide ? SAME_AREA_KM : SAME_SPOT_KM);
  if (!isClose) return a.name === b.name && a.address === b.address;
  return soundOf(wordsOf(a.name).join('')) === soundOf(wordsOf(b.name).join(''));
}
