import type { Point } from '@kitna/core';

export interface Place extends Point {
  /** The position in the compiled index, where places are sorted by latitude. */
  id: number;
  name: string;
  kind: string;
  state: string;
  pincode: string;
  importance: number;
  approx: boolean;
}

export interface Circle {
  center: Point;
  radiusKm: number;
}

export const KM_PER_DEGREE = 111.195;

/** A terminal belongs to an airport within this distance. */
export const TERMINAL_TO_AIRPORT_KM = 5;

/** The lowest importance of a place that most riders in its city know. */
const WELL_KNOWN_IMPORTANCE = 63;

const NOTABLE_IMPORTANCE = 55;
const AREA_KINDS = new Set(['city', 'town', 'locality', 'pincode']);
const INTERCITY_KINDS = new Set(['city', 'town', 'airport', 'airport_terminal', 'rail_station']);

/** Whether the place is a stretch of land, as opposed to a spot that a car can stop at. */
export function isArea({ kind }: Pick<Place, 'kind'>): boolean {
  return AREA_KINDS.has(kind);
}

export function isAirport({ kind }: Pick<Place, 'kind'>): boolean {
  return kind === 'airport' || kind === 'airport_terminal';
}

/** Whether riders travel to this kind of place from other cities. */
export function isIntercity({ kind }: Pick<Place, 'kind'>): boolean {
  return INTERCITY_KINDS.has(kind);
}

/** Only a notable place is recognised inside a longer text, or found from another city. */
export function isNotable(place: Pick<Place, 'kind' | 'importance'>): boolean {
  return isArea(place) || isIntercity(place) || place.importance >= NOTABLE_IMPORTANCE;
}

export function isWellKnown({ importance }: Pick<Place, 'importance'>): boolean {
  return importance >= WELL_KNOWN_IMPORTANCE;
}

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

export function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}
