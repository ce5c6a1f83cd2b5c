import type { Point } from '@kitna/core';

export interface Circle {
  center: Point;
  radiusKm: number;
}

export const KM_PER_DEGREE = 111.195;

/**
 * The equirectangular distance, which is within 1% of `metresBetween` across India. It allocates
 * nothing, and one search can measure ten thousand places.
 */
export function kmBetween(from: Point, to: Point): number {
  const northDegrees = to.lat - from.lat;
  const eastDegrees = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  return KM_PER_DEGREE * Math.sqrt(northDegrees * northDegrees + eastDegrees * eastDegrees);
}

export function isInCircle(point: Point, { center, radiusKm }: Circle): boolean {
  return kmBetween(point, center) <= radiusKm;
}

/** Whether the point is inside India's bounding box. */
export function isInIndia(lat: number, lng: number): boolean {
  return lat >= 6 && lat <= 37.5 && lng >= 68 && lng <= 97.5;
}

/** Nearest to `origin` first. */
export function sortByDistance<Item extends Point>(items: Item[], origin: Point): Item[] {
  return items
    .map(item => ({ item, km: kmBetween(origin, item) }))
    .sort((a, b) => a.km - b.km)
    .map(({ item }) => item);
}
