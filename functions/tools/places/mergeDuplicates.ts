import { kmBetween, sortByDistance } from '../../src/places/geometry';
import { addToMultimap } from '../../src/places/multimap';
import { isArea } from '../../src/places/place';
import { sortByImportance, type PlaceRow } from './placeFile';
import { hasEstimatedPoint, isImported } from './sources';

/** A road has one row for each stretch of this length. */
export const ROAD_SPACING_KM = 1;

const EXACT_POINTS_KM = 0.3;
const LARGE_PLACE_KM = 0.6;
const ESTIMATED_POINT_KM = 2.5;
/** A point that was not imported replaces an estimated one only where the two roughly agree. */
const CONFIRMATION_KM = 1.5;
/** Wider than `ESTIMATED_POINT_KM`, so that duplicates lie in the same or adjacent bands. */
const LATITUDE_BAND_DEGREES = 0.025;

/** Often named after what is next to them, so each merges only with its own kind. */
const DISTINCT_KINDS = new Set([
  'city',
  'airport',
  'airport_terminal',
  'rail_station',
  'metro_station',
  'bus_stop',
]);

/** Rows by name and latitude band, so that a look-up skips a name's thousands of distant uses. */
class NameIndex {
  private readonly bands = new Map<number, Map<string, PlaceRow[]>>();

  addRow(key: string, row: PlaceRow): void {
    const band = getLatitudeBand(row);
    const rowsByKey = this.bands.get(band) ?? new Map<string, PlaceRow[]>();
    this.bands.set(band, rowsByKey);
    addToMultimap(rowsByKey, key, row);
  }

  findNamesakes(key: string, row: PlaceRow): PlaceRow[] {
    const band = getLatitudeBand(row);
    return [band - 1, band, band + 1].flatMap(index => this.bands.get(index)?.get(key) ?? []);
  }
}

/** Rows of one PIN code are duplicates at any distance, so they share a band. */
function getLatitudeBand({ kind, lat }: PlaceRow): number {
  return kind === 'pincode' ? 0 : Math.floor(lat / LATITUDE_BAND_DEGREES);
}

/**
 * Makes one row of rows that lie close together where one's name is the other's name or alias.
 * Names with the same `getNameKey` count as equal.
 */
export function mergeDuplicates(
  rows: PlaceRow[],
  getNameKey: (name: string) => string,
): PlaceRow[] {
  const byName = new NameIndex();
  const byAlias = new NameIndex();
  const merged: PlaceRow[] = [];
  for (const row of sortByImportance(rows)) {
    const nameKey = getNameKey(getBaseName(row.name, row.kind));
    const aliasKeys = row.aliases.map(alias => getNameKey(getBaseName(alias, row.kind)));
    const namesakes = [
      ...byName.findNamesakes(nameKey, row),
      ...byAlias.findNamesakes(nameKey, row),
      ...aliasKeys.flatMap(aliasKey => byName.findNamesakes(aliasKey, row)),
    ];
    const [duplicate] = sortByDistance(
      namesakes.filter(other => isSamePlace(row, other)),
      row,
    );
    if (duplicate) {
      mergeRow(duplicate, row);
      continue;
    }
    const kept = { ...row };
    merged.push(kept);
    byName.addRow(nameKey, kept);
    for (const aliasKey of aliasKeys) byAlias.addRow(aliasKey, kept);
  }
  return merged;
}

/** `name` without the words that sources add to or omit from the names of its kind. */
export function getBaseName(name: string, kind: string): string {
  switch (kind) {
    case 'rail_station':
      return name.replace(/( Junction)? Railway Station$/i, '');
    case 'metro_station':
      return name.replace(/( \(.*\))? Metro( Station)?$/i, '');
    case 'airport':
      return name.replace(/( International)? Airport$/i, '');
    case 'airport_terminal':
      return name.replace(/^.*\b(?:Terminal|T)[ -]?(\d).*$/i, 'Terminal $1');
    default:
      return name;
  }
}

function isSamePlace(a: PlaceRow, b: PlaceRow): boolean {
  if (a.kind === 'pincode' || b.kind === 'pincode') return a.name === b.name;
  if (a.kind !== b.kind && (DISTINCT_KINDS.has(a.kind) || DISTINCT_KINDS.has(b.kind))) return false;
  return kmBetween(a, b) <= getMergeRadiusKm(a, b);
}

function getMergeRadiusKm(a: PlaceRow, b: PlaceRow): number {
  if (a.kind === 'airport') return ESTIMATED_POINT_KM;
  if (hasEstimatedPoint(a) || hasEstimatedPoint(b)) {
    // A building named after its locality must keep its own point.
    const isOtherImportedKind = (isImported(a) || isImported(b)) && a.kind !== b.kind;
    return isOtherImportedKind ? LARGE_PLACE_KM : ESTIMATED_POINT_KM;
  }
  if (!a.approx && !b.approx) return EXACT_POINTS_KM;
  return a.kind === 'road' && b.kind === 'road' ? ROAD_SPACING_KM : LARGE_PLACE_KM;
}

function hasBetterPoint(row: PlaceRow, kept: PlaceRow): boolean {
  if (!hasEstimatedPoint(kept)) return false;
  // Any stretch of a road matches, and the kept point is the stretch that riders mean.
  if (isImported(row)) return row.kind !== 'road' && isArea(row) === isArea(kept);
  // The post office named after a monument is no better a point for the monument.
  return !row.approx && row.kind === kept.kind && kmBetween(kept, row) <= CONFIRMATION_KM;
}

/** The more important row, `kept`, keeps its name and kind, and takes a better point from `row`. */
function mergeRow(kept: PlaceRow, row: PlaceRow): void {
  const names = new Set([...kept.aliases, row.name, ...row.aliases]);
  names.delete(kept.name);
  kept.aliases = [...names];
  kept.pincode ||= row.pincode;
  kept.state ||= row.state;
  if (hasBetterPoint(row, kept)) {
    Object.assign(kept, { lat: row.lat, lng: row.lng, approx: row.approx, source: row.source });
  }
}
