import type { Point } from '@kitna/core';
import { distance } from 'geokdbush';
import type { CityRow } from './cityFile';

/** ASCII JSON, written beside the functions' bundle by the build, and read by the first search. */
export const PLACE_DATA_FILE = 'place-data.json';

/** Marks a station or airport code, which no query word can reach by prefix, sound or typo. */
export const CODE_MARK = '###';

export interface Place extends Point {
  name: string;
  kind: string;
  state: string;
  pincode: string;
  importance: number;
  approx: boolean;
  /** The name and each alias, as positions in `PlaceData.words`. */
  labels: number[][];
}

export interface PlaceData {
  places: Place[];
  words: [text: string, sound: string, outline: string][];
  /** Indexes into `words`, ordered by text. */
  sortedWordIds: number[];
  synonyms: string[][];
  cities: CityRow[];
  townsByPinPrefix: Record<string, string>;
}

const AREA_KINDS = new Set(['city', 'town', 'locality', 'pincode']);

/** Whether the place is a stretch of land, as opposed to a spot that a car can stop at. */
export function isArea({ kind }: Pick<Place, 'kind'>): boolean {
  return AREA_KINDS.has(kind);
}

const WELL_KNOWN_IMPORTANCE = 63;

export function isWellKnown({ importance }: Place): boolean {
  return importance >= WELL_KNOWN_IMPORTANCE;
}

/** Allocates nothing, unlike `metresBetween`: one search can measure ten thousand places. */
export function kmBetween(from: Point, to: Point): number {
  return distance(from.lng, from.lat, to.lng, to.lat);
}

interface Lists<Key, Item> {
  get(key: Key): Item[] | undefined;
  set(key: Key, items: Item[]): unknown;
}

export function addTo<Key, Item>(lists: Lists<Key, Item>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}
