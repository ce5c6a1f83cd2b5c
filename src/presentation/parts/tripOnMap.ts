import { routeOf, type Point, type Ride, type Route } from '@kitna/core';
import type { MapMarker } from '../../infrastructure/mapView';

interface TripOnMap {
  focus: Point[];
  markers: MapMarker[];
  route?: Route;
}

/** The map props that show a trip whole. A rental may have only its pickup. */
export const tripOnMap = (ride: Pick<Ride, 'trip' | 'route'>): TripOnMap => {
  const markers = (['pickup', 'drop'] as const).flatMap(end => {
    const stop = ride.trip[end];
    return stop ? [{ id: end, kind: end, lat: stop.lat, lng: stop.lng }] : [];
  });
  const route = routeOf(ride);
  return { focus: [...markers, ...(route?.points ?? [])], markers, route };
};
