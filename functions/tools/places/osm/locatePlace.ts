import type { Point } from '@kitna/core';
import { kmBetween } from '../../../src/places/geometry';
import { isArea } from '../../../src/places/place';
import { ROAD_SPACING_KM } from '../mergeDuplicates';
import type { PlaceRow } from '../placeFile';

type Location = Pick<PlaceRow, 'lat' | 'lng' | 'approx'>;

const MAX_SAMPLED_NODES = 8;
/** The centre of a ground with a longer diagonal is too far from its gate to be a pickup point. */
const MAX_EXACT_DIAGONAL_KM = 0.25;

/** Evenly spaced nodes, both ends included, so that memory does not follow a way's detail. */
export function sampleNodeIds(nodeIds: number[]): number[] {
  if (nodeIds.length <= MAX_SAMPLED_NODES) return nodeIds;
  const step = (nodeIds.length - 1) / (MAX_SAMPLED_NODES - 1);
  const indexes = Array.from({ length: MAX_SAMPLED_NODES }, (_, index) => Math.round(index * step));
  return indexes.flatMap(index => nodeIds[index] ?? []);
}

/** Five decimals resolve about a metre. */
function createLocation({ lat, lng }: Point, approx: boolean): Location {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)), approx };
}

/** Points on the road itself: its middle node, and others `ROAD_SPACING_KM` apart. */
function locateRoad(points: Point[]): Location[] {
  const middleIndex = Math.floor(points.length / 2);
  const spacedPoints = points.slice(middleIndex, middleIndex + 1);
  for (const point of points) {
    const isSpaced = spacedPoints.every(other => kmBetween(point, other) > ROAD_SPACING_KM);
    if (isSpaced) spacedPoints.push(point);
  }
  return spacedPoints.map(point => createLocation(point, true));
}

/** One location for a node or an outline, several for a long road, and none without points. */
export function locatePlace(kind: string, points: Point[]): Location[] {
  if (points.length === 0) return [];
  if (kind === 'road') return locateRoad(points);
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const min = { lat: Math.min(...latitudes), lng: Math.min(...longitudes) };
  const max = { lat: Math.max(...latitudes), lng: Math.max(...longitudes) };
  const center = { lat: (min.lat + max.lat) / 2, lng: (min.lng + max.lng) / 2 };
  const isLarge = isArea({ kind }) || kmBetween(min, max) > MAX_EXACT_DIAGONAL_KM;
  return [createLocation(center, isLarge)];
}
