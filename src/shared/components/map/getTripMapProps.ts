import { routeOf, type Point, type Ride, type Route } from '@kitna/core';
import type { MapMarker } from '../../../infrastructure/mapView';

interface TripMapProps {
  focus: Point[];
  markers: MapMarker[];
  route?: Route;
}

/** Returns the south-west and north-east corners of `points`, which must not be empty. */
const getBounds = (points: Point[]): Point[] => [
  points.reduce((a, b) => ({ lat: Math.min(a.lat, b.lat), lng: Math.min(a.lng, b.lng) })),
  points.reduce((a, b) => ({ lat: Math.max(a.lat, b.lat), lng: Math.max(a.lng, b.lng) })),
];

/** Returns the map props that show the whole trip. A rental may have only its pickup. */
export const getTripMapProps = (ride: Pick<Ride, 'trip' | 'route'>): TripMapProps => {
  const markers = (['pickup', 'drop'] as const).flatMap(end => {
    const stop = ride.trip[end];
    return stop ? [{ id: end, kind: end, lat: stop.lat, lng: stop.lng }] : [];
  });
  const route = routeOf(ride);
  // Only the corners, because the map compares `focus` by value on every render.
  return { focus: getBounds([...markers, ...(route?.points ?? [])]), markers, route };
};
