import { decode } from '@googlemaps/polyline-codec';
import { pointSchema, type Point } from './geo';
import type { Ride } from './ride';

export interface Route {
  points: Point[];
  /** A straight line between the stops, not the road. */
  dashed: boolean;
}

// Two or more pairs of numbers. The decoder itself turns any text at all into points.
const ENCODED_POLYLINE = /^(?:(?:[_-~]{0,6}[?-^]){2}){2,}$/;

const roadOf = (encoded: string): Point[] | undefined => {
  if (!ENCODED_POLYLINE.test(encoded)) return undefined;
  const points = decode(encoded).map(([lat, lng]) => ({ lat, lng }));
  return pointSchema.array().safeParse(points).data;
};

/** The partner's polyline, else a dashed straight line; a rental with no drop has neither. */
export const routeOf = ({ trip, route }: Pick<Ride, 'trip' | 'route'>): Route | undefined => {
  const road = roadOf(route ?? '');
  if (road) return { points: road, dashed: false };
  if (!trip.drop) return undefined;
  return { points: [trip.pickup, trip.drop].map(({ lat, lng }) => ({ lat, lng })), dashed: true };
};
