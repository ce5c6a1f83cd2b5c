import type { PlaceRow } from '../placeFile';
import { OSM_SOURCE_PREFIX } from '../sources';
import type { OsmTags } from './pbfReader';

type Classification = Pick<PlaceRow, 'kind' | 'importance' | 'source'>;

type TagRule = [key: string, values: RegExp, kind: string, importance: number];

/** The first rule that matches decides. */
const TAG_RULES: TagRule[] = [
  ['aeroway', /^terminal$/, 'airport_terminal', 60],
  ['railway', /^(station|halt)$/, 'rail_station', 55],
  ['amenity', /^bus_station$/, 'bus_station', 52],
  ['place', /^town$/, 'town', 60],
  ['place', /^suburb$/, 'locality', 60],
  ['place', /^(quarter|neighbourhood|village)$/, 'locality', 50],
  ['place', /^(hamlet|locality|city_block)$/, 'locality', 44],
  ['shop', /^mall$/, 'mall', 58],
  ['amenity', /^hospital$/, 'hospital', 48],
  ['healthcare', /^hospital$/, 'hospital', 48],
  ['amenity', /^(university|college)$/, 'college', 46],
  ['amenity', /^school$/, 'school', 38],
  ['amenity', /^place_of_worship$/, 'worship', 34],
  ['tourism', /^hotel$/, 'hotel', 40],
  ['leisure', /^park$/, 'park', 36],
  ['building', /^(apartments|residential|dormitory)$/, 'apartment', 40],
  ['residential', /^(apartments?|gated)$/, 'apartment', 42],
  ['landuse', /^residential$/, 'locality', 42],
  ['office', /^(?!no$)/, 'office', 40],
  ['building', /^(office|commercial)$/, 'office', 40],
  ['landuse', /^(commercial|industrial)$/, 'business_park', 42],
  ['tourism', /^(attraction|museum|zoo|theme_park)$/, 'landmark', 45],
  ['leisure', /^(stadium|golf_course)$/, 'landmark', 45],
  ['historic', /^(monument|fort|castle)$/, 'landmark', 42],
  ['amenity', /^(cinema|theatre|marketplace|courthouse|events_venue|police)$/, 'landmark', 40],
  ['landuse', /^retail$/, 'landmark', 40],
  ['junction', /^yes$/, 'junction', 40],
  ['highway', /^(motorway|trunk|primary|secondary)$/, 'road', 38],
  ['highway', /^(tertiary|unclassified|residential|living_street|service|pedestrian)$/, 'road', 33],
  ['building', /^(?!no$)/, 'landmark', 32],
];

/** Cargo, VIP and general aviation buildings are tagged as terminals too. */
function isPassengerTerminal(name: string): boolean {
  const hasTerminalName = /\b(terminal|t)[ -]?\d|domestic|international/i.test(name);
  return hasTerminalName && !/cargo|courier|freight|haj|vip|general aviation/i.test(name);
}

function isMetroStation(tags: OsmTags): boolean {
  return /^(subway|light_rail)$/.test(tags.station ?? '') || tags.subway === 'yes';
}

/** Returns undefined for an object that riders do not travel to, such as a drain or a boundary. */
export function classifyTags(tags: OsmTags, name: string): Classification | undefined {
  const rule = TAG_RULES.find(([key, values]) => tags[key] && values.test(tags[key]));
  if (!rule) return undefined;
  const [key, , kind, importance] = rule;
  const source = `${OSM_SOURCE_PREFIX}${key}=${tags[key]?.replace(/\W+/g, '_')}`;
  if (kind === 'rail_station' && isMetroStation(tags)) {
    return { kind: 'metro_station', importance: 62, source };
  }
  if (kind === 'airport_terminal' && !isPassengerTerminal(name)) {
    return { kind: 'landmark', importance: 32, source };
  }
  return { kind, importance, source };
}
