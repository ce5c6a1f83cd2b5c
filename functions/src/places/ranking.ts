import type { Point } from '@kitna/core';
import { kmBetween, type Place } from './placeData';

const FIT_POINTS = 100;
const IMPORTANCE_POINTS = 50;
const SAME_REGION = { points: 30, halvedAtKm: 60 };
const NEXT_DOOR = { points: 8, halvedAtKm: 5 };

/** A result this far behind the best one is noise, however short the list. */
const MAX_POINTS_BEHIND = 60;
const MIN_SHARE_OF_BEST_FIT = 0.65;

export function nearnessPoints(place: Point, near: Point | undefined): number {
  if (!near) return 0;
  const km = kmBetween(place, near);
  return (
    SAME_REGION.points / (1 + (km / SAME_REGION.halvedAtKm) ** 2) +
    NEXT_DOOR.points / (1 + km / NEXT_DOOR.halvedAtKm)
  );
}

/** Collects a query's matches and orders them by fit, importance and nearness. */
export class Ranking {
  private readonly entries = new Map<Place, { fit: number; points: number }>();
  private best = { fit: 0, points: 0 };

  add(place: Place, fit: number, nearness: number): void {
    const points = FIT_POINTS * fit + (IMPORTANCE_POINTS * place.importance) / 100 + nearness;
    if (this.isFarBehind(points) || points <= (this.entries.get(place)?.points ?? 0)) return;
    this.entries.set(place, { fit, points });
    if (points > this.best.points) this.best = { fit, points };
  }

  bestFirst(): Place[] {
    const minFit = this.best.fit * MIN_SHARE_OF_BEST_FIT;
    return [...this.entries]
      .filter(entry => entry[1].fit >= minFit && !this.isFarBehind(entry[1].points))
      .sort((a, b) => b[1].points - a[1].points)
      .map(entry => entry[0]);
  }

  private isFarBehind(points: number): boolean {
    return points < this.best.points - MAX_POINTS_BEHIND;
  }
}
