import {
  POLL_INTERVAL_MS,
  awaitsNewDriver,
  type Point,
  type Ride,
  type RidePosition,
} from '@kitna/core';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker, MapViewProps } from '../../../../infrastructure/mapView';
import { getTripMapProps } from '../../../../shared/components/map/getTripMapProps';

interface LiveMap {
  view: Pick<MapViewProps, 'focus' | 'focusKey' | 'markers' | 'route' | 'onDragStart'>;
  /** Given once the rider has moved the map, which then stays where they put it. */
  followAgain?: () => void;
}

/** Keeps the vehicle and its next stop in view, or the whole trip while there is no vehicle. */
export const useLiveMap = (ride: Ride, position?: RidePosition): LiveMap => {
  const [{ held, focusKey }, setCamera] = useState<{ held?: Point[]; focusKey: number }>({
    focusKey: 0,
  });
  const tripView = useMemo(() => getTripMapProps(ride), [ride]);
  const glideMs = useReducedMotion() ? undefined : POLL_INTERVAL_MS;
  const kind = ride.vehicleKind === 'auto' ? 'auto' : 'car';
  const vehicle: MapMarker[] =
    position && !awaitsNewDriver(ride) ? [{ ...position, id: 'vehicle', kind, glideMs }] : [];
  const isOnTrip = ride.status === 'on_trip';
  const nextStop = isOnTrip ? ride.trip.drop : ride.trip.pickup;
  const leg = vehicle.flatMap<Point>(at => (nextStop ? [at, nextStop] : [at]));
  const focus = held ?? (leg.length > 0 ? leg : tripView.focus);
  return {
    view: {
      focus,
      focusKey,
      markers: [...tripView.markers, ...vehicle],
      // Partners send no road for the driver's approach.
      route: leg.length > 0 && !isOnTrip ? { points: leg, dashed: true } : tripView.route,
      onDragStart: () => setCamera({ held: focus, focusKey }),
    },
    followAgain: held && (() => setCamera({ focusKey: focusKey + 1 })),
  };
};
