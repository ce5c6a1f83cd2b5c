import { addTo, kmBetween } from '../../src/places/placeData';
import type { PlaceRow } from './placeFile';

const EXACT_POINTS_KM = 0.3;
const APPROXIMATE_POINT_KM = 2.5;
/** An exact point replaces an approximate one only where the two roughly agree. */
const CONFIRMS_KM = 1.5;

/** Often named after what is next to them, so each merges only with its own kind. */
const DISTINCT_KINDS = new Set(['city', 'airport', 'rail_station', 'metro_station', 'bus_stop']);

/**
 * Makes one row of rows that lie close together where one's name is the other's name or alias.
 * Names with the same `keyOf` count as equal.
 */
export function mergeDuplicates(rows: PlaceRow[], keyOf: (name: string) => string): PlaceRow[] {
  const byName = new Map<string, PlaceRow[]>();
  const byAlias = new Map<string, PlaceRow[]>();
  const merged: PlaceRow[] = [];
  for (const row of rows.toSorted((a, b) => b.importance - a.importance)) {
    const name = keyOf(withoutEnding(row.name, row.kind));
    const aliases = row.aliases.map(alias => keyOf(withoutEnding(alias, row.kind)));
    const twin = [byName.get(name), byAlias.get(name), ...aliases.map(alias => byName.get(alias))]
      .map(namesakes => namesakes?.find(other => isSamePlace(row, other)))
      .find(Boolean);
    if (twin) {
      absorb(twin, row);
      continue;
    }
    const kept = { ...row };
    merged.push(kept);
    addTo(byName, name, kept);
    for (const alias of aliases) addTo(byAlias, alias, kept);
  }
  return merged;
}

function withoutEnding(name: string, kind: string): string {
  if (kind === 'rail_station') return name.replace(/( Junction)? Railway Station$/i, '');
  return kind === 'airport' ? name.replace(/( International)? Airport$/i, '') : name;
}

function isSamePlace(a: PlaceRow, b: PlaceRow): boolean {
  if (a.kind === 'pincode' || b.kind === 'pincode') return a.name === b.name;
  if (a.kind !== b.kind && (DISTINCT_KINDS.has(a.kind) || DISTINCT_KINDS.has(b.kind))) return false;
  const isRough = a.approx || b.approx || a.kind === 'airport';
  return kmBetween(a, b) <= (isRough ? APPROXIMATE_POINT_KM : EXACT_POINTS_KM);
}

/** The more important row keeps its name and kind, and takes the other's point if that is surer. */
function absorb(kept: PlaceRow, row: PlaceRow): void {
  const names = new Set([...kept.aliases, row.name, ...row.aliases]);
  names.delete(kept.name);
  kept.aliases = [...names];
  kept.pincode ||= row.pincode;
  kept.state ||= row.state;
  // The post office named after a monument is no surer a point for the monument.
  if (kept.approx && !row.approx && kept.kind === row.kind && kmBetween(kept, row) <= CONFIRMS_KM)
    Object.assign(kept, { lat: row.lat, lng: row.lng, approx: false });
}
