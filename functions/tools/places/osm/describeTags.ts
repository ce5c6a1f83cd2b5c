import { normalizeLine } from '@kitna/core';
import { isGenericName } from '../genericNames';
import { PIN_CODE_PATTERN, type PlaceRow } from '../placeFile';
import type { OsmTags } from './pbfReader';
import { classifyTags } from './tagRules';

export type PlaceDescription = Omit<PlaceRow, 'lat' | 'lng' | 'approx'>;

const LANGUAGE_CODES = 'hi mr kn ta te ml bn gu pa or as ur'.split(' ');

/** The first of these tags that an object has gives its name, and the rest give its aliases. */
const NAME_KEYS = [
  'name:en',
  'name',
  'addr:housename',
  'official_name',
  'short_name',
  'alt_name',
  'loc_name',
  'old_name',
  ...LANGUAGE_CODES.map(code => `name:${code}`),
];

const STATION_SUFFIXES: Record<string, string> = {
  metro_station: 'Metro Station',
  rail_station: 'Railway Station',
};

/** A spreadsheet would evaluate a cell that starts with one of these characters. */
const FORMULA_PREFIX = /^[=+\-@ ]+/;

function getNames(tags: OsmTags): string[] {
  // On a named object, `addr:housename` is the building around it.
  const keys = NAME_KEYS.filter(key => tags[key] && !(key === 'addr:housename' && tags.name));
  return keys
    .flatMap(key => tags[key]?.normalize('NFKC').split(/[;|]/) ?? [])
    .map(name => normalizeLine(name.replace(/[\ufffd\u200b]/g, '')).replace(FORMULA_PREFIX, ''))
    .filter(Boolean);
}

/** OpenStreetMap names a station after its locality alone. */
function addStationSuffix(name: string, kind: string): string {
  const suffix = STATION_SUFFIXES[kind];
  if (!suffix || name.toLowerCase().includes(suffix.toLowerCase())) return name;
  return `${name.replace(/ (metro|railway|(?<!(bus|railway) )station)$/i, '')} ${suffix}`;
}

/** Returns undefined unless `tags` are those of a named place that riders travel to. */
export function describeTags(tags: OsmTags | undefined): PlaceDescription | undefined {
  if (!tags) return undefined;
  const [firstName, ...otherNames] = getNames(tags);
  const classification = firstName && classifyTags(tags, firstName);
  if (!classification || isGenericName(firstName, classification.kind)) return undefined;

  const { kind } = classification;
  const aliases = otherNames.filter(alias => alias !== firstName && !isGenericName(alias, kind));
  const postcode = tags['addr:postcode']?.replace(/\s/g, '') ?? '';
  return {
    ...classification,
    name: addStationSuffix(firstName, kind),
    aliases: [...new Set(aliases)],
    state: '',
    pincode: PIN_CODE_PATTERN.test(postcode) ? postcode : '',
  };
}
