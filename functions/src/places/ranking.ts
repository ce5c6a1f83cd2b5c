import type { Point } from '@kitna/core';
import { kmBetween, type Place } from './placeData';

const FIT_POINTS = 100;
const IMPORTANCE_POINTS = 50;
const SAME_REGION = { points: 30, halvedAtKm: 60 };
const NEXT_DOOR = { points: 8, halvedAtKm: 5 };

/** An airport serves its whole city, so within this distance none counts as nearer. */
const AIRPORT_CATCHMENT_KM = 35;

/** Matches below any of these are noise, however short the list. */
const MIN_FIT = 0.25;
const MIN_POINTS = 80;
const MAX_POINTS_BEHIND = 60;
const MIN_SHARE_OF_BEST_FIT = 0.65;

/** More than a reply holds, since look-alikes are dropped afterwards. */
const SHORTLIST = 24;

export function nearnessPoints(place: Place, near: Point | undefined): number {
  if (!near) return 0;
  const km = Math.max(
    0,
    kmBetween(place, near) - (place.kind === 'airport' ? AIRPORT_CATCHMENT_KM : 0),
  );
  return (
    SAME_REGION.points / (1 + (km / SAME_REGION.halvedAtKm) ** 2) +
    (place.kind === 'airport' ? 0 : NEXT_DOOR.points / (1 + km / NEXT_DOOR.halvedAtKm))
  );
}

function pointsFor(place: Place, fit: number, nearness: number): number {
  return FIT_POINTS * fit + (IMPORTANCE_POINTS * place.importance) / 100 + nearness;
}

/** Keeps a query's best matches, in order of fit, importance and nearness together. */
export class Ranking {
  private entries: { place: Place; fit: number; points: number }[] = [];
  private pointsToBeat = MIN_POINTS;

  /** The fit of the match that leads. */
  get leadingFit(): number {
    return this.entries[0]?.fit ?? 0;
  }

  wouldKeep(place: Place, fit: number, nearness: number): boolean {
    return fit >= MIN_FIT && pointsFor(place, fit, nearness) > this.pointsToBeat;
  }

  add(place: Place, fit: number, nearness: number): void {
    if (!this.wouldKeep(place, fit, nearness)) return;
    const points = pointsFor(place, fit, nearness);
    if (this.entries.some(entry => entry.place === place && entry.points >= points)) return;
    this.entries = [...this.entries.filter(entry => entry.place !== place), { place, fit, points }]
      .sort((a, b) => b.points - a.points)
      .slice(0, SHORTLIST);
    const last = this.entries[SHORTLIST - 1]?.points ?? 0;
    this.pointsToBeat = Math.max(this.pointsToBeat, points - MAX_POINTS_BEHIND, last);
  }

  bestFirst(): Place[] {
    const minFit = this.leadingFit * MIN_SHARE_OF_BEST_FIT;
    return this.entries
      .filter(({ fit, points }) => fit >= minFit && points >= this.pointsToBeat)
      .map(({ place }) => place);
  }
}
