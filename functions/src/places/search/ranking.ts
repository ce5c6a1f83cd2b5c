import type { Point } from '@kitna/core';
import type { PlaceSummary } from '../index/placeTable';
import { kmBetween } from '../geometry';
import { isAirport } from '../place';
import type { LabelMatch } from './labelMatch';

const FIT_POINTS = 100;
const IMPORTANCE_POINTS = 50;
const REGION = { points: 30, halvedAtKm: 60 };
const VICINITY = { points: 8, halvedAtKm: 5 };

/** An airport serves its whole city, so within this distance none counts as nearer. */
const AIRPORT_CATCHMENT_KM = 35;

/** More than a reply holds, since duplicates are dropped afterwards. */
const SHORTLIST_LENGTH = 16;
const MAX_POINTS_BEHIND = 60;

export interface RankedMatch extends LabelMatch {
  points: number;
}

function getNearnessPoints(place: PlaceSummary, origin: Point): number {
  const km = Math.max(0, kmBetween(place, origin) - (isAirport(place) ? AIRPORT_CATCHMENT_KM : 0));
  const regionPoints = REGION.points / (1 + (km / REGION.halvedAtKm) ** 2);
  return regionPoints + VICINITY.points / (isAirport(place) ? 2 : 1 + km / VICINITY.halvedAtKm);
}

export function getPoints(place: PlaceSummary, fit: number, origin: Point | undefined): number {
  const nearnessPoints = origin ? getNearnessPoints(place, origin) : 0;
  return FIT_POINTS * fit + (IMPORTANCE_POINTS * place.importance) / 100 + nearnessPoints;
}

export function sortByPoints<Item extends { points: number }>(items: Item[]): Item[] {
  return items.toSorted((a, b) => b.points - a.points);
}

/** Keeps the best matches, in order of fit, importance and nearness to `origin` together. */
export class Ranking {
  private matches: RankedMatch[] = [];
  private minPoints = 0;

  constructor(private readonly origin: Point | undefined) {}

  wouldKeep(place: PlaceSummary, fit: number): boolean {
    return getPoints(place, fit, this.origin) > this.minPoints;
  }

  addMatch(match: LabelMatch): void {
    const points = getPoints(match.place, match.fit, this.origin);
    const earlier = this.matches.find(({ place }) => place.id === match.place.id);
    if (points <= Math.max(this.minPoints, earlier?.points ?? 0)) return;
    const others = this.matches.filter(other => other !== earlier);
    const index = others.findLastIndex(other => other.points >= points) + 1;
    this.matches = others.toSpliced(index, 0, { ...match, points }).slice(0, SHORTLIST_LENGTH);
    const lastPoints = this.matches[SHORTLIST_LENGTH - 1]?.points ?? 0;
    this.minPoints = Math.max(this.minPoints, points - MAX_POINTS_BEHIND, lastPoints);
  }

  listMatches(): RankedMatch[] {
    return this.matches.filter(({ points }) => points >= this.minPoints);
  }
}
