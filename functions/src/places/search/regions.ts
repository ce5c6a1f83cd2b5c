import { cityAt, type Point } from '@kitna/core';
import type { CityRow } from '../cityFile';
import { kmBetween, type Circle } from '../geometry';

export const ALL_INDIA: Circle = { center: { lat: 22, lng: 82 }, radiusKm: 3000 };

const SAME_CENTER_KM = 3;
const MIN_REGION_RADIUS_KM = 40;
/** A rider at the edge of a service area still finds the places just beyond it. */
const MIN_KM_BEYOND_POINT = 20;

export function findServiceArea(point: Point, cities: CityRow[]): CityRow | undefined {
  // `cityAt` measures precisely and slowly, so it gets only the cities that are roughly in range.
  const nearby = cities.filter(city => kmBetween(point, city.center) <= city.radiusKm + 1);
  return cityAt(point, nearby);
}

/** The circle in which a place counts as local to `point`: its service area, with a margin. */
export function getRegionAround(point: Point, cities: CityRow[]): Circle {
  const { center, radiusKm } = findServiceArea(point, cities) ?? { center: point, radiusKm: 0 };
  const beyondPointKm = kmBetween(point, center) + MIN_KM_BEYOND_POINT;
  return { center, radiusKm: Math.max(radiusKm, beyondPointKm, MIN_REGION_RADIUS_KM) };
}

export function isRegionCenter(city: Point, region: Circle): boolean {
  return kmBetween(city, region.center) <= SAME_CENTER_KM;
}
