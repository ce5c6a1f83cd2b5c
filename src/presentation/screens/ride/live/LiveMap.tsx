import {
  LIVE_LOOK_MS,
  awaitsNewDriver,
  type Point,
  type Ride,
  type RidePosition,
} from '@kitna/core';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker, MapViewProps } from '../../../../infrastructure/mapView';
import { ThemedMap } from '../../../parts/ThemedMap';
import { tripOnMap } from '../../../parts/tripOnMap';

interface LiveMapProps extends Pick<MapViewProps, 'padding' | 'onDragStart'> {
  ride: Ride;
  position?: RidePosition;
  /** Off once the rider has moved the map, which then stays where they put it. */
  following: boolean;
}

const nextStops = ({ status, trip }: Ride): Point[] => {
  if (status !== 'on_trip') return [trip.pickup];
  return trip.drop ? [trip.drop] : [];
};

export const LiveMap = ({ ride, position, following, ...map }: LiveMapProps): ReactElement => {
  const whole = useMemo(() => tripOnMap(ride), [ride]);
  const glideMs = useReducedMotion() ? undefined : LIVE_LOOK_MS;
  const kind = ride.vehicleKind === 'auto' ? 'auto' : 'car';
  const vehicle: MapMarker[] =
    position && !awaitsNewDriver(ride) ? [{ ...position, id: 'vehicle', kind, glideMs }] : [];
  const focus = vehicle.length > 0 ? [...vehicle, ...nextStops(ride)] : whole.focus;
  return (
    <ThemedMap
      {...map}
      focus={following ? focus : []}
      markers={[...whole.markers, ...vehicle]}
      route={whole.route}
    />
  );
};
