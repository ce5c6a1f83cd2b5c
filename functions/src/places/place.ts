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

/** A terminal belongs to an airport within this distance. */
export const TERMINAL_TO_AIRPORT_KM = 5;

/** The lowest importance of a place that most riders in its city know. */
const WELL_KNOWN_IMPORTANCE = 63;
/** Among areas, only cities and the most popular outstation destinations reach this. */
const POPULAR_DESTINATION_IMPORTANCE = 73;
/** A city's importance follows its population, and this is about one million. */
const METROPOLIS_IMPORTANCE = 93;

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

export function isPopularDestination({ importance }: Pick<Place, 'importance'>): boolean {
  return importance >= POPULAR_DESTINATION_IMPORTANCE;
}

/** Whether the city is so large that most of its places are far from its centre. */
export function isMetropolis({ importance }: Pick<Place, 'importance'>): boolean {
  return importance >= METROPOLIS_IMPORTANCE;
}
