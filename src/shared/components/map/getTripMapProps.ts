import { routeOf, type Point, type Ride, type Route } from '@kitna/core';
import type { MapMarker } from '../../../infrastructure/mapView';

interface TripMapProps {
  focus: Point[];
  markers: MapMarker[];
  route?: Route;
}

/** Returns the map props that show the whole trip. A rental may have only its pickup. */
export const getTripMapProps = (ride: Pick<Ride, 'trip' | 'route'>): TripMapProps => {
  const markers = (['pickup', 'drop'] as const).flatMap(end => {
    const stop = ride.trip[end];
    return stop ? [{ id: end, kind: end, lat: stop.lat, lng: stop.lng }] : [];
  });
  const route = routeOf(ride);
  return { focus: [...markers, ...(route?.points ?? [])], markers, route };
};
