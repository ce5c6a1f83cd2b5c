import type { PlaceRow } from './placeFile';

/** The importer's `source` is this prefix and the tag that decided the kind: "osm:shop=mall". */
export const OSM_SOURCE_PREFIX = 'osm:';

export function isImported({ source }: PlaceRow): boolean {
  return source.startsWith(OSM_SOURCE_PREFIX);
}

/** The first provider in `source` gave the point, and any later one confirmed it. */
export function hasPostalPoint({ source }: PlaceRow): boolean {
  return source === 'indiapost';
}

/** A town's row also lists India Post, for its PIN code, but stands for the town. */
export function isPostOffice({ source, kind }: PlaceRow): boolean {
  return source.includes('indiapost') && kind !== 'town' && kind !== 'city';
}

/** An imported row is approximate because the place is large, not because its point is in doubt. */
export function hasEstimatedPoint(row: PlaceRow): boolean {
  return row.approx && !isImported(row);
}
