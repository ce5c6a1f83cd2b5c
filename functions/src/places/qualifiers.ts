import type { Point } from '@kitna/core';
import type { NameMatcher } from './nameMatcher';
import { addTo, isArea, kmBetween, type Place, type PlaceData } from './placeData';
import { nearnessPoints, Ranking } from './ranking';
import { KIND_NAMES } from './wordLists';
import { wordsOf } from './words';

const CITY_REACH_KM = 45;
const NEIGHBOURHOOD_REACH_KM = 7;
const MAX_QUALIFIER_WORDS = 3;
const MAX_READINGS = 8;
const QUALIFIED_FACTOR = 0.93;

/** One way to take a query: the words that name the place, and where the others say it is. */
export interface Reading {
  words: string[];
  area?: Place;
  state?: string;
  /** Scales the fit of whatever is found this way. */
  factor: number;
}

export function isWithin(place: Place, { area, state }: Reading): boolean {
  if (state && place.state && place.state !== state) return false;
  if (!area) return true;
  const isCityWide = area.kind === 'city' || place.kind === 'city';
  return kmBetween(place, area) <= (isCityWide ? CITY_REACH_KM : NEIGHBOURHOOD_REACH_KM);
}

/** Recognises the city, locality, PIN code or state in "MG Road, Pune" or "Noida Sector 62". */
export class Qualifiers {
  private readonly areas = new Map<string, Place[]>();
  private readonly states = new Map<string, string>();
  private readonly cityWords: [id: number, city: Place][] = [];

  constructor({ places, words }: PlaceData) {
    for (const area of places.filter(isArea)) {
      for (const label of area.labels) {
        addTo(this.areas, label.map(id => words[id]?.[0]).join(''), area);
        if (area.kind === 'city' && label.length === 1) this.cityWords.push([label[0] ?? -1, area]);
      }
    }
    for (const state of new Set(places.map(place => place.state))) {
      this.states.set(wordsOf(state).join(''), state);
    }
  }

  /** The query as it stands, then with qualifiers peeled off its ends one at a time. */
  readingsOf(words: string[], matcher: NameMatcher, near: Point | undefined): Reading[] {
    const readings: Reading[] = [{ words, factor: 1 }];
    for (const outer of readings) {
      for (const [qualifier, rest] of endsOf(outer.words)) {
        // There are post offices called "Airport" and "Station", but no rider means them.
        if (qualifier.length === 1 && KIND_NAMES.has(qualifier.join())) continue;
        const inner = { ...outer, words: rest };
        const reading =
          this.asRegion(qualifier, inner) ??
          this.asArea(qualifier, inner, near) ??
          this.asRoughlySpeltCity(qualifier, inner, matcher);
        if (reading && readings.push(reading) === MAX_READINGS) return readings;
      }
    }
    return readings;
  }

  private asRegion(qualifier: string[], reading: Reading): Reading | undefined {
    const name = qualifier.join('');
    const state = this.states.get(name);
    return state || name === 'india' ? { ...reading, state, factor: QUALIFIED_FACTOR } : undefined;
  }

  private asArea(qualifier: string[], reading: Reading, near?: Point): Reading | undefined {
    const ranking = new Ranking();
    for (const area of this.areas.get(qualifier.join('')) ?? []) {
      if (isWithin(area, reading)) ranking.add(area, 1, nearnessPoints(area, reading.area ?? near));
    }
    const [area] = ranking.bestFirst();
    return area && { ...reading, area, factor: QUALIFIED_FACTOR };
  }

  private asRoughlySpeltCity(
    [word, ...more]: string[],
    reading: Reading,
    matcher: NameMatcher,
  ): Reading | undefined {
    if (!word || word.length < 3 || more.length > 0) return undefined;
    const meanings = matcher.termFor(word).words;
    let best: Reading | undefined;
    for (const [id, area] of this.cityWords) {
      const factor = QUALIFIED_FACTOR * Math.sqrt(meanings.get(id) ?? 0);
      if (factor > (best?.factor ?? 0) && isWithin(area, reading))
        best = { ...reading, area, factor };
    }
    return best;
  }
}

function* endsOf(words: string[]): Generator<[end: string[], rest: string[]]> {
  for (let count = Math.min(MAX_QUALIFIER_WORDS, words.length - 1); count > 0; count--) {
    yield [words.slice(-count), words.slice(0, -count)];
    yield [words.slice(0, count), words.slice(count)];
  }
}
