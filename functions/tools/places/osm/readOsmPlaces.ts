import type { Point } from '@kitna/core';
import { isInCircle, type Circle } from '../../../src/places/geometry';
import { splitWords } from '../../../src/places/text/words';
import { mergeDuplicates } from '../mergeDuplicates';
import type { PlaceRow } from '../placeFile';
import { describeTags, type PlaceDescription } from './describeTags';
import { locatePlace, sampleNodeIds } from './locatePlace';
import { NodeLocations } from './nodeLocations';
import { PbfReader } from './pbfReader';

const PASS_COUNT = 4;

export interface OsmReadOptions {
  /** The service areas. Places outside them are left out. */
  cities: Circle[];
  /** `fraction` rises from 0 to 1 over all passes. */
  onProgress?: (fraction: number) => void;
}

interface Multipolygon {
  description: PlaceDescription;
  wayIds: number[];
}

async function readMultipolygons(reader: PbfReader): Promise<Multipolygon[]> {
  const multipolygons: Multipolygon[] = [];
  await reader.readElements('relation', ({ tags, members }) => {
    const description = describeTags(tags);
    if (!description) return;
    const wayIds = members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
    multipolygons.push({ description, wayIds });
  });
  return multipolygons;
}

/** Finds the nodes that locate the named ways and the members of `multipolygons`. */
async function selectNodes(
  reader: PbfReader,
  multipolygons: Multipolygon[],
): Promise<{ locations: NodeLocations; nodeIdsByMember: Map<number, number[]> }> {
  const memberIds = new Set(multipolygons.flatMap(({ wayIds }) => wayIds));
  const nodeIdsByMember = new Map<number, number[]>();
  const nodeIds: number[] = [];
  await reader.readElements('way', ({ id, tags, refs }) => {
    const isMember = memberIds.has(id);
    if (isMember) nodeIdsByMember.set(id, sampleNodeIds(refs));
    if (isMember || describeTags(tags)) nodeIds.push(...sampleNodeIds(refs));
  });
  return { locations: new NodeLocations(nodeIds), nodeIdsByMember };
}

/**
 * Reads the places of an extract, one row for each even where it is mapped as several objects.
 * Relations and ways are read before nodes, so that only the nodes that locate a place are stored.
 */
export async function readOsmPlaces(
  pbfPath: string,
  { cities, onProgress }: OsmReadOptions,
): Promise<PlaceRow[]> {
  const reader = await PbfReader.open(pbfPath, (passIndex, fraction) =>
    onProgress?.((passIndex + fraction) / PASS_COUNT),
  );
  const rows: PlaceRow[] = [];
  const addPlace = (description: PlaceDescription, points: Point[]): void => {
    for (const location of locatePlace(description.kind, points)) {
      const isServed = cities.some(city => isInCircle(location, city));
      if (isServed) rows.push({ ...description, ...location });
    }
  };

  const multipolygons = await readMultipolygons(reader);
  const { locations, nodeIdsByMember } = await selectNodes(reader, multipolygons);
  await reader.readElements('node', ({ id, tags, lat, lon }) => {
    const point = { lat, lng: lon };
    locations.setPoint(id, point);
    const description = describeTags(tags);
    if (description) addPlace(description, [point]);
  });
  await reader.readElements('way', ({ tags, refs }) => {
    const description = describeTags(tags);
    if (description) addPlace(description, locations.getPoints(sampleNodeIds(refs)));
  });
  for (const { description, wayIds } of multipolygons) {
    const nodeIds = wayIds.flatMap(wayId => nodeIdsByMember.get(wayId) ?? []);
    addPlace(description, locations.getPoints(nodeIds));
  }
  return mergeDuplicates(rows, name => splitWords(name).join(' '));
}
