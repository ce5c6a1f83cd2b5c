import { decode, encode } from '@googlemaps/polyline-codec';
import { metresBetween, type Point } from '@kitna/core';
import * as z from 'zod';
import { gps, listOf, parseJson } from './fields';

/** A route starts and ends on a road, which can be some way from a pin inside a campus. */
const MAX_METRES_FROM_STOP = 1500;

const waypointsSchema = listOf(z.object({ gps }).transform(waypoint => waypoint.gps));

const isNear = (point?: Point, stop?: Point): boolean =>
  point !== undefined && stop !== undefined && metresBetween(point, stop) <= MAX_METRES_FROM_STOP;

/** The seller's line, if it joins the stops: some send the specification's sample for every trip. */
export const readRoute = (
  tags: Map<string, string>,
  start?: Point,
  end?: Point,
): string | undefined => {
  const lines = [
    decode(tags.get('ENCODED_POLYLINE') ?? '').map(([lat, lng]) => ({ lat, lng })),
    waypointsSchema.parse(parseJson(tags.get('WAYPOINTS') ?? '')),
  ];
  const route = lines.find(line => isNear(line[0], start) && isNear(line.at(-1), end));
  return route && encode(route);
};
