import type { Point } from '@kitna/core';
import type { CityRow } from '../cityFile';
import type { PlaceSummary } from '../index/placeTable';
import type { Circle } from '../geometry';
import type { Surroundings } from '../surroundings';
import type { NameMatcher } from './nameMatcher';

/** What the steps of one search share. */
export interface SearchContext {
  matcher: NameMatcher;
  surroundings: Surroundings;
  cities: CityRow[];
  near: Point | undefined;
  /** The rider's city, or all of India when `near` is unknown. */
  homeRegion: Circle;
}

export interface SearchResult {
  place: PlaceSummary;
  /** The text names something in or near this place that is not in the data. */
  isSubstitute: boolean;
}

export function toResults(
  matches: { place: PlaceSummary }[],
  isSubstitute: boolean,
): SearchResult[] {
  return matches.map(({ place }) => ({ place, isSubstitute }));
}
